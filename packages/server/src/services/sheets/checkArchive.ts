// Refuses an .xlsx that is past a limit before the slow work of parsing it.

import type { Readable } from 'node:stream';
import {
  IMPORT_LIMITS,
  MEGABYTE,
} from '@shiftline/shared/contracts/admin/imports';
import yauzl from 'yauzl';
import { tooManyRows, unpacksTooLarge } from './faults';
import { MAX_FILLED_ROWS } from './grid';

/** Rows that only carry formatting don't count. May count a few too few. */
async function checkRowCount(part: Readable): Promise<void> {
  let filled = 0;
  let tail = '';
  for await (const chunk of part.setEncoding('latin1')) {
    const rows = `${tail}${chunk}`.split('row>');
    tail = rows.pop()?.slice(-2000) ?? '';
    filled += rows.filter(row => /(v|is)>/.test(row)).length;
    if (filled > MAX_FILLED_ROWS) throw tooManyRows();
  }
}

export async function checkArchive(content: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(content);
  const entries: yauzl.Entry[] = [];
  let declared = 0;
  for await (const entry of archive.eachEntry()) {
    declared += entry.uncompressedSize;
    if (declared > IMPORT_LIMITS.unpackedMb * MEGABYTE) throw unpacksTooLarge();
    entries.push(entry);
  }
  // Every part is unpacked, since yauzl stops at one that understates its size.
  for (const entry of entries)
    await checkRowCount(await archive.openReadStreamPromise(entry));
}
