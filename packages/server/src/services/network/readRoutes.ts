// Routes with their current stops and line.

import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { encodeLine } from '@shiftline/shared/rules/geo';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant } from '../context';
import {
  selectOwnRoutes,
  selectRoutePairs,
  selectRoutesById,
  selectRoutesInUse,
} from './routes.sql';

type Reader = Pick<Context, 'db'>;

/** Straight lines, until finished trips have shown the road. */
const withLines = async (rows: ReturnType<typeof selectRoutesById>) =>
  (await rows).map(route => ({
    ...route,
    polyline: route.polyline ?? encodeLine(route.stops),
  }));

/** The given routes, archived or not, or else all that are in use. */
export const readRoutes = (
  ctx: Reader,
  { orgId }: Tenant,
  ids?: readonly string[]
): Promise<Route[]> =>
  withLines(
    ids
      ? selectRoutesById(ctx.db, { orgId, ids })
      : selectRoutesInUse(ctx.db, { orgId })
  );

export async function readRoute(
  ctx: Reader,
  tenant: Tenant,
  id: string
): Promise<Route> {
  const [route] = await readRoutes(ctx, tenant, [id]);
  return found(route, 'route');
}

/** Of the given routes and their pairs, those in use. */
export const readRoutePairs = (
  ctx: Reader,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Route[]> => withLines(selectRoutePairs(ctx.db, { orgId, ids }));

/** A user's route and its pair, the one to work first. */
export const readOwnRoutes = (
  ctx: Reader,
  user: Pick<Caller, 'id' | 'orgId'>
): Promise<Route[]> => withLines(selectOwnRoutes(ctx.db, user));

/** Whether it is the route with that id, or that route's pair. */
export const isOfPair = (route: Route, id: string | null | undefined) =>
  Boolean(id) && (route.id === id || route.pairedRouteId === id);

export const pairOf = (
  routes: readonly Route[],
  id: string | null | undefined
): Route[] => routes.filter(route => isOfPair(route, id));

export const findStop = (
  routes: readonly Route[],
  stopId: string | null | undefined
): Stop | undefined =>
  routes.flatMap(({ stops }) => stops).find(({ id }) => id === stopId);
