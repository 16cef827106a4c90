// Sheets with a row for each trip: days of travel, pickup times, shifts and days off.

import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { xlsx } from './files';
import { rosterPlant } from './rosterPlant';

const server = await startTestServer();

const HEADER = 'Email,Date,Direction,Departure';
const monday = (toWork: string, home: string) => [
  HEADER,
  `ilse@@,2027-01-18,To work,${toWork}`,
  `ilse@@,2027-01-18,To home,${home}`,
];
const messagesOf = ({ errors }) =>
  errors.map(({ message }) => message).join('\n');

test.each(['csv', 'xlsx'])(
  'days of travel and pickup times, as %s',
  async format => {
    const plant = await rosterPlant(server, { format });
    await plant.load(
      'Email,Travel date,Direction,Route,Stop,Departure',
      'jose@@,18/01/2027,To work,North line,Mill Lane,21:00',
      'jose@@,19/01/2027,To home,North line,Mill Lane,06:15'
    );
    await plant.load('Email,Date,Direction', 'jose@@,21.01.2027 06:15,Drop');
    expect(await plant.seatsOf(plant.jose)).toEqual([
      'Mon 21:09',
      'Tue 06:15',
      'Thu 06:15',
    ]);

    const job = await plant.load(
      'Route no,Date,E mail ID,Pick up point,Pickup Time,Trip type',
      'North line,2027-01-20,ilse@@,Mill Lane,13:09,Pickup',
      'North line,2027-01-20,jose@@,Mill Lane,10:00,Pickup'
    );
    expect(await plant.seatsOf(plant.ilse)).toEqual(['Wed 13:09']);
    expect(messagesOf(job)).toMatch(/^Cell E3.*No bus picks up at 10:00/);
  }
);

test('nights that pair up only as days of travel are asked about', async () => {
  const plant = await rosterPlant(server);
  const nights = (home: number[]) =>
    plant.preview(
      HEADER,
      ...[18, 19].map(day => `jose@@,2027-01-${day},To work,21:00`),
      ...home.map(day => `jose@@,2027-01-${day},To home,06:15`)
    );
  const byShift = await nights([18, 19]);
  expect(byShift.status).toBe('validated');
  expect((await plant.on(importsApi.rows, byShift)).items[2].note).toContain(
    'It leaves on Tue 19 Jan'
  );

  const job = await nights([19, 20]);
  expect(await plant.refusalOf(job)).toBe('answer_needed');
  await plant.confirm(await plant.answer(job, { datesAre: 'travel' }));
  expect(await plant.seatsOf(plant.jose)).toEqual([
    'Mon 21:18',
    'Tue 06:15',
    'Tue 21:18',
    'Wed 06:15',
  ]);
});

test('24:10 and a duration of 25:10 are on the next day', async () => {
  const plant = await rosterPlant(server);
  for (const time of ['18 00:10', '19 00:10', '18 01:10', '19 01:10'])
    await plant.addTrip(berlin(`2027-01-${time}`));
  const file = await xlsx(
    [
      HEADER.split(','),
      [plant.ilse.email, '2027-01-18', 'To work', '24:10'],
      [plant.jose.email, '2027-01-18', 'To work', 25.16667 / 24],
    ],
    sheet => (sheet.getCell('D3').numFmt = '[h]:mm')
  );
  await plant.confirm(
    await server.ok(plant.admin, importsApi.upload, { file })
  );
  expect([
    await plant.seatsOf(plant.ilse),
    await plant.seatsOf(plant.jose),
  ]).toEqual([['Tue 00:28'], ['Tue 01:28']]);
});

test('a Shift column moves seats, and a status of off releases them, again and again', async () => {
  const plant = await rosterPlant(server);
  const load = (cells: string) =>
    plant.load(
      'Email,Date,Direction,Shift,Status',
      ...['In', 'Out'].map(way => `ilse@@,2027-01-18,${way},${cells}`)
    );
  await load('Early,');
  expect((await load('Late,')).counts).toMatchObject({ changed: 2, error: 0 });
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);

  for (const status of ['Sick', 'Annual leave']) {
    expect((await load(`Late,${status}`)).counts).toMatchObject({
      new: 0,
      released: 2,
      error: 0,
    });
    expect(await plant.seatsOf(plant.ilse)).toEqual([]);
    expect(await load('Late,Swapped')).toMatchObject({
      counts: { new: 2 },
      unknownStatuses: ['Swapped'],
    });
  }
});

