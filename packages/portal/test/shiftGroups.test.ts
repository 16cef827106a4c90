// Grouping the departures of several routes into shifts.

import { expect, test } from 'vitest';
import { shiftGroups } from '../src/screens/imports/shiftGroups';

test('gathers the times at which different routes serve one shift', () => {
  expect(
    shiftGroups([
      ['13:05', '00:05'],
      ['04:50', '12:50', '23:50'],
    ])
  ).toEqual([['04:50'], ['12:50', '13:05'], ['00:05', '23:50']]);
});

test('keeps two close departures of one route apart', () => {
  expect(shiftGroups([['05:00', '05:30'], ['05:25']])).toEqual([
    ['05:00'],
    ['05:25', '05:30'],
  ]);
});
