// Requests as managers and admins review them.

import type { RequestListQuery } from '@shiftline/shared/contracts/admin/requests';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import {
  SCHEDULING_REACH_MIN,
  stageOf,
} from '@shiftline/shared/rules/requests';
import { addMinutes, localDate, localTime } from '@shiftline/shared/rules/time';
import { IsNull } from 'typeorm';
import { readPage } from '../../db/paging';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import {
  nearestFirst,
  obstacleTo,
  toSeatOffer,
  previewApproval,
  refusalFor,
} from './matching';
import {
  readRequest,
  readRequests,
  selectRequests,
  toRequest,
  type RequestRow,
} from './readRequests';
import { readSeatOptions, seatOptionsFor } from './seatOptions';

const REVIEW_LIST_LENGTH = 200;
const DESIRED_AT = '"request".date + CAST("request"."desiredTime" AS time)';

const OPEN_VIEWS = {
  pending: { where: { status: 'pending' }, lastsMin: 0 },
  to_schedule: {
    where: { status: 'approved', bookingId: IsNull() },
    lastsMin: SCHEDULING_REACH_MIN,
  },
};

async function selectView(
  ctx: Context,
  caller: Caller,
  view: RequestListQuery['view']
) {
  const selection = selectRequests(ctx, caller);
  if (view === 'all') return selection;
  const { where, lastsMin } = OPEN_VIEWS[view];
  const { timezone } = await readOrganisation(ctx, caller);
  const since = addMinutes(ctx.clock.now(), -lastsMin);
  return selection
    .andWhere(where)
    .andWhere('(request.date, request.desiredTime) > (:date, :time)', {
      date: localDate(since, timezone),
      time: localTime(since, timezone),
    });
}

async function withApprovalPreviews(
  ctx: Context,
  caller: Caller,
  requests: ExtraRequest[]
) {
  const now = ctx.clock.now();
  const open = requests.filter(
    request =>
      request.status === 'pending' || stageOf(request, now) === 'waiting'
  );
  const options = await readSeatOptions(ctx, caller, open);
  return requests.map(request => {
    const own = options[open.indexOf(request)];
    return { ...request, outlook: own ? previewApproval(own, now) : null };
  });
}

export async function listTeamRequests(ctx: Context, caller: Caller) {
  const pending = await selectView(ctx, caller, 'pending');
  pending
    .andWhere({ managerId: caller.id })
    .orderBy(DESIRED_AT)
    .addOrderBy('request.createdAt')
    .limit(REVIEW_LIST_LENGTH);
  return withApprovalPreviews(ctx, caller, await readRequests(pending));
}

export async function listAllRequests(
  ctx: Context,
  caller: Caller,
  query: RequestListQuery
) {
  const selection = await selectView(ctx, caller, query.view);
  if (query.status) selection.andWhere({ status: query.status });
  const { items, total } = await readPage<RequestRow, RequestListQuery['sort']>(
    selection,
    query,
    {
      search: ['rider.fullName', 'request.reason', 'route.name', 'stop.name'],
      sort: {
        desiredAt: DESIRED_AT,
        riderName: 'rider.fullName',
        createdAt: 'request.createdAt',
        status: 'request.status',
      },
    }
  );
  return {
    items: await withApprovalPreviews(ctx, caller, items.map(toRequest)),
    total,
  };
}

export async function countOpenRequests(ctx: Context, caller: Caller) {
  const pending = await selectView(ctx, caller, 'pending');
  const waiting = await selectView(ctx, caller, 'to_schedule');
  return {
    pending: await pending.getCount(),
    withoutManager: await pending.andWhere({ managerId: IsNull() }).getCount(),
    toSchedule: await waiting.getCount(),
  };
}

export async function listAttachableTrips(
  ctx: Context,
  caller: Caller,
  id: string
) {
  const request = await readRequest(ctx, caller, id);
  const options = await seatOptionsFor(
    ctx,
    caller,
    request,
    SCHEDULING_REACH_MIN
  );
  return nearestFirst(options).flatMap(trip => {
    const obstacle = obstacleTo(trip, options, ctx.clock.now());
    if (obstacle === 'pickup_passed') return [];
    const { routeName, plate, seatsLeft } = trip;
    return {
      ...toSeatOffer(trip, options),
      routeName,
      plate,
      seatsLeft,
      obstacle: obstacle && refusalFor(obstacle).message,
    };
  });
}
