// A driver reports a delay or a breakdown, and riders and the desk hear of it.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { expect, test } from 'vitest';
import { at } from '../support/runningTrip';
import { startTestServer } from '../support/testServer';
import { badMorning } from './badMorning';

const server = await startTestServer();
const { ok, call, clock } = server;
const BREAKDOWN = { kind: 'broken_down' };
const subjects = mails => mails.map(({ subject }) => subject);

test('a breakdown tells the waiting riders and the desk once, however often it is sent', async () => {
  const site = await badMorning(server);
  const [onBoard] = await site.addPassengers(1);
  await site.scan(await site.showCode(), onBoard);
  const missed = await site.addUser('rider');
  await site.addBooking(site.trip, missed, { stop: site.stops[0] });
  await site.reportAt('05:10', site.stops[0]);
  await site.reportAt('05:11', { lat: 52.004, lng: 10.002 });
  const { events } = await server.listen(site.rider);

  clock.set(at('05:11:30'));
  const body = { ...BREAKDOWN, note: 'Flat <tyre>', at: at('05:11') };
  const replies = await Promise.all(
    [body, body, body].map(one => site.report(one))
  );
  expect(new Set(replies.map(reply => reply.body.id)).size).toBe(1);

  const problem = {
    ...BREAKDOWN,
    minutes: null,
    reportedAt: at('05:11').toISOString(),
  };
  const progress = await site.watch();
  expect(progress.problem).toEqual(problem);
  expect(progress.stops.filter(stop => stop.estimatedAt)).toEqual([]);
  expect((await ok(site.rider, bookingsApi.list)).items).toMatchObject([
    { problem },
  ]);
  await expect
    .poll(() => events.map(({ data }) => data?.problem))
    .toContainEqual(problem);

  const [notice, ...others] = await site.inbox();
  expect(others).toEqual([]);
  expect(notice.payload.message).toMatch(
    /^Your bus can’t go on\n.*05:28\n.*05:11/
  );
  expect([await site.inbox(onBoard), await site.inbox(missed)]).toEqual([
    [],
    [],
  ]);
  const mails = await site.mailsBy('05:11:31');
  expect(subjects(mails)).toEqual([
    'Breakdown: North line to work (Tue 12 Jan 05:10)',
  ]);
  expect(mails[0].text).toMatch(
    /Flat <tyre>[^]*Riders waiting: 2. On board: 1/
  );
});

test('a report that was taken back stays so when its call is repeated', async () => {
  const site = await badMorning(server);
  clock.set(at('05:20'));
  const body = { ...BREAKDOWN, at: at('05:11') };
  const takeBack = { ...BREAKDOWN, at: at('05:12') };
  await site.report(body);
  await site.withdraw(takeBack);
  expect((await site.report(body)).body.status).toBe('withdrawn');
  expect((await site.watch()).problem).toBeNull();
  expect(await site.titles()).toEqual([
    'Your bus can’t go on',
    'Your bus is coming after all',
  ]);
  expect(await site.mailsBy('05:20')).toHaveLength(2);

  await site.report({ ...BREAKDOWN, at: at('05:13') });
  await site.withdraw(takeBack);
  expect((await site.watch()).problem).toMatchObject(BREAKDOWN);
});

test('a newer report replaces the open one, and an admin can close it', async () => {
  const site = await badMorning(server);
  for (const minutes of [10, 10, 20])
    await site.report({ kind: 'delayed', minutes });
  const open = await site.listed({ status: 'open' });
  expect(open).toMatchObject([{ minutes: 20, reporterName: 'Tomas Berger' }]);

  await ok(site.admin, adminProblemsApi.answer, {
    params: open[0],
    body: { close: true },
  });
  expect((await site.watch()).problem).toBeNull();
  expect(await site.titles()).toEqual([
    'Your bus is about 10 min late',
    'Your bus is about 20 min late',
    'The delay was taken back',
  ]);
});

test('Start ends a breakdown but not a delay, and an ended trip takes no report', async () => {
  const site = await badMorning(server);
  await site.end();
  expect((await site.report(BREAKDOWN)).body.code).toBe('trip_over');

  for (const [kind, after] of [
    ['delayed', 'delayed'],
    ['broken_down', undefined],
  ]) {
    const params = await site.addTrip(at('05:20'));
    await site.report({ kind }, site.driver, params);
    expect(
      (await ok(site.admin, trackingApi.progress, { params })).problem.kind
    ).toBe(kind);
    expect(
      (await ok(site.driver, boardingApi.start, { params })).problem?.kind
    ).toBe(after);
    expect(
      (await ok(site.driver, boardingApi.end, { params })).problem
    ).toBeNull();
  }
});

