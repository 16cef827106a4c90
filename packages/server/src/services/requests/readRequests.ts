// Reads requests in the shape of their contract.

import type { RequestFacts } from '@shiftline/shared/contracts/notices';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { isStanding } from '@shiftline/shared/rules/requests';
import { instantAt } from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Any, In, IsNull } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { isoText } from '../../db/statement';
import { byId } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant } from '../context';
import { selectAnyRequest } from './requests.sql';

export const OWN_LIST_LENGTH = 50;

/** Pending, or approved without a bus or a taxi. */
export const UNSEATED = {
  status: In(['pending', 'approved']),
  bookingId: IsNull(),
  taxiNote: IsNull(),
};

export type RequestRow = Omit<ExtraRequest, 'desiredAt'> & { timezone: string };

/** Left joins all, so that a count or a sort can leave out those it doesn't use. */
export const selectRequests = ({ db }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(ExtraRequestEntity, 'request')
    .leftJoin('organisations', 'org', 'org.id = request.orgId')
    .leftJoin('users', 'rider', 'rider.id = request.riderId')
    .leftJoin('stops', 'stop', 'stop.id = request.stopId')
    .leftJoin('routes', 'route', 'route.id = stop.routeId')
    .leftJoin('users', 'manager', 'manager.id = request.managerId')
    .leftJoin('users', 'decider', 'decider.id = request.decidedById')
    .leftJoin('bookings', 'seat', 'seat.id = request.bookingId')
    .select(
      `"request".id, "request"."riderId", "request"."managerId", "request".date,
       "request".direction, "request"."desiredTime", "request"."stopId",
       "request".reason, "request".status, "request".note, "request"."taxiNote",
       ${isoText('"request"', 'createdAt', 'decidedAt')}`
    )
    .addSelect('org.timezone', 'timezone')
    .addSelect('rider.fullName', 'riderName')
    .addSelect('manager.fullName', 'managerName')
    .addSelect('decider.fullName', 'decidedByName')
    .addSelect('stop.name', 'stopName')
    .addSelect('route.id', 'routeId')
    .addSelect('route.name', 'routeName')
    .addSelect('seat.tripId', 'tripId')
    .addSelect(
      `CASE WHEN seat.id IS NOT NULL THEN json_build_object(
         'id', seat.id, 'status', seat.status, 'pickupAt', seat.pickupAt,
         'stopName', seat.stopName, 'meetingPoint', seat.meetingPoint) END`,
      'booking'
    )
    .where('request.orgId = :orgId', { orgId });

export const toRequest = ({
  timezone,
  booking,
  ...row
}: RequestRow): ExtraRequest => ({
  ...row,
  desiredAt: instantAt(row.date, row.desiredTime, timezone).toISOString(),
  booking: booking && {
    ...booking,
    pickupAt: new Date(booking.pickupAt).toISOString(),
  },
});

export const readRequests = async (query: ReturnType<typeof selectRequests>) =>
  (await query.getRawMany<RequestRow>()).map(toRequest);

/** In the order given, each once. */
export async function readRequestsById(
  ctx: Context,
  tenant: Tenant,
  ids: readonly string[]
): Promise<ExtraRequest[]> {
  const requests = byId(
    await readRequests(selectRequests(ctx, tenant).andWhere({ id: Any(ids) }))
  );
  return [...new Set(ids)].map(id => found(requests.get(id), 'request'));
}

/** For its rider, their manager and the admins. */
export async function readRequest(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<ExtraRequest> {
  const requests = await readRequestsById(ctx, caller, [id]);
  return found(
    requests.find(
      ({ riderId, managerId }) =>
        caller.role === 'admin' || [riderId, managerId].includes(caller.id)
    ),
    'request'
  );
}

/** These riders' requests that can still get a seat, or whose taxi is yet to come. */
export async function readOpenRequests(
  ctx: Context,
  tenant: Tenant,
  riderIds: readonly string[]
): Promise<ExtraRequest[]> {
  const unseated = await readRequests(
    selectRequests(ctx, tenant).andWhere({
      status: UNSEATED.status,
      bookingId: IsNull(),
      riderId: Any(riderIds),
    })
  );
  const now = ctx.clock.now();
  return unseated.filter(request =>
    request.taxiNote
      ? !hasReached(now, request.desiredAt)
      : isStanding(request, now)
  );
}

export async function listOwnRequests(ctx: Context, caller: Caller) {
  const own = { orgId: caller.orgId, riderId: caller.id };
  if ((await selectAnyRequest(ctx.db, caller)).length === 0) return [];
  return readRequests(
    selectRequests(ctx, caller)
      .andWhere(own)
      .orderBy('request.createdAt', 'DESC')
      .limit(OWN_LIST_LENGTH)
  );
}

export const isApprovedWithoutSeat = ({
  status,
  booking,
}: ExtraRequest): boolean => status === 'approved' && !booking;

export const toRequestFacts = (request: ExtraRequest): RequestFacts => ({
  requestId: request.id,
  riderName: request.riderName,
  date: request.date,
  desiredTime: request.desiredTime,
  direction: request.direction,
  stopName: request.stopName,
  reason: request.reason,
  note: request.note,
});
