// Staff lists as HR systems export them.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { expect, test } from 'vitest';
import { UserEntity } from '../../src/db/entities/User';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { book, text } from './files';
import { importingSite } from './importing';

const server = await startTestServer();

async function staffSite() {
  const site = await importingSite(server);
  const domain = `${site.org.id}.test`;
  const fileOf = (lines: string[]) =>
    text(lines.join('\n').replaceAll('@@', `@${domain}`));
  return {
    ...site,
    domain,
    fileOf,
    add: (fullName: string, name: string, fields = {}, role = 'rider') =>
      site.addUser(role, { fullName, email: `${name}@${domain}`, ...fields }),
    list: (...lines: string[]) =>
      site.upload(fileOf(lines), { kind: 'people' }),
    notes: async job =>
      (await site.on(importsApi.rows, job)).items.map(({ note }) =>
        note?.split('\n')
      ),
    user: where =>
      server.db.findOneBy(UserEntity, { orgId: site.org.id, ...where }),
  };
}

test.each(['csv', 'xlsx'])(
  'an HR export as %s adds, keeps and skips the right people',
  async format => {
    const site = await staffSite();
    const ilse = await site.add('Ilse Brandt', 'ilse', { staffNumber: '0021' });
    const kofi = await site.add('Kofi Addo', 'kofi', { staffNumber: '0022' });
    const file = site.fileOf([
      '"Week 4" staff list',
      'Pers.-Nr.,Name,First name,Contact E-mail,Email (manager),Mobile,Status',
      '21,Brandt,Ilse,ilse.new@@,,,Active',
      '0022,,Kofi,kofi@@,,,Active',
      '0023,Ferri,Dino,,,0171 3920047,Active',
      '0024,Lund,Siv,siv@@,,,Terminated',
      '0025,Rao,Uma,uma@@,uma@@,,Active',
    ]);
    const rows = `${file.content}`.split('\n').map(line => line.split(','));
    const job = await site.upload(
      format === 'csv' ? file : book('xlsx', { Staff: rows }),
      { kind: 'people' }
    );
    await site.confirm(job);

    expect(await site.verdicts(job)).toEqual([
      'changed',
      'unchanged',
      'new',
      'unchanged',
      'new',
    ]);
    expect(await site.user({ id: ilse.id })).toMatchObject({
      fullName: 'Ilse Brandt',
      staffNumber: '0021',
      email: `ilse.new@${site.domain}`,
    });
    expect(await site.user({ id: kofi.id })).toMatchObject({
      fullName: 'Kofi Addo',
    });
    expect(await site.user({ staffNumber: '0023' })).toMatchObject({
      fullName: 'Dino Ferri',
      mobile: '+491713920047',
      noMailbox: true,
      importId: job.id,
    });
    expect(await site.user({ staffNumber: '0024' })).toBeNull();
    expect(await site.user({ staffNumber: '0025' })).toMatchObject({
      managerId: null,
    });
  }
);

test('the export of people comes back unchanged', async () => {
  const site = await staffSite();
  await site.confirm(
    await site.list('Staff no,Name,Mobile', '007,Dino Ferri,0171 3920047')
  );
  await site.add('Siv Lund', 'siv', { active: false });
  const exported = await server.ok(site.admin, usersApi.export, {
    query: { format: 'csv' },
  });
  expect(await site.verdicts(await site.list(`${exported}`))).toEqual(
    Array(6).fill('unchanged')
  );
});

test('an empty half of a name keeps that half', async () => {
  const site = await staffSite();
  await site.add('Ilse Brandt', 'ilse');
  await site.add('Ana de la Cruz', 'ana');
  const job = await site.list(
    'First name,Last name,Email',
    ',Roth,ilse@@',
    ',Vega,ana@@',
    'Sukarno,,su@@'
  );

  expect(await site.verdicts(job)).toEqual(['changed', 'Half a name', 'new']);
  expect(await site.notes(job)).toMatchObject({
    0: ['Name: Ilse Brandt → Ilse Roth'],
    2: ['Invited as rider', 'They have no last name'],
  });
});

test('leavers are deactivated, unless they are admins or were hired again', async () => {
  const site = await staffSite();
  const statuses = ['Left', 'terminated', 'INACTIVE', 'Not active', 'On leave'];
  const people = await Promise.all(
    statuses.map((_, at) => site.add('Ilse Brandt', `p${at}`))
  );
  await site.addBooking(
    await site.addTrip(berlin('2027-01-14 05:00')),
    people[0]
  );
  const job = await site.list(
    'Name,Email,Employment status',
    ...statuses.map((status, at) => `,p${at}@@,${status}`),
    `,${site.admin.email},Left`,
    `,${site.rider.email},Left`,
    `,${site.rider.email},Active`
  );

  expect((await site.notes(job))[0]).toEqual([
    '1 coming seat is released',
    'They are signed out',
  ]);
  expect((await site.confirm(job)).counts).toMatchObject({
    deactivated: 4,
    unchanged: 2,
    error: 2,
  });
  expect(
    await server.db.countBy(UserEntity, { orgId: site.org.id, active: false })
  ).toBe(4);
  expect(await site.bookings()).toMatchObject([{ status: 'cancelled' }]);
});

