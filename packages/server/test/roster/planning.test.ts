// What roster days book, move and release, and what they leave alone.

import { absencesApi } from '@shiftline/shared/contracts/absences';
import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { adminShiftsApi, shiftsApi } from '@shiftline/shared/contracts/shifts';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { planRoster } from '../../src/services/roster/planRoster';
import { at } from '../support/at';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();

let plant;
beforeEach(async () => {
  plant = await openPlant(server, 1);
});

test('a name or code means one shift, and riders can read the shifts', async () => {
  const day = { name: 'Day', startTime: '08:00', endTime: '16:00' };
  const clash = await plant.call(adminShiftsApi.create, {
    ...day,
    codes: ['e'],
  });
  expect(clash.body.fields).toEqual({
    codes: '“e” already means the shift Early',
  });
  await plant.ok(adminShiftsApi.create, { ...day, codes: ['D', 'd'] });
  const { items } = await server.ok(plant.rider, shiftsApi.list);
  expect(items.flatMap(({ codes }) => codes)).toEqual(['E', 'D', 'L', 'N']);
});

test('books both legs, and tells the rider once, week by week', async () => {
  await plant.roster('LLLLL--N');
  expect((await plant.seatsOf()).slice(-4)).toEqual([
    'Fri 13:18',
    'Fri 22:15',
    'Mon 21:18',
    'Tue 06:15',
  ]);
  expect((await plant.bookingsOf())[1]).toMatchObject({
    source: 'import',
    destinationName: 'Market Square',
  });
  const [notice, ...more] = await plant.noticesOf();
  expect(more).toEqual([]);
  expect(notice.kind).toBe('trip_assigned');
  expect(notice.body.split('\n')).toEqual([
    'Week of Mon 18 Jan',
    'Mon to Fri: Late, 13:18 from Market Square, bus home 22:15',
    'Week of Mon 25 Jan',
    'Mon: Night, 21:18 from Market Square, bus home 06:15',
    'Meeting point: Outside the pharmacy, north side',
  ]);

  await plant.roster('LLLLL--N');
  expect(await plant.noticesOf()).toHaveLength(1);
});

test('takes the nearest bus with a seat', async () => {
  await plant.addTrip(berlin(`${MONDAY} 04:30`));
  const other = await plant.addRider();
  await plant.apply(
    [plant.rider, other].flatMap(one => plant.daysOf(one, 'E'))
  );
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 14:15']);
  expect(await plant.seatsOf(other)).toEqual(['Mon 04:48']);
});

test('a seat of the old shift never stays behind, and the gap is told and counted', async () => {
  const full = await plant.tripAt(`${MONDAY} 22:15`);
  await plant.addBooking({ ...full, stops: plant.toHome.stops }, plant.manager);
  await plant.roster('E');
  await plant.setDay(plant.duties.L);

  expect(await plant.seatsOf()).toEqual(['Mon 13:18']);
  expect((await plant.noticesOf())[0].body).toContain(
    'Mon: Late, 13:18 from Market Square. No seat home: the bus is full'
  );
  expect(await plant.ok(rosterApi.summary, { from: MONDAY })).toMatchObject({
    gaps: [{ reason: 'full', legs: 1, people: 1 }],
    demand: [{ date: MONDAY, needed: 2, offered: 2, short: 0 }],
  });
  const lacking = () =>
    plant.ok(rosterApi.list, { from: MONDAY, lacking: 'any' });
  expect(await lacking()).toMatchObject({
    items: [
      {
        fullName: 'Mei Tanaka',
        days: [{ legs: [{ state: 'booked' }, { state: 'full' }] }],
      },
    ],
  });

  await plant.addBooking(
    await plant.addTrip(berlin(`${MONDAY} 23:45`), { route: plant.toHome })
  );
  expect((await lacking()).total).toBe(0);
});

test('off releases what the roster or a sheet booked, and not the rider’s own seat', async () => {
  await plant.roster('E');
  for (const [time, source] of [
    ['2027-01-19 05:00', 'import'],
    ['2027-01-20 05:00', 'self'],
  ])
    await plant.addBooking(
      { ...(await plant.tripAt(time)), stops: plant.toWork.stops },
      plant.rider,
      { source }
    );
  await plant.roster('---');
  expect(await plant.seatsOf()).toEqual(['Wed 05:18']);
  expect((await plant.noticesOf())[0]).toMatchObject({
    kind: 'trip_cancelled',
    body: expect.stringContaining('Mon to Tue: No bus needed'),
  });

  await plant.roster('E');
  expect(await plant.seatsOf()).toHaveLength(3);
});

test('a cancellation or a release holds for that shift, and blocks no other', async () => {
  await plant.roster('E');
  const [out, back] = await plant.bookingsOf();
  await server.ok(plant.rider, bookingsApi.cancel, at(out));
  await plant.ok(adminBookingsApi.release, { bookingIds: [back.id] });
  await plant.roster('E');
  expect(await plant.statesOf()).toEqual([
    'cancelled_by_rider',
    'released_by_admin',
  ]);
  await plant.roster('L');
  expect(await plant.seatsOf()).toEqual(['Mon 13:18', 'Mon 22:15']);
});

