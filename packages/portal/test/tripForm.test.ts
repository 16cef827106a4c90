// When a trip's new time suggests that its date was forgotten.

import { expect, test } from 'vitest';
import { doubtfulMoveHours } from '../src/screens/trips/tripForm';

test.each([
  ['past midnight, on the same date', '14T00:10', -22],
  ['past midnight, on the next date', '15T00:10', 0],
  ['by less than half a day', '14T11:00', 0],
  ['by half a day', '14T10:15', -12],
  ['to the next day', '15T22:15', 24],
])('a 22:15 moved %s', (_, to, hours) => {
  expect(doubtfulMoveHours('2027-01-14T22:15Z', `2027-01-${to}Z`)).toBe(hours);
});
