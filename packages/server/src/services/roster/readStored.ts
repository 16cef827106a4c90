// Reads people's bookings and stored roster days, each in order of time.

import type { Context } from '../context';
import {
  selectDayGroups,
  selectSeatGroups,
  type Seat,
  type StoredDay,
} from './roster.sql';
import type { DateRange } from './rosterSite';

export async function readSeats(
  { db }: Context,
  userIds: readonly string[],
  pickups: { start: Date; end: Date }
): Promise<Seat[]> {
  const seats: Seat[] = [];
  // Spelled out, since a spread takes many times as long.
  for (const group of await selectSeatGroups(db, { userIds, ...pickups }))
    group.places.forEach((place, index) =>
      seats.push({
        id: group.ids[index] ?? '',
        riderId: userIds[place] ?? '',
        tripId: group.tripId,
        routeId: group.routeId,
        direction: group.direction,
        shiftDate: group.shiftDate,
        departAt: group.departAt,
        finishAt: group.finishAt,
        tripStatus: group.tripStatus,
        status: group.status,
        source: group.source,
        rosterDate: group.rosterDate,
        stopId: group.stopId,
        stopName: group.stopName,
        dropOffStopId: group.dropOffStopId,
        pickupAt: group.pickupAt,
        cancelCause: group.cancelCause,
        cancelledAt: group.cancelledAt,
      })
    );
  return seats;
}

export async function readStoredDays(
  { db }: Context,
  userIds: readonly string[],
  dates: DateRange
): Promise<StoredDay[]> {
  const days: StoredDay[] = [];
  const groups = await selectDayGroups(db, { userIds, ...dates });
  for (const { places, date, duty, openLegs, setAt } of groups)
    for (const place of places)
      days.push({ userId: userIds[place] ?? '', date, duty, openLegs, setAt });
  return days;
}
