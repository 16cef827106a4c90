// Trips as each role may see them.

import type { Role } from '@shiftline/shared/contracts/fields';
import {
  MAX_TRIP_LIST_DAYS,
  type Trip,
} from '@shiftline/shared/contracts/trips';
import { addDays, daysBetween } from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import { isoText, prepared } from '../../db/sql';
import type { Caller, Context } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';
import { found, invalid } from '../../lib/refusal';
import { OWN_ROUTE_IDS } from '../network/readRoutes';

/** A Trip's fields, from trips `t`, routes `r` and vehicles `v`. */
export const TRIP_COLUMNS = `t.id, t."routeId", r.name AS "routeName", t.direction,
  t."vehicleId", v.plate, t."driverId", t."shiftDate", t.status, t.capacity,
  t."seatsTaken", t.capacity - t."seatsTaken" AS "seatsLeft",
  ${isoText('t', 'departAt', 'finishAt', 'startedAt', 'endedAt')}`;

const tripsWhere = (name: string, condition: string) =>
  prepared<Trip>(
    name,
    `SELECT ${TRIP_COLUMNS} FROM trips t
     JOIN routes r ON r.id = t."routeId"
     JOIN vehicles v ON v.id = t."vehicleId"
     WHERE t."orgId" = $1 AND ${condition} ORDER BY t."departAt", t.id`
  );

const midnightOf = (date: string) =>
  `(SELECT (${date})::timestamp AT TIME ZONE timezone FROM organisations WHERE id = $1)`;

function readsFor(audience: string, listed: string) {
  const hadSeat =
    'EXISTS (SELECT FROM bookings WHERE "tripId" = $3 AND "riderId" = $2)';
  return {
    between: tripsWhere(
      `${audience}-trips`,
      `${listed} AND t."departAt" >= ${midnightOf('$3::date')} AND t."departAt" < ${midnightOf('$4::date + 1')}`
    ),
    one: tripsWhere(
      `${audience}-trip`,
      `t.id = $3 AND (${listed} OR ${hadSeat})`
    ),
  };
}

const riderReads = readsFor(
  'rider',
  `t."routeId" = ANY(ARRAY(${OWN_ROUTE_IDS}))`
);
const READS: Record<Role, typeof riderReads> = {
  rider: riderReads,
  manager: riderReads,
  driver: readsFor('driver', 't."driverId" = $2'),
  admin: readsFor('admin', '$2::uuid IS NOT NULL'),
};

export async function listTrips(
  ctx: Context,
  caller: Caller,
  range: { from?: string; to?: string } = {}
): Promise<Trip[]> {
  const from = range.from ?? (await readLocalDate(ctx, caller));
  const to = range.to ?? addDays(from, BOOKING_WINDOW_DAYS);
  if (to < from) throw invalid('The last date is before the first', 'to');
  if (daysBetween(from, to) >= MAX_TRIP_LIST_DAYS) {
    throw invalid(`Ask for at most ${MAX_TRIP_LIST_DAYS} days at a time`, 'to');
  }
  return READS[caller.role].between(ctx.db, [
    caller.orgId,
    caller.id,
    from,
    to,
  ]);
}

export async function readTrip(
  { db }: Context,
  { id, orgId, role }: Caller,
  tripId: string
): Promise<Trip> {
  const [trip] = await READS[role].one(db, [orgId, id, tripId]);
  return found(trip, 'Trip');
}
