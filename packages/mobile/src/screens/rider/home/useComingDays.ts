// Home's reading of the rider's seats: the next one, and the rest by shift.

import { useMemo } from 'react';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import { sharesSlot } from '@shiftline/shared/rules/bookingOptions';
import { isActive, upcomingBookings } from '@shiftline/shared/rules/bookings';
import { slotKey } from '@shiftline/shared/rules/habits';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import {
  flawOf,
  groupByShift,
  withTaxis,
  type DayFlaw,
  type WorkDay,
} from '@shiftline/shared/rules/workDays';
import { useAccount } from '../../../context/SessionContext';
import { useRequestsForHome } from '../../../hooks/queries/requests';
import { useShifts } from '../../../hooks/queries/shifts';
import { useWaits } from '../../../hooks/queries/waitlist';
import { useRideStatus } from '../../../hooks/useRideStatus';
import { useStaleness } from '../../../hooks/useStaleness';

/** How long a known delay is trusted once the server is unreachable. */
const NEWS_HOLDS_MS = 15 * MINUTE_MS;
const TAXI_SHOWS_FOR_MS = 60 * MINUTE_MS;

export interface ComingDay extends WorkDay<Booking | Wait> {
  /** Its waits, and its seats after the next trip. */
  rides: (Booking | Wait)[];
  taxi?: ExtraRequest;
  flaw?: DayFlaw;
}

/** Drops a ride once it reaches the rider's stop or, with no news, was due to. */
function useTripsAhead(bookings: Booking[], now: number, updatedAt: number) {
  const syncedAt = useStaleness(updatedAt)?.syncedAt;
  const lacksNews = syncedAt && hasReached(now, syncedAt + NEWS_HOLDS_MS);
  const upcoming = upcomingBookings(bookings, now).filter(
    ({ arriveAt }) => !lacksNews || !hasReached(now, arriveAt)
  );
  const first = useRideStatus(upcoming[0]);
  return upcoming.slice(first?.isOver || first?.hasArrived ? 1 : 0);
}

export function useComingDays(
  bookings: Booking[] | undefined,
  now: number,
  updatedAt: number
) {
  const { timezone } = useAccount().organisation;
  const { data: shifts } = useShifts();
  const { data: savedWaits } = useWaits();
  const [next, ...later] = useTripsAhead(bookings ?? [], now, updatedAt);

  const { waits, workDays } = useMemo(() => {
    const seats = bookings?.filter(isActive) ?? [];
    const waits =
      savedWaits?.filter(({ until }) => !hasReached(now, until)) ?? [];
    const legs = new Map(
      [...waits, ...seats].map(leg => [slotKey(leg), leg] as const)
    );
    return {
      waits,
      workDays: groupByShift([...legs.values()], shifts ?? [], timezone),
    };
  }, [bookings, savedWaits, shifts, timezone, now]);

  const { data: requests = [] } = useRequestsForHome();

  const days = withTaxis(workDays, requests).map((day): ComingDay => {
    const rides = [day.to_work, day.to_home].flatMap(leg =>
      [...later, ...waits].filter(ride => leg && sharesSlot(ride, leg))
    );
    const { taxi } = day;
    if (!taxi) return { ...day, rides, flaw: flawOf(day, now) };
    const isGone = hasReached(now - TAXI_SHOWS_FOR_MS, taxi.desiredAt);
    return { ...day, rides, taxi: isGone ? undefined : taxi };
  });
  return { next, later, days };
}
