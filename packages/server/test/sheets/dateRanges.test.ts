// Lists whose rows have an end date, and what a preview says of columns that
// could change who rides.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { text } from './files';
import { rosterPlant } from './rosterPlant';

const server = await startTestServer();
const HEADER = 'Staff no,Date,End date,Shift';

test.each(['csv', 'xlsx'])(
  'a row covers every day up to its end date, in %s',
  async format => {
    const plant = await rosterPlant(server, { format });
    await plant.load(
      HEADER,
      '21,2027-01-18,2027-01-20,E',
      '21,2027-01-21,,L',
      '22,2027-01-18,2027-01-19,N'
    );
    expect(await plant.seatsOf(plant.jose)).toEqual([
      'Mon 21:18',
      'Tue 06:15',
      'Tue 21:18',
      'Wed 06:15',
    ]);
    expect(await plant.seatsOf(plant.ilse)).toHaveLength(8);

    await plant.load(HEADER, '21,2026-11-02,2027-01-20,Sick');
    expect(await plant.seatsOf(plant.ilse)).toEqual(['Thu 13:18', 'Thu 22:15']);
    const { items } = await server.ok(plant.admin, activityApi.list, {
      query: { subject: 'import' },
    });
    expect(items.map(({ summary }) => summary)).toContainEqual(
      expect.stringContaining('0 changed, 6 released, 0 rows to look at')
    );
  }
);

test('the date on which a night or a day off ends is no further day', async () => {
  const plant = await rosterPlant(server);
  const job = await plant.load(
    'Staff no,Date,Start,End date,End,Shift',
    '21,18/01/2027,00:00,19/01/2027,00:00,Off',
    '21,19/01/2027,06:00,19/01/2027,14:00,',
    '22,18/01/2027,22:00,19/01/2027,06:00,'
  );
  expect(job.errors).toEqual([]);
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Tue 05:18', 'Tue 14:15']);
  expect(await plant.seatsOf(plant.jose)).toEqual(['Mon 21:18', 'Tue 06:15']);
});

test('a row with a faulty end date books nothing', async () => {
  const plant = await rosterPlant(server);
  const job = await plant.preview(
    HEADER,
    '21,18/01/2027,17/01/2027,E',
    '21,19/01/2027,soon,E',
    '22,18/01/2027,20/01/2029,E'
  );
  expect(job.counts).toMatchObject({ new: 0, error: 3 });
  expect(job.causes.map(({ field }) => field)).toEqual(
    Array(3).fill('endDate')
  );
});

test('ranges count towards the limit on days', async () => {
  const { admin } = await rosterPlant(server);
  const file = text(HEADER + '\n21,18/01/2027,18/01/2028,E'.repeat(2000));
  expect(
    (await server.call(admin, importsApi.upload, { file })).body
  ).toMatchObject({ code: 'too_large' });
});

test('an end date beside single trips, and a status that contradicts a grid, are pointed out', async () => {
  const plant = await rosterPlant(server);
  expect(
    await plant.preview(
      'Staff no,Date,End date,Direction,Departure',
      '21,18/01/2027,20/01/2027,To work,05:00'
    )
  ).toMatchObject({
    counts: { new: 1 },
    remarks: [expect.stringContaining('“End date” wasn’t read')],
  });
  expect(
    await plant.preview(
      'Staff no,Status,18/01/2027,19/01/2027,20/01/2027',
      '21,Active,E,E,E',
      '22,Sick,Off,N,N'
    )
  ).toMatchObject({
    counts: { new: 10 },
    remarks: [expect.stringContaining('The status in row 3 says off')],
  });
});
