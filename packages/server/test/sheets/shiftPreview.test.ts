import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { ImportRowEntity } from '../../src/db/entities/ImportRow';
import { forgetOldImports } from '../../src/services/imports/importJobs';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { csv, SHIFT_HEADER, xlsx } from './files';
import { importingSite, shift } from './importing';

const server = await startTestServer();
const MONDAY = '2027-01-18';

test('a mistyped cell is pointed to, with what was probably meant', async () => {
  const site = await importingSite(server);
  const { rider, driver } = site;
  await site.addTrip(berlin('2027-01-18 05:00'));
  await site.addTrip(berlin('2027-01-11 05:00'));
  const gone = await site.addUser('rider', { active: false });

  const job = await site.preview(
    shift({ email: `x${rider.email}` }, MONDAY),
    shift(rider, MONDAY, '', { stop: 'Canal Brige' }),
    shift(rider, MONDAY, '', { route: 'Nort line' }),
    shift(rider, MONDAY, '', { direction: 'Up' }),
    shift(rider, MONDAY, '', { stop: 'Plant gate 2' }),
    shift(site.manager, MONDAY, '', { stop: '' }),
    shift(rider, MONDAY, '06:00'),
    shift(rider, MONDAY, 'early'),
    shift(rider, '30 Feb 2027'),
    shift(rider, '2027-01-19'),
    shift(rider, '2027-01-11'),
    shift(driver, MONDAY),
    shift(gone, MONDAY),
    shift(rider, MONDAY),
    shift(rider, '18 Jan 2027'),
    shift(rider, MONDAY, '', { stop: 'Mill Lane' })
  );

  expect(job).toMatchObject({ status: 'validated', rowCount: 16 });
  expect(job.errors.slice(0, 3)).toEqual([
    {
      row: 2,
      message: `Cell A2 (“x${rider.email}”): Unknown employee. Did you mean ${rider.email}?`,
    },
    {
      row: 3,
      message:
        'Cell E3 (“Canal Brige”): Unknown stop. Did you mean Canal Bridge?',
    },
    {
      row: 4,
      message: 'Cell D4 (“Nort line”): Unknown route. Did you mean North line?',
    },
  ]);
  expect((await site.verdicts(job)).slice(3)).toEqual([
    'Unknown direction',
    'The trip ends there',
    'No stop',
    'No trip at 06:00',
    'Not a time',
    'Not a date',
    'No trip that day',
    'Trip is over',
    'Not a rider',
    'Deactivated employee',
    'new',
    'unchanged',
    'Listed twice',
  ]);
  expect(await site.bookings()).toEqual([]);

  const page = query => site.on(importsApi.rows, job, { query });
  expect(await page({ show: 'ready' })).toMatchObject({
    total: 1,
    items: [{ row: 15, note: 'On the 05:00' }],
  });
  expect(await page({ show: 'error', pageSize: 13, page: 2 })).toMatchObject({
    total: 14,
    items: [{ row: 17 }],
  });
  expect(await page({ search: 'brige', sort: 'email' })).toMatchObject({
    total: 1,
    items: [{ row: 3 }],
  });
});

test('a styled mailto link with capitals and a space matches its rider', async () => {
  const site = await importingSite(server);
  await site.addUser('rider', { email: 'rider@example.test' });
  await site.addTrip(berlin('2027-01-18 05:00'));
  const link = {
    text: {
      richText: [{ text: 'Rider@Example.test ', font: { underline: true } }],
    },
    hyperlink: 'mailto:Rider@Example.test',
  };
  const job = await site.upload(
    await xlsx([SHIFT_HEADER, shift({ email: link }, MONDAY)])
  );

  expect(job).toMatchObject({
    sheetName: 'Roster',
    errors: [],
    counts: { new: 1 },
  });
});

test('asks which of day and month comes first, and applies nothing until told', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-02-03 05:00'));
  const march = await site.addTrip(berlin('2027-03-02 05:00'));
  const row = shift(site.rider, '02/03/2027');

  const job = await site.preview(row);
  expect(job).toMatchObject({
    status: 'uploaded',
    dateQuestion: { example: '02/03/2027' },
  });
  expect(job.errors[0].message).toContain('2 March or 3 February');
  const early = await server.call(site.admin, importsApi.confirm, {
    params: { id: job.id },
  });
  expect(early).toMatchObject({
    status: 409,
    body: { code: 'date_order_needed' },
  });

  const told = await site.upload(csv([SHIFT_HEADER, row]), {
    dateOrder: 'month_first',
  });
  expect(told).toMatchObject({ status: 'validated', errors: [] });

  await site.on(importsApi.recheck, job, { body: { dateOrder: 'day_first' } });
  await site.confirm(job);
  expect(await site.bookings()).toMatchObject([{ tripId: march.id }]);
});

