// Holds timetables against shifts. Both repeat by the clock, so this goes by
// clock times, where rules/shifts.ts matches dated trips by their instants.

import type { LineRoute } from '../contracts/admin/timetables';
import { directionSchema, type Direction } from '../contracts/fields';
import type { Hours } from '../contracts/shifts';
import { endsNextDay, SERVES_WITHIN_MIN } from './shifts';
import { clockOf, DAY_MIN, includesDate, minuteOfDay } from './time';
import { edgesOf } from './timetables';

type Run = Pick<LineRoute, 'direction' | 'runMin'>;

/** The time between the bus and the shift that a suggestion leaves. */
const USUAL_WAIT_MIN = 15;
const SHIFT_MIN = { shortest: 4 * 60, usual: 8 * 60, longest: 13 * 60 };

const modulo = (value: number, size: number) => ((value % size) + size) % size;
const roundDown = (value: number, step: number) => value - modulo(value, step);
const distinct = <Item>(items: Item[]) => [...new Set(items)].sort();

/** Monday is 1. */
export const moveWeekdays = (weekdays: readonly number[], days: number) =>
  weekdays.map(day => modulo(day + days - 1, 7) + 1).sort();

/** The last minute to leave for work, or the first for home, from the shift's day. */
const departureLimit = ({ direction, runMin }: Run, hours: Hours) =>
  direction === 'to_work'
    ? minuteOfDay(hours.startTime) - runMin
    : minuteOfDay(hours.endTime) + (endsNextDay(hours) ? DAY_MIN : 0);

/** The day that a bus leaves, less the day that the shift starts, if it serves it. */
export function daysAfterShiftStart(
  route: Run,
  departTime: string,
  hours: Hours
) {
  const limit = departureLimit(route, hours);
  const sign = route.direction === 'to_work' ? -1 : 1;
  const wait = modulo(sign * (minuteOfDay(departTime) - limit), DAY_MIN);
  return wait <= SERVES_WITHIN_MIN
    ? Math.floor((limit + sign * wait) / DAY_MIN)
    : undefined;
}

/** Those that a bus serves at its old time, and not at its new one. */
export const shiftsMissed = <Shift extends Hours>(
  route: Run,
  shifts: readonly Shift[],
  oldTime: string,
  newTime: string
) =>
  shifts.filter(
    shift =>
      daysAfterShiftStart(route, oldTime, shift) !== undefined &&
      daysAfterShiftStart(route, newTime, shift) === undefined
  );

export function suggestDeparture(route: Run, hours: Hours): string {
  const wait = route.direction === 'to_work' ? -USUAL_WAIT_MIN : USUAL_WAIT_MIN;
  return clockOf(roundDown(departureLimit(route, hours) + wait, 5));
}

export interface LegCoverage {
  direction: Direction;
  /** Undefined on a line that runs only the other way. */
  route: LineRoute | undefined;
  times: string[];
  /** The shift's weekdays that have a bus either way. */
  servedDays: number[];
  /** The shift's weekdays that have a bus only the other way. */
  missingDays: number[];
  isGap: boolean;
}

export function coverageOf(
  routes: readonly LineRoute[],
  hours: Hours
): LegCoverage[] {
  const legs = directionSchema.options.map(direction => {
    const route = routes.find(one => one.direction === direction);
    const serving =
      route?.departures.flatMap(({ departTime, weekdays }) => {
        const days = daysAfterShiftStart(route, departTime, hours);
        return days === undefined
          ? []
          : { departTime, days: moveWeekdays(weekdays, -days) };
      }) ?? [];
    const times = distinct(serving.map(({ departTime }) => departTime));
    return {
      direction,
      route,
      times,
      days: serving.flatMap(({ days }) => days),
    };
  });
  const servedDays = distinct(legs.flatMap(({ days }) => days));
  return legs.map(({ days, ...leg }) => {
    const missingDays = servedDays.filter(day => !days.includes(day));
    return {
      ...leg,
      servedDays,
      missingDays,
      isGap: days.length === 0 || missingDays.length > 0,
    };
  });
}

/** The directions in which a line has a bus for the old hours, and none for the new. */
export function legsLost(
  routes: readonly LineRoute[],
  old: Hours,
  next: Hours
): Direction[] {
  const served = (hours: Hours) =>
    coverageOf(routes, hours).flatMap(({ direction, times }) =>
      times.length > 0 ? direction : []
    );
  return served(old).filter(direction => !served(next).includes(direction));
}

export type DatedCoverage = LegCoverage & { fromDate: string };

/** For each leg, how it is served today and then from each date that changes it. */
export function coverageOverTime(
  routes: readonly LineRoute[],
  hours: Hours,
  today: string
): DatedCoverage[][] {
  const changeDates = routes
    .flatMap(({ departures }) => departures)
    .flatMap(edgesOf)
    .filter(date => date > today);
  const stages = distinct([today, ...changeDates]).flatMap(fromDate => {
    const running = routes.map(route => ({
      ...route,
      departures: route.departures.filter(one => includesDate(one, fromDate)),
    }));
    return coverageOf(running, hours).map(leg => ({ ...leg, fromDate }));
  });
  const keyOf = (leg?: LegCoverage) =>
    leg && String([leg.times, leg.times.length > 0 && leg.missingDays]);
  return directionSchema.options.map(direction =>
    stages
      .filter(leg => leg.direction === direction)
      .filter((leg, index, all) => keyOf(leg) !== keyOf(all[index - 1]))
  );
}

/**
 * The hours, or else half hours, that these minutes lead up to. Minutes that lead
 * up to a later one within the serving window make none of their own.
 */
function roundedTargets(minutes: number[]): number[] {
  const targetOf = (minute: number) =>
    modulo(
      minute + modulo(-minute, modulo(-minute, 60) <= 30 ? 60 : 30),
      DAY_MIN
    );
  const leadsTo = (minute: number, target: number) =>
    modulo(target - minute, DAY_MIN);
  const targets = minutes.map(targetOf);
  const own = minutes.filter(
    minute =>
      !targets.some(
        target =>
          leadsTo(minute, target) > leadsTo(minute, targetOf(minute)) &&
          leadsTo(minute, target) <= SERVES_WITHIN_MIN
      )
  );
  return [...new Set(own.map(targetOf))];
}

/** Each time that buses arrive for, with the end that makes it nearest 8 hours. */
export function impliedShifts(routes: readonly LineRoute[]): Hours[] {
  const atWorkplace = (direction: Direction) =>
    distinct(
      routes
        .filter(route => route.direction === direction)
        .flatMap(({ runMin, departures }) =>
          departures.map(
            ({ departTime }) =>
              minuteOfDay(departTime) + (direction === 'to_work' ? runMin : 0)
          )
        )
    );
  // Ends are found as starts are, on a clock that runs backwards.
  const ends = roundedTargets(
    atWorkplace('to_home').map(minute => -minute)
  ).map(minute => -minute);
  const offUsual = (length: number) => Math.abs(length - SHIFT_MIN.usual);

  return roundedTargets(atWorkplace('to_work'))
    .sort((a, b) => a - b)
    .flatMap(start =>
      ends
        .map(end => modulo(end - start, DAY_MIN))
        .filter(
          length => length >= SHIFT_MIN.shortest && length <= SHIFT_MIN.longest
        )
        .sort((a, b) => offUsual(a) - offUsual(b))
        .slice(0, 1)
        .map(length => ({
          startTime: clockOf(start),
          endTime: clockOf(start + length),
        }))
    );
}
