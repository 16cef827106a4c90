// A database written by release 721e019 opens whole on today's server. The tests
// share it, so those that only read come first.
// The fixtures are two organisations filled through that release's API and saved
// with `pg_dump --rows-per-insert`, and the replies and tokens that it gave.

import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import pg from 'pg';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import clients from './fixtures/clients.json';
import replies from './fixtures/replies.json';

/** Every intended difference from the release. Give each entry its reason. */
const CHANGED = {
  /** `old_table: 'new_table'` */
  tables: {},
  /** `old_table: row => the row as migrations leave it` */
  rows: {
    // `pinned` replaces it, field by field.
    trips: ({ editedByHand, ...trip }) => trip,
    users: user =>
      user.active ? user : { ...user, homeLat: null, homeLng: null },
  },
  /** `'/path/:id': body => the body as it is answered today` */
  replies: {
    // KT 77 now sorts before KT 4821.
    '/admin/vehicles': page => ({ ...page, items: page.items.toReversed() }),
  },
};

const unchanged = value => value;

async function readTables(query: (sql: string) => Promise<object[]>) {
  const tables: Record<string, object[]> = {};
  const names = await query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`
  );
  for (const { tablename } of names) {
    const rows = await query(`SELECT to_jsonb(t) AS row FROM "${tablename}" t`);
    tables[tablename] = rows.map(({ row }) => row);
  }
  return tables;
}

let released: Record<string, object[]>;
const server = await startTestServer(async url => {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(
    readFileSync(new URL('fixtures/database.sql', import.meta.url), 'utf8')
  );
  released = await readTables(async sql => (await client.query(sql)).rows);
  await client.end();
});
const readToday = () => readTables(sql => server.db.query(sql));
const migrated = await readToday();

const get = (token: string, path: string) =>
  server.ok(token, { method: 'get', path });
const post = (token: string | null, path: string, body?: object) =>
  server.ok(token, { method: 'post', path }, { body });
const signIn = (name: string, secret: object) =>
  post(null, '/auth/login', { email: `${name}@example.test`, ...secret });

/** An access token, from the refresh token that the person's phone holds. */
async function resume(name: string): Promise<string> {
  const refreshToken = clients.refreshTokens[name];
  return (await post(null, '/auth/refresh', { refreshToken })).accessToken;
}

test.each(Object.keys(released))('%s keeps every row and value', table => {
  const rowsToday = migrated[CHANGED.tables[table] ?? table];
  expect(rowsToday, 'The table is gone').toBeDefined();
  const isKept = (row: object) =>
    rowsToday.some(today => isDeepStrictEqual(today, { ...today, ...row }));

  const expected = released[table].map(CHANGED.rows[table] ?? unchanged);
  expect(expected.filter(row => !isKept(row))).toEqual([]);
});

test.each(replies)('$as reads $path as before', async ({ as, path, body }) => {
  const route = path.replace(/[\da-f-]{36}/, ':id').replace(/\?.*/, '');
  const expected = (CHANGED.replies[route] ?? unchanged)(body);
  expect(await get(await resume(as), path)).toMatchObject(expected);
});

test('a trip that was changed by hand keeps only that field pinned', () => {
  const pins = migrated.trips
    .filter(({ timetableId, pinned }) => timetableId && pinned.length > 0)
    .map(({ timetableDate, pinned }) => [timetableDate, pinned]);
  expect(pins).toEqual([['2027-01-13', ['departAt']]]);
});

test('waiting mail is sent, and the code in it signs in', async () => {
  server.clock.advance(3 * 60_000);
  await server.runJobs();
  const sent = server.mailer.sent.map(({ to, subject }) => `${to}: ${subject}`);
  expect(sent).toEqual(expect.arrayContaining(clients.mails));

  const [code] = /\d{6}/.exec(sent.join())!;
  const { user } = await signIn('amara', { code });
  expect(user.fullName).toBe('Amara Okafor');
});

test('passwords and the portal’s cookie sign in', async () => {
  const mei = await signIn('mei', { password: clients.password });
  expect(mei.user.mustChangePassword).toBe(false);
  const omar = await signIn('omar', { password: clients.temporaryPassword });
  expect(omar.user.mustChangePassword).toBe(true);

  const { body } = await supertest(server.url)
    .post('/auth/portal/resume')
    .set('Cookie', clients.portalCookie);
  expect(body.session.user.fullName).toBe('Petra Lindqvist');
});

test('a deactivated rider stays signed out', async () => {
  const attempts = {
    '/auth/refresh': { refreshToken: clients.refreshTokens.luis },
    '/auth/login': { email: 'luis@example.test', password: clients.password },
  };
  for (const [path, body] of Object.entries(attempts)) {
    const reply = await server.call(null, { method: 'post', path }, { body });
    expect(reply.status).toBe(401);
  }
});

test.each(clients.idempotentCalls)(
  'repeating POST $path with its key adds nothing',
  async ({ path, body, id }) => {
    const admin = await resume('petra');
    const before = await readToday();
    expect((await post(admin, path, body)).id).toBe(id);

    const after = await readToday();
    for (const table of Object.keys(released)) {
      const name = CHANGED.tables[table] ?? table;
      expect(after[name], name).toHaveLength(before[name].length);
    }
  }
);

test('the running trip takes a position, a scan and its End', async () => {
  const { driverAccessToken, nextFix, qrCode } = clients;
  const trip = `/trips/${qrCode.tripId}`;
  const driver = await resume('tomas');

  const { position, stops } = await post(driver, `${trip}/positions`, nextFix);
  expect(position).toMatchObject(nextFix);
  expect(stops.map(stop => stop.passed)).toEqual([true, true, false, false]);
  expect(stops[2].estimatedAt).toMatch(/^2027-01-12T02:0[0-3]/);

  await post(await resume('mei'), '/checkins', qrCode);
  await post(driverAccessToken, `${trip}/end`, {});
  const { items } = await get(driver, `${trip}/passengers`);
  expect(items.map(rider => [rider.fullName, rider.status]).sort()).toEqual([
    ["Jonas O'Neill-Müller", 'attended'],
    ['Mei Tanaka', 'attended'],
    ['Omar Said', 'no_show'],
  ]);
});

test('previews confirm as they were shown', async () => {
  const admin = await resume('petra');
  const { people, shifts, undated } = clients.previews;
  const before = await readToday();
  await post(admin, `/admin/imports/${undated}/check`, {
    dateOrder: 'day_first',
  });

  for (const [id, counts] of [
    [people, { new: 1, changed: 1, error: 0 }],
    [shifts, { new: 2, changed: 1, error: 1 }],
    [undated, { new: 1, changed: 0, error: 0 }],
  ]) {
    expect(await post(admin, `/admin/imports/${id}/confirm`)).toMatchObject({
      status: 'applied',
      counts,
      failedSincePreview: 0,
    });
  }
  const after = await readToday();
  expect(after.users).toHaveLength(before.users.length + 1);
  expect(after.bookings).toHaveLength(before.bookings.length + 3);
});
