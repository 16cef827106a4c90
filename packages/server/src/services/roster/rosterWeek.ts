// A week of the roster for admins: its rows, its gaps, and seats needed and offered.

import type {
  RosterListQuery,
  RosterRow,
  RosterSummary,
  RosterWeekQuery,
} from '@shiftline/shared/contracts/admin/roster';
import { RIDERS } from '@shiftline/shared/contracts/endpoint';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import type { Duty } from '@shiftline/shared/contracts/roster';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { addDays, millis } from '@shiftline/shared/rules/time';
import { In } from 'typeorm';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { whereGiven } from '../../db/filters';
import { readPage } from '../../db/paging';
import { groupBy, idsOf, sumOf } from '../../lib/collections';
import { readAwayDays } from '../bookings/readAbsences';
import type { Caller, Context, Tenant } from '../context';
import { shiftDateOf } from './planLeg';
import { readRosters } from './readRoster';
import { readRosterSite, type RosterSite } from './rosterSite';

const weekOf = ({ from }: RosterWeekQuery) => ({ from, to: addDays(from, 6) });

/** The week's coming gaps, without those that were since filled by hand or by waiting. */
const GAPS = `(
  SELECT "userId", leg.state FROM roster_days,
    jsonb_to_recordset("openLegs") AS leg(direction direction, state text, "shiftDate" date,
      "tripId" uuid, until bigint)
  WHERE "orgId" = :orgId AND "openLegs" IS NOT NULL AND leg.state <> 'later'
    AND date BETWEEN :from AND :to AND leg.until > :now
    AND NOT EXISTS (
      SELECT FROM bookings seat
      WHERE "riderId" = "userId" AND seat."shiftDate" = leg."shiftDate"
        AND seat.direction = leg.direction AND ("rosterDate" IS NULL OR leg.state = 'full')
        AND ${isActiveSql('seat')}
        AND seat."tripId" IS DISTINCT FROM leg."tripId"
      OFFSET 0))`;

async function selectRiders(
  ctx: Context,
  { orgId }: Tenant,
  query: RosterWeekQuery
) {
  const now = millis(ctx.clock.now());
  const { routeId, managerId } = query;
  const riders = ctx.db
    .createQueryBuilder(UserEntity, 'rider')
    .leftJoin(RouteEntity, 'route', 'route.id = rider.routeId')
    .where({ orgId, active: true, role: In(RIDERS) })
    .setParameters({ orgId, now, ...weekOf(query) });
  whereGiven(riders, { managerId });
  if (routeId)
    riders.andWhere(':routeId IN (route.id, route.pairedRouteId)', { routeId });
  return riders;
}

export async function listRoster(
  ctx: Context,
  caller: Caller,
  query: RosterListQuery
) {
  const riders = (await selectRiders(ctx, caller, query))
    .select('"rider".id, "fullName", "staffNumber"')
    .addSelect('route.name', 'routeName');
  if (query.lacking)
    riders.andWhere(
      `rider.id IN (SELECT "userId" FROM ${GAPS} gap WHERE :lacking IN ('any', state))`,
      { lacking: query.lacking }
    );
  const { items, total } = await readPage<Omit<RosterRow, 'days'>, 'fullName'>(
    riders,
    query,
    {
      search: ['rider.fullName', 'rider.staffNumber'],
      sort: { fullName: 'rider.fullName' },
    }
  );
  const daysOf = await readRosters(ctx, caller, idsOf(items), weekOf(query));
  return { total, items: items.map(row => ({ ...row, days: daysOf(row.id) })) };
}

/** The people of one route who work the same hours on one day. */
interface Headcount {
  date: string;
  duty: Duty;
  routeId: string;
  people: number;
  /** Someone with an absence around that week is counted alone. */
  absenteeId: string | null;
}

const ABSENTEE_ID = `CASE WHEN "rider".id IN (
  SELECT away."userId" FROM absences away
  WHERE away."orgId" = :orgId AND "fromDate" <= :to AND "untilDate" >= :dayBefore
) THEN "rider".id END`;

const shiftIdOf = ({ duty }: Headcount) =>
  duty.kind === 'shift' ? duty.shiftId : null;

function demandOf(headcounts: Headcount[], site: RosterSite) {
  const byLine = groupBy(headcounts, ({ routeId }) => site.lines.get(routeId));

  const routes = [...byLine].flatMap(([line, own]) =>
    directionSchema.options.map(direction => {
      const service = line?.[direction];
      const spans = own.flatMap(
        ({ date, duty }) => site.spanOf(date, duty) ?? []
      );
      const buses = [
        ...new Set(spans.flatMap(span => service?.busesFor(span) ?? [])),
      ];
      return {
        needed: sumOf(own, ({ people }) => people),
        offered: sumOf(buses, bus =>
          bus.status === 'cancelled' ? 0 : bus.capacity
        ),
        isKnown:
          buses.length > 0 || !spans.some(span => service?.isPastHorizon(span)),
      };
    })
  );
  const known = routes.filter(({ isKnown }) => isKnown);
  return {
    needed: sumOf(routes, ({ needed }) => needed),
    offered:
      known.length < routes.length
        ? null
        : sumOf(known, ({ offered }) => offered),
    short: sumOf(known, ({ needed, offered }) => Math.max(0, needed - offered)),
  };
}

export async function summariseRoster(
  ctx: Context,
  caller: Caller,
  query: RosterWeekQuery
): Promise<RosterSummary> {
  const riders = await selectRiders(ctx, caller, query);
  const week = weekOf(query);
  const dayBefore = addDays(week.from, -1);
  const [gaps, headcounts] = await Promise.all([
    riders
      .clone()
      .innerJoin(GAPS, 'gap', 'gap."userId" = rider.id')
      .select(
        'state AS reason, count(*) AS legs, count(DISTINCT "userId") AS people'
      )
      .groupBy('state')
      .orderBy('legs', 'DESC')
      .getRawMany<RosterSummary['gaps'][number]>(),
    riders
      .clone()
      .innerJoin(RosterDayEntity, 'rostered', 'rostered.userId = rider.id')
      .select('date, duty, "routeId", count(*) AS people')
      .addSelect(ABSENTEE_ID, 'absenteeId')
      .setParameters({ dayBefore })
      .andWhere(
        `date BETWEEN :from AND :to AND duty ->> 'kind' NOT IN ('off', 'no_bus')`
      )
      .andWhere('"booksRosteredShifts" AND "routeId" IS NOT NULL')
      .groupBy('date, "routeId", duty, "absenteeId"')
      .getRawMany<Headcount>(),
  ]);

  const site = await readRosterSite(ctx, caller, headcounts, week);
  const isAway = await readAwayDays(ctx, caller, { ...week, from: dayBefore });
  const riding = headcounts.filter(({ absenteeId, routeId, date, duty }) => {
    if (!absenteeId) return true;
    const [line, span] = [site.lines.get(routeId), site.spanOf(date, duty)];
    return !isAway(absenteeId, shiftDateOf({ line, span, date }, 'to_work'));
  });
  const cells = groupBy(
    riding,
    headcount => headcount.date + shiftIdOf(headcount)
  );
  const demand = [...cells.values()].flatMap(cell =>
    cell.slice(0, 1).map(headcount => ({
      date: headcount.date,
      shiftId: shiftIdOf(headcount),
      ...demandOf(cell, site),
    }))
  );
  return { gaps, demand: demand.sort((a, b) => a.date.localeCompare(b.date)) };
}
