// The life of a sign-in: refreshing, ending, and a new password.

import { authApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { DAY_MS, MINUTE_MS } from '@shiftline/shared/rules/time';
import { describe, expect, test } from 'vitest';
import { RefreshTokenEntity, SignInEntity } from '../../src/db/entities/SignIn';
import { UserEntity } from '../../src/db/entities/User';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { PASSWORD, passwordHash, signInSteps } from './signInSteps';

const server = await startTestServer();
const site = await createSite(server);
const { signIn, refresh } = signInSteps(server);

const signInAs = async ({ email }) =>
  (await signIn({ email, password: PASSWORD })).body;
const signInRider = async (fields = {}) =>
  signInAs(await site.addUser('rider', { passwordHash, ...fields }));
const setPassword = ({ accessToken }, password: string, currentPassword?) =>
  server.call(accessToken, authApi.setPassword, {
    body: { password, currentPassword },
  });

async function renewed(tokens) {
  const { status, body } = await refresh(tokens);
  expect(status).toBe(200);
  return body;
}
const expectEnded = async tokens =>
  expect((await refresh(tokens)).status).toBe(401);

describe('tokens', () => {
  test('an access token lasts 15 minutes, and a refresh brings another', async () => {
    const first = await signInRider();
    server.clock.advance(15 * MINUTE_MS);
    expect((await server.call(first.accessToken, meApi.get)).status).toBe(401);

    const second = await renewed(first);
    await server.ok(second.accessToken, meApi.get);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect(
      JSON.stringify(await server.db.find(RefreshTokenEntity))
    ).not.toContain(second.refreshToken);
  });

  test('lost refresh replies sign nobody out', async () => {
    const first = await signInRider();
    await Promise.all([renewed(first), renewed(first)]);
    server.clock.advance(2 * MINUTE_MS);
    await renewed(await renewed(first));
  });

  test('reuse after a successor was used ends that chain and no other', async () => {
    const first = await signInRider();
    const otherPhone = await signInAs(first.user);
    const third = await renewed(await renewed(first));
    await expectEnded(first);
    await expectEnded(third);
    await renewed(otherPhone);
  });

  test('a copied token can’t live on as a second branch', async () => {
    const first = await signInRider();
    const [own, copied] = [await renewed(first), await renewed(first)];
    const next = await renewed(own);
    await expectEnded(copied);
    await expectEnded(next);
  });

  test('a sign-in lasts 60 days from its last use, then is cleaned up', async () => {
    const first = await signInRider();
    let tokens = first;
    for (let round = 0; round < 3; round++) {
      server.clock.advance(59 * DAY_MS);
      await server.runJobs();
      tokens = await renewed(tokens);
    }
    server.clock.advance(60 * DAY_MS);
    await expectEnded(tokens);
    await server.runJobs();
    expect(
      await server.db.countBy(SignInEntity, { userId: first.user.id })
    ).toBe(0);
  });

  test('after deactivation a refresh is refused', async () => {
    const tokens = await signInRider();
    await server.db.update(UserEntity, tokens.user.id, { active: false });
    await expectEnded(tokens);
  });

  test('signing out ends the sign-in, and is safe to repeat', async () => {
    const tokens = await signInRider();
    await server.ok(null, authApi.signOut, { body: tokens });
    await server.ok(null, authApi.signOut, { body: tokens });
    await expectEnded(tokens);
    await expect(server.listen(tokens.accessToken)).rejects.toThrow('Sign in');
  });
});

describe('setting a password', () => {
  test('ends the other sign-ins, which can’t set one back', async () => {
    const thisPhone = await signInRider();
    const lostPhone = await signInAs(thisPhone.user);
    const { socket } = await server.listen(lostPhone.accessToken);

    expect((await setPassword(thisPhone, 'a new long password')).status).toBe(
      200
    );
    await expect.poll(() => socket.connected).toBe(false);
    await renewed(thisPhone);
    await expectEnded(lostPhone);
    expect((await setPassword(lostPhone, 'the finder’s password')).status).toBe(
      401
    );

    const { email } = thisPhone.user;
    expect((await signIn({ email, password: PASSWORD })).status).toBe(401);
    expect(
      (await signIn({ email, password: 'a new long password' })).status
    ).toBe(200);
  });

  test('takes the current one after 15 minutes, which a refresh doesn’t reset', async () => {
    const first = await signInRider();
    server.clock.advance(15 * MINUTE_MS);
    const phone = await renewed(first);
    const change = current =>
      setPassword(phone, 'a new long password', current);

    for (const current of [undefined, 'a guess'])
      expect(await change(current)).toMatchObject({
        status: 403,
        body: { code: 'current_password' },
      });
    expect((await change(PASSWORD)).status).toBe(200);
    expect((await change(PASSWORD)).status, 'after a lost reply').toBe(200);

    const guess = () => setPassword(phone, 'the finder’s password', 'a guess');
    await Promise.all(Array.from({ length: 10 }, guess));
    expect((await guess()).status).toBe(429);
    await server.ok(site.driver, authApi.setPassword, {
      body: { password: 'their first password' },
    });
  });

  test('a temporary password opens nothing until it is changed', async () => {
    const tokens = await signInRider({ mustChangePassword: true });
    const readRoutes = ({ accessToken }) =>
      server.call(accessToken, meApi.routes);
    expect(await server.ok(tokens.accessToken, meApi.get)).toMatchObject({
      mustChangePassword: true,
    });
    for (const held of [tokens, await renewed(tokens)])
      expect((await readRoutes(held)).body.code).toBe(
        'password_change_required'
      );

    expect((await setPassword(tokens, PASSWORD)).body.fields).toEqual({
      password: 'Choose a password other than the temporary one',
    });
    expect((await setPassword(tokens, 'short')).status).toBe(400);
    expect(
      (await setPassword(tokens, 'a password of my own')).body
        .mustChangePassword
    ).toBe(false);
    expect((await readRoutes(tokens)).status).toBe(200);
  });
});
