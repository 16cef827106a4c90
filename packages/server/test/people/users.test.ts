// Creating and editing users.

import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi } from '@shiftline/shared/contracts/auth';
import { expect, test } from 'vitest';
import { ActivityEntity } from '../../src/db/entities/Activity';
import { UserEntity } from '../../src/db/entities/User';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { at } from '../support/at';

const { ctx, call, ok, mailer, runJobs } = await startTestServer();

const EAST_STOPS = [
  { name: 'Foundry Road', lat: 52.1, lng: 10.3, offsetMin: 0 },
  { name: 'Old Mill', lat: 52.05, lng: 10.05, offsetMin: 10 },
  { name: 'Main gate', lat: 52.1, lng: 10.07, offsetMin: 35 },
];

async function mailTo(address) {
  await runJobs();
  return mailer.sent.filter(({ to }) => to === address);
}

test('a new person is invited, and their email is taken in every organisation', async () => {
  const { admin, manager, toHome } = await createSite(ctx);
  const body = {
    fullName: 'Ada Okafor',
    email: ' Ada@Example.test ',
    role: 'rider',
  };
  const ada = await ok(admin, usersApi.create, {
    body: { ...body, routeId: toHome.id, managerId: manager.id },
  });
  expect(ada).toMatchObject({
    email: 'ada@example.test',
    routeName: 'North line',
    managerName: 'Nadia Haddad',
    active: true,
  });
  expect(await mailTo(ada.email)).toHaveLength(1);
  await ok(admin, usersApi.invite, at(ada));
  expect(await mailTo(ada.email)).toHaveLength(2);

  const other = await createSite(ctx);
  expect(await call(other.admin, usersApi.create, { body })).toMatchObject({
    status: 409,
    body: { fields: { email: 'This email address already has an account' } },
  });
});

test('someone with no mailbox gets no mail, and a password that must be changed', async () => {
  const { admin } = await createSite(ctx);
  const email = 'no.mail@example.test';
  const user = await ok(admin, usersApi.create, {
    body: { fullName: 'Jo Weber', email, role: 'driver', noMailbox: true },
  });
  expect((await call(admin, usersApi.invite, at(user))).body.code).toBe(
    'no_mailbox'
  );
  const { password } = await ok(admin, slipsApi.issueOne, at(user));
  const session = await ok(null, authApi.signIn, { body: { email, password } });
  expect(session.user.mustChangePassword).toBe(true);
  expect(await mailTo(email)).toEqual([]);

  await ok(admin, slipsApi.issueOne, at(user));
  expect((await call(null, authApi.refresh, { body: session })).status).toBe(
    401
  );
});

test('a manager has to be one, and a home stop has to be on the route', async () => {
  const { admin, rider, manager, driver, toHome, addRoute, addUser } =
    await createSite(ctx);
  const east = await addRoute('East line', 'to_work', EAST_STOPS);
  const gone = await addUser('manager', { active: false });
  const faults = [
    [rider, { managerId: driver.id }],
    [rider, { managerId: gone.id }],
    [manager, { managerId: manager.id }],
    [rider, { homeStopId: east.stops[0].id }],
    [rider, { email: driver.email }],
  ];
  for (const [user, change] of faults) {
    const { body } = await call(admin, usersApi.update, at(user, change));
    expect(Object.keys(body.fields)).toEqual(Object.keys(change));
  }
  for (const homeStopId of [toHome.stops[1].id, null])
    expect(
      await ok(admin, usersApi.update, at(rider, { homeStopId }))
    ).toMatchObject({ homeStopId });
});

test('a new route picks the home stop anew, lists the seats left behind and shows no home point', async () => {
  const { admin, toWork, toHome, addRoute, addUser, addTrip, addBooking } =
    await createSite(ctx);
  const east = await addRoute('East line', 'to_work', EAST_STOPS);
  const rider = await addUser('rider', {
    homeLat: 52.123456,
    homeLng: 10.287654,
    homeStopId: toWork.stops[1].id,
  });
  const seat = await addBooking(
    await addTrip(berlin('2027-01-13 05:00')),
    rider
  );

  expect(
    await ok(admin, usersApi.update, at(rider, { routeId: toHome.id }))
  ).toMatchObject({
    homeStopName: 'Mill Lane',
    seatsLeftBehind: [],
  });
  const moved = await ok(
    admin,
    usersApi.update,
    at(rider, { routeId: east.id })
  );
  expect(moved).toMatchObject({
    homeStopName: 'Foundry Road',
    seatsLeftBehind: [{ bookingId: seat.id, routeName: 'North line' }],
  });
  // As after a lost reply.
  expect(
    await ok(admin, usersApi.update, at(rider, { routeId: east.id }))
  ).toEqual(moved);
  expect(JSON.stringify([moved, await ok(admin, usersApi.list)])).not.toMatch(
    /52\.123456|homeLat/
  );
});

test('many people get a route at once, or none of them does', async () => {
  const { admin, rider, manager, driver, addRoute } = await createSite(ctx);
  const stranger = (await createSite(ctx)).rider;
  const east = await addRoute('East line', 'to_work', EAST_STOPS);
  const assign = (...people) =>
    call(admin, usersApi.assign, {
      body: { userIds: people.map(({ id }) => id), routeId: east.id },
    });
  const onEast = async () =>
    (await ok(admin, usersApi.list, { query: { routeId: east.id } })).items;

  expect((await assign(rider, stranger)).status).toBe(404);
  expect(await onEast()).toEqual([]);
  expect((await assign(rider, rider, manager, driver)).body.assigned).toBe(2);
  expect(await onEast()).toMatchObject([
    { id: rider.id, homeStopName: 'Old Mill', managerId: manager.id },
    { id: manager.id, homeStopName: null },
  ]);
});

