// A full trip's waiting list, on Trip detail and Home.

import { screen } from '@testing-library/react-native';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { berlin } from './support/fakeSite';
import { createPhone, openTab, tap } from './support/phone';

async function openFullTrip(at?: string) {
  const phone = createPhone({ at });
  const { site, server } = phone;
  const full = site.addTrip('2027-01-13 05:00', { seatsLeft: 0, waiting: 1 });
  const next = site.addTrip('2027-01-13 05:20');
  site.addTrip('2027-01-13 13:00');
  await phone.open();
  await tap('Book');
  await tap('Pickup 05:18');
  const lastJoin = () => server.callsTo(waitlistApi.join).at(-1)?.body;
  return { ...phone, full, next, lastJoin };
}

test('going to work, the wait ends 8 hours before pickup unless the rider chooses', async () => {
  const { lastJoin } = await openFullTrip();
  expect(screen.getByText('You would be 2nd in line')).toBeVisible();
  await tap('Join the waiting list');
  expect(lastJoin()?.until).toBe(berlin('2027-01-12 21:18').toISOString());

  await tap(/If a seat frees up by 21:18 the day before/);
  await tap(/^Until 04:30/, 'radio');
  expect(lastJoin()?.until).toBeNull();
});

test.each([
  [/^Until 22:30/, berlin('2027-01-12 22:30').toISOString()],
  [/^Until 04:30/, null],
])('someone who joins later has to say how long: %s', async (answer, until) => {
  const { lastJoin } = await openFullTrip('2027-01-12 22:00');
  await tap('Join the waiting list');
  expect(lastJoin()).toBeUndefined();
  await tap(answer, 'radio');
  expect(lastJoin()?.until).toBe(until);
});

test('someone who joins just before booking closes waits until then', async () => {
  const { lastJoin } = await openFullTrip('2027-01-13 04:05');
  expect(screen.getByText(/^If a seat frees up by 04:30,/)).toBeVisible();
  await tap('Join the waiting list');
  expect(lastJoin()?.until).toBeNull();
});

test('Home shows a wait, which keeps its stop and is left only after a question', async () => {
  const { open, quit, server } = await openFullTrip();
  await tap(/Mill Lane/, 'radio');
  await tap('Join the waiting list');
  await quit();
  await open();
  await openTab('Home');
  expect(screen.queryByText('No upcoming trips')).toBeNull();
  await tap('2nd in line');
  expect(screen.getByRole('radio', { name: /Mill Lane/ })).toBeChecked();

  await tap('Stop waiting');
  expect(server.callsTo(waitlistApi.leave)).toEqual([]);
  await tap('Yes, stop waiting');
  expect(screen.getByText('You would be 2nd in line')).toBeVisible();
});

test('only a bus of the same shift is offered, and one tap books it', async () => {
  const { site, next } = await openFullTrip();
  expect(screen.getByText(/also gets you there/)).toHaveTextContent(/^05:38/);
  await tap(/^Book 05:38/);
  expect(site.bookings).toMatchObject([{ tripId: next.id }]);
  expect(screen.getByText(/you keep your seat on the 05:20/)).toBeVisible();
});

test('a seat that freed up meanwhile is offered to book', async () => {
  const { site, full } = await openFullTrip();
  full.seatsLeft = 1;
  await tap('Join the waiting list');
  await tap('Book');
  expect(site.bookings).toMatchObject([{ tripId: full.id }]);
});
