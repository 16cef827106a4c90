// The catalogue: people's text stays text, and unknown values stay readable.

import { expect, test } from 'vitest';
import { requiredText } from '../src/contracts/fields';
import { canBecome, DIRECTION_NAMES } from '../src/rules/trips';
import { APP_WORDS } from '../src/words/appWords';
import { english } from '../src/words/en/admin/index';
import { faultOf } from '../src/words/fault';
import { LANGUAGE_CODES, LANGUAGES } from '../src/words/languages';
import { describeNotice } from '../src/words/noticeText';
import { faultsOf } from '../src/words/translation';
import { word, wordWith } from '../src/words/word';
import { checkValuesStayText } from './support/valuesStayText';

test('whatever a value holds, each text shows it as it is', () => {
  const checked = checkValuesStayText(english, (key, values) =>
    word({ key, values })
  );
  expect(checked).toBeGreaterThan(100);
});

test('a fault leads back to its key and values', () => {
  const [issue] = requiredText(3).safeParse('Long').error.issues;
  expect(faultOf(issue.message)).toEqual({
    key: 'fields.tooLong',
    values: { limit: 3 },
  });
});

test('a date follows the language that words it', () => {
  const t = (key, { replace } = {}) =>
    ({
      'calendar.weekdays': 'So., Mo., Di., Mi.',
      'calendar.months': 'Jan., Feb., März',
    })[key] ?? `${replace.weekday}, ${replace.day}. ${replace.month}`;
  expect(wordWith(t, { date: '2027-03-02' })).toBe('Di., 2. März');
  expect(word({ date: '2027-03-02' })).toBe('Tue 2 Mar');
});

test('a language is held to the English keys, placeholders and its own plural forms', () => {
  const model = {
    stop: { at: '{{time}} at {{stop}}', none: 'No stop' },
    seats_one: 'A seat',
    seats_other: '{{count}} seats',
  };
  const polish = {
    stop: { at: '{{time}}, {{przystanek}}', old: 'Stary' },
    seats_one: 'Miejsce',
    seats_many: '{{count}} miejsc',
  };
  expect(faultsOf('de', model, model)).toEqual([]);
  expect(faultsOf('pl', polish, model)).toEqual([
    'pl: stop.at needs {{stop}} {{time}}',
    'pl: stop.none is missing',
    'pl: seats_few is missing',
    "pl: stop.old isn't used",
  ]);
});

test.each(LANGUAGE_CODES)('a slip in %s names the app’s own labels', code => {
  const [{ slip }, { auth }] = [LANGUAGES[code].words, APP_WORDS[code]];
  expect(slip.button).toBe(auth.slip.title);
  expect(slip.signInName).toContain(auth.email);
});

test('in Spanish, one o’clock takes “la” and any other hour “las”', () => {
  const at = time => word({ key: 'refusals.no_trip', values: { time } }, 'es');
  expect(at('01:18')).toMatch(/ a la 01:18$/);
  expect(at('11:01')).toMatch(/ a las 11:01$/);
  expect(JSON.stringify([LANGUAGES.es.words, APP_WORDS.es])).not.toMatch(
    /\blas?\s{{(time|held)/i
  );
});

test('a value from a newer server is shown by its name', () => {
  expect(word({ key: 'notices.loadingBay' })).toBe('Loading bay');
  expect(DIRECTION_NAMES['between_sites']).toBe('Between sites');
  expect(Object.keys(DIRECTION_NAMES)).toEqual(['to_work', 'to_home']);
  expect(canBecome('on_hold', 'started')).toBe(false);
  expect(describeNotice({ kind: 'seat_offered', payload: {} }, 'UTC')).toEqual({
    title: 'Seat offered',
    body: 'Open Shiftline to see what has changed',
  });
});
