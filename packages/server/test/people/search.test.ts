// Searching and ordering, on the server and in memory alike.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { compareNames, searchFor } from '@shiftline/shared/rules/search';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from '../trips/desk';

const FOUND_BY = {
  'José Núñez': ['jose', 'NUNEZ', 'nunez,jose', 'Jose\u0301'],
  'Jan Novak': ['nóvák'],
  'Siobhán O’Brien': ["o'brien", 'obrien', 'o´brien'],
  "Luca D'Angelo": ['d’angelo', 'dʼangelo'],
  'Anne Marie Dubois-Roy': ['anne-marie', 'roy dubois'],
  'Łukasz Søndergård': ['lukasz sondergard'],
  'Émile Strauß': ['STRAUSS', 'straus', 'emile'],
  'Uwe Weiss': ['weiß'],
  'İsmail Işık': ['ismail isik', 'IŞIK'],
  'Nguyễn Đức': ['duc nguyen'],
  'Νίκος Пётр': ['ΝΙΚΟΣ петр'],
  '김민준 (田中)': ['민준', '(田中'],
};

const server = await startTestServer();
const desk = await openDesk(server);
const people = await Promise.all(
  Object.keys(FOUND_BY).map((fullName, index) =>
    desk.addUser('rider', {
      fullName,
      email: `${index}@example.test`,
      routeId: null,
    })
  )
);

async function find(search: string) {
  const { items } = await desk.ok(usersApi.list, { search, routeId: 'none' });
  return items.map(({ fullName }) => fullName);
}

test.each(Object.entries(FOUND_BY))(
  '%s is found by %j',
  async (name, searches) => {
    for (const search of [name, ...searches])
      expect(await find(search), search).toEqual([name]);
  }
);

test('whatever is typed, the server finds and orders as a list in memory does', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'aeiosnßÉİŉ’ -\\[]^$.*(|{%_'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  );
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async search => {
      const expected = people
        .filter(({ fullName, email }) => searchFor(search)(fullName, email))
        .map(({ fullName }) => fullName);
      expect(await find(search)).toEqual(expected.sort(compareNames));
    }),
    { seed: 16, numRuns: 120 }
  );
});

test('Line 2 comes before Line 10, and Étang among the Es', async () => {
  const names = ['east', 'Étang', 'Ferry', 'Line 2', 'Line 10'];
  for (const name of names.toReversed())
    await desk.addTrip(berlin('2027-01-13 05:00'), {
      route: await desk.addRoute(name, 'to_work'),
    });
  const listed = async (endpoint, query) =>
    (await desk.ok(endpoint, query)).items.map(
      item => item.routeName ?? item.name
    );

  expect((await listed(adminRoutesApi.list, {})).slice(0, 5)).toEqual(names);
  expect(await listed(adminTripsApi.list, { sort: 'routeName' })).toEqual(
    names
  );
  expect(
    await listed(adminTripsApi.list, { search: 'tomás etang kt-4821' })
  ).toEqual(['Étang']);
});

test('a mail domain needn’t be ASCII', async () => {
  const add = (email: string) =>
    desk.call(usersApi.create, { fullName: 'Eva', role: 'driver', email });
  expect((await add('Eva@MÜLLER.example')).body.email).toBe(
    'eva@müller.example'
  );
  expect((await add('eva@mu\u0308ller.example')).body.code).toBe('email_taken');
  expect((await add('eva@пример.рф')).status).toBe(201);
  expect((await add('eva@müller')).status).toBe(400);
});
