// Approving and declining extra trips.

import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();
const friday = (time: string) => berlin(`2027-01-15 ${time}`).toISOString();

test('approval takes the matching seat and releases the one named beforehand', async () => {
  const site = await createRequestSite(server);
  await site.addBooking(await site.tripHome('14:15'));
  await site.tripHome('18:10');
  await site.tripHome('18:20', { status: 'cancelled' });
  const match = await site.tripHome('18:30');
  await site.tripHome('19:00');

  const outlook = {
    verdict: 'seat',
    seat: { tripId: match.id, replacesPickupAt: friday('14:15') },
  };
  expect(
    await server.ok(site.rider, requestsApi.preview, { query: site.wish })
  ).toMatchObject(outlook);
  const request = await site.ask();
  expect(await site.toReviewBy(site.manager)).toMatchObject([{ outlook }]);

  const { body: approved } = await site.approve(request);
  expect(approved).toMatchObject({
    status: 'approved',
    tripId: match.id,
    decidedByName: 'Nadia Haddad',
  });
  expect((await site.approve(request)).body).toEqual(approved);
  expect(await site.bookingsOf()).toMatchObject([
    { status: 'cancelled' },
    {
      id: approved.booking.id,
      status: 'booked',
      source: 'request',
      stopName: 'Plant gate 2',
      destinationName: 'Market Square',
    },
  ]);
  expect(await site.noticesOf()).toMatchObject([
    {
      kind: 'request_approved',
      payload: {
        seat: { pickupAt: friday('18:30') },
        releasedPickupAt: friday('14:15'),
      },
    },
  ]);
});

test('going to work the pickup counts, also across midnight', async () => {
  const site = await createRequestSite(server);
  const match = await site.addTrip(berlin('2027-01-14 23:50'));
  await site.addTrip(berlin('2027-01-15 00:15'));
  const request = await site.ask({
    direction: 'to_work',
    desiredTime: '00:30',
    stopId: site.toWork.stops[2].id,
  });
  expect((await site.approve(request)).body).toMatchObject({
    tripId: match.id,
    booking: { pickupAt: friday('00:08'), stopName: 'Market Square' },
  });
});

test.each([
  ['to_work', '05:00', '05:18'],
  ['to_home', '19:15', '18:15'],
])(
  '%s, a pickup counts by the minute that is shown',
  async (direction, departure, desiredTime) => {
    const site = await createRequestSite(server);
    const route = direction === 'to_work' ? site.toWork : site.toHome;
    const departAt = new Date(Date.parse(friday(departure)) + 40_000);
    const match = await site.addTrip(departAt, { route });
    const request = await site.ask({
      direction,
      desiredTime,
      stopId: route.stops[2].id,
    });
    expect((await site.approve(request)).body.tripId).toBe(match.id);
  }
);

test('a seat already held on the matching trip is linked, though the bus is full', async () => {
  const site = await createRequestSite(server);
  const held = await site.addBooking(
    await site.tripHome('18:15', { capacity: 1 })
  );
  expect((await site.approve(await site.ask())).body.booking).toMatchObject({
    id: held.id,
    status: 'booked',
  });
});

test.each([
  ['a double shift', '15 14:15', '22:30'],
  ['overtime after a night shift', '15 06:15', '14:15'],
  ['leaving a night shift early', '16 06:15', '22:15'],
])(
  '%s replaces the seat of that shift, and names its day',
  async (_, held, desiredTime) => {
    const site = await createRequestSite(server);
    await site.addBooking(
      await site.addTrip(berlin(`2027-01-${held}`), { route: site.toHome })
    );
    const match = await site.tripHome(desiredTime);
    await site.approve(await site.ask({ desiredTime }));
    expect(await site.bookedTripsOf()).toEqual([match.id]);
    expect((await site.noticesOf())[0].body).toMatch(
      new RegExp(
        `in place of your seat on \\w+ ${held.replace(' ', ' Jan at ')}`
      )
    );
  }
);

test('the next night’s way home is never taken, and the outlook says why', async () => {
  const site = await createRequestSite(server);
  const held = [
    await site.tripHome('06:15'),
    await site.addTrip(berlin('2027-01-16 06:15'), { route: site.toHome }),
  ];
  for (const trip of held) await site.addBooking(trip);
  await site.tripHome('14:15');
  const request = await site.ask({ desiredTime: '14:15' });
  expect(await site.toReviewBy(site.manager)).toMatchObject([
    { outlook: { unavailable: { cause: 'other_shift' } } },
  ]);
  expect((await site.approve(request)).body.tripId).toBeNull();
  expect(await site.bookedTripsOf()).toEqual(held.map(({ id }) => id));
});

