// When the bus will reach each stop: the forecast from where it is, corrected
// by how this run has gone so far.

import { metresBetween } from '@shiftline/shared/rules/geo';
import { metresAt, plannedSeconds, type Leg } from './course';
import { earlinessAt, type LegForecast, type Forecast } from './forecast';
import type { Run, TimedPoint } from './run';
import { clamp, valueAt } from './statistics';

/** As the crow flies, from a depot to the first stop. */
const APPROACH_SPEED_MPS = 10;
/** After this much driving, a run's own pace counts as much as the forecast. */
const PACE_SHOWS_AFTER_S = 3600;
/** One jam says little of the legs to come. */
const MAX_PACE_CHANGE = 0.4;
/** A bus that has overstayed still needs this share of its usual stay. */
const OVERSTAY = 0.3;
/** A rider can wait for a late bus, but misses an early one. */
const LEAN_EARLY = 0.03;
const MAX_LEAN_S = 30;

function secondsToGo(leg: Leg & LegForecast, along: number): number {
  const share = (along - leg.leaveAt) / (leg.arriveAt - leg.leaveAt);
  return valueAt(leg.toGo, share * (leg.toGo.length - 1));
}

function paceOf(
  { legs }: Forecast,
  { visits }: Run,
  along: number,
  now: number
) {
  let [expected, lost] = [0, 0];
  for (const [index, leg] of legs.entries()) {
    const [from, to] = visits.slice(index);
    const until = to ? to.arrived : now;
    if (from?.left == null || until === null) continue;
    const usual = secondsToGo(leg, 0) - secondsToGo(leg, along);
    const most = usual * MAX_PACE_CHANGE;
    expected += usual;
    lost += clamp(until - from.left - usual, -most, most);
  }
  return 1 + lost / (expected + PACE_SHOWS_AFTER_S);
}

function reachesFirstStop(leg: Leg, fix: TimedPoint, isOnRoute: boolean) {
  const approach = isOnRoute ? 0 : metresBetween(fix, leg.from);
  return Math.max(
    fix.t + approach / APPROACH_SPEED_MPS,
    plannedSeconds(leg.from)
  );
}

/**
 * Seconds after the scheduled departure. A stop already reached gets the time
 * of the last fix, but a first stop not yet left gets the departure.
 */
export function predict(forecast: Forecast, run: Run): number[] {
  const [first] = forecast.legs;
  const fix = run.last;
  if (!first || !fix) return forecast.stops.map(plannedSeconds);

  const place = run.hunch?.fits ? run.hunch.place : run.place;
  const along = metresAt(forecast, place ?? 0);
  const isUnderWay = along > first.leaveAt;
  const pace = paceOf(forecast, run, along, fix.t);

  let clock = isUnderWay ? fix.t : reachesFirstStop(first, fix, place !== null);
  const times = [clock];
  for (const [index, leg] of forecast.legs.entries()) {
    if (along <= leg.leaveAt) {
      const arrived = run.visits[index]?.arrived ?? clock;
      const ready = arrived + leg.holding * earlinessAt(leg, arrived);
      const stay = leg.stay * pace;
      clock = Math.max(clock, clock + OVERSTAY * stay, ready + stay);
    }
    clock += secondsToGo(leg, along) * pace;
    times.push(clock);
  }
  if (!isUnderWay) return times;
  return times.map(
    time => time - Math.min(MAX_LEAN_S, LEAN_EARLY * (time - fix.t))
  );
}
