// A driver lets on riders who haven't booked their bus.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { expect, test } from 'vitest';
import { at, runningTrip } from '../support/runningTrip';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, db, call, ok } = server;
const refusal = code => ({ status: 409, body: { code } });
const seatsOf = async rider => (await ok(rider, bookingsApi.list)).items;
const noticesOf = async rider =>
  (await ok(rider, notificationsApi.list)).items.map(({ kind }) => kind);

async function busAtStop() {
  const ride = await runningTrip(server);
  const { driver, params } = ride;
  return {
    ...ride,
    jonas: await ride.addUser('rider', { fullName: 'Jonas Weber' }),
    turnUp: async rider => (await ride.scan(await ride.showCode(), rider)).body,
    asking: async () =>
      (await ok(driver, boardingApi.walkOns, { params })).items,
    letOn: rider =>
      call(driver, boardingApi.letOn, { params, body: { riderId: rider.id } }),
    find: name =>
      call(driver, boardingApi.findRiders, { params, query: { name } }),
  };
}

test('a refused scan asks the driver, and Let on seats the rider where the bus is', async () => {
  const { jonas, turnUp, asking, letOn, reportAt, stops } = await busAtStop();
  await reportAt('05:09', stops[0]);
  await reportAt('05:19', stops[1]);
  await reportAt('05:19:10', stops[1]);
  expect(await turnUp(jonas)).toMatchObject({
    message: 'Not booked on this bus',
    details: { cause: 'driver_asked' },
  });
  await turnUp(jonas);
  expect(await seatsOf(jonas)).toEqual([]);
  expect(await asking()).toMatchObject([{ fullName: 'Jonas Weber' }]);

  const [first, second] = await Promise.all([letOn(jonas), letOn(jonas)]);
  expect(second.body).toEqual(first.body);
  expect(await seatsOf(jonas)).toMatchObject([
    {
      id: first.body.bookingId,
      status: 'attended',
      source: 'walk_on',
      stopName: 'Mill Lane',
    },
  ]);
  expect(await asking()).toEqual([]);
});

test('the question goes with Not now or after five minutes, and an old code asks none', async () => {
  const { jonas, turnUp, asking, driver, params, scan, showCode } =
    await busAtStop();
  const old = await showCode();
  await turnUp(jonas);
  await ok(driver, boardingApi.declineWalkOn, {
    params: { ...params, riderId: jonas.id },
  });
  expect(await asking()).toEqual([]);

  await turnUp(jonas);
  expect(await asking()).toHaveLength(1);
  clock.set(at('05:05'));
  await scan(old, jonas);
  expect(await asking()).toEqual([]);
});

test('a seat on another bus moves, its rider is told, and an undo puts it back', async () => {
  const ride = await busAtStop();
  const { jonas, trip } = ride;
  const later = await ride.addTrip(at('05:40'));
  const { id, stopId } = await ride.addBooking(later, jonas);
  expect((await ride.find('web')).body.items).toMatchObject([
    {
      bookedRouteName: 'North line',
      bookedDepartAt: at('05:40').toISOString(),
    },
  ]);

  await ride.letOn(jonas);
  expect(await seatsOf(jonas)).toMatchObject([
    { id, tripId: trip.id, status: 'attended' },
  ]);
  expect(await db.findOneBy('trips', { id: later.id })).toMatchObject({
    seatsTaken: 0,
  });
  expect(await noticesOf(jonas)).toEqual(['trip_assigned']);

  await ride.tick(ride.driver, { onBoard: false }, id);
  expect(await seatsOf(jonas)).toMatchObject([
    { id, stopId, tripId: later.id, status: 'booked', source: 'self' },
  ]);
});

test('someone let on by mistake doesn’t become a no-show', async () => {
  const { jonas, letOn, tick, driver, end } = await busAtStop();
  await tick(driver, { onBoard: false }, (await letOn(jonas)).body.bookingId);
  await end();
  expect(await seatsOf(jonas)).toMatchObject([
    { status: 'cancelled', cancelCause: 'driver' },
  ]);
  expect(await letOn(jonas)).toMatchObject(refusal('trip_over'));
});

const placesOf = async rider =>
  (await ok(rider, waitlistApi.list)).items.map(({ place }) => place);

