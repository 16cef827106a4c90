// Finds a rotation of one to four weeks in a rider's past rides.

import type { Booking } from '../contracts/bookings';
import { directionSchema } from '../contracts/fields';
import type { Leg, WeekOutlook } from '../contracts/week';
import {
  addDays,
  DAY_MS,
  daysBetween,
  instantAt,
  localDate,
  localTime,
  millis,
  MINUTE_MS,
  startOfWeek,
  type Time,
} from './time';
import { bookableDates } from './trips';

const WEEKS_READ = 8;
export const HABIT_DAYS = 7 * WEEKS_READ + 1;
const ONE_TO_FOUR = [1, 2, 3, 4];
/** Another bus of the same shift, and perhaps a clock change too. */
const ALIKE_WITHIN_MS = 150 * MINUTE_MS;
/** A longer rotation has to miss clearly less often than a shorter one. */
const CLEARLY_LESS = 2 / 3;

type Slot = Pick<Leg, 'shiftDate' | 'direction'>;
type Rides = Map<string, Booking>;

export const slotKey = ({ shiftDate, direction }: Slot, weeksOn = 0) =>
  `${addDays(shiftDate, 7 * weeksOn)} ${direction}`;

/** A seat that went for one of these still shows the habit. */
const MEANT_DESPITE: Booking['cancelCause'][] = ['request', 'trip', 'absence'];

function ridesIn(bookings: readonly Booking[]): Rides {
  const own = bookings.filter(({ source }) => source !== 'request');
  const meant = own.filter(({ cancelCause }) =>
    MEANT_DESPITE.includes(cancelCause)
  );
  const kept = own.filter(({ status }) => status !== 'cancelled');
  return new Map([...meant, ...kept].map(ride => [slotKey(ride), ride]));
}

/** How often rides differ from those `weeks` apart. A half with no evidence. */
function missRate(rides: Rides, weeks: number, today: string): number {
  const dates = [...rides.values()].map(({ shiftDate }) => shiftDate).sort();
  const [first = today] = dates;
  const weeksAtWork = new Set(dates.map(startOfWeek));
  const wasOff = (ride: Slot, weeksOn: number) => {
    const date = addDays(ride.shiftDate, 7 * weeksOn);
    return (
      date > first &&
      date < today &&
      weeksAtWork.has(startOfWeek(date)) &&
      !rides.has(slotKey(ride, weeksOn))
    );
  };

  let [hits, misses] = [1, 1];
  for (const ride of rides.values()) {
    misses += [weeks, -weeks].filter(step => wasOff(ride, step)).length;
    const next = rides.get(slotKey(ride, weeks));
    if (!next) continue;
    const expectedAt = millis(ride.departAt) + weeks * 7 * DAY_MS;
    if (Math.abs(millis(next.departAt) - expectedAt) <= ALIKE_WITHIN_MS) hits++;
    else misses++;
  }
  return misses / (hits + misses);
}

/** `bookings` are of any status, from HABIT_DAYS ago on. */
export function habitsOf(bookings: readonly Booking[], today: string) {
  const rides = ridesIn(bookings);
  const { weeks } = ONE_TO_FOUR.map(length => ({
    weeks: length,
    rate: missRate(rides, length, today),
  })).reduce((best, longer) =>
    longer.rate < best.rate * CLEARLY_LESS ? longer : best
  );

  /**
   * The ride of one rotation ago, or else one that was made every other time.
   * So a week off doesn't end a habit, and an old one-off doesn't make one.
   */
  function rideFor(slot: Slot): Booking | undefined {
    const turns = ONE_TO_FOUR.filter(turn => turn * weeks <= WEEKS_READ).map(
      turn => rides.get(slotKey(slot, -turn * weeks))
    );
    const ridden = turns.filter(ride => ride !== undefined);
    return (
      turns[0] ?? (ridden.length * 2 >= turns.length ? ridden[0] : undefined)
    );
  }
  return { weeks, rideFor };
}

/** The same ride on another shift date, at the same clock times. */
export function repeatedOn(
  shiftDate: string,
  ride: Leg,
  timezone: string
): Leg {
  const days = daysBetween(ride.shiftDate, shiftDate);
  const moved = (time: string) =>
    instantAt(
      addDays(localDate(time, timezone), days),
      localTime(time, timezone),
      timezone
    ).toISOString();
  return {
    shiftDate,
    direction: ride.direction,
    departAt: moved(ride.departAt),
    finishAt: moved(ride.finishAt),
  };
}

/** `bookings` are those that `habitsOf` takes, by pickup time. */
export function weekFromHabits(
  bookings: readonly Booking[],
  now: Time,
  timezone: string
): Omit<WeekOutlook, 'closures'> {
  const today = localDate(now, timezone);
  const { weeks, rideFor } = habitsOf(bookings, today);
  const toWork = bookings.filter(
    ({ direction, status }) => direction === 'to_work' && status !== 'cancelled'
  );
  const last = toWork.at(-1);
  return {
    rotationWeeks: weeks,
    usualRides: bookableDates(today).flatMap(shiftDate =>
      directionSchema.options.flatMap(direction => {
        const ride = rideFor({ shiftDate, direction });
        return ride ? repeatedOn(shiftDate, ride, timezone) : [];
      })
    ),
    lastStopId: last?.usualStopId ?? last?.stopId ?? null,
  };
}
