// An admin changes a trip's time, driver or bus.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { adminTripsApi as trips } from '@shiftline/shared/contracts/admin/trips';
import { beforeEach, describe, expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { iso, openDesk } from './desk';

const server = await startTestServer();
const EARLY = berlin('2027-01-13 05:00');

let desk;
beforeEach(async () => {
  desk = await openDesk(server);
});

describe('changing a trip', () => {
  test('a new time moves the pickups, and everyone hears both times', async () => {
    const trip = await desk.addTrip(EARLY);
    const seat = await desk.addBooking(trip);
    const change = { departAt: iso('2027-01-14 05:30') };
    await desk.ok(trips.update, change, trip);
    await desk.ok(trips.update, change, trip);

    expect(await desk.seatNow(seat)).toMatchObject({
      pickupAt: berlin('2027-01-14 05:48'),
      shiftDate: '2027-01-14',
    });
    const departure = {
      field: 'departAt',
      from: iso('2027-01-13 05:00'),
      to: change.departAt,
    };
    const pickup = {
      field: 'pickupAt',
      from: iso('2027-01-13 05:18'),
      to: iso('2027-01-14 05:48'),
    };
    expect(await desk.toldTo(desk.rider)).toMatchObject([
      { kind: 'trip_changed', payload: { changes: [pickup, departure] } },
    ]);
    expect(await desk.toldTo(desk.driver)).toMatchObject([
      { kind: 'trip_changed', payload: { changes: [departure] } },
    ]);
  });

  test('a shift date set by hand keeps its distance when the trip moves', async () => {
    const trip = await desk.addTrip(EARLY, { shiftDate: '2027-01-12' });
    const change = { departAt: iso('2027-01-15 05:30') };
    expect((await desk.ok(trips.update, change, trip)).shiftDate).toBe(
      '2027-01-14'
    );
  });

  test('a running trip takes a new driver, whose codes replace the old ones', async () => {
    const trip = await desk.addTrip(EARLY, { status: 'started' });
    await desk.addBooking(trip);
    const relief = await desk.addUser('driver', { fullName: 'Ines Duarte' });
    await desk.ok(trips.update, { driverId: relief.id }, trip);

    expect(await desk.tripNow(trip)).toMatchObject({ qrVersion: 2 });
    expect(await desk.toldTo(relief)).toMatchObject([
      { kind: 'trip_assigned' },
    ]);
    expect(await desk.toldTo(desk.driver)).toMatchObject([
      { kind: 'trip_cancelled', payload: { tripRuns: true } },
    ]);
    expect(await desk.toldTo(desk.rider)).toMatchObject([
      {
        payload: {
          changes: [
            { field: 'driver', from: 'Tomas Berger', to: 'Ines Duarte' },
          ],
        },
      },
    ]);
    expect((await desk.ok(activityApi.list)).items).toMatchObject([
      {
        actorName: 'Petra Lindqvist',
        summary:
          'Changed North line to work (Wed 13 Jan 05:00): driver from Tomas Berger to Ines Duarte',
      },
    ]);
  });

  test('refuses what the trip’s state rules out', async () => {
    const relief = await desk.addUser('driver');
    await desk.addTrip(EARLY, { status: 'started', driverId: relief.id });
    const running = await desk.addTrip(EARLY, { status: 'started' });
    const over = await desk.addTrip(EARLY, { status: 'completed' });
    const refusal = async (trip, change) =>
      (await desk.call(trips.update, change, trip)).body.code;

    expect(await refusal(running, { departAt: iso('2027-01-13 06:00') })).toBe(
      'trip_started'
    );
    expect(await refusal(running, { driverId: relief.id })).toBe('driver_busy');
    expect(await refusal(over, { driverId: relief.id })).toBe('trip_over');
    expect(await desk.toldTo(desk.driver)).toEqual([]);
  });

  test('a move that would double-book is refused by name', async () => {
    const trip = await desk.addTrip(EARLY);
    await desk.addBooking(trip);
    await desk.addBooking(trip, desk.manager);
    await desk.addBooking(await desk.addTrip(berlin('2027-01-14 13:00')));

    const { body } = await desk.call(
      trips.update,
      { shiftDate: '2027-01-14' },
      trip
    );
    expect(body.code).toBe('double_booked');
    expect(body.message).toMatch(/^Mei Tanaka would have two seats/);
  });

  test('a smaller bus needs named riders moved or released, all or none', async () => {
    const trip = await desk.addTrip(EARLY);
    const later = await desk.addTrip(berlin('2027-01-13 05:30'), {
      capacity: 1,
    });
    const [ana, ben, cem] = await desk.seatRiders(trip, 'Ana', 'Ben', 'Cem');
    const van = await desk.addVehicle(1, 'KT 7');
    const swap = displaced =>
      desk.call(trips.update, { vehicleId: van.id, displaced }, trip);
    const toLater = ({ id }) => ({ bookingId: id, toTripId: later.id });

    expect((await swap([])).body).toMatchObject({
      code: 'too_few_seats',
      message: expect.stringContaining('Ben and Cem would have none'),
    });
    expect((await swap([toLater(ana)])).body.code).toBe('too_few_seats');
    expect((await swap([toLater(ana), toLater(ben)])).body.message).toBe(
      'Ben can’t be moved. Trip full'
    );
    expect(await desk.tripNow(trip)).toMatchObject({
      seatsTaken: 3,
      capacity: 40,
    });
    expect(await desk.toldTo(ana.rider)).toEqual([]);

    expect(
      (await swap([toLater(ana), { bookingId: ben.id }])).body
    ).toMatchObject({ plate: 'KT 7', seatsLeft: 0 });
    expect(await desk.toldTo(ana.rider)).toMatchObject([
      { kind: 'trip_changed', payload: { tripId: later.id } },
    ]);
    expect(await desk.toldTo(ben.rider)).toMatchObject([
      { kind: 'trip_cancelled', payload: { tripRuns: true } },
    ]);
    expect(await desk.toldTo(cem.rider)).toMatchObject([
      {
        payload: {
          changes: [{ field: 'vehicle', from: 'KT 4821', to: 'KT 7' }],
        },
      },
    ]);
  });
});
