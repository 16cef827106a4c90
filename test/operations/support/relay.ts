// A loopback TCP relay in front of a service, which a test can cut or silence.

import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { listen, LOOPBACK } from '../../../dev/listen';

const POSTGRES_PORT = 5432;

export async function startRelay(serviceUrl: string) {
  const url = new URL(serviceUrl);
  const service = {
    host: url.hostname,
    port: Number(url.port) || POSTGRES_PORT,
    noDelay: true,
  };
  const clients = new Set<Socket>();
  let isCut = false;
  let isSilent = false;
  let hold: { text: string; onReached(passOn: () => void): void } | undefined;

  const server = createServer({ noDelay: true }, client => {
    if (isCut) return void client.resetAndDestroy();
    const upstream = connect(service);
    clients.add(client);
    if (isSilent) client.cork();
    const gate = new Transform({
      transform(chunk: Buffer, _encoding, done) {
        if (!hold || !chunk.includes(hold.text)) return done(null, chunk);
        hold.onReached(() => done(null, chunk));
        hold = undefined;
      },
    });
    pipeline(client, gate, upstream, client, () => {
      upstream.destroy();
      clients.delete(client);
    });
  });
  url.host = `${LOOPBACK}:${await listen(server)}`;

  function cut() {
    isCut = true;
    for (const client of clients) client.destroy();
  }

  return {
    url: url.href,
    cut,
    /** Connections are accepted and stay open, but no answer comes back. */
    silence() {
      isSilent = true;
      for (const client of clients) client.cork();
    },
    /** Keeps the next message with this text from the service until released. */
    holdBack(text: string) {
      const reached = new Promise<() => void>(
        onReached => (hold = { text, onReached })
      );
      return { reached, release: () => void reached.then(passOn => passOn()) };
    },
    restore() {
      isCut = isSilent = false;
      for (const client of clients) client.uncork();
    },
    stop() {
      cut();
      server.close();
    },
  };
}
