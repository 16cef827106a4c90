// Which column is read as what, and a table's words in each of our languages.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { expect, test } from 'vitest';
import { UserEntity } from '../../src/db/entities/User';
import { fieldsOf } from '../../src/lib/sheets/layouts';
import { startTestServer } from '../support/testServer';
import { text } from './files';
import { rosterPlant } from './rosterPlant';

const server = await startTestServer();

test.each([
  [
    ['Email', 'Email (manager)'],
    ['email', 'manager'],
  ],
  [
    ['Email (private)', 'Email (work)'],
    [null, 'email'],
  ],
  [
    ['Emergency contact email', 'Supervisor’s E-mail address'],
    [null, 'manager'],
  ],
  [
    ['Full name', 'First name', 'Employee #'],
    ['name', 'firstName', 'staffNumber'],
  ],
  [
    ['Nombre', 'Apellidos'],
    ['firstName', 'surname'],
  ],
  [
    ['Team leader email', 'Next of kin email', 'Email (Kingston site)'],
    [null, null, 'email'],
  ],
  [['Email (Leadgate site)'], ['email']],
])('the headings %j are read as %j', (headings, fields) =>
  expect(fieldsOf('people', headings)).toEqual(fields)
);

test('an address is no direction, and the end of a shift no departure', () =>
  expect(fieldsOf('shifts', ['Dirección', 'Hora de salida'])).toEqual([
    null,
    null,
  ]));

test.each([
  [
    'Datum,Richtung,Abfahrt,Linie,Status',
    'Hinfahrt',
    'Nach Hause',
    'bestätigt',
    'storniert',
  ],
  [
    'Fecha,Sentido,Salida del bus,Ruta,Estado',
    'Ida',
    'A casa',
    'Confirmado',
    'Cancelado',
  ],
  [
    'Data,Kierunek,Odjazd,Trasa,Status',
    'Do pracy',
    'Powrót',
    'potwierdzona',
    'anulowana',
  ],
])(
  'single trips are booked under %s',
  async (headings, out, back, stands, cancelled) => {
    const plant = await rosterPlant(server);
    const job = await plant.load(
      `Email,${headings}`,
      `ilse@@,2027-01-18,${out},13:00,North line,${stands}`,
      `ilse@@,2027-01-18,${back},22:15,North line,`,
      `ilse@@,2027-01-19,${out},13:00,North line,${cancelled}`
    );

    expect(job).toMatchObject({ errors: [], unknownStatuses: [] });
    expect(await plant.seatsOf(plant.ilse)).toEqual(['Mon 13:18', 'Mon 22:15']);
  }
);

test.each([
  ['Rolle', 'Fahrerin'],
  ['Rol', 'Conductor'],
  ['Rola', 'Kierowca'],
])('under %s, %s is a driver', async (heading, role) => {
  const { admin, org, confirm } = await rosterPlant(server);
  const file = text(`Name,Staff no,${heading}\nKim Aydın,0090,${role}`);
  await confirm(
    await server.ok(admin, importsApi.upload, {
      file,
      query: { kind: 'people' },
    })
  );

  expect(
    await server.db.findOneBy(UserEntity, {
      orgId: org.id,
      staffNumber: '0090',
    })
  ).toMatchObject({ role: 'driver' });
});
