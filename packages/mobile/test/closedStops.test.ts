// What riders and drivers see of a stop that is closed for their trip.

import { screen } from '@testing-library/react-native';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { berlin } from './support/fakeSite';
import { createPhone, openTab, tap } from './support/phone';
import { driverPhone, givenTo, shows } from './support/runningPhones';

const closing = (stop: Stop, instead: Stop) => ({
  [stop.id]: {
    stopName: stop.name,
    replacementStopId: instead.id,
    replacementName: instead.name,
    meetingPoint: null,
    lat: null,
    lng: null,
    reason: 'Roadworks',
    fromDate: '2027-01-12',
    untilDate: '2027-01-15',
  },
});

test('a rider sees the replacement’s time and the reason, and asks for their usual stop', async () => {
  const { open, site } = createPhone();
  const [, mill, market] = site.toWork.stops;
  site.addTrip('2027-01-12 21:00', { closedStops: closing(market, mill) });
  await open();
  await tap('Book');
  await tap('Pickup 21:09');

  await shows(/Market Square is closed from .* \(Roadworks\)/);
  await shows('The bus stops at Mill Lane instead');
  expect(screen.queryByRole('radio', { name: /Market Square/ })).toBeNull();
  expect(
    givenTo('map').markers.filter(({ kind }) => kind === 'closed')
  ).toMatchObject([
    {
      name: 'Market Square: Closed',
      label: 'Closed',
      point: { lat: market.lat, lng: market.lng },
    },
  ]);
  await tap('Book');
  expect(site.bookings).toMatchObject([{ stopId: market.id }]);
});

test('Home says why the next trip leaves from another stop', async () => {
  const { open, site } = createPhone();
  const [, mill, market] = site.toWork.stops;
  const closedStops = closing(market, mill);
  site.addBooking(site.addTrip('2027-01-12 05:00', { closedStops }), {
    stopId: mill.id,
    usualStopId: market.id,
  });
  await open();
  await shows('Mill Lane');
  await shows('Market Square is closed');
});

test('once Home knows of a new stop and time, so does every screen without a signal', async () => {
  const { open, site, server } = createPhone();
  const [, mill, market] = site.toWork.stops;
  const trip = site.addTrip('2027-01-12 05:00');
  const booking = site.addBooking(trip);
  await open();
  trip.closedStops = closing(market, mill);
  trip.departAt = berlin('2027-01-12 04:45').toISOString();
  Object.assign(booking, site.seatFacts({ ...booking, stopId: mill.id }), {
    usualStopId: market.id,
  });
  await server.emit('trips:changed');
  await shows('04:54');

  server.network = 'offline';
  await tap(/Next trip/);
  await shows('Pickup 04:54 at Mill Lane');
  await tap('Back');
  await openTab('Trips');
  await shows('Pickup 04:54');
});

test('a driver whose first stop is closed gets the next one’s time', async () => {
  const phone = driverPhone('04:50', {});
  const [depot, mill] = phone.site.toWork.stops;
  phone.trip.closedStops = closing(depot, mill);
  await phone.open();
  await tap(/first stop Mill Lane at 05:09/);

  await shows('The bus stops at Mill Lane instead');
  expect(screen.queryByRole('radio', { name: /Riverside depot/ })).toBeNull();
  expect(screen.getByRole('radio', { name: /Mill Lane/ })).toBeOnTheScreen();
});

test('My week gives the replacement and its time', async () => {
  const { open, site } = createPhone();
  const [, , market, canal] = site.toWork.stops;
  site.addTrip('2027-01-13 05:00', { closedStops: closing(market, canal) });
  await open();
  await tap('Book');
  await tap('My week');
  expect(screen.getByLabelText(/^Change Wed/)).toHaveTextContent(
    /05:27Market Square is closedFrom Canal BridgeNo bus home$/
  );
});
