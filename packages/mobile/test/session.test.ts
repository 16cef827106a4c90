// Keeping and refreshing a phone's tokens.

import { authApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { openSession } from '../src/services/session';
import { SIGN_IN_KEY } from '../src/services/signInStorage';
import { createPhone } from './support/phone';

async function start() {
  const phone = createPhone();
  const session = await openSession(phone.device);
  const savedToken = () =>
    JSON.parse(phone.secrets.get(SIGN_IN_KEY)!).refreshToken;
  return { ...phone, session, savedToken };
}

test('five 401s share one refresh, and losing its reply signs nobody out', async () => {
  const { session, server, savedToken } = await start();
  await session.api.call(meApi.get);
  const token = savedToken();
  server.accessTokens.clear();
  server.on(authApi.refresh, () => new Promise(() => {}));

  const calls = Promise.allSettled(
    Array.from({ length: 5 }, () => session.api.call(meApi.get))
  );
  await jest.advanceTimersByTimeAsync(120_000);
  expect(await calls).toMatchObject(
    Array(5).fill({ reason: { code: 'no_connection' } })
  );

  server.accessTokens.add('next');
  server.on(authApi.refresh, () => ({
    accessToken: 'next',
    refreshToken: 'n',
  }));
  await session.api.call(meApi.get);
  expect(server.callsTo(authApi.refresh).slice(1)).toMatchObject([
    { body: { refreshToken: token } },
    { body: { refreshToken: token } },
  ]);
  expect(session.state.get().account).not.toBeNull();
});

test('a call that timed out during a refresh isn’t sent when the refresh ends', async () => {
  const { session, server } = await start();
  server.accessTokens.add('late');
  server.on(authApi.refresh, async () => {
    await new Promise(resolve => setTimeout(resolve, 5000));
    return { accessToken: 'late', refreshToken: 'late' };
  });

  const call = session.api
    .call(meApi.removeHome, undefined, { timeoutMs: 1000 })
    .catch(error => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await call).toBe('No connection');
  expect(session.api.accessToken()).toBe('late');
  expect(server.callsTo(meApi.removeHome)).toEqual([]);
});

test('calls carry on while the secure store throws, and the token is saved later', async () => {
  const { session, device, savedToken } = await start();
  device.secureStore.write
    .mockRejectedValueOnce(new Error('Locked'))
    .mockRejectedValueOnce(new Error('Locked'));

  await expect(session.api.call(meApi.get)).resolves.toBeDefined();
  expect(savedToken()).toBe('saved');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(savedToken()).not.toBe('saved');
  expect(session.state.get().account).not.toBeNull();
});

test('a store that is locked at launch keeps its sign-in for the next try', async () => {
  const { device, site } = createPhone();
  device.secureStore.read.mockRejectedValueOnce(new Error('Locked'));
  const session = await openSession(device);
  expect(session.state.get()).toEqual({ account: null, reason: 'unreadable' });

  await session.restore();
  expect(session.state.get().account).toEqual(site.account);
});

test('a refresh that is answered after sign-out brings nothing back', async () => {
  const { session, secrets } = await start();
  const renewal = session.api.renewToken();
  session.signOut();

  await expect(renewal).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(1000);
  expect(session.api.accessToken()).toBeNull();
  expect(secrets.size).toBe(0);
});

test.each(['stays open', 'is restarted'])(
  'a sign-out without signal is sent later if the app %s',
  async when => {
    const { session, server, device, secrets } = await start();
    server.on(authApi.signOut, () => new Promise(() => {}));
    session.signOut();
    await jest.advanceTimersByTimeAsync(16_000);

    const signOut = jest.fn(() => null);
    server.on(authApi.signOut, signOut);
    if (when === 'is restarted') {
      jest.clearAllTimers();
      expect((await openSession(device)).state.get().account).toBeNull();
    }
    await jest.advanceTimersByTimeAsync(60_000);
    expect(signOut.mock.calls).toMatchObject([
      [{ body: { refreshToken: 'saved' } }],
    ]);
    expect(secrets.size).toBe(0);
  }
);
