// Waits as their riders and admins see them, and as the list's own work needs them.

import type {
  AdminWait,
  WaitListQuery,
} from '@shiftline/shared/contracts/admin/waitlist';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { replacementSql } from '@shiftline/shared/rules/closedStops';
import { In, type ObjectLiteral } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { StopEntity } from '../../db/entities/Stop';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { WaitEntity } from '../../db/entities/Wait';
import { whereDatesAre, whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import type { Caller, Context, Sendable, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { selectAnyWait } from './waitlist.sql';

// Worked out on reading, so that it follows a retimed trip or a new cut-off.
const ENDS_AT = `least(w.until, t."departAt" - o."bookingCutoffMin" * interval '1 min')`;

export const IS_OVER = `(${ENDS_AT} <= :now OR t.status IN ('completed', 'cancelled'))`;

const PLACE = `CASE WHEN w.status = 'waiting' THEN 1 + (
  SELECT count(*) FROM waits ahead WHERE ahead."tripId" = w."tripId" AND ahead.seq < w.seq
    AND ahead.status = 'waiting' AND (ahead.until <= :now) IS NOT TRUE) END`;

/** Wait `w` for trip `t`, and the seat that its rider has `held` meanwhile. */
export const selectWaits = ({ db, clock }: Context, where: ObjectLiteral) =>
  db
    .createQueryBuilder(WaitEntity, 'w')
    .innerJoin(TripEntity, 't', 't.id = w.tripId')
    .innerJoin(OrganisationEntity, 'o', 'o.id = w.orgId')
    .innerJoin(
      StopEntity,
      's',
      `s.id = coalesce(${replacementSql('t', 'w."stopId"')}, w."stopId")`
    )
    .leftJoin(
      BookingEntity,
      'held',
      `held."riderId" = w."riderId" AND held."shiftDate" = t."shiftDate"
        AND held.direction = t.direction AND ${isActiveSql('held')}`
    )
    .select(
      `w.id, w."tripId", w."stopId", w."dropOffStopId", s.name AS "stopName", t."routeId",
      t."routeName", t.direction, t."shiftDate", t."departAt", t."finishAt",
      t."departAt" + s."offsetMin" * interval '1 min' AS "pickupAt", ${ENDS_AT} AS until`
    )
    .where({ status: 'waiting', ...where })
    .setParameter('now', clock.now());

export interface OpenWait extends Omit<Sendable<Wait>, 'place'> {
  riderId: string;
  rosterDate: string | null;
  heldId: string | null;
  heldTripId: string | null;
  seatsLeft: number;
  isOver: boolean;
  tripRuns: boolean;
}

/** In line order. */
export const selectOpenWaits = (
  ctx: Context,
  { orgId }: Tenant,
  where: ObjectLiteral = {}
) =>
  selectWaits(ctx, { orgId, ...where })
    .addSelect(
      `w."riderId", w."rosterDate", held.id AS "heldId", held."tripId" AS "heldTripId",
      ${IS_OVER} AS "isOver",
      t.capacity - t."seatsTaken" AS "seatsLeft", t.status <> 'cancelled' AS "tripRuns"`
    )
    .orderBy('w.seq');

export const readOpenWaits = (...input: Parameters<typeof selectOpenWaits>) =>
  selectOpenWaits(...input).getRawMany<OpenWait>();

export async function listOwnWaits(ctx: Context, { id, orgId }: Caller) {
  if ((await selectAnyWait(ctx.db, { id })).length === 0) return [];
  return selectWaits(ctx, { orgId, riderId: id })
    .addSelect(PLACE, 'place')
    .andWhere(`NOT ${IS_OVER}`)
    .orderBy('"pickupAt"')
    .getRawMany<Sendable<Wait>>();
}

export async function listWaits(
  ctx: Context,
  caller: Caller,
  query: WaitListQuery
) {
  const { status = In(['waiting', 'missed']), tripId, routeId } = query;
  const { timezone } = await readOrganisation(ctx, caller);
  const waits = selectWaits(ctx, { orgId: caller.orgId, status })
    .innerJoin(UserEntity, 'rider', 'rider.id = w.riderId')
    .addSelect(
      `w."riderId", rider."fullName", w.status, ${PLACE} AS place,
      (SELECT "departAt" FROM trips WHERE id = held."tripId") AS "otherSeatAt"`
    )
    // Someone who got on after their wait had ended didn't miss the bus.
    .andWhere('held."tripId" IS DISTINCT FROM t.id');
  whereGiven(waits, { tripId, riderId: query.riderId });
  whereDatesAre(waits, 't.departAt', query, timezone);
  if (routeId) waits.andWhere('t.routeId = :routeId', { routeId });
  return readPage<Sendable<AdminWait>, 'departAt'>(waits, query, {
    search: ['rider.fullName', 't.routeName'],
    sort: { departAt: ['t.departAt', 't.id', 'w.status', 'w.seq'] },
  });
}
