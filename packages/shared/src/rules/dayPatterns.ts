// What a rider wants on a working day, and the choices that their line offers.

import type { Direction } from '../contracts/fields';
import type { Leg } from '../contracts/week';
import { shiftSpan, tripsServing } from './shifts';
import {
  addDays,
  clockOf,
  DAY_MIN,
  instantAt,
  MINUTE_MS,
  wallClockMs,
  type Time,
} from './time';
import {
  COMMON_STAY_MS,
  LONGEST_STAY_MS,
  SHORTEST_STAY_MS,
  type NamedHours,
  type WorkDay,
} from './workDays';

/** A bus that leaves this near the wanted time is that bus, retimed. */
export const RETIMED_WITHIN_MIN = 45;
const COMMON_RIDE_MIN = 45;

/**
 * A departure in minutes on the clock from the day's midnight, so a night's
 * trip home is past 1440. `any` asks for whichever bus there is, and null for none.
 */
export type Wanted = number | 'any' | null;

export interface DayPattern extends Record<Direction, Wanted> {
  shift?: NamedHours;
}

/** The coming days of a rider's line. */
export interface Line<Trip extends Leg = Leg> {
  dates: readonly string[];
  trips: readonly Trip[];
  shifts: readonly NamedHours[];
  timezone: string;
}

export const minuteOn = (date: string, time: Time, timezone: string) =>
  (wallClockMs(time, timezone) - Date.parse(date)) / MINUTE_MS;

export const instantOn = (date: string, minute: number, timezone: string) =>
  instantAt(
    addDays(date, Math.floor(minute / DAY_MIN)),
    clockOf(minute),
    timezone
  );

/** Equal for patterns of one shift or, without one, of one trip to work. */
export const patternKey = ({ shift, to_work }: DayPattern) =>
  shift ? `shift ${shift.name}` : String(to_work);

/** Each distinct value with its count, the commonest first. */
function tally(values: number[]) {
  const counts = new Map<number, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a);
}

/** A day's buses in one direction: the shift's, nearest first, or else all. */
export const busesOn = <Trip extends Leg>(
  { trips, timezone }: Line<Trip>,
  date: string,
  direction: Direction,
  shift?: NamedHours
): Trip[] =>
  shift
    ? tripsServing(trips, shiftSpan(date, shift, timezone), direction)
    : trips.filter(
        trip => trip.direction === direction && trip.shiftDate === date
      );

/** The shift, with the buses that serve it on most days. */
export function shiftPattern(line: Line, shift: NamedHours): DayPattern {
  function usual(direction: Direction) {
    const minutes = line.dates.flatMap(date => {
      const [nearest] = busesOn(line, date, direction, shift);
      return nearest ? minuteOn(date, nearest.departAt, line.timezone) : [];
    });
    return tally(minutes)[0]?.[0] ?? 'any';
  }
  return { shift, to_work: usual('to_work'), to_home: usual('to_home') };
}

/** In order, and without the odd day's retiming of a regular bus. */
export function departuresOf(line: Line, direction: Direction, minDays = 1) {
  const counted = tally(
    line.trips
      .filter(trip => trip.direction === direction)
      .map(trip => minuteOn(trip.shiftDate, trip.departAt, line.timezone))
  );
  const isRetimed = (minute: number, count: number) =>
    counted.some(
      ([other, often]) =>
        often >= 2 * count && Math.abs(other - minute) <= RETIMED_WITHIN_MIN
    );
  return counted
    .filter(([minute, count]) => count >= minDays && !isRetimed(minute, count))
    .map(([minute]) => minute)
    .sort((a, b) => a - b);
}

/** The departures that make a working day with one the other way, likeliest first. */
export function partnersOf(line: Line, direction: Direction, minute: number) {
  const sign = direction === 'to_home' ? 1 : -1;
  const stay = (other: number) =>
    (sign * (other - minute) - COMMON_RIDE_MIN) * MINUTE_MS;
  const oddness = (other: number) => Math.abs(stay(other) - COMMON_STAY_MS);
  return departuresOf(line, direction)
    .filter(
      other => stay(other) >= SHORTEST_STAY_MS && stay(other) <= LONGEST_STAY_MS
    )
    .sort((a, b) => oddness(a) - oddness(b) || stay(b) - stay(a));
}

/** Exactly these rides. */
export function patternOf(day: WorkDay<Leg>, timezone: string): DayPattern {
  const minuteOf = (ride?: Leg) =>
    ride ? minuteOn(day.date, ride.departAt, timezone) : null;
  return {
    shift: day.shift,
    to_work: minuteOf(day.to_work),
    to_home: minuteOf(day.to_home),
  };
}

/** Adds the way that a pattern lacks. */
export function bothWays(line: Line, pattern: DayPattern): DayPattern {
  const fill = (direction: Direction, other: Wanted) => {
    if (pattern.shift) return shiftPattern(line, pattern.shift)[direction];
    const partners =
      typeof other === 'number' ? partnersOf(line, direction, other) : [];
    return partners[0] ?? 'any';
  };
  return {
    shift: pattern.shift,
    to_work: pattern.to_work ?? fill('to_work', pattern.to_home),
    to_home: pattern.to_home ?? fill('to_home', pattern.to_work),
  };
}

/** The shifts that the line serves, then its regular buses that serve none. */
export function patternsOn(line: Line): DayPattern[] {
  const served = line.shifts
    .map(shift => shiftPattern(line, shift))
    .filter(({ to_work, to_home }) => to_work !== 'any' || to_home !== 'any');
  const serving = new Set(
    served.flatMap(({ shift }) =>
      line.dates.flatMap(date => busesOn(line, date, 'to_work', shift))
    )
  );
  const others = departuresOf(
    { ...line, trips: line.trips.filter(trip => !serving.has(trip)) },
    'to_work',
    served.length > 0 ? 2 : 1
  );
  return [
    ...served,
    ...others.map(to_work => bothWays(line, { to_work, to_home: null })),
  ];
}
