// An admin books a rider's journeys on several shift dates at once.

import type {
  BookedDays,
  DaysToBook,
} from '@shiftline/shared/contracts/admin/riders';
import { localTime } from '@shiftline/shared/rules/time';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { conflict } from '../../lib/refusal';
import type { Caller, Tx } from '../context';
import { findStop, readRoute } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { recordSeats } from './adminBookings';
import { lockRider } from './lockTrips';
import { BY_ADMIN, placeBookings } from './placeBookings';
import { listComingSeats, readBookings } from './readBookings';
import { seatRefusal } from './seatRefusals';

/** Each journey on each date, with the bus that would serve it. */
async function findBuses(
  tx: Tx,
  rider: Caller,
  { dates, journeys }: DaysToBook
) {
  const { timezone } = await readOrganisation(tx, rider);
  const held = (await listComingSeats(tx, rider)).map(({ tripId }) => tripId);
  const trips = await tx.db.find(TripEntity, {
    where: {
      orgId: rider.orgId,
      routeId: Any(journeys.map(({ routeId }) => routeId)),
      shiftDate: Any(dates),
    },
    order: { id: 'ASC' },
    lock: { mode: 'for_no_key_update' },
  });

  const wanted = [];
  for (const { routeId, departTime, ...stops } of journeys) {
    const route = await readRoute(tx, rider, routeId);
    if (!findStop([route], stops.stopId)) throw seatRefusal('unknown_stop');
    if (stops.dropOffStopId && !findStop([route], stops.dropOffStopId))
      throw seatRefusal('bad_drop_off');

    for (const shiftDate of dates) {
      const buses = trips.filter(
        trip =>
          trip.routeId === routeId &&
          trip.shiftDate === shiftDate &&
          localTime(trip.departAt, timezone) === departTime
      );
      const running = buses.filter(({ status }) => status !== 'cancelled');
      const bus =
        running.find(({ id }) => held.includes(id)) ??
        running.find(({ seatsTaken, capacity }) => seatsTaken < capacity) ??
        running[0] ??
        buses[0];
      wanted.push({
        journey: { shiftDate, direction: route.direction, departTime },
        request: bus && { ...stops, riderId: rider.id, tripId: bus.id },
      });
    }
  }
  return wanted.sort((a, b) =>
    a.journey.shiftDate.localeCompare(b.journey.shiftDate)
  );
}

export const bookDays = transactional(
  async (
    tx,
    caller,
    riderId: string,
    days: DaysToBook
  ): Promise<BookedDays> => {
    const wanted = await findBuses(
      tx,
      await lockRider(tx, caller, riderId),
      days
    );
    const requests = wanted.flatMap(({ request }) => request ?? []);
    const placements = await placeBookings(tx, caller, requests, {
      ...BY_ADMIN,
      skipsAbsent: true,
    });
    const added = requests.filter(
      (_, index) => placements[index]?.outcome === 'placed'
    );
    await recordSeats(tx, caller, 'booked', added);

    const bookingIds: string[] = [];
    const refused: BookedDays['refused'] = [];
    for (const { journey, request } of wanted) {
      const placement = request && placements[requests.indexOf(request)];
      if (placement && placement.outcome !== 'refused') {
        bookingIds.push(placement.bookingId);
        continue;
      }
      const refusal = placement
        ? seatRefusal(placement.code)
        : conflict('no_trip', { time: journey.departTime });
      refused.push({ ...journey, refusal: refusal.toBody() });
    }
    return { booked: await readBookings(tx, caller, bookingIds), refused };
  }
);
