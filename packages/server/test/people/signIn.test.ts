// Signing in by password or code, and the limits on attempts.

import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { authApi, portalAuthApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { PASSWORD, passwordHash, signInSteps } from './signInSteps';

const server = await startTestServer();
const site = await createSite(server);
const { signIn, mailedCode, mailsTo } = signInSteps(server);

const addRider = (fields = {}) =>
  site.addUser('rider', { passwordHash, ...fields });
const requestCode = (email: string) =>
  server.call(null, authApi.requestCode, { body: { email } });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const statusesOf = async (count: number, attempt) =>
  (await Promise.all(Array.from({ length: count }, attempt)))
    .map(({ status }) => status)
    .sort();

describe('by password', () => {
  test('ignores the case and outer spaces of the email', async () => {
    const { id, email } = await addRider();
    const { body } = await signIn({
      email: ` ${email.toUpperCase()} `,
      password: PASSWORD,
    });
    expect(body.user).toMatchObject({ id, hasPassword: true });
    expect(await server.ok(body.accessToken, meApi.get)).toEqual(body.user);
  });

  test('gives one reply whatever was wrong', async () => {
    const attempts = [
      { email: (await addRider()).email, password: 'not the password' },
      { email: 'nobody@example.test', password: PASSWORD },
      { email: (await addRider({ active: false })).email, password: 'a guess' },
      { email: site.rider.email, password: PASSWORD },
    ];
    const replies = await Promise.all(attempts.map(signIn));
    for (const { status, body } of replies)
      expect({ status, body }).toEqual({ status: 401, body: replies[0].body });
    expect(replies[0].body.message).toContain(
      'Ask your transport admin for an account'
    );
  });

  test('tells a deactivated person who knows their password', async () => {
    const { email } = await addRider({ active: false });
    const { status, body } = await signIn({ email, password: PASSWORD });
    expect(status).toBe(401);
    expect(body.message).toMatch(/^Your account is deactivated/);
  });
});

describe('by code', () => {
  test('a code works once, even when sent twice at once', async () => {
    const { email } = await addRider();
    const code = await mailedCode(email);
    expect(await statusesOf(3, () => signIn({ email, code }))).toEqual([
      200, 401, 401,
    ]);
  });

  test('a code belongs to one account and lasts ten minutes', async () => {
    const { email } = await addRider();
    const code = await mailedCode(email);
    expect((await signIn({ email: site.rider.email, code })).status).toBe(401);
    server.clock.advance(10 * MINUTE_MS);
    expect((await signIn({ email, code })).status).toBe(401);
    server.clock.advance(-1);
    expect((await signIn({ email, code })).status).toBe(200);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries the right code gets %i', async (tries, status) => {
    const { email } = await addRider();
    const code = await mailedCode(email);
    await statusesOf(tries, () => signIn({ email, code: otherThan(code) }));
    expect((await signIn({ email, code })).status).toBe(status);
  });

  test('everyone gets 202, but only an active mailbox gets a code', async () => {
    const unreachable = [
      'nobody@example.test',
      (await addRider({ active: false })).email,
      (await addRider({ noMailbox: true })).email,
    ];
    for (const email of unreachable)
      expect((await requestCode(email)).status).toBe(202);
    await mailedCode((await addRider()).email);
    expect(server.mailer.sent).toHaveLength(1);
  });

  test('a code waits out an SMTP outage without resting anywhere in the clear', async () => {
    const { email } = await addRider();
    server.mailer.down = true;
    expect((await requestCode(email)).status).toBe(202);
    await expect
      .poll(() =>
        server.db.query(
          'SELECT FROM queued_mails WHERE attempts = 1 AND "dueAt" < $1',
          [new Date(+server.clock.now() + MINUTE_MS)]
        )
      )
      .toHaveLength(1);
    const stored = await server.db.query(
      'SELECT letter::text FROM queued_mails UNION SELECT hash FROM sign_in_codes'
    );

    server.mailer.down = false;
    server.clock.advance(MINUTE_MS);
    await server.runJobs();
    const [code] = /\d{6}/.exec(mailsTo(email)[0].subject)!;
    expect(JSON.stringify([stored, server.logLines])).not.toMatch(
      new RegExp(`\\b${code}\\b`)
    );
    expect((await signIn({ email, code })).status).toBe(200);
  });
});

describe('limits', () => {
  test('ten wrong passwords stop more, with or without an account', async () => {
    for (const email of [(await addRider()).email, 'guessed@example.test']) {
      const statuses = await statusesOf(12, () =>
        signIn({ email, password: 'a guess' })
      );
      expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
    }
  });

  test('a stopped account gets in by code, and by password after 15 minutes', async () => {
    const { email } = await addRider();
    await statusesOf(10, () => signIn({ email, password: 'a guess' }));
    expect((await signIn({ email, password: PASSWORD })).body.message).toBe(
      'Too many attempts. Try again in 15 minutes'
    );
    expect(
      (await signIn({ email, code: await mailedCode(email) })).status
    ).toBe(200);

    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
    onTestFinished(() => void vi.useRealTimers());
    expect((await signIn({ email, password: PASSWORD })).status).toBe(200);
  });

  test('a temporary password works at once for a stopped account', async () => {
    const { id, email } = await addRider({ noMailbox: true });
    await statusesOf(10, () => signIn({ email, password: 'a guess' }));

    const { password } = await server.ok(site.admin, slipsApi.issueOne, {
      params: { id },
    });
    expect((await signIn({ email, password })).status).toBe(200);
  });

  test('the backup code gets past all that a colleague can use up, once', async () => {
    const { email } = await addRider();
    const backupCodes = [];
    for (let round = 0; round < 5; round++) {
      const code = otherThan(await mailedCode(email));
      await statusesOf(5, () => signIn({ email, code }));
      backupCodes.push(/(\w{4}-){3}\w{4}/.exec(mailsTo(email).at(-1).text)[0]);
    }
    await statusesOf(10, () => signIn({ email, password: 'a guess' }));
    expect((await requestCode(email)).status).toBe(429);

    const statusOf = async code => (await signIn({ email, code })).status;
    const newest = backupCodes[4].toUpperCase().replaceAll('-', ' ');
    expect(await statusOf(backupCodes[3])).toBe(401);
    server.clock.advance(30 * MINUTE_MS);
    expect(await statusOf(newest)).toBe(401);
    server.clock.advance(-1);
    await server.runJobs();
    expect([await statusOf(newest), await statusOf(newest)]).toEqual([
      200, 401,
    ]);
  });

  test('a looping client’s refused attempts cost its address nothing', async () => {
    await server.db.query('DELETE FROM allowances');
    await statusesOf(30, () => requestCode('looping@example.test'));
    expect(
      await server.db.query(
        `SELECT points FROM allowances WHERE key LIKE 'address:%'`
      )
    ).toEqual([{ points: 5 }]);
  });

  test('a mailbox can’t be flooded with codes', async () => {
    expect(
      await statusesOf(6, () => requestCode('flooded@example.test'))
    ).toEqual([...Array(5).fill(202), 429]);
  });

  test('successful sign-ins use up no allowance', async () => {
    const { email } = await addRider();
    for (let round = 0; round < 11; round++) {
      expect((await signIn({ email, password: PASSWORD })).status).toBe(200);
      expect(
        (await signIn({ email, code: await mailedCode(email) })).status
      ).toBe(200);
    }
  });

  test('one address serves 1,500 people with three calls each, but not without end', async () => {
    const { email } = await addRider();
    const attempt = async () =>
      (await signIn({ email, password: PASSWORD })).status;
    const setCalls = (calls: number) =>
      server.db.query(
        `UPDATE allowances SET points = $1 WHERE key LIKE 'address:%'`,
        [calls]
      );
    onTestFinished(() => setCalls(0));
    await attempt();

    await setCalls(1500 * 3);
    expect(await attempt()).toBe(200);
    await setCalls(6000);
    expect(await attempt()).toBe(429);
  });
});

describe('the portal', () => {
  test('keeps its refresh token in a cookie that scripts can’t read', async () => {
    const { id, email } = await site.addUser('admin', { passwordHash });
    const browser = supertest.agent(server.url);
    await browser.post(portalAuthApi.refresh.path).expect(401);

    const { headers, body } = await browser
      .post(portalAuthApi.signIn.path)
      .send({ email, password: PASSWORD });
    expect(Object.keys(body)).toEqual(['accessToken', 'user']);
    expect(headers['set-cookie'][0]).toMatch(
      /Path=\/auth\/portal;.*HttpOnly; SameSite=Strict/
    );

    const renewed = await browser.post(portalAuthApi.refresh.path).expect(200);
    expect(renewed.body.user.id).toBe(id);

    await browser.post(portalAuthApi.signOut.path).expect(204);
    await supertest(server.url)
      .post(portalAuthApi.refresh.path)
      .set('Cookie', renewed.headers['set-cookie'][0])
      .expect(401);
    expect(
      (await server.call(renewed.body.accessToken, meApi.get)).status
    ).toBe(401);
  });

  test('points a rider to the phone, where their code still works', async () => {
    const { email } = await addRider();
    const body = { email, code: await mailedCode(email) };
    const refused = await server.call(null, portalAuthApi.signIn, { body });
    expect(refused).toMatchObject({ status: 403, body: { code: 'use_phone' } });
    expect(refused.headers['set-cookie']).toBeUndefined();
    expect((await signIn(body)).status).toBe(200);
  });
});
