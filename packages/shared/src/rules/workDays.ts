// Pairs a rider's trips to work with their trips home, and finds what is amiss.

import type { Direction } from '../contracts/fields';
import type { ExtraRequest } from '../contracts/requests';
import type { Hours } from '../contracts/shifts';
import type { Leg } from '../contracts/week';
import { stageOf } from './requests';
import { shiftServedBy, type ShiftSpan } from './shifts';
import { HOUR_MS, millis, type Time } from './time';
import { hasReached } from './trips';

export const SHORTEST_STAY_MS = 3 * HOUR_MS;
export const LONGEST_STAY_MS = 14 * HOUR_MS;
/** Eight hours, and time to change at both ends. */
export const COMMON_STAY_MS = 8.5 * HOUR_MS;
const LONGEST_OVERTIME_STAY_MS = 20 * HOUR_MS;

export type NamedHours = Hours & { name: string };

export interface WorkDay<Ride> {
  /** The day on which the shift starts. */
  date: string;
  shift?: NamedHours;
  /** The shift's hours, or a guess from the rides. */
  span: ShiftSpan;
  to_work?: Ride;
  to_home?: Ride;
}

export const stayBetween = (
  out: Pick<Leg, 'finishAt'>,
  back: Pick<Leg, 'departAt'>
) => millis(back.departAt) - millis(out.finishAt);

function follows(out: Leg, back: Leg & { source?: string }) {
  const stay = stayBetween(out, back);
  const isOvertime = back.source === 'request';
  return (
    stay > 0 &&
    stay <= (isOvertime ? LONGEST_OVERTIME_STAY_MS : LONGEST_STAY_MS)
  );
}

const sharesDate = (out: Leg, back: Leg) => out.shiftDate === back.shiftDate;

/** Earliest first. Rides pair by their times, and what is left by shift date. */
export function groupByShift<Ride extends Leg>(
  rides: readonly Ride[],
  shifts: readonly NamedHours[],
  timezone: string
): WorkDay<Ride>[] {
  const inOrder = [...rides].sort(
    (a, b) => millis(a.departAt) - millis(b.departAt)
  );
  const outs = inOrder.filter(({ direction }) => direction === 'to_work');
  const unpaired = new Set(inOrder.filter(ride => !outs.includes(ride)));
  const homeOf = new Map<Ride, Ride>();
  for (const matches of [follows, sharesDate])
    for (const out of [...outs].reverse()) {
      const back = [...unpaired].find(home => matches(out, home));
      if (!back || homeOf.has(out)) continue;
      homeOf.set(out, back);
      unpaired.delete(back);
    }

  return [...outs, ...unpaired]
    .map(first => {
      const out = unpaired.has(first) ? undefined : first;
      const back = out ? homeOf.get(out) : first;
      const served = shiftServedBy(first, shifts, timezone);
      const startAt = out
        ? millis(out.finishAt)
        : millis(first.departAt) - COMMON_STAY_MS;
      return {
        date: first.shiftDate,
        span: { startAt, endAt: startAt + COMMON_STAY_MS },
        ...served,
        to_work: out,
        to_home: back,
      };
    })
    .sort((a, b) => a.span.startAt - b.span.startAt);
}

/** What keeps two rides from making a working day, if anything does. */
export function misfitOf(out: Leg, back: Leg) {
  const stay = stayBetween(out, back);
  if (stay <= 0) return 'home_first';
  if (stay < SHORTEST_STAY_MS) return 'home_early';
  return follows(out, back) ? undefined : 'home_late';
}

const isTaxi = (request: ExtraRequest) =>
  stageOf(request, request.desiredAt) === 'taxi';

/** The taxi that stands in for a day's missing ride. */
export function taxiOf(
  day: WorkDay<Leg>,
  requests: readonly ExtraRequest[]
): ExtraRequest | undefined {
  const { startAt, endAt } = day.span;
  const stayWith = (direction: Direction, at: Time) =>
    direction === 'to_home' ? millis(at) - startAt : endAt - millis(at);
  return requests.find(request => {
    const { direction, desiredAt } = request;
    const stay = stayWith(direction, desiredAt);
    return (
      !day[direction] &&
      isTaxi(request) &&
      stay > 0 &&
      stay <= LONGEST_OVERTIME_STAY_MS
    );
  });
}

/** Each day with its taxi. A taxi that goes with no seat is a day of its own. */
export function withTaxis<Ride extends Leg>(
  days: readonly WorkDay<Ride>[],
  requests: readonly ExtraRequest[]
): (WorkDay<Ride> & { taxi?: ExtraRequest })[] {
  const served = days.map(day => ({ ...day, taxi: taxiOf(day, requests) }));
  const others = requests
    .filter(
      request => isTaxi(request) && !served.some(({ taxi }) => taxi === request)
    )
    .map(taxi => {
      const startAt =
        millis(taxi.desiredAt) -
        (taxi.direction === 'to_home' ? COMMON_STAY_MS : 0);
      const span = { startAt, endAt: startAt + COMMON_STAY_MS };
      return { date: taxi.date, span, taxi };
    });
  return [...served, ...others].sort((a, b) => a.span.startAt - b.span.startAt);
}

export type DayFlaw = NonNullable<ReturnType<typeof flawOf>>;

/** A missing ride counts for as long as it could still be of use. */
export function flawOf({ to_work, to_home, span }: WorkDay<Leg>, now: Time) {
  if (to_work && to_home)
    return hasReached(now, span.endAt) ? undefined : misfitOf(to_work, to_home);
  if (to_work) return hasReached(now, span.endAt) ? undefined : 'no_way_home';
  return hasReached(now, span.startAt) ? undefined : 'no_way_in';
}
