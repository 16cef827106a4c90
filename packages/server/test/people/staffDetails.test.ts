// Staff numbers, mobiles, and people without an email.

import { exportsApi } from '@shiftline/shared/contracts/admin/reports';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { emailSchema } from '@shiftline/shared/contracts/fields';
import { expect, test } from 'vitest';
import { at } from '../support/at';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const { ctx, call, ok, mailer, runJobs } = await startTestServer();

const add = (admin, fields) =>
  call(admin, usersApi.create, {
    body: { fullName: 'Ugo Marchetti', role: 'rider', ...fields },
  });

test('a staff number stands in for an email until there is one', async () => {
  const { admin } = await createSite(ctx, { name: 'Müller & Söhne' });
  const { body: ugo } = await add(admin, { staffNumber: ' 0473 ' });
  expect(ugo).toMatchObject({
    staffNumber: '0473',
    email: '0473@muller.shiftline',
    noMailbox: true,
  });
  const change = fields => call(admin, usersApi.update, at(ugo, fields));
  expect(
    (await change({ staffNumber: '9', email: null, noMailbox: false })).body
  ).toMatchObject({ email: ugo.email, noMailbox: true });
  expect((await change({ staffNumber: '' })).body.fields).toEqual({
    email: 'Enter an email address or a staff number',
  });
  await runJobs();
  expect(mailer.sent).toEqual([]);

  expect((await change({ email: 'ugo@example.test' })).body.noMailbox).toBe(
    false
  );
  await runJobs();
  expect(mailer.sent).toMatchObject([{ to: 'ugo@example.test' }]);
  expect((await change({ email: null })).body.email).toBe('9@muller.shiftline');
  expect((await add(admin, {})).status).toBe(400);
});

test('a staff number is unique in its organisation, and a sign-in name everywhere', async () => {
  const [here, there] = [await createSite(ctx), await createSite(ctx)];
  const names = [];
  for (const { admin } of [here, there])
    for (const staffNumber of ['A-17', 'A/17', '工号', '番号'])
      names.push((await add(admin, { staffNumber })).body.email);
  expect(new Set(names.map(name => emailSchema.parse(name))).size).toBe(8);
  expect(await add(here.admin, { staffNumber: 'a-17' })).toMatchObject({
    status: 409,
    body: { code: 'staff_number_taken' },
  });
});

test.each([
  ['Europe/Berlin', '0171 / 234 56-78', '+491712345678'],
  ['Europe/Berlin', '+49 (0)171 2345678', '+491712345678'],
  ['Europe/Berlin', '1712345678', '+491712345678'],
  ['Europe/Berlin', '491712345678', '+491712345678'],
  ['Europe/Berlin', '0048 601 234 567', '+48601234567'],
  ['Europe/Oslo', '406 12 345', '+4740612345'],
  ['America/Chicago', '(312) 555-0123', '+13125550123'],
  ['Europe/Berlin', '', null],
  ['Europe/Berlin', '030 1234567', undefined],
  ['Europe/Berlin', '0171 2345678 or 0172 2345678', undefined],
  ['UTC', '0171 2345678', undefined],
])('in %s the mobile “%s” is %s', async (timezone, mobile, stored) => {
  const { admin } = await createSite(ctx, { timezone });
  const { body } = await add(admin, { staffNumber: '1', mobile });
  expect(body.mobile).toBe(stored);
  expect(Boolean(body.fields?.mobile)).toBe(stored === undefined);
});

test('exports hold both numbers, and a driver sees no mobile', async () => {
  const { admin, driver, addTrip, addBooking } = await createSite(ctx);
  const { body: ugo } = await add(admin, {
    staffNumber: '0473',
    mobile: '0171 3920047',
  });
  const trip = await addTrip(berlin('2027-01-12 05:00'));
  await addBooking(trip, ugo);
  const rowsOf = async (endpoint, query) =>
    String(await ok(admin, endpoint, { query: { ...query, format: 'csv' } }))
      .trim()
      .split('\r\n')
      .slice(1);

  expect(await rowsOf(usersApi.export, { search: 'Ugo' })).toEqual([
    expect.stringMatching(
      /^0473,Ugo Marchetti,,"?'\+491713920047"?,Rider,,,,Active,$/
    ),
  ]);
  expect(
    await rowsOf(exportsApi.bookings, { from: '2027-01-12', to: '2027-01-12' })
  ).toEqual([
    expect.stringMatching(/Ugo Marchetti,,.*,0473,"?'\+491713920047/),
  ]);
  const passengers = JSON.stringify(
    await ok(driver, boardingApi.passengers, at(trip))
  );
  expect(passengers).toContain('Ugo');
  expect(passengers).not.toContain('3920047');
});

test('people are found by staff number, and by mobile however it is typed', async () => {
  const { admin } = await createSite(ctx);
  const { body: ugo } = await add(admin, {
    email: 'marchetti@example.test',
    staffNumber: 'W-0473',
    mobile: '+49 171 2345678',
  });
  for (const search of ['w-0473', '0171 234 5678', '+49171234', '2345678']) {
    const { items } = await ok(admin, usersApi.list, { query: { search } });
    expect(items, search).toEqual([ugo]);
  }
});
