// The entry point of the office's thread. See officeThread.ts.

import { getPriority, setPriority } from 'node:os';
import { parentPort, workerData } from 'node:worker_threads';
import { createLogger } from '../config/logger';
import { prepareReader } from '../lib/sheets/readInChildProcess';
import { loadWorkbookWriter } from '../lib/sheets/writeWorkbook';
import { createSmtpMailer } from '../services/notifications/mail/smtpMailer';
import type { OfficeData, OfficeRequest, OfficeStarted } from './officeThread';
import { startOffice } from './startOffice';

/** It then gets a quarter of a core that the phones' thread wants too. */
const NICENESS = 5;

// Elsewhere a priority belongs to the whole process, and raising one takes root.
if (process.platform === 'linux' && getPriority() < NICENESS)
  setPriority(NICENESS);

await loadWorkbookWriter();
const { settings, events }: OfficeData = workerData;
const { port, mailer, stop } = await startOffice({
  settings,
  log: createLogger(settings.LOG_LEVEL),
  clock: { now: () => new Date() },
  mailer: createSmtpMailer(settings),
  publish: (...event) => events.postMessage(event),
});

async function answer(request: OfficeRequest) {
  if (request === 'stop') {
    await stop();
    return events.close();
  }
  // A cloned Error would lose the fields that say what the relay answered.
  const fault = await mailer
    .send(request.mail)
    .catch((error: Error) => ({ ...error, message: error.message }));
  request.reply.postMessage(fault);
}

parentPort?.on('message', request => void answer(request));
parentPort?.postMessage({ port, mailerId: mailer.id } satisfies OfficeStarted);
prepareReader();
