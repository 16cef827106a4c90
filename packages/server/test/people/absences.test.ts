// Days away: the seats that they release, and who can still book.

import {
  absencesApi,
  adminAbsencesApi,
} from '@shiftline/shared/contracts/absences';
import { adminWaitlistApi } from '@shiftline/shared/contracts/admin/waitlist';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { beforeEach, expect, test } from 'vitest';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { openPlant } from '../roster/plant';
import { importingSite, shift } from '../sheets/importing';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from '../trips/desk';

const server = await startTestServer();
const WEEK = { fromDate: '2027-01-12', untilDate: '2027-01-15' };

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

const seatAt = async (time: string, route = desk.toWork) =>
  desk.addBooking(await desk.addTrip(berlin(time), { route }));
const idsIn = seats => seats.map(({ id }) => id).sort();
const inbox = async () =>
  (await server.ok(desk.rider, notificationsApi.list)).items;

test('an admin releases the seats of those shift dates with one notice, however often it is sent', async () => {
  const lastNightsSeat = await seatAt('2027-01-12 06:15', desk.toHome);
  const nextWeeksSeat = await seatAt('2027-01-18 05:00');
  const during = [
    await seatAt('2027-01-12 03:05'),
    await seatAt('2027-01-15 21:00'),
    await seatAt('2027-01-16 06:15', desk.toHome),
  ];

  const absence = await desk.ok(adminAbsencesApi.create, WEEK, desk.rider);
  expect(absence).toMatchObject({ ...WEEK, kept: [] });
  expect(idsIn(absence.released)).toEqual(idsIn(during));
  expect(await desk.ok(adminAbsencesApi.create, WEEK, desk.rider)).toEqual(
    absence
  );

  for (const seat of [lastNightsSeat, nextWeeksSeat])
    expect(await desk.seatNow(seat)).toMatchObject({ status: 'booked' });
  expect(await inbox()).toMatchObject([
    {
      kind: 'trip_cancelled',
      title: 'You’re marked as away',
      body: expect.stringContaining(
        'Tue 12 Jan to Fri 15 Jan\n3 seats were released'
      ),
    },
  ]);
});

test('a rider with no seats is told too, and a driver can’t be away', async () => {
  await desk.ok(adminAbsencesApi.create, WEEK, desk.rider);
  expect(await inbox()).toMatchObject([
    { kind: 'announcement', title: 'You’re marked as away' },
  ]);
  const { body } = await desk.call(adminAbsencesApi.create, WEEK, desk.driver);
  expect(body.code).toBe('not_a_rider');
});

test('a rider’s own absence keeps and names the seat that is past the cut-off', async () => {
  const [soon, later] = [
    await seatAt('2027-01-12 03:10'),
    await seatAt('2027-01-13 05:00'),
  ];
  expect(
    await server.ok(desk.rider, absencesApi.create, { body: WEEK })
  ).toMatchObject({
    released: [{ id: later.id, status: 'cancelled' }],
    kept: [{ id: soon.id, status: 'booked' }],
  });
  expect(await inbox()).toEqual([]);
});

test('yesterday’s absence is listed until its night shift is over', async () => {
  const body = { fromDate: '2027-01-11', untilDate: '2027-01-11' };
  await server.ok(desk.rider, absencesApi.create, { body });
  const listed = async () =>
    (await server.ok(desk.rider, absencesApi.list)).items;
  expect(await listed()).toMatchObject([body]);
  server.clock.advance(10 * 3_600_000);
  expect(await listed()).toEqual([]);
});

test('the usual week leaves those days out, but the rider can still book one', async () => {
  await seatAt('2027-01-06 05:00');
  const { tripId, stopId } = await seatAt('2027-01-13 05:00');
  const usual = async () =>
    (await server.ok(desk.rider, bookingsApi.usualWeek)).items;

  const params = await server.ok(desk.rider, absencesApi.create, {
    body: WEEK,
  });
  expect(await usual()).toEqual([]);
  await server.ok(desk.rider, absencesApi.end, { params });
  expect(await usual()).toMatchObject([{ trip: { id: tripId } }]);

  await server.ok(desk.rider, absencesApi.create, { body: WEEK });
  const seat = await server.ok(desk.rider, bookingsApi.create, {
    body: { tripId, stopId },
  });
  expect(seat.status).toBe('booked');
});

test('no import books them, even one previewed earlier, until the absence is ended', async () => {
  const site = await importingSite(server);
  const { admin, rider } = site;
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')), rider, {
    source: 'import',
  });
  await site.addTrip(berlin('2027-01-14 05:00'));
  const preview = () =>
    site.preview(shift(rider, '2027-01-13'), shift(rider, '2027-01-14'));
  async function seatsAfter(params) {
    await server.call(admin, importsApi.confirm, { params });
    return server.db.countBy('bookings', {
      riderId: rider.id,
      status: 'booked',
    });
  }

  const earlier = await preview();
  const absence = await server.ok(rider, absencesApi.create, { body: WEEK });
  expect(await seatsAfter(earlier)).toBe(0);
  expect(await seatsAfter(await preview())).toBe(0);

  await server.ok(admin, adminAbsencesApi.end, { params: absence });
  expect(await seatsAfter(await preview())).toBe(2);
});

test('the roster leaves those days unbooked, and books them once the absence is ended', async () => {
  const plant = await openPlant(server);
  const rider = await plant.addRider();
  await plant.roster('EN', rider);
  const absence = await plant.ok(
    adminAbsencesApi.create,
    { fromDate: '2027-01-19', untilDate: '2027-01-20' },
    rider
  );
  await plant.roster('ELL', rider);
  expect(await plant.seatsOf(rider)).toEqual(['Mon 05:18', 'Mon 14:15']);

  await plant.ok(adminAbsencesApi.end, undefined, absence);
  expect(await plant.seatsOf(rider)).toHaveLength(6);
});

test('someone away leaves the waiting list, and a seat of theirs goes to the next in line', async () => {
  const trip = await desk.addTrip(berlin('2027-01-14 05:00'), { capacity: 1 });
  const { tripId, stopId } = await desk.addBooking(trip);
  const [first, second] = [await desk.addUser('rider'), desk.manager];
  for (const rider of [first, second])
    await server.ok(rider, waitlistApi.join, { body: { tripId, stopId } });
  expect(
    await desk.ok(adminWaitlistApi.list, { riderId: second.id })
  ).toMatchObject({ items: [{ place: 2 }] });

  for (const rider of [first, desk.rider])
    await desk.ok(adminAbsencesApi.create, WEEK, rider);
  expect((await server.ok(first, waitlistApi.list)).items).toEqual([]);
  expect(
    await server.db.findBy('bookings', { tripId, status: 'booked' })
  ).toMatchObject([{ riderId: second.id }]);
});
