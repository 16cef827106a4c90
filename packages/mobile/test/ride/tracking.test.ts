// Following the bus: Live tracking, Home's card and the arrival alert.

import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';
import { meApi } from '@shiftline/shared/contracts/me';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { themes } from '../../src/theme/theme';
import { refuse } from '../support/fakeServer';
import { openTab, pass, tap } from '../support/phone';
import { givenTo, riderPhone, shows, STARTED } from '../support/runningPhones';

const { accent, accentFill, faint } = themes.light.colours;
const marker = (kind: string) =>
  givenTo('map').markers.find(each => each.kind === kind);

async function track(phone = riderPhone('05:10')) {
  await phone.open();
  await tap('Track bus');
  return phone;
}

test('a ride from before the start to its end', async () => {
  const phone = await track(riderPhone('05:10', {}));
  const { trip, booking, server, moveBus } = phone;
  await shows('Tracking starts when the driver departs');
  await shows('Scheduled at your stop for 05:18');

  Object.assign(trip, STARTED);
  await server.emit('trips:changed');
  await shows('The trip has started');
  expect(marker('bus')).toBeUndefined();

  await moveBus(trip, { lateMin: 4 });
  await shows('Arriving in 12 min');
  await shows('05:22 at Market Square · 4 min late');
  expect(marker('bus')).toMatchObject({ colour: accentFill, heading: 20 });
  expect(givenTo('map').lines.map(line => line.colour)).toEqual([
    faint,
    accent,
  ]);

  await moveBus(trip, { reached: 3, standing: true });
  await screen.findByRole('heading', { name: 'Your bus is here' });
  await moveBus(trip, { reached: 3 });
  await shows('Passed your stop');

  Object.assign(booking, phone.scanned());
  await server.emit('trip:attendance', { tripId: trip.id });
  await shows('35 min to go');
  await shows('05:45 at Plant gate 2 · On time');
  expect(marker('pin').name).toBe('Plant gate 2');

  await moveBus(trip, { reached: 5, standing: true });
  await shows('You’ve arrived');
  trip.status = 'completed';
  await server.emit('trips:changed');
  await shows('This trip has ended');
  expect(marker('bus')).toBeUndefined();
  expect(phone.device.location.watch).not.toHaveBeenCalled();
  expect(phone.device.location.readOnce).not.toHaveBeenCalled();
});

test('the marker greys after 60 s by the server’s clock, and recovers', async () => {
  const phone = riderPhone('04:10');
  phone.server.aheadMs = 3_600_000;
  const { trip, moveBus } = await track(phone);
  await moveBus(trip);
  await pass(59_000);
  expect(marker('bus').colour).toBe(accentFill);

  await pass(3000);
  await shows('Last seen 05:10');
  expect(marker('bus').colour).toBe(faint);
  expect(screen.queryByText(/On time|Arriving/)).toBeNull();

  await moveBus(trip, { reached: 2 });
  await shows('Arriving in 7 min');
});

test('without the socket it polls, but only while the app is in front', async () => {
  const { trip, moveBus, bus, server, setInFront } = await track();
  await moveBus(trip);
  bus.fix = { ...bus.fix!, lat: 52.007, lng: 10.02 };
  await pass(16_000);
  expect(marker('bus').point).toEqual({ lat: 52.007, lng: 10.02 });

  await setInFront(false);
  const reads = server.callsTo(trackingApi.progress).length;
  await pass(60_000);
  expect(server.callsTo(trackingApi.progress)).toHaveLength(reads);
});

test('the camera follows until the rider pans, and the pin gives directions', async () => {
  const { trip, moveBus } = await track();
  await moveBus(trip);
  await pass(50);
  await act(async () => givenTo('map').onUserPan());
  await moveBus(trip, { reached: 2 });
  await pass(50);
  expect(givenTo('map').focus).toBeNull();

  await tap('Follow the bus');
  expect(givenTo('map').focus).toEqual([
    marker('bus').point,
    marker('pin').point,
  ]);

  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  marker('pin').onPress();
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/52\.036%2C10\.018&travelmode=walking$/)
  );
});

