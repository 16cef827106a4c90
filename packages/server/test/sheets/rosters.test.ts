// Grids and lists of shifts, from upload to seats.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { openXlsx, text } from './files';
import { rosterPlant } from './rosterPlant';

const server = await startTestServer();

const DAYS = 'Mon 18/01/2027,Tue 19/01/2027,Wed 20/01/2027';
const WEEK = [
  'Plan for week 3',
  '',
  `Staff no,Name,Team,${DAYS},Hours`,
  '0021,Ilse Brandt,Paint,E,E,OFF,16',
  '0022,José Núñez,Paint,N,N,N,24',
  ',Total,,2,2,1,40',
];
const CORRECTION = [
  `Staff no,Name,${DAYS}`,
  '21,Ilse Brandt,l,Sick,OFF',
  '22,José Núñez,N,N,',
];

describe.each(['csv', 'xlsx'])('as %s', format => {
  test('a grid books both legs, and its correction moves, releases and asks', async () => {
    const plant = await rosterPlant(server, { format });
    const job = await plant.load(...WEEK);
    expect(job).toMatchObject({
      layout: 'grid',
      errors: [],
      counts: { new: 10 },
      remarks: [expect.stringContaining('Row 6')],
    });
    expect(job.headings.filter(({ field }) => !field)).toMatchObject([
      { text: 'Team' },
      { text: 'Hours' },
    ]);
    expect((await plant.seatsOf(plant.jose)).at(-1)).toBe('Thu 06:15');
    expect(await plant.noticesOf(plant.jose)).toMatchObject([
      { body: expect.stringMatching(/Mon.* to Wed.*: Night, 21:18/) },
    ]);

    const expected = {
      counts: { new: 0, changed: 2, released: 2, unchanged: 4, error: 0 },
      leftOut: [{ omission: 'blank', seats: 2, people: 1 }],
    };
    const corrected = await plant.preview(...CORRECTION);
    expect(corrected).toMatchObject(expected);
    expect(await plant.confirm(corrected)).toMatchObject(expected);
    expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);
    expect(await plant.seatsOf(plant.jose)).toHaveLength(6);

    await plant.confirm(
      await plant.answer(await plant.preview(...CORRECTION), {
        release: ['blank'],
      })
    );
    expect(await plant.seatsOf(plant.jose)).toHaveLength(4);
  });

  test('stacked blocks of hours, Start and End columns, and a list', async () => {
    const plant = await rosterPlant(server, { format });
    const startAndEnd = await plant.preview(
      'Name,Mon 18 Jan 2027,,,Tue 19 Jan 2027,,',
      ',Start,End,Hrs,Start,End,Hrs',
      'Ilse Brandt,06:00,14:00,8,14:30,21:30,7'
    );
    expect(startAndEnd).toMatchObject({ errors: [], counts: { new: 4 } });
    const list = await plant.preview(
      'Email,Date,Shift,Status',
      'ilse@@,2027-01-18,Early,',
      'ilse@@,2027-01-19,Early,Sick',
      'jose@@,2027-01-18,N,Annual leave'
    );
    expect(list).toMatchObject({
      layout: 'list',
      errors: [],
      counts: { new: 2 },
    });

    const stacked = await plant.load(
      ...[',,January,', ',NAME,18th,19th', ',,Monday,Tuesday'],
      'A,ILSE BRANDT,0600-1400,ANNUAL LEAVE',
      'B,JOSE NUNEZ,22:00 – 06:00,OFF',
      ',,,',
      ...[',,January,', ',NAME,20th,21st', ',,Wednesday,Thursday'],
      'A,ILSE BRANDT,1400-2200,OFF'
    );
    expect(stacked).toMatchObject({ errors: [], remarks: [] });
    expect(await plant.seatsOf(plant.ilse)).toEqual([
      'Mon 05:18',
      'Mon 14:15',
      'Wed 13:18',
      'Wed 22:15',
    ]);
    expect(await plant.seatsOf(plant.jose)).toEqual(['Mon 21:18', 'Tue 06:15']);
  });

  test('unknown codes are asked about once, and why someone is off isn’t kept', async () => {
    const plant = await rosterPlant(server, { format });
    const sheet = [
      ';;Monat;Januar;Jahr;2027',
      ';Konto;MO 18;DI 19;MI 20;DO 21',
      'Name;;;;;',
      'Brandt, Ilse;3,5;F2;f2;KUR;krank',
      ';;;;;',
      'Nunez, Jose;-2;N;(x);F2;F2',
      ';;MO 18;DI 19;MI 20;DO 21',
    ];
    const job = await plant.preview(...sheet);
    expect(job.unknownCodes).toEqual([
      { code: 'F2', cells: 4 },
      { code: 'KUR', cells: 1 },
      { code: '(x)', cells: 1 },
    ]);
    await plant.answer(job, {
      codes: { F2: plant.duties.E.shiftId, KUR: 'off', '(x)': 'no_bus' },
    });
    expect(await plant.confirm(job)).toMatchObject({
      errors: [],
      counts: { new: 10 },
    });
    for (const table of ['import_rows', 'import_people', 'roster_days'])
      expect(
        JSON.stringify(
          await server.db.query(`SELECT * FROM ${table} WHERE "orgId" = $1`, [
            plant.org.id,
          ])
        )
      ).not.toMatch(/KUR|krank/);
    expect(await plant.preview(...sheet)).toMatchObject({
      unknownCodes: [],
      changedDays: 0,
      counts: { unchanged: 10 },
    });
  });
});

