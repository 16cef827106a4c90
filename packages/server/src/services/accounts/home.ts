// A rider's saved home point, and the stop that stands for it.

import type { Account, Home } from '@shiftline/shared/contracts/me';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Context } from '../context';
import { invalid } from '../refusal';
import { findStop, readOwnRoutes } from '../routes/readRoutes';
import { readAccount } from './readAccount';

export async function saveHome(
  ctx: Context,
  caller: Caller,
  { homeLat, homeLng, homeStopId }: Home
): Promise<Account> {
  const routes = await readOwnRoutes(ctx, caller);
  const [route] = routes;
  const point =
    homeLat === undefined || homeLng === undefined
      ? undefined
      : { lat: homeLat, lng: homeLng };
  const stop = homeStopId
    ? findStop(routes, homeStopId)
    : route && point && nearestTo(point, homeSideStops(route));
  if (homeStopId && !stop)
    throw invalid('That stop isn’t on your route', 'homeStopId');

  await ctx.db.update(
    UserEntity,
    { id: caller.id, orgId: caller.orgId },
    { ...(point && { homeLat, homeLng }), homeStopId: stop?.id ?? null }
  );
  return readAccount(ctx, caller);
}

export async function removeHome(
  ctx: Context,
  caller: Caller
): Promise<Account> {
  await ctx.db.update(
    UserEntity,
    { id: caller.id, orgId: caller.orgId },
    { homeLat: null, homeLng: null }
  );
  return readAccount(ctx, caller);
}
