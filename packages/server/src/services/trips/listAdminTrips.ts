// The admin's list of trips, a page at a time.
//
// A large site has 200,000 trips a year, too many to sort for every page. So
// they are first counted in bands, each of one value of the sort column, and
// only the bands that the page falls into are sorted.

import type {
  AdminTrip,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import type { Page } from '@shiftline/shared/contracts/paging';
import { addMinutes, DAY_MS } from '@shiftline/shared/rules/time';
import {
  dueToStartSql,
  LATE_START_MIN,
} from '@shiftline/shared/rules/stranded';
import { searchFor } from '@shiftline/shared/rules/search';
import {
  And,
  Any,
  LessThan,
  LessThanOrEqual,
  MoreThanOrEqual,
  type SelectQueryBuilder,
} from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { TripEntity } from '../../db/entities/Trip';
import { whereDatesAre, whereGiven } from '../../db/filters';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { idsOf } from '../../lib/collections';
import { readAdminTrips } from './adminTrips';

const WEEK_MS = 7 * DAY_MS;
const WEEK = `floor(date_part('epoch', trip.departAt) * 1000 / ${WEEK_MS})`;
const DRIVER_NAME = '(SELECT "fullName" FROM users WHERE id = trip.driverId)';
/** The index `trips_by_names` holds these, so no trip is read for them. */
const NAMES = '"trip"."driverId", "trip"."routeName", "trip"."plate"';

interface Sort {
  column: keyof TripEntity;
  /** An id column sorts by the name that it stands for. */
  name?: string;
  /** Most trips may share one value, so its band is split into weeks. */
  byWeek?: true;
}

const SORTS: Record<TripListQuery['sort'], Sort> = {
  departAt: { column: 'orgId', byWeek: true },
  seatsTaken: { column: 'seatsTaken', byWeek: true },
  status: { column: 'status', byWeek: true },
  routeName: { column: 'routeName' },
  driverName: { column: 'driverId', name: DRIVER_NAME },
  plate: { column: 'plate' },
};

interface Band {
  value: unknown;
  /** Counted from 1970. */
  week?: number;
  size: number;
}

type Names = Pick<TripEntity, 'driverId' | 'routeName' | 'plate'> & {
  driverName: string;
};

/** Many trips share their driver, route and bus, so each such set is searched once. */
async function whereNamesMatch(
  trips: SelectQueryBuilder<TripEntity>,
  search: string
) {
  const sets = await trips
    .clone()
    .select(NAMES)
    .addSelect(DRIVER_NAME, 'driverName')
    .groupBy(NAMES)
    .getRawMany<Names>();
  const isFound = searchFor(search);
  const found = new Set(
    sets.filter(set => isFound(set.routeName, set.plate, set.driverName))
  );
  if (found.size === sets.length) return;

  // By driver first, because PostgreSQL can tell how many trips that leaves.
  const driverIds = new Set([...found].map(({ driverId }) => driverId));
  trips.andWhere({ driverId: Any([...driverIds]) });
  const others = sets.filter(
    set => driverIds.has(set.driverId) && !found.has(set)
  );
  if (others.length === 0) return;
  trips.andWhere(
    `(${NAMES}) NOT IN (SELECT * FROM unnest(
      CAST(:drivers AS uuid[]), CAST(:routes AS text[]), CAST(:plates AS text[])))`,
    {
      drivers: others.map(({ driverId }) => driverId),
      routes: others.map(({ routeName }) => routeName),
      plates: others.map(({ plate }) => plate),
    }
  );
}

async function selectTrips(ctx: Context, caller: Caller, query: TripListQuery) {
  const { id: orgId, timezone } = await readOrganisation(ctx, caller);
  const { routeId, driverId, vehicleId, status, search } = query;
  const trips = ctx.db.createQueryBuilder(TripEntity, 'trip');
  whereGiven(trips, { orgId, routeId, driverId, vehicleId });
  whereDatesAre(trips, 'trip.departAt', query, timezone);

  const dueBy = addMinutes(ctx.clock.now(), -LATE_START_MIN.shown);
  if (status === 'not_started')
    trips
      .andWhere({ status: 'scheduled', departAt: LessThanOrEqual(dueBy) })
      .andWhere(`${dueToStartSql('trip')} <= :dueBy`, { dueBy });
  else whereGiven(trips, { status });

  if (search) await whereNamesMatch(trips, search);
  return trips;
}

/** The bands that hold a page, and how many of their rows come before it. */
function locatePage(bands: Band[], { page, pageSize }: TripListQuery) {
  const start = (page - 1) * pageSize;
  const holding: Band[] = [];
  let skip = start;
  let total = 0;
  for (const band of bands) {
    if (total + band.size <= start) skip -= band.size;
    else if (total < start + pageSize) holding.push(band);
    total += band.size;
  }
  return { holding, skip, total };
}

export async function listAdminTrips(
  ctx: Context,
  caller: Caller,
  query: TripListQuery
): Promise<Page<AdminTrip>> {
  const { column, name, byWeek } = SORTS[query.sort];
  const direction = query.order === 'asc' ? 'ASC' : 'DESC';
  const sorted = await selectTrips(ctx, caller, query);
  if (name) sorted.orderBy(name, direction);
  sorted.addOrderBy(`trip.${column}`, direction);

  const counted = sorted
    .clone()
    .select(`trip.${column}`, 'value')
    .addSelect('count(*)', 'size')
    .groupBy(`trip.${column}`);
  if (byWeek)
    counted
      .addSelect(WEEK, 'week')
      .addGroupBy('week')
      .addOrderBy('week', direction);
  const bands = await counted.getRawMany<Band>();
  const { holding, skip, total } = locatePage(bands, query);
  if (holding.length === 0) return { items: [], total };

  const rows = await sorted
    .leftJoin(RouteEntity, 'route', 'route.id = trip.routeId')
    .select('trip.id', 'id')
    .andWhere(
      holding.map(({ value, week }) => ({
        [column]: value,
        ...(week !== undefined && {
          departAt: And(
            MoreThanOrEqual(new Date(week * WEEK_MS)),
            LessThan(new Date((week + 1) * WEEK_MS))
          ),
        }),
      }))
    )
    .addOrderBy('trip.departAt', direction)
    .addOrderBy('route.name', direction)
    .addOrderBy('trip.id', direction)
    .offset(skip)
    .limit(query.pageSize)
    .getRawMany<{ id: string }>();

  const ids = idsOf(rows);
  const items = await readAdminTrips(ctx, caller, ids);
  items.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { items, total };
}
