// Streams a table as CSV that Excel opens correctly.

import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { OutputCell, OutputColumn, OutputSheet } from './output';

/** Without it Excel reads UTF-8 as a Windows code page. */
const BYTE_ORDER_MARK = '\ufeff';
const STARTS_A_FORMULA = /^[=+\-@\t\r]/;

const lines = (rows: unknown[][]) =>
  `${Papa.unparse(rows, { escapeFormulae: STARTS_A_FORMULA })}\r\n`;

const written = (cell: OutputCell, column: OutputColumn | undefined) =>
  cell instanceof Date
    ? cell
        .toISOString()
        .slice(0, column?.shows === 'date' ? 10 : 16)
        .replace('T', ' ')
    : cell;

async function* chunksOf({ columns, batches }: OutputSheet) {
  yield BYTE_ORDER_MARK + lines([columns.map(({ title }) => title)]);
  for await (const rows of batches) {
    if (rows.length === 0) continue;
    yield lines(
      rows.map(row => row.map((cell, index) => written(cell, columns[index])))
    );
  }
}

export const writeCsv = (sheet: OutputSheet): Readable =>
  Readable.from(chunksOf(sheet), { objectMode: false });
