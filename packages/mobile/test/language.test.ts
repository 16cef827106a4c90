// In a made-up language with no letters, any word left on a screen is either
// the organisation's data or text that went around i18n.

import { screen } from '@testing-library/react-native';
import { LANGUAGES } from '@shiftline/shared/words/languages';
import { i18n } from '../src/i18n/i18n';
import { createPhone, tap } from './support/phone';
import { driverPhone, riderPhone } from './support/runningPhones';

const SPOKEN = /^(aria-label|accessibility(Label|Hint)|placeholder)$/;
/** Braille cells: each text stays distinct, so controls can still be found. */
const inCells = (text: string) =>
  text.replace(/{{.*?}}|[A-Za-z]/g, part =>
    part.length > 1 ? part : String.fromCharCode(0x2800 + part.charCodeAt(0))
  );

beforeAll(async () => {
  const english = i18n.getResourceBundle('en', 'translation');
  const texts = JSON.parse(JSON.stringify(english), (_, value) =>
    typeof value === 'string' ? inCells(value) : value
  );
  texts.calendar.patterns = english.calendar.patterns;
  i18n.addResourceBundle('qaa', 'translation', texts);
  await i18n.changeLanguage('qaa');
  // As it starts, the app would choose a language that it knows.
  jest.spyOn(i18n, 'changeLanguage').mockResolvedValue(i18n.t);
});

function textsIn(node): string[] {
  if (typeof node === 'string') return [node];
  const spoken = Object.entries(node.props)
    .filter(([name, value]) => SPOKEN.test(name) && typeof value === 'string')
    .map(([, value]) => value);
  return [...spoken, ...(node.children ?? []).flatMap(textsIn)];
}

const wordsIn = (text: string) => text.match(/[A-Za-z]{3,}/g) ?? [];

/** Checks the screen on show, and the one after each tap. */
async function walk(data: unknown, controls: string[]) {
  const dataWords = new Set<string>([LANGUAGES.en.ownName]);
  JSON.stringify(data, (key, value) => {
    if (/name|email|meetingPoint|reason/i.test(key) && value)
      wordsIn(value).forEach(word => dataWords.add(word));
    return value;
  });
  const english = () =>
    [screen.toJSON()]
      .flat()
      .flatMap(textsIn)
      .filter(text => wordsIn(text).some(word => !dataWords.has(word)));

  expect(english()).toEqual([]);
  for (const name of controls) {
    await tap(new RegExp(`^${inCells(name)}($|,|\\s·)`));
    expect({ [name]: english() }).toEqual({ [name]: [] });
  }
}

test('signing in, with a form’s faults', async () => {
  const { open, site } = createPhone({ signedIn: false });
  await open();
  await walk(site, ['Sign in']);
  expect(screen.getByText(inCells('Enter your password'))).toBeVisible();
});

test('a manager’s tabs, with the names of days and months', async () => {
  const { open, site, addRequest } = createPhone({ role: 'manager' });
  site.addBooking(site.addTrip('2027-01-15 05:00'));
  site.addTrip('2027-01-16 05:00');
  site.addBooking(site.addTrip('2027-01-05 05:00', { status: 'completed' }), {
    status: 'no_show',
  });
  const request = addRequest({ managerId: site.account.id });
  await open();
  await walk(
    [site, request],
    [
      ...['Next trip', 'Cancel booking', 'Keep my seat', 'Back'],
      ...['Request extra trip', 'Submit', 'Back', 'Notifications', 'Back'],
      ...['Trips', 'My week', 'Back'],
      ...['Approvals', 'Profile', 'Set on map', 'Back', 'History'],
    ]
  );
  expect(screen.getByText(inCells('January 2027'))).toBeVisible();
  expect(screen.getByText(inCells('Tue 5 Jan'))).toBeVisible();
  await walk([site, request], ['To work', 'I felt unsafe']);
});

test('the inbox, the sheets and a lost connection', async () => {
  const { open, site, server, addRequest, addNotice } = createPhone({
    role: 'manager',
    homeLat: 52,
    homeLng: 10,
  });
  const request = addRequest({ managerId: site.account.id });
  const payload = { ...request, requestId: request.id };
  addNotice({ kind: 'request_declined', payload });
  await open();
  await walk([site, request], ['Notifications', 'Unread']);

  server.network = 'offline';
  await walk([site, request], ['Withdraw request']);
  expect(screen.getByText(inCells('No connection'))).toBeVisible();
  await walk(
    [site, request],
    [
      ...['Done', 'Back', 'Back', 'Profile', 'Appearance', 'Cancel'],
      ...['Remove home point', 'Remove', 'Cancel'],
      ...['Password', 'Save password', 'Back', 'Sign out'],
    ]
  );
});

test('a rider’s ride', async () => {
  const { open, site } = riderPhone('05:05');
  await open();
  await walk(site, ['Track bus', 'Scan to board']);
});

test('a driver’s trip', async () => {
  const { open, site, trip, addPassenger } = driverPhone('05:05');
  const passenger = addPassenger(trip, 'Amara Okafor');
  await open();
  await walk([site, passenger], ['Running now', 'Show QR']);
});
