// A second sheet on top of a roster: what it says, and that Confirm does just that.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { text } from './files';
import { rosterPlant } from './rosterPlant';

const server = await startTestServer();

const HEADER = 'Email,Mon 18/01/2027,Tue 19/01/2027';

test('on full buses with waiting lists, Confirm gives the seats that the preview showed', async () => {
  const plant = await rosterPlant(server, { capacity: 1 });
  const riders = [plant.rider, plant.ilse, plant.jose];
  const cell = fc.constantFrom('E', 'E', 'N', 'Off');
  const sheets = fc.sample(fc.array(cell, { minLength: 6, maxLength: 6 }), {
    seed: 3,
    numRuns: 8,
  });
  for (const cells of sheets) {
    const job = await plant.preview(
      HEADER,
      ...riders.map(({ email }) => [email, cells.pop(), cells.pop()].join())
    );
    const { items } = await plant.on(importsApi.people, job, {
      query: { show: 'all' },
    });
    expect((await plant.confirm(job)).counts).toEqual(job.counts);
    for (const { userId: id, days } of items)
      expect(
        (await plant.bookingsOf({ id })).map(seat => seat.pickupAt.toJSON())
      ).toEqual(
        days
          .flatMap(({ legs }) => legs)
          .flatMap(leg => (leg.state === 'booked' ? leg.pickupAt : []))
          .sort()
      );
  }
});

test('a sheet that omits most people says so, and lists them when asked', async () => {
  const plant = await rosterPlant(server, { capacity: 60 });
  const crew = await Promise.all(
    Array.from({ length: 51 }, () => plant.addRider())
  );
  await plant.load(HEADER, ...crew.map(({ email }) => `${email},N,Off`));

  const job = await plant.preview(HEADER, 'ilse@@,E,E');
  const omitted = { omission: 'dropped', people: 51, seats: 102 };
  expect(job.leftOut).toEqual([{ ...omitted, isListed: false }]);
  expect(await plant.answer(job, { listsDropped: true })).toMatchObject({
    leftOut: [{ ...omitted, isListed: true }],
    counts: { released: 0 },
  });
  expect(
    await plant.on(importsApi.people, job, { query: { show: 'left_out' } })
  ).toMatchObject({ total: 51 });
});

test('someone dropped who only waits for a seat is asked about too', async () => {
  const plant = await rosterPlant(server, { capacity: 1 });
  await plant.load(HEADER, 'ilse@@,E,Off', 'jose@@,E,Off');
  const job = await plant.preview(HEADER, 'ilse@@,L,Off');
  expect(job.leftOut).toMatchObject([{ omission: 'dropped', seats: 2 }]);
  await plant.confirm(await plant.answer(job, { release: ['dropped'] }));
  expect(await plant.seatsOf(plant.jose)).toEqual([]);
});

test('an export with dated starts is a list, and what can’t be a code isn’t asked about', async () => {
  const plant = await rosterPlant(server);
  await plant.load(
    'Employee,Start,End',
    'Ilse Brandt,2027-01-18 22:00,2027-01-19 06:00'
  );
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 21:18', 'Tue 06:15']);

  const job = await plant.preview(
    'Name,Date,Shift',
    'Ilse Brandt,2027-01-18,24:00-08:00',
    'Ilse Brandt,2027-01-19,#REF!',
    ',2027-01-20,E'
  );
  expect(job).toMatchObject({ unknownCodes: [], changedDays: 0, remarks: [] });
  expect(job.causes.map(({ cause }) => cause)).toEqual([
    'Day unclear',
    expect.stringMatching(/formula/i),
    expect.stringMatching(/name/i),
  ]);
});

test('a staff number that an export has mangled makes no second account', async () => {
  const plant = await rosterPlant(server);
  const job = await server.ok(plant.admin, importsApi.upload, {
    query: { kind: 'people' },
    file: text(
      'Staff no,First name,Last name\n21.0,-,Brandt\n1.23457E+11,Kim,Park'
    ),
  });
  expect(job).toMatchObject({
    counts: { new: 0, unchanged: 1 },
    errors: [{ message: expect.stringContaining('Rounded by Excel') }],
  });
});

test.each([
  [HEADER, 'new@@,N,Ärztlich'],
  [
    'Email,Date,Shift,Status',
    'new@@,2027-01-18,N,',
    'new@@,2027-01-19,N,Ärztlich',
  ],
])(
  'rejected rows keep their days after Confirm, but not why one is off: %s',
  async (...sheet) => {
    const plant = await rosterPlant(server);
    const job = await plant.preview(...sheet);
    await plant.confirm(
      await plant.answer(job, { codes: { Ärztlich: 'off' } })
    );
    const file = text(
      await plant.on(importsApi.rejected, job),
      'rejected.xlsx'
    );
    const added = await plant.addRider({ email: `new@${plant.org.id}.test` });

    const again = await server.ok(plant.admin, importsApi.upload, { file });
    expect(again).toMatchObject({ changedDays: 2, answeredCodes: [] });
    await plant.confirm(again);
    expect(await plant.seatsOf(added)).toEqual(['Mon 21:18', 'Tue 06:15']);
  }
);
