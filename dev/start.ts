// `npm run dev`: the server, its demo data, a mail inbox and the preview pages,
// all behind one address.

import { createServer, type Server } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { ensureDevDatabase } from './demo/devDatabase';
import { sampleRoster } from './demo/sampleRoster';
import { startInbox } from './mail/inbox';
import { listen, LOOPBACK } from './listen';
import { attachGateway } from './preview/gateway';
import { startLivePages } from './preview/livePages';
import { startServerProcess } from './preview/serverProcess';

const SERVER_SOURCES = [
  '../packages/server/src',
  '../packages/shared/src',
  'demo',
  'town',
].map(folder => fileURLToPath(new URL(folder, import.meta.url)));

async function listenFrom(
  server: Server,
  port: number,
  host: string
): Promise<number> {
  try {
    return await listen(server, port, host);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return listenFrom(server, port + 1, host);
  }
}

async function start() {
  const { host, port } = parseArgs({
    options: {
      host: { type: 'string', default: LOOPBACK },
      port: { type: 'string', default: '5100' },
    },
  }).values;
  await ensureDevDatabase();
  console.log('Starting Shiftline and laying out the demo…');

  const gateway = createServer();
  const shownHost = host === '0.0.0.0' ? LOOPBACK : host;
  const url = `http://${shownHost}:${await listenFrom(gateway, Number(port), host)}`;
  const inbox = await startInbox();
  const server = startServerProcess({
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
  });
  process.on('exit', server.stop);
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => process.exit());

  const ready = startLivePages(gateway);
  attachGateway(
    gateway,
    async (...request) => (await ready).pages(...request),
    server.port
  );
  const { pages, watcher } = await ready;
  pages.get('/mail/inbox', (_request, response) => response.json(inbox.mails));
  pages.get('/demo/roster.csv', (_request, response) =>
    response.attachment('sample-roster.csv').send(sampleRoster(new Date()))
  );
  pages.post('/demo/ride', async (_request, response) => {
    await server.offerRide();
    response.sendStatus(202);
  });
  watcher.add(SERVER_SOURCES).on('all', (_event, file) => {
    if (SERVER_SOURCES.some(folder => file.startsWith(folder)))
      server.restart();
  });

  await server.port();
  console.log(`\n  Shiftline is running at ${url}\n\n  Ctrl-C stops it.`);
  if (host !== LOOPBACK)
    console.log(`  Anyone who can reach ${host} can use the test logins.`);
}

start().catch((error: Error) => {
  console.error(`\n${error.message}\n`);
  process.exit(1);
});
