// Tells riders that their usual stop, or one that they wait for a seat at, has
// closed, opened again or been replaced, when no seat brings them that news.

import type { HomeStopNews } from '@shiftline/shared/contracts/notices';
import type { Route } from '@shiftline/shared/contracts/routes';
import { defaultStops } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import type { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { WaitEntity } from '../../db/entities/Wait';
import { addToGroup, idsOf } from '../../lib/collections';
import type { Context, Tenant, Tx } from '../context';
import { announcementTo, notify } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { findStop, readRoutePairs } from './readRoutes';

export interface AddressedStopNews {
  userId: string;
  news: HomeStopNews;
}

/**
 * A line's riders, each with the stops that they get unless they choose, and
 * those that they chose on the waiting lists of `trips`.
 */
export async function readUsualStops(
  ctx: Context,
  { orgId }: Tenant,
  routeIds: string[],
  trips: readonly TripEntity[]
) {
  const line = await readRoutePairs(ctx, { orgId }, routeIds);
  const riders = await ctx.db.find(UserEntity, {
    select: { id: true, homeStopId: true },
    where: { orgId, active: true, routeId: Any(idsOf(line)) },
  });
  const waits = await ctx.db.findBy(WaitEntity, {
    tripId: Any(idsOf(trips.filter(({ waiting }) => waiting > 0))),
    status: 'waiting',
  });
  const waitedAt = new Map<string, string[]>();
  for (const { riderId, stopId, dropOffStopId } of waits)
    for (const id of [stopId, dropOffStopId])
      if (id) addToGroup(waitedAt, riderId, id);

  return riders.map(({ id: userId, homeStopId }) => {
    const home = findStop(line, homeStopId);
    const stopsOn = (route: Route) =>
      Object.values(defaultStops(route, { stop: home })).flatMap(
        stop => stop ?? []
      );
    return {
      userId,
      home,
      stopIds: idsOf(line.flatMap(stopsOn)),
      waitStopIds: waitedAt.get(userId) ?? [],
    };
  });
}

export async function notifyOfHomeStops(
  tx: Tx,
  tenant: Tenant,
  people: readonly AddressedStopNews[],
  toldOtherwise: ReadonlySet<string>
): Promise<void> {
  const { timezone } = await readOrganisation(tx, tenant);
  const notices = people
    .filter(({ userId }) => !toldOtherwise.has(userId))
    .map(({ userId, news }) =>
      announcementTo(userId, { homeStop: news, tripId: null }, timezone)
    );
  await notify(tx, tenant, notices);
}
