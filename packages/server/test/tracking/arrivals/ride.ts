// Drives the estimator as the server does, with its state stored between fixes.

import { handOver } from '../../../src/services/tracking/arrivals/approach';
import { follow } from '../../../src/services/tracking/arrivals/follow';
import { forecastOf } from '../../../src/services/tracking/arrivals/forecast';
import { learn } from '../../../src/services/tracking/arrivals/learn';
import { predict } from '../../../src/services/tracking/arrivals/predict';
import {
  beginRun,
  timeSlotOf,
} from '../../../src/services/tracking/arrivals/run';
import { stopsAt } from '../../support/madeUpRoads';

/** Five stops, 3 km and 5 minutes apart: on time is 10 m/s. */
export const STRAIGHT = stopsAt(
  [0, 0, 0],
  [3000, 0, 5],
  [6000, 0, 10],
  [9000, 0, 15],
  [12_000, 0, 20]
);

/** Day 0 is a Monday. */
const departure = (day: number, hour = 5) =>
  timeSlotOf(Date.UTC(2027, 0, 4 + day, hour), 'UTC');

const stored = value => JSON.parse(JSON.stringify(value));

/** Learns from one trace a day. */
export const taught = (stops, traces, { model = {}, hour = 5 } = {}) =>
  traces.reduce(
    (known, trace, day) => learn(stops, known, departure(day, hour), trace),
    model
  );

/** What a rider is told after each fix. */
export function ride(
  stops,
  trace,
  { model = {}, hour = 5, handOverAt = NaN } = {}
) {
  let run = beginRun(departure(14, hour));
  const forecast = forecastOf(stops, stored(model), run.departure);
  return trace.map(fix => {
    if (fix.t === handOverAt) run = handOver(forecast, run);
    run = follow(forecast, stored(run), fix);
    const passed = run.visits.filter(visit => visit.passed).length;
    return { t: fix.t, run, passed, estimates: predict(forecast, run) };
  });
}
