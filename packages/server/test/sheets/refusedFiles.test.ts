import { CFB } from '@e965/xlsx';
import { describe, expect, test } from 'vitest';
import { readSheet } from '../../src/lib/sheets/readSheet';
import {
  CLEAN,
  csv,
  ROWS,
  SHIFT_HEADER,
  TERMS,
  text,
  xlsx,
  zip,
} from './files';

describe('names the cause and the cure', () => {
  function understated(size: number) {
    const file = zip({ 'xl/worksheets/sheet1.xml': Buffer.alloc(1000) });
    const entry = file.content.lastIndexOf('PK\x01\x02');
    // Marked as deflated, since a stored part's two sizes have to agree.
    file.content.writeUInt16LE(8, entry + 10);
    file.content.writeUInt32LE(size, entry + 24);
    return file;
  }
  async function encrypted() {
    const file = CFB.utils.cfb_new();
    CFB.utils.cfb_add(file, 'EncryptedPackage', Buffer.alloc(64, 7));
    return text(CFB.write(file, { type: 'buffer' }), 'roster.xlsx');
  }

  test.each([
    [
      'a missing column',
      () => xlsx(CLEAN.map(row => row.toSpliced(1, 1))),
      /Sheet “Roster” has no “Date” column. We read a grid/,
    ],
    [
      'no header',
      () => csv(ROWS),
      /no “Employee email”, .* or “Shift” column. We read a grid/,
    ],
    ['no rows', () => xlsx([SHIFT_HEADER]), /no rows under its headings/],
    ['an empty file', () => text(''), /is empty/],
    [
      'a column twice',
      () => csv(CLEAN.map((row, at) => [...row, at ? 'Elm Road' : 'Stop'])),
      /Columns E and G are both headed “Stop”/,
    ],
    [
      'a picture',
      () => text(Buffer.from('89504e470d0a1a0a', 'hex'), 'roster.xlsx'),
      /isn’t a spreadsheet/,
    ],
    [
      'a letter',
      () => text('Dear "Petra",\nsee you', 'roster.xlsx'),
      /isn’t a spreadsheet/,
    ],
    [
      'a Word document',
      () => zip({ 'word/document.xml': Buffer.from('<a/>') }),
      /isn’t a spreadsheet/,
    ],
    [
      'half a workbook',
      async () => text((await xlsx(CLEAN)).content.subarray(0, 3000), 'a.xlsx'),
      /damaged/,
    ],
    ['a password', encrypted, /protected by a password. Save a copy without/],
    [
      'Windows text',
      () => text(Buffer.from(String(csv(CLEAN).content), 'latin1')),
      /isn’t UTF-8.*CSV UTF-8/,
    ],
    [
      'an open quote',
      () => text(`${SHIFT_HEADER}\n${ROWS[0]}\n"${ROWS[1]}\n${ROWS[0]}`),
      /Row 3 has a quotation mark/,
    ],
    [
      'too much when unpacked',
      () => understated(420e6),
      /unpacks to more than 150 MB/,
    ],
    ['a part that isn’t what it claims', () => understated(10), /damaged/],
    [
      'too many rows of CSV',
      () => text(SHIFT_HEADER + '\na@b'.repeat(200_001)),
      /more than 200,000 rows/,
    ],
    [
      'too many rows, before parsing the workbook',
      () =>
        zip({
          'sheet1.xml': Buffer.from(
            '<row r="1"><c><v>1</v></c></row>'.repeat(201_000)
          ),
        }),
      /more than 200,000 rows/,
    ],
  ])('%s', async (_, file, message) => {
    await expect(readSheet(await file(), TERMS)).rejects.toThrow(message);
  });
});
