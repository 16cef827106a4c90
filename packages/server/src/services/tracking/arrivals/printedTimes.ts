// The minutes to print for a route's stops, going by when its buses reached them.

import { EARLY_BEYOND_S } from '@shiftline/shared/rules/noShows';
import { clamp, valueAt } from './statistics';

const EARLY_SHARE_ALLOWED = 0.05;
const RUNS_USED = 40;
/** Fewer say too little of a stop or a departure. */
export const MIN_RUNS = 5;
const DIFFERS_FROM_MIN = 3;

export interface MeasuredStop {
  offsetMin: number;
  /** Nobody boards there, so an early bus does no harm. */
  isSetDownOnly: boolean;
  /** Seconds after the scheduled departure, the latest run last. */
  arrivals: readonly number[];
}

const quantile = (values: readonly number[], share: number) =>
  valueAt(
    values.toSorted((a, b) => a - b),
    (values.length - 1) * share
  );

export const recent = (arrivals: readonly number[]) =>
  arrivals.slice(-RUNS_USED);

export const isEarly = (arrival: number, offsetMin: number) =>
  arrival < offsetMin * 60 - EARLY_BEYOND_S;

/** For a pickup, the latest minute for which only one bus in 20 was early. */
function minuteFor({ arrivals, isSetDownOnly }: MeasuredStop): number {
  const usual = Math.round(quantile(recent(arrivals), 0.5) / 60);
  const soonest = quantile(recent(arrivals), EARLY_SHARE_ALLOWED);
  return isSetDownOnly
    ? usual
    : Math.min(usual, Math.floor((soonest + EARLY_BEYOND_S) / 60));
}

/** They never fall. The first stop, and any with too few runs, keep theirs if they can. */
export function printedTimes(
  stops: readonly MeasuredStop[],
  minRuns = MIN_RUNS
): number[] {
  const measured = stops.map((stop, index) =>
    index > 0 && stop.arrivals.length >= minRuns ? minuteFor(stop) : undefined
  );
  let previous = stops[0]?.offsetMin ?? 0;
  return stops.map(({ offsetMin }, index) => {
    const later = measured.slice(index).map(minute => minute ?? Infinity);
    const latest = Math.max(previous, Math.min(...later));
    return (previous = clamp(measured[index] ?? offsetMin, previous, latest));
  });
}

/**
 * For each departure, given its arrivals stop by stop: where it is furthest
 * from the route's middle departure, if that is far enough to matter.
 */
export function findOutliers(departures: readonly (readonly number[][])[]) {
  const usual = departures.map(stops =>
    stops.map(arrivals =>
      arrivals.length >= MIN_RUNS ? quantile(recent(arrivals), 0.5) : undefined
    )
  );
  return usual.map(own => {
    const gaps = own.flatMap((seconds, stop) => {
      const all = usual.flatMap(one => one[stop] ?? []).sort((a, b) => a - b);
      const middle = all[Math.floor((all.length - 1) / 2)];
      if (seconds === undefined || middle === undefined) return [];
      return { stop, minutes: Math.round((seconds - middle) / 60) };
    });
    return gaps
      .filter(({ minutes }) => Math.abs(minutes) >= DIFFERS_FROM_MIN)
      .sort((a, b) => Math.abs(b.minutes) - Math.abs(a.minutes))[0];
  });
}
