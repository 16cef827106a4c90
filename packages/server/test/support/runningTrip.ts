// A site whose 05:10 trip has been started, with the rider booked at stop 3.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { berlin, createSite } from './site';

/** `at('05:20:30')`, on the day of the trip. */
export const at = (time: string) =>
  new Date(
    berlin(`2027-01-12 ${time.slice(0, 5)}`).getTime() +
      Number(time.slice(6)) * 1000
  );

export async function runningTrip(server, { startAt = '05:00' } = {}) {
  const site = await createSite(server);
  const { driver, rider } = site;
  const trip = await site.addTrip(at('05:10'));
  const booking = await site.addBooking(trip);
  const params = { id: trip.id };
  server.clock.set(at(startAt));
  await server.ok(driver, boardingApi.start, { params });

  const post = body => server.ok(driver, trackingApi.report, { params, body });
  return {
    ...site,
    trip,
    stops: trip.stops,
    booking,
    params,
    post,
    /** Moves the clock on, and reports the bus there. */
    reportAt(time: string, { lat, lng }) {
      server.clock.set(at(time));
      return post({ lat, lng, recordedAt: at(time) });
    },
    watch: () => server.ok(rider, trackingApi.progress, { params }),
    showCode: () => server.ok(driver, boardingApi.qr, { params }),
    scan: (body, who = rider) =>
      server.call(who, boardingApi.checkIn, { body }),
    tick: (who, body, bookingId = booking.id) =>
      server.call(who, boardingApi.setAttendance, {
        params: { ...params, bookingId },
        body,
      }),
    end: (body = {}) => server.ok(driver, boardingApi.end, { params, body }),
    passengers: async () =>
      (await server.ok(driver, boardingApi.passengers, { params })).items,
    addPassengers: (count: number) =>
      Promise.all(
        Array.from({ length: count }, async () => {
          const user = await site.addUser('rider');
          return { ...user, booking: await site.addBooking(trip, user) };
        })
      ),
  };
}
