// What Start, End and a tick by hand have in common.

import {
  addMinutes,
  CLOCK_SKEW_MS,
  millis,
} from '@shiftline/shared/rules/time';
import { AUTO_CLOSE_AFTER_MIN } from '@shiftline/shared/rules/trips';
import type { TripEntity } from '../../db/entities/Trip';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tx } from '../context';
import { nameTrips } from '../activity/names';
import { requireRunning } from '../tracking/tripGuards';

/**
 * A trip that has ended still takes an admin's corrections, and what its driver
 * did without signal at a time when it could have been running.
 */
export function requireCorrectable(
  caller: Caller,
  trip: TripEntity,
  at: string | undefined
): void {
  const { status, startedAt } = trip;
  const couldRun =
    at &&
    startedAt &&
    millis(at) >= millis(startedAt) - CLOCK_SKEW_MS &&
    millis(at) <= millis(addMinutes(startedAt, AUTO_CLOSE_AFTER_MIN));
  if (status !== 'completed' || !(caller.role === 'admin' || couldRun))
    requireRunning(trip);
}

/** When a queued action was made, clamped between the trip's start and now. */
export function whenTapped(
  { clock }: Context,
  trip: { startedAt: Date | null },
  at: string | undefined
): Date {
  const now = millis(clock.now());
  const earliest = millis(trip.startedAt ?? now);
  return new Date(Math.min(now, Math.max(earliest, millis(at ?? now))));
}

/** Activity lists what admins do, and not what drivers do. */
export async function recordAdminAction(
  tx: Tx,
  caller: Caller,
  tripId: string,
  action: 'started' | 'ended' | 'cutShort' | 'markedOnBoard' | 'markedAbsent',
  rider = ''
): Promise<void> {
  if (caller.role !== 'admin') return;
  const trips = await nameTrips(tx, caller, [tripId]);
  await recordActivity(tx, caller, `trip.${action}`, tripId, { trips, rider });
}
