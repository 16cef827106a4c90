// Requests as managers and admins review them.

import type { RequestListQuery } from '@shiftline/shared/contracts/admin/requests';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import {
  SCHEDULING_REACH_MIN,
  stageOf,
} from '@shiftline/shared/rules/requests';
import { addMinutes, localDate, localTime } from '@shiftline/shared/rules/time';
import { readPage } from '../../db/paging';
import { byId } from '../../lib/collections';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { previewApproval } from './matching';
import {
  readRequests,
  selectRequests,
  toRequest,
  UNSEATED,
  type RequestRow,
} from './readRequests';
import { withSeatOptions } from './seatOptions';

const REVIEW_LIST_LENGTH = 200;
const DESIRED_AT = '"request".date + CAST("request"."desiredTime" AS time)';

const OPEN_VIEWS = {
  pending: { where: { status: 'pending' }, lastsMin: 0 },
  to_schedule: {
    where: { ...UNSEATED, status: 'approved' },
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

export async function withApprovalPreviews(
  ctx: Context,
  caller: Caller,
  requests: ExtraRequest[]
) {
  const now = ctx.clock.now();
  const open = requests.filter(
    request =>
      request.status === 'pending' || stageOf(request, now) === 'waiting'
  );
  const withOptions = byId(await withSeatOptions(ctx, caller, open));
  return requests.map(request => {
    const own = withOptions.get(request.id)?.options;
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
  for (const field of ['status', 'date', 'desiredTime'] as const)
    if (query[field]) selection.andWhere({ [field]: query[field] });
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
    withoutManager: await pending
      .andWhere('(request.managerId IS NULL OR request.escalated)')
      .getCount(),
    toSchedule: await waiting.getCount(),
  };
}
