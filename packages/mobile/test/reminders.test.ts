// The pickup reminders that the app leaves with the phone.

import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { berlin } from './support/fakeSite';
import { openTab, pass, tap } from './support/phone';
import { riderPhone, shows } from './support/runningPhones';

async function remindAt30(phone = riderPhone('03:00', {})) {
  await phone.open();
  await openTab('Profile');
  await tap('Pickup reminder');
  await tap('30 min before', 'radio');
  const scheduled = () => phone.device.tray.schedule.mock.lastCall[0];
  return { ...phone, scheduled };
}

test('one gives the booked time and place, outlasts the app, and opens Live tracking', async () => {
  const phone = riderPhone('03:00', {});
  phone.server.aheadMs = 10 * MINUTE_MS;
  const { scheduled, open, quit, tapTray } = await remindAt30(phone);
  await quit();
  expect(scheduled()).toMatchObject([
    {
      at: berlin('2027-01-12 04:38').getTime(),
      title: 'Booked to work: pickup 05:18',
      body: 'Market Square\u00A0· Outside the pharmacy\nOpen Shiftline to check the live status.',
    },
  ]);

  await open();
  await tapTray(scheduled()[0].data);
  await shows('Tracking starts when the driver departs');
});

test('they follow a change and a cancellation, and end at sign-out', async () => {
  const { scheduled, site, server, booking, device } = await remindAt30();
  const [{ id }] = scheduled();
  Object.assign(booking, { status: 'cancelled', cancelCause: 'admin' });
  site.addBooking(site.addTrip('2027-01-12 13:00'));
  await server.emit('trips:changed');
  await pass(50);
  expect(scheduled()).toMatchObject([
    { title: 'Booked to work: pickup 13:18' },
  ]);
  expect(device.tray.dismiss).toHaveBeenCalledWith(id);

  await tap('Sign out');
  await tap('Yes, sign out');
  expect(scheduled()).toEqual([]);
});

test('with notifications off, choosing one says that it won’t show', async () => {
  const phone = riderPhone('03:00', {});
  phone.device.tray.requestPermission.mockResolvedValue(false);
  await remindAt30(phone);
  expect(screen.getByText(/no reminder will show/)).toBeVisible();
});
