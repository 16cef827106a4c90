// The fake server's trips and bookings, decided by the shared rules.

import { randomUUID } from 'node:crypto';
import { absencesApi } from '@shiftline/shared/contracts/absences';
import { seatsDuring } from '@shiftline/shared/rules/absences';
import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { weekApi } from '@shiftline/shared/contracts/week';
import { weekFromHabits } from '@shiftline/shared/rules/habits';
import { nextBusesFor } from '@shiftline/shared/rules/stranded';
import { localDate, millis } from '@shiftline/shared/rules/time';
import { availabilityOf } from '@shiftline/shared/rules/trips';
import { refuse, type FakeServer } from './fakeServer';
import type { FakeSite } from './fakeSite';
import { serveWaitlist } from './fakeWaitlistRoutes';

const withId = (records, id: string) =>
  records.find(record => record.id === id) ??
  refuse(404, 'not_found', 'Not found');

const byDeparture = records =>
  records.toSorted((a, b) => millis(a.departAt) - millis(b.departAt));

export function serveBookings(server: FakeServer, site: FakeSite) {
  const { trips, bookings } = site;
  const settings = site.account.organisation;

  const listed = () =>
    byDeparture(bookings).map(booking => {
      const { status, problem, cutShort } = withId(trips, booking.tripId);
      return { ...booking, tripStatus: status, problem, cutShort };
    });

  function countSeats(tripId: string, change: number) {
    withId(trips, tripId).seatsTaken += change;
    withId(trips, tripId).seatsLeft -= change;
  }

  function takeSeat(tripId: string) {
    const trip = withId(trips, tripId);
    const isOffered = listed().some(seat =>
      nextBusesFor(seat, trips, server.now()).includes(trip)
    );
    const state = isOffered
      ? 'open'
      : availabilityOf(trip, settings, server.now());
    if (state === 'full') refuse(409, 'trip_full', 'Trip full');
    if (state !== 'open') refuse(409, 'booking_closed', 'Booking has closed');
    countSeats(tripId, 1);
  }

  function book(seat) {
    takeSeat(seat.tripId);
    return site.addBooking(withId(trips, seat.tripId), seat);
  }

  serveWaitlist(server, site);
  function release(id: string, cancelCause: string) {
    const booking = withId(bookings, id);
    countSeats(booking.tripId, -1);
    return Object.assign(booking, { status: 'cancelled', cancelCause });
  }

  const absences = new Map();
  server.on(absencesApi.list, () => ({ items: [...absences.values()] }));
  server.on(
    absencesApi.end,
    ({ params }) => absences.delete(params.id) && null
  );
  server.on(absencesApi.create, ({ body }) => {
    const absence = { ...body, id: randomUUID(), userId: site.account.id };
    absences.set(absence.id, absence);
    const released = seatsDuring(body, listed())
      .filter(seat => canGiveUp(seat, settings, server.now()))
      .map(({ id }) => release(id, 'absence'));
    return { ...absence, released, kept: seatsDuring(body, listed()) };
  });

  server.on(tripsApi.list, () => ({ items: byDeparture(trips) }));
  server.on(tripsApi.get, ({ params }) => withId(trips, params.id));

  server.on(bookingsApi.list, () => ({ items: listed() }));
  server.on(bookingsApi.create, ({ body }) => book(body));
  server.on(bookingsApi.createMany, ({ body }) => ({
    items: body.items.map(seat => {
      try {
        return { ...seat, booking: book(seat), refusal: null };
      } catch ({ code, message }) {
        return { ...seat, booking: null, refusal: { code, message } };
      }
    }),
  }));
  server.on(bookingsApi.change, ({ params, body }) => {
    const booking = withId(bookings, params.id);
    if (body.tripId && body.tripId !== booking.tripId) {
      takeSeat(body.tripId);
      countSeats(booking.tripId, -1);
    }
    return Object.assign(booking, site.seatFacts({ ...booking, ...body }));
  });
  server.on(bookingsApi.cancel, ({ params }) => release(params.id, 'rider'));
  server.on(weekApi.outlook, () => ({
    ...weekFromHabits(byDeparture(bookings), server.now(), settings.timezone),
    closures: site.closures,
  }));
  server.on(bookingsApi.history, ({ query }) => ({
    items: byDeparture(bookings)
      .filter(({ pickupAt }) => millis(pickupAt) < server.now())
      .filter(({ pickupAt }) =>
        localDate(pickupAt, settings.timezone).startsWith(query.month!)
      )
      .reverse(),
  }));
}
