// Where a request stands, which takes its booking and the time into account.

import type { ExtraRequest } from '../contracts/requests';
import { addMinutes, type Time } from './time';
import { hasReached } from './trips';

/** How far from the desired time an admin may still find a request a bus. */
export const SCHEDULING_REACH_MIN = 12 * 60;

/** This long before its time, an undecided request goes to the admins too. */
export const ESCALATE_BEFORE_MIN = 2 * 60;

export type RequestStage =
  | 'taxi'
  | 'pending'
  | 'expired'
  | 'waiting'
  | 'unmet'
  | 'booked'
  | 'seat_cancelled'
  | 'declined'
  | 'withdrawn';

export function stageOf(
  {
    status,
    desiredAt,
    booking,
    taxiNote,
  }: Pick<ExtraRequest, 'status' | 'desiredAt' | 'booking' | 'taxiNote'>,
  now: Time
): RequestStage {
  if (status === 'pending')
    return hasReached(now, desiredAt) ? 'expired' : 'pending';
  if (status !== 'approved') return status;
  if (booking)
    return booking.status === 'cancelled' ? 'seat_cancelled' : 'booked';
  if (taxiNote) return 'taxi';
  return hasReached(now, addMinutes(desiredAt, SCHEDULING_REACH_MIN))
    ? 'unmet'
    : 'waiting';
}

/** It has been met, or still can be. */
export const isStanding = (request: ExtraRequest, now: Time): boolean =>
  ['pending', 'waiting', 'booked', 'taxi'].includes(stageOf(request, now));

export const hasRide = ({ booking, taxiNote }: ExtraRequest) =>
  Boolean(booking ?? taxiNote);
