// A throw-away database with any number of production servers on it, and the
// product's own clients to call them. It all stops with the test file.

import { createApiClient } from '@shiftline/shared/client/apiClient';
import { createLiveConnection } from '@shiftline/shared/client/liveConnection';
import { authApi } from '@shiftline/shared/contracts/auth';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../../dev/database';
import { startProductionServer } from '../../../dev/productionServer';
import { openDatabase } from '../../../packages/server/src/db/dataSource';
import { signAccessToken } from '../../../packages/server/src/services/people/auth/accessTokens';
import { startSignIn } from '../../../packages/server/src/services/people/auth/signIns';
import { testEnvironment } from '../../../packages/server/test/support/environment';
import { startRelay } from './relay';

export async function startDeployment() {
  const database = await createThrowAwayDatabase();
  const dataSource = await openDatabase(database.url);
  const db = dataSource.manager;
  const settings = testEnvironment(database.url);
  const ctx = { db, settings, clock: { now: () => new Date() } };

  const parts = [];
  afterAll(async () => {
    await Promise.all(parts.map(part => part.stop('SIGKILL')));
    await dataSource.destroy();
    await database.drop();
  });
  async function stopAfterAll<Part>(starting: Promise<Part>) {
    parts.push(await starting);
    return starting;
  }

  const tokenOf = user => signAccessToken(ctx, user);
  async function clientOf(user, { url }: { url: string }) {
    const token = await tokenOf(user);
    return createApiClient({
      baseUrl: url,
      tokens: {
        current: () => token,
        renew: () => Promise.resolve(),
        onRefused: () => undefined,
      },
    });
  }

  /** A signed-in app, which reads its inbox on connecting and on each event. */
  async function openApp(user, { url }: { url: string }) {
    const app = {
      tokens: (await startSignIn(ctx, user)).tokens,
      inbox: [],
      connections: 0,
      isSignedOut: false,
    };
    const api = createApiClient({
      baseUrl: url,
      tokens: {
        current: () => app.tokens.accessToken,
        async renew() {
          app.tokens = await api.call(authApi.refresh, { body: app.tokens });
        },
        onRefused: () => void (app.isSignedOut = true),
      },
    });
    const readInbox = () =>
      api.call(notificationsApi.list, { query: {} }).then(
        ({ items }) => items.length > app.inbox.length && (app.inbox = items),
        // A fault cut it off. The connection that follows reads again.
        () => null
      );
    const live = createLiveConnection(api);
    live.on('notifications:changed', readInbox);
    live.onConnect(() => readInbox().then(() => app.connections++));
    live.open();
    onTestFinished(live.close);
    await expect.poll(() => app.connections).toBeGreaterThan(0);
    return app;
  }

  /** Stalls whoever writes to the table, so that a fault finds them midway. */
  async function stallWritesTo(table: string) {
    const holder = dataSource.createQueryRunner();
    await holder.startTransaction();
    await holder.query(`LOCK ${table} IN SHARE MODE`);
    async function release() {
      if (holder.isReleased) return;
      await holder.rollbackTransaction();
      await holder.release();
    }
    onTestFinished(release);
    const waiters = () =>
      holder.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))'
      );
    return {
      release,
      reached: async () => await expect.poll(waiters).not.toHaveLength(0),
    };
  }

  return {
    db,
    database,
    tokenOf,
    clientOf,
    openApp,
    stallWritesTo,
    addServer: (changes = {}) =>
      stopAfterAll(startProductionServer({ ...settings, ...changes })),
    addRelay: (url: string) => stopAfterAll(startRelay(url)),
  };
}
