// Which stored changes are put down to a colleague.

import { expect, test } from 'vitest';
import { fieldsChangedByOthers } from '../src/helpers/changedFields';

const OPENED = { name: 'Works', deskPhone: '100' };

test.each([
  ['nothing was sent', {}, { name: 'Plant' }, ['name']],
  ['a reply was lost', { name: 'Plant' }, { name: 'Plant' }, []],
  ['a save never arrived', { name: 'Plant' }, {}, []],
  ['a colleague saved last', { name: 'Plant' }, { name: 'Mill' }, ['name']],
])('%s', (_, sent, stored, expected) => {
  expect(fieldsChangedByOthers(OPENED, sent, { ...OPENED, ...stored })).toEqual(
    expected
  );
});
