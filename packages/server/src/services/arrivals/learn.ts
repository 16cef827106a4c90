// Adds a finished trip to its route's model. The model keeps only the latest
// few of everything, so it is no larger after a year than after a month.

import { decodeLine, encodeLine } from '@shiftline/shared/rules/geo';
import {
  layCourse,
  metresAt,
  type Course,
  type Departure,
  type PlannedStop,
  type RouteModel,
} from './course';
import { follow } from './follow';
import { agreedRoad, withoutStanding } from './road';
import { beginRun, LONG_SILENCE_S, type Sighting } from './run';
import { indexAt, valueAt } from './statistics';

const TRACES_KEPT = 7;
const PASSAGES_KEPT = 80;
const STEPS_PER_LEG = 16;
const TOP_SPEED_MPS = 40;

/** The legs that the trace shows from end to end, at a bus's speed. */
function legsDriven(
  course: Course,
  departure: Departure,
  trace: readonly Sighting[]
) {
  let run = beginRun(departure);
  // The last fix counts twice, since the bus stood there to end the trip.
  const fixes = [...trace, ...trace.slice(-1)].map(fix => {
    const silence = fix.t - (run.last ?? fix).t;
    run = follow(course, run, fix);
    return { ...fix, silence, along: metresAt(course, run.place ?? 0) };
  });

  return course.legs.flatMap((leg, index) => {
    const { arrived, left } = run.visits[index] ?? {};
    const reached = run.visits[index + 1]?.arrived;
    if (arrived == null || left == null || reached == null) return [];
    const unseen = fixes.some(
      ({ t, silence }) =>
        silence > LONG_SILENCE_S && t > left && t - silence < reached
    );
    const tooFast =
      leg.arriveAt - leg.leaveAt > TOP_SPEED_MPS * (reached - left);
    if (unseen || tooFast) return [];
    const between = fixes.filter(({ t }) => t > left && t < reached);
    return { leg, arrived, left, reached, between };
  });
}

type Drive = ReturnType<typeof legsDriven>[number];

function timesOf({ leg, left, reached, between }: Drive): number[] {
  const { leaveAt, arriveAt } = leg;
  const distances = [leaveAt, ...between.map(fix => fix.along), arriveAt];
  const times = [left, ...between.map(fix => fix.t), reached];
  return Array.from({ length: STEPS_PER_LEG + 1 }, (_, step) => {
    const mark = valueAt([leaveAt, arriveAt], step / STEPS_PER_LEG);
    return Math.round(valueAt(times, indexAt(distances, mark)));
  });
}

/** What still applies to these stops. */
export function keepLegs(
  stops: readonly PlannedStop[],
  model: RouteModel
): RouteModel {
  const keys = new Set(layCourse(stops, {}).legs.map(leg => leg.key));
  return Object.fromEntries(
    Object.entries(model).filter(([key]) => keys.has(key))
  );
}

export function learn(
  stops: readonly PlannedStop[],
  known: RouteModel,
  departure: Departure,
  trace: readonly Sighting[]
): RouteModel {
  const course = layCourse(stops, known);
  const model = keepLegs(stops, known);

  for (const { leg, between } of legsDriven(course, departure, trace)) {
    const { traces: earlier = [], passages = [] } = model[leg.key] ?? {};
    const traces = [...earlier, encodeLine(withoutStanding(between))].slice(
      -TRACES_KEPT
    );
    const road = encodeLine(agreedRoad(leg, traces.map(decodeLine)));
    model[leg.key] = { traces, road, passages };
  }

  // Again, so that the times are measured along the road just learned.
  for (const drive of legsDriven(layCourse(stops, model), departure, trace)) {
    const legModel = model[drive.leg.key];
    if (!legModel) continue;
    const passage = {
      ...departure,
      arrived: Math.round(drive.arrived),
      times: timesOf(drive),
    };
    const passages = [...legModel.passages, passage].slice(-PASSAGES_KEPT);
    model[drive.leg.key] = { ...legModel, passages };
  }
  return model;
}
