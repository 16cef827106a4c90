// Opens an Excel workbook as grids. Dates are worked out from their serial
// numbers and never pass through a Date, so the server's zone plays no part.

import * as XLSX from '@e965/xlsx';
import type { Grid } from './grid';
import { memoize } from '../collections';
import { tidy } from './text';

type CellRows = (XLSX.CellObject | undefined)[][];

const MAX_MERGED_COLUMNS = 64;

const ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

const LAST_CODE_POINT = 0x10ffff;

const decodeEntity = (entity: string, number: string | undefined) =>
  number
    ? String.fromCodePoint(Math.min(Number(`0${number}`), LAST_CODE_POINT))
    : (ENTITIES[entity] ?? entity);

/** Where plain text goes on in styled runs, the library stops at the first. */
function laterRuns(richText: unknown): string {
  if (typeof richText !== 'string' || !richText.includes('<r>')) return '';
  if (!/^\s*<t/.test(richText)) return '';
  return [...richText.matchAll(/>([^<>]*)<\/t>\s*<\/r>/g)]
    .map(([, text]) => text)
    .join('')
    .replace(/&(?:#(\d+|x[\da-f]+)|\w+);/gi, decodeEntity);
}

const isDateFormat = (format: string | number): boolean =>
  XLSX.SSF.is_date(String(format));

function serialText(serial: number, date1904: boolean): string {
  // To the second: 0.2152777778 is 05:10, and so is 0.2152777777.
  const seconds = Math.round(serial * 86_400);
  // A time past midnight, such as 25:10, isn't a day in January 1900.
  if (seconds >= 86_400 && seconds < 2 * 86_400)
    return XLSX.SSF.format('[h]:mm', seconds / 86_400);
  const parts = [
    seconds >= 86_400 && 'yyyy-mm-dd',
    (seconds % 86_400 > 0 || seconds === 0) &&
      (seconds % 60 > 0 ? 'hh:mm:ss' : 'hh:mm'),
  ];
  const format = parts.filter(Boolean).join(' ');
  return XLSX.SSF.format(format, seconds / 86_400, { date1904 }) || `${serial}`;
}

/** Gives every cell of a merged range the value that it shows. */
function fillMerges(rows: CellRows, merges: XLSX.Range[]): void {
  for (const { s: start, e: end } of merges) {
    const shown = rows[start.r]?.[start.c];
    const lastColumn = Math.min(end.c, start.c + MAX_MERGED_COLUMNS);
    rows.slice(start.r, end.r + 1).forEach(cells => {
      for (let c = start.c; c <= lastColumn; c++) cells[c] = shown;
    });
  }
}

/** The visible sheets. Text is a web page or XML that calls itself .xls. */
export function openWorkbook(
  content: Buffer | string,
  { findHiddenRows = false } = {}
): Grid[] {
  const { SheetNames, Sheets, Workbook } = XLSX.read(content, {
    type: typeof content === 'string' ? 'string' : 'buffer',
    dense: true,
    raw: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    // An .xlsx gives its hidden rows only with the styles, which take longer.
    cellStyles: findHiddenRows,
  });
  const date1904 = Boolean(Workbook?.WBProps?.date1904);
  const asDate = memoize((serial: number) => serialText(serial, date1904));
  const showsDate = memoize(isDateFormat);

  function textOf(cell: XLSX.CellObject, expected?: 'date' | 'time'): string {
    const { t: type, v: value = '', z: format = '' } = cell;
    if (type === 'e') return XLSX.utils.format_cell(cell);
    if (typeof value !== 'number') return tidy(value + laterRuns(cell.r));
    const isDuration = !expected && String(format).startsWith('[h');
    if (isDuration) return XLSX.SSF.format('[h]:mm:ss', value);
    // A time typed with a point, in a column that keeps its last zero.
    if (expected === 'time' && value >= 1 && /0\.00$/.test(`${format}`))
      return value.toFixed(2);
    const isSerial =
      showsDate(format) ||
      (expected && value > 30_000 && value < 80_000) ||
      (expected === 'time' && value < 1);
    return isSerial ? asDate(value) : String(value);
  }

  return SheetNames.flatMap((name, index): Grid[] => {
    const sheet = Sheets[name];
    if (!sheet || Workbook?.Sheets?.[index]?.Hidden) return [];
    const rows: CellRows = sheet['!data'] ?? [];
    fillMerges(rows, sheet['!merges'] ?? []);
    return [
      {
        name: tidy(name),
        height: rows.length,
        widthOf: row => rows[row]?.length ?? 0,
        isHidden: row => Boolean(sheet['!rows']?.[row]?.hidden),
        text(row, column, expected) {
          const cell = rows[row]?.[column];
          return cell ? textOf(cell, expected) : '';
        },
      },
    ];
  });
}
