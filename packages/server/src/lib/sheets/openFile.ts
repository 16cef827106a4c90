// Opens an upload by what it holds, whatever it is called.

import { Refusal } from '../refusal';
import { checkArchive } from './checkArchive';
import {
  emptyFile,
  notASpreadsheet,
  notUtf8,
  passwordProtected,
} from './faults';
import type { Grid } from './grid';
import { openCsv } from './openCsv';
import { openWorkbook } from './openWorkbook';

export interface Upload {
  name: string;
  content: Buffer;
}

const ZIP_SIGNATURE = '504b0304';
/** .xls, and any workbook with a password. */
const COMPOUND_SIGNATURE = 'd0cf11e0';

const isCalledText = (name: string) => /\.(csv|tsv|txt)$/i.test(name);

function decode({ name, content }: Upload): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw isCalledText(name) ? notUtf8() : notASpreadsheet();
  }
}

/** `fit` rates a grid's header. It is under 1 without any wanted column. */
export async function openFile(
  upload: Upload,
  fit: (grid: Grid) => number
): Promise<Grid[]> {
  const signature = upload.content.toString('hex', 0, 4);
  try {
    if (signature === ZIP_SIGNATURE)
      return openWorkbook(upload.content, await checkArchive(upload.content));
    if (signature === COMPOUND_SIGNATURE) return openWorkbook(upload.content);

    const text = decode(upload);
    if (!text.trim()) throw emptyFile();
    if (/^\s*<(\?xml|!doctype|html|table)/i.test(text))
      return openWorkbook(text.trim());
    const grid = openCsv(text, fit);
    if (fit(grid) < 1 && !isCalledText(upload.name)) throw notASpreadsheet();
    return [grid];
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw /password|encrypt/i.test(String(error))
      ? passwordProtected()
      : notASpreadsheet();
  }
}
