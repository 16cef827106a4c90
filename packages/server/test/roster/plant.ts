// A site with three shifts, a line that serves them, and shorthands for its roster.

import { rosterApi } from '@shiftline/shared/contracts/admin/roster';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { ownRosterApi } from '@shiftline/shared/contracts/roster';
import { adminShiftsApi } from '@shiftline/shared/contracts/shifts';
import { addDays, formatInZone } from '@shiftline/shared/rules/time';
import { BookingEntity } from '../../src/db/entities/Booking';
import { TripEntity } from '../../src/db/entities/Trip';
import { inTransaction } from '../../src/services/context';
import {
  applyRoster,
  splitRoster,
} from '../../src/services/roster/applyRoster';
import { startRosterNotices } from '../../src/services/roster/rosterNotices';
import { berlin } from '../support/site';
import { openDesk } from '../trips/desk';

export const MONDAY = '2027-01-18';

const SHIFTS = [
  ['Early', '06:00', '14:00', '05:00', '14:15'],
  ['Late', '14:00', '22:00', '13:00', '22:15'],
  ['Night', '22:00', '06:00', '21:00', '06:15'],
];

export async function openPlant(server, capacity = 40) {
  const desk = await openDesk(server);
  const { db, ctx } = server;
  const vehicle = await desk.addVehicle(capacity);
  const timetables = {};
  const duties = { '-': { kind: 'off' } };
  const addTimetable = async (route, departTime: string) =>
    (timetables[departTime] = await desk.ok(timetablesApi.create, {
      ...desk.crew,
      routeId: route.id,
      vehicleId: vehicle.id,
      departTime,
      weekdays: [1, 2, 3, 4, 5, 6, 7],
      fromDate: '2027-01-01',
    }));
  for (const [name, startTime, endTime, out, back] of SHIFTS) {
    const { id } = await desk.ok(adminShiftsApi.create, {
      name,
      codes: [name[0]],
      startTime,
      endTime,
    });
    duties[name[0]] = { kind: 'shift', shiftId: id };
    await addTimetable(desk.toWork, out);
    await addTimetable(desk.toHome, back);
  }

  /** `daysOf(rider, 'EEL-N')` */
  const daysOf = ({ id }, codes: string, from = MONDAY) =>
    [...codes].map((code, index) => ({
      userId: id,
      date: addDays(from, index),
      duty: duties[code],
    }));

  async function apply(days) {
    for (const step of await splitRoster(ctx, desk.admin, days))
      await inTransaction(ctx, tx => applyRoster(tx, desk.admin, step.days));
    await inTransaction(ctx, tx => startRosterNotices(tx, desk.admin));
  }
  const bookingsOf = ({ id } = desk.rider) =>
    db.find(BookingEntity, {
      where: { riderId: id, status: 'booked' },
      order: { pickupAt: 'ASC' },
    });

  return {
    ...desk,
    duties,
    timetables,
    addTimetable,
    daysOf,
    apply,
    bookingsOf,
    addRider: (fields = {}) =>
      desk.addUser('rider', { homeStopId: desk.toWork.stops[2].id, ...fields }),
    roster: (codes: string, rider = desk.rider, from = MONDAY) =>
      apply(daysOf(rider, codes, from)),
    setDay: (duty, date = MONDAY) =>
      desk.ok(rosterApi.setDay, { userId: desk.rider.id, date, duty }),
    tripAt: (time: string) =>
      db.findOneBy(TripEntity, { orgId: desk.org.id, departAt: berlin(time) }),
    /** Their pickups, such as "Mon 05:18". */
    seatsOf: async (rider?) =>
      (await bookingsOf(rider)).map(({ pickupAt }) =>
        formatInZone(pickupAt, 'Europe/Berlin', 'ddd HH:mm')
      ),
    statesOf: async (rider = desk.rider) =>
      (await server.ok(rider, ownRosterApi.get)).days.flatMap(({ legs }) =>
        legs.map(({ state }) => state)
      ),
    /** Newest first. */
    noticesOf: async (rider = desk.rider) =>
      (await server.ok(rider, notificationsApi.list)).items,
  };
}
