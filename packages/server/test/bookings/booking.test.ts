// A rider books, cancels and switches a seat.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { addMinutes } from '@shiftline/shared/rules/time';
import { availabilityOf } from '@shiftline/shared/rules/trips';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { berlin, createSite, type Site } from '../support/site';
import { START, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { call, ok, clock } = server;
let site: Site;

beforeEach(async () => {
  site = await createSite(server);
});

const book = (trip, rider = site.rider, choice = {}) =>
  call(rider, bookingsApi.create, {
    body: { tripId: trip.id, stopId: trip.stops[2].id, ...choice },
  });
const cancel = ({ id }, rider = site.rider) =>
  call(rider, bookingsApi.cancel, { params: { id } });
const change = ({ id }, body) =>
  call(site.rider, bookingsApi.change, { params: { id }, body });
const seatsLeft = async ({ id }) =>
  (await ok(site.admin, tripsApi.get, { params: { id } })).seatsLeft;

describe('booking', () => {
  test('takes a seat and gives the stop’s time and meeting point', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'), {
      capacity: 2,
    });
    const { status, body } = await book(trip);

    expect(status).toBe(201);
    expect(body).toMatchObject({
      status: 'booked',
      source: 'self',
      pickupAt: '2027-01-13T04:18:00.000Z',
      meetingPoint: 'Outside the pharmacy, north side',
      destinationName: 'Plant gate 2',
      arriveAt: '2027-01-13T04:45:00.000Z',
    });
    expect(await seatsLeft(trip)).toBe(1);
    expect((await ok(site.rider, bookingsApi.list)).items).toEqual([body]);
  });

  test('a full trip answers 409 "Trip full"', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'), {
      capacity: 1,
    });
    await book(trip, site.manager);

    expect(await book(trip)).toMatchObject({
      status: 409,
      body: { code: 'trip_full', message: 'Trip full' },
    });
    expect((await ok(site.rider, bookingsApi.list)).items).toEqual([]);
  });

  test('a repeat gives the same booking, even when full or closed', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'), {
      capacity: 1,
    });
    const replies = await Promise.all([book(trip), book(trip), book(trip)]);
    clock.set(berlin('2027-01-13 04:50'));
    replies.push(await book(trip));

    expect(replies.map(({ status }) => status)).toEqual([201, 201, 201, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
  });

  test('the morning trip home belongs to the night shift before it', async () => {
    const codes = [];
    for (const time of ['06:15', '22:15', '14:15']) {
      const trip = await site.addTrip(berlin(`2027-01-12 ${time}`), {
        route: site.toHome,
      });
      codes.push((await book(trip)).body.code);
    }
    expect(codes).toEqual([undefined, undefined, 'already_booked']);
  });

  test('the server and the shared rule agree on the window', async () => {
    const WEEK_MIN = 7 * 24 * 60;
    const codes = {
      open: undefined,
      closed: 'booking_closed',
      not_open_yet: 'not_open_yet',
    };
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: -60, max: WEEK_MIN + 1500 }),
        async minutesAhead => {
          const trip = await site.addTrip(addMinutes(START, minutesAhead));
          const { body } = await book(trip, await site.addUser('rider'));
          expect(body.code).toBe(
            codes[availabilityOf({ ...trip, seatsLeft: 1 }, site.org, START)]
          );
        }
      ),
      {
        seed: 510,
        numRuns: 25,
        examples: [[30], [31], [WEEK_MIN], [WEEK_MIN + 1]],
      }
    );
  });

  test('an early start doesn’t bring a short cut-off forward', async () => {
    site = await createSite(server, { bookingCutoffMin: 10 });
    const trip = await site.addTrip(addMinutes(START, 20), {
      status: 'started',
    });
    expect((await book(trip)).status).toBe(201);
  });

  test('stops have to be on the route and in order', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 14:15'), {
      route: site.toHome,
    });
    const faultOf = async choice =>
      Object.keys((await book(trip, site.rider, choice)).body.fields);

    expect(await faultOf({ stopId: trip.stops[4].id })).toEqual(['stopId']);
    expect(await faultOf({ stopId: site.toWork.stops[1].id })).toEqual([
      'stopId',
    ]);
    expect(await faultOf({ dropOffStopId: trip.stops[1].id })).toEqual([
      'dropOffStopId',
    ]);
    expect(
      (await book(trip, site.rider, { dropOffStopId: trip.stops[3].id })).body
    ).toMatchObject({
      destinationName: 'Mill Lane',
      arriveAt: berlin('2027-01-13 14:51').toISOString(),
    });
  });

  test('only active riders of the route and organisation get a seat', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'));
    const stranger = (await createSite(server)).rider;

    expect((await book(trip, stranger)).status).toBe(404);
    expect(
      (await book(trip, await site.addUser('rider', { routeId: null }))).body
        .code
    ).toBe('not_your_route');
    expect(
      (await book(trip, await site.addUser('rider', { active: false }))).body
        .code
    ).toBe('signed_out');
    expect(await seatsLeft(trip)).toBe(40);
  });

  test('a batch reports each trip on its own', async () => {
    const full = await site.addTrip(berlin('2027-01-13 05:00'), {
      capacity: 1,
    });
    await site.addBooking(full, site.manager);
    const trips = [
      full,
      await site.addTrip(berlin('2027-01-14 05:00')),
      await site.addTrip(berlin('2027-01-14 13:00')),
    ];

    const { items } = await ok(site.rider, bookingsApi.createMany, {
      body: {
        items: trips.map(trip => ({
          tripId: trip.id,
          stopId: trip.stops[0].id,
        })),
      },
    });
    expect(
      items.map(({ booking, refusal }) => booking?.status ?? refusal.code)
    ).toEqual(['trip_full', 'booked', 'already_booked']);
  });
});

