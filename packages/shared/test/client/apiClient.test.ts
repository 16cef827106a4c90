// How the HTTP client refreshes tokens, and when it gives up a sign-in.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from '../../src/client/apiClient';
import { authApi } from '../../src/contracts/auth';
import { meApi } from '../../src/contracts/me';
import { SERVER_TIME_HEADER } from '../../src/contracts/refusal';

const ours = (status: number, body: object) => ({
  status,
  headers: { [SERVER_TIME_HEADER]: Date.now() },
  text: JSON.stringify(body),
});
const webPage = (status: number) => ({ status, text: '<h1>Guest Wi-Fi</h1>' });
const refusal = (status: number, code: string) =>
  ours(status, { code, message: 'The server’s words' });

/** Its access token has run out, and a refresh gets `refreshReply`. */
async function clientWhoseRefreshGets(refreshReply) {
  const server = createServer(({ url, headers }, response) => {
    const callReply =
      headers.authorization === 'Bearer new'
        ? ours(200, { fullName: 'Mei' })
        : refusal(401, 'unauthorised');
    const reply = url === authApi.refresh.path ? refreshReply : callReply;
    response.writeHead(reply.status, reply.headers).end(reply.text);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  let token = 'old';
  const tokens = {
    current: () => token,
    renew: vi.fn(async () => {
      const body = { refreshToken: 'saved' };
      token = (await api.call(authApi.refresh, { body })).accessToken;
    }),
    onRefused: vi.fn(),
  };
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  const api = createApiClient({ baseUrl, tokens });
  return { api, tokens };
}

test('calls that meet a 401 together share one refresh, and all succeed', async () => {
  const { api, tokens } = await clientWhoseRefreshGets(
    ours(200, { accessToken: 'new' })
  );
  const calls = Array.from({ length: 5 }, () => api.call(meApi.get));

  expect(await Promise.all(calls)).toEqual(Array(5).fill({ fullName: 'Mei' }));
  expect(tokens.renew).toHaveBeenCalledTimes(1);
});

test.each([
  ['our 401', refusal(401, 'unauthorised'), 'unauthorised', 1],
  ['our 429', refusal(429, 'too_many_attempts'), 'too_many_attempts', 0],
  ['our 500', refusal(500, 'internal'), 'internal', 0],
  ['a Wi-Fi page', webPage(200), 'no_connection', 0],
  ['a proxy’s 401', webPage(401), 'no_connection', 0],
  ['a proxy’s 502', webPage(502), 'no_connection', 0],
])('only our own refusal ends a sign-in: %s', async (_, reply, code, ends) => {
  const { api, tokens } = await clientWhoseRefreshGets(reply);

  await expect(api.call(meApi.get)).rejects.toMatchObject({ code });
  expect(tokens.onRefused).toHaveBeenCalledTimes(ends);
});
