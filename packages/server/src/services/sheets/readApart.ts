// Reads uploads in a process of their own, one at a time. A heavy workbook then
// can't hold up requests, and one that exhausts memory ends only that process.

import { fork, type ChildProcess } from 'node:child_process';
import type { ImportKind } from '@shiftline/shared/contracts/admin/imports';
import type { RefusalBody } from '@shiftline/shared/contracts/refusal';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { Refusal } from '../refusal';
import { tooHeavy } from './faults';
import type { Upload } from './openFile';
import type { Sheet } from './readSheet';
import type { SheetRow } from './readTable';

export interface ReaderTask {
  upload: Upload;
  kind: ImportKind;
}

export type ReaderReply =
  | { rowsJson: string }
  | { sheet: Omit<Sheet, 'rows'> }
  | { status: number; refusal: RefusalBody };

const HEAP_LIMIT_MB = 640;
const TIME_LIMIT_MS = 2 * MINUTE_MS;
/** A mended sheet tends to follow soon, so the reader waits around for it. */
const IDLE_MS = MINUTE_MS;

let reader: ChildProcess | undefined;
let stopTimer: NodeJS.Timeout | undefined;
let queue: Promise<unknown> = Promise.resolve();

function startReader(): ChildProcess {
  const child = fork(new URL('./reader.worker.js', import.meta.url), {
    execArgv: [...process.execArgv, `--max-old-space-size=${HEAP_LIMIT_MB}`],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  // It never keeps the server alive, and ends by itself when the server does.
  child.unref();
  child.channel?.unref();
  return child;
}

function stopAfter(child: ChildProcess, ms: number): NodeJS.Timeout {
  clearTimeout(stopTimer);
  stopTimer = setTimeout(() => child.kill('SIGKILL'), ms);
  return stopTimer;
}

function run(task: ReaderTask): Promise<Sheet> {
  if (!reader?.connected || reader.killed) reader = startReader();
  const child = reader;
  stopAfter(child, TIME_LIMIT_MS);

  const rows: SheetRow[] = [];
  return new Promise<Sheet>((resolve, reject) => {
    child
      .on('message', (reply: ReaderReply) => {
        if ('rowsJson' in reply) rows.push(...JSON.parse(reply.rowsJson));
        else if ('sheet' in reply) resolve({ ...reply.sheet, rows });
        else reject(new Refusal(reply.status, reply.refusal));
      })
      // Running out of time or of memory both end it with a signal.
      .on('exit', (code, signal) =>
        reject(signal ? tooHeavy() : new Error(`Sheet reader exited: ${code}`))
      )
      .on('error', reject)
      .send(task, error => error && reject(error));
  }).finally(() => {
    for (const event of ['message', 'exit', 'error'])
      child.removeAllListeners(event);
    stopAfter(child, IDLE_MS).unref();
  });
}

export function readApart(upload: Upload, kind: ImportKind): Promise<Sheet> {
  const sheet = queue.then(() => run({ upload, kind }));
  // The caller hears of a failure. The queue only waits, and keeps no rows.
  queue = Promise.allSettled([sheet]).then(() => null);
  return sheet;
}
