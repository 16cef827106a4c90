// The trips and seats of the shift dates that a sheet covers.

import type { CancelCause } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Hours } from '@shiftline/shared/contracts/shifts';
import {
  servesShift,
  shiftSpan,
  tripsServing,
} from '@shiftline/shared/rules/shifts';
import {
  addDays,
  localDate,
  localTime,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { isTripOver } from '@shiftline/shared/rules/trips';
import { Any, Between } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { batchesInTurns, eachInTurns } from '../../lib/batches';
import { addToGroup, byId, groupBy, memoize } from '../../lib/collections';
import { readAwayDays } from '../bookings/readAbsences';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import type { Journey } from './shiftCells';

type TripRow = Pick<
  TripEntity,
  | 'id'
  | 'routeId'
  | 'direction'
  | 'shiftDate'
  | 'departAt'
  | 'finishAt'
  | 'status'
  | 'capacity'
  | 'seatsTaken'
  | 'waiting'
  | 'closedStops'
>;

export interface ScheduledTrip extends TripRow {
  /** Local. */
  date: string;
  time: string;
  isOver: boolean;
  hasLeft: boolean;
}

type SeatRow = Pick<
  BookingEntity,
  | 'id'
  | 'tripId'
  | 'riderId'
  | 'direction'
  | 'status'
  | 'source'
  | 'cancelCause'
  | 'stopId'
  | 'dropOffStopId'
> & {
  /** The stop at the home end. */
  place: string;
};

export interface ExistingSeat extends SeatRow {
  trip: ScheduledTrip;
}

export interface Schedule {
  /** In the order they leave, without the cancelled ones. */
  tripsFor(journey: Journey): ScheduledTrip[];
  /** Those of `tripsFor` that leave then. */
  tripsAt(journey: Journey, time: string): ScheduledTrip[];
  /** The nearest first. */
  tripsServing(journey: Journey, shift: Hours): ScheduledTrip[];
  serves(trip: ScheduledTrip, shift: Hours): boolean;
  /** The rider's seat, or else the one that they missed. */
  seatFor(
    riderId: string,
    shiftDate: string,
    direction: Direction
  ): ExistingSeat | undefined;
  isAway(riderId: string, shiftDate: string): boolean;
  /** Who took the rider off one of these trips, if the rider or an admin did. */
  cancellationOf(
    rider: { id: string },
    trips: ScheduledTrip[]
  ): CancelCause | undefined;
}

/** How far a shift date may lie from the date of departure. */
const SHIFT_DATE_SLACK_DAYS = 1;
const TRIPS_PER_READ = 100;

async function readTrips(
  ctx: Context,
  caller: Caller,
  shiftDates: string[],
  timezone: string
): Promise<ScheduledTrip[]> {
  const [first, ...later] = shiftDates.toSorted();
  if (!first) return [];
  const { start, end } = spanOfDates(
    addDays(first, -SHIFT_DATE_SLACK_DAYS),
    addDays(later.at(-1) ?? first, SHIFT_DATE_SLACK_DAYS),
    timezone
  );
  const trips = await ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .select('id, "routeId", direction, "shiftDate", "departAt", "finishAt"')
    .addSelect('status, capacity, "seatsTaken", waiting, "closedStops"')
    .where({ orgId: caller.orgId, shiftDate: Any(shiftDates) })
    .andWhere({ departAt: Between(start, end) })
    .orderBy('"departAt", plate, id')
    .getRawMany<TripRow>();

  const now = ctx.clock.now();
  const local = memoize((ms: number) => ({
    date: localDate(ms, timezone),
    time: localTime(ms, timezone),
  }));
  // With a spread first, V8 would give each trip a shape of its own, slow to read.
  return trips.map(trip => ({
    isOver: isTripOver(trip, now),
    hasLeft: trip.status !== 'scheduled' || trip.departAt <= now,
    ...local(trip.departAt.getTime()),
    ...trip,
  }));
}

/** For each shift date and direction, a map by rider: they have one seat there. */
export const seatTable = <Value>() =>
  memoize((_shiftDate: string): Record<Direction, Map<string, Value>> => ({
    to_work: new Map(),
    to_home: new Map(),
  }));

const around = (date: string) => [-1, 0, 1].map(days => addDays(date, days));

export async function readSchedule(
  ctx: Context,
  caller: Caller,
  journeys: Journey[]
): Promise<Schedule> {
  const datesAround = memoize(around);
  const shiftDates = new Set<string>();
  for (const { date, isTravelDate, shift } of journeys)
    for (const one of isTravelDate || shift ? datesAround(date) : [date])
      shiftDates.add(one);
  const { timezone } = await readOrganisation(ctx, caller);
  const scheduled = await readTrips(ctx, caller, [...shiftDates], timezone);
  const dates = [...shiftDates].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  const runningOn = memoize<string, Map<string, ScheduledTrip[]>>(
    () => new Map()
  );
  await eachInTurns(scheduled, trip => {
    if (trip.status !== 'cancelled')
      addToGroup(runningOn(trip.shiftDate), trip.routeId, trip);
  });

  const seatsOn = seatTable<ExistingSeat>();
  const cancellationsOn = memoize(
    (_trip: ScheduledTrip) => new Map<string, CancelCause>()
  );
  for await (const batch of batchesInTurns(scheduled, TRIPS_PER_READ)) {
    const trips = byId(batch);
    const rows = await ctx.db
      .createQueryBuilder(BookingEntity, 'booking')
      .select(
        `id, "tripId", "riderId", direction, status, source, "cancelCause", "stopId", "dropOffStopId",
         CASE direction WHEN 'to_work' THEN "stopName" ELSE "destinationName" END AS place`
      )
      .where({ orgId: caller.orgId, tripId: Any([...trips.keys()]) })
      .andWhere(
        `(status <> 'cancelled' OR "cancelCause" IN ('rider', 'admin'))`
      )
      .getRawMany<SeatRow>();
    for (const row of rows) {
      const trip = trips.get(row.tripId);
      if (!trip) continue;
      const seats = seatsOn(trip.shiftDate)[row.direction];
      if (row.status === 'cancelled')
        cancellationsOn(trip).set(row.riderId, row.cancelCause ?? 'rider');
      else if (row.status !== 'no_show' || !seats.has(row.riderId))
        seats.set(row.riderId, { trip, ...row });
    }
  }

  const tripsOn = (shiftDate: string, route: Route) =>
    runningOn(shiftDate).get(route.id) ?? [];
  const tripsAround = (date: string, route: Route) =>
    datesAround(date).flatMap(shiftDate => tripsOn(shiftDate, route));
  const leavingOn = memoize((date: string) =>
    memoize((route: Route) =>
      tripsAround(date, route).filter(trip => trip.date === date)
    )
  );
  const tripsFor = ({ date, route, isTravelDate }: Journey) =>
    isTravelDate ? leavingOn(date)(route) : tripsOn(date, route);
  const byTime = memoize((trips: ScheduledTrip[]) =>
    groupBy(trips, ({ time }) => time)
  );
  const spansOf = memoize((shift: Hours) =>
    memoize((date: string) => shiftSpan(date, shift, timezone))
  );

  return {
    tripsFor,
    tripsAt: (journey, time) => byTime(tripsFor(journey)).get(time) ?? [],
    tripsServing(journey, shift) {
      const { date, isTravelDate, route } = journey;
      const trips = isTravelDate ? tripsFor(journey) : tripsAround(date, route);
      return (isTravelDate ? datesAround(date) : [date]).flatMap(start =>
        tripsServing(trips, spansOf(shift)(start), route.direction)
      );
    },
    serves: (trip, shift) =>
      datesAround(trip.date).some(start =>
        servesShift(trip, spansOf(shift)(start))
      ),
    seatFor: (riderId, shiftDate, direction) =>
      seatsOn(shiftDate)[direction].get(riderId),
    isAway:
      from && to ? await readAwayDays(ctx, caller, { from, to }) : () => false,
    cancellationOf: (rider, trips) =>
      trips.map(trip => cancellationsOn(trip).get(rider.id)).find(Boolean),
  };
}
