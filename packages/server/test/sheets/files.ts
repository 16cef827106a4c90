// Makes the files that the tests upload, and opens those that they download.

import * as XLSX from '@e965/xlsx';
import excel, { type CellValue, type Workbook, type Worksheet } from 'exceljs';
import Papa from 'papaparse';

export const SHIFT_HEADER = [
  'Employee email',
  'Date',
  'Direction',
  'Route',
  'Stop',
  'Departure',
];

export const ROWS = [
  [
    'mei@example.test',
    '2027-01-18',
    'To work',
    'North line',
    'Café Łódź',
    '05:10',
  ],
  [
    'mei@example.test',
    '2027-02-01',
    'To home',
    'North line',
    'St Mary’s',
    '14:15',
  ],
];
export const CLEAN = [SHIFT_HEADER, ...ROWS];

export const NOW = new Date('2027-01-12T09:00Z');
export const TERMS = { kind: 'shifts', uploadedAt: NOW } as const;

export const text = (content: string | Buffer, name = 'roster.csv') => ({
  name,
  content: Buffer.from(content),
});

export const csv = (rows: unknown[][], delimiter = ',') => ({
  name: 'roster.csv',
  content: Buffer.from(Papa.unparse(rows, { delimiter })),
});

/** Written by another library than the one that reads it. */
export async function xlsx(
  rows: CellValue[][],
  adjust?: (sheet: Worksheet, workbook: Workbook) => void
) {
  const workbook = new excel.Workbook();
  const sheet = workbook.addWorksheet('Roster');
  sheet.addRows(rows);
  adjust?.(sheet, workbook);
  return {
    name: 'roster.xlsx',
    content: Buffer.from(await workbook.xlsx.writeBuffer()),
  };
}

export function book(
  bookType: XLSX.BookType,
  sheets: Record<string, unknown[][]>
) {
  const workbook = XLSX.utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    XLSX.utils.book_append_sheet(workbook, XLSX.utils.aoa_to_sheet(rows), name);
  const content: Buffer = XLSX.write(workbook, { type: 'buffer', bookType });
  return { name: 'roster.xls', content };
}

export function zip(parts: Record<string, Buffer>) {
  const archive = XLSX.CFB.utils.cfb_new();
  for (const [path, content] of Object.entries(parts))
    XLSX.CFB.utils.cfb_add(archive, path, content);
  const content: Buffer = XLSX.CFB.write(archive, {
    type: 'buffer',
    fileType: 'zip',
  });
  return { name: 'roster.xlsx', content };
}

export const openXlsx = (content: Buffer) =>
  new excel.Workbook().xlsx.load(content);

/** Each row as an object keyed by the header. */
export function recordsOf(sheet: Worksheet) {
  const [header, ...rows] = sheet.getSheetValues().slice(1) as CellValue[][];
  return rows.map(row =>
    Object.fromEntries(
      header.flatMap((title, index) => [[title, row[index] ?? null]])
    )
  );
}

export const openCsv = (content: Buffer) =>
  Papa.parse<Record<string, string>>(content.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;
