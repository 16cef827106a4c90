// Edits that carry a timetable's trips over to another date.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { timetablesApi as timetables } from '@shiftline/shared/contracts/admin/timetables';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openPlanner } from './planner';

const server = await startTestServer();

test.each([
  ['2027-01-14 23:50', '2027-01-15 00:10'],
  ['2027-01-15 00:10', '2027-01-14 23:50'],
])('a seat home at %s follows its bus across midnight', async (from, to) => {
  const { desk, daily, tripOn, tripsWhere } = await openPlanner(server);
  const home = { ...daily, routeId: desk.toHome.id };
  const timetable = await desk.ok(timetables.create, {
    ...home,
    departTime: from.slice(11),
  });
  const seat = await desk.addBooking(
    await tripOn(from.slice(0, 10), desk.toHome)
  );
  const made = (await tripsWhere({})).length;

  const fields = { ...home, departTime: to.slice(11) };
  const { added, changed, cancelled } = await desk.ok(timetables.preview, {
    id: timetable.id,
    fields,
  });
  await desk.ok(timetables.update, fields, timetable);

  expect(await desk.seatNow(seat)).toMatchObject({
    pickupAt: berlin(to),
    shiftDate: '2027-01-14',
  });
  expect({ changed, cancelled }).toEqual({ changed: made, cancelled: 0 });
  expect((await tripsWhere({})).map(({ status }) => status)).toEqual(
    Array(made + added).fill('scheduled')
  );
});

test('a timezone in which it is still yesterday keeps the furthest trip', async () => {
  const { desk, daily, tripOn } = await openPlanner(server);
  await desk.ok(timetables.create, daily);
  await desk.ok(settingsApi.update, { timezone: 'America/New_York' });

  expect(await tripOn('2027-02-09')).toMatchObject({
    status: 'scheduled',
    departAt: new Date('2027-02-09T10:10:00Z'),
  });
});

test('an earlier end of the night shift gives morning trips home, and their seats, their own date', async () => {
  const { desk, daily, tripOn } = await openPlanner(server);
  await desk.ok(timetables.create, { ...daily, routeId: desk.toHome.id });
  const seat = await desk.addBooking(await tripOn('2027-01-14', desk.toHome));
  expect(seat.shiftDate).toBe('2027-01-13');

  await desk.ok(settingsApi.update, { nightShiftEndsBy: '05:00' });
  expect((await desk.seatNow(seat)).shiftDate).toBe('2027-01-14');
});
