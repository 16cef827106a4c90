// An admin books, moves and releases riders' seats.

import { adminBookingsApi as seats } from '@shiftline/shared/contracts/admin/bookings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { beforeEach, expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from '../trips/desk';

const server = await startTestServer();
const EARLY = berlin('2027-01-13 05:00');

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

const book = (trip, rider = desk.rider) =>
  desk.call(seats.create, {
    tripId: trip.id,
    riderId: rider.id,
    stopId: trip.stops[2].id,
  });
const move = (trip, ...bookings) =>
  desk.call(seats.move, {
    tripId: trip.id,
    bookingIds: bookings.map(({ id }) => id),
  });
const release = ({ id }) => desk.call(seats.release, { bookingIds: [id] });

test('an admin books past the cut-off and the window, and the rider is told once', async () => {
  const soon = await desk.addTrip(berlin('2027-01-12 03:05'));
  const first = await book(soon);

  expect(first.body).toMatchObject({
    source: 'admin',
    pickupAt: berlin('2027-01-12 03:23').toISOString(),
  });
  expect((await book(soon)).body.id).toBe(first.body.id);
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { kind: 'trip_assigned' },
  ]);
  expect(
    (await book(await desk.addTrip(berlin('2027-02-05 05:00')))).status
  ).toBe(201);
});

test('seats, the double-booking rule and the trip’s end still bind', async () => {
  const van = await desk.addTrip(EARLY, { capacity: 1 });
  await book(van);

  expect((await book(van, desk.manager)).body.message).toBe('Trip full');
  expect(
    (await book(await desk.addTrip(berlin('2027-01-13 13:00')))).body.code
  ).toBe('already_booked');
  expect(
    (await book(await desk.addTrip(berlin('2027-01-11 05:00')))).body.code
  ).toBe('trip_over');
});

test('a move to another route finds the twins of both stops', async () => {
  const [gate, , market] = desk.toHome.stops;
  const express = await desk.addRoute('Express', 'to_home', [
    {
      name: 'Plant gate 1',
      lat: gate.lat,
      lng: gate.lng + 0.001,
      offsetMin: 0,
    },
    {
      name: 'Old Town',
      lat: market.lat + 0.001,
      lng: market.lng,
      offsetMin: 15,
    },
    { name: 'Harbour', lat: 51.9, lng: 10, offsetMin: 30 },
  ]);
  const trip = await desk.addTrip(berlin('2027-01-13 14:15'), {
    route: desk.toHome,
  });
  const target = await desk.addTrip(berlin('2027-01-13 14:30'), {
    route: express,
  });
  await desk.addTrip(berlin('2027-01-14 14:30'), { route: express });
  await desk.addTrip(berlin('2027-01-13 14:30'));
  const seat = await desk.addBooking(trip, desk.rider, {
    dropOffStopId: market.id,
  });

  expect(
    (await desk.ok(adminTripsApi.alternatives, {}, trip)).items
  ).toMatchObject([{ id: target.id }]);
  await move(target, seat);
  expect((await move(target, seat)).body.items).toMatchObject([
    {
      id: seat.id,
      tripId: target.id,
      stopName: 'Plant gate 1',
      destinationName: 'Old Town',
    },
  ]);
  const [notice, ...more] = await desk.toldTo(desk.rider);
  expect(notice.payload.changes.map(({ field }) => field)).toEqual([
    'pickupAt',
    'stop',
    'dropOff',
  ]);
  expect(more).toEqual([]);
});

test('a refused move leaves every rider where they were', async () => {
  const trip = await desk.addTrip(EARLY);
  const riders = await desk.seatRiders(trip, 'Ana', 'Ben');

  expect(
    (await move(await desk.addTrip(EARLY, { capacity: 1 }), ...riders)).body
      .code
  ).toBe('trip_full');
  expect(
    (await move(await desk.addTrip(berlin('2027-01-14 05:00')), ...riders)).body
      .message
  ).toMatch(/^Ana and Ben can’t be moved/);
  expect(await desk.tripNow(trip)).toMatchObject({ seatsTaken: 2 });
});

test('two admins swap riders between two trips at once', async () => {
  const [one, two] = await Promise.all([
    desk.addTrip(EARLY),
    desk.addTrip(EARLY),
  ]);
  const [ana] = await desk.seatRiders(one, 'Ana');
  const [ben] = await desk.seatRiders(two, 'Ben');

  const replies = await Promise.all([move(two, ana), move(one, ben)]);
  expect(replies.map(({ body }) => body.items[0].tripId)).toEqual([
    two.id,
    one.id,
  ]);
});

test('after a breakdown the waiting are released, but not those on board', async () => {
  const trip = await desk.addTrip(EARLY, { status: 'started' });
  const waiting = await desk.addBooking(trip);
  const onBoard = await desk.addBooking(trip, desk.manager, {
    status: 'attended',
  });

  await release(waiting);
  expect((await release(waiting)).body.items).toMatchObject([
    { status: 'cancelled' },
  ]);
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { kind: 'trip_cancelled', payload: { tripRuns: true } },
  ]);
  expect((await release(onBoard)).body.message).toContain('Nadia Haddad');
});

test('another organisation’s trips, riders and seats are not found', async () => {
  const other = await openDesk(server);
  const [own, foreign] = await Promise.all([
    desk.addTrip(EARLY),
    other.addTrip(EARLY),
  ]);
  const foreignSeat = await other.addBooking(foreign);

  const replies = await Promise.all([
    book(foreign),
    book(own, other.rider),
    move(own, foreignSeat),
    move(foreign, await desk.addBooking(own, desk.manager)),
    release(foreignSeat),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([
    404, 404, 404, 404, 404,
  ]);
});
