// Routes as admins see them, with who relies on each.

import { createHash } from 'node:crypto';
import type {
  AdminRoute,
  adminRoutesApi,
  RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import type { Route } from '@shiftline/shared/contracts/routes';
import { In } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { whereArchived } from '../../db/filters';
import { readPage } from '../../db/paging';
import { conflict, found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { TRIP_IS_COMING } from './comingWork';
import { readComingSeats } from './planSeats';
import { readRoute } from './readRoutes';
import { servedStops } from './stops.sql';

const ofStops = (aggregate: string) =>
  `(SELECT ${aggregate} FROM ${servedStops('route.id')})`;

const selectSummaries = ({ db, clock }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(RouteEntity, 'route')
    .leftJoin('routes', 'pair', 'pair.id = route.pairedRouteId')
    .select('"route".id, "route".name, "route".direction')
    .addSelect('pair.id', 'pairedRouteId')
    .addSelect('pair.name', 'pairedRouteName')
    .addSelect('route.archivedAt IS NOT NULL', 'archived')
    .addSelect(ofStops('array_agg(name ORDER BY seq)'), 'stopNames')
    .addSelect(ofStops('max("offsetMin")'), 'durationMin')
    .addSelect(
      `(SELECT count(*) FROM users
        WHERE active AND "routeId" IN (route.id, route."pairedRouteId"))`,
      'riderCount'
    )
    .addSelect(
      `(SELECT count(*) FROM trips trip
        WHERE trip."routeId" = route.id AND ${TRIP_IS_COMING})`,
      'comingTrips'
    )
    .where({ orgId })
    .setParameter('now', clock.now());

export function listRoutes(
  ctx: Context,
  caller: Caller,
  query: QueryOf<typeof adminRoutesApi.list>
) {
  const { status, direction } = query;
  const routes = selectSummaries(ctx, caller).andWhere(whereArchived(status));
  if (direction) routes.andWhere({ direction });
  return readPage<RouteSummary, typeof query.sort>(routes, query, {
    search: [
      'route.name',
      `replace(CAST(route.direction AS text), '_', ' ')`,
      ofStops(`string_agg(name, ' ')`),
    ],
    sort: {
      name: ['route.name', 'route.direction'],
      durationMin: '"durationMin"',
      riderCount: '"riderCount"',
      comingTrips: '"comingTrips"',
    },
  });
}

export async function readAdminRoute(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<AdminRoute> {
  const route = await readRoute(ctx, caller, id);
  const summary = await selectSummaries(ctx, caller)
    .andWhere({ id })
    .getRawOne<RouteSummary>();
  const seats = await readComingSeats(ctx, caller, route);
  const homes = await ctx.db
    .createQueryBuilder(UserEntity, 'rider')
    .select('"homeStopId" AS "stopId", count(*)')
    .where({ active: true, routeId: In([route.id, route.pairedRouteId]) })
    .groupBy('"homeStopId"')
    .getRawMany<{ stopId: string; count: number }>();
  const stopUse = route.stops.map(({ id: stopId }) => ({
    stopId,
    seats: seats.filter(({ pickup, destination }) =>
      [pickup.id, destination.id].includes(stopId)
    ).length,
    homes: homes.find(home => home.stopId === stopId)?.count ?? 0,
  }));
  const stopsVersion = stopsVersionOf(route);
  return { ...route, ...found(summary, 'route'), stopsVersion, stopUse };
}

export const stopsVersionOf = ({ stops }: Route): string =>
  createHash('sha256').update(JSON.stringify(stops)).digest('base64url');

export function refuseStaleStops(route: Route, versionRead?: string): void {
  if (versionRead !== undefined && versionRead !== stopsVersionOf(route))
    throw conflict('stops_changed');
}
