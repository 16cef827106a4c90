// Routes with their current stops and line.

import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { encodeLine } from '@shiftline/shared/rules/geo';
import { prepared } from '../../db/sql';
import type { Caller, Context, Tenant } from '../context';
import { found } from '../../lib/refusal';

type Reader = Pick<Context, 'db'>;

type RouteRow = Omit<Route, 'polyline'> & { learnedLine: string | null };

function routesWhere(name: string, condition: string) {
  const select = prepared<RouteRow>(
    name,
    `SELECT id, "orgId", name, direction, "pairedRouteId", "learnedLine", (
       SELECT coalesce(json_agg(stop ORDER BY seq), '[]') FROM (
         SELECT id, "routeId", seq, name, lat, lng, "offsetMin",
           "meetingPoint", "atWorkplace"
         FROM stops WHERE "routeId" = r.id AND "archivedAt" IS NULL) stop
     ) AS stops
     FROM routes r WHERE "orgId" = $1 AND ${condition} ORDER BY direction, name`
  );
  return async ({ db }: Reader, values: unknown[]): Promise<Route[]> =>
    (await select(db, values)).map(({ learnedLine, ...route }) => ({
      ...route,
      polyline: learnedLine ?? encodeLine(route.stops),
    }));
}

/** Selects the ids of user `$2`'s route and its pair. */
export const OWN_ROUTE_IDS = `
  SELECT unnest(ARRAY[own.id, own."pairedRouteId"])
  FROM users u JOIN routes own ON own.id = u."routeId" WHERE u.id = $2`;

const byIds = routesWhere('routes-by-id', 'id = ANY($2)');
const inUse = routesWhere('routes-in-use', '"archivedAt" IS NULL');
const pairsInUse = routesWhere(
  'route-pairs',
  '"archivedAt" IS NULL AND (id = ANY($2) OR "pairedRouteId" = ANY($2))'
);
const ofUser = routesWhere(
  'routes-of-user',
  `id = ANY(ARRAY(${OWN_ROUTE_IDS}))`
);

/** The given routes, archived or not, or else all that are in use. */
export const readRoutes = (
  ctx: Reader,
  { orgId }: Tenant,
  ids?: readonly string[]
): Promise<Route[]> => (ids ? byIds(ctx, [orgId, ids]) : inUse(ctx, [orgId]));

export async function readRoute(
  ctx: Reader,
  tenant: Tenant,
  id: string
): Promise<Route> {
  const [route] = await readRoutes(ctx, tenant, [id]);
  return found(route, 'Route');
}

/** Of the given routes and their pairs, those in use. */
export const readRoutePairs = (
  ctx: Reader,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Route[]> => pairsInUse(ctx, [orgId, ids]);

/** A user's route and its pair, the one to work first. */
export const readOwnRoutes = (
  ctx: Reader,
  user: Pick<Caller, 'id' | 'orgId'>
): Promise<Route[]> => ofUser(ctx, [user.orgId, user.id]);

export const findStop = (
  routes: readonly Route[],
  stopId: string | null | undefined
): Stop | undefined =>
  routes.flatMap(({ stops }) => stops).find(({ id }) => id === stopId);
