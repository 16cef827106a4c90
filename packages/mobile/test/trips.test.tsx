// The week's trips, and booking from the list.

import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { createPhone, openTab, tap } from './support/phone';
import { SHIFTS, threeShiftPhone } from './support/threeShifts';

const row = (pickup: string) =>
  screen.getByRole('button', { name: `Pickup ${pickup}` });

test('each trip shows the rider’s pickup, its seats, and what stands in the way', async () => {
  const { open, site } = createPhone();
  site.addTrip('2027-01-12 02:00');
  site.addTrip('2027-01-12 03:30');
  site.addTrip('2027-01-13 05:00', { seatsLeft: 0 });
  site.addTrip('2027-01-14 06:00', { status: 'cancelled' });
  site.addBooking(site.addTrip('2027-01-15 07:00', { seatsLeft: 1 }));
  site.addTrip('2027-01-19 08:00');
  await open();
  await openTab('Trips');

  expect(screen.queryByText('02:00')).toBeNull();
  expect(row('03:48')).toHaveTextContent(/Booking closed/);
  expect(row('05:18')).toHaveTextContent(/0 seats left.*Trip full/);
  expect(row('06:18')).toHaveTextContent(/Cancelled/);
  expect(row('06:18')).not.toHaveTextContent(/seats left/);
  expect(row('07:18')).toHaveTextContent(
    /1 seat left.*Booked.*From Market.*pharmacy/
  );
  expect(row('08:18')).toHaveTextContent(/Not open yet/);
  expect(screen.getAllByRole('tab', { name: /January/ })).toHaveLength(8);
  expect(screen.getByLabelText('Friday 15 January, booked')).toBeVisible();
});

test('a timetable reads the same on both sides of a clock change', async () => {
  const { open, site } = createPhone({ at: '2027-03-26 12:00' });
  site.addTrip('2027-03-27 05:10', { departAt: '2027-03-27T04:10:00Z' });
  site.addTrip('2027-03-28 05:10', { departAt: '2027-03-28T03:10:00Z' });
  await open();
  await tap('Book');

  expect(screen.getAllByText('05:10')).toHaveLength(2);
});

test('the morning trip home belongs to the night before', async () => {
  const { open, site } = createPhone();
  for (const time of ['06:15', '14:15', '22:15'])
    site.addTrip(`2027-01-12 ${time}`, { direction: 'to_home' });
  await open();
  await tap('Book');
  await tap('To home', 'tab');
  await tap(/^Book 06:15/);
  await tap(/^Book 22:15/);

  expect(
    screen.getByRole('button', { name: 'Drop-off 06:42' })
  ).toHaveTextContent(/^06:15Drop-off.*Ends Monday’s night shift/);
  expect(screen.getByLabelText(/^Switch to 14:15/)).toBeVisible();
  expect(site.bookings).toMatchObject([
    { stopName: 'Plant gate 2', destinationName: 'Market Square' },
    { stopName: 'Plant gate 2', destinationName: 'Market Square' },
  ]);
});

test('Switch keeps the stop, can be undone, and never risks the seat', async () => {
  const { open, site } = createPhone();
  const early = site.addTrip('2027-01-13 05:00');
  const late = site.addTrip('2027-01-13 13:00');
  const booking = site.addBooking(early, { stopId: site.toWork.stops[1].id });
  await open();
  await openTab('Trips');

  await tap(/^Switch to 13:00/);
  expect(booking).toMatchObject({ tripId: late.id, stopName: 'Mill Lane' });
  await tap('Undo');
  expect(booking.tripId).toBe(early.id);

  late.seatsLeft = 0;
  await tap(/^Switch to 13:00/);
  await screen.findByText('Trip full. You keep your seat on the 05:00.');
  expect(row('05:09')).toHaveTextContent(/Booked/);
  expect(row('13:09')).toHaveTextContent(/Trip full/);
});

