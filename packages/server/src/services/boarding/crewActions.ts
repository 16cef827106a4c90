// What Start, End and a tick by hand have in common.

import { millis } from '@shiftline/shared/rules/time';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tx } from '../context';
import { nameTrips } from '../activity/names';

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
