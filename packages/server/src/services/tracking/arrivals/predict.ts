// When the bus will reach each stop: the forecast from where it is, corrected
// by how this run has gone so far.

import { metresBetween } from '@shiftline/shared/rules/geo';
import { metresAt, plannedSeconds, type Leg } from './course';
import { earlinessAt, type LegForecast, type Forecast } from './forecast';
import type { Run, TimedPoint } from './run';
import { clamp, valueAt } from './statistics';

/** As the crow flies, from a depot to a stop. */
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

/** To the stop where a bus that isn't in service will take up the route. */
function secondsToJoin(forecast: Forecast, run: Run, fix: TimedPoint) {
  const { approach, place, hunch, visits } = run;
  const index = approach?.stop ?? 0;
  const stop = forecast.stops[index];
  const hasJoined = approach ? visits[index] : place !== null || hunch?.fits;
  if (hasJoined || !stop) return 0;
  const leg = approach?.isOnRoute && forecast.legs[index - 1];
  return leg
    ? secondsToGo(leg, metresAt(forecast, place ?? 0))
    : metresBetween(fix, stop) / APPROACH_SPEED_MPS;
}

/**
 * Seconds after the scheduled departure. A stop already reached gets the time
 * of the last fix, but a first stop not yet left gets the departure.
 */
export function predict(forecast: Forecast, run: Run): number[] {
  const [first] = forecast.legs;
  const fix = run.last;
  if (!first || !fix) return forecast.stops.map(plannedSeconds);

  const { approach, hunch } = run;
  const place = approach?.stop ?? (hunch?.fits ? hunch.place : run.place);
  const along = metresAt(forecast, place ?? 0);
  const isUnderWay = along > first.leaveAt;
  const pace = approach ? 1 : paceOf(forecast, run, along, fix.t);

  const joinsAt = fix.t + secondsToJoin(forecast, run, fix);
  let clock = isUnderWay
    ? joinsAt
    : Math.max(joinsAt, plannedSeconds(first.from));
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
