// What the Roster page counts as lacking a seat, and as needing one.

import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { beforeEach, expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();

let plant;
beforeEach(async () => {
  plant = await openPlant(server, 1);
});
const summary = () => plant.ok(rosterApi.summary, { from: MONDAY });

test('a night worker with no seat home is still listed after midnight', async () => {
  await plant.roster('N');
  await plant.roster('N', await plant.addRider());
  await plant.roster('E', await plant.addRider({ homeStopId: null }));
  expect((await summary()).gaps).toHaveLength(2);

  server.clock.set(berlin('2027-01-19 02:00'));
  expect((await summary()).gaps).toEqual([
    { reason: 'full', legs: 1, people: 1 },
  ]);
});

test('someone who is away shows so, and needs no seat', async () => {
  await plant.roster('EE');
  await plant.ok(
    adminAbsencesApi.create,
    { fromDate: MONDAY, untilDate: MONDAY },
    plant.rider
  );

  const { items } = await plant.ok(rosterApi.list, {
    from: MONDAY,
    search: 'Mei',
  });
  expect(items[0].days).toMatchObject([
    { legs: [{ state: 'away' }, { state: 'away' }] },
    { legs: [{ state: 'booked' }, { state: 'booked' }] },
  ]);
  expect(await summary()).toMatchObject({
    gaps: [],
    demand: [{ date: '2027-01-19', needed: 2 }],
  });
});

test.each([
  ['2027-01-17', '2027-01-19'],
  [MONDAY, MONDAY],
])(
  'away on %s, a 00:00 worker needs seats on the day that has them',
  async (away, date) => {
    await plant.addTimetable(plant.toWork, '23:00');
    await plant.addTimetable(plant.toHome, '08:15');
    for (const day of [MONDAY, '2027-01-19'])
      await plant.setDay(
        { kind: 'hours', startTime: '00:00', endTime: '08:00' },
        day
      );
    await plant.ok(
      adminAbsencesApi.create,
      { fromDate: away, untilDate: away },
      plant.rider
    );

    expect(await plant.bookingsOf()).toMatchObject([
      { rosterDate: date },
      { rosterDate: date },
    ]);
    expect((await summary()).demand).toMatchObject([{ date, needed: 2 }]);
  }
);

test('a gap stops counting once its bus has left', async () => {
  await plant.roster('E');
  await plant.roster('E', await plant.addRider());
  server.clock.set(berlin(`${MONDAY} 05:01`));
  expect((await summary()).gaps).toMatchObject([{ legs: 1 }]);
  server.clock.set(berlin(`${MONDAY} 14:16`));
  expect((await summary()).gaps).toEqual([]);
});

test('a seat home that doesn’t fit the shift is still a gap once its bus has left', async () => {
  const early = await plant.tripAt(`${MONDAY} 14:15`);
  await plant.addBooking({ ...early, stops: plant.toHome.stops });
  await plant.roster('N');
  server.clock.set(berlin('2027-01-19 02:00'));
  expect((await summary()).gaps).toEqual([
    { reason: 'mistimed', legs: 1, people: 1 },
  ]);
});
