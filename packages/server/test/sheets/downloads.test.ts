import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import {
  exportsApi,
  reportsApi,
} from '@shiftline/shared/contracts/admin/reports';
import { addMinutes } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { TripStopTimeEntity } from '../../src/db/entities/TripStopTime';
import { berlin, createSite, type Site } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openCsv, openXlsx, recordsOf, xlsx } from './files';
import { importingSite, shift } from './importing';

const server = await startTestServer();
const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const download = ({ admin }: Site, name: string, query: object) =>
  server.ok(admin, exportsApi[name], { query });
const sheetOf = async (...which: Parameters<typeof download>) =>
  (await openXlsx(await download(...which))).worksheets[0];
const rowsOf = async (...which: Parameters<typeof download>) =>
  recordsOf(await sheetOf(...which));

test('a trip and check-in at 22:30Z on 31 March are in April’s export, at 00:30', async () => {
  const site = await createSite(server);
  const at = new Date('2027-03-31T22:30:00Z');
  await site.addBooking(await site.addTrip(at), site.rider, {
    status: 'attended',
    checkedInAt: at,
    checkInMethod: 'driver',
    checkedInById: site.driver.id,
  });
  const april = { from: '2027-04-01', to: '2027-04-30' };

  const sheet = await sheetOf(site, 'attendance', april);
  expect(recordsOf(sheet)).toMatchObject([
    {
      'Shift date': new Date('2027-04-01'),
      Departure: new Date('2027-04-01T00:30Z'),
      'Checked in at': new Date('2027-04-01T00:30Z'),
      'Check-in method': 'Driver',
      'Recorded by': 'Tomas Berger',
    },
  ]);
  expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(sheet.autoFilter).toBe('A1:Q2');
  expect(
    openCsv(await download(site, 'bookings', { ...april, format: 'csv' }))
  ).toMatchObject([
    { 'Shift date': '2027-04-01', 'Pickup time': '2027-04-01 00:48' },
  ]);
  expect(
    await rowsOf(site, 'trips', { from: '2027-03-01', to: '2027-03-31' })
  ).toEqual([]);
});

test('a past trip is exported with the plate and route name that it had', async () => {
  const site = await createSite(server);
  await site.addTrip(berlin('2027-01-05 05:00'), { status: 'completed' });
  await server.db.update('vehicles', site.vehicle.id, { plate: 'NEW 1' });
  await server.db.update('routes', site.toWork.id, { name: 'New line' });

  expect(await rowsOf(site, 'trips', JANUARY)).toMatchObject([
    { Vehicle: 'KT 4821', Route: 'North line' },
  ]);
});

test('a name such as =1+1 stays text', async () => {
  const site = await createSite(server);
  const rider = await site.addUser('rider', { fullName: '=1+1' });
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')), rider, {
    stopName: '@SUM(1)\n"Łódź"',
  });

  expect(await rowsOf(site, 'bookings', JANUARY)).toMatchObject([
    { Employee: '=1+1' },
  ]);
  const { body, headers } = await server.call(site.admin, exportsApi.bookings, {
    query: { ...JANUARY, format: 'csv' },
  });
  expect(openCsv(body)).toMatchObject([
    { Employee: "'=1+1", 'Pickup stop': '\'@SUM(1)\n"Łódź"' },
  ]);
  expect(headers['content-disposition']).toContain(
    'bookings-2027-01-01-to-2027-01-31.csv'
  );
});