test('a rider who goes home and comes back in between keeps that seat', async () => {
  const site = await createRequestSite(server);
  await site.addBooking(await site.tripHome('06:15'));
  await site.addBooking(await site.addTrip(berlin('2027-01-15 13:00')));
  await site.tripHome('18:15');
  await site.approve(await site.ask());
  expect(await site.bookedTripsOf()).toHaveLength(3);
});

test('a second ride the same way for one shift is refused, and it says why', async () => {
  const site = await createRequestSite(server);
  await site.tripHome('18:15');
  const request = await site.ask();
  await site.addBooking(await site.tripHome('14:15'), site.rider, {
    status: 'attended',
  });
  for (const { body } of [
    await site.approve(request),
    await site.submit({ desiredTime: '20:00' }),
  ])
    expect(body.message).toContain('Already travelled in this direction');
});

test('a request whose time has passed leaves the list and can’t be approved', async () => {
  const site = await createRequestSite(server);
  const request = await site.ask();
  server.clock.set(friday('18:15'));
  expect(await site.toReviewBy(site.manager)).toEqual([]);
  expect((await site.approve(request)).body.code).toBe('time_passed');
});

test('a decline tells the rider once, with its note', async () => {
  const site = await createRequestSite(server);
  const request = await site.ask();
  const note = 'Overtime was called off';
  await site.decline(request, site.manager, { note });
  expect((await site.decline(request)).body).toMatchObject({
    status: 'declined',
    note,
  });
  expect(await site.noticesOf()).toMatchObject([
    { kind: 'request_declined', payload: { note } },
  ]);
});

test('the manager changes, and the new one and an admin approve at once', async () => {
  const site = await createRequestSite(server);
  await site.tripHome('18:15');
  const request = await site.ask();
  const successor = await site.addUser('manager');
  await server.ok(site.admin, usersApi.update, {
    params: { id: site.rider.id },
    body: { managerId: successor.id },
  });
  expect((await site.approve(request)).status).toBe(404);
  expect(await site.noticesOf(successor)).toHaveLength(1);

  const replies = await Promise.all([
    site.approve(request, successor),
    site.approve(request, site.admin),
  ]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await site.bookingsOf()).toHaveLength(1);
  expect(await site.noticesOf()).toHaveLength(1);
});

test('an approval, a decline and a withdrawal at once make one outcome', async () => {
  const site = await createRequestSite(server);
  await site.tripHome('18:15');
  const request = await site.ask();
  const replies = await Promise.all([
    site.approve(request),
    site.decline(request, site.admin),
    site.withdraw(request),
  ]);

  const won = replies
    .filter(({ status }) => status === 200)
    .map(({ body }) => body);
  expect(await site.requestsOf()).toEqual(won);
  expect(await site.bookingsOf()).toHaveLength(won[0].booking ? 1 : 0);
});

test('of six approvals for the last seat one gets it, and the rest keep theirs', async () => {
  const site = await createRequestSite(server);
  const usual = await site.tripHome('14:15');
  await site.tripHome('18:15', { capacity: 1 });
  const riders = await Promise.all(
    Array.from({ length: 6 }, site.addTeamMember)
  );
  const requests = [];
  for (const rider of riders) {
    await site.addBooking(usual, rider);
    requests.push(await site.ask({}, rider));
  }

  const replies = await Promise.all(
    requests.map(request => site.approve(request))
  );
  expect(replies.map(({ body }) => body.status)).toEqual(
    Array(6).fill('approved')
  );
  expect(replies.filter(({ body }) => body.booking)).toHaveLength(1);
  for (const rider of riders)
    expect(
      (await site.bookingsOf(rider)).filter(({ status }) => status === 'booked')
    ).toHaveLength(1);
});

test.each([
  ['the booking cut-off', '2027-01-12', '03:10'],
  ['the 7-day window', '2027-02-05', '18:15'],
])('approval books a seat past %s', async (_, date, desiredTime) => {
  const site = await createRequestSite(server);
  const trip = await site.addTrip(berlin(`${date} ${desiredTime}`), {
    route: site.toHome,
  });
  const { body } = await site.approve(await site.ask({ date, desiredTime }));
  expect(body.tripId).toBe(trip.id);
});
