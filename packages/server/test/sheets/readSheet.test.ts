import { CFB } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { parseDate } from '../../src/lib/sheets/dates';
import { readSheet } from '../../src/lib/sheets/readSheet';
import { nameKey } from '../../src/lib/sheets/text';
import { parseTime } from '../../src/lib/sheets/times';
import { parseDirection, parseEmail } from '../../src/lib/sheets/words';
import {
  book,
  CLEAN,
  csv,
  ROWS,
  SHIFT_HEADER,
  TERMS,
  text,
  xlsx,
} from './files';

const MEANING = [
  [
    'mei@example.test',
    '2027-01-18',
    'to_work',
    'north line',
    'café łódź',
    '05:10',
  ],
  [
    'mei@example.test',
    '2027-02-01',
    'to_home',
    'north line',
    'st marys',
    '14:15',
  ],
];

async function meaningOf(file) {
  const { rows, dateOrder } = await readSheet(await file, TERMS);
  return rows.map(({ cells }) => [
    parseEmail(cells.email!),
    parseDate(cells.date!, { ...TERMS, dateOrder }),
    parseDirection(cells.direction!),
    nameKey(cells.route!),
    nameKey(cells.stop!),
    parseTime(cells.time!),
  ]);
}

const everyCell = (change: (cell: string) => string) =>
  CLEAN.map(row => row.map(change));
const withColumn = (index: number, ...values) => [
  SHIFT_HEADER,
  ...ROWS.map((row, at) => row.with(index, values[at])),
];
const REAL_DATES = withColumn(
  1,
  new Date('2027-01-18'),
  new Date('2027-02-01')
);
const TITLED = [
  ['Roster, week 3; draft'],
  ['Date:', '7 January'],
  [],
  ...CLEAN,
];

describe('gives the same result as the clean sheet', () => {
  test.each(
    Object.entries({
      '.xlsx': () => xlsx(CLEAN),
      '.xls': () => book('biff8', { Roster: CLEAN }),
      'a web page called .xls': () => book('html', { Roster: CLEAN }),
      CSV: () => csv(CLEAN),
      'semicolons under a title': () => csv(TITLED, ';'),
      tabs: () => csv(CLEAN, '\t'),
      'a byte-order mark and a sep= line': () =>
        text(`\ufeffsep=;\n${csv(CLEAN, ';').content}`),
      'a title and notes above the header': () => xlsx(TITLED),
      'a total below the table': () => xlsx([...CLEAN, [], ['Total', 2]]),
      'empty rows and a repeated header': () =>
        csv([SHIFT_HEADER, [], ROWS[0], ['', ' ', ''], SHIFT_HEADER, ROWS[1]]),
      'a total under every column': () =>
        xlsx([...CLEAN, ['Grand total', 2, 'in: 1', 'out: 1', '2 stops']]),
      'a pasted table’s header in other words': () =>
        csv(CLEAN.toSpliced(2, 0, ['E-MAIL', 'DAY', 'WAY', 'LINE', 'PICKUP'])),
      'columns in any order, and extra ones': () =>
        xlsx(
          CLEAN.map((row, at) => [
            null,
            at ? 'Mei' : 'Employee',
            ...row.toReversed(),
            'x',
          ])
        ),
      'other headings': () =>
        csv([
          [
            'E-mail',
            'Shift date (dd/mm)',
            'In/Out',
            'ROUTE_NAME',
            'Pickup point*',
            'Time',
          ],
          ...ROWS,
        ]),
      capitals: () => xlsx(everyCell(cell => cell.toUpperCase())),
      'stray, non-breaking and invisible spaces': () =>
        xlsx(everyCell(cell => ` ${cell.replace(' ', '\u00a0 ')}\u200b\n`)),
      'decomposed accents': () => csv(everyCell(cell => cell.normalize('NFD'))),
      'a typewriter apostrophe': () =>
        csv(withColumn(4, 'Café Łódź', "St. Mary's")),
      'merged cells': () =>
        xlsx([['Week 3'], ...CLEAN], sheet => {
          for (const range of ['A1:F1', 'A3:A4', 'D3:D4'])
            sheet.mergeCells(range);
        }),
      'link and rich-text cells': () =>
        xlsx(
          withColumn(
            0,
            {
              text: 'Mei@Example.test ',
              hyperlink: 'mailto:other@example.test',
            },
            {
              richText: [
                { text: 'mei', font: { bold: true } },
                { text: '@example.test' },
              ],
            }
          )
        ),
      'emails copied from a mail program': () =>
        csv(
          withColumn(
            0,
            'Mei Tanaka <mei@example.test>;',
            'mailto:mei@example.test'
          )
        ),
      'formula cells': () =>
        xlsx(
          withColumn(1, new Date('2027-01-18'), {
            formula: 'B2+14',
            result: 46419,
          })
        ),
      'real dates': () => xlsx(REAL_DATES),
      'real dates in the 1904 system': () =>
        xlsx(
          REAL_DATES,
          (_, workbook) => (workbook.properties.date1904 = true)
        ),
      'dates with the day first': () =>
        csv(withColumn(1, '18/01/2027', '01/02/2027')),
      'dates with the month first': () =>
        csv(withColumn(1, '1/18/27', '2/1/27')),
      'short dotted dates': () => xlsx(withColumn(1, '18.1.27', '1.2.27')),
      'dates in words': () =>
        xlsx(withColumn(1, '18 Jan 2027', 'Monday, February 1st, 2027')),
      'dates without a year, as Excel saves d-mmm to CSV': () =>
        csv(withColumn(1, '18-Jan', 'Mon 1 Feb')),
      'weekdays in other languages': () =>
        csv(withColumn(1, 'Mo., 18.01.2027', 'lundi 01/02/2027')),
      'times that Excel took for numbers': () =>
        xlsx(withColumn(5, 5.1, 14.15)),
      'times with a comma or a remark': () =>
        csv(withColumn(5, '5,10', '14:15 (early)'), ';'),
      'other words for directions': () =>
        csv(withColumn(2, 'inbound', 'to_home')),
      'other ways to write times': () =>
        csv(withColumn(5, '5.10', '2:15:00 PM')),
      'the roster on the second sheet': () =>
        book('xlsx', {
          'Read me': [['Fill in the next sheet']],
          Roster: CLEAN,
        }),
      'a hidden sheet before the roster': () =>
        xlsx(CLEAN.slice(0, 2), (sheet, workbook) => {
          sheet.state = 'hidden';
          workbook.addWorksheet('This week').addRows(CLEAN);
        }),
    })
  )('%s', async (_, file) => {
    expect(await meaningOf(file())).toEqual(MEANING);
  });
});

