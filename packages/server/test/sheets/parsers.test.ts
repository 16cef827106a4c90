import { addDays, formatDate } from '@shiftline/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  dateReadings,
  decideDateOrder,
  parseDate,
} from '../../src/lib/sheets/dates';
import { columnLetters } from '../../src/lib/sheets/grid';
import { nearMatcher } from '../../src/lib/sheets/nearMatch';
import { nameKey, nameWords, tidy } from '../../src/lib/sheets/text';
import { parseTime } from '../../src/lib/sheets/times';
import { NOW } from './files';

fc.configureGlobal({ seed: 7, numRuns: 300 });

const dateIn = (text: string, dateOrder = null, uploadedAt = NOW) =>
  parseDate(text, { dateOrder, uploadedAt });

const anyDate = fc.nat(36_500).map(days => addDays('2000-01-01', days));
const anyText = fc.string({ unit: 'binary', maxLength: 400 });
const ORDERED = [
  ...[
    'DD/MM/YYYY',
    'D.M.YY',
    'D-M-YYYY',
    'ddd D/M/YYYY',
    'D. M. YYYY 00:00',
  ].map(pattern => [pattern, 'day_first']),
  ...['MM/DD/YYYY', 'M/D/YY', 'M/D/YYYY [12:00:00 AM]'].map(pattern => [
    pattern,
    'month_first',
  ]),
];

test('a date with the year first or the month in words needs no order', () => {
  const patterns = fc.constantFrom(
    'YYYY-MM-DD',
    'YYYY/M/D',
    'YYYYMMDD',
    'YYYY-MM-DD[T00:00:00.000Z]',
    'D MMM YYYY',
    'DD-MMM-YY',
    'DDMMMYYYY',
    'dddd, Do [of] MMMM YYYY',
    'MMM. D, YYYY',
    'YYYY年M月D日'
  );
  fc.assert(
    fc.property(anyDate, patterns, (date, pattern) => {
      expect(dateIn(formatDate(date, pattern))).toBe(date);
    })
  );
});

test('a column is read as it was written, or else asked about', () => {
  const column = fc.array(anyDate, { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(
      column,
      fc.constantFrom(...ORDERED),
      (dates, [pattern, meant]) => {
        const typed = dates.map(date => formatDate(date, pattern));
        const { dateOrder, dateQuestion } = decideDateOrder(typed, NOW);
        if (dates.some(date => date.slice(8) > '12'))
          expect(dateOrder).toBe(meant);
        else if (!pattern.includes('ddd')) expect(dateOrder).toBeNull();
        const order = dateQuestion ? meant : dateOrder;
        expect(typed.map(text => dateIn(text, order))).toEqual(dates);
      }
    )
  );
});

test('a column that points both ways is asked about', () => {
  expect(
    decideDateOrder(['18/01/2027', '01/19/2027', '02/03/2027'], NOW)
  ).toEqual({
    dateOrder: null,
    dateQuestion: {
      example: '02/03/2027',
      readings: { day_first: '2027-03-02', month_first: '2027-02-03' },
    },
  });
});

test('weekdays decide the order of day and month', () => {
  const orderOf = (...column) => decideDateOrder(column, NOW).dateOrder;
  expect(orderOf('Mon 01/02/2027', 'Wed 03/02/2027')).toBe('day_first');
  expect(orderOf('Mon 02/01/2027', 'Wed 02/03/2027')).toBe('month_first');
});

test('a date without a year is the nearest one, also across New Year', () => {
  const days = fc.integer({ min: -180, max: 180 });
  fc.assert(
    fc.property(fc.nat(3000), days, (offset, away) => {
      const today = addDays('2027-01-01', offset);
      const date = addDays(today, away);
      expect(dateIn(formatDate(date), null, new Date(today))).toBe(date);
    })
  );
});

test.each([
  '31/02/2027',
  '2027-13-01',
  'Jan 2027',
  '2027-01',
  'Tue 18/01/2027',
  '2027-01-17T23:00:00Z',
  'Monday',
  '18/01/202',
  '1/2/3/4',
  '17',
])('%s is no date', text =>
  expect(dateReadings(text, NOW)).toEqual({
    day_first: null,
    month_first: null,
  })
);

test('a time is read in every usual spelling', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.nat(59), (hour, minute) => {
      const [hh, mm] = [hour, minute].map(part =>
        String(part).padStart(2, '0')
      );
      const half = `${hour % 12 || 12}:${mm} ${hour < 12 ? 'AM' : 'p.m.'}`;
      const fraction = ((hour * 60 + minute) / 1440).toFixed(10);
      for (const text of [
        `${hour}:${mm}`,
        `${hh}:${mm}:00`,
        `${hour}.${mm}`,
        `${hour}h${mm}`,
        hh + mm,
        `${hour}${mm}`,
        half,
        fraction,
        `2027-01-18 ${hh}:${mm}`,
      ])
        expect(parseTime(text), text).toBe(`${hh}:${mm}`);
    })
  );
});

test.each([
  '36:00',
  '5:60',
  '13 pm',
  '5.5',
  '5:10 (pm)',
  'early',
  '2027-01-18T04:10:00Z',
])('%s is no local time', text => expect(parseTime(text)).toBeNull());

test('any text is tidied once and for all, into what PostgreSQL can store', () => {
  fc.assert(
    fc.property(
      anyText,
      fc.constantFrom('', '\0', '\ud83d', '😀'.repeat(200)),
      (text, tail) => {
        const tidied = tidy(text + tail);
        expect(tidy(tidied)).toBe(tidied);
        expect(tidied).not.toMatch(/[\0\p{Cs}]/u);
        expect(() => [dateIn(tidied), parseTime(tidied)]).not.toThrow();
      }
    )
  );
});

test('names match whatever their case, but different names stay apart', () => {
  expect(nameKey('GROSSE STRASSE')).toBe(nameKey('Große Straße'));
  expect(nameKey('İZMİR – KAPI')).toBe(nameKey('İzmir - kapı'));
  expect(nameKey('Line 1.1')).not.toBe(nameKey('Line 11'));
});

test.each([
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Guðrún Þórsdóttir', 'gudrun thorsdottir'],
  ['Ħabib Yıldız', 'habib yildiz'],
])('%s matches %s', (name, typed) =>
  expect(nameWords(name).join(' ')).toBe(typed)
);

test('one slip in an email among 15,000 finds its owner', () => {
  const word = fc.stringMatching(/^[a-z]{6,9}$/);
  const emails = fc
    .sample(fc.tuple(word, word), 15_000)
    .map(([a, b]) => `${a}.${b}@example.test`);
  const nearest = nearMatcher(emails);
  fc.assert(
    fc.property(
      fc.nat(14_999),
      fc.nat(24),
      fc.constantFrom('', '7', '77'),
      (who, at, slip) => {
        const email = emails[who];
        expect(nearest(email.slice(0, at) + slip + email.slice(at + 1))).toBe(
          email
        );
      }
    )
  );
  expect(nearest('0123456789@example.test')).toBeUndefined();
});

test('letters columns past Z', () => {
  expect([0, 25, 26, 701, 702].map(columnLetters)).toEqual([
    'A',
    'Z',
    'AA',
    'ZZ',
    'AAA',
  ]);
});
