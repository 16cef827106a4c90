// Bookings as riders see them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import {
  addMinutes,
  addMonths,
  formatInZone,
  instantAt,
} from '@shiftline/shared/rules/time';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import { isoText, prepared } from '../../db/sql';
import type { Caller, Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { found } from '../../lib/refusal';

const LISTED_AFTER_PICKUP_MIN = 24 * 60;

/** Selects Bookings from `source`: the table, or rows that a CTE returns. */
export const selectBookings = (source: string) => `
  SELECT b.id, b."tripId", b."riderId", b.status, b.source, b."checkInMethod",
    b."stopId", b."stopName", s.lat AS "stopLat", s.lng AS "stopLng",
    b."meetingPoint", b."dropOffStopId", b."destinationName", t."routeId",
    r.name AS "routeName", b.direction, b."shiftDate", b."cancelCause",
    t.status AS "tripStatus", v.plate,
    ${isoText('b', 'createdAt', 'checkedInAt', 'pickupAt', 'arriveAt')},
    ${isoText('t', 'departAt', 'finishAt')}
  FROM ${source} b
  JOIN stops s ON s.id = b."stopId"
  JOIN trips t ON t.id = b."tripId"
  JOIN routes r ON r.id = t."routeId"
  JOIN vehicles v ON v.id = t."vehicleId"`;

const bookingsWhere = (name: string, condition: string) =>
  prepared<Booking>(
    name,
    `${selectBookings('bookings')} WHERE b."orgId" = $1 AND ${condition}`
  );

// The subquery hides the list's length, so one cached plan serves every call.
const byIds = bookingsWhere(
  'bookings-by-id',
  'b.id = ANY((SELECT $2::uuid[])::uuid[])'
);
const since = bookingsWhere(
  'bookings-since',
  'b."riderId" = $2 AND b."pickupAt" >= $3 ORDER BY b."pickupAt", b."createdAt" DESC'
);
const settled = bookingsWhere(
  'bookings-settled',
  `b."riderId" = $2 AND b."pickupAt" >= $3 AND b."pickupAt" < $4
   AND (b.status <> 'booked' OR t.status = 'scheduled' AND t."finishAt" <= $5)
   ORDER BY b."pickupAt" DESC, b."createdAt" DESC`
);

export const readBookings = (
  { db }: Context,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Booking[]> => byIds(db, [orgId, ids]);

export async function readBooking(
  ctx: Context,
  tenant: Tenant,
  id: string
): Promise<Booking> {
  const [booking] = await readBookings(ctx, tenant, [id]);
  return found(booking, 'Booking');
}

export const listBookings = (
  { db, clock }: Context,
  { id, orgId }: Caller,
  from: Date = addMinutes(clock.now(), -LISTED_AFTER_PICKUP_MIN)
): Promise<Booking[]> => since(db, [orgId, id, from]);

export async function listHistory(
  ctx: Context,
  caller: Caller,
  chosenMonth?: string
): Promise<Booking[]> {
  const now = ctx.clock.now();
  const { timezone } = await readOrganisation(ctx, caller);
  const month = chosenMonth ?? formatInZone(now, timezone, 'YYYY-MM');
  return settled(ctx.db, [
    caller.orgId,
    caller.id,
    instantAt(`${month}-01`, '00:00', timezone),
    instantAt(`${addMonths(month, 1)}-01`, '00:00', timezone),
    overdueIfDueBy(now),
  ]);
}
