// Gives a departure a history of runs that reached their stops at given minutes.

import { addMinutes } from '@shiftline/shared/rules/time';
import type { TripEntity } from '../../src/db/entities/Trip';
import { TripStopTimeEntity } from '../../src/db/entities/TripStopTime';
import type { Context } from '../../src/services/context';
import { berlin, type Site } from './site';

/** Six runs to work. Returns the next, which leaves tomorrow. */
export async function addPastRuns(
  { db }: Pick<Context, 'db'>,
  site: Site,
  time: string,
  minutes: (number | null)[],
  fields: Partial<TripEntity> = {}
) {
  for (let day = 4; day <= 9; day++) {
    const departAt = berlin(`2027-01-0${day} ${time}`);
    const trip = await site.addTrip(departAt, {
      status: 'completed',
      ...fields,
    });
    const visits = trip.stops.map((stop, index) => {
      const minute = minutes[index];
      return {
        tripId: trip.id,
        orgId: trip.orgId,
        seq: stop.seq,
        stopId: stop.id,
        stopName: stop.name,
        plannedAt: addMinutes(departAt, stop.offsetMin),
        arrivedAt: minute == null ? null : addMinutes(departAt, minute),
      };
    });
    await db.insert(TripStopTimeEntity, visits);
  }
  return site.addTrip(berlin(`2027-01-13 ${time}`));
}
