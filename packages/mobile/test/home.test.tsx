// Which trips a rider's Home shows, and what it says of them.

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { HOUR_MS } from '@shiftline/shared/rules/time';
import { openSockets } from './support/fakeSocket';
import { createPhone, pass, tap } from './support/phone';
import { threeShiftPhone } from './support/threeShifts';

const nextTrip = () => screen.findByRole('button', { name: /Next trip/ });

test('the next trip leads, and every booking has its time and meeting point', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { open, site } = createPhone();
  site.addBooking(site.addTrip('2027-01-12 14:15', { direction: 'to_home' }), {
    dropOffStopId: site.toHome.stops[2].id,
  });
  site.addBooking(site.addTrip('2027-01-13 05:00'));
  await open();

  expect(await nextTrip()).toHaveTextContent(
    /Today · To home.*Booked.*14:15.*arrives 14:42.*Plant gate 2.*Bay C/
  );
  expect(screen.getByText('KT 4821 · get off at Market Square')).toBeVisible();
  expect(screen.getByRole('button', { name: /Tomorrow/ })).toHaveTextContent(
    /05:18.*Market Square.*Outside the pharmacy/
  );

  await tap('Open in maps');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('destination=52.09%2C10.045&travelmode=walking')
  );
});

test('a trip that left before midnight stays, with its pickup on the new date', async () => {
  const { open, site } = createPhone({ at: '2027-01-13 00:05' });
  site.toWork.stops[3].offsetMin = 25;
  site.addBooking(site.addTrip('2027-01-12 23:50', { status: 'started' }), {
    stopId: site.toWork.stops[3].id,
  });
  await open();

  expect(screen.getByText('Wednesday 13 January')).toBeVisible();
  expect(await nextTrip()).toHaveTextContent(/Today.*00:15/);
});

test('a trip that nobody started gives way an hour after its end, by the server’s clock', async () => {
  const { open, site, server } = createPhone({ at: '2027-01-12 05:20' });
  site.addBooking(site.addTrip('2027-01-12 05:10'));
  await open();
  expect(await nextTrip()).toHaveTextContent(/10 min late.*05:28/);

  server.aheadMs = 2 * HOUR_MS;
  await server.emit('connect');
  expect(await screen.findByText('No upcoming trips')).toBeVisible();
});

test('a trip that is cancelled under the rider says so', async () => {
  const { open, site, server } = createPhone();
  const trip = site.addTrip('2027-01-12 14:15', { direction: 'to_home' });
  const booking = site.addBooking(trip);
  await open();

  trip.status = booking.status = 'cancelled';
  booking.cancelCause = 'trip';
  await server.emit('trips:changed');
  await screen.findByText('Today: your 14:15 trip home was cancelled.');
  await tap('Rebook');
  expect(screen.getByRole('tab', { name: 'To home' })).toBeSelected();
});

test('only a seat that was taken away, and not rebooked, is warned of', async () => {
  const { open, site } = createPhone();
  const addCancelled = (departure, status, cancelCause, more = {}) =>
    site.addBooking(site.addTrip(departure, { status }), {
      status: 'cancelled',
      cancelCause,
      ...more,
    });
  addCancelled('2027-01-12 05:00', 'cancelled', 'rider');
  addCancelled('2027-01-13 05:00', 'cancelled', 'trip', {
    createdAt: '2027-01-11T08:00:00Z',
  });
  addCancelled('2027-01-13 13:00', 'scheduled', 'rider');
  addCancelled('2027-01-14 05:00', 'scheduled', 'admin');
  await open();

  expect(screen.getByText(/cancelled/)).toHaveTextContent(
    'Thu 14 Jan: the transport admin cancelled your 05:18 seat to work.'
  );
});

test('at 02:00 a night worker reads their shift, their seats by night, and the night with no way home', async () => {
  const phone = threeShiftPhone({ at: '2027-01-19 02:00', days: [19, 20] });
  phone.bookShift(18, 'Night')[0].status = 'attended';
  phone.busesOf(18, 'Night')[0].status = 'completed';
  phone.bookShift(19, 'Night');
  phone.site.addBooking(phone.busesOf(20, 'Night')[0]);
  await phone.open();

  expect(screen.getByRole('heading', { name: 'Night shift' })).toBeVisible();
  expect(screen.root).toHaveTextContent(
    /UpcomingTonightNight21:18.*Wed 06:15.*TomorrowNight21:18.*pharmacyNo way home/
  );
  await tap('Choose a trip home for Wed 20 Jan');
  expect(screen.getByLabelText('Thursday 21 January')).toBeSelected();
});

test('every lost seat is named', async () => {
  const { open, bookShift } = threeShiftPhone({ days: [] });
  bookShift(19, 'Early', { status: 'cancelled', cancelCause: 'trip' });
  await open();
  expect(screen.getByText(/cancelled/)).toHaveTextContent(
    /05:18 trip to work was cancelled.*14:15 trip home was cancelled/s
  );
});

test('in the background the socket closes and nothing is polled', async () => {
  const { open, site, server, setInFront } = createPhone();
  await open();
  expect(openSockets.size).toBe(1);

  await setInFront(false);
  const reads = server.callsTo(bookingsApi.list).length;
  site.addBooking(site.addTrip('2027-01-13 05:00'));
  await pass(130_000);
  expect(openSockets.size).toBe(0);
  expect(server.callsTo(bookingsApi.list)).toHaveLength(reads);

  await setInFront(true);
  expect(await nextTrip()).toHaveTextContent(/05:18/);
  expect(openSockets.size).toBe(1);
});

test('while Home loads it shows no Book that could turn into My week', async () => {
  const { open, server } = createPhone();
  let reply;
  server.on(bookingsApi.list, () => new Promise(send => (reply = send)));
  await open();
  expect(screen.getByRole('button', { name: 'Scan to board' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();

  reply({ items: [] });
  await pass(100);
  for (const name of ['Book', 'My week'])
    expect(screen.getByRole('button', { name })).toBeVisible();
});
