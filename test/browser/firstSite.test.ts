// The production build on the real clock, from an empty database.

import { addDays, formatDate, localDate } from '@shiftline/shared/rules/time';
import { test } from 'vitest';
import { expect } from './support/browser';
import { installGoogleMaps } from './support/googleMaps';
import { fillIn, press, submit, visit } from './support/portalForms';
import { prepareProduction } from './support/productionSite';

const { createOrganisation, start, signInByCode } = await prepareProduction();

const STOPS = [
  { 'Stop name': 'Ferry Steps', Coordinates: '18.94, 72.83' },
  {
    'Stop name': 'Fish Market',
    Coordinates: 'https://www.google.com/maps/@18.96,72.84,17z',
    'After departure': '12',
    'Meeting point': 'Under the clock',
  },
  {
    'Stop name': 'Main gate',
    Coordinates: '19.01 72.86',
    'After departure': '30',
  },
];

test('an admin sets up a new site through the portal alone, and a rider books a seat', async () => {
  await createOrganisation('asha@example.test');
  const server = await start();
  const page = await server.openPortal();
  await signInByCode(page, 'asha@example.test');

  const dialog = page.getByRole('dialog');
  const checklist = page.getByRole('region', { name: 'Get your first trip' });
  const takeStep = (name: string) => visit(page, `Next: ${name}`);

  await checklist.getByRole('link', { name: 'Add a route' }).click();
  await expect(page.getByText('No map is set up')).toBeVisible();
  await page.getByLabel('Route name').fill('Harbour line');
  for (const [index, stop] of STOPS.entries()) {
    if (index > 0) await press(page, 'Add stop');
    await fillIn(page.getByRole('group', { name: `Stop ${index + 1}` }), stop);
  }
  await press(page, 'Save route');
  await press(page, 'Create the return route');
  await expect(page.getByRole('listitem')).toContainText([
    /Main gate.*\+0 min/,
    /Fish Market.*\+18 min/,
    /Ferry Steps.*\+30 min/,
  ]);

  await takeStep('Add a vehicle');
  await submit(page, 'Add vehicle', { Plate: 'MH 01 4821', Seats: '24' });
  await takeStep('Add a driver');
  await submit(page, 'Add driver', {
    'Full name': 'Ravi Nair',
    'Work email': 'ravi@example.test',
  });
  await takeStep('Add a rider on a route');
  await submit(page, 'Add user', {
    'Full name': 'Mira Shah',
    'Work email': 'mira@example.test',
    Route: /To work/,
    'Home stop': /Fish Market/,
  });
  await takeStep('Add a timetable');
  for (const day of ['Sat', 'Sun'])
    await dialog.getByText(day, { exact: true }).click();
  await submit(page, 'Add timetable', {
    Route: /To work/,
    'Leaves at': '05:10',
    Driver: /Ravi Nair/,
    Vehicle: /MH 01 4821/,
  });
  await visit(page, 'Today');
  await expect(page.getByText('Buses running')).toBeVisible();
  await expect(checklist).toBeHidden();

  const phone = await server.openPhone();
  await signInByCode(phone, 'mira@example.test');
  await phone
    .getByRole('button', { name: 'Book', exact: true })
    .first()
    .click();
  const date = addDays(localDate(Date.now(), 'Asia/Kolkata'), 2);
  await phone
    .getByRole('tab', { name: formatDate(date, 'dddd D MMMM') })
    .click();
  await press(phone, `Book 05:10, ${formatDate(date)}`);
  await phone.getByRole('tab', { name: 'Home', exact: true }).click();
  await expect(phone.getByRole('button', { name: 'Next trip' })).toHaveText(
    /05:22.*Fish Market.*Under the clock/
  );
});

test('with a key, stops are placed and dragged through Google’s map', async () => {
  await createOrganisation('maps@example.test');
  const server = await start({ GOOGLE_MAPS_API_KEY: 'key-for-this-test' });
  const page = await server.openPortal(installGoogleMaps);
  await signInByCode(page, 'maps@example.test');
  await page.getByRole('link', { name: 'Add a route' }).click();

  const drawn = (wanted: string) =>
    page.evaluate(
      wanted =>
        [...window.drawn]
          .filter(({ kind }) => kind === wanted)
          .map(({ options }) => options),
      wanted
    );
  const fire = (kind: string, event: string, point: object) =>
    page.waitForFunction(
      ({ kind, event, point }) => {
        const listener = [...window.drawn].find(thing => thing.kind === kind)
          ?.listeners[event];
        listener?.({ latLng: { toJSON: () => point } });
        return listener;
      },
      { kind, event, point }
    );

  await page.getByLabel('Coordinates').fill('18.94, 72.83');
  await page.getByLabel('Stop name').fill('Ferry Steps');
  await expect
    .poll(() => drawn('map'))
    .toMatchObject([
      { bounds: { north: expect.closeTo(18.94), west: expect.closeTo(72.83) } },
    ]);

  const [dropped, clicked] = [
    { lat: 18.95, lng: 72.8 },
    { lat: 19, lng: 72.9 },
  ];
  await fire('map', 'click', clicked);
  await expect
    .poll(() => drawn('marker'))
    .toMatchObject([
      { title: 'Ferry Steps', draggable: true },
      { title: 'Stop 2', position: clicked },
    ]);
  await fire('marker', 'dragend', dropped);
  await expect(page.getByLabel('Coordinates')).toHaveValue('18.95, 72.8');
  await expect
    .poll(() => drawn('line'))
    .toMatchObject([{ path: [dropped, clicked] }]);

  const reply = await page.request.get(page.url());
  expect(reply.headers()['content-security-policy']).toContain(
    "frame-src 'self' https://*.google.com"
  );
  await page.evaluate(() => window.gm_authFailure());
  await expect(page.getByText('Google refused the map’s key')).toBeVisible();
  await expect(page.getByLabel('Coordinates')).toHaveValue('18.95, 72.8');
});
