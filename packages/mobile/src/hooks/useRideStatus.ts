// The live status of a booking's ride, with its headline and pill text.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { isActive } from '@shiftline/shared/rules/bookings';
import { punctualityOf } from '@shiftline/shared/rules/progress';
import {
  reportedDelayOf,
  rideStatusOf,
  type RidePhase,
  type RideStatus,
} from '@shiftline/shared/rules/ride';
import { isStranded } from '@shiftline/shared/rules/stranded';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import {
  hasReached,
  isOpenStatus,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../context/SessionContext';
import { plateText } from '../helpers/text';
import type { Tone } from '../theme/theme';
import { useTripProgress } from './queries/tracking';
import { useClockValue, useNow } from './useClock';
import { useFormat, type Format } from './useFormat';

const TONES: Partial<Record<RidePhase, 'good' | 'warning'>> = {
  live: 'good',
  arriving: 'good',
  at_stop: 'good',
  on_board: 'good',
  last_seen: 'warning',
  passed: 'warning',
};

/** What isn't going to plan. Screens lead with it. */
interface Trouble {
  title: string;
  detail: string;
  /** For a pill, until the trip starts. */
  label?: string;
  tone: 'warning' | 'bad';
}

export interface Ride extends RideStatus {
  progress: TripProgress | undefined;
  /** "Arriving in 4 min" */
  headline: string;
  /** "4 min away". Null while there is no news. */
  label: string | null;
  tone: Tone;
  trouble: Trouble | null;
  /** The driver expects to be later than the times shown. */
  mayBeLater: boolean;
  /** At the destination. Null if only the timetable says, and it is outdated. */
  arriveAt: string | null;
  /** The bus has broken down, or its trip was cut short. */
  hasStopped: boolean;
  /** The rider may take another bus, whatever the cut-offs. */
  isStranded: boolean;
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

function textKeyOf(
  booking: Booking,
  { phase, estimate }: RideStatus,
  mayBeLater: boolean
) {
  if (booking.status === 'cancelled' && booking.tripStatus !== 'cancelled')
    return 'released';
  if (phase === 'live' && !estimate) return 'on_its_way';
  if (phase === 'live' && mayBeLater) return 'earliest';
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
function reliefKeyOf(
  { phase, estimate }: RideStatus,
  mayBeLater: boolean,
  progress?: TripProgress
) {
  if (!progress?.relief || !UNDER_WAY.includes(phase)) return null;
  if (progress.relief === 'awaited') return 'relief_awaited';
  return phase === 'live' && estimate && !mayBeLater
    ? 'relief_due'
    : 'relief_on_its_way';
}

function troubleOf(
  booking: Booking,
  status: RideStatus,
  progress: TripProgress | undefined,
  t: TFunction,
  format: Format,
  isOffline: boolean
): Trouble | null {
  const { phase, problem, lateToStartMin: minutes } = status;
  if (phase === 'cut_short') {
    const where = booking.status === 'attended' ? 'onBoard' : 'waiting';
    const detail = t(`trouble.cutShort.${where}`, {
      time: format.time(booking.pickupAt),
    });
    return { tone: 'bad', title: t('ride.headline.cut_short'), detail };
  }
  if (!problem && minutes !== null && isOffline)
    return {
      tone: 'warning',
      title: t('trouble.noNews'),
      detail: t('trouble.noNewsDetail', {
        time: format.time(booking.departAt),
      }),
    };
  if (!problem)
    return minutes === null
      ? null
      : {
          tone: 'warning',
          title: t('trouble.notLeft'),
          detail: t('trouble.lateToLeave', {
            minutes,
            time: format.time(booking.departAt),
          }),
          label: t('ride.punctuality.late', { minutes }),
        };

  const detail = t('trouble.reportedAt', {
    time: format.time(problem.reportedAt),
  });
  if (phase === 'broken_down')
    return {
      tone: 'bad',
      title: t('ride.headline.broken_down'),
      detail: progress?.reliefPlate
        ? t('trouble.reliefSent', { plate: plateText(progress.reliefPlate) })
        : detail,
    };
  return {
    tone: 'warning',
    title:
      problem.minutes && reportedDelayOf(status) !== 'exceeded'
        ? t('trouble.delayedBy', { minutes: problem.minutes })
        : t('trouble.delayed'),
    detail:
      minutes === null
        ? detail
        : `${detail}\n${t('trouble.notLeftAndLate', { minutes })}`,
    label: t('trouble.delayedPill'),
  };
}

function arrivalOf(
  { status, pickupAt, checkedInAt, arriveAt }: Booking,
  { estimate }: RideStatus,
  isDisrupted: boolean,
  now: number
) {
  if (status === 'attended' && estimate) return estimate.at;
  const { kind } = punctualityOf(pickupAt, checkedInAt ?? estimate?.at ?? now);
  return isDisrupted || kind === 'late' ? null : arriveAt;
}

export function useRideStatus(booking: Booking | undefined): Ride | null {
  const { t } = useTranslation();
  const format = useFormat();
  const isOffline = useOffline();
  const isWatched = useClockValue(
    now => booking !== undefined && canBeRunning(booking, now)
  );
  const progress = useTripProgress(
    isWatched ? booking?.tripId : undefined
  ).data;
  const now = useNow(progress?.position ? SECOND_MS : MINUTE_MS);
  if (!booking) return null;

  const status = rideStatusOf(booking, progress, now);
  const hasArrived = status.phase === 'arrived';
  // A rider who never checked in keeps the "Passed your stop" advice.
  if (hasArrived && booking.status !== 'attended') status.phase = 'passed';
  const mayBeLater = reportedDelayOf(status) === 'ahead';
  const reliefKey = reliefKeyOf(status, mayBeLater, progress);
  const textKey = reliefKey ?? textKeyOf(booking, status, mayBeLater);
  const values = {
    minutes: status.estimate?.minutes ?? 0,
    time: status.lastSeenAt ? format.time(status.lastSeenAt) : '',
  };
  const trouble = troubleOf(booking, status, progress, t, format, isOffline);
  return {
    ...status,
    progress,
    trouble,
    mayBeLater,
    arriveAt: arrivalOf(booking, status, Boolean(trouble ?? reliefKey), now),
    headline: t(`ride.headline.${textKey}`, values),
    label:
      textKey === 'before_start'
        ? (trouble?.label ?? null)
        : t(`ride.pill.${textKey}`, values),
    tone:
      trouble?.tone ??
      (reliefKey ? 'warning' : TONES[status.phase]) ??
      'neutral',
    isOver: ['ended', 'cut_short', 'cancelled'].includes(status.phase),
    hasStopped: ['broken_down', 'cut_short'].includes(status.phase),
    isStranded: status.phase !== 'arrived' && isStranded(booking, now),
    hasArrived,
  };
}
