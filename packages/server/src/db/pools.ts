// A server's pools of connections, so that no kind of work can use up another's:
// phones, the office with the sweeps, and the bulk work of each.

import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import type { Pool, PoolClient } from 'pg';
import type { DataSource } from 'typeorm';
import type { PostgresDriver } from 'typeorm/driver/postgres/PostgresDriver.js';
import { createDataSource, openDatabase } from './dataSource';

/** No commit is sent later than this after a phone's call arrived. */
export const COMMIT_WITHIN_MS = 10 * SECOND_MS;
/** PostgreSQL rolls back a transaction whose commit takes longer to reach it. */
const IDLE_LIMIT_MS = 4 * SECOND_MS;
/** So a call is settled by now, before the phone gives up at 15 seconds. */
export const ANSWER_WITHIN_MS = COMMIT_WITHIN_MS + IDLE_LIMIT_MS;
const LONGEST_USE_MS = 5 * MINUTE_MS;

/** A database that hangs enforces no timeout, and would keep the pool empty. */
function closeOverdueConnections({ driver }: DataSource, afterMs: number) {
  const pool: Pool = (driver as PostgresDriver).master;
  const timers = new WeakMap<PoolClient, NodeJS.Timeout>();
  pool.on('acquire', client => {
    timers.set(client, setTimeout(() => void client.end(), afterMs).unref());
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

// Bulk work queues for a connection, one step or query at a time.
const openBulkPool = (url: string, max: number) =>
  createDataSource(url, {
    max,
    connectionTimeoutMillis: LONGEST_USE_MS,
  }).initialize();

function poolsOf(own: DataSource, longestUseMs: number, bulk: DataSource) {
  closeOverdueConnections(own, longestUseMs);
  closeOverdueConnections(bulk, LONGEST_USE_MS);
  return {
    db: own.manager,
    bulkDb: bulk.manager,
    close: () => Promise.all([own.destroy(), bulk.destroy()]),
  };
}

export async function openOfficePools(url: string) {
  const office = await openDatabase(url, { max: 7 });
  return poolsOf(office, LONGEST_USE_MS, await openBulkPool(url, 3));
}

/** A phone starts only small jobs, such as moving one rider's rostered seats. */
export async function openPhonePools(url: string) {
  const phones = await createDataSource(url, {
    max: 10,
    // Once opened they stay open, since a rush follows hours of quiet.
    min: 10,
    lock_timeout: 5 * SECOND_MS,
    statement_timeout: COMMIT_WITHIN_MS,
    idle_in_transaction_session_timeout: IDLE_LIMIT_MS,
  }).initialize();
  return poolsOf(phones, ANSWER_WITHIN_MS, await openBulkPool(url, 1));
}
