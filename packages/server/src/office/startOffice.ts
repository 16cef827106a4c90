// The office is the half of a server that no phone waits for: admins' calls,
// the sweeps, bulk jobs and mail.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createOfficeServer } from '../app';
import { openOfficePools } from '../db/pools';
import { allJobs } from '../jobs';
import { startJobs, type Job } from '../jobs/scheduler';
import { createAdmission } from '../middleware/admit';
import { OFFICE_HOST } from '../middleware/proxyToOffice';
import type { Context, Mailer } from '../services/context';
import { factHandlers } from '../services/factHandlers';

export interface Office {
  /** On loopback. */
  port: number;
  mailer: Mailer;
  /** Finishes running sweeps first. */
  stop(): Promise<void>;
}

export interface OfficeParts extends Omit<
  Context,
  'db' | 'bulkDb' | 'factHandlers'
> {
  jobs?: readonly Job[];
}

/** It brings the database's schema up to date. */
export async function startOffice({
  jobs = allJobs,
  ...parts
}: OfficeParts): Promise<Office & { ctx: Context }> {
  const { close, ...pools } = await openOfficePools(
    parts.settings.DATABASE_URL
  );
  const ctx: Context = { ...parts, ...pools, factHandlers };
  const httpServer = createOfficeServer(ctx, createAdmission());
  await once(httpServer.listen(0, OFFICE_HOST), 'listening');
  const stopJobs = startJobs(ctx, jobs);

  return {
    ctx,
    port: (httpServer.address() as AddressInfo).port,
    mailer: parts.mailer,
    async stop() {
      httpServer.close().closeAllConnections();
      await stopJobs();
      await close();
    },
  };
}
