// Waiting for a seat on a full trip.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { adminWaitlistApi } from '@shiftline/shared/contracts/admin/waitlist';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { beforeEach, expect, test } from 'vitest';
import {
  BY_RIDER,
  placeBookings,
} from '../../src/services/bookings/placeBookings';
import { inTransaction } from '../../src/services/context';
import { addAbsence } from '../../src/services/people/absences';
import { endOverdueWaits } from '../../src/services/waitlist/fillSeats';
import { berlin, createSite } from '../support/site';
import { START, startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, call, ctx } = server;
let site, full, later, seat, first, second;

const choice = ({ id, stops }) => ({ tripId: id, stopId: stops[2].id });
const join = (rider, trip = full, fields = {}) =>
  call(rider, waitlistApi.join, { body: { ...choice(trip), ...fields } });
const itemsOf = async (user, endpoint, input?) =>
  (await ok(user, endpoint, input)).items;
const placesOf = async rider =>
  (await itemsOf(rider, waitlistApi.list)).map(({ place }) => place);
const tripsOf = async rider =>
  (await itemsOf(rider, bookingsApi.list))
    .filter(({ status }) => status === 'booked')
    .map(({ tripId }) => tripId);
const noticesOf = rider => itemsOf(rider, notificationsApi.list);
const cancel = () => ok(site.rider, bookingsApi.cancel, { params: seat });
const asAdmin = (endpoint, params, body?) =>
  ok(site.admin, endpoint, { params, body });
const sendAway = ({ id }) =>
  addAbsence(ctx, site.admin, id, {
    fromDate: full.shiftDate,
    untilDate: full.shiftDate,
  });

beforeEach(async () => {
  server.clock.set(START);
  site = await createSite(server);
  full = await site.addTrip(berlin('2027-01-14 05:00'), { capacity: 1 });
  later = await site.addTrip(berlin('2027-01-14 05:10'), { capacity: 1 });
  seat = await site.addBooking(full);
  [first, second] = [await site.addUser('rider'), await site.addUser('rider')];
  await join(first);
  await join(second);
});

test('a wait holds no seat, and a repeat keeps its place', async () => {
  const stopId = full.stops[1].id;
  expect(await join(first, full, { stopId })).toMatchObject({
    status: 201,
    body: {
      tripId: full.id,
      place: 1,
      stopId,
      until: berlin('2027-01-14 04:30').toISOString(),
    },
  });
  expect(await placesOf(second)).toEqual([2]);
  expect(await ok(first, tripsApi.get, { params: full })).toMatchObject({
    seatsTaken: 1,
    waiting: 2,
  });
});

test('whoever leaves and comes back goes to the end', async () => {
  const { body: params } = await join(first);
  await ok(first, waitlistApi.leave, { params });
  await ok(first, waitlistApi.leave, { params });
  expect(await placesOf(second)).toEqual([1]);
  expect((await join(first)).body.place).toBe(2);
});

test('only a seat that could otherwise be booked can be waited for', async () => {
  const codeOf = async (...input) => (await join(...input)).body.code;
  expect(await codeOf(first, later)).toBe('trip_not_full');
  expect(await codeOf(site.rider)).toBe('already_seated');
  expect(await codeOf(await site.addUser('rider', { routeId: null }))).toBe(
    'not_your_route'
  );
  expect(await codeOf(first, full, { stopId: full.stops[4].id })).toBe(
    'invalid'
  );
  expect(await codeOf(first, full, { until: START.toISOString() })).toBe(
    'invalid'
  );
  server.clock.set(berlin('2027-01-14 04:30'));
  expect(await codeOf(site.manager)).toBe('booking_closed');
  expect(await tripsOf(first)).toEqual([]);
});

test.for(
  Object.entries({
    'a cancellation': cancel,
    'a switch': () =>
      ok(site.rider, bookingsApi.change, { params: seat, body: choice(later) }),
    'an admin’s move': () =>
      asAdmin(
        adminBookingsApi.move,
        {},
        { bookingIds: [seat.id], tripId: later.id }
      ),
    'an admin’s release': () =>
      asAdmin(adminBookingsApi.release, {}, { bookingIds: [seat.id] }),
    'an absence': () => sendAway(site.rider),
    'a deactivation': () =>
      asAdmin(usersApi.update, site.rider, { active: false }),
    'a bigger bus': async () =>
      asAdmin(adminTripsApi.update, full, {
        vehicleId: (await site.addVehicle(2)).id,
      }),
    'more seats in its bus': () =>
      asAdmin(vehiclesApi.update, { id: full.vehicleId }, { capacity: 2 }),
  })
)('after %s the first in line has the seat, and is told', async ([, free]) => {
  await free();
  expect(await tripsOf(first)).toEqual([full.id]);
  expect(await noticesOf(first)).toMatchObject([
    { kind: 'trip_assigned', title: 'A seat freed up, and it’s yours' },
  ]);
  expect([await placesOf(first), await placesOf(second)]).toEqual([[], [1]]);
});

