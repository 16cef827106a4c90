// An admin finds buses for approved requests.

import { adminBookingsApi } from '@shiftline/shared/contracts/admin/bookings';
import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();

async function siteWithWaitingRequest() {
  const site = await createRequestSite(server);
  const { body: request } = await site.approve(await site.ask());
  const params = { id: request.id };
  return {
    ...site,
    request,
    list: query => server.ok(site.admin, adminRequestsApi.list, { query }),
    counts: () => server.ok(site.admin, adminRequestsApi.counts),
    choices: async () =>
      (await server.ok(site.admin, adminRequestsApi.trips, { params })).items,
    attach: ({ id }) =>
      server.call(site.admin, adminRequestsApi.attach, {
        params,
        body: { tripId: id },
      }),
    cancel: ({ id }) =>
      server.ok(site.admin, adminTripsApi.cancel, { params: { id } }),
  };
}

test('admins list, search, sort and count requests', async () => {
  const site = await siteWithWaitingRequest();
  await site.ask(
    { date: '2027-01-14', reason: 'Line 3 maintenance' },
    site.manager
  );
  await site.ask({ date: '2027-01-16' });

  expect(await site.counts()).toEqual({
    pending: 2,
    withoutManager: 1,
    toSchedule: 1,
  });
  expect(await site.list({ view: 'to_schedule' })).toMatchObject({
    items: [{ id: site.request.id, outlook: { verdict: 'no_trip' } }],
  });
  expect(await site.list({ search: 'nadia maint' })).toMatchObject({
    total: 1,
  });
  expect(await site.list({ order: 'desc', pageSize: 1 })).toMatchObject({
    total: 3,
    items: [{ date: '2027-01-16' }],
  });

  server.clock.set(berlin('2027-01-16 06:15'));
  expect(await site.counts()).toEqual({
    pending: 1,
    withoutManager: 0,
    toSchedule: 0,
  });
});

test('attaching a trip books it, and cancelling that trip puts the request back', async () => {
  const site = await siteWithWaitingRequest();
  const trip = await site.tripHome('20:00');

  const { body } = await site.attach(trip);
  expect(body).toMatchObject({
    tripId: trip.id,
    booking: { status: 'booked' },
  });
  expect((await site.attach(trip)).body).toEqual(body);
  expect((await site.attach(await site.tripHome('21:00'))).body.code).toBe(
    'not_waiting'
  );
  expect((await site.noticesOf()).map(({ kind }) => kind)).toEqual([
    'trip_assigned',
    'request_approved',
  ]);
  expect(await site.counts()).toMatchObject({ toSchedule: 0 });

  await site.cancel(trip);
  expect(await site.requestsOf()).toMatchObject([
    { status: 'approved', tripId: null, booking: null },
  ]);
  expect(await site.counts()).toMatchObject({ toSchedule: 1 });
});

test('a request whose seat an admin released waits for a bus again', async () => {
  const site = await siteWithWaitingRequest();
  const trip = await site.tripHome('20:00');
  const { id } = (await site.attach(trip)).body.booking;
  await server.ok(site.admin, adminBookingsApi.release, {
    body: { bookingIds: [id] },
  });

  expect(await site.counts()).toMatchObject({ toSchedule: 1 });
  expect((await site.attach(trip)).body.booking.status).toBe('booked');
});

test('a seat that the rider gave up isn’t scheduled again', async () => {
  const site = await siteWithWaitingRequest();
  const trip = await site.tripHome('20:00');
  const { id } = (await site.attach(trip)).body.booking;
  await server.ok(site.rider, bookingsApi.cancel, { params: { id } });
  await site.cancel(trip);
  expect(await site.counts()).toMatchObject({ toSchedule: 0 });
});

test('the choices serve the stop, and say why one can’t be taken', async () => {
  const site = await siteWithWaitingRequest();
  const full = await site.tripHome('18:15', { capacity: 1 });
  await site.addBooking(full, site.manager);
  const relief = await site.tripHome('19:30', {
    route: await site.addRoute('Overtime run', 'to_home'),
  });
  const wrongWay = await site.addTrip(berlin('2027-01-15 18:15'));
  const foreign = await (await createRequestSite(server)).tripHome('18:15');

  expect(await site.choices()).toMatchObject([
    { tripId: full.id, obstacle: 'Trip full' },
    { tripId: relief.id, routeName: 'Overtime run', obstacle: null },
  ]);
  expect((await site.attach(full)).body.message).toBe('Trip full');
  expect((await site.attach(wrongWay)).body.code).toBe('unsuitable_trip');
  expect((await site.attach(foreign)).status).toBe(404);
  expect((await site.attach(relief)).body.tripId).toBe(relief.id);
});

test('an admin, but no manager, can decline one that is waiting', async () => {
  const site = await siteWithWaitingRequest();
  expect((await site.decline(site.request)).status).toBe(409);
  expect((await site.decline(site.request, site.admin)).body).toMatchObject({
    status: 'declined',
    decidedByName: 'Petra Lindqvist',
  });
});
