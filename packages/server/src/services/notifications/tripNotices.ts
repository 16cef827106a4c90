// Tells riders and drivers of assigned, changed and cancelled trips: one notice
// a person, however many of their trips one cause touches.

import type {
  TripChange,
  TripFacts,
} from '@shiftline/shared/contracts/notices';
import { queryRows } from '../../db/sql';
import type { Sendable, Tenant, Tx } from '../context';
import { notify, type AddressedNotice } from './notify';
import { idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';

type Facts = Sendable<TripFacts>;
type PersonalFacts = Facts & { userId: string; laterPickups: Date[] };

export type TripNews =
  | { kind: 'trip_assigned' }
  | { kind: 'trip_cancelled'; tripRuns: boolean }
  /** Asked for each person's earliest trip. */
  | { kind: 'trip_changed'; changes: (facts: Facts) => TripChange[] };

/** `pickups` selects userId, tripId, bookingId, pickupAt, stopName, meetingPoint. */
const factsByPerson = (tx: Tx, pickups: string, values: unknown[]) =>
  queryRows<PersonalFacts>(
    tx.db,
    `SELECT earliest.*, r.name AS "routeName", t.direction, t."departAt", v.plate
     FROM (
       SELECT DISTINCT ON ("userId") *, (array_agg("pickupAt") OVER (
         PARTITION BY "userId" ORDER BY "pickupAt"
         ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING
       ))[2:] AS "laterPickups"
       FROM (${pickups}) pickup ORDER BY "userId", "pickupAt"
     ) earliest
     JOIN trips t ON t.id = earliest."tripId"
     JOIN routes r ON r.id = t."routeId"
     JOIN vehicles v ON v.id = t."vehicleId"`,
    values
  );

const riderFacts = (tx: Tx, { orgId }: Tenant, bookingIds: readonly string[]) =>
  factsByPerson(
    tx,
    `SELECT "riderId" AS "userId", "tripId", id AS "bookingId", "pickupAt",
       "stopName", "meetingPoint"
     FROM bookings WHERE "orgId" = $1 AND id = ANY($2)`,
    [orgId, bookingIds]
  );

function toNotice(
  { userId, ...facts }: PersonalFacts,
  news: TripNews
): AddressedNotice {
  switch (news.kind) {
    case 'trip_assigned':
      return { userId, kind: news.kind, payload: facts };
    case 'trip_cancelled':
      return {
        userId,
        kind: news.kind,
        payload: { ...facts, tripRuns: news.tripRuns },
      };
    case 'trip_changed':
      return {
        userId,
        kind: news.kind,
        payload: { ...facts, changes: news.changes(facts) },
      };
  }
}

export async function readSeatFacts(
  tx: Tx,
  tenant: Tenant,
  bookingId: string
): Promise<Facts> {
  const [personal] = await riderFacts(tx, tenant, [bookingId]);
  const { userId, laterPickups, ...facts } = found(personal, 'Booking');
  return facts;
}

/** Call it after the change, so that the notice holds the new facts. */
export async function tellRiders(
  tx: Tx,
  tenant: Tenant,
  bookingIds: readonly string[],
  news: TripNews
): Promise<void> {
  if (bookingIds.length === 0) return;
  const people = await riderFacts(tx, tenant, bookingIds);
  await notify(
    tx,
    tenant,
    people.map(facts => toNotice(facts, news))
  );
}

/** The driver is given, since it may be the one who has just lost the trip. */
export async function tellDrivers(
  tx: Tx,
  tenant: Tenant,
  trips: readonly { id: string; driverId: string }[],
  news: TripNews
): Promise<void> {
  if (trips.length === 0) return;
  const people = await factsByPerson(
    tx,
    `SELECT duty.*, NULL AS "bookingId", t."departAt" AS "pickupAt", stop.*
     FROM unnest($2::uuid[], $3::uuid[]) AS duty("userId", "tripId")
     JOIN trips t ON t.id = duty."tripId" AND t."orgId" = $1
     CROSS JOIN LATERAL (
       SELECT name AS "stopName", "meetingPoint" FROM stops
       WHERE "routeId" = t."routeId" AND "archivedAt" IS NULL
       ORDER BY seq LIMIT 1
     ) stop`,
    [tenant.orgId, trips.map(({ driverId }) => driverId), idsOf(trips)]
  );
  await notify(
    tx,
    tenant,
    people.map(facts => toNotice(facts, news))
  );
  tx.publish(
    { userIds: people.map(({ userId }) => userId) },
    'trips:changed',
    null
  );
}
