// The process that reads uploads. See readInChildProcess.ts for its other end.

import { Refusal } from '../refusal';
import type { ReaderReply, ReaderTask } from './readInChildProcess';
import { readSheet } from './readSheet';
import { batchesOf } from '../batches';
import { warmUp } from './warmUp';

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

process.on('message', (task: ReaderTask) => void read(task));
if (process.argv.includes('--warm-up')) await warmUp();
