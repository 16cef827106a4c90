// Writes locked trips' new terms and carries them into their bookings.

import type { TripChange } from '@shiftline/shared/contracts/notices';
import { violates } from '../../db/errors';
import { queryRows } from '../../db/sql';
import type { Caller, Tx } from '../context';
import { conflict } from '../refusal';
import { retimeTrips } from '../seats/retimeTrips';
import { NEXT_TERMS, revisionRows, type TripRevision } from './revisions';

/**
 * The double-booking index is checked row by row. So when a week of trips all
 * move to the next shift date, Friday has to make room before Thursday moves.
 */
function inTurns(revisions: readonly TripRevision[]): TripRevision[][] {
  const byDate = (moving: TripRevision[]) =>
    [...new Set(moving.map(({ next }) => next.shiftDate))]
      .sort()
      .map(date => moving.filter(({ next }) => next.shiftDate === date));
  const where = (test: (from: string, to: string) => boolean) =>
    revisions.filter(({ trip, next }) => test(trip.shiftDate, next.shiftDate));
  return [
    where((from, to) => to === from),
    ...byDate(where((from, to) => to < from)),
    ...byDate(where((from, to) => to > from)).reverse(),
  ];
}

function explainViolation(error: unknown): never {
  if (violates(error, 'trips_one_running'))
    throw conflict('driver_busy', 'That driver is running another trip');
  if (violates(error, 'bookings_one_per_direction'))
    throw conflict(
      'double_booked',
      'A rider has just booked another seat for that shift. Try again to see who'
    );
  throw error;
}

/** Tells nobody. Returns what changed for each booking. */
export async function writeRevisions(
  tx: Tx,
  caller: Caller,
  revisions: readonly TripRevision[]
): Promise<Map<string, TripChange[]>> {
  for (const turn of inTurns(revisions)) {
    await queryRows(
      tx.db,
      `UPDATE trips t SET "departAt" = next."departAt",
         "shiftDate" = next."shiftDate", "driverId" = next."driverId",
         "vehicleId" = vehicle.id, capacity = vehicle.capacity,
         "qrVersion" = "qrVersion" + (t."driverId" <> next."driverId")::int,
         "relievedAt" = "relievedAt" || CASE
           WHEN t.status = 'started' AND t."driverId" <> next."driverId"
           THEN jsonb_build_object(t."driverId", $2::text) ELSE '{}' END
       FROM ${NEXT_TERMS}
       JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
       WHERE t.id = next.id`,
      [revisionRows(turn), tx.clock.now().toISOString()]
    ).catch(explainViolation);
  }
  const tripIds = revisions.map(({ trip }) => trip.id);
  return retimeTrips(tx, caller, tripIds);
}