test('a seat that the rider switched is theirs, also once they cancel it', async () => {
  await plant.roster('E');
  const [, back] = await plant.bookingsOf();
  const { id: tripId } = await plant.tripAt(`${MONDAY} 22:15`);
  await server.ok(plant.rider, bookingsApi.change, at(back, { tripId }));
  await plant.roster('N');
  expect(await plant.seatsOf()).toEqual(['Mon 21:18', 'Mon 22:15']);
  expect((await plant.noticesOf())[0].body).toContain(
    'Your 22:15 bus home doesn’t fit the shift'
  );

  server.clock.advance(1000);
  await server.ok(plant.rider, bookingsApi.cancel, at(back));
  await plant.roster('N');
  expect(await plant.seatsOf()).toEqual(['Mon 21:18']);
});

test('plain hours from 00:00 ride in the evening before, and clash with that day’s shift', async () => {
  await plant.addTimetable(plant.toWork, '23:00');
  await plant.addTimetable(plant.toHome, '08:15');
  await plant.setDay(
    { kind: 'hours', startTime: '00:00', endTime: '08:00' },
    '2027-01-19'
  );
  expect(await plant.seatsOf()).toEqual(['Mon 23:18', 'Tue 08:15']);
  expect((await plant.setDay(plant.duties.E)).legs[0].state).toBe('clash');
  await plant.setDay({ kind: 'no_bus' }, '2027-01-19');
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Mon 14:15']);
});

test('a day away releases one shift from 00:00, the one that it names', async () => {
  await plant.addTimetable(plant.toWork, '23:00');
  await plant.addTimetable(plant.toHome, '08:15');
  const duty = { kind: 'hours', startTime: '00:00', endTime: '08:00' };
  for (const date of ['2027-01-19', '2027-01-20'])
    await plant.setDay(duty, date);

  const absence = await server.ok(plant.rider, absencesApi.create, {
    body: { fromDate: '2027-01-19', untilDate: '2027-01-19' },
  });
  expect(absence.released).toHaveLength(2);
  expect(await plant.seatsOf()).toEqual(['Mon 23:18', 'Tue 08:15']);
  expect((await plant.setDay(duty, '2027-01-20')).legs).toMatchObject([
    { state: 'away' },
    { state: 'away' },
  ]);
  expect(await plant.ok(rosterApi.summary, { from: MONDAY })).toMatchObject({
    demand: [{ date: '2027-01-19', needed: 2 }],
  });

  await server.ok(plant.rider, absencesApi.end, at(absence));
  expect(await plant.seatsOf()).toHaveLength(4);
});

test('the shift after a day away keeps its bus home, though that has the earlier shift date', async () => {
  await plant.addTimetable(plant.toHome, '10:15');
  const duty = { kind: 'hours', startTime: '06:00', endTime: '10:00' };
  for (const date of [MONDAY, '2027-01-19']) await plant.setDay(duty, date);

  await server.ok(plant.rider, absencesApi.create, {
    body: { fromDate: MONDAY, untilDate: MONDAY },
  });
  expect(await plant.seatsOf()).toEqual(['Tue 05:18', 'Tue 10:15']);
});

test('a bus that has left is neither booked nor given up', async () => {
  await plant.roster('E');
  server.clock.set(berlin(`${MONDAY} 05:10`));
  await plant.roster('-');
  expect(await plant.seatsOf()).toEqual(['Mon 05:18']);
  const other = await plant.addRider();
  await plant.roster('E', other);
  expect(await plant.statesOf(other)).toEqual(['left', 'booked']);
});

test('applying does just what the plan said, also when full buses swap crews', async () => {
  const riders = [plant.rider, await plant.addRider(), await plant.addRider()];
  const week = fc.string({
    unit: fc.constantFrom(...'ELN-'),
    minLength: 3,
    maxLength: 3,
  });
  const rosters = fc.sample(fc.tuple(week, week, week), {
    seed: 17,
    numRuns: 6,
  });
  for (const codes of [
    ['EEE', 'LLL', 'NNN'],
    ['LLN', 'ENE', 'NEL'],
    ...rosters,
  ]) {
    const days = riders.flatMap((rider, index) =>
      plant.daysOf(rider, codes[index])
    );
    const plan = await planRoster(server.ctx, plant.admin, days);
    await plant.apply(days);
    const seats = (
      await Promise.all(riders.map(rider => plant.bookingsOf(rider)))
    ).flat();
    expect(seats.map(seat => seat.riderId + seat.tripId).sort()).toEqual(
      plan
        .flatMap(({ userId, legs }) =>
          legs.flatMap(({ ride }) => (ride ? userId + ride.tripId : []))
        )
        .sort()
    );
    const worked = new Set(
      days.flatMap(({ date, duty }) =>
        duty.shiftId ? date + duty.shiftId : []
      )
    );
    expect(seats).toHaveLength(2 * worked.size);
  }
});
