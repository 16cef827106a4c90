// Making trips from a timetable, and editing it.

import { timetablesApi as timetables } from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { DAY_MS, localTime } from '@shiftline/shared/rules/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { extendTimetables } from '../../src/services/timetables/extendTimetables';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openPlanner } from './planner';

const server = await startTestServer();
const sweep = () => extendTimetables(server.ctx);

let desk, daily, tripsWhere, scheduled, tripOn;
beforeEach(async () => {
  ({ desk, daily, tripsWhere, scheduled, tripOn } = await openPlanner(server));
});

describe('making trips', () => {
  test('saving makes 28 days at once, and the driver hears of it once', async () => {
    const fields = { ...daily, weekdays: [5, 1, 1] };
    expect(await desk.ok(timetables.preview, { fields })).toMatchObject({
      added: 8,
    });
    expect(await scheduled()).toEqual([]);

    await desk.ok(timetables.create, fields);
    const dates = (await scheduled()).map(({ shiftDate }) =>
      shiftDate.slice(5)
    );
    expect(dates.join(' ')).toBe(
      '01-15 01-18 01-22 01-25 01-29 02-01 02-05 02-08'
    );
    expect(await desk.toldTo(desk.driver)).toMatchObject([
      { kind: 'trip_assigned' },
    ]);
    expect(
      (await desk.ok(timetables.list, { search: 'north 05:10' })).items
    ).toMatchObject([{ weekdays: [1, 5], plate: 'KT 4821' }]);
    expect(
      (await desk.ok(timetables.preview, { fields })).overlaps[0]
    ).toMatchObject({ driverName: 'Tomas Berger' });
  });

  test('05:10 stays 05:10 across both changes of the clocks', async () => {
    await desk.ok(timetables.create, daily);
    const departures = [];
    for (const dates of [
      ['2027-03-27', '2027-03-28'],
      ['2027-10-30', '2027-10-31'],
    ]) {
      server.clock.set(berlin(`${dates[0]} 00:00`));
      await sweep();
      for (const date of dates) departures.push((await tripOn(date)).departAt);
    }

    expect(departures.map(time => localTime(time, 'UTC'))).toEqual([
      '04:10',
      '03:10',
      '03:10',
      '04:10',
    ]);
    for (const time of departures)
      expect(localTime(time, 'Europe/Berlin')).toBe('05:10');
  });

  test('sweeps at once add each day once, and leave hand-made changes alone', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    const departAt = berlin('2027-01-14 07:00');
    await desk.ok(adminTripsApi.cancel, undefined, await tripOn('2027-01-15'));
    await desk.ok(
      adminTripsApi.update,
      { departAt },
      await tripOn('2027-01-14')
    );

    server.clock.advance(DAY_MS);
    await Promise.all([sweep(), sweep(), sweep()]);
    expect(await tripsWhere({})).toHaveLength(30);
    await desk.ok(
      timetables.update,
      { ...daily, departTime: '05:20' },
      timetable
    );

    expect(await tripOn('2027-01-14')).toMatchObject({ departAt });
    expect(await tripOn('2027-01-15')).toMatchObject({ status: 'cancelled' });
  });

  test('bad fields are named', async () => {
    const faults = async change =>
      Object.keys(
        (await desk.call(timetables.create, { ...daily, ...change })).body
          .fields
      );
    expect(await faults({ departTime: '25:00', weekdays: [] })).toEqual([
      'departTime',
      'weekdays',
    ]);
    expect(await faults({ untilDate: '2026-12-31' })).toEqual(['untilDate']);
  });
});

