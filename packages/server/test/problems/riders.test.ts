// Riders report problems, and leave a bus that has failed them.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { expect, test } from 'vitest';
import { at } from '../support/runningTrip';
import { startTestServer } from '../support/testServer';
import { badMorning } from './badMorning';

const server = await startTestServer();
const { ok, call, clock } = server;

test('an admin answers and closes a report, and its rider is told once', async () => {
  const { rider, admin, params, ...site } = await badMorning(server);
  const [other] = await site.addPassengers(1);
  await site.end();
  const { body: made } = await site.report(
    { kind: 'lost_item', note: 'A blue bag' },
    rider
  );
  expect(
    await site.listed({ view: 'to_answer', search: 'blue mei' })
  ).toMatchObject([
    { id: made.id, tripId: params.id, kind: 'lost_item', plate: 'KT 4821' },
  ]);

  const answer = body =>
    call(admin, adminProblemsApi.answer, { params: made, body });
  expect((await answer({ answer: ' ' })).status).toBe(400);
  const body = { answer: 'It is at the gatehouse', close: true };
  const [reply] = await Promise.all([answer(body), answer(body)]);
  expect(reply.body).toMatchObject({
    booking: { status: 'no_show' },
    driverNames: ['Tomas Berger'],
  });

  expect(await site.titles()).toEqual(['The transport desk has answered']);
  expect((await ok(rider, problemsApi.list, { params })).items).toMatchObject([
    { status: 'closed', answer: body.answer },
  ]);
  expect((await ok(other, problemsApi.list, { params })).items).toEqual([]);
  expect(await site.listed({ view: 'to_answer' })).toEqual([]);
  expect(await site.mailsBy('05:01')).toEqual([]);
});

test('a safety report is mailed without its rider, and the driver learns nothing', async () => {
  const { rider, driver, params, ...site } = await badMorning(server);
  const { events } = await server.listen(driver);
  await site.report({ kind: 'safety', note: 'He was texting' }, rider);
  await site.report({ kind: 'safety', note: 'He was texting' }, rider);

  const mails = await site.mailsBy('05:00');
  expect(mails).toMatchObject([
    { subject: expect.stringMatching(/^Safety report/) },
  ]);
  expect(mails[0].text).not.toMatch(/Mei|texting/);
  expect((await site.reportAt('05:10', site.stops[0])).problem).toBeNull();
  await expect
    .poll(() => events.map(({ name }) => name))
    .toEqual(['trip:position']);
  expect((await call(driver, problemsApi.list, { params })).status).toBe(403);
  expect(await site.inbox(driver)).toEqual([]);
});

test('each role has its own kinds, on its own trips, up to a limit', async () => {
  const { rider, manager, report } = await badMorning(server);
  expect((await report({ kind: 'broken_down' }, rider)).status).toBe(403);
  expect((await report({ kind: 'safety' })).status).toBe(403);
  expect((await report({ kind: 'safety' }, manager)).body.code).toBe(
    'not_booked'
  );

  for (let count = 0; count < 20; count++)
    await report({ kind: 'other', note: `${count}` }, rider);
  expect((await report({ kind: 'other' }, rider)).body.code).toBe(
    'too_many_reports'
  );
});

test('after a breakdown a rider can switch to a bus that can still pick them up', async () => {
  const site = await badMorning(server);
  const switchTo = async ({ id: tripId }) =>
    (
      await call(site.rider, bookingsApi.change, {
        params: site.booking,
        body: { tripId },
      })
    ).body;
  const [gone, next, broken] = await Promise.all(
    ['04:50', '05:20', '05:25'].map(time => site.addTrip(at(time)))
  );
  const full = await site.addTrip(at('05:22'), { capacity: 1 });
  await site.addBooking(full, site.manager);
  clock.set(at('05:21'));
  await site.report({ kind: 'delayed', minutes: 30 });
  expect((await switchTo(next)).code).toBe('cancelling_closed');

  await site.report({ kind: 'broken_down' });
  await site.report({ kind: 'broken_down' }, site.driver, broken);
  expect((await switchTo(gone)).code).toBe('bus_not_coming');
  await server.db.update('trips', gone.id, {
    status: 'started',
    driverId: (await site.addUser('driver')).id,
  });
  expect((await switchTo(gone)).code).toBe('pickup_passed');
  expect((await switchTo(broken)).code).toBe('bus_not_coming');
  expect((await switchTo(full)).code).toBe('trip_full');
  expect(await switchTo(next)).toMatchObject({
    tripId: next.id,
    problem: null,
  });
  expect(
    (await call(site.rider, bookingsApi.cancel, { params: site.booking }))
      .status
  ).toBe(409);
});

test('a seat can be given up once its bus is 10 minutes overdue, and rebooked if that is cancelled', async () => {
  const { manager, admin, ...site } = await badMorning(server);
  const late = await site.addTrip(at('05:00'));
  const params = await site.addBooking(late, manager);
  const other = await site.addUser('rider');
  await site.addBooking(late, other);

  clock.set(at('05:09:59'));
  expect((await call(manager, bookingsApi.cancel, { params })).status).toBe(
    409
  );
  clock.set(at('05:10'));
  expect((await ok(manager, bookingsApi.cancel, { params })).status).toBe(
    'cancelled'
  );

  await ok(admin, adminTripsApi.cancel, { params: late });
  const body = { tripId: site.trip.id, stopId: site.stops[2].id };
  expect((await ok(other, bookingsApi.create, { body })).status).toBe('booked');
  const stranger = await site.addUser('rider');
  expect((await call(stranger, bookingsApi.create, { body })).body.code).toBe(
    'booking_closed'
  );
});

