// A loopback TCP relay in front of a service, which a test can cut or silence.

import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { listen, LOOPBACK } from '../../../dev/listen';

const POSTGRES_PORT = 5432;

export async function startRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const service = {
    host: url.hostname,
    port: Number(url.port) || POSTGRES_PORT,
    noDelay: true,
  };
  const callers = new Set<Socket>();
  let isCut = false;
  let isSilent = false;

  const server = createServer({ noDelay: true }, caller => {
    if (isCut) return void caller.resetAndDestroy();
    const link = connect(service);
    callers.add(caller);
    if (isSilent) caller.cork();
    pipeline(caller, link, caller, () => {
      link.destroy();
      callers.delete(caller);
    });
  });
  url.host = `${LOOPBACK}:${await listen(server)}`;

  function cut() {
    isCut = true;
    for (const caller of callers) caller.destroy();
  }

  return {
    url: url.href,
    cut,
    /** Connections are accepted and stay open, but no answer comes back. */
    silence() {
      isSilent = true;
      for (const caller of callers) caller.cork();
    },
    restore() {
      isCut = isSilent = false;
      for (const caller of callers) caller.uncork();
    },
    stop() {
      cut();
      server.close();
    },
  };
}
