// Where a bus is at each second of a run that keeps to its timetable.

import type { Point } from '@shiftline/shared/rules/geo';
import CheapRuler from 'cheap-ruler';
import { pairsOf } from './polylines';
import { roadBetween } from './roadBetween';

const WAIT_AT_STOP_S = 30;
const LOOK_AHEAD_M = 15;

export interface BusPosition extends Point {
  heading: number;
  /** Metres a second. Zero at a stop. */
  speed: number;
}

export type Journey = (secondsSinceDeparture: number) => BusPosition;

export function planJourney(
  stops: readonly (Point & { offsetMin: number })[]
): Journey {
  const legs = pairsOf(stops).map(([from, to]) => {
    const ruler = new CheapRuler(from.lat, 'meters');
    const line = roadBetween(from, to).map(({ lat, lng }): [number, number] => [
      lng,
      lat,
    ]);
    return {
      ruler,
      line,
      metres: ruler.lineDistance(line),
      leaves: from.offsetMin * 60 + (from === stops[0] ? 0 : WAIT_AT_STOP_S),
      arrives: to.offsetMin * 60,
    };
  });
  const [firstLeg] = legs;
  if (!firstLeg) throw new Error('A journey needs two stops');

  return seconds => {
    const { ruler, line, metres, leaves, arrives } =
      legs.findLast(leg => leg.leaves <= seconds) ?? firstLeg;
    const speed = metres / Math.max(arrives - leaves, 1);
    const driven = Math.min(Math.max(seconds - leaves, 0) * speed, metres);
    const [lng, lat] = ruler.along(line, driven);
    const bearing = ruler.bearing(
      ruler.along(line, driven - LOOK_AHEAD_M),
      ruler.along(line, driven + LOOK_AHEAD_M)
    );
    return {
      lat,
      lng,
      heading: (bearing + 360) % 360,
      speed: driven > 0 && driven < metres ? speed : 0,
    };
  };
}