test('a running bus is judged by where it is, not by its timetable', async () => {
  const site = await badMorning(server);
  const broken = await site.addTrip(at('05:05'));
  await site.report({ kind: 'broken_down' }, site.driver, broken);
  async function switchAt(stop) {
    const rider = await site.addUser('rider');
    const params = await site.addBooking(broken, rider, { stop });
    const body = { tripId: site.trip.id };
    return (await call(rider, bookingsApi.change, { params, body })).body;
  }
  await site.reportAt('05:06', site.stops[0]);
  await site.reportAt('05:07', { lat: 52.004, lng: 10.002 });
  expect((await switchAt(site.stops[0])).code).toBe('pickup_passed');
  await site.reportAt('05:25', { lat: 52.005, lng: 10.0025 });
  expect((await switchAt(site.stops[1])).tripId).toBe(site.trip.id);
});

const waysOff = {
  switches: ({ rider, booking }, { id: tripId }) =>
    call(rider, bookingsApi.change, { params: booking, body: { tripId } }),
  'is moved by the desk': ({ admin, booking }, { id: tripId }) =>
    call(admin, adminBookingsApi.move, {
      body: { bookingIds: [booking.id], tripId },
    }),
  'is let on': ({ rider }, params, driver) =>
    call(driver, boardingApi.letOn, { params, body: { riderId: rider.id } }),
};

test.each(Object.keys(waysOff))(
  'a rider on board a broken-down bus %s, and can still report on it',
  async way => {
    const site = await badMorning(server);
    const driver = await site.addUser('driver');
    const next = await site.addTrip(at('05:20'));
    await server.db.update('trips', next.id, { driverId: driver.id });
    await ok(driver, boardingApi.start, { params: next });
    await site.scan(await site.showCode());
    const leave = async () => (await waysOff[way](site, next, driver)).status;
    expect(await leave()).toBe(409);

    await site.report({ kind: 'broken_down' });
    const code = await ok(driver, boardingApi.qr, { params: next });
    expect((await site.scan(code)).body.details.cause).toBe('driver_asked');
    for (const status of await Promise.all([leave(), leave()]))
      expect(status).toBeLessThan(300);
    await site.scan(code);
    const rides = await site.history();
    expect(
      rides.toSorted((a, b) => a.status.localeCompare(b.status))
    ).toMatchObject([
      { id: site.booking.id, tripId: next.id, status: 'attended' },
      {
        tripId: site.trip.id,
        cancelCause: 'bus_failed',
        checkInMethod: 'scan',
      },
    ]);
    expect(await site.passengers()).toEqual([]);
    expect(
      (await site.report({ kind: 'lost_item' }, site.rider)).body.status
    ).toBe('open');
  }
);

test('a rider on board a trip that was cut short stays checked in until a switch succeeds', async () => {
  const site = await badMorning(server);
  await site.scan(await site.showCode());
  await site.end({ cutShort: true });
  const full = await site.addTrip(at('05:22'), { capacity: 1 });
  await site.addBooking(full, site.manager);
  expect((await waysOff.switches(site, full)).body.code).toBe('trip_full');
  expect(await site.history()).toMatchObject([{ status: 'attended' }]);

  const { body } = await waysOff.switches(
    site,
    await site.addTrip(at('05:20'))
  );
  expect(body).toMatchObject({
    status: 'booked',
    checkedInAt: null,
    checkInMethod: null,
  });
});

test('a rider whose broken-down bus is cancelled before it leaves can still take the next', async () => {
  const { manager, admin, ...site } = await badMorning(server);
  const broken = await site.addTrip(at('05:20'));
  await site.addBooking(broken, manager);
  const next = await site.addTrip(at('05:25'));
  await site.report({ kind: 'broken_down' }, site.driver, broken);
  await ok(admin, adminTripsApi.cancel, { params: broken });

  const body = { tripId: next.id, stopId: site.stops[0].id };
  expect((await call(manager, bookingsApi.create, { body })).status).toBe(201);
});

test.each([
  ['has yet to start', {}],
  ['started late', { status: 'started', startedAt: at('05:26') }],
] as const)(
  'a rider can switch to a bus that is past its time and %s',
  async (_, state) => {
    const { manager, ...site } = await badMorning(server);
    const booking = await site.addBooking(site.trip, manager, {
      stop: site.stops[0],
    });
    const { id: driverId } = await site.addUser('driver');
    const late = await site.addTrip(at('05:20'), { ...state, driverId });
    await site.report({ kind: 'broken_down' });
    clock.set(at('05:26'));
    const { body } = await waysOff.switches({ rider: manager, booking }, late);
    expect(body.tripId).toBe(late.id);
  }
);

test('the desk is offered other buses for those on board a broken-down one', async () => {
  const { admin, params, ...site } = await badMorning(server);
  const next = await site.addTrip(at('05:20'));
  await site.scan(await site.showCode());
  await site.report({ kind: 'broken_down' });
  const { items } = await ok(admin, adminTripsApi.alternatives, { params });
  expect(items).toMatchObject([
    { id: next.id, journeys: [{ stopId: site.booking.stopId }] },
  ]);
});
