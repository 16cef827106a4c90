// Streams tables as an .xlsx with real dates, a frozen header and filters.

import { once } from 'node:events';
import { PassThrough, type Readable } from 'node:stream';
import type { DataValidation, Style, Workbook } from 'exceljs';
import { columnLetters, EXCEL_LAST_ROW } from './grid';
import type { OutputCell, OutputColumn, OutputSheet } from './output';
import { eachInTurns, nextTurn } from '../batches';

declare module 'exceljs' {
  // Its types know validation only cell by cell.
  interface Worksheet {
    dataValidations: { add(range: string, rule: DataValidation): void };
  }
}

const LAST_ROW_WITH_CHOICES = 20_000;

// Dates and counts would stand at the right, against the next column's text.
const alignment = { horizontal: 'left' } as const;

// The writer remembers a style by identity, so cells share these objects.
const STYLES = {
  date: { numFmt: 'yyyy-mm-dd', alignment },
  dateTime: { numFmt: 'yyyy-mm-dd hh:mm', alignment },
  time: { numFmt: 'hh:mm', alignment },
  plain: { alignment },
  heading: {
    font: { name: 'Calibri', size: 11, bold: true },
    border: { bottom: { style: 'thin' } },
  },
} satisfies Record<string, Partial<Style>>;

function addPage(workbook: Workbook, name: string, columns: OutputColumn[]) {
  const page = workbook.addWorksheet(name, {
    views: [{ state: 'frozen', ySplit: 1 }],
  });
  const styles = columns.map(({ shows }) => STYLES[shows ?? 'plain']);
  page.columns = columns.map(({ title, width }, index) => ({
    header: title,
    width,
    style: styles[index],
  }));
  page.getRow(1).eachCell(cell => (cell.style = STYLES.heading));
  columns.forEach(({ choices }, index) => {
    const letters = columnLetters(index);
    if (choices)
      page.dataValidations.add(
        `${letters}2:${letters}${LAST_ROW_WITH_CHOICES}`,
        {
          type: 'list',
          allowBlank: true,
          formulae: [choices],
        }
      );
  });

  let height = 1;
  return {
    isFull: () => height === EXCEL_LAST_ROW,
    add(cells: OutputCell[]) {
      const row = page.getRow(++height);
      cells.forEach((value, index) => {
        if (value !== null)
          Object.assign(row.getCell(index + 1), {
            value,
            style: styles[index],
          });
      });
      row.commit();
    },
    finish() {
      page.autoFilter = `A1:${columnLetters(columns.length - 1)}${height}`;
      page.commit();
    },
  };
}

/** Loading it blocks the event loop, so the office does that before it listens. */
export const loadWorkbookWriter = () => import('exceljs');

async function fill(stream: PassThrough, sheets: OutputSheet[]): Promise<void> {
  const { default: excel } = await loadWorkbookWriter();
  await nextTurn();
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  workbook.creator = workbook.lastModifiedBy = 'Shiftline';

  for (const { name, columns, batches } of sheets) {
    let pages = 1;
    let page = addPage(workbook, name, columns);
    for await (const rows of batches) {
      await eachInTurns(rows, cells => {
        if (page.isFull()) {
          page.finish();
          page = addPage(workbook, `${name} ${++pages}`, columns);
        }
        page.add(cells);
      });
      if (stream.destroyed) return;
      // The writer ignores a slow download, so we wait for it here.
      if (stream.writableNeedDrain) await once(stream, 'drain');
    }
    page.finish();
  }
  await nextTurn();
  await workbook.commit();
}

export function writeWorkbook(...sheets: OutputSheet[]): Readable {
  const stream = new PassThrough();
  fill(stream, sheets).catch((error: Error) => stream.destroy(error));
  return stream;
}
