// Turns the stops that an admin typed into a route's new list. Pure.

import { randomUUID } from 'node:crypto';
import type { StopInput } from '@shiftline/shared/contracts/admin/routes';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { twinOf } from '@shiftline/shared/rules/stops';
import { badRequest, found } from '../../lib/refusal';

type RouteStops = Pick<Route, 'id' | 'direction' | 'stops'>;

export interface StopPlan {
  stops: Stop[];
  removed: Stop[];
  /** By an old stop's id: that stop as it will be, or its replacement. */
  successors: Map<string, Stop>;
}

/** A stop given without an id is the one that already has its name, if any. */
function knownStop(
  { stops }: RouteStops,
  inputs: readonly StopInput[],
  input: StopInput
) {
  if (input.id)
    return found(
      stops.find(({ id }) => id === input.id),
      'stop'
    );
  return stops.find(
    ({ id, name }) =>
      name === input.name &&
      !inputs.some(other => other.id === id || other.replaces?.includes(id))
  );
}

export function planStops(
  route: RouteStops,
  inputs: readonly StopInput[]
): StopPlan {
  const workplaceIndex = route.direction === 'to_work' ? inputs.length - 1 : 0;
  const successors = new Map<string, Stop>();

  function succeed(oldId: string, stop: Stop) {
    const { name } = found(
      route.stops.find(({ id }) => id === oldId),
      'stop'
    );
    if (successors.has(oldId))
      throw badRequest('invalid.stopReplacedTwice', { name }).at('stops');
    successors.set(oldId, stop);
  }

  const stops = inputs.map((input, index) => {
    const known = knownStop(route, inputs, input);
    const {
      name,
      lat,
      lng,
      offsetMin,
      meetingPoint = known?.meetingPoint,
    } = input;
    const stop = {
      id: known?.id ?? randomUUID(),
      routeId: route.id,
      seq: index + 1,
      name,
      lat,
      lng,
      offsetMin,
      meetingPoint: meetingPoint || null,
      atWorkplace:
        input.atWorkplace ?? known?.atWorkplace ?? index === workplaceIndex,
    };
    if (known) succeed(known.id, stop);
    input.replaces?.forEach(oldId => succeed(oldId, stop));
    return stop;
  });

  const removed = route.stops.filter(({ id }) => successors.get(id)?.id !== id);
  return { stops, removed, successors };
}

/** Of the candidates, a removed stop's replacement, else the nearest to it. */
export const stopInPlaceOf = (old: Stop, plan: StopPlan, candidates: Stop[]) =>
  twinOf(plan.successors.get(old.id) ?? old, candidates);

/**
 * The same stops and gaps the other way round. Meeting points are left out:
 * they describe one side of the road.
 */
export function reverseStops(stops: readonly Stop[]): StopInput[] {
  const duration = stops.at(-1)?.offsetMin ?? 0;
  return stops
    .toReversed()
    .map(({ name, lat, lng, offsetMin, atWorkplace }) => ({
      name,
      lat,
      lng,
      atWorkplace,
      offsetMin: duration - offsetMin,
    }));
}
