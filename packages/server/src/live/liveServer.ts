// Sends events to signed-in sockets on any server process. A socket hears what
// is addressed to its user and can't ask for more.

import pg from 'pg';
import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { unauthorised } from '../lib/refusal';
import { requireActiveSession } from '../services/activeSession';
import type { Context, Publish } from '../services/context';
import { readAccessToken } from '../services/people/auth/accessTokens';
import { staggered } from './staggered';

/** Apps that opened together would otherwise renew their tokens together. */
const RENEWAL_SPREAD = 0.25;
/** After a restart, its apps come back at 100 a second. */
const RETURN_MS_PER_SOCKET = 10;

const userRoom = (id: string) => `user:${id}`;
const adminRoom = (orgId: string) => `admins:${orgId}`;

export async function createLiveServer(databaseUrl: string, log: Logger) {
  const pool = createFanOutPool(databaseUrl, log);
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    // Clients send nothing but their token.
    maxHttpBufferSize: 4096,
  });
  io.adapter(
    createAdapter(pool, {
      errorHandler: err => log.warn({ err }, 'event fan-out failed'),
    })
  );
  await once(pool, 'listening');
  // Clients that may have missed events connect again, and so read again.
  pool.addListener('listening', () => {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  });

  const send: Publish = ({ userIds = [], adminsOf }, name, data) => {
    const rooms = userIds.map(userRoom);
    if (adminsOf) rooms.push(adminRoom(adminsOf));
    // With no room named, socket.io would send to everyone.
    if (rooms.length === 0) return;
    io.to(rooms).emit(name as string, data);
    if (name === 'session:ended') io.in(rooms).disconnectSockets();
  };
  const { publish, stopWaiting } = staggered(send);

  function attach(
    httpServer: HttpServer,
    ctx: Context,
    admit: (check: () => Promise<void>) => Promise<void>
  ) {
    io.use((socket, next) => {
      const authenticate = async () => {
        const caller = await readAccessToken(
          ctx,
          String(socket.handshake.auth.token)
        );
        await admit(() => requireActiveSession(ctx, caller));
        await socket.join(userRoom(caller.id));
        if (caller.role === 'admin') await socket.join(adminRoom(caller.orgId));
        socket.data.expiresAt = caller.expiresAt;
      };
      authenticate().then(
        () => next(),
        () => next(unauthorised('signed_out'))
      );
    });
    // `session:ended` can be lost, so a socket also closes before its token expires.
    io.on('connection', socket => {
      const leftMs = socket.data.expiresAt - ctx.clock.now().getTime();
      const expiry = setTimeout(
        () => socket.disconnect(true),
        leftMs * (1 - RENEWAL_SPREAD * Math.random())
      );
      socket.on('disconnect', () => clearTimeout(expiry));
    });
    io.attach(httpServer);
  }

  /**
   * Closes the HTTP server too. Events still reach other servers until its open
   * requests are answered and `finishOtherWork` has run after them.
   */
  async function close(finishOtherWork: () => Promise<void>) {
    stopWaiting();
    const { sockets } = io.sockets;
    const spreadMs = sockets.size * RETURN_MS_PER_SOCKET;
    for (const socket of sockets.values())
      socket.emit('server:stopping', { spreadMs });
    await io.close();
    await finishOtherWork();
    await pool.end();
  }

  return { publish, attach, close };
}

/**
 * The connections over which server processes pass events to each other. Emits
 * 'listening' at the start, and after each gap in which events were lost.
 */
function createFanOutPool(connectionString: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 3,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    application_name: 'shiftline-events',
    // An event needn't outlive a crash, so it doesn't wait for the disk.
    options: '-c synchronous_commit=off',
  });
  const report = (err: Error) => log.warn({ err }, 'event connection lost');
  const borrowed = new WeakSet<pg.PoolClient>();

  pool.on('error', report);
  pool.on('acquire', client => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  // The adapter neither hears errors on the client it listens with, which would
  // end the process, nor gives that client back when its connection ends.
  pool.on('connect', client => {
    client.on('error', report);
    client.on('end', () =>
      setImmediate(() => borrowed.has(client) && client.release(true))
    );
    // The adapter subscribes and then sends LISTEN, which 'drain' follows.
    client.addListener('newListener', event => {
      if (event === 'notification')
        client.once('drain', () => pool.emit('listening'));
    });
  });
  return pool;
}
