// The real server on `shiftline_dev`, with the demo running beside its jobs.
// `npm run dev` forks it, and again after each edit.

import { createLogger } from '../../packages/server/src/config/logger';
import {
  readSettings,
  settingsSchema,
} from '../../packages/server/src/config/settings';
import { allJobs } from '../../packages/server/src/jobs';
import { startJobs } from '../../packages/server/src/jobs/scheduler';
import { createSmtpMailer } from '../../packages/server/src/services/notifications/mail/smtpMailer';
import { startOneThreadServer } from '../oneThreadServer';
import { LOOPBACK } from '../listen';
import { demoJobs, seedDemo } from './demo';
import { offerRide } from './demoRide';
import { devDatabaseUrl } from './devDatabase';

process.on('disconnect', () => process.exit());

const settings = readSettings(settingsSchema, {
  DATABASE_URL: devDatabaseUrl(),
  HOST: LOOPBACK,
  PORT: '0',
  PUBLIC_URL: process.env.PUBLIC_URL,
  SMTP_URL: process.env.SMTP_URL,
  TOKEN_SECRET: 'only-for-development-0123456789-abcdef',
  SMS_GATEWAY: '+{number}@sms.northfield.example',
  MAIL_FROM: 'Shiftline <shuttle@northfield.example>',
});
const { ctx, port } = await startOneThreadServer({
  settings,
  log: createLogger('warn'),
  clock: { now: () => new Date() },
  mailer: createSmtpMailer(settings),
  // They start once the history is seeded, or timetables would begin today.
  jobs: [],
});

// Changes made in the portal can leave the demo without a part that it needs.
const logFailure = (err: unknown) =>
  ctx.log.error({ err }, 'the demo could not be topped up');

await seedDemo(ctx).catch(logFailure);
startJobs(ctx, allJobs);
startJobs(ctx, demoJobs);
process.on('message', () => offerRide(ctx).catch(logFailure));
process.send?.(port);
