// Trips as each role may see them. Prepared, since the week list is a hot path.

import type { Role } from '@shiftline/shared/contracts/fields';
import { tripSchema } from '@shiftline/shared/contracts/trips';
import { z } from 'zod';
import { isoText, statement } from '../../db/statement';
import { OWN_ROUTE_IDS } from '../network/routes.sql';

/** A Trip's fields, from trips `t`. */
export const TRIP_COLUMNS = `t.id, t."routeId", t."routeName", t.direction,
  t."vehicleId", t.plate, t."driverId", t."shiftDate", t.status, t.capacity, t.waiting,
  t."seatsTaken", t.capacity - t."seatsTaken" AS "seatsLeft", t."cutShort", t.problem,
  t."closedStops", t."firstStopMin",
  ${isoText('t', 'departAt', 'finishAt', 'startedAt', 'endedAt')}`;

const SHARING = `CASE WHEN t."awaitsTakeOver" THEN 'awaits_take_over'
  WHEN t."sharingSignInId" IS NULL THEN 'no_phone'
  WHEN t."sharingSignInId" = $signInId THEN 'this_phone'
  ELSE 'other_phone' END AS sharing`;

const IN_ORG = 't."orgId" = $orgId';
/** Or the cached plan may read the whole organisation's week for one person's. */
const IN_ORG_WITHOUT_INDEX = `(${IN_ORG}) IS TRUE`;

const selectTrips = (audience: Role) =>
  `SELECT ${TRIP_COLUMNS} ${audience === 'driver' ? `, ${SHARING}` : ''}
   FROM trips t WHERE ${audience === 'admin' ? IN_ORG : IN_ORG_WITHOUT_INDEX}`;

const callerParams = (audience: Role) =>
  audience === 'driver'
    ? (['orgId', 'id', 'signInId'] as const)
    : (['orgId', 'id'] as const);

const midnightOf = (date: string) =>
  `(SELECT (${date})::timestamp AT TIME ZONE timezone FROM organisations WHERE id = $orgId)`;

/** `isListed` is true of the trips that user `$id` finds in their list. */
const readsFor = (audience: Role, isListed: string) => ({
  between: statement({
    name: `${audience}-trips`,
    params: [...callerParams(audience), 'from', 'to'],
    // Reading its rows only to print them again would double a call's cost.
    row: z.object({ json: z.string().nullable() }),
    text: `SELECT array_to_json(array_agg(trip))::text AS json FROM (
      ${selectTrips(audience)} AND ${isListed}
      AND t."departAt" >= ${midnightOf('$from::date')}
      AND t."departAt" < ${midnightOf('$to::date + 1')}
      ORDER BY t."departAt", t.id) trip`,
  }),
  one: statement({
    name: `${audience}-trip`,
    params: [...callerParams(audience), 'tripId'],
    row: tripSchema,
    text: `${selectTrips(audience)} AND t.id = $tripId AND (${isListed}
      OR EXISTS (SELECT FROM bookings WHERE "tripId" = $tripId AND "riderId" = $id))`,
  }),
});

const riderReads = readsFor(
  'rider',
  `t."routeId" = ANY(ARRAY(${OWN_ROUTE_IDS}))`
);

export const TRIP_READS: Record<Role, typeof riderReads> = {
  rider: riderReads,
  manager: riderReads,
  driver: readsFor('driver', 't."driverId" = $id'),
  admin: readsFor('admin', '$id::uuid IS NOT NULL'),
};