test('of 14 bookings, 7 attended, 5 no-shows and 2 cancelled, in the report and every file', async () => {
  const site = await createSite(server);
  async function ran(departAt: Date, minutesLate: number, route = site.toWork) {
    const trip = await site.addTrip(departAt, {
      route,
      status: 'completed',
      startedAt: addMinutes(departAt, -10),
    });
    await server.db.insert(
      TripStopTimeEntity,
      trip.stops.map(({ id: stopId, seq, name: stopName, offsetMin }) => {
        const plannedAt = addMinutes(departAt, offsetMin);
        const arrivedAt = addMinutes(plannedAt, seq === 1 ? 1 : minutesLate);
        return {
          tripId: trip.id,
          orgId: trip.orgId,
          seq,
          stopId,
          stopName,
          plannedAt,
          arrivedAt,
          leftAt: arrivedAt,
        };
      })
    );
    return trip;
  }
  const trip = await ran(berlin('2027-01-04 05:00'), 8);
  await ran(berlin('2027-01-04 14:15'), -2, site.toHome);
  await site.addTrip(berlin('2027-01-05 05:00'), { status: 'cancelled' });
  await site.addBooking(await site.addTrip(berlin('2027-01-13 05:00')));
  for (const [status, count] of Object.entries({
    attended: 7,
    no_show: 5,
    cancelled: 2,
  })) {
    for (let made = 0; made < count; made++)
      await site.addBooking(trip, await site.addUser('rider'), { status });
  }

  const report = await server.ok(site.admin, reportsApi.get, {
    query: JANUARY,
  });
  expect(report.totals).toEqual({
    trips: 3,
    cancelledTrips: 1,
    cutShortTrips: 0,
    excusedNoShows: 0,
    seats: 120,
    booked: 13,
    attended: 7,
    noShows: 5,
    cancelled: 2,
    timedTrips: 2,
    punctualTrips: 1,
  });
  expect(report.days).toMatchObject([
    { date: '2027-01-04', booked: 12 },
    { trips: 0 },
    { booked: 1 },
  ]);
  expect(report.departures).toMatchObject([
    { time: '05:00', seats: 80, booked: 13 },
    { time: '14:15', seats: 40 },
  ]);

  const columns = [
    'Seats',
    'Booked',
    'Attended',
    'No-shows',
    'Cancelled',
    'Minutes late leaving',
    'Minutes late arriving',
  ];
  expect(
    (await rowsOf(site, 'trips', JANUARY)).map(row =>
      columns.map(title => row[title])
    )
  ).toEqual([
    [40, 12, 7, 5, 2, 1, 8],
    [40, 0, 0, 0, 0, 1, -2],
    [0, 0, 0, 0, 0, null, null],
    [40, 1, 0, 0, 0, null, null],
  ]);
  const statuses = async (name: string, range = {}) =>
    (await rowsOf(site, name, { ...JANUARY, ...range })).reduce(
      (counts, { Status }) => ({
        ...counts,
        [Status]: (counts[Status] ?? 0) + 1,
      }),
      {}
    );
  expect(await statuses('bookings')).toEqual({
    Attended: 7,
    'No-show': 5,
    Cancelled: 2,
    Booked: 1,
  });
  expect(await statuses('attendance')).toEqual({ Attended: 7, 'No-show': 5 });
  expect(await statuses('bookings', { routeId: site.toHome.id })).toEqual({});
});

test('refuses a backward range, an unknown format and another organisation’s route', async () => {
  const [site, other] = [await createSite(server), await createSite(server)];
  const status = async (query: object) =>
    (
      await server.call(site.admin, exportsApi.trips, {
        query: { ...JANUARY, ...query },
      })
    ).status;

  expect(await status({ to: '2026-12-31' })).toBe(400);
  expect(await status({ format: 'pdf' })).toBe(400);
  expect(await status({ routeId: other.toWork.id })).toBe(404);
});

test('the rejected rows come back with their reasons, and can be uploaded once mended', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-02-03 05:00'));
  await site.addTrip(berlin('2027-01-18 05:00'));
  const job = await site.preview(
    shift(site.rider, '18/01/2027'),
    shift(site.rider, '03/02/2027', '5:00', { stop: '=1+1' })
  );

  const workbook = await openXlsx(await site.on(importsApi.rejected, job));
  const [sheet] = workbook.worksheets;
  expect(recordsOf(sheet)).toMatchObject([
    {
      Date: new Date('2027-02-03'),
      Stop: '=1+1',
      'Original row': 3,
      Problem: expect.stringMatching(/^Unknown stop/),
    },
  ]);

  sheet.getCell('E2').value = 'Mill Lane';
  const content = Buffer.from(await workbook.xlsx.writeBuffer());
  expect(await site.upload({ name: 'mended.xlsx', content })).toMatchObject({
    counts: { new: 1, error: 0 },
  });
});

test('the template offers the routes and stops, and is read once filled in', async () => {
  const site = await importingSite(server);
  await site.addTrip(berlin('2027-01-18 05:00'));
  const workbook = await openXlsx(
    await server.ok(site.admin, importsApi.template)
  );
  const [roster, guide, lists] = workbook.worksheets;

  expect(recordsOf(guide)).toHaveLength(10);
  expect(roster.getCell('E2').dataValidation.formulae).toEqual([
    'Lists!$C$2:$C$6',
  ]);
  expect(lists.getCell('C2').value).toBe('Canal Bridge');

  const header = roster.getRow(1).values.slice(1);
  const job = await site.upload(
    await xlsx([header, shift(site.rider, '2027-01-18')])
  );
  expect(job.counts.new).toBe(1);
});
