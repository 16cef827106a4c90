// Overtime for a rider who is on the waiting list of their usual bus.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();

async function siteWithWait(time: string) {
  const site = await createRequestSite(server);
  const usual = await site.tripHome(time, { capacity: 1 });
  const params = await site.addBooking(usual, site.manager);
  await server.ok(site.rider, waitlistApi.join, {
    body: { tripId: usual.id, stopId: usual.stops[0].id },
  });
  const freeSeat = () =>
    server.ok(site.manager, bookingsApi.cancel, { params });
  return { ...site, usual, freeSeat };
}

test('a taxi ends the wait', async () => {
  const site = await siteWithWait('14:15');
  const { body: request } = await site.approve(await site.ask());
  await site.forGroup(adminRequestsApi.taxi, [request], { note: 'Gate 2' });
  await site.freeSeat();
  expect(await site.bookedTripsOf()).toEqual([]);
});

test('a later bus ends a night worker’s wait, though on another shift date', async () => {
  const site = await siteWithWait('06:15');
  const later = await site.tripHome('14:15');
  await site.approve(await site.ask({ desiredTime: '14:00' }));
  await site.freeSeat();
  expect(await site.bookedTripsOf()).toEqual([later.id]);
});

test('a seat from the list leaves a request waiting for its bus', async () => {
  const site = await siteWithWait('14:15');
  await site.approve(await site.ask());
  await site.freeSeat();
  expect(await site.bookedTripsOf()).toEqual([site.usual.id]);
  expect(await site.counts()).toMatchObject({ toSchedule: 1 });
});
