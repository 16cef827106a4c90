// The real server on a throw-away database, with a clock and a mailer that the
// test controls. Every reply is checked against its contract.

import { fillPath, type Endpoint } from '@shiftline/shared/contracts/endpoint';
import { refusalSchema } from '@shiftline/shared/contracts/refusal';
import { refusals } from '@shiftline/shared/words/en/refusals';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { afterAll, beforeEach, expect, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../../../dev/database';
import { createLogger } from '../../src/config/logger';
import { readSettings, settingsSchema } from '../../src/config/settings';
import { statementResults } from '../../src/db/statement';
import { allJobs } from '../../src/jobs';
import { createAdmission, type Admission } from '../../src/middleware/admit';
import { signAccessToken } from '../../src/services/people/auth/accessTokens';
import type { Caller, Mail } from '../../src/services/context';
import { startOneThreadServer } from '../../../../dev/oneThreadServer';
import { testEnvironment } from './environment';

/** Tuesday 12 January 2027, 03:00 in Berlin. Each test starts here. */
export const START = new Date('2027-01-12T02:00:00Z');

// Every row of a hand-written statement has to fit its schema exactly.
statementResults.subscribe(({ text, row, rows }) => {
  for (const one of rows.slice(0, 50))
    expect(one, text).toEqual(row ? row.parse(one) : {});
});

const TRANSLATED_CODES = Object.keys(refusals).map(key =>
  key.replace(/_(one|other)$/, '')
);

function createClock() {
  let now = START;
  return {
    now: () => now,
    set: (time: Date | string) => void (now = new Date(time)),
    advance: (ms: number) => void (now = new Date(now.getTime() + ms)),
  };
}

/** Call once, at the top of a test file. `prepare` runs before migrations. */
export async function startTestServer(prepare?: (url: string) => unknown) {
  const database = await createThrowAwayDatabase();
  await prepare?.(database.url);
  const clock = createClock();
  const logLines: string[] = [];
  const mailer = {
    sent: [] as Mail[],
    down: false,
    async send(mail: Mail) {
      if (mailer.down) throw new Error('SMTP is down');
      mailer.sent.push(mail);
    },
  };
  const start = (databaseUrl: string, admission?: Admission) =>
    startOneThreadServer({
      admission,
      settings: readSettings(settingsSchema, testEnvironment(databaseUrl)),
      log: createLogger('info', { write: line => logLines.push(line) }),
      clock,
      mailer,
      jobs: [],
    });
  // One user may make thousands of calls in a test. `addServer` has the limit.
  const { ctx, port, stop } = await start(
    database.url,
    createAdmission(Infinity)
  );
  const url = `http://127.0.0.1:${port}`;

  /** A second server for this test. Pass its address to `call` as `via`. */
  async function addServer(databaseUrl = database.url) {
    const other = await start(databaseUrl);
    onTestFinished(other.stop);
    return `http://127.0.0.1:${other.port}`;
  }

  beforeEach(async () => {
    clock.set(START);
    Object.assign(mailer, { sent: [], down: false });
    // The clock goes back, so an earlier test's pause would never end.
    await ctx.db.query(
      'UPDATE mail_relay SET fault = NULL, failures = 0, "pausedUntil" = NULL, "heldUntil" = NULL'
    );
  });
  afterAll(async () => {
    await stop();
    await database.drop();
  });

  const tokenOf = async (who: Caller | string) =>
    typeof who === 'string' ? who : signAccessToken(ctx, who);

  /** `who` is a user, an access token or nobody. */
  async function call(
    who: Caller | string | null,
    endpoint: Endpoint,
    input: {
      params?: Record<string, string>;
      query?: object;
      body?: object;
      file?: { name: string; content: Buffer };
      via?: string;
    } = {}
  ) {
    const token = who && (await tokenOf(who));
    const request = supertest(input.via ?? url)[endpoint.method](
      fillPath(endpoint.path, input.params)
    );
    if (token) request.auth(token, { type: 'bearer' });
    if (input.file) request.attach('file', input.file.content, input.file.name);
    if (input.body) request.send(input.body);
    if (endpoint.download) request.responseType('blob');

    const reply = await request.query(input.query ?? {});
    const { status, headers } = reply;
    const body =
      endpoint.download && !reply.ok ? JSON.parse(reply.body) : reply.body;
    expect(
      status,
      logLines.findLast(line => line.includes('"err"'))
    ).not.toBe(500);
    const contract = reply.ok ? endpoint.reply : refusalSchema;
    if (contract) expect(body).toEqual(contract.parse(body));
    // A refusal that reaches a phone has to be among the translated ones.
    if (!reply.ok && who?.role && who.role !== 'admin')
      expect(TRANSLATED_CODES).toContain(body.code);
    return { status, headers, body };
  }

  /** The body of a call that has to succeed. */
  async function ok(...request: Parameters<typeof call>) {
    const { status, body } = await call(...request);
    expect(status, body?.message).toBeLessThan(300);
    return body;
  }

  /** Opens a socket for this test, and returns the growing list of its events. */
  async function listen(who: Caller | string) {
    const socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      auth: { token: await tokenOf(who) },
    });
    onTestFinished(() => void socket.close());
    const events = [];
    socket.onAny((name, data) => events.push({ name, data }));
    await new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(null)).once('connect_error', reject);
    });
    return { events, socket };
  }

  /** How many statements are waiting for a lock. */
  async function countWaiting(): Promise<number> {
    const rows = await ctx.db.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`
    );
    return rows.length;
  }

  async function runJobs() {
    for (const job of allJobs) await job.run(ctx);
  }

  return {
    ctx,
    db: ctx.db,
    database,
    url,
    clock,
    mailer,
    logLines,
    call,
    ok,
    listen,
    countWaiting,
    runJobs,
    addServer,
  };
}
