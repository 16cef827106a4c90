// What a rider sees, and can do, when the ride doesn't go to plan.

import { screen } from '@testing-library/react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { berlin } from '../support/fakeSite';
import { pass, tap } from '../support/phone';
import { riderPhone, shows, STARTED } from '../support/runningPhones';

const reportedAt = berlin('2027-01-12 04:50').toISOString();
const BROKEN = { problem: { kind: 'broken_down', minutes: null, reportedAt } };
const DELAYED = { problem: { kind: 'delayed', minutes: 20, reportedAt } };
const CUT_SHORT = { status: 'completed', cutShort: true };

const lacks = (text: string | RegExp) =>
  expect(screen.queryByText(text)).toBeNull();

test('a delay leads both screens before the start, beside the usual sentence', async () => {
  const { open, trip, moveBus } = riderPhone('04:55', DELAYED);
  await open();
  await shows('Delayed about 20 min');
  lacks(/arrives 05:45/);
  await tap('Track bus');
  await shows('The driver reported it at 04:50');
  await shows('Tracking starts when the driver departs');

  Object.assign(trip, STARTED);
  await moveBus(trip);
  await shows('Arriving in 23 min at the earliest');
  await shows('05:18 to about 05:38 at Market Square');
  await shows('from 05:18');
  lacks(/On time/);
  await moveBus(trip, { reached: 3, standing: true });
  await screen.findByRole('heading', { name: 'Your bus is here' });
  lacks(/Delayed/);
});

test('a reported delay and the estimate never contradict each other', async () => {
  const { open, trip, moveBus } = riderPhone('05:10', {
    ...STARTED,
    ...DELAYED,
  });
  await open();
  await moveBus(trip, { lateMin: 6 });
  await shows('14 min or more');
  await tap('Track bus');
  await shows('05:24 to about 05:38 at Market Square');
  lacks(/6 min late/);

  await moveBus(trip, { lateMin: 19 });
  await shows('Delayed about 20 min');
  await shows('Arriving in 27 min');
  await shows('05:37');

  await moveBus(trip, { lateMin: 35 });
  await shows('Your bus is delayed');
  await shows('35 min late');
  lacks(/about 20/);
});

test('a bus that hasn’t left says so from 2 minutes, and can be left from 10', async () => {
  const { open, booking } = riderPhone('05:01', {});
  await open();
  await shows('Booked');
  await pass(61_000);
  await shows('Hasn’t left yet');
  await tap('Track bus');
  await shows('2 min late · was due to leave at 05:00');
  await shows('Tracking starts when the driver departs');
  lacks('Give up my seat');

  jest.setSystemTime(berlin('2027-01-12 05:10'));
  await pass(1000);
  await tap('Give up my seat');
  await tap('Yes, cancel it');
  expect(booking.status).toBe('cancelled');
  await shows('No upcoming trips');
});

test('a breakdown ends the countdown, and Switch takes the next bus past its cut-off', async () => {
  const { open, site, trip, booking, server, moveBus } = riderPhone('05:10');
  const next = site.addTrip('2027-01-12 05:20', {
    plate: 'KT 77',
    seatsLeft: 16,
  });
  await open();
  await tap('Track bus');
  await moveBus(trip);
  await shows('Arriving in 8 min');

  Object.assign(trip, BROKEN);
  await moveBus(trip);
  await shows('Your bus can’t go on');
  lacks(/Arriving|05:18/);
  await server.emit('trips:changed');
  await shows('16 seats left');
  await tap('Switch to 05:38, Today');
  await tap('Yes, switch');

  expect(booking.tripId).toBe(next.id);
  await shows('Your seat is now on this bus, with pickup at 05:38.');
  await shows('KT 77');
  lacks('Undo');
});

test('a rider on board a broken-down bus is promised no arrival, and is offered the next', async () => {
  const { open, site, booking, scanned } = riderPhone('05:20', {
    ...STARTED,
    ...BROKEN,
  });
  Object.assign(booking, scanned(), { checkedInAt: booking.pickupAt });
  const next = site.addTrip('2027-01-12 05:20');
  await open();
  await tap('Track bus');
  await shows(/Follow the driver’s instructions/);
  lacks(/05:45|Give up my seat/);
  await tap('Switch to 05:38, Today');
  await tap('Yes, switch');
  expect(booking.tripId).toBe(next.id);
});

test('a rider who has been carried on is offered the next bus from where they are', async () => {
  const { open, site, trip, booking, scanned, moveBus } = riderPhone('05:35', {
    ...STARTED,
    ...BROKEN,
  });
  Object.assign(booking, scanned());
  const next = site.addTrip('2027-01-12 05:20', STARTED);
  await moveBus(trip, { reached: 4 });
  await open();
  await shows('From Canal Bridge');
  await tap('Switch to 05:47, Today');
  await tap('Yes, switch');
  expect(booking).toMatchObject({ tripId: next.id, stopName: 'Canal Bridge' });
});

test('Home gives no timetabled arrival for a bus that is late', async () => {
  const { open, trip, booking, scanned, server, moveBus } = riderPhone('05:10');
  await open();
  await moveBus(trip);
  await shows('pickup · arrives 05:45');
  await moveBus(trip, { lateMin: 12 });
  await shows('scheduled pickup');

  Object.assign(booking, scanned());
  await server.emit('trips:changed');
  await shows('pickup · arrives 05:57');
});

test('the pass that Live tracking shows goes when the tick is undone', async () => {
  const { open, server, booking, scanned } = riderPhone('05:20');
  Object.assign(booking, scanned());
  await open();
  await tap('Track bus');
  await tap('Show my check-in');
  Object.assign(booking, { status: 'booked', checkedInAt: null });
  await server.emit('trips:changed');
  await shows('Scan to board');
  lacks('You’re on board');
});

test('Live tracking follows a rider who was given a new seat on another bus', async () => {
  const { open, site, booking, server } = riderPhone('04:40', {});
  await open();
  await tap('Track bus');
  Object.assign(booking, { status: 'cancelled', cancelCause: 'request' });
  site.addBooking(site.addTrip('2027-01-12 06:00'));
  await server.emit('trips:changed');
  await shows('Your seat is now on this bus, with pickup at 06:18.');
});

test('a rider who was waiting for a trip that is cut short books the next', async () => {
  const { open, site, booking, server } = riderPhone('05:50', CUT_SHORT);
  Object.assign(booking, { status: 'cancelled', cancelCause: 'trip' });
  site.addTrip('2027-01-12 06:00');
  await open();
  await shows('Your 05:18 seat is released. This isn’t a no\u2011show.');
  await tap('Book 06:18, Today');
  expect(server.callsTo(bookingsApi.create)).toHaveLength(1);
  await shows('06:18');
  lacks('Your trip was cut short');
});

test('one who was on board is sent to the desk, and one who had cancelled is left alone', async () => {
  const { open, booking, server, scanned } = riderPhone('05:25', CUT_SHORT);
  Object.assign(booking, scanned());
  await open();
  await shows(/It ended before its last stop/);
  await shows('Call the transport desk');

  Object.assign(booking, { status: 'cancelled', cancelCause: 'rider' });
  await server.emit('trips:changed');
  await pass(50);
  lacks('Your trip was cut short');
});
