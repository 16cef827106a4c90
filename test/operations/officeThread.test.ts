// What passes between the built server's two threads.

import { authApi } from '@shiftline/shared/contracts/auth';
import { afterAll, expect, test } from 'vitest';
import { SMTPServer } from 'smtp-server';
import { listen, LOOPBACK } from '../../dev/listen';
import { createSite } from '../../packages/server/test/support/site';
import { startDeployment } from './support/deployment';

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onRcptTo: (_address, _session, answer) =>
    answer(new Error('5.1.1 No such user')),
});
smtp.on('error', () => undefined);
afterAll(() => new Promise(resolve => smtp.close(resolve)));

const deployment = await startDeployment();
const { db, addServer, clientOf, tokenOf } = deployment;
const server = await addServer({
  SMTP_URL: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
});
const { admin } = await createSite(deployment);

test('the relay’s answer to a sign-in code comes back whole', async () => {
  const api = await clientOf(admin, server);
  await api.call(authApi.requestCode, { body: { email: admin.email } });
  await expect
    .poll(() => db.query('SELECT address FROM bounces'))
    .toEqual([{ address: admin.email }]);
  expect(await db.query('SELECT fault FROM mail_relay')).toEqual([
    { fault: null },
  ]);
});

test('an upload past the limit is refused, and logged once with its admin', async () => {
  const body = new FormData();
  body.append('file', new Blob([Buffer.alloc(30 * 1024 * 1024)]), 'big.csv');
  const reply = await fetch(`${server.url}/admin/imports`, {
    method: 'POST',
    headers: { authorization: `Bearer ${await tokenOf(admin)}` },
    body,
  });
  expect(await reply.json()).toMatchObject({ code: 'too_large' });
  expect(reply.headers.get('x-content-type-options')).toBe('nosniff');

  const logged = () =>
    server
      .output()
      .split('\n')
      .filter(line => line.includes('/admin/imports'))
      .map(line => JSON.parse(line));
  await expect.poll(logged).toMatchObject([{ status: 413, userId: admin.id }]);
});
