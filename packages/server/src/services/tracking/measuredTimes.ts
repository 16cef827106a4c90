// When a route's buses really reach its stops, and the departures that stand out.

import {
  MAX_OFFSET_MIN,
  type MeasuredTimes,
} from '@shiftline/shared/contracts/admin/routes';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { shiftServedBy } from '@shiftline/shared/rules/shifts';
import {
  daysBefore,
  localTime,
  millis,
  MINUTE_MS,
} from '@shiftline/shared/rules/time';
import { IsNull, MoreThan } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { RouteEntity } from '../../db/entities/Route';
import { TripEntity } from '../../db/entities/Trip';
import { TripStopTimeEntity } from '../../db/entities/TripStopTime';
import { groupBy } from '../../lib/collections';
import type { Caller, Context } from '../context';
import { selectComingTrips } from '../network/comingWork';
import { readRoute } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { readShifts } from '../shifts/shifts';
import {
  findOutliers,
  isEarly,
  MIN_RUNS,
  printedTimes,
  recent,
} from './arrivals/printedTimes';

const DAYS_OF_RUNS = 56;
const DAYS_OF_RIDERS = 28;
const OFTEN_LATE_SHARE = 0.25;

interface MeasuredRun {
  departAt: Date;
  /** Seconds after that, by the id of each stop where the bus was seen. */
  arrivals: Record<string, number>;
}

/** Only whole runs over today's stops say anything of today's times. */
async function readRuns({ db, clock }: Context, routeId: string) {
  const { reroutedAt } = await db.findOneByOrFail(RouteEntity, { id: routeId });
  const since = daysBefore(clock.now(), DAYS_OF_RUNS);
  return db
    .createQueryBuilder(TripEntity, 'trip')
    .innerJoin(TripStopTimeEntity, 'visit', 'visit.tripId = trip.id')
    .select('trip.departAt', 'departAt')
    .addSelect(
      `json_object_agg("stopId", date_part('epoch', "arrivedAt" - "departAt"))`,
      'arrivals'
    )
    .where({
      routeId,
      departAt: MoreThan(reroutedAt && reroutedAt > since ? reroutedAt : since),
      cutShort: false,
      closedStops: IsNull(),
    })
    .andWhere(`trip.handovers = '[]'`)
    .andWhere('visit.seq > 1 AND visit.arrivedAt IS NOT NULL')
    .groupBy('trip.id')
    .orderBy('trip.departAt')
    .getRawMany<MeasuredRun>();
}

async function readRiderCounts({ db, clock }: Context, route: Route) {
  const since = daysBefore(clock.now(), DAYS_OF_RIDERS);
  const journeys = await db
    .createQueryBuilder(TripEntity, 'trip')
    .innerJoin(BookingEntity, 'seat', 'seat.tripId = trip.id')
    .select('DISTINCT "riderId", "stopId", "dropOffStopId"')
    .where({ routeId: route.id, departAt: MoreThan(since) })
    .andWhere(`seat.status <> 'cancelled'`)
    .getRawMany<Pick<BookingEntity, 'riderId' | 'stopId' | 'dropOffStopId'>>();
  const lastId = route.stops.at(-1)?.id;
  return route.stops.map(({ id }) => {
    const there = journeys.filter(({ stopId, dropOffStopId }) =>
      [stopId, dropOffStopId ?? lastId].includes(id)
    );
    return new Set(there.map(({ riderId }) => riderId)).size;
  });
}

const arrivalsByStop = ({ stops }: Route, runs: readonly MeasuredRun[] = []) =>
  stops.map(({ id }) => runs.flatMap(({ arrivals }) => arrivals[id] ?? []));

function shiftOf(
  trip: TripEntity,
  arrivals: readonly number[],
  shifts: readonly Shift[],
  timezone: string
) {
  if (trip.direction !== 'to_work') return null;
  // A bus that is even planned to arrive late still sets off for that shift.
  const served =
    shiftServedBy(trip, shifts, timezone) ??
    shiftServedBy({ ...trip, finishAt: trip.departAt }, shifts, timezone);
  if (!served) return null;
  const startsAfterMin = Math.floor(
    (served.span.startAt - millis(trip.departAt)) / MINUTE_MS
  );
  const lateRuns = arrivals.filter(
    at => at >= (startsAfterMin + 1) * 60
  ).length;
  const isOftenLate =
    arrivals.length >= MIN_RUNS &&
    lateRuns >= arrivals.length * OFTEN_LATE_SHARE;
  const { name, startTime } = served.shift;
  return { name, startTime, startsAfterMin, lateRuns, isOftenLate };
}

/** One for each time of day at which a coming trip leaves. */
async function readDepartures(
  ctx: Context,
  caller: Caller,
  route: Route,
  runs: MeasuredRun[]
): Promise<MeasuredTimes['departures']> {
  const { timezone } = await readOrganisation(ctx, caller);
  const shifts = await readShifts(ctx, caller);
  const coming = await selectComingTrips(ctx, caller)
    .andWhere({ routeId: route.id })
    .orderBy('trip.departAt', 'DESC')
    .getMany();
  const runsByTime = groupBy(runs, run => localTime(run.departAt, timezone));
  const departures = [
    ...new Map(coming.map(trip => [localTime(trip.departAt, timezone), trip])),
  ]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([departTime, trip]) => ({
      departTime,
      trip,
      arrivals: arrivalsByStop(route, runsByTime.get(departTime)),
    }));

  const outliers = findOutliers(departures.map(({ arrivals }) => arrivals));
  return departures.map(({ departTime, trip, arrivals }, index) => {
    const atEnd = recent(arrivals.at(-1) ?? []);
    const outlier = outliers[index];
    const stop = outlier && route.stops[outlier.stop];
    return {
      departTime,
      runs: atEnd.length,
      differs: stop ? { stopName: stop.name, minutes: outlier.minutes } : null,
      shift: shiftOf(trip, atEnd, shifts, timezone),
    };
  });
}

export async function readMeasuredTimes(
  ctx: Context,
  caller: Caller,
  routeId: string
): Promise<MeasuredTimes> {
  const route = await readRoute(ctx, caller, routeId);
  const runs = await readRuns(ctx, routeId);
  const riders = await readRiderCounts(ctx, route);
  const arrivals = arrivalsByStop(route, runs);
  const stops = route.stops.map((stop, index) => ({
    ...stop,
    arrivals: recent(arrivals[index] ?? []),
    isSetDownOnly: stop.atWorkplace === (route.direction === 'to_work'),
  }));
  const minutes = printedTimes(stops);
  return {
    stops: stops.map((stop, index) => ({
      stopId: stop.id,
      offsetMin: Math.min(minutes[index] ?? stop.offsetMin, MAX_OFFSET_MIN),
      isMeasured: stop.arrivals.length >= MIN_RUNS,
      runs: stop.arrivals.length,
      earlyRuns: stop.isSetDownOnly
        ? 0
        : stop.arrivals.filter(at => isEarly(at, stop.offsetMin)).length,
      riders: riders[index] ?? 0,
    })),
    departures: await readDepartures(ctx, caller, route, runs),
  };
}
