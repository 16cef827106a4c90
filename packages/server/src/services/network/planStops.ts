// Turns the stops that an admin typed into a route's new list. Pure.

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { StopInput } from '@shiftline/shared/contracts/admin/routes';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { metresBetween } from '@shiftline/shared/rules/geo';
import { runMinutesOf, twinOf } from '@shiftline/shared/rules/stops';
import { byId } from '../../lib/collections';
import { badRequest, found } from '../../lib/refusal';

/** Two pins this close are at one place, such as both sides of a road. */
export const NEARBY_M = 200;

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
  const namesakes = stops.filter(
    ({ id, name }) =>
      name === input.name &&
      !inputs.some(other => other.id === id || other.replaces?.includes(id))
  );
  // The two ends of a circular route share a name, and each keeps its own id.
  const isLast = input === inputs.at(-1);
  const hasTwin = inputs.some(
    other => other !== input && !other.id && other.name === input.name
  );
  return (
    namesakes.find(stop => (stop === stops.at(-1)) === isLast) ??
    (hasTwin ? undefined : namesakes[0])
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

export function compareStops(before: readonly Stop[], after: readonly Stop[]) {
  const [oldById, nextById] = [byId(before), byId(after)];
  const oldOrder = before.filter(({ id }) => nextById.has(id));
  const changed = after
    .filter(({ id }) => oldById.has(id))
    .flatMap((next, index) => {
      const old = oldById.get(next.id) ?? next;
      const isReordered = oldOrder[index] !== old;
      const isSame = isDeepStrictEqual(next, { ...old, seq: next.seq });
      return isReordered || !isSame ? { old, next, isReordered } : [];
    });
  return {
    added: after.filter(({ id }) => !oldById.has(id)),
    removed: before.filter(({ id }) => !nextById.has(id)),
    changed,
  };
}

/** Whether the bus takes another way, so that earlier runs say little of its times. */
export const isRerouted = (before: readonly Stop[], after: readonly Stop[]) =>
  before.length !== after.length ||
  after.some(
    (stop, index) => metresBetween(stop, before[index] ?? stop) > NEARBY_M
  );

/** Of the candidates, a removed stop's replacement, else the nearest to it. */
export const stopInPlaceOf = (old: Stop, plan: StopPlan, candidates: Stop[]) =>
  twinOf(plan.successors.get(old.id) ?? old, candidates);

/**
 * The same stops and gaps the other way round. Meeting points are left out:
 * they describe one side of the road.
 */
export function reverseStops(stops: readonly Stop[]): StopInput[] {
  const duration = runMinutesOf(stops);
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
