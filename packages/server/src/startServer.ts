// Puts the parts together and listens. An entry point hands in the outside.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp, messageClassesFor } from './app';
import { openPools } from './db/pools';
import { allJobs } from './jobs';
import { startJobs, type Job } from './jobs/scheduler';
import { createLiveServer } from './live/liveServer';
import { createAdmission, type Admission } from './middleware/admit';
import type { Context } from './services/context';
import { factHandlers } from './services/factHandlers';

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than a proxy's usual 60 s, so that the proxy closes first.
const KEEP_ALIVE_MS = 75_000;

interface ServerParts extends Omit<
  Context,
  'db' | 'bulkDb' | 'publish' | 'factHandlers'
> {
  portalDirectory?: string;
  jobs?: readonly Job[];
  admission?: Admission;
}

interface RunningServer {
  ctx: Context;
  port: number;
  /** Answers open requests and finishes running sweeps first. */
  stop(): Promise<void>;
}

export async function startServer({
  portalDirectory,
  jobs = allJobs,
  admission = createAdmission(),
  ...parts
}: ServerParts): Promise<RunningServer> {
  const { DATABASE_URL, PORT, HOST } = parts.settings;
  const pools = await openPools(DATABASE_URL);
  const live = await createLiveServer(DATABASE_URL, parts.log);
  const ctx: Context = {
    ...parts,
    db: pools.office.manager,
    bulkDb: pools.bulk.manager,
    publish: live.publish,
    factHandlers,
  };

  const app = createApp(ctx, pools.phones.manager, admission, portalDirectory);
  const httpServer = createServer(
    { ...messageClassesFor(app), keepAliveTimeout: KEEP_ALIVE_MS },
    app
  );
  live.attach(
    httpServer,
    { ...ctx, db: pools.phones.manager },
    admission.admitSocket
  );
  await once(
    httpServer.listen({ port: PORT, host: HOST, backlog: 4096 }),
    'listening'
  );
  const stopJobs = startJobs(ctx, jobs);

  return {
    ctx,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      const idle = setInterval(() => httpServer.closeIdleConnections(), 50);
      const grace = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_GRACE_MS
      );
      await live.close(stopJobs());
      clearInterval(idle);
      clearTimeout(grace);
      await Promise.all(Object.values(pools).map(pool => pool.destroy()));
    },
  };
}
