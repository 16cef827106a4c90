// What Start, End and a tick by hand have in common.

import { millis } from '@shiftline/shared/rules/time';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tx } from '../context';
import { nameTrips } from '../activity/names';

/** The phone's word on when a queued action was made, kept within the trip. */
export function whenTapped(
  { clock }: Context,
  trip: { startedAt: Date | null },
  at: string | undefined
): Date {
  const now = millis(clock.now());
  const earliest = millis(trip.startedAt ?? now);
  return new Date(Math.min(now, Math.max(earliest, millis(at ?? now))));
}

/** A driver's actions aren't listed. */
export async function recordAdminAction(
  tx: Tx,
  caller: Caller,
  tripId: string,
  action: 'started' | 'ended' | 'markedOnBoard' | 'markedAbsent',
  rider = ''
): Promise<void> {
  if (caller.role !== 'admin') return;
  const trips = await nameTrips(tx, caller, [tripId]);
  await recordActivity(tx, caller, `trip.${action}`, tripId, { trips, rider });
}
