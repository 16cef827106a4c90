// The trips and seats of the shift dates that a sheet covers.

import type { Direction } from '@shiftline/shared/contracts/fields';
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
import { addToGroup, byId, memoize } from '../../lib/collections';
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
  | 'stopId'
  | 'dropOffStopId'
> & {
  /** The stop at the home end. */
  place: string;
};

export interface ExistingSeat extends SeatRow {
  trip: ScheduledTrip;
}

interface Schedule {
  /** In the order they leave, without the cancelled ones. */
  tripsFor(journey: Journey): ScheduledTrip[];
  /** The rider's seat, or else the one that they missed or cancelled. */
  seatFor(journeyKey: string): ExistingSeat | undefined;
}

/** How far a shift date may lie from the date of departure. */
const SHIFT_DATE_SLACK_DAYS = 1;
const TRIPS_PER_READ = 100;

async function readTrips(
  ctx: Context,
  caller: Caller,
  shiftDates: string[]
): Promise<ScheduledTrip[]> {
  const [first, ...later] = shiftDates.toSorted();
  if (!first) return [];
  const { timezone } = await readOrganisation(ctx, caller);
  const { start, end } = spanOfDates(
    addDays(first, -SHIFT_DATE_SLACK_DAYS),
    addDays(later.at(-1) ?? first, SHIFT_DATE_SLACK_DAYS),
    timezone
  );
  const trips = await ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .select('id, "routeId", direction, "shiftDate", "departAt", "finishAt"')
    .addSelect('status, capacity, "seatsTaken", "closedStops"')
    .where({ orgId: caller.orgId, shiftDate: Any(shiftDates) })
    .andWhere({ departAt: Between(start, end) })
    .orderBy('"departAt", plate, id')
    .getRawMany<TripRow>();

  const now = ctx.clock.now();
  const local = memoize((ms: number) => ({
    date: localDate(ms, timezone),
    time: localTime(ms, timezone),
  }));
  return trips.map(trip => ({
    ...trip,
    ...local(trip.departAt.getTime()),
    isOver: isTripOver(trip, now),
    hasLeft: trip.status !== 'scheduled' || trip.departAt <= now,
  }));
}

const seatKey = (riderId: string, shiftDate: string, direction: Direction) =>
  riderId + shiftDate + direction;

/** Rows with one key compete for the same seat. */
export const journeyKey = ({ rider, shiftDate, route }: Journey): string =>
  seatKey(rider.id, shiftDate, route.direction);

const PRECEDENCE = { cancelled: 0, no_show: 1, booked: 2, attended: 2 };

export async function readSchedule(
  ctx: Context,
  caller: Caller,
  shiftDates: string[]
): Promise<Schedule> {
  const scheduled = await readTrips(ctx, caller, shiftDates);
  const runningOn = memoize<string, Map<string, ScheduledTrip[]>>(
    () => new Map()
  );
  await eachInTurns(scheduled, trip => {
    if (trip.status !== 'cancelled')
      addToGroup(runningOn(trip.shiftDate), trip.routeId, trip);
  });

  const seats = new Map<string, ExistingSeat>();
  for await (const batch of batchesInTurns(scheduled, TRIPS_PER_READ)) {
    const trips = byId(batch);
    const rows = await ctx.db
      .createQueryBuilder(BookingEntity, 'booking')
      .select(
        `id, "tripId", "riderId", direction, status, source, "stopId", "dropOffStopId",
         CASE direction WHEN 'to_work' THEN "stopName" ELSE "destinationName" END AS place`
      )
      .where({ orgId: caller.orgId, tripId: Any([...trips.keys()]) })
      .andWhere(`(status <> 'cancelled' OR "cancelCause" = 'rider')`)
      .getRawMany<SeatRow>();
    for (const row of rows) {
      const trip = trips.get(row.tripId);
      if (!trip) continue;
      const key = seatKey(row.riderId, trip.shiftDate, row.direction);
      const other = seats.get(key);
      if (!other || PRECEDENCE[row.status] > PRECEDENCE[other.status])
        seats.set(key, Object.assign(row, { trip }));
    }
  }

  return {
    tripsFor: ({ route, shiftDate }) =>
      runningOn(shiftDate).get(route.id) ?? [],
    seatFor: key => seats.get(key),
  };
}