describe('editing', () => {
  test('previews, then changes and cancels, and a rider hears of each once', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    for (const date of ['2027-01-13', '2027-01-14', '2027-01-16'])
      await desk.addBooking(await tripOn(date));
    const fields = { ...daily, departTime: '05:30', weekdays: [1, 2, 3, 4, 5] };

    expect(
      await desk.ok(timetables.preview, { id: timetable.id, fields })
    ).toMatchObject({
      added: 0,
      changed: 21,
      cancelled: 8,
      riders: { people: 1 },
      overlaps: [],
    });
    expect(await desk.toldTo(desk.rider)).toEqual([]);

    await desk.ok(timetables.update, fields, timetable);
    expect(await scheduled()).toHaveLength(21);
    expect(
      (await desk.toldTo(desk.rider)).map(({ kind }) => kind).sort()
    ).toEqual(['trip_cancelled', 'trip_changed']);

    await desk.ok(
      timetables.update,
      { ...daily, departTime: '06:00' },
      timetable
    );
    expect(await tripOn('2027-01-16')).toMatchObject({
      status: 'scheduled',
      departAt: berlin('2027-01-16 06:00'),
      finishAt: berlin('2027-01-16 06:45'),
    });
  });

  test('an edit made from an old version is refused, but not the repeat of one', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    const edit = (change, versionRead = timetable.version) =>
      desk.call(
        timetables.update,
        { ...daily, ...change, versionRead },
        timetable
      );

    const { body: later } = await edit({ departTime: '05:20' });
    expect((await edit({ departTime: '05:20' })).body).toEqual(later);
    expect((await edit({ weekdays: [1] })).body.code).toBe('timetable_changed');
    expect((await desk.ok(timetables.list)).items).toEqual([later]);
    expect((await edit({ weekdays: [1] }, later.version)).status).toBe(200);
  });

  test('today’s trip still runs when its new time has gone by', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    await desk.ok(
      timetables.update,
      { ...daily, departTime: '02:30' },
      timetable
    );

    expect(await tripOn('2027-01-12')).toMatchObject({
      status: 'scheduled',
      departAt: berlin('2027-01-12 05:10'),
    });
  });

  test('overselling and double-booking are refused by name', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    const trip = await tripOn('2027-01-14');
    await desk.seatRiders(trip, 'Ana');
    await desk.addBooking(trip);
    await desk.addBooking(await desk.addTrip(berlin('2027-01-15 13:00')));
    const van = await desk.addVehicle(1);

    for (const [code, change] of [
      ['too_few_seats', { vehicleId: van.id }],
      ['double_booked', { shiftOffsetDays: 1 }],
    ]) {
      const fields = { ...daily, ...change };
      const refusal = { code, message: expect.stringContaining('Mei Tanaka') };
      expect(
        (await desk.call(timetables.preview, { id: timetable.id, fields })).body
      ).toMatchObject(refusal);
      expect(
        (await desk.call(timetables.update, fields, timetable)).body
      ).toMatchObject(refusal);
    }
    expect((await desk.ok(timetables.list)).items).toEqual([timetable]);
  });

  test('a whole week of seats moves to the next shift date, and to the one before', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    const week = [];
    for (const day of [14, 13, 16, 15])
      week.push(await desk.addBooking(await tripOn(`2027-01-${day}`)));

    for (const [shiftOffsetDays, shiftDate] of [
      [1, '2027-01-15'],
      [-1, '2027-01-13'],
    ]) {
      await desk.ok(
        timetables.update,
        { ...daily, shiftOffsetDays },
        timetable
      );
      expect(await desk.seatNow(week[0])).toMatchObject({
        status: 'booked',
        shiftDate,
      });
    }
  });

  test('removing it cancels its future trips, also one that was retimed by hand', async () => {
    const timetable = await desk.ok(timetables.create, daily);
    const edited = await tripOn('2027-01-14');
    await desk.ok(
      adminTripsApi.update,
      { departAt: berlin('2027-01-14 07:00') },
      edited
    );

    expect(
      await desk.ok(timetables.preview, { id: timetable.id })
    ).toMatchObject({ cancelled: 29, untouched: 0 });
    await desk.ok(timetables.remove, undefined, timetable);
    expect(await scheduled()).toEqual([]);
  });
});
