// Extra-trip requests in every state, made through the server's own services.

import type { Direction } from '@shiftline/shared/contracts/fields';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { MoreThanOrEqual } from 'typeorm';
import { ExtraRequestEntity } from '../../packages/server/src/db/entities/ExtraRequest';
import type { Context } from '../../packages/server/src/services/context';
import { submitRequest } from '../../packages/server/src/services/requests/ownRequests';
import { readOwnRoutes } from '../../packages/server/src/services/network/readRoutes';
import {
  approveRequest,
  declineRequest,
} from '../../packages/server/src/services/requests/decideRequest';
import { TOWN_TIMEZONE } from '../town/grid';
import { daysAgo } from './asOf';
import { readRiders, usualStops, type Rider } from './riders';
import { DEMO_ORG_ID as orgId, LOGINS } from './logins';

interface DemoRequest {
  /** Days from today. */
  day: number;
  direction: Direction;
  desiredTime: string;
  reason: string;
  decide?: typeof approveRequest;
  note?: string;
}

// prettier-ignore
const PAST_REQUESTS: DemoRequest[] = [
  { day: -11, direction: 'to_work', desiredTime: '09:30', reason: 'Dentist first thing, so I start late',
    decide: declineRequest, note: 'No bus then. Take a taxi and send me the receipt.' },
  { day: -3, direction: 'to_home', desiredTime: '22:00', reason: 'Overtime for the stocktake',
    decide: approveRequest },
];

// prettier-ignore
const COMING_REQUESTS: DemoRequest[] = [
  { day: 1, direction: 'to_home', desiredTime: '22:00', reason: 'Staying on to finish the line 4 changeover' },
  { day: 2, direction: 'to_work', desiredTime: '13:45', reason: 'Covering the late shift in packing' },
  { day: 2, direction: 'to_home', desiredTime: '17:30', reason: 'Forklift refresher course until five',
    decide: approveRequest },
];

async function submitAndDecide(
  ctx: Context,
  rider: Rider,
  { day, decide, note, ...journey }: DemoRequest
) {
  const routes = await readOwnRoutes(ctx, rider);
  const route = routes.find(({ direction }) => direction === journey.direction);
  const stops = route && usualStops(rider, route, routes);
  const stop = stops?.dropOff ?? stops?.pickup;
  if (!stop) return;

  const date = addDays(localDate(ctx.clock.now(), TOWN_TIMEZONE), day);
  const askedDaysAgo = day < 0 ? 1.2 - day : day / 10;
  const { id } = await submitRequest(daysAgo(ctx, askedDaysAgo), rider, {
    ...journey,
    date,
    stopId: stop.id,
  });
  await decide?.(daysAgo(ctx, askedDaysAgo - 0.05), LOGINS.manager, id, {
    note,
  });
}

export async function makeRequests(ctx: Context): Promise<void> {
  const today = localDate(ctx.clock.now(), TOWN_TIMEZONE);
  if (
    await ctx.db.existsBy(ExtraRequestEntity, {
      orgId,
      date: MoreThanOrEqual(today),
    })
  )
    return;
  const isFirstTime = !(await ctx.db.existsBy(ExtraRequestEntity, { orgId }));

  const team = (await readRiders(ctx)).filter(
    ({ managerId, shift }) => shift && managerId === LOGINS.manager.id
  );
  const rider = team.find(({ id }) => id === LOGINS.rider.id);
  if (rider && isFirstTime)
    for (const request of PAST_REQUESTS)
      await submitAndDecide(ctx, rider, request);
  for (const [index, request] of COMING_REQUESTS.entries()) {
    const colleague = team[4 + 17 * index];
    if (colleague) await submitAndDecide(ctx, colleague, request);
  }
}