test('a trip names its shift, and its plate where two buses leave together', async () => {
  const { open, site } = threeShiftPhone({ days: [18] });
  site.addTrip('2027-01-18 13:00', { plate: 'KT 77' });
  await open();
  await tap('Book');

  expect(row('05:18')).toHaveTextContent(
    /^05:00EarlyPickup 05:1840 seats left$/
  );
  await tap('Book 13:00, Mon 18 Jan, bus KT 77');
  expect(site.bookings).toMatchObject([{ plate: 'KT 77' }]);
  expect(screen.getByText('KT 4821')).toBeVisible();
});

test('a shift’s long name is shown whole', async () => {
  const name = 'Wochenendfrühschicht';
  const shifts = [{ ...SHIFTS[0], name }];
  await threeShiftPhone({ days: [18], shifts }).open();
  await tap('Book');

  expect(screen.getByText(name)).not.toHaveProp('numberOfLines');
});

test('a cancelled trip leads to the others of its day', async () => {
  const { open, site, server } = createPhone();
  const trip = site.addTrip('2027-01-15 14:15', { direction: 'to_home' });
  const booking = site.addBooking(trip);
  await open();
  await tap(/Next trip/);
  trip.status = booking.status = 'cancelled';
  await server.emit('trips:changed');
  await tap('Choose another trip');

  expect(screen.getByRole('tab', { name: 'To home' })).toBeSelected();
  expect(screen.getByLabelText('Friday 15 January')).toBeSelected();
});

test('with no home stop a trip home asks where to get off, until one is set', async () => {
  const { open, site } = createPhone({ homeStopId: null });
  site.addTrip('2027-01-13 14:15', { direction: 'to_home' });
  await open();
  await tap('Book');
  await tap('To home', 'tab');
  await tap(/^Book 14:15/);
  expect(
    screen.getByText(/^Tap the stop where you will get off/)
  ).toBeVisible();
  expect(site.bookings).toEqual([]);

  await tap('Back');
  await tap(/^Set your home stop/);
  await tap(/^Home stop/);
  await tap('Mill Lane', 'radio');
  await tap('Save');
  expect(screen.queryByText('Set your home stop')).toBeNull();
  await tap(/^Book 14:15/);
  expect(site.bookings).toMatchObject([{ destinationName: 'Mill Lane' }]);
});

test('a long meeting point is cut short in the toast, and whole in the list', async () => {
  const { open, site } = createPhone();
  site.toWork.stops[2].meetingPoint = `${'Past the bakery. '.repeat(10)}Wait there`;
  site.addTrip('2027-01-13 05:00');
  await open();
  await tap('Book');
  await tap(/^Book 05:00/);

  expect(
    screen.getByText(/^Booked\. Tomorrow.*Market Square.*…$/)
  ).toBeVisible();
  expect(row('05:18')).toHaveTextContent(/Wait there$/);
});

test('without a route, Trips points the rider to their admin', async () => {
  await createPhone({ routeId: null, homeStopId: null }).open();
  await tap('Book');

  expect(screen.getByText(/transport admin, Petra Lindqvist/)).toBeVisible();
});

// From 17 ms on, Android drops events and sends no last one. A browser does.
test('the header and the day strip hear where scrolling ends', async () => {
  const { open, site } = createPhone();
  site.addTrip('2027-01-12 05:00');
  await open();
  await tap('Book');
  const throttles = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.scrollEventThrottle ?? 0);
  expect(Math.max(...throttles)).toBeLessThan(17);
});

test('large text doubles in the list, but not in the header above it', async () => {
  const { open, site } = createPhone();
  site.addTrip('2027-01-13 05:00');
  await open();
  await tap('Book');
  const limitOf = text => screen.getByText(text).props.maxFontSizeMultiplier;

  expect(limitOf('Pickup 05:18')).toBe(2);
  expect(limitOf('North line · Market Square')).toBe(1.4);
  expect(screen.getByRole('heading', { name: 'Trips' })).toHaveProp(
    'maxFontSizeMultiplier',
    1.15
  );
});
