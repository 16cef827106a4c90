// The process that reads uploads. See readInChildProcess.ts for its other end.

import * as XLSX from '@e965/xlsx';
import { batchesOf } from '../batches';
import { Refusal } from '../refusal';
import type { ReaderReply, ReaderTask } from './readInChildProcess';
import { readSheet } from './readSheet';

const reply = (message: ReaderReply) =>
  new Promise(sent => process.send?.(message, undefined, {}, sent));

async function read({ upload, options }: ReaderTask): Promise<void> {
  try {
    const { rows, ...sheet } = await readSheet(upload, options);
    // The server takes in a batch at a time, and JSON faster than objects.
    for (const batch of batchesOf(rows))
      await reply({ rowsJson: JSON.stringify(batch) });
    await reply({ sheet });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    await reply({ refusal: error.parts });
  }
}

const ROWS = 2000;
const READS = 6;

/** Reads a made-up workbook: until its code is compiled, a real one takes twice as long. */
async function warmUp(): Promise<void> {
  const uploadedAt = new Date();
  const roster = XLSX.utils.json_to_sheet(
    Array.from({ length: ROWS }, (_, index) => ({
      email: `${index}@example.invalid`,
      date: uploadedAt,
      direction: 'To work',
      route: 'A',
      stop: 'B',
      time: '05:00',
    }))
  );
  const content: Buffer = XLSX.write(XLSX.utils.book_new(roster), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  });
  for (let read = 0; read < READS; read++)
    await readSheet({ name: '', content }, { kind: 'shifts', uploadedAt });
}

process.on('message', (task: ReaderTask) => void read(task));
if (process.argv.includes('--warm-up')) await warmUp();
