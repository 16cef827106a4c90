// A rider asks for an extra trip.

import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { meApi } from '@shiftline/shared/contracts/me';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();

test('a request reaches its manager once, and no other', async () => {
  const site = await createRequestSite(server);
  const otherManager = await site.addUser('manager');
  const { events } = await server.listen(site.manager);

  const [request, repeat] = await Promise.all([site.ask(), site.ask()]);
  expect(repeat).toEqual(request);
  expect(request).toMatchObject({
    ...site.wish,
    status: 'pending',
    managerId: site.manager.id,
  });
  expect(await site.requestsOf()).toEqual([request]);
  expect(await site.toReviewBy(site.manager)).toMatchObject([request]);
  expect(await site.noticesOf(site.manager)).toMatchObject([
    { kind: 'request_submitted', payload: { riderName: 'Mei Tanaka' } },
  ]);
  await expect
    .poll(() => events.map(({ name }) => name))
    .toContain('requests:changed');

  expect(await site.toReviewBy(otherManager)).toEqual([]);
  expect((await site.approve(request, otherManager)).status).toBe(404);
  expect(await site.noticesOf(site.admin)).toEqual([]);
  expect((await site.submit({ reason: 'Again' })).body.code).toBe(
    'already_requested'
  );
});

test('without a manager it goes to every admin, and nobody decides their own', async () => {
  const site = await createRequestSite(server);
  const admins = [site.admin, await site.addUser('admin')];
  const request = await site.ask({}, site.manager);

  expect(request.managerId).toBeNull();
  for (const admin of admins)
    expect(await site.noticesOf(admin)).toHaveLength(1);
  expect((await site.approve(request)).status).toBe(403);
  expect((await site.approve(request, site.admin)).body.status).toBe(
    'approved'
  );
});

test('bad input is refused beside its field', async () => {
  const site = await createRequestSite(server);
  const faults = [
    ['reason', { reason: 'x'.repeat(201) }],
    ['reason', { reason: '  ' }],
    ['date', { date: '2027-02-30' }],
    ['date', { date: '2027-04-13' }],
    ['desiredTime', { date: '2027-01-12', desiredTime: '03:00' }],
    ['stopId', { stopId: site.toWork.stops[2].id }],
    ['stopId', { direction: 'to_work', stopId: site.toWork.stops[4].id }],
  ] as const;
  for (const [field, fields] of faults) {
    const { status, body } = await site.submit(fields);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  }
  const unassigned = await site.addUser('rider', { routeId: null });
  expect((await site.submit({}, unassigned)).body.code).toBe('no_route');
  expect(await site.requestsOf()).toEqual([]);
});

test('another organisation’s stop or request is not found', async () => {
  const [site, other] = [
    await createRequestSite(server),
    await createRequestSite(server),
  ];
  const request = await other.ask();
  const replies = [
    await site.submit({ stopId: other.wish.stopId }),
    await site.approve(request, site.admin),
    await site.decline(request, site.admin),
    await site.withdraw(request),
  ];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
});

test('at 00:30 on 1 April, a request for 1 April keeps its date', async () => {
  const site = await createRequestSite(server);
  server.clock.set(berlin('2027-04-01 00:30'));
  await site.ask({ date: '2027-04-01', desiredTime: '01:15' });
  expect(await site.toReviewBy(site.manager)).toMatchObject([
    { date: '2027-04-01', desiredAt: '2027-03-31T23:15:00.000Z' },
  ]);
});

test('only its rider withdraws a request, and only until it has a seat', async () => {
  const site = await createRequestSite(server);
  const request = await site.ask();
  expect((await site.withdraw(request, site.manager)).status).toBe(404);
  expect((await site.withdraw(request)).body.status).toBe('withdrawn');
  expect((await site.withdraw(request)).status).toBe(200);
  expect(await site.noticesOf(site.manager)).toMatchObject([
    { title: 'Mei Tanaka’s request was withdrawn', read: true },
  ]);
  expect(await site.toReviewBy(site.manager)).toEqual([]);
  expect((await site.approve(request)).body.message).toBe(
    'Mei Tanaka has already withdrawn this request'
  );

  await site.tripHome('18:15');
  const second = await site.ask();
  await site.approve(second);
  expect((await site.withdraw(second)).body.message).toBe(
    'Nadia Haddad has already approved this request'
  );
});

test('a deactivated manager’s requests go to the admins, and a rider’s are withdrawn', async () => {
  const site = await createRequestSite(server);
  const deactivate = ({ id }) =>
    server.ok(site.admin, usersApi.update, {
      params: { id },
      body: { active: false },
    });
  await site.ask();

  await deactivate(site.manager);
  expect((await server.ok(site.rider, meApi.get)).managerName).toBeNull();
  expect(await site.requestsOf()).toMatchObject([{ managerId: null }]);
  expect(await site.noticesOf(site.admin)).toMatchObject([
    { kind: 'request_submitted' },
  ]);

  await deactivate(site.rider);
  expect(await site.requestsOf()).toMatchObject([{ status: 'withdrawn' }]);
  expect((await site.submit()).status).toBe(401);
});