test('keeps the styled runs that follow plain text in one cell', async () => {
  const xml = (body: string) => Buffer.from(`<?xml version="1.0"?>${body}`);
  const archive = CFB.read((await xlsx(CLEAN)).content, { type: 'buffer' });
  const strings = CFB.find(archive, '/xl/sharedStrings.xml');
  const mixed = String(Buffer.from(strings.content))
    .replace(/<\?.*?>/, '')
    .replace(
      '<t>North line</t>',
      '<t>Nor</t><r><rPr><b/></rPr><t>th</t></r><r><t> l&#105;n&#x65;</t></r>'
    );
  CFB.utils.cfb_add(archive, '/xl/sharedStrings.xml', xml(mixed));
  const content = CFB.write(archive, { type: 'buffer', fileType: 'zip' });

  expect(mixed).toContain('<t>Nor</t>');
  expect(await meaningOf({ name: 'roster.xlsx', content })).toEqual(MEANING);
});

test.each([
  ['America/Los_Angeles', 46475, false],
  ['America/Los_Angeles', 45013, true],
  ['Asia/Kolkata', 46475, false],
  ['Asia/Kolkata', 45013, true],
])(
  'in %s, serial %i is 29 March 2027 at 05:10',
  async (zone, serial, date1904) => {
    const ownZone = process.env.TZ;
    process.env.TZ = zone;
    const file = xlsx(
      [
        SHIFT_HEADER,
        ...ROWS.map(row => row.with(1, serial).with(5, 0.2152777778)),
      ],
      (sheet, workbook) => {
        workbook.properties.date1904 = date1904;
        // The second row stays unformatted, as after pasting values.
        sheet.getCell('B2').numFmt = 'd-mmm';
        sheet.getCell('F2').numFmt = 'h:mm AM/PM';
      }
    );
    const meaning = await meaningOf(file).finally(
      () => (process.env.TZ = ownZone)
    );

    expect(meaning.map(row => `${row[1]} ${row[5]}`)).toEqual([
      '2027-03-29 05:10',
      '2027-03-29 05:10',
    ]);
  }
);

test('numbers rows and letters columns as Excel does, and says what it passed over', async () => {
  const rows = [
    [],
    ['Week 3'],
    SHIFT_HEADER,
    ROWS[0],
    [],
    ['Late shift'],
    ROWS[1],
  ].map(row => (row.length > 0 ? ['', ...row] : []));
  for (const file of [csv(rows), book('xlsx', { Roster: rows })]) {
    const sheet = await readSheet(file, TERMS);
    expect(sheet.rows.map(({ row }) => row)).toEqual([4, 7]);
    expect(sheet.columns).toMatchObject({ email: 'B', time: 'G' });
    expect(sheet.remarks.at(-1)).toMatch(/^Row 6 was passed over: a note/);
  }
});

test('reads rows that a filter hides, and says so', async () => {
  const rows = [...CLEAN, [], ['Late shift'], ...ROWS];
  const file = await xlsx(rows, sheet => {
    for (const row of [3, 4, 5, 7]) sheet.getRow(row).hidden = true;
  });

  expect(await readSheet(file, TERMS)).toMatchObject({
    rows: [{ row: 2 }, { row: 3 }, { row: 6 }, { row: 7 }],
    remarks: [
      'Rows 3 and 7 were hidden or filtered out, but read like the rest.',
      expect.stringMatching(/^Row 5 was passed over/),
    ],
  });
});
