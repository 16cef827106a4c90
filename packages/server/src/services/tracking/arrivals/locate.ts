// Decides where on its route a bus is. Telling a rider that the bus has gone
// is the worst mistake, so going beyond a stop takes evidence: a fix
// near it, or a stretch of driving along the route beyond it.

import { metresBetween, type Point } from '@shiftline/shared/rules/geo';
import {
  matchesOn,
  metresAt,
  placeAt,
  plannedSeconds,
  type PlannedStop,
  type Course,
} from './course';
import type { Projection } from './line';
import {
  isLeap,
  JITTER_M,
  LONG_SILENCE_S,
  NEAR_M,
  type Run,
  type SkipGuess,
  type TimedPoint,
} from './run';
import { indexAt, leastBy } from './statistics';

const SKIP_EVIDENCE_M = 300;
const SKIP_EVIDENCE_UNLEARNED_M = 1500;
const LAYS_OVER_WITHIN_M = 300;
/** How much longer than the straight line a road can be expected to be. */
const WINDING = 1.4;
const UNSEEN_SPEED_MPS = 20;
// In metres to the side of the line, for each metre along it.
const MISMATCH_COST = 0.1;
const REVERSING_COST = 0.4;
const EARLIEST_DEPARTURE_S = -120;

interface Step {
  from: TimedPoint;
  to: TimedPoint;
  moved: number;
}

interface Location {
  /** Metres along the route, or null for a bus that isn't in service. */
  along: number | null;
  /** `waiting` is at the first stop; `skipped` is past stops it didn't visit. */
  how: 'waiting' | 'drove' | 'skipped';
  hunch: SkipGuess | null;
}

const WAITING: Location = { along: 0, how: 'waiting', hunch: null };

const costFrom =
  (previous: number, { moved }: Step) =>
  ({ along, off }: Projection) =>
    off +
    MISMATCH_COST * Math.abs(along - previous - moved) +
    REVERSING_COST * Math.max(0, previous - along);

/** Whether the step left room for going by way of the stop. */
function mayHavePassed(stop: Point, { from, to, moved }: Step): boolean {
  const [before, after] = [metresBetween(from, stop), metresBetween(to, stop)];
  const silence = to.t - from.t;
  const unseen = silence > LONG_SILENCE_S ? silence * UNSEEN_SPEED_MPS : 0;
  const stillAhead = before ** 2 > moved ** 2 + after ** 2;
  const reach = stillAhead ? 0 : WINDING * moved + 2 * NEAR_M;
  return before + after <= Math.max(reach, unseen);
}

function guessSkip(
  course: Course,
  { hunch, last }: Run,
  step: Step,
  candidates: Projection[]
): SkipGuess | null {
  const previous = hunch && metresAt(course, hunch.place);
  // With no guess to build on, the earliest pass of a road is the likeliest.
  const best = leastBy(
    candidates,
    previous === null || !hunch?.fits
      ? ({ along, off }) => off + along * MISMATCH_COST ** 2
      : costFrom(previous, step)
  );
  if (!best) return null;

  const gain = best.along - (previous ?? best.along);
  const before = hunch?.gained ?? 0;
  const leapt = Math.abs(gain) > WINDING * step.moved + NEAR_M;
  const turned = Math.abs(gain) > JITTER_M && gain * before < 0;
  const gained = leapt ? 0 : gain + (turned ? 0 : before);
  // A first fix shows no direction, so it is believed until the bus moves.
  const isBelieved = !last || hunch?.fits;
  const isHeadingOn = gained > (isBelieved ? -JITTER_M : JITTER_M);
  return {
    place: placeAt(course, best.along),
    gained,
    fits: isHeadingOn && best.off < Math.max(NEAR_M, gained / 2),
  };
}

function settle(
  course: Course,
  along: number | null,
  hunch: SkipGuess | null,
  needed = SKIP_EVIDENCE_M
): Location {
  return hunch?.fits && hunch.gained >= needed
    ? { along: metresAt(course, hunch.place), how: 'skipped', hunch: null }
    : { along, how: 'drove', hunch };
}

/** Never seen at the first stop: on its way there, or Start was tapped late. */
function join(course: Course, run: Run, step: Step, all: Projection[]) {
  // No bus in service does better than twice the timetable's speed.
  const furthest = indexAt(
    course.stops.map(plannedSeconds),
    2 * (step.to.t - EARLIEST_DEPARTURE_S)
  );
  const limit = metresAt(course, furthest);
  const possible = all.filter(({ along }) => along < limit);
  return settle(course, null, guessSkip(course, run, step, possible));
}

/** It hasn't reached a second stop, or was never seen at the first. */
const mayNotHaveLeft = ({ stops }: Course, { visits }: Run) =>
  visits.length === 1 ||
  (visits[0]?.arrived === null && visits.length < stops.length);

/** Well ahead of time, it has pulled up a little beyond the first stop. */
const isLayingOver = (
  first: PlannedStop,
  { visits }: Run,
  { to, moved }: Step
) =>
  visits.length === 1 &&
  moved < JITTER_M &&
  metresBetween(to, first) < LAYS_OVER_WITHIN_M &&
  (to.t - plannedSeconds(first) < EARLIEST_DEPARTURE_S || !visits[0]?.passed);

export function locate(course: Course, run: Run, to: TimedPoint): Location {
  const from = run.last ?? to;
  const step = { from, to, moved: metresBetween(from, to) };
  const [first] = course.legs;
  if (!first || isLayingOver(first.from, run, step)) return WAITING;
  const atStart = metresBetween(to, first.from) <= first.leaveAt;
  if (atStart && !run.visits[0]?.passed) return WAITING;

  const all = course.legs.flatMap(leg => matchesOn(leg, to));
  if (run.place === null) return join(course, run, step, all);

  const previous = metresAt(course, run.place);
  const cost = costFrom(previous, step);
  const lastOpen = course.legs
    .slice(run.visits.length - 1)
    .find(leg => !mayHavePassed(leg.to, step));
  const limit = lastOpen?.end ?? Infinity;
  const open = all
    .filter(({ leg }) => leg.start < limit)
    .map(({ progress, off }) => ({ along: progress, off }));
  const best = leastBy(open, cost) ?? { along: previous, off: Infinity };

  const isOffRoute = best.along < previous || best.off > NEAR_M;
  const isFalseStart =
    to.t < plannedSeconds(first.from) ||
    (isOffRoute && mayNotHaveLeft(course, run));
  if (atStart && isFalseStart && !isLeap(from, to, to.t - from.t))
    return WAITING;

  const beyond = all.filter(
    ({ leg, off }) => leg.start >= limit && off < cost(best)
  );
  const hunch = guessSkip(course, run, step, beyond);
  // An unknown road to the next stop may well wind along a later leg.
  const mayBeWinding =
    !lastOpen?.isLearned &&
    !beyond.some(({ leg }) => metresBetween(to, leg.to) < NEAR_M);
  const needed = mayBeWinding ? SKIP_EVIDENCE_UNLEARNED_M : SKIP_EVIDENCE_M;
  return settle(course, Math.max(previous, best.along), hunch, needed);
}
