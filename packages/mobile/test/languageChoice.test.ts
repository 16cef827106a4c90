// Which language the app is in, and how a choice reaches the account.

import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { dateText, monthText } from '../src/helpers/text';
import { SIGN_IN_KEY } from '../src/services/signInStorage';
import { PASSWORD } from './support/fakeAccountRoutes';
import { createPhone, fillIn, openTab, pass, tap } from './support/phone';

const PROFILE = {
  en: /^Profile, tab/,
  de: /^Profil, Tab/,
  es: /^Perfil, pestaña/,
  pl: /^Profil, zakładka/,
};

test.each([
  { phone: ['pl-PL'], site: 'de', own: 'es', shown: 'es', stored: 'es' },
  {
    phone: ['uk-UA', 'pl-PL'],
    site: 'de',
    own: null,
    shown: 'pl',
    stored: 'pl',
  },
  { phone: ['ro-RO'], site: 'de', own: null, shown: 'de', stored: null },
  { phone: ['en-US'], site: 'de', own: null, shown: 'de', stored: null },
  { phone: ['de-AT'], site: 'de', own: 'en', shown: 'en', stored: 'en' },
  { phone: ['es-MX'], site: 'de', own: 'fr', shown: 'es', stored: 'fr' },
])(
  'a phone in $phone, a site in $site and an account in $own give $shown',
  async given => {
    const { open, site, device, secrets, server } = createPhone({
      language: given.own,
    });
    site.account.organisation = {
      ...site.account.organisation,
      language: given.site,
    };
    secrets.set(
      SIGN_IN_KEY,
      JSON.stringify({ refreshToken: 'saved', user: site.account })
    );
    device.languages = given.phone;
    server.isNewer = given.own === 'fr';
    await open();

    expect(
      screen.getByRole('button', { name: PROFILE[given.shown] })
    ).toBeVisible();
    expect(site.account.language).toBe(given.stored);
  }
);

test('Sign in starts in the phone’s language, and a choice there becomes the account’s', async () => {
  const { open, site, device } = createPhone({
    signedIn: false,
    language: 'es',
  });
  device.languages = ['de-DE'];
  await open();
  await tap('Sprache, Deutsch');
  await tap('Polski', 'radio');
  await pass(1000);
  await tap('Zaloguj się');
  expect(screen.getByText('Wpisz swoje hasło')).toBeVisible();
  await fillIn('E-mail', site.account.email);
  await fillIn('Hasło', PASSWORD);
  await pass(1000);
  await tap('Zaloguj się');

  expect(await screen.findByText('Brak zaplanowanych kursów')).toBeVisible();
  expect(site.account.language).toBe('pl');
  expect(dateText('2027-01-14', 'longDay')).toBe('czwartek, 14 stycznia');
  expect(monthText('2027-01')).toBe('Styczeń 2027');
  expect(z.string().safeParse(1).error.message).toContain('Nieprawidłowe');
});

test('a choice without a signal shows at once, outlasts a restart and is sent later', async () => {
  const { open, quit, site, server } = createPhone();
  site.addBooking(site.addTrip('2027-01-15 05:00'));
  site.addBooking(site.addTrip('2027-01-16 05:00'));
  await open();
  await openTab('Trips');
  await openTab('Profile');
  server.network = 'offline';
  await tap(/^Language/);
  await tap('Deutsch', 'radio');
  expect(screen.getByText('Darstellung')).toBeVisible();
  // Screens that were already open follow too.
  expect(
    screen.queryAllByText(/Fri|Sat|Book|Pickup/, {
      includeHiddenElements: true,
    })
  ).toEqual([]);

  await quit();
  await open();
  expect(screen.getByRole('button', { name: PROFILE.de })).toBeVisible();
  expect(site.account.language).toBeNull();
  server.network = 'online';
  await pass(60_000);
  expect(site.account.language).toBe('de');
});
