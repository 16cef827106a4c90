import { expect, test } from 'vitest';
import { UserEntity } from '../../src/db/entities/User';
import { startTestServer } from '../support/testServer';
import { csv } from './files';
import { importingSite } from './importing';

const server = await startTestServer();
const HEADER = ['Name', 'Email', 'Role', 'Route', 'Home stop', 'Manager'];

const preview = (site, ...rows: string[][]) =>
  site.upload(csv(rows), { kind: 'people' });
const user = (email: string) => server.db.findOneBy(UserEntity, { email });

test('adds and invites people, whose manager may come later in the sheet', async () => {
  const site = await importingSite(server);
  const rows = [
    [
      'First name',
      'Surname',
      'E-mail',
      'Role',
      'Route',
      'Pickup point',
      'Reports to',
    ],
    [
      'Ana',
      'Silva',
      'Ana@Example.test',
      '',
      'north LINE',
      'mill lane',
      'Bo Öberg',
    ],
    ['Bo', 'Öberg', 'bo@example.test', '', '', '', site.manager.email],
    ['Cem', 'Aydın', 'cem@example.test', 'Driver', '-', '', 'N/A'],
  ];
  const job = await preview(site, ...rows);
  expect(await user('ana@example.test')).toBeNull();

  await Promise.all([site.confirm(job), site.confirm(job)]);
  await server.runJobs();

  const bo = await user('bo@example.test');
  expect(bo).toMatchObject({ role: 'manager', managerId: site.manager.id });
  expect(await user('ana@example.test')).toMatchObject({
    fullName: 'Ana Silva',
    role: 'rider',
    routeId: site.toWork.id,
    homeStopId: site.toWork.stops[1].id,
    managerId: bo!.id,
  });
  expect(server.mailer.sent.map(({ to }) => to).sort()).toEqual([
    'ana@example.test',
    'bo@example.test',
    'cem@example.test',
  ]);
  expect((await preview(site, ...rows)).counts.unchanged).toBe(3);
});

test('changes what a row fills in, and nothing that it leaves empty', async () => {
  const site = await importingSite(server);
  const { rider } = site;
  const job = await preview(
    site,
    HEADER,
    ['Dee Park', 'dee@example.test', '', '', '', rider.email],
    ['', rider.email, 'Manager', '', 'Canal Bridge', '']
  );

  expect(await site.verdicts(await site.confirm(job))).toEqual([
    'new',
    'changed',
  ]);
  expect(await user('dee@example.test')).toMatchObject({ managerId: rider.id });
  expect(await user(rider.email)).toMatchObject({
    fullName: 'Mei Tanaka',
    role: 'manager',
    routeId: rider.routeId,
    managerId: site.manager.id,
    homeStopId: site.toWork.stops[3].id,
  });
});

test('rejects each bad row by itself', async () => {
  const [site, other] = [
    await importingSite(server),
    await importingSite(server),
  ];
  const cases: [string[], string][] = [
    [['Eve'], 'No email'],
    [['', 'a@example.test'], 'No name'],
    [['Eve', 'eve at example'], 'Not an email address'],
    [['Eve', other.rider.email], 'Email in use'],
    [['Eve', 'b@example.test', 'Boss'], 'Unknown role'],
    [['Petra', site.admin.email, 'Rider'], 'Role can’t change here'],
    [['Eve', 'c@example.test', '', '', 'Mill Lane'], 'No route'],
    [
      ['Eve', 'd@example.test', '', 'North line', 'Plant gate 2'],
      'Not a home stop',
    ],
    [['Eve', 'e@example.test', '', '', '', site.rider.email], 'Not a manager'],

    [
      ['Eve', 'g@example.test', '', '', '', 'h@example.test'],
      'Their manager’s row has an error',
    ],
    [
      ['Eve', 'h@example.test', 'Manager', '', '', 'Nadia Hadad'],
      'Unknown manager',
    ],
    [
      ['Ian', 'i@example.test', '', '', '', 'Eve'],
      'Several people have this name',
    ],
    [['Jo', 'j@example.test'], 'new'],
    [['Jo', 'J@example.test'], 'unchanged'],
    [['Joe', 'j@example.test'], 'Listed twice'],
  ];

  const job = await site.confirm(
    await preview(site, HEADER, ...cases.map(([row]) => row))
  );

  expect(await site.verdicts(job)).toEqual(cases.map(([, verdict]) => verdict));
  expect(await server.db.countBy(UserEntity, { orgId: site.org.id })).toBe(5);
});
