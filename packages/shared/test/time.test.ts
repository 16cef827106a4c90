// Local dates, clock times and shift dates.

import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysBetween,
  instantAt,
  localDate,
  localTime,
  spanOfDates,
  weekdayOf,
} from '../src/rules/time';
import { defaultShiftDate } from '../src/rules/trips';

const SEEDED = { seed: 510 };
const zone = fc.constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kolkata',
  'Pacific/Auckland',
  'UTC'
);
const instant = fc.date({
  min: new Date('2020-01-01'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

test.each([
  ['2027-03-27', '04:10'],
  ['2027-03-28', '03:10'],
  ['2027-10-30', '03:10'],
  ['2027-10-31', '04:10'],
])('05:10 in Berlin on %s is %sZ', (date, utc) => {
  const departure = instantAt(date, '05:10', 'Europe/Berlin');
  expect(departure.toISOString()).toBe(`${date}T${utc}:00.000Z`);
  expect(localTime(departure, 'Europe/Berlin')).toBe('05:10');
});

test('every instant lies within its own local date', () => {
  fc.assert(
    fc.property(instant, zone, (time, timezone) => {
      const date = localDate(time, timezone);
      const { start, end } = spanOfDates(date, date, timezone);
      expect(start <= time && time < end).toBe(true);
    }),
    SEEDED
  );
});

test('adding days agrees with counting them and with weekdays', () => {
  fc.assert(
    fc.property(fc.nat(4000), days => {
      const later = addDays('2027-01-11', days);
      expect(daysBetween('2027-01-11', later)).toBe(days);
      expect(weekdayOf(later)).toBe((days % 7) + 1);
    }),
    SEEDED
  );
});

test('only a trip home before the boundary belongs to the day before', () => {
  fc.assert(
    fc.property(instant, zone, (time, timezone) => {
      const settings = { timezone, nightShiftEndsBy: '12:00' };
      const date = localDate(time, timezone);
      const isMorning = time < instantAt(date, '12:00', timezone);
      expect(defaultShiftDate(time, 'to_work', settings)).toBe(date);
      expect(
        daysBetween(defaultShiftDate(time, 'to_home', settings), date)
      ).toBe(isMorning ? 1 : 0);
    }),
    SEEDED
  );
});
