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
  const { id, date, desiredTime } = site.request;
  expect((await site.list({ date, desiredTime })).items).toMatchObject([
    { id },
  ]);
  expect((await site.list({ date, desiredTime: '23:59' })).total).toBe(0);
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

test('a bus that leaves before the rider finishes comes last, and says so', async () => {
  const site = await siteWithWaitingRequest();
  const [early, late] = [
    await site.tripHome('17:15'),
    await site.tripHome('22:15'),
  ];
  expect(await site.choices()).toMatchObject([
    { tripId: late.id, missesTime: false },
    { tripId: early.id, missesTime: true },
  ]);
});

test('adding and attaching are one step, which leaves no trip behind if refused', async () => {
  const site = await siteWithWaitingRequest();
  await site.addBooking(await site.tripHome('14:15'));
  const add = route =>
    site.forGroup(adminRequestsApi.addTrip, [site.request], {
      routeId: route.id,
      vehicleId: site.vehicle.id,
      driverId: site.driver.id,
      departAt: berlin('2027-01-15 22:30'),
      idempotencyKey: 'once',
    });

  expect((await add(site.toWork)).body.code).toBe('unsuitable_trip');
  const { body } = await add(site.toHome);
  expect((await add(site.toHome)).body).toEqual(body);
  expect(await site.bookedTripsOf()).toEqual([body.items[0].tripId]);
  expect(await server.db.countBy('trips', { orgId: site.org.id })).toBe(2);
});

test('a waiting request can be withdrawn, and then gets no bus or taxi', async () => {
  const site = await siteWithWaitingRequest();
  expect((await site.withdraw(site.request)).body.status).toBe('withdrawn');
  for (const { body } of [
    await site.attach(await site.tripHome('20:00')),
    await site.forGroup(adminRequestsApi.taxi, [site.request], {
      note: 'Gate 2',
    }),
  ])
    expect(body.code).toBe('not_waiting');
});

test('a bus that the rider books for that shift closes the request, and isn’t replaced', async () => {
  const site = await siteWithWaitingRequest();
  const book = ({ id, stops }) =>
    server.ok(site.rider, bookingsApi.create, {
      body: { tripId: id, stopId: stops[0].id },
    });
  await book(await site.addTrip(berlin('2027-01-15 05:00')));
  await book(
    await site.addTrip(berlin('2027-01-14 22:15'), { route: site.toHome })
  );
  expect(await site.counts()).toMatchObject({ toSchedule: 1 });

  const { id } = await book(await site.tripHome('22:15'));
  expect(await site.requestsOf()).toMatchObject([{ booking: { id } }]);
  expect((await site.noticesOf())[0].title).toBe(
    'Request closed: you booked a bus'
  );
  expect((await site.attach(await site.tripHome('18:15'))).body.code).toBe(
    'not_waiting'
  );
});

test('a change of stop leaves the request waiting', async () => {
  const site = await siteWithWaitingRequest();
  const { id, tripId, stopId } = await site.addBooking(
    await site.tripHome('14:15')
  );
  await server.ok(site.rider, bookingsApi.change, {
    params: { id },
    body: { tripId, stopId, dropOffStopId: site.wish.stopId },
  });
  expect(await site.counts()).toMatchObject({ toSchedule: 1 });
});

test('an admin, but no manager, can decline one that is waiting', async () => {
  const site = await siteWithWaitingRequest();
  expect((await site.decline(site.request)).status).toBe(409);
  expect((await site.decline(site.request, site.admin)).body).toMatchObject({
    status: 'declined',
    decidedByName: 'Petra Lindqvist',
  });
});