test('one banner and one buzz at five minutes, on any screen and across a restart', async () => {
  const { open, quit, trip, moveBus, device } = riderPhone('05:13');
  await open();
  await openTab('History');
  await moveBus(trip, { lateMin: 2 });
  await pass(50);
  expect(device.haptics.buzz).not.toHaveBeenCalled();

  await moveBus(trip);
  await tap(/Your bus is 5 min away/);
  await shows('Arriving in 5 min');

  for (const lateMin of [3, 0]) {
    await moveBus(trip, { lateMin });
    await pass(1000);
  }
  expect(screen.queryByText(/Your bus is/)).toBeNull();

  await quit();
  await open();
  await shows('5 min away');
  expect(screen.queryByText(/Your bus is/)).toBeNull();
  expect(device.haptics.buzz).toHaveBeenCalledTimes(1);
});

test('the banner never covers the way back', async () => {
  const { open, trip, moveBus } = riderPhone('05:13');
  await open();
  await moveBus(trip);
  expect(await screen.findByText(/Your bus is/)).toBeOnTheScreen();
  const banner = () => screen.UNSAFE_getAllByProps({ role: 'alert' }).at(-1);
  expect(banner()).toHaveStyle({ left: 8 });
  await tap('Scan to board');
  expect(banner()).toHaveStyle({ left: 68 });
});

test('Live tracking gets the buzz and speaks for itself, with no banner', async () => {
  const { trip, moveBus, device } = await track(riderPhone('05:13'));
  await moveBus(trip);
  await shows('Arriving in 5 min');
  expect(device.haptics.buzz).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/Your bus is/)).toBeNull();

  await moveBus(trip, { reached: 3, standing: true });
  await pass(50);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your bus is here'
  );
});

test('a rider left behind is still told what to do once the bus has arrived', async () => {
  const { trip, moveBus } = await track(riderPhone('05:45'));
  await moveBus(trip, { reached: 5, standing: true });
  await shows('Passed your stop');
  await shows(/Missed it\? Ask for a later trip/);
});

test('on Home, a missed bus gives way to the next trip once it has arrived', async () => {
  const { open, site, trip, moveBus } = riderPhone('05:45');
  site.addBooking(site.addTrip('2027-01-12 14:15', { direction: 'to_home' }));
  await open();
  await moveBus(trip, { reached: 4 });
  await shows('Passed your stop');
  await moveBus(trip, { reached: 5, standing: true });
  await shows('Next trip · Today · To home');
});

test('a bus that is hours late stays on Home and on Scan, silent or not', async () => {
  const { open, site, trip, moveBus } = riderPhone('07:30');
  site.addBooking(
    site.addTrip('2027-01-12 14:15', { direction: 'to_home', plate: 'KT 9000' })
  );
  await open();
  await moveBus(trip, { lateMin: 150 });
  await shows('18 min away');
  await pass(62_000);
  await shows('Last seen 07:30');
  await tap('Scan to board');
  await shows(/KT.4821/);
  expect(screen.queryByText(/KT.9000/)).toBeNull();
});

test('a rider hears of a relief bus, with its plate and an estimate', async () => {
  const { open, trip, booking, bus, moveBus } = riderPhone('05:30');
  booking.plate = 'KT 9000';
  bus.relief = 'awaited';
  await open();
  await tap('Track bus');
  await shows('Another driver is taking over');
  bus.relief = 'on_its_way';
  await moveBus(trip, { lateMin: 24 });
  await shows('Relief bus in 12 min');
  await shows('KT 9000');
});

test('Home’s card is live, and keeps a late trip that nobody started', async () => {
  const { open, trip, moveBus } = riderPhone('05:10', {});
  await open();
  await shows('05:18');

  Object.assign(trip, STARTED);
  await moveBus(trip);
  await shows('8 min away');
  await pass(62_000);
  await shows('Last seen 05:10');
});

test('the meeting point shows even when the route won’t load', async () => {
  const phone = riderPhone('04:40', {});
  for (const read of [meApi.routes, routesApi.get])
    phone.server.on(read, () => refuse(503, 'unavailable', 'Try again'));
  await track(phone);
  await shows('Tracking starts when the driver departs');
  await shows(phone.booking.meetingPoint!);
});

test('a cancelled trip says so and leads to the others', async () => {
  const { trip, booking, server } = await track(riderPhone('04:40', {}));
  trip.status = booking.status = 'cancelled';
  await server.emit('trips:changed');
  await shows('This trip is cancelled');
  await tap('Find a trip');
  expect(screen.getByRole('heading', { name: 'Trips' })).toBeOnTheScreen();
});
