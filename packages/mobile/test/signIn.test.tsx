// Signing in and being signed out on the phone.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { authApi } from '@shiftline/shared/contracts/auth';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { CODE, PASSWORD } from './support/fakeAccountRoutes';
import { refuse } from './support/fakeServer';
import { createPhone, fillIn, openTab, pass, tap } from './support/phone';
import { givenTo } from './support/runningPhones';

async function signIn(password = PASSWORD) {
  await fillIn('Work email', ' Mei@Example.test');
  await fillIn('Password', password);
  await tap('Sign in');
}

const expectHome = async () =>
  expect(await screen.findByLabelText(/^Home, tab/)).toBeVisible();

test('Sign in offers a password and a code, and no way to sign up', async () => {
  await createPhone({ signedIn: false }).open();
  const controls = screen.getAllByRole(/button|link/);

  expect(controls.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Language, English',
    'Show what you typed',
    'Sign in',
    'Email me a code instead',
    'Scan your sign-in slip',
  ]);
  expect(screen.queryByText(/sign.?up|register|create/i)).toBeNull();
});

test('a form’s faults show beside its fields, and a refusal says whom to ask', async () => {
  const { open, server } = createPhone({ signedIn: false });
  await open();

  await tap('Sign in');
  expect(screen.getByText(/^Enter an email address/)).toBeVisible();
  expect(screen.getByText('Enter your password')).toBeVisible();
  expect(server.callsTo(authApi.signIn)).toEqual([]);

  await signIn('not the password');
  expect(
    screen.getByText(/Ask your transport admin for an account/)
  ).toBeVisible();

  await signIn();
  await expectHome();
});

test('a code can be sent again after a wait, and signs in once complete', async () => {
  const { open, server } = createPhone({ signedIn: false });
  await open();
  await fillIn('Work email', 'mei@example.test');
  await tap('Email me a code instead');

  expect(
    screen.getByText(/Ask your transport admin for an account/)
  ).toBeVisible();
  expect(screen.getByRole('button', { name: /new code in/ })).toBeDisabled();
  await pass(31_000);
  await tap('Send a new code');
  expect(server.callsTo(authApi.requestCode)).toHaveLength(2);

  await fillIn('6-digit code', CODE.slice(0, 5));
  expect(server.callsTo(authApi.signIn)).toEqual([]);
  await fillIn('6-digit code', `${CODE.slice(0, 3)} ${CODE.slice(3)}`);
  await expectHome();
});

test('someone who may ask for no more codes gets in with the backup code', async () => {
  const { open, server } = createPhone({ signedIn: false });
  server.on(authApi.requestCode, () =>
    refuse(429, 'too_many_attempts', 'Too many attempts')
  );
  await open();
  await fillIn('Work email', 'mei@example.test');
  await tap('Email me a code instead');
  await tap('Use the backup code');

  await fillIn('Backup code', '2345-67');
  await fillIn('Backup code', '2345-67TP 9wfd-h2nb');
  expect(server.callsTo(authApi.signIn)).toMatchObject([
    { body: { code: '234567tp9wfdh2nb' } },
  ]);
});

test('each slip is tried once, and any other code is sent nowhere', async () => {
  const { open, server } = createPhone({
    signedIn: false,
    mustChangePassword: true,
  });
  async function scan(text: string) {
    await act(async () => void givenTo('scanner').onCode(text));
    await pass(100);
  }
  const slip = (password: string) =>
    JSON.stringify({ email: 'mei@example.test', password });
  await open();
  await tap('Scan your sign-in slip');

  await scan('WIFI:S:Canteen;;');
  expect(screen.getByText(/isn’t a sign.in slip/)).toBeVisible();
  await scan(slip('replaced'));
  await scan(slip('replaced'));
  expect(await screen.findByText(/didn’t match/)).toBeVisible();
  expect(server.callsTo(authApi.signIn)).toHaveLength(1);

  await scan(slip(PASSWORD));
  expect(await screen.findByText('Choose your password')).toBeVisible();
});

test('changing a password takes the current one, unless the sign-in is fresh', async () => {
  const { open, server } = createPhone({
    hasPassword: true,
    signedInAt: new Date().toISOString(),
  });
  await open();
  await openTab('Profile');
  await tap(/^Password/);
  expect(screen.queryByLabelText('Current password')).toBeNull();

  jest.setSystemTime(Date.now() + 15 * 60_000);
  await pass(1000);
  await fillIn('Current password', PASSWORD);
  await fillIn('New password', 'three plain words');
  await tap('Save password');
  expect(server.callsTo(authApi.setPassword)).toMatchObject([
    { body: { currentPassword: PASSWORD } },
  ]);
});

test('a temporary password is replaced before anything else loads', async () => {
  const { open, server } = createPhone({ mustChangePassword: true });
  await open();

  await fillIn('New password', 'short');
  await tap('Save password');
  expect(screen.getByText('Use at least 10 characters')).toBeVisible();
  expect(server.callsTo(bookingsApi.list)).toEqual([]);

  await fillIn('New password', 'three plain words');
  await tap('Save password');
  await expectHome();
});

test('an admin is pointed to the portal', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await createPhone({ role: 'admin', signedIn: false }).open();
  await signIn();
  await tap('Open the portal');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://shiftline.example.test/portal/'
  );
});

test('a refused refresh returns a deactivated user to Sign in', async () => {
  const { open, server, site, secrets } = createPhone();
  await open();
  await expectHome();

  site.account.active = false;
  server.accessTokens.clear();
  await server.emit('connect');

  expect(await screen.findByText(/You were signed out/)).toBeVisible();
  expect(secrets.size).toBe(0);
});

test('signing out leaves nothing for the next user to see', async () => {
  const { open, server, site, secrets } = createPhone();
  site.addBooking(site.addTrip('2027-01-13 05:00'));
  const stored = async () =>
    String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  await open();
  await pass(1000);
  expect(await stored()).toContain('Market Square');

  await openTab('Profile');
  await tap('Sign out');
  await tap('Yes, sign out');
  await pass(1000);
  expect(await stored()).not.toContain('Market Square');
  expect(secrets.size).toBe(0);
  expect(server.callsTo(authApi.signOut)).toHaveLength(1);

  site.account.id = '00000000-0000-4000-8000-000000000002';
  server.on(bookingsApi.list, () => new Promise(() => {}));
  await signIn();
  await expectHome();
  expect(screen.queryByText('05:18')).toBeNull();
});
