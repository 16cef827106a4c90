// What is known about a route, and that knowledge laid out along its stops.
// A leg runs from one stop to the next.

import {
  decodeLine,
  encodeLine,
  metresBetween,
  type Point,
} from '@shiftline/shared/rules/geo';
import { measureLine, projectionsOf, type Line } from './line';
import { indexAt, valueAt } from './statistics';

const ARRIVES_WITHIN_M = 40;
const LEAVES_BEYOND_M = 60;
/** Buses park around the first and last stops, not on them. */
export const TERMINAL_RADIUS_M = 100;

export interface PlannedStop extends Point {
  offsetMin: number;
}

export interface TimeSlot {
  /** Unix time, in hours. */
  hour: number;
  /** Hours since local midnight. */
  hourOfDay: number;
  weekend: boolean;
}

/** One trip's times over one leg, in seconds after its scheduled departure. */
export interface Passage extends TimeSlot {
  arrived: number;
  left: number;
  /** Seconds still to drive, from even steps along the leg. */
  toGo: number[];
}

interface LegModel {
  /** The latest traces between the two stops, encoded. */
  traces: string[];
  /** The road that they agree on, encoded. */
  road: string;
  passages: Passage[];
  /** On how many trips in a row the bus came back to a stop of this leg. */
  turnBacks?: number;
}

export const UNKNOWN_LEG: LegModel = { traces: [], road: '', passages: [] };

/** By the places of the leg's two stops, so a moved stop finds nothing. */
export type RouteModel = Record<string, LegModel>;

/** Distances are metres from the start of the route. */
export interface Leg {
  key: string;
  from: PlannedStop;
  to: PlannedStop;
  /** False while the line is only a straight guess. */
  isLearned: boolean;
  via: Point[];
  line: Line;
  start: number;
  leaveAt: number;
  arriveAt: number;
  end: number;
}

export interface Course {
  stops: readonly PlannedStop[];
  stopDistances: number[];
  legs: Leg[];
}

export function layCourse(
  stops: readonly PlannedStop[],
  model: RouteModel
): Course {
  const legs: Leg[] = [];
  for (const [index, to] of stops.entries()) {
    const from = stops[index - 1];
    if (!from) continue;
    const key = encodeLine([from, to]);
    const { road, traces } = model[key] ?? UNKNOWN_LEG;
    const via = decodeLine(road);
    const line = measureLine([from, ...via, to]);
    const start = legs.at(-1)?.end ?? 0;
    const end = start + line.length;
    const margin = (metres: number) => Math.min(metres, line.length / 3);
    const leaveAt =
      start + margin(index === 1 ? TERMINAL_RADIUS_M : LEAVES_BEYOND_M);
    const arriveAt = end - margin(ARRIVES_WITHIN_M);
    legs.push({
      key,
      from,
      to,
      isLearned: traces.length > 0,
      via,
      line,
      start,
      leaveAt,
      arriveAt,
      end,
    });
  }
  return { stops, stopDistances: [0, ...legs.map(leg => leg.end)], legs };
}

/** Where a point lies beside a leg, and how much progress each reading means. */
export function matchesOn(leg: Leg, point: Point) {
  const behind = Math.max(0, metresBetween(leg.from, point) - ARRIVES_WITHIN_M);
  const ahead = metresBetween(point, leg.to);
  // An unknown road may set off in any direction.
  const straightLine =
    leg.start + (leg.line.length * behind) / Math.max(1, behind + ahead);
  const furthest = Math.max(leg.start, leg.end - ahead);

  return projectionsOf(leg.line, point).map(projection => {
    const along = leg.start + projection.along;
    const progress = leg.isLearned ? Math.min(along, furthest) : straightLine;
    return { leg, along, off: projection.off, progress };
  });
}

/**
 * A place counts in stops: 1.5 is halfway from the second stop to the third.
 * Unlike a distance, it keeps its meaning when the road is learned anew.
 */
export const placeAt = (course: Course, metres: number): number =>
  indexAt(course.stopDistances, metres);

export const metresAt = (course: Course, place: number): number =>
  valueAt(course.stopDistances, place);

export const shareAt = (course: Course, place: number): number =>
  metresAt(course, place) / (course.legs.at(-1)?.end ?? 1);

export const plannedSeconds = (stop: PlannedStop): number =>
  stop.offsetMin * 60;

/** Through every stop in order. Null while nothing is known of the road. */
export function learnedLineOf({ stops, legs }: Course): string | null {
  if (legs.every(leg => leg.via.length === 0)) return null;
  return encodeLine(
    stops.flatMap((stop, index) => [stop, ...(legs[index]?.via ?? [])])
  );
}
