// What an admin is told of the seats of a roster day that they have saved.

import { expect, test } from 'vitest';
import { nameUnseated } from '../src/screens/roster/labels';

test.each([
  ['booked', {}, ''],
  ['not_needed', null, ''],
  ['left', null, 'To work: The bus has left'],
  ['opted_out', null, 'To work: Books for themselves'],
  ['mistimed', {}, 'To work: Seat doesn’t fit the shift'],
])('%s', (state, seat, expected) => {
  expect(nameUnseated({ legs: [{ direction: 'to_work', state, seat }] })).toBe(
    expected
  );
});
