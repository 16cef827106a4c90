// Keeps a finished trip's planned and actual times at each stop.

import { timeAtStop } from '@shiftline/shared/rules/trips';
import { TripStopTimeEntity } from '../../db/entities/TripStopTime';
import type { Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { instantAfter } from './track';
import type { TrackedTrip } from './trackedTrips';

export const stopTimesOf = ({ departAt, stops, track }: TrackedTrip) =>
  stops.map((stop, index) => ({
    seq: index + 1,
    stopId: stop.id,
    stopName: stop.name,
    plannedAt: timeAtStop(departAt, stop),
    arrivedAt: instantAfter(departAt, track?.run.visits[index]?.arrived),
    leftAt: instantAfter(departAt, track?.run.visits[index]?.left),
  }));

/** Names and planned times are written once; actual times may be improved. */
export async function recordStopTimes(tx: Tx, trip: TrackedTrip) {
  const { id: tripId, orgId, stops, stopTimes } = trip;
  const routeChanged =
    stopTimes &&
    stopTimes.map(({ stopId }) => stopId).join() !== idsOf(stops).join();
  if (routeChanged) return;

  const rows = stopTimesOf(trip).map(row => ({ ...row, tripId, orgId }));
  await tx.db
    .createQueryBuilder()
    .insert()
    .into(TripStopTimeEntity)
    .values(rows)
    .orUpdate(['arrivedAt', 'leftAt'], ['tripId', 'seq'])
    .execute();
}
