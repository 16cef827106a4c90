// How socket events refresh what the app has loaded.

import { screen } from '@testing-library/react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { createSocketPushChannel } from '../src/services/socketPushChannel';
import { openSockets } from './support/fakeSocket';
import { createPhone, openTab, pass, tap } from './support/phone';

test('an event reads again what is on screen, and the rest when it is opened or has aged', async () => {
  const { open, server } = createPhone();
  const reads = () => ({
    bookings: server.callsTo(bookingsApi.list).length,
    trips: server.callsTo(tripsApi.list).length,
    history: server.callsTo(bookingsApi.history).length,
  });
  await open();
  await server.emit('connect');
  await server.emit('trips:changed');
  expect(reads()).toEqual({ bookings: 3, trips: 1, history: 1 });
  expect(server.callsTo(meApi.routes)).toHaveLength(1);

  await openTab('History');
  expect(reads()).toMatchObject({ trips: 1, history: 2 });

  await pass(11 * MINUTE_MS);
  await server.emit('trips:changed');
  expect(reads().trips).toBe(2);
});

test('a trip opened straight after an event doesn’t stay as the list had it', async () => {
  const { open, server, site } = createPhone();
  const trip = site.addTrip('2027-01-13 05:00');
  site.addBooking(trip);
  await open();
  trip.status = 'cancelled';
  await server.emit('trips:changed');

  await tap(/Next trip/i);
  expect(await screen.findByText(/^This trip was cancelled/)).toBeVisible();
});

test('an event that overtakes the first read is not lost', async () => {
  const { open, server, site } = createPhone();
  let sendOldReply;
  server.on(bookingsApi.list, () => new Promise(send => (sendOldReply = send)));
  await open();
  site.addBooking(site.addTrip('2027-01-13 05:00'));
  server.on(bookingsApi.list, () => ({ items: site.bookings }));
  await server.emit('trips:changed');

  sendOldReply({ items: [] });
  await pass(100);
  expect(screen.getByText('05:18')).toBeVisible();
});

test('a change with its notice costs two requests, and a reconnection one', async () => {
  const { open, server, site, device, addNotice } = createPhone();
  device.createPushChannel = createSocketPushChannel;
  await open();
  await pass(20_000);

  site.addBooking(site.addTrip('2027-01-13 05:00'));
  const notice = addNotice({
    kind: 'announcement',
    payload: { message: 'See your trips', tripId: null },
  });
  server.requests.length = 0;
  for (const socket of openSockets) socket.emit('trips:changed', null);
  await pass(10);
  await server.emit('notifications:changed');
  await pass(1000);
  expect(server.requests).toEqual(['/reads', '/notifications/ack']);
  expect(notice.acknowledged).toBe(true);
  expect(screen.getByText('05:18')).toBeVisible();

  await pass(6000);
  server.requests.length = 0;
  await server.emit('connect');
  await pass(1000);
  expect(server.requests).toEqual(['/reads']);
});
