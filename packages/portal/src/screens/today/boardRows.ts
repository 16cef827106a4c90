// Joins each trip on the board to its bus's progress and its route's colour.

import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import {
  conditionOf,
  type TripCondition,
} from '@shiftline/shared/rules/tripCondition';

export interface BoardRow {
  trip: AdminTrip;
  progress: TripProgress | undefined;
  condition: TripCondition;
  /** For routeColour. Both directions of a route share one. */
  colourIndex: number;
}

export function boardRows(
  trips: readonly AdminTrip[],
  progressByTrip: Map<string, TripProgress>,
  now: number
): BoardRow[] {
  const routeNames = [...new Set(trips.map(trip => trip.routeName))].sort();
  return trips.map(trip => {
    const progress = progressByTrip.get(trip.id);
    return {
      trip,
      progress,
      condition: conditionOf(trip, now, progress),
      colourIndex: routeNames.indexOf(trip.routeName),
    };
  });
}
