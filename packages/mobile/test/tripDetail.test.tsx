// Booking, changing and cancelling on Trip detail.

import { screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { FooterBar } from '../src/components/FooterBar';
import { createPhone, pass, tap } from './support/phone';

const button = (name: string) => screen.getByRole('button', { name });

async function openNightShift() {
  const { open, site, server } = createPhone();
  const out = site.addTrip('2027-01-12 21:00');
  site.addTrip('2027-01-12 22:15', { direction: 'to_home' });
  const back = site.addTrip('2027-01-13 06:15', { direction: 'to_home' });
  await open();
  await tap('Book');
  await tap('Pickup 21:18');
  return { site, server, out, back };
}

test('the trip home is offered across midnight, and never ticked for the rider', async () => {
  const { site, out } = await openNightShift();

  expect(screen.getByRole('switch', { checked: false })).toHaveTextContent(
    /Wed 13 Jan, 06:15 from Plant gate 2/
  );
  await tap('Book');
  expect(site.bookings).toMatchObject([{ tripId: out.id }]);
});

test('Open in maps gives the walk to whichever stop is chosen', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  await openNightShift();
  await tap(/Mill Lane/, 'radio');
  await tap('Open in maps');

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining('destination=52.018%2C10.009&travelmode=walking')
  );
});

test.each([
  ['is full', '2027-01-13 03:30', { seatsLeft: 0 }],
  ['has closed', '2027-01-12 03:30', {}],
])('Open in maps is also on a trip that %s', async (_, departure, trip) => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
  const { open, site } = createPhone();
  site.addTrip(departure, trip);
  await open();
  await tap('Book');
  await tap('Pickup 03:48');
  await tap('Open in maps');

  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining('travelmode=walking')
  );
});

test('losing the trip to work books no trip home', async () => {
  const { site, out } = await openNightShift();
  await tap(/Add the trip home/, 'switch');
  out.seatsLeft = 0;
  await tap('Book 2 trips');

  expect(site.bookings).toEqual([]);
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  expect(screen.getByText('You would be 1st in line')).toBeVisible();
});

test('losing the trip home keeps the trip to work, and says so', async () => {
  const { site, out, back } = await openNightShift();
  await tap(/Add the trip home/, 'switch');
  back.seatsLeft = 0;
  await tap('Book 2 trips');

  expect(site.bookings).toMatchObject([{ tripId: out.id }]);
  expect(screen.getByText(/but not the trip home: Trip full/)).toBeVisible();
});

test('a full trip home leads to its waiting list, and back', async () => {
  const { server, back } = await openNightShift();
  back.seatsLeft = 0;
  await server.emit('trips:changed');
  await tap(/Add the trip home/);
  await tap('Join the waiting list');
  expect(screen.getByText('You are 1st in line')).toBeVisible();
  await tap('Back');
  expect(screen.getByRole('button', { name: 'Book' })).toBeVisible();
});

test('both ends of a trip home can change, also in a build without a map', async () => {
  const { open, site, device } = createPhone();
  device.MapView = null;
  const trip = site.addTrip('2027-01-12 14:15', { direction: 'to_home' });
  const booking = site.addBooking(trip);
  await open();
  await tap(/Next trip/);
  expect(screen.getByText(/has no map/)).toBeVisible();

  await tap('Mill Lane', 'radio');
  await tap('Pickup', 'tab');
  await tap('Canal Bridge', 'radio');
  await tap('Change stop');
  expect(booking).toMatchObject({
    status: 'booked',
    stopName: 'Canal Bridge',
    destinationName: 'Mill Lane',
  });
});

test('Cancel is disabled the moment the server’s clock passes the cut-off', async () => {
  const { open, site, server } = createPhone({ at: '2027-01-12 04:00' });
  server.aheadMs = 45 * MINUTE_MS - 5000;
  site.addBooking(site.addTrip('2027-01-12 05:00'));
  await open();
  await tap(/Next trip/);

  await pass(4000);
  expect(button('Cancel booking')).toBeEnabled();
  await pass(1000);
  expect(button('Cancel booking')).toBeDisabled();
  expect(screen.getByText(/Cancelling closes 15 minutes/)).toBeVisible();
});

test('a booked trip offers the trip home until Track bus takes its place', async () => {
  const { open, site, server } = createPhone({ at: '2027-01-12 04:20' });
  const trip = site.addTrip('2027-01-12 05:00');
  site.addTrip('2027-01-12 14:15', { direction: 'to_home' });
  site.addBooking(trip);
  server.on(trackingApi.progress, () => new Promise(() => {}));
  await open();
  await tap(/Next trip/);
  expect(button('Book the trip home')).toBeVisible();

  trip.status = 'started';
  await server.emit('trips:changed');
  await pass(50);
  expect(button('Track bus')).toBeVisible();
  expect(screen.queryByText('Add the trip home')).toBeNull();
});

test('a trip that is gone says so, and leads to the others', async () => {
  const { open, site } = createPhone();
  site.addTrip('2027-01-12 13:00');
  site.addTrip('2027-01-12 21:00');
  await open();
  await tap('Book');
  site.trips.pop();
  await pass(10_000);
  await tap('Pickup 21:18');
  expect(screen.getByText('This trip isn’t available')).toBeVisible();

  await tap('Find a trip');
  expect(screen.getByText('Pickup 13:18')).toBeVisible();
});

test.each([
  [1, 'in a footer', 1],
  [2, 'after the stops', 0],
])(
  'on a small phone with text at %d×, the buttons are %s',
  async (fontScale, _, footers) => {
    const window = { width: 360, height: 640, scale: 2, fontScale };
    const measure = jest.spyOn(Dimensions, 'get').mockReturnValue(window);
    const { site } = await openNightShift();
    measure.mockRestore();
    expect(screen.UNSAFE_queryAllByType(FooterBar)).toHaveLength(footers);
    await tap('Book');
    expect(site.bookings).toHaveLength(1);
  }
);

describe('a rider with no home stop', () => {
  async function openTrip(account = {}) {
    const phone = createPhone({ homeStopId: null, ...account });
    phone.site.addTrip('2027-01-13 05:00');
    await phone.open();
    await tap('Book');
    await tap('05:00');
    return phone;
  }
  const chosenStop = () => screen.findByRole('radio', { checked: true });

  test('starts at the stop nearest their home point', async () => {
    const { device } = await openTrip({ homeLat: 52.055, homeLng: 10.03 });

    expect(await chosenStop()).toHaveTextContent(/Canal Bridge/);
    expect(device.location.readOnce).not.toHaveBeenCalled();
  });

  test('is located once, and only on asking', async () => {
    const { location } = (await openTrip()).device;
    expect(location.requestPermission).not.toHaveBeenCalled();

    location.readOnce.mockResolvedValue({ lat: 52.017, lng: 10.01 });
    await tap('Use the stop nearest to me');
    expect(await chosenStop()).toHaveTextContent(/Mill Lane/);
    expect(location.readOnce).toHaveBeenCalledTimes(1);
    expect(location.watch).not.toHaveBeenCalled();
  });

  test('can book with location denied', async () => {
    const { device, site } = await openTrip();
    device.location.requestPermission.mockResolvedValue(false);
    await tap('Use the stop nearest to me');
    expect(screen.getByText(/Tap your stop in the list/)).toBeVisible();
    expect(button('Book')).toBeDisabled();

    await tap('Mill Lane', 'radio');
    await tap('Book');
    expect(site.bookings).toMatchObject([{ stopName: 'Mill Lane' }]);
  });
});