describe('cancelling', () => {
  test('frees the seat, is safe to repeat, and allows booking again', async () => {
    const trip = await site.addTrip(berlin('2027-01-12 05:00'));
    const { body: booking } = await book(trip);

    const first = await cancel(booking);
    expect(first.body.status).toBe('cancelled');
    expect((await cancel(booking)).body).toEqual(first.body);
    expect(await seatsLeft(trip)).toBe(40);
    expect((await book(trip)).status).toBe(201);
  });

  test('closes at exactly 15 minutes', async () => {
    const booking = await site.addBooking(
      await site.addTrip(berlin('2027-01-12 05:00'))
    );
    clock.set(berlin('2027-01-12 04:45'));
    expect(await cancel(booking)).toMatchObject({
      status: 409,
      body: { message: 'Cancelling closes 15 minutes before departure' },
    });
    clock.advance(-1);
    expect((await cancel(booking)).status).toBe(200);
  });

  test('is not for another rider, nor after check-in', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'));
    const booking = await site.addBooking(trip, site.rider, {
      status: 'attended',
    });

    expect((await cancel(booking, site.manager)).status).toBe(404);
    expect((await cancel(booking)).body.code).toBe('booking_settled');
  });
});

describe('switching', () => {
  test('moves the seat and makes the booking the rider’s own', async () => {
    const early = await site.addTrip(berlin('2027-01-13 05:00'));
    const late = await site.addTrip(berlin('2027-01-13 13:00'));
    const booking = await site.addBooking(early, site.rider, {
      source: 'import',
    });

    const { body } = await change(booking, { tripId: late.id });
    expect(body).toMatchObject({
      id: booking.id,
      source: 'self',
      pickupAt: berlin('2027-01-13 13:18').toISOString(),
    });
    expect((await change(booking, { tripId: late.id })).body).toEqual(body);
    expect([await seatsLeft(early), await seatsLeft(late)]).toEqual([40, 39]);
  });

  test('reaches the list of the driver whom the rider leaves', async () => {
    const { body: booking } = await book(
      await site.addTrip(berlin('2027-01-13 05:00'))
    );
    const { id: driverId } = await site.addUser('driver');
    const later = await site.addTrip(berlin('2027-01-13 13:00'), { driverId });
    const { events } = await server.listen(site.driver);

    await change(booking, { tripId: later.id });
    await expect
      .poll(() => events)
      .toContainEqual({ name: 'trips:changed', data: null });
  });

  test('keeps the old seat when refused', async () => {
    const early = await site.addTrip(berlin('2027-01-13 05:00'));
    const full = await site.addTrip(berlin('2027-01-13 13:00'), {
      capacity: 1,
    });
    const night = await site.addTrip(berlin('2027-01-13 21:00'));
    const nextDay = await site.addTrip(berlin('2027-01-14 05:00'));
    await site.addBooking(full, site.manager);
    const booking = await site.addBooking(early);

    expect((await change(booking, { tripId: full.id })).body.message).toBe(
      'Trip full'
    );
    expect((await change(booking, { tripId: nextDay.id })).body.code).toBe(
      'not_movable'
    );
    clock.set(berlin('2027-01-13 04:50'));
    expect((await change(booking, { tripId: night.id })).body.code).toBe(
      'cancelling_closed'
    );
    expect((await ok(site.rider, bookingsApi.list)).items).toMatchObject([
      { tripId: early.id, status: 'booked' },
    ]);
  });

  test('a change of stop keeps the seat on a full trip, and makes it the rider’s own', async () => {
    const trip = await site.addTrip(berlin('2027-01-13 05:00'), {
      capacity: 1,
    });
    const booking = await site.addBooking(trip, site.rider, {
      source: 'import',
    });
    clock.set(berlin('2027-01-13 04:40'));

    expect(
      (await change(booking, { stopId: trip.stops[1].id })).body
    ).toMatchObject({
      source: 'self',
      stopName: 'Mill Lane',
      meetingPoint: null,
      pickupAt: berlin('2027-01-13 05:09').toISOString(),
    });
    expect(await seatsLeft(trip)).toBe(0);
  });
});