test('a breakdown lasts until the relief driver takes over', async () => {
  const { params, admin, driver, ...site } = await badMorning(server);
  await site.report(BREAKDOWN);
  await ok(driver, boardingApi.start, { params });
  const relief = await site.addUser('driver');
  const body = {
    driverId: relief.id,
    vehicleId: (await site.addVehicle(30)).id,
  };
  await ok(admin, adminTripsApi.update, { params, body });
  expect((await site.watch()).problem).toMatchObject(BREAKDOWN);

  await ok(relief, boardingApi.start, { params });
  expect((await site.watch()).problem).toBeNull();
  expect(await site.listed()).toMatchObject([{ status: 'closed' }]);
});

test('another bus for the same driver is a relief, which ends the breakdown on Take over', async () => {
  const { params, admin, stops, ...site } = await badMorning(server);
  await site.reportAt('05:10', stops[0]);
  await site.report(BREAKDOWN);
  const body = { vehicleId: (await site.addVehicle(30, 'KT 77')).id };
  await ok(admin, adminTripsApi.update, { params, body });
  expect(await site.reportAt('05:20', stops[3])).toMatchObject({
    ignored: true,
    problem: BREAKDOWN,
    reliefPlate: 'KT 77',
  });

  await ok(site.driver, boardingApi.start, { params });
  const coming = await site.reportAt('05:30', stops[3]);
  expect(coming).toMatchObject({ problem: null, relief: 'on_its_way' });
  expect(coming.stops.filter(({ passed }) => passed)).toEqual([]);
  expect((await ok(site.rider, bookingsApi.list)).items).toMatchObject([
    { plate: 'KT 77', relievedPlates: ['KT 4821'] },
  ]);
});

test('a driver who is given a broken-down bus can take the report back, but no rider’s', async () => {
  const { params, admin, ...site } = await badMorning(server);
  await site.report(BREAKDOWN);
  await site.report({ kind: 'safety' }, site.rider);
  const mechanic = await site.addUser('driver');
  const body = { driverId: mechanic.id };
  await ok(admin, adminTripsApi.update, { params, body });
  await site.withdraw(BREAKDOWN, mechanic);
  await site.withdraw({ kind: 'safety' }, mechanic);
  expect((await site.watch()).problem).toBeNull();
  expect(await site.listed({ status: 'open' })).toMatchObject([
    { kind: 'safety' },
  ]);
});

test('the duty addresses hear once of a trip with riders that is 5 minutes overdue', async () => {
  const site = await badMorning(server);
  const duty = 'gatehouse@example.test';
  await ok(site.admin, settingsApi.update, {
    body: { dutyEmails: [duty, duty.toUpperCase()] },
  });
  const params = await site.addTrip(at('05:20'));
  await site.addBooking(params, site.manager);
  await site.addTrip(at('05:15'));

  expect(await site.mailsBy('05:24:59', duty)).toEqual([]);
  expect(subjects(await site.mailsBy('05:25', duty))).toEqual([
    'Not started: North line to work (Tue 12 Jan 05:20)',
  ]);
  expect(await site.mailsBy('05:30', duty)).toHaveLength(1);
  await ok(site.admin, adminTripsApi.update, {
    params,
    body: { departAt: at('05:40') },
  });
  expect(await site.mailsBy('05:45', duty)).toHaveLength(2);
  expect(await site.mailsBy('05:45')).toEqual([]);
});

test('riders get the numbers to call, and not the duty addresses', async () => {
  const { admin, rider } = await badMorning(server);
  const save = body => call(admin, settingsApi.update, { body });
  await save({
    deskPhone: ' +49 (0)30 5550-140',
    emergencyPhone: '112',
    dutyEmails: ['a@example.test'],
  });
  const { organisation } = await ok(rider, meApi.get);
  expect(organisation).toMatchObject({
    deskPhone: '+49 30 5550-140',
    emergencyPhone: '112',
  });
  expect(organisation).not.toHaveProperty('dutyEmails');

  for (const deskPhone of ['ask Petra', '12', '030 5550 ext 4', '*21#123'])
    expect((await save({ deskPhone })).body.fields).toHaveProperty('deskPhone');
});

test('closing the breakdown of a bus that never ran tells its riders nothing', async () => {
  const { manager, ...site } = await badMorning(server);
  const broken = await site.addTrip(at('05:20'));
  await site.addBooking(broken, manager);
  const { body: params } = await site.report(BREAKDOWN, site.driver, broken);

  clock.set(at('09:00'));
  await ok(site.admin, adminProblemsApi.answer, {
    params,
    body: { close: true },
  });
  expect(await site.titles(manager)).toEqual(['Your bus can’t go on']);
});
