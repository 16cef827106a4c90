// Kinds and values that a newer server sends are shown, and break nothing.

import { screen } from '@testing-library/react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { createSocketPushChannel } from '../src/services/socketPushChannel';
import { createPhone, pass, tap } from './support/phone';

function phoneOnNewerServer(options = {}) {
  const phone = createPhone(options);
  phone.server.isNewer = true;
  phone.device.createPushChannel = createSocketPushChannel;
  return phone;
}

test.each([
  { kind: 'seat_offered', payload: { offerId: 7 } },
  { kind: 'announcement', payload: { parts: [] } },
])('$kind shows the server’s words in the tray and the inbox', async notice => {
  const { open, device, addNotice, tapTray } = phoneOnNewerServer();
  const words = { title: 'A seat is free', body: 'Take it by 04:30' };
  addNotice({ ...notice, ...words });
  await open();
  const [[shown]] = device.tray.show.mock.calls;
  expect(shown).toMatchObject(words);

  await tapTray(shown.data);
  await pass(50);
  expect(screen.getByText(words.title)).toBeVisible();
  expect(screen.getByText(words.body)).toBeVisible();
});

test('a rider’s unknown statuses are shown by name', async () => {
  const { open, site, addRequest } = phoneOnNewerServer();
  site.addBooking(site.addTrip('2027-01-05 05:00', { status: 'cut_short' }), {
    status: 'left_behind',
    cancelCause: 'weather',
  });
  site.addBooking(site.addTrip('2027-01-12 05:00', { status: 'on_hold' }));
  addRequest({ status: 'passed_on' });
  await open();

  await tap(/^Request extra trip/);
  expect(screen.getAllByText('Passed on')[0]).toBeVisible();
  for (const name of ['Back', /^Trips/, /^History/]) await tap(name);
  expect(screen.getByText('Left behind')).toBeVisible();
});

test('a driver’s trip of an unknown status opens', async () => {
  const { open, site, server } = phoneOnNewerServer({ role: 'driver' });
  server.on(boardingApi.passengers, () => ({ items: [] }));
  site.addTrip('2027-01-12 05:00', { status: 'on_hold' });
  await open();
  await tap(/On hold/);
  expect(screen.getByText(/^Market Square/)).toBeVisible();
});
