// Where a request stands, which takes its booking and the time into account.

import type { ExtraRequest } from '../contracts/requests';
import { addMinutes, type Time } from './time';
import { hasReached } from './trips';

/** How far from the desired time an admin may still find a request a bus. */
export const SCHEDULING_REACH_MIN = 12 * 60;

export type RequestStage =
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
  }: Pick<ExtraRequest, 'status' | 'desiredAt' | 'booking'>,
  now: Time
): RequestStage {
  if (status === 'pending')
    return hasReached(now, desiredAt) ? 'expired' : 'pending';
  if (status !== 'approved') return status;
  if (booking)
    return booking.status === 'cancelled' ? 'seat_cancelled' : 'booked';
  return hasReached(now, addMinutes(desiredAt, SCHEDULING_REACH_MIN))
    ? 'unmet'
    : 'waiting';
}
