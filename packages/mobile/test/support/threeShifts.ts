// A phone at a plant with three shifts, and a bus each way for each of them.

import { randomUUID } from 'node:crypto';
import { shiftsApi } from '@shiftline/shared/contracts/shifts';
import { addDays, formatInZone } from '@shiftline/shared/rules/time';
import { berlin } from './fakeSite';
import { createPhone } from './phone';

const PLAN = {
  Early: { hours: ['06:00', '14:00'], out: '05:00', back: '14:15' },
  Late: { hours: ['14:00', '22:00'], out: '13:00', back: '22:15' },
  Night: { hours: ['22:00', '06:00'], out: '21:00', back: '06:15' },
};
type ShiftName = keyof typeof PLAN;

export const SHIFTS = Object.entries(PLAN).map(([name, { hours }]) => ({
  id: randomUUID(),
  name,
  codes: [],
  startTime: hours[0],
  endTime: hours[1],
}));

/** Days are those of January 2027. By default it is late on Sunday the 17th. */
export function threeShiftPhone({
  days = [18, 19, 20, 21, 22, 23, 24],
  shifts = SHIFTS,
  ...options
} = {}) {
  const phone = createPhone({ at: '2027-01-17 23:00', ...options });
  const { site, server } = phone;
  server.on(shiftsApi.list, () => ({ items: shifts }));

  /** A shift's trip to work and trip home, which are added if need be. */
  function busesOf(day: number, name: ShiftName) {
    const { out, back } = PLAN[name];
    const date = addDays('2027-01-01', day - 1);
    return [
      [`${date} ${out}`, 'to_work'],
      [`${addDays(date, back < out ? 1 : 0)} ${back}`, 'to_home'],
    ].map(
      ([departure, direction]) =>
        site.trips.find(
          ({ departAt }) => departAt === berlin(departure).toISOString()
        ) ?? site.addTrip(departure, { direction })
    );
  }
  for (const day of days) for (const { name } of SHIFTS) busesOf(day, name);

  return {
    ...phone,
    busesOf,
    bookShift: (day: number, name: ShiftName, more = {}) =>
      busesOf(day, name).map((trip, isHome) =>
        site.addBooking(trip, {
          dropOffStopId: isHome ? site.toHome.stops[2].id : null,
          ...more,
        })
      ),
    /** Such as "Mon 05:18". */
    pickups: () =>
      site.bookings
        .filter(({ status }) => status === 'booked')
        .map(({ pickupAt }) => pickupAt)
        .sort()
        .map(at => formatInZone(at, 'Europe/Berlin', 'ddd HH:mm')),
  };
}
