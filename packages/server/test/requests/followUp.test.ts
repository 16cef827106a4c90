// What becomes of requests that nobody attends to.

import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();

async function sweepAt(time: string) {
  server.clock.set(berlin(`2027-01-${time}`));
  await Promise.all([server.runJobs(), server.runJobs()]);
}

test('an undecided request goes to the admins two hours ahead, and its expiry is told, each once', async () => {
  const site = await createRequestSite(server);
  await site.ask();
  await sweepAt('15 16:14');
  expect(await site.noticesOf(site.admin)).toEqual([]);

  await sweepAt('15 16:15');
  expect(await site.counts()).toMatchObject({ withoutManager: 1 });
  expect(await site.toReviewBy(site.manager)).toHaveLength(1);
  await sweepAt('15 16:17');
  expect(await site.subjectsMailedTo()).toEqual([
    'Mei Tanaka asks for an extra trip: Fri 15 Jan at 18:15',
  ]);
  expect(await site.noticesOf()).toEqual([]);

  await sweepAt('15 18:15');
  expect(await site.noticesOf()).toMatchObject([
    { title: 'Your request has expired' },
  ]);
  expect(await site.noticesOf(site.manager)).toMatchObject([
    { title: 'Mei Tanaka’s request expired undecided' },
  ]);
});

test('one that never got a bus is told too, but not one that expired days ago', async () => {
  const site = await createRequestSite(server);
  await site.ask({ date: '2027-01-12' });
  await site.approve(await site.ask());
  await sweepAt('16 06:15');
  expect(await site.noticesOf()).toMatchObject([
    { body: expect.stringContaining('no bus was found') },
    { kind: 'request_approved' },
  ]);
});

test('a bus beyond the horizon is named, and booked once its trip is made', async () => {
  const site = await createRequestSite(server);
  await server.ok(site.admin, timetablesApi.create, {
    body: {
      routeId: site.toHome.id,
      vehicleId: site.vehicle.id,
      driverId: site.driver.id,
      departTime: '18:30',
      weekdays: [5],
      fromDate: '2027-01-12',
    },
  });
  const pickupAt = berlin('2027-02-19 18:30').toISOString();
  const request = await site.ask({ date: '2027-02-19' });
  expect(await site.toReviewBy(site.manager)).toMatchObject([
    { outlook: { unavailable: { cause: 'not_open_yet', pickupAt } } },
  ]);
  await site.approve(request);

  await sweepAt('21 12:00');
  expect(await site.requestsOf()).toMatchObject([{ booking: null }]);
  await sweepAt('22 00:10');
  expect(await site.requestsOf()).toMatchObject([{ booking: { pickupAt } }]);
  expect((await site.noticesOf())[0].kind).toBe('trip_assigned');
  expect(await site.subjectsMailedTo()).toEqual([]);
});
