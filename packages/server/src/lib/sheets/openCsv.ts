// Opens delimited text as a grid.

import { MEGABYTE } from '@shiftline/shared/contracts/admin/imports';
import Papa from 'papaparse';
import { badRequest } from '../refusal';
import { tooManyRows } from './faults';
import { HEADER_SEARCH_ROWS, MAX_FILLED_ROWS, type Grid } from './grid';
import { tidy } from './text';

const DELIMITERS = [',', ';', '\t', '|'];

const gridOf = (rows: string[][]): Grid => ({
  name: null,
  height: rows.length,
  widthOf: row => rows[row]?.length ?? 0,
  text: (row, column) => tidy(rows[row]?.[column] ?? ''),
});

/** Quotes a cell such as `"Week 4" plan`, which would swallow the rows after it. */
function mendQuotes(text: string, delimiter: string): string {
  const quoted = `"[^"]*(?:""[^"]*)*" *(?![^${delimiter}\n])`;
  const partlyQuoted = `"[^"\n]*"[^${delimiter}\n]+`;
  return text.replace(
    new RegExp(`(?<![^${delimiter}\n])(?:${quoted}|(${partlyQuoted}))`, 'g'),
    (cell, isPartly) => (isPartly ? `"${cell.replaceAll('"', '""')}"` : cell)
  );
}

/** A title misleads any guess, so the delimiter is the one with the best `fit`. */
export function openCsv(content: string, fit: (top: Grid) => number): Grid {
  // Excel hides a "sep=" line, and numbers the rows without it.
  const text = content
    .trimEnd()
    .replace(/\r\n?/g, '\n')
    .replace(/^sep=.\n/i, '');
  const fits = DELIMITERS.map(delimiter => {
    const top = { delimiter, preview: HEADER_SEARCH_ROWS, fastMode: false };
    const start = mendQuotes(text.slice(0, MEGABYTE), delimiter);
    return fit(gridOf(Papa.parse<string[]>(start, top).data));
  });
  const delimiter = DELIMITERS[fits.indexOf(Math.max(...fits))] ?? ',';

  const rows: string[][] = [];
  let row = 0;
  let filled = 0;
  Papa.parse<string[]>(mendQuotes(text, delimiter), {
    delimiter,
    fastMode: false,
    step({ data: cells, errors }) {
      // A stray quote would silently swallow the rows after it.
      if (errors.length > 0 && fits.some(one => one >= 1))
        throw badRequest('broken_quotes', { row: row + 1 });
      if (cells.some(Boolean)) {
        if (++filled > MAX_FILLED_ROWS) throw tooManyRows();
        rows[row] = cells;
      }
      row++;
    },
  });
  return gridOf(rows);
}
