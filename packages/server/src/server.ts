// The production entry point.

import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { runCommand } from './commands/runCommand';
import { createLogger } from './config/logger';
import { readSettings, settingsSchema } from './config/settings';
import { startOfficeThread } from './office/officeThread';
import { startServer } from './startServer';

/** A silent SMTP server or database mustn't hold up a restart for longer. */
const STOP_LIMIT_MS = 15_000;

runCommand(async () => {
  const settings = readSettings(settingsSchema, process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const portalDirectory = fileURLToPath(
    new URL('../../portal/dist', import.meta.url)
  );
  const server = await startServer(
    { settings, log, clock: { now: () => new Date() }, portalDirectory },
    publish => startOfficeThread(settings, publish)
  );
  log.info({ port: server.port }, 'listening');

  const signal = await new Promise(resolve => {
    process.once('SIGTERM', resolve).once('SIGINT', resolve);
  });
  log.info({ signal }, 'stopping');
  await Promise.race([
    server.stop().then(() => log.info('stopped')),
    pause(STOP_LIMIT_MS).then(() => log.warn('gave up on unfinished work')),
  ]);
  process.exit(0);
});
