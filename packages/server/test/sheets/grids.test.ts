// The reader's side of grids: which date stands over each cell.

import { addDays } from '@shiftline/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDate } from '../../src/lib/sheets/dates';
import { resolveDay } from '../../src/lib/sheets/gridDates';
import { readSheet } from '../../src/lib/sheets/readSheet';
import { parseHours } from '../../src/lib/sheets/times';
import { isOff } from '../../src/lib/sheets/words';
import { book, csv, TERMS, text, xlsx } from './files';

/** Each filled cell as "01-18 E". Any question gets the true answer. */
async function cellsOf(file, firstDate?: string, order = 'day_first') {
  const { rows, dateOrder, dateQuestion, firstDayQuestion } = await readSheet(
    await file,
    TERMS
  );
  const context = { ...TERMS, dateOrder: dateQuestion ? order : dateOrder };
  return rows.flatMap(({ days }) =>
    Object.entries(days).flatMap(([label, cell]) =>
      cell
        ? `${parseDate(resolveDay(label, firstDayQuestion && firstDate) ?? '', context)?.slice(5)} ${cell}`
        : []
    )
  );
}
const lines = (all: string) => text(all.replaceAll(' | ', '\n'));

test.each([
  [
    'Spanish',
    'Enero de 2027 | Nombre,lun 18,mar 19 | Ana Vega,M,T',
    ['01-18 M', '01-19 T'],
  ],
  [
    'Polish',
    'styczeń 2027 | Pracownik,23,24,25 | ,So,Nd,Pn | Ola Lis,1,2,3',
    ['01-23 1', '01-24 2', '01-25 3'],
  ],
  [
    'weekdays over dates',
    ',Mon,Tue | ,01/02,02/02 | Ana Vega,F,S',
    ['02-01 F', '02-02 S'],
  ],
  [
    'a week that ends the month before',
    'February | Name,Sa 30,Su 31,Mo 1 | Ana,E,L,N',
    ['01-30 E', '01-31 L', '02-01 N'],
  ],
  [
    'a week named by its title',
    'From,18/01/2027,to,24/01/2027 | Name,Mon,Wed | Ana,E,L',
    ['01-18 E', '01-20 L'],
  ],
  [
    'hours that look like dates',
    'Name,18 Jan,19 Jan | Ana,6-14,7-15 | Bo,1.2,2.2',
    ['01-18 6-14', '01-19 7-15', '01-18 1.2', '01-19 2.2'],
  ],
  [
    'a sum between the weeks',
    'Name,22 Jan,23 Jan,Sum,25 Jan | Ana,E,,8,L',
    ['01-22 E', '01-25 L'],
  ],
  [
    'a repeated header',
    'Jan 2027 | Name,Mo 18,Tu 19 | Ana,E, | Team B,Mo 18,Tu 19 | Bo,L,',
    ['01-18 E', '01-18 L'],
  ],
  [
    'blocks that run on',
    'January | Name,Sa 30,Su 31 | Ana,E, | Name,Mo 1,Tu 2 | Ana,L,',
    ['01-30 E', '02-01 L'],
  ],
  [
    'bare numbers that run on',
    'January | Name,18,19 | Ana,E, | Name,20,21 | Ana,L,',
    ['01-18 E', '01-20 L'],
  ],
  [
    'numbered weeks',
    'Week 3 from 18 Jan | Name,Mon,Tue | Ana,E, | Week 4 | Name,Mon,Tue | Ana,L,',
    ['01-18 E', '01-25 L'],
  ],
  [
    'weeks that skip one, and go back',
    'KW 3 18.01.2027 | Name,Mo,Di | Ana,E, | KW 5 | Name,Mo,Di | Ana,L, | KW 2 | Name,Mo,Di | Ana,N,',
    ['01-18 E', '02-01 L', '01-11 N'],
  ],
  [
    'codes that are also weekdays’ initials',
    'Nombre,18 ene,19 ene | Ana,M,M | Bo,F,S | Nombre,20 ene,21 ene | ,X,J | Ana,T,',
    ['01-18 M', '01-19 M', '01-18 F', '01-19 S', '01-20 T'],
  ],
  [
    'initials that spell a week',
    'January | Name,18,19,20,21,22 | Day,M,T,W,T,F | Ana,E',
    ['01-18 E'],
  ],
  [
    'job titles that are also headings',
    'Name,Job,18 Jan,19 Jan | Ana,Worker,E, | Bo,Team member,1,2',
    ['01-18 E', '01-18 1', '01-19 2'],
  ],
  [
    'codes that count up',
    'January | Name,18,19,20,21,22,23,24 | Ana,1,2,3,4,5,X,X',
    [...'12345XX'].map((code, day) => `01-${18 + day} ${code}`),
  ],
  [
    'a row of starts over a row of ends',
    'Name,18 Jan,19 Jan | Ana,06:00,Off | ,18:00, | Bo,Off,14:00 | Bo,Off,22:00',
    ['01-18 06:00-18:00', '01-19 Off', '01-18 Off', '01-19 14:00-22:00'],
  ],
])('reads %s', async (_, sheet, cells) =>
  expect(await cellsOf(lines(sheet))).toEqual(cells)
);