/** A full bus, with Jonas first in line and someone else behind him. */
async function waitFor(time, { addTrip, addUser, addBooking, trip, jonas }) {
  const { shiftDate } = trip;
  const full = await addTrip(at(time), { capacity: 1, shiftDate });
  const { stopId } = await addBooking(full, await addUser('rider'));
  const second = await addUser('rider');
  for (const rider of [jonas, second])
    await ok(rider, waitlistApi.join, { body: { tripId: full.id, stopId } });
  return second;
}

test.each(['before', 'after'])(
  'an undo %s End gives a waiting rider their place in line back',
  async when => {
    const ride = await busAtStop();
    const second = await waitFor('13:10', ride);
    const { bookingId } = (await ride.letOn(ride.jonas)).body;
    expect(await placesOf(ride.jonas)).toEqual([]);
    expect(await placesOf(second)).toEqual([1]);

    if (when === 'after') await ride.end();
    const undo = { onBoard: false, at: clock.now() };
    await ride.tick(ride.driver, undo, bookingId);
    expect(await placesOf(ride.jonas)).toEqual([1]);
    expect(await placesOf(second)).toEqual([2]);
  }
);

test('a seat that an undo puts back ends no wait', async () => {
  const ride = await busAtStop();
  const { shiftDate } = ride.trip;
  const late = await ride.addTrip(at('13:10'), { shiftDate });
  const { id } = await ride.addBooking(late, ride.jonas);
  await waitFor('06:30', ride);
  await ride.letOn(ride.jonas);
  await ride.tick(ride.driver, { onBoard: false }, id);
  expect(await seatsOf(ride.jonas)).toMatchObject([{ id, tripId: late.id }]);
  expect(await placesOf(ride.jonas)).toEqual([1]);
});

test('the last seat goes to one of several, and the next rider reads that the bus is full', async () => {
  const { trip, addUser, letOn, turnUp, jonas } = await busAtStop();
  await db.update('trips', trip.id, { capacity: 2 });
  const riders = await Promise.all([1, 2, 3, 4].map(() => addUser('rider')));
  const replies = await Promise.all(riders.map(letOn));
  expect(replies.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'attended',
    ...Array(3).fill('trip_full'),
  ]);
  expect((await turnUp(jonas)).details).toEqual({ cause: 'bus_full' });
});

test('a name finds only this route’s riders without a seat; others have to scan', async () => {
  const { addRoute, addUser, toHome, find, letOn, turnUp } = await busAtStop();
  const { id: routeId } = await addRoute('South line', 'to_work');
  const stranger = await addUser('rider', { fullName: 'Ana South', routeId });
  await addUser('rider', { fullName: 'Ana Left', active: false });
  await addUser('rider', { fullName: 'Ana Home', routeId: toHome.id });

  const { items } = (await find('NA')).body;
  expect(items.map(({ fullName }) => fullName)).toEqual([
    'Ana Home',
    'Jonas Weber',
    'Nadia Haddad',
  ]);
  expect((await find('%')).body.items).toEqual([]);
  expect(await letOn(stranger)).toMatchObject(refusal('scan_first'));
  await turnUp(stranger);
  expect((await letOn(stranger)).status).toBe(201);
});

test('going home, a walk-on gets off at their home stop', async () => {
  const { end, addTrip, toHome, driver, rider } = await busAtStop();
  await end();
  const params = { id: (await addTrip(at('05:15'), { route: toHome })).id };
  await ok(driver, boardingApi.start, { params });
  expect(
    await ok(driver, boardingApi.letOn, { params, body: { riderId: rider.id } })
  ).toMatchObject({
    stopId: toHome.stops[0].id,
    dropOffStopId: toHome.stops[2].id,
  });
});

test('Let on doesn’t overrule an admin', async () => {
  const { tick, admin, rider, letOn } = await busAtStop();
  await tick(admin, { onBoard: false });
  expect(await letOn(rider)).toMatchObject(refusal('admin_decided'));
});

test('an organisation can turn walk-ons off', async () => {
  const { admin, jonas, turnUp, asking, letOn, find } = await busAtStop();
  await ok(admin, settingsApi.update, { body: { allowWalkOns: false } });

  expect(await turnUp(jonas)).toEqual({
    code: 'not_booked',
    message: 'Not booked on this bus',
  });
  expect(await asking()).toEqual([]);
  expect(await letOn(jonas)).toMatchObject(refusal('walk_ons_off'));
  expect(await find('Jonas')).toMatchObject(refusal('walk_ons_off'));
});
