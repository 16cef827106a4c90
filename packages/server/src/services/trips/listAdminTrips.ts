// The admin's list of trips, a page at a time.
//
// A large site has 200,000 trips a year, too many to sort for every page. So
// they are first counted in bands, each of one month and one value of the sort
// column, and only the bands that the page falls into are sorted.

import type {
  AdminTrip,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import type { Page } from '@shiftline/shared/contracts/paging';
import { addMinutes, addMonths } from '@shiftline/shared/rules/time';
import {
  dueToStartSql,
  LATE_START_MIN,
} from '@shiftline/shared/rules/stranded';
import { searchPatterns } from '@shiftline/shared/rules/search';
import {
  And,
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

const MONTH = `date_trunc('month', trip.departAt AT TIME ZONE interval '0')`;

/** An id column sorts by the name that it stands for. */
const SORTS: Record<
  TripListQuery['sort'],
  { column: keyof TripEntity; name?: string }
> = {
  departAt: { column: 'orgId' },
  seatsTaken: { column: 'seatsTaken' },
  status: { column: 'status' },
  routeName: { column: 'routeName' },
  driverName: { column: 'driverId', name: '"fullName" FROM users' },
  plate: { column: 'plate' },
};

interface Band {
  value: unknown;
  /** YYYY-MM, in UTC. */
  month: string;
  size: number;
}

/** Many trips share a few names, so the words are looked for in those. */
async function whereNamesMatch(
  trips: SelectQueryBuilder<TripEntity>,
  orgId: string,
  search: string
) {
  const patterns = searchPatterns(search);
  if (patterns.length === 0) return;
  const pairs = await trips
    .clone()
    .select('DISTINCT "routeName", plate')
    .getRawMany<Pick<TripEntity, 'routeName' | 'plate'>>();
  const names = [
    ...new Set(pairs.flatMap(({ routeName, plate }) => [routeName, plate])),
  ];

  for (const [index, pattern] of patterns.entries()) {
    const word = new RegExp(pattern, 'u');
    trips.andWhere(
      `(trip.routeName = ANY(:names${index}) OR trip.plate = ANY(:names${index}) OR trip.driverId IN (
        SELECT id FROM users WHERE "orgId" = :orgId AND role = 'driver' AND "fullName" ~ :word${index}))`,
      {
        orgId,
        [`word${index}`]: pattern,
        [`names${index}`]: names.filter(name => word.test(name)),
      }
    );
  }
}

async function selectTrips(ctx: Context, caller: Caller, query: TripListQuery) {
  const { id: orgId, timezone } = await readOrganisation(ctx, caller);
  const { routeId, driverId, vehicleId, status, search = '' } = query;
  const trips = ctx.db.createQueryBuilder(TripEntity, 'trip');
  whereGiven(trips, { orgId, routeId, driverId, vehicleId });
  whereDatesAre(trips, 'trip.departAt', query, timezone);

  const dueBy = addMinutes(ctx.clock.now(), -LATE_START_MIN.shown);
  if (status === 'not_started')
    trips
      .andWhere({ status: 'scheduled', departAt: LessThanOrEqual(dueBy) })
      .andWhere(`${dueToStartSql('trip')} <= :dueBy`, { dueBy });
  else whereGiven(trips, { status });

  await whereNamesMatch(trips, orgId, search);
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
  const { column, name } = SORTS[query.sort];
  const direction = query.order === 'asc' ? 'ASC' : 'DESC';
  const sorted = await selectTrips(ctx, caller, query);
  if (name)
    sorted.orderBy(`(SELECT ${name} WHERE id = trip.${column})`, direction);
  sorted.addOrderBy(`trip.${column}`, direction);

  const bands = await sorted
    .clone()
    .select(`trip.${column}`, 'value')
    .addSelect(`to_char(${MONTH}, 'YYYY-MM')`, 'month')
    .addSelect('count(*)', 'size')
    .groupBy(`trip.${column}`)
    .addGroupBy(MONTH)
    .addOrderBy('month', direction)
    .getRawMany<Band>();
  const { holding, skip, total } = locatePage(bands, query);
  if (holding.length === 0) return { items: [], total };

  const rows = await sorted
    .leftJoin(RouteEntity, 'route', 'route.id = trip.routeId')
    .select('trip.id', 'id')
    .andWhere(
      holding.map(({ value, month }) => ({
        [column]: value,
        departAt: And(
          MoreThanOrEqual(new Date(month)),
          LessThan(new Date(addMonths(month, 1)))
        ),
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