test('nobody gets a second account, or someone else’s', async () => {
  const site = await staffSite();
  await site.add('José Núñez', 'jose');
  await site.add('Kofi Addo', 'kofi', { staffNumber: '022' });
  await site.add('Uma Rao', 'uma', { staffNumber: '0022' });
  await site.add('Siv Lund', 'siv');
  const cases = {
    ',"Nunez, Jose",jn@@': 'Probably has an account',
    '022,Dino Ferri,dino@@': 'Someone else’s staff number',
    '22,Kofi Addo,': 'Several staff numbers fit',
    '0022,Uma Rao,kofi@@': 'Email in use',
    '31,Kofi Addo,kofi2@@': 'new',
    '31,Eve Roth,eve@@': 'Listed twice',
    ',Siv Lund,siv2@@': 'new',
    ',Siv Lund,siv@@': 'unchanged',
  };
  const job = await site.confirm(
    await site.list('Staff no,Name,Email', ...Object.keys(cases))
  );
  expect(await site.verdicts(job)).toEqual(Object.values(cases));
});

test('the preview gives old and new values, and what follows from them', async () => {
  const site = await staffSite();
  await site.addRoute('East line', 'to_work', [
    { name: 'Elm Road', lat: 52, lng: 10.2, offsetMin: 0 },
    { name: 'Plant gate 2', lat: 52.1, lng: 10.07, offsetMin: 30 },
  ]);
  await site.addBooking(await site.addTrip(berlin('2027-01-14 05:00')));
  const job = await site.list(
    'Name,Email,Role,Route',
    `,${site.manager.email},Employee,`,
    `,${site.rider.email},,East line`
  );

  expect(await site.notes(job)).toEqual([
    [
      'Role: Manager → Rider',
      '1 person loses their manager',
      'They are signed out',
    ],
    [
      'Route: North line → East line',
      'Home stop: Market Square → Elm Road',
      '1 coming seat stays on the old route',
    ],
  ]);
  expect((await site.confirm(job)).counts).toMatchObject({
    changed: 2,
    error: 0,
  });
});

test('a head of site may be her own manager, and a manager’s faulty row is named', async () => {
  const site = await staffSite();
  const job = await site.list(
    'Staff no,Name,Email,Route,Manager',
    '1,Uma Rao,uma@@,,uma@@',
    '2,Kofi Addo,,,1',
    '3,Siv Lund,siv@@,Nowhere,1',
    '4,Eve Roth,eve@@,,siv@@',
    '5,Dino Ferri,,,Eve Roth'
  );
  await site.confirm(job);

  expect(job.errors.map(({ message }) => message)).toEqual([
    expect.stringContaining('Unknown route'),
    ...Array(2).fill(
      expect.stringContaining('Their manager’s row has an error. Mend row 4')
    ),
  ]);
  const uma = await site.user({ staffNumber: '1' });
  expect(uma).toMatchObject({ role: 'manager', managerId: null });
  expect(await site.user({ staffNumber: '2' })).toMatchObject({
    managerId: uma.id,
  });
});

test('an older preview doesn’t undo a newer list', async () => {
  const site = await staffSite();
  const rename = (name: string) =>
    site.list('Name,Email', `${name},${site.rider.email}`);
  const older = await rename('Mei Roth');
  await site.confirm(await rename('Mei Vega'));

  expect(await site.confirm(older)).toMatchObject({ failedSincePreview: 1 });
  expect(await site.user({ id: site.rider.id })).toMatchObject({
    fullName: 'Mei Vega',
  });
});

test('a choice of columns is remembered for the same headings, in one organisation', async () => {
  const [site, other] = [await staffSite(), await staffSite()];
  const file = site.fileOf([
    'Effectifs',
    'Nom;Service;Courriel',
    'Ana Silva;Presse;ana@@',
  ]);
  const refusalTo = async ({ admin }) =>
    (
      await server.call(admin, importsApi.upload, {
        file,
        query: { kind: 'people' },
      })
    ).body;

  expect(await refusalTo(site)).toMatchObject({
    code: 'missing_column',
    details: {
      headings: [
        { text: 'Nom' },
        { text: 'Service' },
        { letters: 'C', field: null },
      ],
    },
  });
  await site.upload(file, { kind: 'people', columns: 'name:A,email:C' });
  expect(
    await site.list('COURRIEL,Nom,Service', 'bo@@,Bo Öberg,')
  ).toMatchObject({
    counts: { new: 1 },
    headings: [
      { field: 'email' },
      { field: 'name' },
      { text: 'Service', field: null },
    ],
  });
  expect((await refusalTo(other)).code).toBe('missing_column');
});
