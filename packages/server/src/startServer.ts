// Puts the parts together and listens. An entry point hands in the outside.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createPublicServer } from './app';
import { openPhonePools } from './db/pools';
import { createLiveServer } from './live/liveServer';
import { createAdmission, type Admission } from './middleware/admit';
import type { Office } from './office/startOffice';
import type { Context, Publish } from './services/context';
import { factHandlers } from './services/factHandlers';

const SHUTDOWN_GRACE_MS = 10_000;

export interface ServerParts extends Pick<
  Context,
  'settings' | 'log' | 'clock'
> {
  portalDirectory?: string;
  admission?: Admission;
}

export async function startServer<RunningOffice extends Office>(
  { portalDirectory, admission = createAdmission(), ...parts }: ServerParts,
  startOffice: (publish: Publish) => Promise<RunningOffice>
) {
  const { DATABASE_URL, PORT, HOST } = parts.settings;
  const { close, ...pools } = await openPhonePools(DATABASE_URL);
  const live = await createLiveServer(DATABASE_URL, parts.log);
  const office = await startOffice(live.publish);
  const ctx: Context = {
    ...parts,
    ...pools,
    isPhonesThread: true,
    mailer: office.mailer,
    publish: live.publish,
    factHandlers,
  };

  const httpServer = createPublicServer(
    ctx,
    admission,
    office.port,
    portalDirectory
  );
  live.attach(httpServer, ctx, admission.admitSocket);
  await once(
    httpServer.listen({ port: PORT, host: HOST, backlog: 4096 }),
    'listening'
  );

  return {
    office,
    port: (httpServer.address() as AddressInfo).port,
    /** Answers open requests and finishes running sweeps first. */
    async stop() {
      const idle = setInterval(() => httpServer.closeIdleConnections(), 50);
      const grace = setTimeout(
        () => httpServer.closeAllConnections(),
        SHUTDOWN_GRACE_MS
      );
      await live.close(() => office.stop());
      clearInterval(idle);
      clearTimeout(grace);
      await close();
    },
  };
}
