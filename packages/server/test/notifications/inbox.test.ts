// Listing, marking and expiring notifications.

import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { UserEntity } from '../../src/db/entities/User';
import { inTransaction } from '../../src/services/context';
import { notify } from '../../src/services/notifications/notify';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const site = await createSite(server);

const noticesTo = (user, messages: string[]) =>
  messages.map(message => ({
    userId: user.id,
    kind: 'announcement' as const,
    payload: { message, tripId: null },
  }));
const announce = (user, ...messages: string[]) =>
  inTransaction(server.ctx, tx => notify(tx, user, noticesTo(user, messages)));
const list = async (user, query = {}) =>
  (await server.ok(user, notificationsApi.list, { query })).items;
const unread = async user =>
  (await server.ok(user, notificationsApi.unreadCount)).count;
const messagesOf = records => records.map(({ payload }) => payload.message);

test('pages run newest first without gaps, also within one instant', async () => {
  const rider = await site.addUser('rider');
  const messages = Array.from({ length: 60 }, (_, index) => `News ${index}`);
  await announce(rider, ...messages);

  const first = await list(rider);
  const second = await list(rider, { before: first.at(-1).id });
  expect(first).toHaveLength(50);
  expect(messagesOf([...first, ...second])).toEqual(messages.toReversed());
  expect(await list(site.driver)).toEqual([]);
});

test('catching up gives the last day’s unacknowledged ones', async () => {
  const rider = await site.addUser('rider');
  await announce(rider, 'Old');
  server.clock.advance(DAY_MS);
  await announce(rider, 'Missed', 'Shown');
  const [shown] = await list(rider);
  await server.ok(rider, notificationsApi.acknowledge, {
    body: { ids: [shown.id] },
  });

  expect(messagesOf(await list(rider, { only: 'unacknowledged' }))).toEqual([
    'Missed',
  ]);
  expect(await unread(rider)).toBe(3);
});

test('only their owner marks notifications, one or all', async () => {
  const driver = await site.addUser('driver');
  await announce(driver, 'One', 'Two', 'Three');
  const body = { ids: [(await list(driver))[0].id] };

  await server.ok(site.rider, notificationsApi.markRead, { body });
  await server.ok(site.rider, notificationsApi.acknowledge, { body });
  await server.ok(site.rider, notificationsApi.markRead);
  expect(await list(driver, { only: 'unacknowledged' })).toHaveLength(3);

  await server.ok(driver, notificationsApi.markRead, { body });
  expect((await list(driver)).map(({ read }) => read)).toEqual([
    true,
    false,
    false,
  ]);
  await server.ok(driver, notificationsApi.markRead);
  expect(await unread(driver)).toBe(0);
});

test('a cause that is rolled back leaves no notification', async () => {
  const rider = await site.addUser('rider');
  const cause = inTransaction(server.ctx, async tx => {
    await notify(tx, rider, noticesTo(rider, ['Never happened']));
    throw new Error('Refused');
  });
  await expect(cause).rejects.toThrow('Refused');
  expect(await list(rider)).toEqual([]);
});

test('notifications are kept for 180 days', async () => {
  const rider = await site.addUser('rider');
  await announce(rider, 'Old');
  server.clock.advance(2 * DAY_MS);
  await announce(rider, 'Kept');
  server.clock.advance(179 * DAY_MS);
  await server.runJobs();
  expect(messagesOf(await list(rider))).toEqual(['Kept']);
});

test('a phone registers its push token', async () => {
  await server.ok(site.rider, notificationsApi.registerPushToken, {
    body: { token: 'phone-1' },
  });
  expect(
    await server.db.findBy(UserEntity, { pushToken: 'phone-1' })
  ).toMatchObject([{ id: site.rider.id }]);
});