test('a route that is given again after a lost reply lists the old seats, and is logged once', async () => {
  const { org, admin, rider, addRoute, addTrip, addBooking } =
    await createSite(ctx);
  const trip = await addTrip(berlin('2027-01-13 07:00'));
  await addBooking(trip, rider);
  const east = await addRoute('East line', 'to_work', EAST_STOPS);
  const assign = () =>
    ok(admin, usersApi.assign, {
      body: { userIds: [rider.id], routeId: east.id },
    });

  const first = await assign();
  expect(first.seatsLeftBehind).toMatchObject([{ tripId: trip.id }]);
  expect(await assign()).toEqual(first);
  expect(await ctx.db.countBy(ActivityEntity, { orgId: org.id })).toBe(1);
});

test('a route is given to everyone that a filter finds, however many', async () => {
  const { org, admin, addRoute } = await createSite(ctx);
  const elsewhere = await createSite(ctx);
  await elsewhere.addUser('rider', { fullName: 'Temp', routeId: null });
  const east = await addRoute('East line', 'to_work', EAST_STOPS);
  const newcomers = Array.from({ length: 602 }, (_, index) => ({
    orgId: org.id,
    role: 'rider' as const,
    fullName: index === 0 ? 'Ada Okafor' : `Temp ${index}`,
    email: `newcomer${index}@example.test`,
  }));
  await ctx.db.insert(UserEntity, newcomers);
  const assign = who =>
    call(admin, usersApi.assign, { body: { ...who, routeId: east.id } });

  expect((await assign({})).status).toBe(400);
  expect((await assign({ matching: { serach: 'temp' } })).status).toBe(400);
  const matching = { search: 'temp', routeId: 'none' };
  expect((await assign({ matching })).body.assigned).toBe(601);
  expect(
    await ok(admin, usersApi.list, { query: { routeId: 'none' } })
  ).toMatchObject({ items: [{ fullName: 'Ada Okafor' }] });
});

test('people are searched, filtered, sorted and paged', async () => {
  const { admin, manager, toHome, addUser } = await createSite(ctx);
  await addUser('rider', {
    fullName: '100% Zoe',
    routeId: null,
    lastSignInAt: ctx.clock.now(),
  });
  await addUser('rider', { fullName: 'Olaf Gone', active: false });
  const names = async query =>
    (await ok(admin, usersApi.list, { query })).items.map(
      ({ fullName }) => fullName
    );

  expect(await names({ search: 'tanaka MEI' })).toEqual(['Mei Tanaka']);
  expect(await names({ search: '%' })).toEqual(['100% Zoe']);
  expect(await names({ routeId: 'none' })).toEqual(['100% Zoe']);
  expect(await names({ homeStopId: 'none', status: 'active' })).toEqual([
    'Nadia Haddad',
  ]);
  expect(await names({ managerId: manager.id })).toEqual(['Mei Tanaka']);
  expect(await names({ routeId: toHome.id, status: 'deactivated' })).toEqual([
    'Olaf Gone',
  ]);
  expect(await names({ role: 'passenger', status: 'invited' })).toEqual([
    'Mei Tanaka',
    'Nadia Haddad',
  ]);
  expect(await names({ order: 'desc', pageSize: 2, page: 2 })).toEqual([
    'Olaf Gone',
    'Nadia Haddad',
  ]);
  expect((await names({ sort: 'role' }))[0]).toBe('Petra Lindqvist');
  expect((await names({ sort: 'managerName' }))[0]).toBe('Mei Tanaka');
  expect((await names({ sort: 'lastSignInAt', order: 'desc' }))[0]).toBe(
    '100% Zoe'
  );
});

test('drivers are listed with their coming trips', async () => {
  const { admin, driver, addUser, addTrip } = await createSite(ctx);
  await addUser('driver', { fullName: 'Anna Idle' });
  await addTrip(berlin('2027-01-11 05:00'), { status: 'completed' });
  await addTrip(berlin('2027-01-12 04:00'), { status: 'cancelled' });
  const later = await addTrip(berlin('2027-01-13 05:00'));
  const running = await addTrip(berlin('2027-01-12 02:50'), {
    status: 'started',
  });

  const { items } = await ok(admin, usersApi.drivers, {
    query: { sort: 'nextDepartAt' },
  });
  expect(items).toMatchObject([
    {
      id: driver.id,
      comingTrips: 2,
      driving: true,
      nextRouteName: 'North line',
    },
    {
      fullName: 'Anna Idle',
      comingTrips: 0,
      driving: false,
      nextDepartAt: null,
    },
  ]);
  expect(
    (await ok(admin, usersApi.commitments, at(driver))).trips
  ).toMatchObject([
    { tripId: running.id, plate: 'KT 4821' },
    { tripId: later.id },
  ]);
});

test('another organisation’s people, routes and stops don’t exist', async () => {
  const { admin, rider } = await createSite(ctx);
  const other = await createSite(ctx);
  const { get, commitments, update, invite } = usersApi;
  for (const endpoint of [get, commitments, update, invite, slipsApi.issueOne])
    expect((await call(admin, endpoint, at(other.rider))).status).toBe(404);

  const newcomer = {
    fullName: 'Eve',
    email: 'eve@example.test',
    role: 'rider',
  };
  for (const foreign of [
    { routeId: other.toWork.id },
    { managerId: other.manager.id },
    { homeStopId: other.toWork.stops[0].id },
  ]) {
    expect((await call(admin, update, at(rider, foreign))).status).toBe(404);
    expect(
      (
        await call(admin, usersApi.create, {
          body: { ...newcomer, ...foreign },
        })
      ).status
    ).toBe(404);
  }
});
