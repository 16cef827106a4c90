// How days are named around midnight, also in an app that stays open across it.

import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { serveRuns } from './support/fakeRunRoutes';
import { createPhone, openTab, pass, tap } from './support/phone';
import { shows } from './support/runningPhones';
import { SHIFTS, threeShiftPhone } from './support/threeShifts';

const shifts = [
  { ...SHIFTS[1], startTime: '16:00', endTime: '00:00' },
  { ...SHIFTS[2], startTime: '00:00', endTime: '08:00' },
];
const home = { direction: 'to_home' } as const;

test('a pickup just after midnight is tonight, and then today', async () => {
  const { open, site } = createPhone({ at: '2027-01-12 23:59' });
  site.addBooking(site.addTrip('2027-01-13 00:15', home));
  await open();
  expect(screen.root).toHaveTextContent(/Next trip · Tonight.*00:15/);
  expect(screen.root).not.toHaveTextContent(/tomorrow/i);

  await pass(MINUTE_MS + 1000);
  expect(screen.root).toHaveTextContent(
    /Wednesday 13 January.*Next trip · Today.*00:15/
  );
});

test('a shift from 00:00 is this shift once it has begun, and the next is tonight’s', async () => {
  const at = '2027-01-13 07:00';
  const { open, site } = threeShiftPhone({ at, days: [], shifts });
  site.addBooking(site.addTrip('2027-01-12 23:00', { status: 'completed' }), {
    status: 'attended',
  });
  site.addBooking(site.addTrip('2027-01-13 23:00'));
  site.addBooking(site.addTrip('2027-01-14 08:15', home));
  await open();
  expect(screen.root).toHaveTextContent(
    /This shiftNightNo way home.*TonightNightThu 08:15/
  );
});

test('Trips dates a pickup after midnight, and calls no late shift a night', async () => {
  const at = '2027-01-13 00:05';
  const { open, site } = threeShiftPhone({ at, days: [], shifts });
  site.addTrip('2027-01-13 23:50');
  site.addTrip('2027-01-14 00:15', home);
  await open();
  await openTab('Trips');
  expect(screen.getByText('Pickup Thu 00:08')).toBeVisible();

  await tap('To home', 'tab');
  expect(screen.getByText('Ends Wednesday’s shift')).toBeVisible();
});

test('a rider whose bus never left is told of the one just after midnight', async () => {
  const { open, site } = createPhone({ at: '2027-01-13 00:05' });
  site.addBooking(site.addTrip('2027-01-12 23:50'));
  site.addTrip('2027-01-13 00:20');
  await open();
  expect(await screen.findByText('Next bus: 00:38')).toBeVisible();
  expect(screen.queryByText('No later bus has a seat')).toBeNull();
});

test('a ride that runs past midnight isn’t yesterday’s', async () => {
  const { site, server, open } = createPhone({ at: '2027-01-13 00:10' });
  serveRuns(server, site);
  site.addBooking(
    site.addTrip('2027-01-12 23:50', {
      direction: 'to_home',
      status: 'started',
    })
  );
  await open();
  await shows(/^Next trip · Tonight/);
});
