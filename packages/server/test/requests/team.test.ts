// Keep team late, and what an admin does for those who get no bus.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { createRequestSite } from './requestSteps';

const server = await startTestServer();

/** Four riders hold the 14:15, and the 18:15 has one seat. */
async function siteWithTeam() {
  const site = await createRequestSite(server);
  const team = [
    site.rider,
    ...(await Promise.all(Array.from({ length: 3 }, site.addTeamMember))),
  ];
  const usual = await site.tripHome('14:15');
  for (const rider of team)
    await site.addBooking(usual, rider, { dropOffStopId: usual.stops[1].id });
  return {
    ...site,
    team,
    usual,
    late: await site.tripHome('18:15', { capacity: 1 }),
  };
}

test('a team gets the seats previewed, once, and the desk one mail for the rest', async () => {
  const site = await siteWithTeam();
  const duty = `duty.${site.org.id}@example.test`;
  await server.db.update('organisations', site.org.id, { dutyEmails: [duty] });
  const preview = await site.keepLate(site.team, {}, requestsApi.previewTeam);
  expect(
    preview.body.items.map(
      ({ outlook }) => outlook.seat?.tripId ?? outlook.unavailable.cause
    )
  ).toEqual([site.late.id, 'full', 'full', 'full']);

  const [{ body }, repeat] = await Promise.all([
    site.keepLate(site.team),
    site.keepLate(site.team),
  ]);
  expect(repeat.body).toEqual(body);
  expect(body.items).toMatchObject(
    [site.late.id, null, null, null].map(tripId => ({
      tripId,
      status: 'approved',
      stopName: 'Canal Bridge',
      decidedByName: 'Nadia Haddad',
    }))
  );
  for (const rider of site.team)
    expect(await site.noticesOf(rider)).toMatchObject([
      { kind: 'request_approved' },
    ]);
  expect(await site.bookedTripsOf()).toEqual([site.late.id]);
  expect(await site.bookedTripsOf(site.team[1])).toEqual([site.usual.id]);
  expect(await site.subjectsMailedTo(duty)).toEqual([
    '3 riders need a bus: Fri 15 Jan at 18:15',
  ]);
});

test('a rider’s own pending request for that time is the one approved', async () => {
  const site = await siteWithTeam();
  const { id } = await site.ask();
  await site.keepLate([site.rider, site.rider]);
  expect(await site.requestsOf()).toMatchObject([{ id, tripId: site.late.id }]);
});

test('one rider who can’t be kept stops them all, and is named', async () => {
  const site = await siteWithTeam();
  const addRider = fields =>
    site.addUser('rider', { managerId: site.manager.id, ...fields });
  const gone = await addRider({ fullName: 'Ola Nowak' });
  await site.addBooking(site.usual, gone, { status: 'attended' });
  const keepWith = async rider =>
    (await site.keepLate([site.rider, rider])).body;

  expect((await keepWith(gone)).message).toMatch(
    /^Ola Nowak: Already travelled/
  );
  expect(
    (await keepWith(await addRider({ fullName: 'Ian Roe', routeId: null })))
      .message
  ).toMatch(/^Ian Roe has no route/);
  expect((await keepWith(await site.addUser('rider'))).code).toBe('not_found');
  expect((await keepWith(site.manager)).code).toBe('own_request');
  expect(
    (await site.keepLate(site.team, { date: '2027-01-11' })).body.fields
  ).toHaveProperty('desiredTime');
  expect(await site.requestsOf()).toEqual([]);
});

test('an admin seats those whom a bus takes, and sends the last by taxi', async () => {
  const site = await siteWithTeam();
  const waiting = (await site.keepLate(site.team)).body.items.slice(1);
  const { id: tripId } = await site.tripHome('20:00', { capacity: 2 });
  const { groupTrips, seat, taxi } = adminRequestsApi;
  expect((await site.forGroup(groupTrips, waiting)).body.items).toMatchObject([
    { obstacle: 'Trip full' },
    { tripId, seats: { length: 2 } },
    { missesTime: true },
  ]);
  expect((await site.forGroup(seat, waiting, { tripId })).body.code).toBe(
    'trip_full'
  );
  expect(await site.counts()).toMatchObject({ toSchedule: 3 });
  await site.forGroup(seat, waiting.slice(0, 2), { tripId });
  expect(await site.bookedTripsOf(site.team[2])).toEqual([tripId]);

  const [last, note] = [site.team[3], 'City Cabs, gate 2'];
  expect((await site.forGroup(taxi, waiting, { note })).body.code).toBe(
    'not_waiting'
  );
  await site.forGroup(taxi, [waiting[2]], { note });
  await site.forGroup(taxi, [waiting[2]], { note });
  expect(await site.counts()).toMatchObject({ toSchedule: 0 });
  expect(await site.bookedTripsOf(last)).toEqual([]);

  server.clock.set(berlin('2027-01-16 07:00'));
  await server.runJobs();
  expect(await site.noticesOf(last)).toMatchObject([
    {
      payload: {
        message: expect.stringMatching(
          /^Taxi arranged.*City Cabs.*Fri 15 Jan at 14:15 is released/s
        ),
      },
    },
    { kind: 'request_approved' },
  ]);
});

test('a taxi is never called off in silence, by either side', async () => {
  const site = await siteWithTeam();
  const waiting = (await site.keepLate(site.team)).body.items.slice(1);
  await site.forGroup(adminRequestsApi.taxi, waiting, { note: 'Gate 2' });
  await site.withdraw(waiting[0], site.team[1]);
  await site.decline(waiting[1], site.admin);
  expect(await site.subjectsMailedTo()).toContain(
    '1 rider no longer needs a taxi: Fri 15 Jan at 18:15'
  );
  expect((await site.noticesOf(site.team[2]))[0].body).toContain(
    'Your taxi is called off'
  );
});
