// Reads uploads in a process of their own, one at a time. A heavy workbook then
// can't hold up requests, and one that exhausts memory ends only that process.

import { fork, type ChildProcess } from 'node:child_process';
import { on } from 'node:events';
import { MEGABYTE } from '@shiftline/shared/contracts/admin/imports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import pLimit from 'p-limit';
import { Refusal, type RefusalParts } from '../refusal';
import { tooHeavy } from './faults';
import type { Upload } from './openFile';
import type { ReadOptions, Sheet } from './readSheet';
import type { SheetRow } from './readTable';

export interface ReaderTask {
  upload: Upload;
  options: ReadOptions;
}

export type ReaderReply =
  | { rowsJson: string }
  | { sheet: Omit<Sheet, 'rows'> }
  | { refusal: RefusalParts };

const HEAP_LIMIT_MB = 640;
const LARGE_FILE = 2 * MEGABYTE;
const LARGE_IMPORT_MS = 5 * MINUTE_MS;
const TIME_LIMIT_MS = 2 * MINUTE_MS;

let reader: ChildProcess | undefined;
const oneAtATime = pLimit(1);

function runningReader(...args: string[]): ChildProcess {
  if (reader?.connected && !reader.killed) return reader;
  reader = fork(new URL('./reader.worker.js', import.meta.url), args, {
    execArgv: [
      ...process.execArgv,
      `--max-old-space-size=${HEAP_LIMIT_MB}`,
      // It mostly waits, and would hold on to a larger young heap meanwhile.
      '--max-semi-space-size=8',
    ],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // If it couldn't be started, the next upload tries again.
  reader.on('error', () => (reader = undefined));
  // It never keeps the server alive, and ends by itself when the server does.
  reader.unref();
  reader.channel?.unref();
  return reader;
}

/** Spares the first upload the wait for a reader that is up to speed. */
export const prepareReader = (): void => void runningReader('--warm-up');

async function run(task: ReaderTask): Promise<Sheet> {
  const child = runningReader();
  const timeLimit = setTimeout(() => child.kill('SIGKILL'), TIME_LIMIT_MS);
  const rows: SheetRow[] = [];
  try {
    child.send(task);
    for await (const [message] of on(child, 'message', { close: ['exit'] })) {
      const reply: ReaderReply = message;
      if ('rowsJson' in reply) rows.push(...JSON.parse(reply.rowsJson));
      else if ('sheet' in reply) return { ...reply.sheet, rows };
      else throw new Refusal(reply.refusal);
    }
  } finally {
    clearTimeout(timeLimit);
    // A large file leaves it holding memory that the rest of the import needs.
    if (task.upload.content.length > LARGE_FILE && child.kill('SIGKILL'))
      setTimeout(prepareReader, LARGE_IMPORT_MS).unref();
  }
  // Running out of time or of memory both end it with a signal.
  throw child.signalCode
    ? tooHeavy()
    : new Error(`Sheet reader exited: ${child.exitCode}`);
}

export const readInChildProcess = (upload: Upload, options: ReadOptions) =>
  oneAtATime(run, { upload, options });
