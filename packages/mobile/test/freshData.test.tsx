import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { createPhone, openTab, pass } from './support/phone';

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
