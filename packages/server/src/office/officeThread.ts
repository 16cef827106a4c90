// Runs the office on a thread of its own, so that neither its long loops nor its
// garbage collection can hold up a scan, a position or a booking.

import { once } from 'node:events';
import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import type { Settings } from '../config/settings';
import type { Mail, Publish } from '../services/context';
import type { Office } from './startOffice';

const HEAP_LIMITS = {
  // From 2 GB on, V8 lets a heap grow to four times what is in use.
  maxOldGenerationSizeMb: 1536,
  // Half the default, which the thread would hold on to while idle.
  maxYoungGenerationSizeMb: 24,
};

export interface OfficeData {
  settings: Settings;
  /** Carries the arguments of each `publish`, since the sockets are out here. */
  events: MessagePort;
}

export type OfficeRequest = 'stop' | { mail: Mail; reply: MessagePort };

/** The thread's first and only message. */
export interface OfficeStarted {
  port: number;
  mailerId?: string;
}

/** An uncaught error in the thread ends the process, as one out here does. */
export async function startOfficeThread(
  settings: Settings,
  publish: Publish
): Promise<Office> {
  const { port1: published, port2: events } = new MessageChannel();
  published.on('message', (event: Parameters<Publish>) => publish(...event));
  const worker = new Worker(new URL('./office.worker.js', import.meta.url), {
    workerData: { settings, events } satisfies OfficeData,
    transferList: [events],
    resourceLimits: HEAP_LIMITS,
  });
  const [started] = await once(worker, 'message');
  const { port, mailerId }: OfficeStarted = started;

  // Sign-in codes go over the office's connections, as relays allow only a few.
  async function send(mail: Mail) {
    const { port1: answers, port2: reply } = new MessageChannel();
    worker.postMessage({ mail, reply } satisfies OfficeRequest, [reply]);
    const [fault] = await once(answers, 'message');
    answers.close();
    if (fault) throw Object.assign(new Error(fault.message), fault);
  }

  return {
    port,
    mailer: { id: mailerId, send },
    async stop() {
      worker.postMessage('stop' satisfies OfficeRequest);
      await once(published, 'close');
    },
  };
}
