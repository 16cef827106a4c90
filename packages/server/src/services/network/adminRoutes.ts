// Routes as admins see them, with who relies on each.

import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { createHash } from 'node:crypto';
import type {
  AdminRoute,
  adminRoutesApi,
  RouteChange,
  RouteSummary,
  StopInput,
} from '@shiftline/shared/contracts/admin/routes';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { Any, In } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { whereArchived } from '../../db/filters';
import { readPage } from '../../db/paging';
import { byId, idsOf, sumOf } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { selectComingTrips, TRIP_IS_COMING } from './comingWork';
import { readRoute } from './readRoutes';
import { stopsOfRouteSql } from './stops.sql';

const ofStops = (aggregate: string, route = 'route') =>
  `(SELECT ${aggregate} FROM ${stopsOfRouteSql(`${route}.id`)})`;

const SORT_COLUMNS = {
  name: ['route.name', 'route.direction'],
  durationMin: ofStops('max("offsetMin")'),
  riderCount: `(SELECT count(*) FROM users
    WHERE active AND "routeId" IN (route.id, route."pairedRouteId"))`,
  comingTrips: `(SELECT count(*) FROM trips trip
    WHERE trip."routeId" = route.id AND ${TRIP_IS_COMING})`,
};

const selectSummaries = ({ db, clock }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(RouteEntity, 'route')
    .leftJoin('routes', 'pair', 'pair.id = route.pairedRouteId')
    .select('"route".id, "route".name, "route".direction')
    .addSelect('pair.id', 'pairedRouteId')
    .addSelect('pair.name', 'pairedRouteName')
    .addSelect('route.archivedAt IS NOT NULL', 'archived')
    .addSelect(ofStops('array_agg(name ORDER BY seq)'), 'stopNames')
    .addSelect(SORT_COLUMNS.durationMin, 'durationMin')
    .addSelect(SORT_COLUMNS.riderCount, 'riderCount')
    .addSelect(SORT_COLUMNS.comingTrips, 'comingTrips')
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
    sort: SORT_COLUMNS,
  });
}

/** A pair is listed under its route to work. */
export async function listRoutePairs(
  ctx: Context,
  caller: Caller,
  query: QueryOf<typeof adminRoutesApi.pairs>
) {
  const leading = selectSummaries(ctx, caller).andWhere(
    `(route.direction = 'to_work' OR pair.id IS NULL)`
  );
  const page = await readPage<RouteSummary, typeof query.sort>(leading, query, {
    search: ['route', 'pair'].flatMap(route => [
      `${route}.name`,
      ofStops(`string_agg(name, ' ')`, route),
    ]),
    sort: SORT_COLUMNS,
  });
  const returns = byId(
    await selectSummaries(ctx, caller)
      .andWhere({ pairedRouteId: Any(idsOf(page.items)) })
      .getRawMany<RouteSummary>()
  );
  const items = page.items.map(route => ({
    ...route,
    returnRoute: returns.get(route.pairedRouteId ?? '') ?? null,
  }));
  return { ...page, items };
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
  const journeys = await selectComingTrips(ctx, caller)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .select('"stopId", "dropOffStopId" AS "endId", count(*)')
    .andWhere({ routeId: id })
    .andWhere(isActiveSql('seat'))
    .groupBy('"stopId", "dropOffStopId"')
    .getRawMany<{ stopId: string; endId: string | null; count: number }>();
  const lastId = route.stops.at(-1)?.id;
  const homes = await ctx.db
    .createQueryBuilder(UserEntity, 'rider')
    .select('"homeStopId" AS "stopId", count(*)')
    .where({ active: true, routeId: In([route.id, route.pairedRouteId]) })
    .groupBy('"homeStopId"')
    .getRawMany<{ stopId: string; count: number }>();
  const stopUse = route.stops.map(({ id: stopId }) => ({
    stopId,
    seats: sumOf(journeys, one =>
      [one.stopId, one.endId ?? lastId].includes(stopId) ? one.count : 0
    ),
    homes: homes.find(home => home.stopId === stopId)?.count ?? 0,
  }));
  const stopsVersion = stopsVersionOf(route);
  return { ...route, ...found(summary, 'route'), stopsVersion, stopUse };
}

const stopsVersionOf = ({ stops }: Route): string =>
  createHash('sha256').update(JSON.stringify(stops)).digest('base64url');

const isSavedAs = (input: StopInput, stop: Stop | undefined) =>
  (
    ['name', 'lat', 'lng', 'offsetMin', 'meetingPoint', 'atWorkplace'] as const
  ).every(
    field =>
      input[field] === undefined ||
      (input[field] || null) === (stop?.[field] || null)
  );

/** Refuses stops that were edited from an old version, unless they are the saved ones. */
export function stopsToSave(
  route: Route,
  { stops, stopsVersion }: RouteChange
): StopInput[] {
  if (stopsVersion === undefined || stopsVersion === stopsVersionOf(route))
    return stops ?? route.stops;
  const isRepeat =
    stops?.length === route.stops.length &&
    stops.every((input, index) => isSavedAs(input, route.stops[index]));
  if (!isRepeat) throw conflict('stops_changed');
  return route.stops;
}
