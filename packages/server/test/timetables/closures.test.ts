// Dates on which timetables make no trips.

import {
  closuresApi as closures,
  timetablesApi as timetables,
} from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { beforeEach, describe, expect, test } from 'vitest';
import { MONDAY, openPlant } from '../roster/plant';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openPlanner } from './planner';

const server = await startTestServer();

let desk, daily, tripsWhere, scheduled, tripOn;
beforeEach(async () => {
  ({ desk, daily, tripsWhere, scheduled, tripOn } = await openPlanner(server));
});

describe('closures', () => {
  const holiday = {
    name: 'Works holiday',
    fromDate: '2027-01-14',
    untilDate: '2027-01-14',
  };

  test('go by shift date, so the night shift still gets home', async () => {
    await desk.ok(timetables.create, daily);
    await desk.ok(timetables.create, {
      ...daily,
      routeId: desk.toHome.id,
      departTime: '06:15',
    });
    await desk.addBooking(await tripOn('2027-01-14'));
    await desk.addTrip(berlin('2027-01-14 09:00'));

    expect(await desk.ok(closures.preview, holiday)).toMatchObject({
      cancelled: 2,
      untouched: 1,
      riders: { people: 1 },
    });
    const closure = await desk.ok(closures.create, holiday);

    expect(
      (await tripsWhere({ status: 'cancelled' })).map(
        ({ departAt }) => departAt
      )
    ).toEqual([berlin('2027-01-14 05:10'), berlin('2027-01-15 06:15')]);
    expect(await desk.toldTo(desk.rider)).toMatchObject([
      { kind: 'trip_cancelled' },
    ]);
    expect((await desk.ok(closures.list)).items).toEqual([closure]);
  });

  test('removing one brings back its trips as they were, and no others', async () => {
    const unmade = await desk.ok(closures.create, {
      ...holiday,
      fromDate: '2027-01-20',
      untilDate: '2027-01-20',
    });
    await desk.ok(timetables.create, daily);
    const departAt = berlin('2027-01-15 07:00');
    await desk.ok(
      adminTripsApi.update,
      { departAt },
      await tripOn('2027-01-15')
    );
    await desk.ok(adminTripsApi.cancel, undefined, await tripOn('2027-01-16'));
    await desk.ok(closures.create, holiday);
    const week = await desk.ok(closures.create, {
      ...holiday,
      untilDate: '2027-01-17',
    });
    expect(await scheduled()).toHaveLength(24);

    await desk.ok(closures.remove, undefined, week);
    await desk.ok(closures.remove, undefined, unmade);
    expect(await scheduled()).toHaveLength(27);
    expect(
      (await tripsWhere({ status: 'cancelled' })).map(
        ({ shiftDate }) => shiftDate
      )
    ).toEqual(['2027-01-14', '2027-01-16']);
    expect(await tripOn('2027-01-15')).toMatchObject({ departAt });
  });

  test('one added while a timetable is saved still closes its date', async () => {
    await Promise.all([
      desk.ok(timetables.create, daily),
      desk.ok(closures.create, holiday),
    ]);

    expect(
      await tripsWhere({ status: 'scheduled', shiftDate: holiday.fromDate })
    ).toEqual([]);
  });
});

test('another organisation’s timetables and closures are out of reach', async () => {
  const { desk: other } = await openPlanner(server);
  const timetable = await desk.ok(timetables.create, daily);
  const closure = await other.ok(closures.create, {
    name: 'Refit',
    fromDate: '2027-01-01',
    untilDate: '2027-12-31',
  });

  const replies = await Promise.all([
    other.call(timetables.create, daily),
    other.call(timetables.update, { ...daily, ...other.crew }, timetable),
    other.call(timetables.remove, undefined, timetable),
    other.call(timetables.preview, { id: timetable.id }),
    desk.call(closures.remove, undefined, closure),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([
    404, 404, 404, 404, 404,
  ]);
  expect((await other.ok(timetables.list)).total).toBe(0);
  expect(await scheduled()).toHaveLength(29);
});

describe('a closure of some lines or shifts', () => {
  const monday = { name: 'Refit', fromDate: MONDAY, untilDate: MONDAY };

  test('a line closes both ways, and other lines run', async () => {
    const south = await desk.addRoute('South line', 'to_work');
    for (const { id: routeId } of [desk.toWork, desk.toHome, south])
      await desk.ok(timetables.create, {
        ...daily,
        routeId,
        departTime: '14:00',
      });

    const closure = await desk.ok(closures.create, {
      ...monday,
      routeIds: [desk.toWork.id],
    });
    expect((await desk.ok(closures.list)).items).toEqual([
      { ...closure, lineNames: ['North line'] },
    ]);
    expect(
      await tripsWhere({ shiftDate: MONDAY, status: 'scheduled' })
    ).toMatchObject([{ routeId: south.id }]);
  });

  test('a shift loses its buses and seats until the closure is lifted, and others keep theirs', async () => {
    const plant = await openPlant(server);
    const early = await plant.addRider();
    await plant.roster('NN');
    await plant.roster('E', early);
    const night = { id: plant.duties.N.shiftId };
    const fields = { ...monday, shiftIds: [night.id] };
    expect(await plant.ok(closures.preview, fields)).toMatchObject({
      cancelled: 2,
      dates: { fromDate: MONDAY, untilDate: '2027-01-19' },
      seats: { lost: 2 },
    });

    const closure = await plant.ok(closures.create, fields);
    const home = plant.timetables['06:15'];
    await plant.ok(timetables.update, { ...home, departTime: '06:20' }, home);
    expect(await plant.seatsOf()).toEqual(['Tue 21:18', 'Wed 06:20']);
    expect(await plant.seatsOf(early)).toHaveLength(2);
    expect(
      (await plant.call(adminShiftsApi.remove, undefined, night)).body.code
    ).toBe('shift_closed');

    await plant.ok(closures.remove, undefined, closure);
    expect(await plant.seatsOf()).toHaveLength(4);
  });

  test('a bus that two shifts share runs until both are closed', async () => {
    await desk.ok(timetables.create, daily);
    const only = async (name: string, startTime: string) => {
      const { id } = await desk.ok(adminShiftsApi.create, {
        name,
        startTime,
        endTime: '15:00',
      });
      return { ...monday, shiftIds: [id] };
    };
    const [early, office] = [
      await only('Early', '06:00'),
      await only('Office', '06:30'),
    ];

    expect(await desk.ok(closures.preview, early)).toMatchObject({
      cancelled: 0,
      shared: 1,
    });
    await desk.ok(closures.create, early);
    expect((await tripOn(MONDAY)).status).toBe('scheduled');
    await desk.ok(closures.create, office);
    expect((await tripOn(MONDAY)).status).toBe('cancelled');
  });
});
