// Reads the people, lines, shifts and buses that roster days are planned against.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Duty } from '@shiftline/shared/contracts/roster';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Hours } from '@shiftline/shared/contracts/shifts';
import { dutyKey, shiftOfDuty } from '@shiftline/shared/rules/roster';
import { compareNames } from '@shiftline/shared/rules/search';
import {
  SERVES_WITHIN_MIN,
  shiftSpan,
  tripsServing,
  type ShiftSpan,
} from '@shiftline/shared/rules/shifts';
import { defaultStops } from '@shiftline/shared/rules/stops';
import {
  addDays,
  millis,
  MINUTE_MS,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { LRUCache } from 'lru-cache';
import { Any } from 'typeorm';
import { TimetableEntity } from '../../db/entities/Timetable';
import { UserEntity } from '../../db/entities/User';
import { addToGroup, byId, idsOf, memoize } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import { readRoutePairs } from '../network/readRoutes';
import {
  horizonOf,
  isClosed,
  readCalendar,
  type Calendar,
} from '../shifts/calendar';
import { lockBuses, selectBuses, type Bus } from './roster.sql';

export type Rider = Pick<
  UserEntity,
  'id' | 'role' | 'active' | 'routeId' | 'homeStopId' | 'booksRosteredShifts'
>;

export interface DateRange {
  from: string;
  to: string;
}

export interface WorkSpan extends ShiftSpan {
  /** The shift date that a bus for each leg would have by default. */
  shiftDates: Record<Direction, string>;
}

export function readRiders(
  { db }: Context,
  { orgId }: Tenant,
  days: readonly { userId: string }[],
  lock = false
): Promise<Rider[]> {
  const ids = new Set<string>();
  for (const { userId } of days) ids.add(userId);
  const riders = db
    .createQueryBuilder(UserEntity, 'rider')
    .select('id, role, active, "routeId", "homeStopId", "booksRosteredShifts"')
    .where({ orgId, id: Any([...ids]) })
    .orderBy('id');
  return (lock ? riders.setLock('pessimistic_read') : riders).getRawMany();
}

/** A bus may leave on the day before its shift starts, or two days after. */
export const travelWindow = ({ from, to }: DateRange, timezone: string) =>
  spanOfDates(addDays(from, -1), addDays(to, 2), timezone);

/** No bus that leaves after this serves the leg. */
export const lastDeparture = (span: ShiftSpan, direction: Direction) =>
  direction === 'to_work'
    ? span.startAt
    : span.endAt + SERVES_WITHIN_MIN * MINUTE_MS;

const spans = new LRUCache<string, WorkSpan>({ max: 5000 });

/** Timezone sums are slow, and each step of an import needs the same ones. */
function workSpan(date: string, hours: Hours, calendar: Calendar) {
  const { timezone, nightShiftEndsBy } = calendar;
  const key = [
    date,
    hours.startTime,
    hours.endTime,
    timezone,
    nightShiftEndsBy,
  ].join();
  const known = spans.get(key);
  if (known) return known;

  const span = shiftSpan(date, hours, timezone);
  const shiftDates = {
    to_work: defaultShiftDate(span.startAt - MINUTE_MS, 'to_work', calendar),
    to_home: defaultShiftDate(span.endAt, 'to_home', calendar),
  };
  const found = { shiftDates, ...span };
  spans.set(key, found);
  return found;
}

/** One direction of a line. Its look-ups are worked out once for everyone. */
function serviceOf(
  route: Route,
  stops: Map<string, Stop>,
  buses: Bus[],
  madeUntil: string,
  { timezone }: Calendar
) {
  const madeBefore = millis(spanOfDates(madeUntil, madeUntil, timezone).end);
  return {
    routeId: route.id,
    route,
    /** The nearest first, cancelled ones included. */
    busesFor: memoize((span: ShiftSpan) =>
      tripsServing(buses, span, route.direction)
    ),
    isPastHorizon: (span: ShiftSpan) =>
      lastDeparture(span, route.direction) > madeBefore,
    stopsFor: memoize((homeStopId: string) =>
      defaultStops(route, { stop: stops.get(homeStopId) })
    ),
  };
}
export type Service = ReturnType<typeof serviceOf>;
export type Line = Partial<Record<Direction, Service>>;

async function readLines(
  ctx: Context,
  routes: Route[],
  buses: Bus[],
  calendar: Calendar
) {
  const made = await ctx.db
    .createQueryBuilder(TimetableEntity, 'timetable')
    .select('"routeId", min("madeUntil") AS until')
    .where({ routeId: Any(idsOf(routes)) })
    .groupBy('"routeId"')
    .getRawMany<{ routeId: string; until: string | null }>();
  const busesByRoute = new Map<string, Bus[]>();
  for (const bus of buses) {
    // A closure cancels its trips step by step, and nobody should move to the next.
    if (bus.timetableId && isClosed(bus, calendar)) bus.status = 'cancelled';
    addToGroup(busesByRoute, bus.routeId, bus);
  }

  const stops = byId(routes.flatMap(route => route.stops));
  const lines = new Map<string | null, Line>();
  for (const route of routes) {
    const line = lines.get(route.pairedRouteId) ?? {};
    const until = made.find(({ routeId }) => routeId === route.id)?.until;
    line[route.direction] = serviceOf(
      route,
      stops,
      // Of two buses that are equally near, the first by plate fills first.
      (busesByRoute.get(route.id) ?? []).sort(
        (a, b) => a.departAt - b.departAt || compareNames(a.plate, b.plate)
      ),
      until ?? horizonOf(calendar),
      calendar
    );
    lines.set(route.id, line);
  }
  return lines;
}

/** A change that hasn't been made, to plan as if it had. */
export interface Supposition {
  cancelledTripIds: ReadonlySet<string>;
  /** The new trip of each rider whom an admin moves. */
  movedTo: readonly string[];
}

export async function readRosterSite(
  ctx: Context,
  tenant: Tenant,
  riders: readonly Pick<Rider, 'routeId'>[],
  dates: DateRange,
  lock = false,
  supposing?: Supposition
) {
  const calendar = await readCalendar(ctx, tenant);
  const routeIds = new Set(riders.flatMap(({ routeId }) => routeId ?? []));
  const routes = await readRoutePairs(ctx, tenant, [...routeIds]);
  const buses = await (lock ? lockBuses : selectBuses)(ctx.db, {
    routeIds: idsOf(routes),
    ...travelWindow(dates, calendar.timezone),
  });
  if (supposing)
    for (const bus of buses) {
      if (supposing.cancelledTripIds.has(bus.id)) bus.status = 'cancelled';
      bus.seatsTaken += supposing.movedTo.filter(id => id === bus.id).length;
    }

  const spansOn = memoize(
    (_date: string) => new Map<string, WorkSpan | undefined>()
  );

  return {
    now: millis(calendar.now),
    timezone: calendar.timezone,
    /** By the id of either route. */
    lines: await readLines(ctx, routes, buses, calendar),
    /** The same object for everyone who works those hours on that day. */
    spanOf(date: string, duty: Duty) {
      const [spans, key] = [spansOn(date), dutyKey(duty)];
      if (!spans.has(key)) {
        const hours = shiftOfDuty(duty, calendar.shifts);
        spans.set(key, hours && workSpan(date, hours, calendar));
      }
      return spans.get(key);
    },
  };
}
export type RosterSite = Awaited<ReturnType<typeof readRosterSite>>;