test('a fallback seat is swapped only then, and goes to its own line', async () => {
  await ok(first, bookingsApi.create, { body: choice(later) });
  await join(second, later);
  const { body: params } = await join(first);
  expect(await tripsOf(first)).toEqual([later.id]);

  await cancel();
  expect([await tripsOf(first), await tripsOf(second)]).toEqual([
    [full.id],
    [later.id],
  ]);
  expect((await noticesOf(first))[0].body).toMatch(/in place of your .*05:28/);
  expect(await placesOf(second)).toEqual([]);
  expect((await call(first, waitlistApi.leave, { params })).body.code).toBe(
    'already_seated'
  );
});

test('a seat freed earlier in the same round can’t be taken past the line', async () => {
  const requests = [
    { ...choice(later), riderId: site.rider.id, replaces: seat.id },
    { ...choice(full), riderId: site.manager.id },
  ];
  expect(
    await inTransaction(ctx, tx =>
      placeBookings(tx, site.admin, requests, BY_RIDER)
    )
  ).toMatchObject([{ outcome: 'moved' }, { code: 'trip_full' }]);
  expect(await tripsOf(first)).toEqual([full.id]);
});

test.for(
  Object.entries({
    'books another shift': async () =>
      ok(first, bookingsApi.create, {
        body: choice(await site.addTrip(berlin('2027-01-14 13:00'))),
      }),
    'is away': () => sendAway(first),
    'is deactivated': () => asAdmin(usersApi.update, first, { active: false }),
    'loses their route': () =>
      asAdmin(usersApi.update, first, { routeId: null }),
  })
)('someone who %s leaves the line', async ([, change]) => {
  await change();
  expect(await placesOf(second)).toEqual([1]);
  await cancel();
  expect(await tripsOf(second)).toEqual([full.id]);
});

test('nobody is booked after the end that they chose, even before the sweep', async () => {
  const until = berlin('2027-01-13 21:18');
  await join(first, full, { until: until.toISOString() });
  server.clock.set(until);
  await cancel();
  expect([await tripsOf(first), await tripsOf(second)]).toEqual([
    [],
    [full.id],
  ]);
  expect(await noticesOf(first)).toMatchObject([
    { title: 'No seat from the waiting list' },
  ]);
});

test('a wait that runs out is told once, and admins see who got no seat', async () => {
  const listed = status =>
    itemsOf(site.admin, adminWaitlistApi.list, { query: { status } });
  await ok(first, bookingsApi.create, { body: choice(later) });
  expect(await listed('waiting')).toMatchObject([{ place: 1 }, { place: 2 }]);

  server.clock.set(berlin('2027-01-14 04:30'));
  await endOverdueWaits(ctx);
  await endOverdueWaits(ctx);
  expect(await noticesOf(first)).toMatchObject([
    { body: expect.stringContaining('You keep your seat') },
  ]);
  expect(await noticesOf(second)).toMatchObject([
    { body: expect.stringContaining('Find another bus') },
  ]);
  expect(await listed('missed')).toMatchObject([
    { riderId: first.id, otherSeatAt: later.departAt.toISOString() },
    { riderId: second.id, otherSeatAt: null },
  ]);
});

test('those in line hear of a bus added for their shift, and keep their places', async () => {
  const crew = { driverId: site.driver.id, vehicleId: site.vehicle.id };
  const addBus = time => {
    const departAt = berlin(`2027-01-14 ${time}`).toISOString();
    const body = { ...crew, routeId: site.toWork.id, departAt };
    return asAdmin(adminTripsApi.create, {}, body);
  };
  await addBus('13:00');
  expect(await noticesOf(first)).toEqual([]);

  const added = await addBus('04:00');
  expect(await noticesOf(second)).toMatchObject([
    {
      title: 'Another bus has been added',
      body: expect.stringContaining('Thu 14 Jan at 04:18'),
      payload: { tripId: added.id },
    },
  ]);
  expect([await tripsOf(second), await placesOf(second)]).toEqual([[], [2]]);
});

test('those in line hear that the trip is cancelled', async () => {
  expect(
    await asAdmin(adminTripsApi.previewCancel, {}, { tripIds: [full.id] })
  ).toMatchObject({ seats: { lost: 1 }, riders: { people: 3 } });
  await asAdmin(adminTripsApi.cancel, full);
  expect([await tripsOf(first), await placesOf(first)]).toEqual([[], []]);
  expect((await noticesOf(second))[0].body).toContain('was cancelled');
});
