// The driver's rotating code.

import { screen } from '@testing-library/react-native';
import { pass, tap } from '../support/phone';
import { driverPhone } from '../support/runningPhones';

const shownCode = () =>
  screen.queryByLabelText('Check-in code')?.props.children.props.value;
const issuedAt = () => JSON.parse(shownCode()).issuedAt;

async function showQr() {
  const phone = driverPhone('05:00');
  const luis = phone.addPassenger(phone.trip, 'Luis Ortega');
  phone.addPassenger(phone.trip, 'Amara Okafor');
  await phone.open();
  await tap('Show QR');
  return { ...phone, luis };
}

test('a new code comes every 60 s, with no blank moment', async () => {
  await showQr();
  const first = issuedAt();
  const seen = new Set<number>();
  for (let seconds = 1; seconds <= 125; seconds++) {
    await pass(1000);
    seen.add(issuedAt() - first);
  }
  expect([...seen]).toEqual([0, 60, 120]);
  expect(screen.getByText('New code in 55 s')).toBeOnTheScreen();
});

test('a code that can’t be renewed goes when it expires, and comes back', async () => {
  const { server } = await showQr();
  const code = shownCode();
  server.network = 'offline';
  await pass(118_000);
  expect(shownCode()).toBe(code);

  await pass(2000);
  expect(shownCode()).toBeUndefined();
  await tap('Passenger list');
  expect(screen.getByRole('checkbox', { name: /Luis/ })).toBeOnTheScreen();

  await tap('Show QR');
  server.network = 'online';
  await pass(5100);
  expect(issuedAt()).toBeGreaterThan(JSON.parse(code).issuedAt + 120);
});

test('it names whoever just boarded, and counts', async () => {
  const { server, trip, luis, scanned } = await showQr();
  expect(screen.getByText('0/2')).toBeOnTheScreen();
  const passenger = Object.assign(luis, scanned());
  await server.emit('trip:attendance', { tripId: trip.id, passenger });
  await pass(50);
  for (const text of ['Luis Ortega', 'Checked in just now', '1/2'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});
