// How socket events refresh what the app has loaded.

import { screen } from '@testing-library/react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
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
