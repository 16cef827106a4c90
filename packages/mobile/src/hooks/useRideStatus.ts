// The live status of a booking's ride, with its headline and pill text.

import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { isActive } from '@shiftline/shared/rules/bookings';
import {
  rideStatusOf,
  type RidePhase,
  type RideStatus,
} from '@shiftline/shared/rules/ride';
import { HOUR_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import {
  hasReached,
  isOpenStatus,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import { useTripProgress } from './queries/tracking';
import { useClockValue, useNow } from './useClock';
import { useFormat } from './useFormat';

const TONES: Partial<Record<RidePhase, 'good' | 'warning'>> = {
  live: 'good',
  arriving: 'good',
  at_stop: 'good',
  on_board: 'good',
  last_seen: 'warning',
  passed: 'warning',
};

export interface Ride extends RideStatus {
  progress: TripProgress | undefined;
  /** "Arriving in 4 min" */
  headline: string;
  /** "4 min away". Null until the trip starts. */
  label: string | null;
  tone: 'good' | 'warning' | 'neutral';
  /** The trip has ended or is cancelled. */
  isOver: boolean;
  /** The bus has reached the rider's destination, with them or without. */
  hasArrived: boolean;
}

const canBeRunning = (booking: Booking, now: number) =>
  isActive(booking) &&
  isOpenStatus(booking.tripStatus) &&
  (booking.tripStatus === 'started' ||
    hasReached(now, startOpensAt(booking.departAt)));

function textKeyOf(booking: Booking, { phase, estimate }: RideStatus) {
  if (booking.status === 'cancelled' && booking.tripStatus !== 'cancelled')
    return 'released';
  if (phase === 'live' && !estimate) return 'on_its_way';
  return phase === 'on_board' && estimate?.minutes ? 'riding' : phase;
}

const UNDER_WAY: RidePhase[] = [
  'locating',
  'live',
  'last_seen',
  'arriving',
  'at_stop',
  'on_board',
];

/** Until it is there, a relief bus is the news, also for those on board. */
function reliefKeyOf({ phase, estimate }: RideStatus, progress?: TripProgress) {
  if (!progress?.relief || !UNDER_WAY.includes(phase)) return null;
  if (progress.relief === 'awaited') return 'relief_awaited';
  return phase === 'live' && estimate ? 'relief_due' : 'relief_on_its_way';
}

export function useRideStatus(booking: Booking | undefined): Ride | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isWatched = useClockValue(
    now => booking !== undefined && canBeRunning(booking, now)
  );
  const progress = useTripProgress(
    isWatched ? booking?.tripId : undefined
  ).data;
  const now = useNow(progress?.position ? SECOND_MS : HOUR_MS);
  if (!booking) return null;

  const status = rideStatusOf(booking, progress, now);
  const hasArrived = status.phase === 'arrived';
  // A rider who never checked in keeps the "Passed your stop" advice.
  if (hasArrived && booking.status !== 'attended') status.phase = 'passed';
  const reliefKey = reliefKeyOf(status, progress);
  const textKey = reliefKey ?? textKeyOf(booking, status);
  const values = {
    minutes: status.estimate?.minutes ?? 0,
    time: status.lastSeenAt ? format.time(status.lastSeenAt) : '',
  };
  return {
    ...status,
    progress,
    headline: t(`ride.headline.${textKey}`, values),
    label:
      textKey === 'before_start' ? null : t(`ride.pill.${textKey}`, values),
    tone: reliefKey ? 'warning' : (TONES[status.phase] ?? 'neutral'),
    isOver: status.phase === 'ended' || status.phase === 'cancelled',
    hasArrived,
  };
}