test('a month that isn’t settled is asked for, and days past the horizon wait', async () => {
  const plant = await rosterPlant(server);
  const job = await plant.preview('Name,Mo 1,Tu 2', 'Ilse Brandt,E,L');
  expect(job.firstDayQuestion.dates.slice(0, 2)).toEqual([
    '2027-02-01',
    '2027-03-01',
  ]);
  expect(await plant.refusalOf(job)).toBe('answer_needed');

  expect(
    await plant.confirm(await plant.answer(job, { firstDate: '2027-03-01' }))
  ).toMatchObject({
    errors: [],
    changedDays: 2,
    otherLegs: [{ state: 'later', legs: 4 }],
  });
});

test('a near match is offered and never taken, and other faults are grouped', async () => {
  const plant = await rosterPlant(server);
  await plant.addRider({ fullName: 'Jose Nunez' });
  const job = await plant.preview(
    `Name,${DAYS}`,
    'Ilse Brand,E,,',
    'Núñez José,E,,',
    'Kim Park,E,,',
    'Ola Berg,E,,',
    'Nadia Haddad,E,E,',
    'Mei Tanaka,E,,',
    'Mei Tanaka,L,,'
  );
  expect(job).toMatchObject({
    counts: { new: 0, error: 6 },
    otherLegs: [{ state: 'no_stop', legs: 4, people: 1 }],
    causes: [
      { cause: 'Several people have this name', rows: 1 },
      { cause: 'Unknown employee', rows: 2 },
      { cause: 'Listed twice' },
      { typed: 'Ilse Brand', row: 2, meant: { id: plant.ilse.id } },
    ],
  });
  const rejected = text(
    await plant.on(importsApi.rejected, job),
    'rejected.xlsx'
  );
  expect(
    await server.ok(plant.admin, importsApi.upload, { file: rejected })
  ).toMatchObject({ layout: 'list', rowCount: 7 });

  await plant.confirm(
    await plant.answer(job, { person: { row: 2, userId: plant.ilse.id } })
  );
  expect(await plant.seatsOf(plant.ilse)).toHaveLength(2);
});

test('a dropped row is listed, and released only when the admin says so', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...WEEK);
  const mistyped = await plant.preview(
    `Name,${DAYS}`,
    'Ilse Brandt,E,E,',
    'Jose Nunes,N,N,N'
  );
  expect(mistyped.leftOut).toEqual([]);

  const job = await plant.preview(...WEEK.slice(0, 4));
  expect(job).toMatchObject({
    counts: { released: 0 },
    leftOut: [{ omission: 'dropped', seats: 6, people: 1 }],
  });
  expect(
    await plant.on(importsApi.people, job, { query: { show: 'left_out' } })
  ).toMatchObject({
    items: [{ fullName: 'José Núñez' }],
  });

  await plant.confirm(await plant.answer(job, { release: ['dropped'] }));
  expect(await plant.seatsOf(plant.jose)).toEqual([]);
});

test('a row of blank days is asked about, under a subheading and with a job title', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...WEEK);
  expect(
    await plant.preview(
      `Name,${DAYS}`,
      'Paint shop,,,',
      'Ilse Brandt (team leader),E,E,Off',
      'José Núñez,,,'
    )
  ).toMatchObject({
    errors: [],
    people: 2,
    leftOut: [{ omission: 'blank', seats: 6 }],
  });
});

test('a staff list says that rostered seats follow a new home stop', async () => {
  const plant = await rosterPlant(server);
  await plant.load(...WEEK);
  const job = await server.ok(plant.admin, importsApi.upload, {
    query: { kind: 'people' },
    file: text('Staff no,Name,Home stop\n21,Ilse Brandt,Mill Lane'),
  });
  expect((await plant.on(importsApi.rows, job)).items[0].note).toMatch(
    /Mill Lane\n4 rostered seats move/
  );
  await plant.confirm(job);
  expect(await plant.seatsOf(plant.ilse)).toContain('Mon 05:09');
});

test('an older preview doesn’t undo a newer roster', async () => {
  const plant = await rosterPlant(server);
  const older = await plant.preview(`Name,${DAYS}`, 'Ilse Brandt,E,E,');
  await plant.load(`Name,${DAYS}`, 'Ilse Brandt,L,,');

  expect(await plant.confirm(older)).toMatchObject({
    failedSincePreview: 1,
    counts: { new: 2, changed: 0 },
  });
  expect(await plant.seatsOf(plant.ilse)).toEqual([
    'Mon 13:18',
    'Mon 22:15',
    'Tue 05:18',
    'Tue 14:15',
  ]);
});

test('the grid template holds the riders and next week, and is read once filled in', async () => {
  const plant = await rosterPlant(server);
  const workbook = await openXlsx(
    await server.ok(plant.admin, importsApi.template, {
      query: { layout: 'grid' },
    })
  );
  const save = async () =>
    text(Buffer.from(await workbook.xlsx.writeBuffer()), 'roster.xlsx');
  const unfilled = await server.call(plant.admin, importsApi.upload, {
    file: await save(),
  });
  expect(unfilled.body.message).toMatch(/^Sheet “Roster” has no day filled in/);

  workbook.worksheets[0].getCell('E2').value = 'Late';
  const file = await save();

  await plant.confirm(
    await server.ok(plant.admin, importsApi.upload, { file })
  );
  expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);
});
