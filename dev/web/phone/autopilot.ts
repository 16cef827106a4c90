// Drives the signed-in driver's running trip along the town's roads.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { TOWN_TIMEZONE } from '../../town/grid';
import { planJourney, type BusPosition } from '../../town/journey';
import { storageOf } from './storage';
import { switches } from './switches';

/** Metres a second. The server refuses positions that no bus could reach. */
const FAST_SPEED = 35;
const MAX_FAST_FACTOR = 8;
/** Long enough at each stop for two position reports. */
const FAST_FACTOR_AT_STOPS = 1.5;
const BOARDING_S = 5;
/** A skip ends this long before the stop, so that the bus is seen to pull in. */
const PULLING_IN_S = 20;

/** Moves the bus on by some seconds, and says where that leaves it. */
export type Drive = (seconds: number) => BusPosition;

const storage = storageOf('system');

let skipWanted = false;

export const skipToNextStop = (): void => void (skipWanted = true);

function paceFactor(speed: number) {
  const { gps } = switches.get();
  if (gps === 'parked') return 0;
  if (gps !== 'fast') return 1;
  return speed
    ? Math.min(FAST_SPEED / speed, MAX_FAST_FACTOR)
    : FAST_FACTOR_AT_STOPS;
}

export async function startAutopilot(api: ApiClient): Promise<Drive | null> {
  const today = localDate(api.clock.now(), TOWN_TIMEZONE);
  const query = { from: addDays(today, -1), to: addDays(today, 1) };
  const { items } = await api.call(tripsApi.list, { query });
  const trip = items.find(({ status }) => status === 'started');
  if (!trip) return null;

  const [{ stops }, progress] = await Promise.all([
    api.call(routesApi.get, { params: { id: trip.routeId } }),
    api.call(trackingApi.progress, { params: { id: trip.id } }),
  ]);
  const journey = planJourney(stops);
  const key = `driven/${trip.id}`;
  // A phone that takes over a running trip goes on from its last stop.
  const lastStop = stops[progress.stops.findLastIndex(stop => stop.arrivedAt)];
  let driven = Number(
    storage.getItem(key) ?? (lastStop?.offsetMin ?? 0) * 60 - BOARDING_S
  );

  const approaches = stops.map(
    ({ offsetMin }) => offsetMin * 60 - PULLING_IN_S
  );
  skipWanted = false;

  return seconds => {
    if (skipWanted) driven = approaches.find(at => at > driven) ?? driven;
    skipWanted = false;
    for (let left = seconds; left > 0; left--)
      driven += Math.min(left, 1) * paceFactor(journey(driven).speed);
    storage.setItem(key, String(driven));
    return journey(driven);
  };
}
