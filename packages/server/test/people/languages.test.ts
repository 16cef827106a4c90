// Everyone is answered and written to in their own language.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { authApi } from '@shiftline/shared/contracts/auth';
import { meApi } from '@shiftline/shared/contracts/me';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { readsApi } from '@shiftline/shared/contracts/reads';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { parseLanguage } from '../../src/lib/sheets/words';
import { text } from '../sheets/files';
import { importingSite } from '../sheets/importing';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, call, mailer } = server;

const choose = (who, language) =>
  call(who, meApi.update, { body: { language } });

const refusalFor = async who =>
  (await call(who, tripsApi.get, { params: { id: who.id } })).body.message;

test('a refusal follows the person, then the organisation, and is English for an admin', async () => {
  const { rider, admin } = await createSite(server);
  expect(await refusalFor(rider)).toBe('Trip not found');
  await ok(admin, settingsApi.update, { body: { language: 'de' } });
  expect(await refusalFor(rider)).toBe('Fahrt nicht gefunden');

  expect((await choose(rider, 'pl')).body.language).toBe('pl');
  expect(await refusalFor(rider)).toBe('Nie znaleziono kursu');
  const { items } = await ok(rider, readsApi.many, {
    body: { paths: [`/trips/${rider.id}`, '/me'] },
  });
  expect(items[0].body.message).toBe('Nie znaleziono kursu');
  expect((await choose(rider, 'fr')).body.fields.language).toMatch(
    /^Nieprawidłowa opcja/
  );

  await choose(rider, null);
  expect(await refusalFor(rider)).toBe('Fahrt nicht gefunden');
  await choose(admin, 'es');
  expect((await choose(admin, 'fr')).body.fields.language).toMatch(
    /^Invalid option/
  );
});

test.each([
  ['es-MX,en;q=0.5', 'Escribe un correo electrónico'],
  ['fr,pl;q=0.5', 'Wpisz adres e-mail'],
  ['fr', 'Enter an email address'],
  ['*', 'Enter an email address'],
])('someone signed out who accepts %s reads “%s”', async (accepted, fault) => {
  const { body } = await supertest(server.url)
    .post(authApi.requestCode.path)
    .set('Accept-Language', accepted)
    .send({});
  expect(body.fields).toEqual({ email: fault });
});

test('one cancellation reaches each rider in their language, and a text keeps to one SMS’s letters', async () => {
  server.ctx.settings.SMS_GATEWAY = '{number}@sms.example.test';
  const site = await createSite(server);
  await ok(site.admin, settingsApi.update, { body: { language: 'de' } });
  const spanish = await site.addUser('rider', { language: 'es' });
  const polish = await site.addUser('rider', {
    language: 'pl',
    noMailbox: true,
    mobile: '+48512345678',
  });
  const trip = await site.addTrip(berlin('2027-01-13 05:00'));
  for (const rider of [site.rider, spanish, polish])
    await site.addBooking(trip, rider);
  await ok(site.admin, adminTripsApi.cancel, { params: trip });
  server.clock.advance(60_000);
  await server.runJobs();

  const sentTo = address => mailer.sent.find(({ to }) => to === address);
  expect(sentTo(site.rider.email).subject).toBe(
    'Fahrt fällt aus: Mi 13. Jan um 05:18'
  );
  expect(sentTo(spanish.email)).toMatchObject({
    subject: 'Viaje cancelado: mié 13 ene a las 05:18',
    html: expect.stringContaining('lang="es"'),
  });
  expect(sentTo('48512345678@sms.example.test').text).toMatch(
    /^Shiftline: Kurs odwolany\nsr. 13 sty o 05:18[ -~\n]{1,117}$/
  );
  const { items } = await ok(polish, notificationsApi.list);
  expect(items[0].title).toBe('Kurs odwołany');
});

test.each([
  ['de', ['DE', 'de_AT', 'German', 'Deutsch', 'alemán', 'niemiecki']],
  ['es', ['es-MX', 'Spanish (Mexico)', 'Español', 'espanol', 'Spanisch']],
  ['pl', ['pl', 'POLISH', 'Polski', 'Polnisch', 'polaco']],
  [undefined, ['', 'Romanian', 'German, Polish', '-']],
])('%s is read from %j', (code, cells) => {
  expect(cells.map(parseLanguage)).toEqual(cells.map(() => code));
});

test('a staff list sets languages, but not over a person’s own choice, and the export has them', async () => {
  const site = await importingSite(server);
  await choose(site.rider, 'es');
  const lines = [
    'Personalnummer,Name,Email,Sprache',
    '1,Ola Nowak,,Polnisch',
    '2,Ion Pop,,Rumänisch',
    `,,${site.rider.email},Deutsch`,
  ];
  const job = await site.upload(text(lines.join('\n')), { kind: 'people' });
  expect(await site.verdicts(job)).toEqual(['new', 'new', 'unchanged']);
  const { items } = await site.on(importsApi.rows, job);
  expect(items[1].note).toContain('The language “Rumänisch” is left out');
  expect(items[2].note).toBe('Keeps Spanish, which they use in the app');
  await site.confirm(job);

  const sheet = `${await ok(site.admin, usersApi.export, { query: { format: 'csv' } })}`;
  expect(sheet).toMatch(/Ola Nowak.*,Polish/);
  expect(sheet).toMatch(/Ion Pop.*,Active,\r?$/m);
  expect(sheet).toMatch(new RegExp(`${site.rider.email}.*,Spanish`));
});
