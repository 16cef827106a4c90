// Which trips riders can be moved to, also when their own is cancelled.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { adminTripsApi as trips } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { beforeEach, expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso, openDesk } from '../trips/desk';

const server = await startTestServer();
const today = (time: string) => berlin(`2027-01-12 ${time}`);

let desk, trip, ana, ben;
beforeEach(async () => {
  desk = await openDesk(server);
  trip = await desk.addTrip(today('06:00'));
  [ana, ben] = await desk.seatRiders(trip, 'Ana', 'Ben');
});

const alternatives = async () =>
  (await desk.ok(trips.alternatives, {}, trip)).items;
const moveTo = ({ id: tripId }) =>
  desk.call(adminBookingsApi.move, { tripId, bookingIds: [ana.id, ben.id] });

test('a bus that has passed the stop is neither offered nor taken, but a late one is', async () => {
  const running = async (departs: string, started: string) =>
    desk.addTrip(today(departs), {
      status: 'started',
      startedAt: today(started),
      driverId: (await desk.addUser('driver')).id,
    });
  const gone = await running('02:10', '02:10');
  await desk.addTrip(today('02:00'));
  const late = await running('02:30', '02:50');
  const next = await desk.addTrip(today('07:00'));

  expect(await alternatives()).toMatchObject([
    { id: next.id },
    { id: late.id },
  ]);
  expect((await moveTo(gone)).body).toMatchObject({
    code: 'pickup_passed',
    message: expect.stringContaining('Ana and Ben'),
  });
  expect((await moveTo(late)).status).toBe(200);
});

test('another line comes with its stop and the distance to it, which a move then gives', async () => {
  const route = await desk.addRoute('Far line', 'to_work', [
    { name: 'Hilltop', lat: 52.31, lng: 10.03, offsetMin: 0 },
    { name: 'Plant gate 2', lat: 52.1, lng: 10.07, offsetMin: 40 },
  ]);
  const far = await desk.addTrip(today('06:05'), { route });

  const [{ journeys }] = await alternatives();
  expect(journeys).toMatchObject([
    {
      stopId: ana.stopId,
      pickupAt: iso('2027-01-12 06:05'),
      pickup: { name: 'Hilltop', metres: expect.closeTo(30_000, -3) },
      dropOff: { metres: 0 },
    },
  ]);
  expect((await moveTo(far)).body.items[0].stopName).toBe('Hilltop');
});

test('cancelling moves some riders in the same step, or does nothing', async () => {
  const van = await desk.addTrip(today('06:30'), { capacity: 1 });
  const cancel = (...seats) =>
    desk.call(trips.cancelMany, {
      tripIds: [trip.id],
      displaced: seats.map(({ id }) => ({ bookingId: id, toTripId: van.id })),
    });

  expect((await cancel(ana, ben)).body.code).toBe('trip_full');
  expect((await desk.tripNow(trip)).status).toBe('scheduled');

  expect((await cancel(ana)).body).toEqual({ cancelled: 1 });
  expect((await cancel(ana)).body).toEqual({ cancelled: 0 });
  expect(await desk.toldTo(ana.rider)).toMatchObject([
    { kind: 'trip_changed' },
  ]);
  expect(await desk.toldTo(ben.rider)).toMatchObject([
    { kind: 'trip_cancelled' },
  ]);
  const { items } = await desk.ok(activityApi.list, { search: 'Cancelled' });
  expect(items[0].summary).toMatch(/and the seats of Ben$/);
});

test('the riders of a cancelled trip are rebooked together, once', async () => {
  const next = await desk.addTrip(today('07:00'));
  await desk.ok(trips.cancel, undefined, trip);
  expect(await alternatives()).toMatchObject([
    { journeys: [{ stopId: ana.stopId }] },
  ]);
  const tomorrow = await desk.addTrip(berlin('2027-01-13 06:00'));
  expect((await moveTo(tomorrow)).body.code).toBe('not_movable');

  await moveTo(next);
  const seat = { tripId: next.id, status: 'booked', stopName: 'Market Square' };
  expect((await moveTo(next)).body.items).toMatchObject([seat, seat]);
  expect(await desk.toldTo(ana.rider)).toHaveLength(2);
  expect((await desk.ok(trips.get, {}, trip)).passengers).toMatchObject([
    { rebooked: true },
    { rebooked: true },
  ]);
});

test('a rider who is moved to another line hears of its meeting point', async () => {
  const [, , market, , plant] = desk.toWork.stops.map(
    ({ name, lat, lng, offsetMin }) => ({ name, lat, lng, offsetMin })
  );
  const route = await desk.addRoute('South line', 'to_work', [
    { ...market, meetingPoint: 'By the fountain' },
    plant,
  ]);
  await moveTo(await desk.addTrip(today('06:00'), { route }));
  const [{ payload }] = await desk.toldTo(ana.rider);
  expect(payload.changes).toEqual([
    { field: 'meetingPoint', from: ana.meetingPoint, to: 'By the fountain' },
  ]);
});

test('a seat that a colleague has moved meanwhile is neither released nor moved on', async () => {
  const next = await desk.addTrip(today('07:00'));
  const later = await desk.addTrip(today('08:00'));
  const seen = { bookingIds: [ana.id, ben.id], fromTripIds: [trip.id] };
  const move = { ...seen, bookingIds: [ana.id], tripId: next.id };
  await desk.ok(adminBookingsApi.move, move);
  // Its own repeat is no such change.
  await desk.ok(adminBookingsApi.move, move);

  for (const { body } of [
    await desk.call(adminBookingsApi.release, seen),
    await desk.call(adminBookingsApi.move, { ...seen, tripId: later.id }),
  ])
    expect(body).toMatchObject({
      code: 'seat_moved',
      message: expect.stringMatching(/moved Ana to .*07:00/),
    });
  expect([await desk.seatNow(ana), await desk.seatNow(ben)]).toMatchObject([
    { status: 'booked', tripId: next.id },
    { status: 'booked', tripId: trip.id },
  ]);
});

test('Today keeps a trip that was cut short for a while, until its riders have other seats', async () => {
  const next = await desk.addTrip(today('07:00'));
  const flagged = async () => (await desk.ok(todayApi.get)).cutShort;
  const move = ({ id }) =>
    desk.ok(adminBookingsApi.move, { tripId: next.id, bookingIds: [id] });
  server.clock.set(today('06:00'));
  await desk.ok(boardingApi.start, undefined, trip);
  await desk.ok(boardingApi.end, { cutShort: true }, trip);
  await move(ana);
  expect(await flagged()).toMatchObject([{ id: trip.id, riders: 1 }]);

  server.clock.set(today('09:01'));
  expect(await flagged()).toEqual([]);
  server.clock.set(today('06:10'));
  await move(ben);
  expect(await flagged()).toEqual([]);
});