test('off in place of a departure releases the day', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...monday('05:00', '14:15'));
  expect((await plant.load(...monday('Sick', 'Sick'))).counts).toMatchObject({
    released: 2,
    error: 0,
  });
});

test('a seat of the old shift never stays behind, and the gap is flagged', async () => {
  const plant = await rosterPlant(server, { capacity: 1 });
  await plant.load(...monday('05:00', '14:15'), 'jose@@,2027-01-18,,22:15');

  const job = await plant.load(...monday('13:00', '22:15'));
  expect(job).toMatchObject({
    failedSincePreview: 0,
    counts: { changed: 1, released: 1, error: 1 },
  });
  expect(messagesOf(job)).toMatch(
    /Trip full.*14:15 to Market Square is released/
  );
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18']);
  expect((await plant.noticesOf(plant.ilse)).map(({ kind }) => kind)).toContain(
    'trip_cancelled'
  );
});

test('nor does it when the sheet moves only the way in', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...monday('05:00', '14:15'));
  const job = await plant.load(...monday('13:00', '').slice(0, 2));
  expect(job.counts).toMatchObject({ changed: 1, released: 1, error: 1 });
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18']);
});

test('a cancellation or an admin’s release holds for that trip alone', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...monday('05:00', '14:15'));
  const seats = await plant.bookingsOf(plant.ilse);
  for (const [at, cancelCause] of ['rider', 'admin'].entries())
    await server.db.update(BookingEntity, seats[at].id, {
      status: 'cancelled',
      cancelCause,
    });

  expect(messagesOf(await plant.load(...monday('05:00', '14:15')))).toMatch(
    /rider cancelled.*\n.*admin released/
  );
  await plant.load(...monday('13:00', '22:15'));
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);
});

test('no layout books a day away, even one that is entered after the preview', async () => {
  const plant = await rosterPlant(server);
  const beAway = (date: string) =>
    plant.on(adminAbsencesApi.create, plant.ilse, {
      body: { fromDate: date, untilDate: date },
    });
  await beAway('2027-01-18');
  const grid = await plant.preview(
    'Name,18 Jan,19 Jan,20 Jan',
    'Ilse Brandt,E,E,E'
  );
  const trips = await plant.preview(
    'Email,Date,Departure',
    'ilse@@,2027-01-18,05:00',
    'ilse@@,2027-01-19,05:00'
  );
  expect(grid).toMatchObject({
    counts: { new: 4 },
    otherLegs: [{ state: 'away', legs: 2 }],
  });
  expect(trips.errors).toEqual([
    { row: 2, message: expect.stringContaining('Away that day') },
  ]);

  await beAway('2027-01-19');
  expect((await plant.confirm(trips)).counts).toMatchObject({
    new: 0,
    error: 2,
  });
  expect((await plant.confirm(grid)).counts.new).toBe(2);
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Wed 05:18', 'Wed 14:15']);
});

test('an older preview doesn’t undo a newer sheet', async () => {
  const plant = await rosterPlant(server);
  const older = await plant.preview(...monday('05:00', '14:15'));
  const olderGrid = await plant.preview('Name,18 Jan,19 Jan', 'Ilse Brandt,E,');
  await plant.load(...monday('13:00', '22:15'));
  expect(await plant.confirm(older)).toMatchObject({ failedSincePreview: 2 });
  expect(await plant.confirm(olderGrid)).toMatchObject({
    failedSincePreview: 1,
  });
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);
});

test('Pick shifts takes a shift by its name', async () => {
  const plant = await rosterPlant(server);
  const job = await plant.preview(...monday('', ''));
  await plant.on(importsApi.pickShift, job, {
    body: { riderIds: [plant.ilse.id], shiftId: plant.duties.N.shiftId },
  });
  await plant.confirm(job);
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 21:18', 'Tue 06:15']);
});
