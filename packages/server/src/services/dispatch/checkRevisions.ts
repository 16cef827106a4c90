// Refuses a change that would oversell a trip or double-book a rider, naming
// the riders. The database would refuse it too, but without the names.

import { listNames } from '@shiftline/shared/rules/names';
import { queryRows } from '../../db/sql';
import type { Caller, Tx } from '../context';
import { conflict } from '../refusal';
import { nameTrips } from '../trips/nameTrips';
import { NEXT_TERMS, revisionRows, type TripRevision } from './revisions';

interface Clash {
  tripId: string;
  bookingId: string;
  fullName: string;
}

/** Those who booked last, and aren't on board, are the ones left over. */
const SEATLESS = `
  SELECT "tripId", "bookingId", "fullName" FROM (
    SELECT b."tripId", b.id AS "bookingId", rider."fullName", vehicle.capacity,
      row_number() OVER (PARTITION BY b."tripId"
        ORDER BY b.status = 'booked', b."createdAt", b.id) AS seat
    FROM ${NEXT_TERMS}
    JOIN vehicles vehicle ON vehicle.id = next."vehicleId"
    JOIN bookings b ON b."tripId" = next.id AND b.status <> 'cancelled'
    JOIN users rider ON rider.id = b."riderId"
  ) seated WHERE seat > capacity ORDER BY "fullName"`;

const DOUBLE_BOOKED = `
  WITH revised AS (SELECT * FROM ${NEXT_TERMS})
  SELECT b."tripId", b.id AS "bookingId", rider."fullName"
  FROM revised
  JOIN bookings b ON b."tripId" = revised.id
    AND b."shiftDate" <> revised."shiftDate"
  JOIN bookings other ON other."riderId" = b."riderId"
    AND other."shiftDate" = revised."shiftDate"
    AND other.direction = b.direction
  JOIN users rider ON rider.id = b."riderId"
  WHERE b.status IN ('booked', 'attended')
    AND other.status IN ('booked', 'attended')
    AND NOT EXISTS (SELECT FROM revised leaving
      WHERE leaving.id = other."tripId"
        AND leaving."shiftDate" <> other."shiftDate")
  ORDER BY rider."fullName"`;

const CHECKS = [
  {
    code: 'too_few_seats',
    statement: SEATLESS,
    explain: (riders: string, trips: string) =>
      `That bus has too few seats for ${trips}: ${riders} would have none. Move or release riders first`,
  },
  {
    code: 'double_booked',
    statement: DOUBLE_BOOKED,
    explain: (riders: string, trips: string) =>
      `${riders} would have two seats in one direction for the same shift. Move or release them from ${trips} first`,
  },
];

export async function checkRevisions(
  tx: Tx,
  caller: Caller,
  revisions: readonly TripRevision[]
): Promise<void> {
  const values = [revisionRows(revisions)];
  for (const { code, statement, explain } of CHECKS) {
    const riders = await queryRows<Clash>(tx.db, statement, values);
    if (riders.length === 0) continue;
    const names = new Set(riders.map(({ fullName }) => fullName));
    const tripIds = riders.map(({ tripId }) => tripId);
    const trips = await nameTrips(tx, caller, tripIds);
    throw conflict(code, explain(listNames([...names]), trips), { riders });
  }
}
