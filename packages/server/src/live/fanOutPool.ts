// The connections over which server processes pass events to each other.

import pg from 'pg';
import type { Logger } from 'pino';

/** Emits 'listening' at the start, and after each gap in which events were lost. */
export function createFanOutPool(
  connectionString: string,
  log: Logger
): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max: 4,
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
