// Refuses an .xlsx that is past a limit before the slow work of parsing it.

import { buffer } from 'node:stream/consumers';
import { inflateRawSync } from 'node:zlib';
import {
  IMPORT_LIMITS,
  MEGABYTE,
} from '@shiftline/shared/contracts/admin/imports';
import yauzl from 'yauzl';
import { tooManyRows, unpacksTooLarge } from './faults';
import { EXCEL_LAST_ROW, MAX_FILLED_ROWS } from './grid';

const HIDDEN_ROW = /[<:]row [^<>]{0,300}hidden=["'](1|true)/;
/** Naming hidden rows loads every empty cell, which could exhaust the reader. */
const NAMES_HIDDEN_ROWS_UP_TO = 50 * MEGABYTE;

/** Fails on a part that is larger than it claims. */
async function unpack(archive: yauzl.ZipFile, entry: yauzl.Entry) {
  const packed = await buffer(
    await archive.openReadStreamPromise(entry, { decodeFileData: false })
  );
  return entry.isCompressed()
    ? inflateRawSync(packed, { maxOutputLength: entry.uncompressedSize || 1 })
    : packed;
}

/** Rows that only carry formatting don't count. */
function hasTooManyRows(part: string): boolean {
  const rows = part.split('row>', EXCEL_LAST_ROW);
  return (
    rows.length > MAX_FILLED_ROWS &&
    rows.filter(row => /(v|is)>/.test(row)).length > MAX_FILLED_ROWS
  );
}

export async function checkArchive(
  content: Buffer
): Promise<{ findHiddenRows: boolean }> {
  const archive = await yauzl.fromBufferPromise(content);
  const entries: yauzl.Entry[] = [];
  let declared = 0;
  for await (const entry of archive.eachEntry()) {
    declared += entry.uncompressedSize;
    if (declared > IMPORT_LIMITS.unpackedMb * MEGABYTE) throw unpacksTooLarge();
    entries.push(entry);
  }

  let hidesRows = false;
  for (const entry of entries) {
    const part = (await unpack(archive, entry)).toString('latin1');
    if (hasTooManyRows(part)) throw tooManyRows();
    hidesRows ||= HIDDEN_ROW.test(part);
  }
  return { findHiddenRows: hidesRows && declared <= NAMES_HIDDEN_ROWS_UP_TO };
}
