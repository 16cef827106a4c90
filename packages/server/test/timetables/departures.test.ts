// What holds of a timetable's departures, across clock changes too.

import {
  addDays,
  daysBetween,
  localDate,
  localTime,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { departuresOf } from '../../src/services/timetables/departures';
import {
  emptyPlan,
  planSchedules,
} from '../../src/services/timetables/schedulePlan';

fc.configureGlobal({ seed: 510, numRuns: 100 });

const twoDigits = (max: number) =>
  fc.nat(max).map(value => String(value).padStart(2, '0'));
const dayNear = (now: Date) =>
  fc
    .integer({ min: -10, max: 35 })
    .map(days => addDays(localDate(now, 'UTC'), days));

const situations = fc
  .date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  })
  .chain(now =>
    fc.record({
      timetable: fc.record({
        id: fc.constant('timetable'),
        direction: fc.constantFrom('to_work', 'to_home'),
        departTime: fc
          .tuple(twoDigits(23), twoDigits(59))
          .map(parts => parts.join(':')),
        weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        fromDate: dayNear(now),
        untilDate: fc.option(dayNear(now), { freq: 2 }),
        shiftOffsetDays: fc.constantFrom(null, -1, 0, 1),
      }),
      calendar: fc.record({
        now: fc.constant(now),
        timezone: fc.constantFrom(
          'Europe/Berlin',
          'America/Santiago',
          'Asia/Kolkata',
          'Australia/Lord_Howe',
          'Pacific/Kiritimati'
        ),
        nightShiftEndsBy: fc.constant('12:00'),
        closures: fc.constant([]),
      }),
      closedDate: dayNear(now),
    })
  );
const always = check => fc.assert(fc.property(situations, check));

test('a bus leaves on exactly the chosen days within 28 days', () => {
  always(({ timetable, calendar }) => {
    const today = localDate(calendar.now, calendar.timezone);
    const expected = [];
    for (
      let date = timetable.fromDate;
      daysBetween(today, date) <= 28;
      date = addDays(date, 1)
    ) {
      const inSeason = date >= today && date <= (timetable.untilDate ?? date);
      if (inSeason && timetable.weekdays.includes(weekdayOf(date)))
        expected.push(date);
    }
    const dates = departuresOf(timetable, calendar).map(({ departAt }) =>
      localDate(departAt, calendar.timezone)
    );
    expect(dates).toEqual(expected);
  });
});

test('it leaves at the clock time, or later on the one day that skips it', () => {
  always(({ timetable, calendar }) => {
    const others = departuresOf(timetable, calendar)
      .map(({ departAt }) => localTime(departAt, calendar.timezone))
      .filter(time => time !== timetable.departTime);
    expect(others.length).toBeLessThanOrEqual(1);
    expect(others.filter(time => time < timetable.departTime)).toEqual([]);
  });
});

test('a closure takes away its shift date and nothing else', () => {
  always(({ timetable, calendar, closedDate }) => {
    const closures = [{ fromDate: closedDate, untilDate: closedDate }];
    expect(departuresOf(timetable, { ...calendar, closures })).toEqual(
      departuresOf(timetable, calendar).filter(
        ({ shiftDate }) => shiftDate !== closedDate
      )
    );
  });
});

test('no trip is made in the past, and a second pass finds nothing to do', () => {
  always(({ timetable, calendar }) => {
    const { create } = planSchedules([timetable], [], calendar);
    const trips = create.map(draft => ({ ...draft, status: 'scheduled' }));

    expect(trips.filter(({ departAt }) => departAt <= calendar.now)).toEqual(
      []
    );
    expect(planSchedules([timetable], trips, calendar)).toEqual(emptyPlan());
  });
});
