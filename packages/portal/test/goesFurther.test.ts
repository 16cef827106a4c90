// When a review that was read again has to be confirmed anew.

import { expect, test } from 'vitest';
import { goesFurther } from '../src/screens/review/goesFurther';

const review = ({
  losing = ['Ann'],
  lost = 1,
  people = 5,
  noMailbox = ['Ben'],
} = {}) => ({
  dates: null,
  seats: { kept: 0, moved: people, lost },
  movedByRoster: 0,
  losing,
  riders: { people, noMailbox, toRing: [] },
});
const HARMLESS = { losing: [], lost: 0, noMailbox: [] };

test.each([
  ['another seat is lost', { lost: 2 }, true],
  ['someone else loses the seat', { losing: ['Cy'] }, true],
  ['someone else has to be rung', { noMailbox: ['Ben', 'Di'] }, true],
  ['one more rider is told', { people: 6 }, false],
  ['it does less', HARMLESS, false],
  ['nothing has changed', {}, false],
])('%s', (_, latest, expected) => {
  expect(goesFurther(review(latest), review())).toBe(expected);
});

test('the first rider counts, since the review said that there was none', () => {
  const toldTo = (people: number) => review({ ...HARMLESS, people });
  expect(goesFurther(toldTo(1), toldTo(0))).toBe(true);
});
