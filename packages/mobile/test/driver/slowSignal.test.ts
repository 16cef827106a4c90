// What a driver is told of their location while a position's reply is awaited.

import { screen } from '@testing-library/react-native';
import { pass } from '../support/phone';
import { driverPhone, shows } from '../support/runningPhones';

test('the receiver’s news shows at once, and no late outcome replaces it', async () => {
  const { open, server, receiveFix, sendLocationFault } = driverPhone('05:00');
  await open();
  await shows('Finding location');
  await sendLocationFault('unavailable');
  await shows(/no location fix/);

  server.network = 'silent';
  await receiveFix();
  expect(screen.queryByText(/no location fix/)).toBeNull();

  await sendLocationFault('switched_off');
  await pass(16_000);
  await shows(/^Location is switched off/);
});
