// A site with shorthands for what its admin does and what its people are told.

import { BookingEntity } from '../../src/db/entities/Booking';
import { NotificationEntity } from '../../src/db/entities/Notification';
import { TripEntity } from '../../src/db/entities/Trip';
import { berlin, createSite } from '../support/site';

export const iso = (time: string) => berlin(time).toISOString();

export async function openDesk(server) {
  const site = await createSite(server);
  const { db } = server;
  const asAdmin = method => (endpoint, body?, record?) =>
    server[method](site.admin, endpoint, {
      [endpoint.method === 'get' ? 'query' : 'body']: body,
      params: { id: record?.id },
    });

  return {
    ...site,
    /** `(endpoint, body or query, the record whose id is in the path)` */
    ok: asAdmin('ok'),
    call: asAdmin('call'),
    crew: {
      routeId: site.toWork.id,
      vehicleId: site.vehicle.id,
      driverId: site.driver.id,
    },

    /** Books new riders in this order. Each booking comes with its `rider`. */
    async seatRiders(trip, ...names: string[]) {
      const seats = [];
      for (const [index, fullName] of names.entries()) {
        const rider = await site.addUser('rider', { fullName });
        const createdAt = new Date(Date.UTC(2027, 0, 10, 0, index));
        seats.push({
          ...(await site.addBooking(trip, rider, { createdAt })),
          rider,
        });
      }
      return seats;
    },
    toldTo: ({ id }) => db.findBy(NotificationEntity, { userId: id }),
    tripNow: ({ id }) => db.findOneBy(TripEntity, { id }),
    seatNow: ({ id }) => db.findOneBy(BookingEntity, { id }),
  };
}