test('groups rows with several departures by rider, and books the shift picked for their week', async () => {
  const site = await importingSite(server);
  const { rider, manager, toHome } = site;
  for (const day of [18, 19]) {
    for (const time of ['04:50', '12:50', '20:50'])
      await site.addTrip(berlin(`2027-01-${day} ${time}`));
    for (const at of [`${day} 14:15`, `${day} 22:15`, `${day + 1} 06:15`])
      await site.addTrip(berlin(`2027-01-${at}`), { route: toHome });
  }
  const week = who =>
    [MONDAY, '2027-01-19'].flatMap(date => [
      shift(who, date),
      shift(who, date, '', { direction: 'To home' }),
    ]);
  const job = await site.preview(...week(rider), ...week(manager));
  const pick = (toWork: string, home: string) =>
    site.on(importsApi.pickShift, job, {
      body: {
        riderIds: [rider.id],
        times: { to_work: [toWork], to_home: [home] },
      },
    });

  expect(job.errors[0].message).toContain(
    'Three trips that day. Choose 04:50, 12:50 or 20:50'
  );
  expect((await site.on(importsApi.choices, job)).items).toMatchObject([
    {
      id: rider.id,
      openRows: 4,
      departures: { to_home: ['14:15', '22:15', '06:15'] },
    },
    { id: manager.id, openRows: 4 },
  ]);

  await pick('04:50', '14:15');
  expect(await pick('20:50', '06:15')).toMatchObject({
    ridersWithChoice: 2,
    counts: { new: 4, error: 4 },
  });
  await site.confirm(job);
  const home = { stopName: 'Plant gate 2', destinationName: 'Market Square' };
  expect(await site.bookings()).toMatchObject([
    { pickupAt: berlin('2027-01-18 21:08'), riderId: rider.id },
    { pickupAt: berlin('2027-01-19 06:15'), ...home },
    { pickupAt: berlin('2027-01-19 21:08') },
    { pickupAt: berlin('2027-01-20 06:15'), ...home },
  ]);
});

test('lists past imports, refused files included, until they are discarded or old', async () => {
  const site = await importingSite(server);
  const list = async () => (await server.ok(site.admin, importsApi.list)).items;
  const kept = await site.preview(shift(site.rider, MONDAY));
  const dropped = await site.preview(shift(site.rider, MONDAY));
  server.clock.advance(1000);
  const file = {
    name: 'Schichtplan März.pdf',
    content: Buffer.from('%PDF-1.7'),
  };
  const refused = await server.call(site.admin, importsApi.upload, { file });
  await site.on(importsApi.discard, dropped);

  expect(refused).toMatchObject({
    status: 400,
    body: { code: 'not_a_spreadsheet' },
  });
  expect(await list()).toMatchObject([
    { fileName: file.name, status: 'failed', failure: refused.body.message },
    { id: kept.id, uploadedBy: 'Petra Lindqvist' },
  ]);

  server.clock.advance(181 * DAY_MS);
  await forgetOldImports(server.ctx);
  expect(await list()).toEqual([]);
  expect(await server.db.countBy(ImportRowEntity, { orgId: site.org.id })).toBe(
    0
  );
});

test('refuses an upload with no file, or one past 20 MB', async () => {
  const { admin } = await importingSite(server);
  const file = {
    name: 'big.csv',
    content: Buffer.alloc(21 * 1024 * 1024, 'a'),
  };

  expect((await server.call(admin, importsApi.upload)).status).toBe(400);
  expect(await server.call(admin, importsApi.upload, { file })).toMatchObject({
    status: 413,
    body: { message: expect.stringContaining('larger than 20 MB') },
  });
});

test('another organisation can neither reach an import nor be named in one', async () => {
  const [site, other] = [
    await importingSite(server),
    await importingSite(server),
  ];
  const job = await site.preview(shift(other.rider, MONDAY));

  expect(await site.verdicts(job)).toEqual(['Unknown employee']);
  for (const name of [
    'get',
    'rows',
    'rejected',
    'recheck',
    'choices',
    'confirm',
    'discard',
  ]) {
    const { status } = await server.call(other.admin, importsApi[name], {
      params: { id: job.id },
    });
    expect(status, name).toBe(404);
  }
});
