// However a rostered rider comes to lack a seat, they hear of it.

import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { closuresApi } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { sweepRosters } from '../../src/services/roster/followChanges';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso } from '../trips/desk';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();
const dates = { fromDate: MONDAY, untilDate: MONDAY };
const BOTH_CANCELLED = ['trip_cancelled', 'trip_cancelled'];

let plant;
beforeEach(async () => {
  plant = await openPlant(server, 1);
});

/** The state of each leg that the action's roster notices give. */
async function toldBy(action: () => Promise<unknown>, rider = plant.rider) {
  server.clock.advance(1000);
  const { length } = await plant.noticesOf(rider);
  await action();
  const all = await plant.noticesOf(rider);
  return all
    .slice(0, all.length - length)
    .flatMap(({ payload }) => payload.roster ?? [])
    .flatMap(({ legs }) => legs.map(({ state }) => state));
}

const closeMonday = () =>
  plant.ok(closuresApi.create, { ...dates, name: 'Snow' });

/** Returns what ends the absence. */
async function goAway() {
  server.clock.advance(1000);
  const absence = await plant.ok(adminAbsencesApi.create, dates, plant.rider);
  return () => plant.ok(adminAbsencesApi.end, undefined, absence);
}

async function cancelOwnSeats() {
  const seats = await plant.bookingsOf();
  for (const params of seats)
    await server.ok(plant.rider, bookingsApi.cancel, { params });
  return seats;
}

const putOffEarlyBus = async () =>
  plant.ok(
    adminTripsApi.update,
    { departAt: iso(`${MONDAY} 05:20`) },
    await plant.tripAt(`${MONDAY} 05:00`)
  );

const gapsOnRoster = async () =>
  (await plant.ok(rosterApi.summary, { from: MONDAY })).gaps;

test('the bus on which they won a seat by waiting is put off past their shift’s start', async () => {
  const waiter = await plant.addRider();
  await plant.roster('E');
  await plant.roster('E', waiter);
  await plant.roster('-');
  expect(await toldBy(putOffEarlyBus, waiter)).toEqual(['mistimed', 'booked']);
});

test('their buses were cancelled while they were away', async () => {
  await plant.roster('E');
  const comeBack = await goAway();
  await closeMonday();
  expect(await toldBy(comeBack)).toEqual(BOTH_CANCELLED);
});

test('also if they had heard of an earlier closure, which was lifted', async () => {
  await plant.roster('E');
  await plant.ok(closuresApi.remove, undefined, await closeMonday());
  const comeBack = await goAway();
  await closeMonday();
  expect(await toldBy(comeBack)).toEqual(BOTH_CANCELLED);
});

test('they call off their taxi, and the usual bus was cancelled meanwhile', async () => {
  await plant.roster('E');
  const { items } = await plant.ok(requestsApi.approveTeam, {
    riderIds: [plant.rider.id],
    date: MONDAY,
    direction: 'to_home',
    desiredTime: '16:00',
    reason: 'Rush order',
  });
  await plant.ok(adminRequestsApi.taxi, {
    requestIds: [items[0].id],
    note: 'At the gate',
  });
  const usual = await plant.tripAt(`${MONDAY} 14:15`);
  await plant.ok(adminTripsApi.cancel, undefined, usual);
  const withdraw = () =>
    server.ok(plant.rider, requestsApi.withdraw, { params: items[0] });
  expect(await toldBy(withdraw)).toEqual(['booked', 'trip_cancelled']);
});

test('their first route has no bus for them', async () => {
  const starter = await plant.addRider({ routeId: null, homeStopId: null });
  await plant.roster('E', starter);
  await closeMonday();
  expect(await plant.noticesOf(starter)).toEqual([]);
  const { id: routeId, stops } = plant.toWork;
  const giveRoute = () =>
    plant.ok(usersApi.update, { routeId, homeStopId: stops[2].id }, starter);
  expect(await toldBy(giveRoute, starter)).toEqual(BOTH_CANCELLED);
});

test('they choose a home stop as they were asked to, and no bus comes there', async () => {
  const starter = await plant.addRider({ homeStopId: null });
  await plant.roster('E', starter);
  await closeMonday();
  const body = { homeStopId: plant.toWork.stops[2].id };
  const chooseStop = () => server.ok(starter, meApi.saveHome, { body });
  expect(await toldBy(chooseStop, starter)).toEqual(BOTH_CANCELLED);
});

test('they lose their route after hearing that booking would follow', async () => {
  await plant.roster('E', plant.rider, '2027-02-15');
  await plant.ok(usersApi.update, { routeId: null }, plant.rider);
  server.clock.advance(30 * DAY_MS);
  expect(await toldBy(() => sweepRosters(server.ctx))).toEqual([
    'no_route',
    'no_route',
  ]);
});

test('they get a night shift once that day’s early buses have taken them', async () => {
  await plant.roster('E');
  server.clock.set(berlin(`${MONDAY} 15:00`));
  const setNight = () => plant.setDay(plant.duties.N);
  expect(await toldBy(setNight)).toEqual(['clash', 'clash']);
  expect(await toldBy(setNight)).toEqual([]);
  expect(await gapsOnRoster()).toMatchObject([{ reason: 'clash', legs: 2 }]);
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('a bus that was put off is no clash once it has left', async () => {
  await plant.roster('E');
  await putOffEarlyBus();
  server.clock.set(berlin(`${MONDAY} 05:25`));
  expect(await toldBy(() => plant.roster('E'))).toEqual([]);
  expect(await gapsOnRoster()).toEqual([]);
});

test('they get back a shift whose seats they had cancelled', async () => {
  await plant.roster('E');
  await cancelOwnSeats();
  await plant.roster('-');
  expect(await toldBy(() => plant.roster('E'))).toEqual([
    'cancelled_by_rider',
    'cancelled_by_rider',
  ]);
});

test('a cancellation that they took back leaves no gap', async () => {
  await plant.roster('E');
  for (const { tripId, stopId } of await cancelOwnSeats())
    await server.ok(plant.rider, bookingsApi.create, {
      body: { tripId, stopId },
    });
  expect(await toldBy(await goAway())).toEqual(['booked', 'booked']);
});

test('booking another shift’s bus takes no cancellation back', async () => {
  await plant.roster('E');
  const [, params] = await plant.bookingsOf();
  await server.ok(plant.rider, bookingsApi.cancel, { params });
  const { id: tripId } = await plant.tripAt(`${MONDAY} 22:15`);
  const body = { tripId, stopId: params.stopId };
  await server.ok(plant.rider, bookingsApi.create, { body });
  expect(await toldBy(await goAway())).toEqual([
    'booked',
    'cancelled_by_rider',
  ]);
});

test('someone who is at work already needs no bus for the next shift', async () => {
  await plant.roster('E');
  server.clock.set(berlin(`${MONDAY} 10:00`));
  const setLate = () => plant.setDay(plant.duties.L);
  expect(await toldBy(setLate)).toEqual(['chosen', 'booked']);
  expect(await gapsOnRoster()).toEqual([]);
});
