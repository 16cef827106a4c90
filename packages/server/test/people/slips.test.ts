// Sign-in slips.

import { randomUUID } from 'node:crypto';
import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { authApi } from '@shiftline/shared/contracts/auth';
import { expect, test } from 'vitest';
import { inTransaction } from '../../src/services/context';
import { createUsers } from '../../src/services/people/writeUsers';
import { berlin, createSite } from '../support/site';
import { START, startTestServer } from '../support/testServer';
import { PASSWORD, signInSteps } from './signInSteps';

const server = await startTestServer();
const { ok, clock } = server;
const { signIn } = signInSteps(server);

const issue = async (admin, people) =>
  (
    await ok(admin, slipsApi.issue, {
      body: { userIds: people.map(({ id }) => id) },
    })
  ).items;

test('everyone that an import added gets a slip that signs them in', async () => {
  const { admin } = await createSite(server);
  const importId = randomUUID();
  const people = ['Wen', 'Ugo'].map(fullName => ({
    fullName,
    staffNumber: fullName,
    role: 'rider',
  }));
  await inTransaction(server.ctx, tx =>
    createUsers(tx, admin, people, importId)
  );

  const { items } = await ok(admin, slipsApi.preview, {
    body: { matching: { importId } },
  });
  const slips = await issue(admin, items);
  expect(slips).toMatchObject([{ fullName: 'Ugo' }, { fullName: 'Wen' }]);
  for (const { id, email, password } of slips)
    expect((await signIn({ email, password })).body.user).toMatchObject({
      id,
      mustChangePassword: true,
    });

  await issue(admin, [slips[0]]);
  expect((await signIn(slips[0])).status, 'once replaced').toBe(401);
});

test('a slip lasts 14 days, and the password that replaces it doesn’t expire', async () => {
  const { admin, rider, driver } = await createSite(server);
  const [used, unused] = await issue(admin, [rider, driver]);
  clock.set(berlin('2027-01-26 23:58'));
  await ok((await signIn(used)).body.accessToken, authApi.setPassword, {
    body: { password: PASSWORD },
  });

  clock.set(berlin('2027-01-27 00:00'));
  expect((await signIn(unused)).body.message).toMatch('has expired');
  expect((await signIn({ ...used, password: PASSWORD })).status).toBe(200);
});

test('the preview says who would be signed out, and who is skipped', async () => {
  const { admin, addUser } = await createSite(server);
  const regular = await addUser('rider', { lastSignInAt: START });
  const people = [admin, regular, await addUser('rider', { active: false })];
  const userIds = people.map(({ id }) => id);
  expect(await ok(admin, slipsApi.preview, { body: { userIds } })).toEqual({
    items: [{ id: regular.id, noMailbox: false, isSetUp: true }],
    skipped: 2,
  });
  expect(await issue(admin, people)).toMatchObject([{ id: regular.id }]);
});
