// The trips and seats of the shift dates that a sheet covers.

import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  addDays,
  addMinutes,
  localDate,
  localTime,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { isTripOver, startOpensAt } from '@shiftline/shared/rules/trips';
import type { BookingEntity } from '../../db/entities/Booking';
import type { TripEntity } from '../../db/entities/Trip';
import { queryRows } from '../../db/sql';
import { batchesOf, eachInTurns } from '../../lib/batches';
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
>;

export interface Departure extends TripRow {
  /** Local. */
  date: string;
  time: string;
  isOver: boolean;
  hasLeft: boolean;
  /** Its driver may start it before a Confirm is done, or has. */
  isDue: boolean;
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

export interface HeldSeat extends SeatRow {
  trip: Departure;
}

interface Schedule {
  /** In the order they leave, without the cancelled ones. */
  departuresFor(journey: Journey): Departure[];
  /** The rider's seat, or else the one that they missed or cancelled. */
  seatFor(journeyKey: string): HeldSeat | undefined;
}

/** How far a shift date may lie from the date of departure. */
const SHIFT_DATE_SLACK_DAYS = 1;
const LONGEST_CONFIRM_MIN = 2;
const TRIPS_PER_READ = 100;

export async function readDepartures(
  ctx: Context,
  caller: Caller,
  shiftDates: string[]
): Promise<Departure[]> {
  const [first, ...later] = shiftDates.toSorted();
  if (!first) return [];
  const { timezone } = await readOrganisation(ctx, caller);
  const { start, end } = spanOfDates(
    addDays(first, -SHIFT_DATE_SLACK_DAYS),
    addDays(later.at(-1) ?? first, SHIFT_DATE_SLACK_DAYS),
    timezone
  );
  const trips = await queryRows<TripRow>(
    ctx.db,
    `SELECT t.id, "routeId", direction, "shiftDate", "departAt", "finishAt",
       status, t.capacity, "seatsTaken"
     FROM trips t JOIN vehicles v ON v.id = t."vehicleId"
     WHERE t."orgId" = $1 AND "departAt" >= $2 AND "departAt" < $3
       AND "shiftDate" = ANY($4)
     ORDER BY "departAt", v.plate, t.id`,
    [caller.orgId, start, end, shiftDates]
  );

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
    isDue: startOpensAt(trip.departAt) <= addMinutes(now, LONGEST_CONFIRM_MIN),
  }));
}

const seatKey = (riderId: string, shiftDate: string, direction: Direction) =>
  riderId + shiftDate + direction;

/** Rows with one key compete for the same seat. */
export const journeyKey = ({ rider, shiftDate, route }: Journey): string =>
  seatKey(rider.id, shiftDate, route.direction);

const STANDING = { cancelled: 0, no_show: 1, booked: 2, attended: 2 };

export async function readSchedule(
  ctx: Context,
  caller: Caller,
  departures: Departure[]
): Promise<Schedule> {
  const runningOn = memoize<string, Map<string, Departure[]>>(() => new Map());
  await eachInTurns(departures, trip => {
    if (trip.status !== 'cancelled')
      addToGroup(runningOn(trip.shiftDate), trip.routeId, trip);
  });

  const seats = new Map<string, HeldSeat>();
  for (const batch of batchesOf(departures, TRIPS_PER_READ)) {
    const trips = byId(batch);
    const rows = await queryRows<SeatRow>(
      ctx.db,
      `SELECT id, "tripId", "riderId", direction, status, source, "stopId",
         "dropOffStopId", CASE direction WHEN 'to_work' THEN "stopName"
           ELSE "destinationName" END AS place
       FROM bookings WHERE "orgId" = $1 AND "tripId" = ANY($2)
         AND (status <> 'cancelled' OR "cancelCause" = 'rider')`,
      [caller.orgId, [...trips.keys()]]
    );
    for (const row of rows) {
      const trip = trips.get(row.tripId);
      if (!trip) continue;
      const key = seatKey(row.riderId, trip.shiftDate, row.direction);
      const other = seats.get(key);
      if (!other || STANDING[row.status] > STANDING[other.status])
        seats.set(key, Object.assign(row, { trip }));
    }
  }

  return {
    departuresFor: ({ route, shiftDate }) =>
      runningOn(shiftDate).get(route.id) ?? [],
    seatFor: key => seats.get(key),
  };
}
