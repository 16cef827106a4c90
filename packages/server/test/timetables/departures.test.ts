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
import {
  departuresOf,
  draftsOf,
} from '../../src/services/timetables/departures';
import {
  emptyPlan,
  planSchedules,
} from '../../src/services/timetables/schedulePlan';
import { amend } from '../../src/services/timetables/versions';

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
        runMin: fc.constant(45),
        driverId: fc.constant('driver'),
        vehicleId: fc.constant('bus'),
        dayOffset: fc.constant(0),
        changes: fc.constant([]),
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
    const closures = [
      {
        fromDate: closedDate,
        untilDate: closedDate,
        routeIds: [],
        shiftIds: [],
      },
    ];
    expect(draftsOf([timetable], { ...calendar, closures })).toEqual(
      draftsOf([timetable], calendar).filter(
        ({ shiftDate }) => shiftDate !== closedDate
      )
    );
  });
});

test('no trip is made in the past, and a second pass finds nothing to do', () => {
  always(({ timetable, calendar }) => {
    const { create } = planSchedules([timetable], [], calendar);
    const trips = create.map(draft => ({
      ...draft,
      status: 'scheduled',
      pinned: [],
    }));

    expect(trips.filter(({ departAt }) => departAt <= calendar.now)).toEqual(
      []
    );
    expect(planSchedules([timetable], trips, calendar)).toEqual(emptyPlan());
  });
});

test('a new time from a date leaves earlier trips, and cancels none of a daily bus', () => {
  const times = fc.constantFrom('00:10', '02:30', '07:20', '21:00', '23:50');
  fc.assert(
    fc.property(
      situations,
      times,
      times,
      fc.nat(30),
      (given, from, to, day) => {
        const { calendar } = given;
        const today = localDate(calendar.now, calendar.timezone);
        const before = {
          ...given.timetable,
          departTime: from,
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          fromDate: '2026-01-01',
          untilDate: null,
        };
        const trips = planSchedules([before], [], calendar).create.map(
          draft => ({
            ...draft,
            status: 'scheduled',
            pinned: [],
          })
        );
        const fromDate = addDays(today, day);
        const setTime = (timetable, departTime) =>
          amend(timetable, { fromDate, untilDate: null }, today, () => ({
            departTime,
          }));
        const after = setTime(before, to);

        const { revise, cancel, create } = planSchedules(
          [after],
          trips,
          calendar
        );
        const dateOf = ({ departAt }) => localDate(departAt, calendar.timezone);
        const touched = [
          ...create,
          ...revise.flatMap(({ trip, next }) => [trip, next]),
        ];
        expect(cancel).toEqual([]);
        expect(touched.filter(trip => dateOf(trip) < fromDate)).toEqual([]);
        const later = trips.filter(
          trip => from !== to && trip.date > addDays(fromDate, 1)
        );
        expect(revise.map(({ trip }) => trip)).toEqual(
          expect.arrayContaining(later)
        );
        expect(setTime(after, from)).toEqual(before);
      }
    )
  );
});
