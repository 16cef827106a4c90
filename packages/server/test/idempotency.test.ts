// An admin's create, repeated because its reply was lost.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import {
  closuresApi,
  timetablesApi,
} from '@shiftline/shared/contracts/admin/timetables';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { expect, test } from 'vitest';
import { startTestServer } from './support/testServer';
import { iso, openDesk } from './trips/desk';

const server = await startTestServer();
const FROM_THURSDAY = { fromDate: '2027-01-14', untilDate: '2027-01-15' };
const NEWS = { to: 'everyone', message: 'Ice ahead', idempotencyKey: 'one' };

test.each([
  ['trip', adminTripsApi, { departAt: iso('2027-01-13 05:00') }],
  [
    'timetable',
    timetablesApi,
    { ...FROM_THURSDAY, departTime: '05:10', weekdays: [4] },
  ],
  ['closure', closuresApi, { ...FROM_THURSDAY, name: 'Refit' }],
])('a %s sent three times at once is made once', async (_, api, fields) => {
  const desk = await openDesk(server);
  const body = { ...desk.crew, ...fields, idempotencyKey: 'one' };

  const [first, ...repeats] = await Promise.all(
    [1, 2, 3].map(() => desk.ok(api.create, body))
  );

  expect(repeats).toEqual([first, first]);
  expect((await desk.ok(api.list)).items).toEqual([first]);
  expect((await desk.ok(activityApi.list)).total).toBe(1);
});

test.each([
  ['vehicle', vehiclesApi, { plate: 'KT 1', capacity: 9 }],
  [
    'person',
    usersApi,
    { fullName: 'Ravi Nair', role: 'driver', staffNumber: '900' },
  ],
  [
    'route',
    adminRoutesApi,
    {
      name: 'East line',
      direction: 'to_work',
      stops: [
        { name: 'Depot', lat: 52, lng: 10, offsetMin: 0 },
        { name: 'Gate', lat: 52.1, lng: 10, offsetMin: 20 },
      ],
    },
  ],
])(
  'a %s sent again isn’t refused as its own duplicate',
  async (_, api, fields) => {
    const desk = await openDesk(server);
    const body = { ...fields, idempotencyKey: 'one' };

    const [first, repeat] = await Promise.all(
      [1, 2].map(() => desk.ok(api.create, body))
    );

    expect(repeat).toEqual(first);
    expect((await desk.ok(activityApi.list)).total).toBe(1);
    expect(await desk.call(api.create, fields)).toMatchObject({ status: 409 });
  }
);

test('an announcement sent again tells nobody twice', async () => {
  const desk = await openDesk(server);
  const reach = await desk.ok(announcementsApi.send, NEWS);

  expect(await desk.ok(announcementsApi.send, NEWS)).toEqual(reach);
  expect(await desk.toldTo(desk.rider)).toHaveLength(1);
});

test('another key, body or admin, or no key, is no repeat', async () => {
  const desk = await openDesk(server);
  for (const change of [
    {},
    { idempotencyKey: 'two' },
    { message: 'Fog ahead' },
    { idempotencyKey: undefined },
    { idempotencyKey: undefined },
  ])
    await desk.ok(announcementsApi.send, { ...NEWS, ...change });
  await server.ok(await desk.addUser('admin'), announcementsApi.send, {
    body: NEWS,
  });

  expect(await desk.toldTo(desk.rider)).toHaveLength(6);
});
