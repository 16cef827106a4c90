// Rostered riders whose bus is full.

import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { closuresApi } from '@shiftline/shared/contracts/admin/timetables';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { beforeEach, expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();
let plant, waiter;

const waitsOf = async (rider = waiter) =>
  (await server.ok(rider, waitlistApi.list)).items;

beforeEach(async () => {
  plant = await openPlant(server, 1);
  waiter = await plant.addRider();
  await plant.roster('E');
  await plant.roster('E', waiter);
});

test('they wait, to work only until 8 hours before pickup, and are told so', async () => {
  expect(await waitsOf()).toMatchObject([
    { place: 1, until: berlin('2027-01-17 21:18').toISOString() },
    { place: 1, until: berlin('2027-01-18 13:45').toISOString() },
  ]);
  expect((await plant.noticesOf(waiter))[0].body).toContain(
    'you are on its waiting list'
  );
});

test('seats that the roster releases go to them before a newcomer, and stay the roster’s', async () => {
  const newcomer = await plant.addRider();
  await plant.apply([
    ...plant.daysOf(newcomer, 'E'),
    ...plant.daysOf(plant.rider, '-'),
  ]);
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 05:18', 'Mon 14:15']);
  expect(await waitsOf(newcomer)).toHaveLength(2);
  const { gaps } = await server.ok(plant.admin, rosterApi.summary, {
    query: { from: MONDAY },
  });
  expect(gaps).toMatchObject([{ reason: 'full', people: 1 }]);

  await plant.roster('L', waiter);
  expect(await plant.seatsOf(waiter)).toEqual(['Mon 13:18', 'Mon 22:15']);
  expect(await plant.seatsOf(newcomer)).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('a closure tells of all their waits at once', async () => {
  const dates = { fromDate: MONDAY, untilDate: MONDAY };
  await plant.ok(closuresApi.create, { ...dates, name: 'Works holiday' });
  await server.runJobs();
  expect(await waitsOf()).toEqual([]);
  const told = (await plant.noticesOf(waiter)).filter(n => n.payload.wait);
  expect(told).toMatchObject([
    { body: expect.stringMatching(/05:18\nAlso: Mon 18 Jan at 14:15/) },
  ]);
});

test('they can choose to wait longer before booking opens', async () => {
  await plant.roster('E', plant.rider, '2027-01-25');
  await plant.roster('E', waiter, '2027-01-25');
  const { tripId, stopId } = (await waitsOf())[2];
  const body = { tripId, stopId };
  expect(await server.ok(waiter, waitlistApi.join, { body })).toMatchObject({
    place: 1,
    until: berlin('2027-01-25 04:30').toISOString(),
  });
  const { body: refusal } = await server.call(plant.manager, waitlistApi.join, {
    body,
  });
  expect(refusal.code).toBe('not_open_yet');
});

test('a day off ends the waits', async () => {
  await plant.roster('-', waiter);
  expect(await waitsOf()).toEqual([]);
});

test('the same roster again leaves a rider off a list that they left', async () => {
  await server.ok(waiter, waitlistApi.leave, { params: (await waitsOf())[0] });
  await plant.roster('E', waiter);
  const { days } = await server.ok(waiter, ownRosterApi.get);
  expect(days[0].legs.map(({ waiting }) => waiting)).toEqual([undefined, true]);
});
