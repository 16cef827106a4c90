// Keeps a finished trip's planned and actual times at each stop.

import { timeAtStop } from '@shiftline/shared/rules/trips';
import { TripStopTimeEntity } from '../../db/entities/TripStopTime';
import type { Tx } from '../context';
import { instantAfter } from './track';
import type { TrackedTrip } from './trackedTrips';

/** Names and planned times are written once; actual times may be improved. */
export async function recordStopTimes(tx: Tx, trip: TrackedTrip) {
  const { id: tripId, orgId, departAt, stops, stopTimes, track } = trip;
  const routeChanged =
    stopTimes &&
    stopTimes.map(({ stopId }) => stopId).join() !==
      stops.map(({ id }) => id).join();
  if (routeChanged) return;

  const rows = stops.map((stop, index) => ({
    tripId,
    orgId,
    seq: index + 1,
    stopId: stop.id,
    stopName: stop.name,
    plannedAt: timeAtStop(departAt, stop),
    arrivedAt: instantAfter(departAt, track?.run.visits[index]?.arrived),
    leftAt: instantAfter(departAt, track?.run.visits[index]?.left),
  }));
  await tx.db
    .createQueryBuilder()
    .insert()
    .into(TripStopTimeEntity)
    .values(rows)
    .orUpdate(['arrivedAt', 'leftAt'], ['tripId', 'seq'])
    .execute();
}