test('reads merged days, and leave merged across them', async () => {
  const file = xlsx(
    [
      ['Name', new Date('2027-01-18'), null, new Date('2027-01-19')],
      [null, 'Start', 'End', 'Start', 'End'],
      ['Ana', 0.25, 14 / 24, 16 / 24, '24:00'],
      ['Bo', 'Holiday'],
    ],
    sheet =>
      ['A1:A2', 'B1:C1', 'D1:E1', 'B4:E4'].forEach(range =>
        sheet.mergeCells(range)
      )
  );
  expect(await cellsOf(file)).toEqual([
    '01-18 06:00-14:00',
    '01-19 16:00-24:00',
    '01-18 Holiday',
    '01-19 Holiday',
  ]);
});

test.each([
  'Name,Monday,Tuesday | Ana,E,L',
  'Staff list | Name,18,19,20 | Ana,E,L,N',
  'January | Name,30,31,1,2 | Ana,E,L,N,N',
  'January 2027 | Name,Tu 18,We 19 | Ana,E,L',
  'Plan KW 4,Stand:,18.01.2027 | Name,Mo,Di | Ana,E,L',
  'Issued 8 January 2027 | Name,13,14,15 | Ana,E,L,N',
])('asks for the first day of “%s”', async sheet =>
  expect((await readSheet(lines(sheet), TERMS)).firstDayQuestion).not.toBeNull()
);

test.each([
  'Date,Early,Late | 18/01/2027,Ana,Bo | 19/01/2027,Bo,Ana',
  'Name,First day,Last day | Ana,18/01/2027,22/01/2027 | Bo,19/01/2027,23/01/2027',
  'Name,From,To,Shift | Ana,18/01/2027,22/01/2027,E',
])('says what it can read in place of “%s”', sheet =>
  expect(readSheet(lines(sheet), TERMS)).rejects.toThrow(
    /people down and days across/
  )
);

test('says so when an earlier sheet, which may be the roster, can’t be read', async () => {
  const file = book('xlsx', {
    Plan: [
      ['Date', 'Early'],
      ['2027-01-18', 'Ana Vega'],
    ],
    Leave: [
      ['Date', 'Name', 'Status'],
      ['2027-01-19', 'Ana Vega', 'Approved'],
    ],
  });
  expect((await readSheet(file, TERMS)).remarks).toEqual([
    expect.stringContaining('“Plan” was passed over'),
  ]);
});

test('names a heading among the days that it can’t read', async () => {
  const { remarks } = await readSheet(
    lines('Name,18 Jan,19 Jan,20 Jan audit,21 Jan | Ana,E,E,E,E'),
    TERMS
  );
  expect(remarks).toEqual([
    expect.stringContaining('“20 Jan audit” wasn’t read'),
  ]);
});

test('no separator, letter case, language or spelling of dates changes what a grid means', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(120),
      fc.integer({ min: 2, max: 31 }),
      fc.constantFrom('en-GB', 'en-US', 'de', 'es', 'pl'),
      fc.record({
        weekday: fc.constantFrom(undefined, 'short', 'long'),
        month: fc.constantFrom(undefined, '2-digit', 'short', 'long'),
        year: fc.constantFrom(undefined, 'numeric'),
      }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('toUpperCase', 'toLowerCase'),
      async (ahead, length, locale, { year, ...style }, separator, recase) => {
        const dates = Array.from({ length }, (_, day) =>
          addDays('2027-01-12', ahead + day)
        );
        const format = new Intl.DateTimeFormat(locale, {
          ...style,
          day: 'numeric',
          year: style.month && year,
          timeZone: 'UTC',
        });
        const header = [
          'Name',
          ...dates.map(date => format.format(new Date(date))[recase]()),
        ];
        const file = csv(
          [header, ['Ana Vega', ...dates.map(() => 'E')]],
          separator
        );
        const order = locale === 'en-US' ? 'month_first' : 'day_first';
        expect(await cellsOf(file, dates[0], order), header.join('|')).toEqual(
          dates.map(date => `${date.slice(5)} E`)
        );
      }
    ),
    { seed: 7, numRuns: 150 }
  ));

test.each([
  ['0600-1400', '06:00 14:00'],
  ['10pm to 6am', '22:00 06:00'],
  ['6-14', '06:00 14:00'],
  ['16.00 – 24.00', '16:00 00:00'],
  ['22:00 06:00', '22:00 06:00'],
  ['24:00-08:00', ''],
  ['2-10', ''],
  ['10:00 12:00-12:00 20:45', ''],
  ['06:00-until 14:00', ''],
  ['9:00-5:00', ''],
  ['00:00-00:00', ''],
])('the hours %s are “%s”', (typed, hours) =>
  expect(Object.values(parseHours(typed) ?? {}).join(' ')).toBe(hours)
);

test('only plain words mean off', () => {
  expect(
    ['Day off', 'SICK LEAVE', 'Urlaub', 'día libre', 'Dzień wolny'].every(isOff)
  ).toBe(true);
  expect(
    ['Half day leave', 'Holiday cover', 'Off site', 'Day', 'U', '(/)'].filter(
      isOff
    )
  ).toEqual([]);
});
