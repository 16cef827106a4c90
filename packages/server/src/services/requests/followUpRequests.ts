// The sweep over open requests: it calls in the admins, tells riders of an
// expiry, and books the trips that a timetable has made since the approval.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import {
  ESCALATE_BEFORE_MIN,
  SCHEDULING_REACH_MIN,
} from '@shiftline/shared/rules/requests';
import {
  addDays,
  addMinutes,
  daysBefore,
  instantAt,
} from '@shiftline/shared/rules/time';
import { hasReached } from '@shiftline/shared/rules/trips';
import { ExtraRequestEntity, IS_OPEN } from '../../db/entities/ExtraRequest';
import { byId } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { inTransaction, type Context, type Tenant, type Tx } from '../context';
import { sweepEach } from '../sweep';
import { horizonOf } from '../shifts/calendar';
import { askApprovers } from './approvers';
import { lockRequest, lockSeatOptions, updateRequests } from './changeRequest';
import {
  allotSeats,
  matchingTrip,
  seatOfShift,
  unavailableBus,
} from './matching';
import {
  closeApproversNotices,
  mailDeskAbout,
  notifyRequesters,
} from './requestNews';
import { bookWaitingRequests } from './scheduleRequests';
import { seatOptionsFor } from './seatOptions';

type OpenRequest = Pick<
  ExtraRequestEntity,
  | 'id'
  | 'orgId'
  | 'status'
  | 'managerId'
  | 'date'
  | 'desiredTime'
  | 'escalated'
  | 'awaitsTimetable'
> & { timezone: string };

const selectOpen = ({ db }: Context) =>
  db
    .createQueryBuilder(ExtraRequestEntity, 'request')
    .innerJoin('organisations', 'org', 'org.id = request.orgId')
    .select(
      `"request".id, "orgId", status, "managerId", date, "desiredTime", escalated, "awaitsTimetable", timezone`
    )
    .where(IS_OPEN)
    .orderBy('request.decidedAt');

async function expire(tx: Tx, tenant: Tenant, request: ExtraRequest) {
  await updateRequests(tx, tenant, [request], { expired: true });
  // After an upgrade or an outage, old ones are no news.
  if (hasReached(daysBefore(tx.clock.now(), 1), request.desiredAt)) return;
  const isUndecided = request.status === 'pending';
  if (isUndecided)
    await closeApproversNotices(tx, tenant, [request], 'expired');
  const seat = seatOfShift(await seatOptionsFor(tx, tenant, request));
  const isAhead = seat && !hasReached(tx.clock.now(), seat.pickupAt);
  await notifyRequesters(tx, tenant, isUndecided ? 'expired' : 'unmet', [
    { ...request, ...(isAhead && { seat }) },
  ]);
}

async function escalate(tx: Tx, tenant: Tenant, request: ExtraRequest) {
  await updateRequests(tx, tenant, [request], { escalated: true });
  await askApprovers(tx, tenant, [{ ...request, managerId: null }]);
}

async function bookTimetabled(tx: Tx, tenant: Tenant, request: ExtraRequest) {
  const now = tx.clock.now();
  const due = allotSeats(
    await lockSeatOptions(tx, tenant, [request]),
    ({ options }) => matchingTrip(options, now)
  ).filter(
    ({ trip, options }) =>
      trip || unavailableBus(options, now)?.cause !== 'not_open_yet'
  );
  await bookWaitingRequests(tx, tenant, due);
  await mailDeskAbout(
    tx,
    tenant,
    'needsBus',
    due.filter(({ trip }) => !trip)
  );
}

function stepDue(
  { status, date, timezone, ...request }: OpenRequest,
  now: Date
) {
  const desiredAt = instantAt(date, request.desiredTime, timezone);
  const isPast = (minutes: number) =>
    hasReached(now, addMinutes(desiredAt, minutes));
  if (isPast(status === 'pending' ? 0 : SCHEDULING_REACH_MIN)) return expire;
  if (status === 'pending')
    return request.managerId &&
      !request.escalated &&
      isPast(-ESCALATE_BEFORE_MIN)
      ? escalate
      : undefined;
  // A bus to work can leave the day before its pickup.
  const mayBeMade = addDays(date, -1) <= horizonOf({ now, timezone });
  return request.awaitsTimetable && mayBeMade ? bookTimetabled : undefined;
}

export async function followUpRequests(ctx: Context): Promise<void> {
  const open = await selectOpen(ctx).getRawMany<OpenRequest>();
  const due = byId(open.filter(request => stepDue(request, ctx.clock.now())));
  await sweepEach(ctx, 'follow up requests', [...due.keys()], id =>
    inTransaction(ctx, async tx => {
      const tenant = { orgId: found(due.get(id), 'request').orgId };
      const request = await lockRequest(tx, tenant, id);
      const current = await selectOpen(tx)
        .andWhere({ id })
        .getRawOne<OpenRequest>();
      if (current)
        await stepDue(current, tx.clock.now())?.(tx, tenant, request);
    })
  );
}
