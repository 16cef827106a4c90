// Which trips serve which shift. It goes by instants, never by clock times or
// shift dates, so nights, a 00:00 start and clock changes need no special case.

import type { Direction } from '../contracts/fields';
import type { Hours } from '../contracts/shifts';
import {
  addDays,
  instantAt,
  localDate,
  localTime,
  millis,
  MINUTE_MS,
  type Time,
} from './time';

export const SERVES_WITHIN_MIN = 90;

/** In milliseconds. */
export interface ShiftSpan {
  startAt: number;
  endAt: number;
}

/** A trip or a booking. */
interface Journey {
  direction: Direction;
  departAt: Time;
  finishAt: Time;
}

export const endsNextDay = ({ startTime, endTime }: Hours) =>
  endTime <= startTime;

/** `date` is the day on which the shift starts. */
export const shiftSpan = (
  date: string,
  hours: Hours,
  timezone: string
): ShiftSpan => ({
  startAt: millis(instantAt(date, hours.startTime, timezone)),
  endAt: millis(
    instantAt(
      addDays(date, endsNextDay(hours) ? 1 : 0),
      hours.endTime,
      timezone
    )
  ),
});

/** How long a rider waits at the workplace, before the shift or after it. */
const waitMs = (trip: Journey, { startAt, endAt }: ShiftSpan) =>
  trip.direction === 'to_work'
    ? startAt - millis(trip.finishAt)
    : millis(trip.departAt) - endAt;

export function servesShift(trip: Journey, span: ShiftSpan): boolean {
  const wait = waitMs(trip, span);
  return wait >= 0 && wait <= SERVES_WITHIN_MIN * MINUTE_MS;
}

/** It gets there after the shift starts, or leaves before it ends. */
export const cutsIntoShift = (trip: Journey, span: ShiftSpan) =>
  waitMs(trip, span) < 0;

/** The nearest first. */
export const tripsServing = <Trip extends Journey>(
  trips: readonly Trip[],
  span: ShiftSpan,
  direction: Direction
): Trip[] =>
  trips
    .filter(trip => trip.direction === direction && servesShift(trip, span))
    .sort((a, b) => waitMs(a, span) - waitMs(b, span));

/** The nearest shift that a trip serves, and the day on which that starts. */
export function shiftServedBy<Shift extends Hours>(
  trip: Journey,
  shifts: readonly Shift[],
  timezone: string
): { shift: Shift; date: string; span: ShiftSpan } | undefined {
  const departsOn = localDate(trip.departAt, timezone);
  const offsets = trip.direction === 'to_work' ? [0, 1] : [-2, -1, 0];
  return offsets
    .map(days => addDays(departsOn, days))
    .flatMap(date =>
      shifts.map(shift => ({
        shift,
        date,
        span: shiftSpan(date, shift, timezone),
      }))
    )
    .filter(({ span }) => servesShift(trip, span))
    .sort((a, b) => waitMs(trip, a.span) - waitMs(trip, b.span))[0];
}

/** "06:00–14:00" */
export const nameHours = ({ startTime, endTime }: Hours) =>
  `${startTime}–${endTime}`;

const MORNING_FROM = '03:00';

/** The date, with the small hours counted to the evening before. */
export const eveningOf = (time: Time, timezone: string) =>
  addDays(
    localDate(time, timezone),
    localTime(time, timezone) < MORNING_FROM ? -1 : 0
  );

type PartOfDay = 'early' | 'day' | 'late' | 'night';

/** Decides a shift's icon and colour. */
export function partOfDay({ startTime }: Pick<Hours, 'startTime'>): PartOfDay {
  if (startTime < MORNING_FROM || startTime >= '18:00') return 'night';
  if (startTime < '08:00') return 'early';
  return startTime < '12:00' ? 'day' : 'late';
}
