import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { exportsApi } from '@shiftline/shared/contracts/admin/reports';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { book, csv, SHIFT_HEADER, text, xlsx } from './files';
import { importingSite, shift } from './importing';

const server = await startTestServer();

test('a workbook with a sheet for each week is read only once one is named', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-01-25 05:00'));
  const file = book('xlsx', {
    Notes: [['Ask Petra']],
    'Week 3': [SHIFT_HEADER, shift(site.rider, '2027-01-18')],
    'Week 4': [SHIFT_HEADER, shift(site.rider, '2027-01-25')],
  });

  for (const query of [{}, { sheet: 'Week 5' }])
    expect(
      await server.call(site.admin, importsApi.upload, { file, query })
    ).toMatchObject({
      status: 400,
      body: { code: 'which_sheet', details: { sheets: ['Week 3', 'Week 4'] } },
    });
  expect(await site.upload(file, { sheet: 'week 4' })).toMatchObject({
    sheetName: 'Week 4',
    counts: { new: 1, error: 0 },
  });
  const past = await server.ok(site.admin, importsApi.list, { query: {} });
  expect(past.total).toBe(1);
});

test('an export sent back changes nothing, and with next week’s dates books the same stops', async () => {
  const site = await importingSite(server);
  const { toHome: route, rider, manager } = site;
  const trip = await site.addTrip(berlin('2027-01-18 14:15'), { route });
  await site.addTrip(berlin('2027-01-25 14:15'), { route });
  const dropOffStopId = trip.stops[1].id;
  await site.addBooking(trip, rider, { dropOffStopId });
  await site.addBooking(trip, manager, {
    status: 'cancelled',
    cancelCause: 'admin',
  });
  const exported = (format: string) =>
    server.ok(site.admin, exportsApi.bookings, {
      query: { from: '2027-01-18', to: '2027-01-18', format },
    });

  for (const format of ['xlsx', 'csv'])
    expect(await site.upload(text(await exported(format)))).toMatchObject({
      counts: { new: 0, changed: 0, unchanged: 1, error: 0 },
      remarks: [expect.stringContaining('Row 3 was passed over: marked as')],
    });
  const nextWeek = `${await exported('csv')}`.replaceAll('01-18', '01-25');
  await site.confirm(await site.upload(text(nextWeek)));
  expect((await site.bookings()).slice(2)).toMatchObject([
    { riderId: rider.id, dropOffStopId },
  ]);
});

test('a cell that contradicts itself or holds an error says so', async () => {
  const site = await importingSite(server);
  const { rider } = site;
  const home = { direction: 'To home', stop: 'Plant gate 2' };
  const { errors } = await site.upload(
    await xlsx([
      [...SHIFT_HEADER, 'Drop-off'],
      shift(rider, 'Tue 18 Jan 2027'),
      shift(rider, '2027-01-17T23:00:00.000Z'),
      shift(rider, '2027-01-18', '', { stop: { error: '#N/A' } }),
      [...shift(rider, '2027-01-18', '', home), 'Mill Lain'],
    ])
  );

  expect(errors.map(({ message }) => message)).toEqual([
    expect.stringContaining('18 January 2027 is a Monday'),
    expect.stringContaining('Not a local date'),
    expect.stringContaining('Cell E4 (“#N/A”): Formula error'),
    'Cell G5 (“Mill Lain”): Unknown stop. Did you mean Mill Lane?',
  ]);
});

test('nobody is named after a broken formula', async () => {
  const site = await importingSite(server);
  const file = csv([
    ['First name', 'Last name', 'Email'],
    ['#N/A', '', site.rider.email],
    ['Ana', '#REF!', 'ana.silva@example.test'],
  ]);

  const job = await site.upload(file, { kind: 'people' });

  expect(await site.verdicts(job)).toEqual(['Formula error', 'Formula error']);
});
