// The app with no network, or a server that doesn't answer.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { berlin } from './support/fakeSite';
import { createPhone, openTab, pass, tap } from './support/phone';

test('Friday’s sync is all there on Monday without a network, start after start', async () => {
  const { open, quit, site, server } = createPhone({ at: '2027-01-15 21:40' });
  site.addBooking(site.addTrip('2027-01-14 05:00', { status: 'completed' }), {
    status: 'attended',
    checkedInAt: berlin('2027-01-14 05:19').toISOString(),
  });
  site.addBooking(site.addTrip('2027-01-18 05:00'));
  await open();
  await quit();

  jest.setSystemTime(berlin('2027-01-18 04:30'));
  server.accessTokens.clear();
  server.network = 'offline';
  await open();
  await quit();
  await open();

  await screen.findByText('Offline, updated 21:40 on Fri 15 Jan');
  expect(screen.getByText('Next trip · Today · To work')).toBeVisible();
  await openTab('History');
  expect(screen.getByText(/Checked in 05:19/)).toBeVisible();
  await openTab('Trips');
  await tap('Pickup 05:18');
  expect(screen.getByText('Canal Bridge')).toBeVisible();
});

test.each([
  ['beyond the saved week', {}],
  ['on a route that isn’t the rider’s', { routeId: null, homeStopId: null }],
])('a booked trip %s opens without a network', async (_, account) => {
  const { open, quit, site, server } = createPhone(account);
  site.addBooking(site.addTrip('2027-01-25 05:00'));
  server.on(tripsApi.list, () => ({ items: [] }));
  await open();
  await quit();

  server.network = 'offline';
  await open();
  await tap(/Next trip/);
  expect(screen.getByText('Pickup 05:18 at Market Square')).toBeVisible();
  expect(screen.getByText('Canal Bridge')).toBeVisible();
  expect(screen.queryByText(/No connection|seats left/)).toBeNull();

  await tap('Cancel booking');
  await tap('Yes, cancel it');
  expect(screen.getByText('No connection')).toBeVisible();
});

test('an old copy claims nothing of a bus, drops a ride that is due to be over, and knows no later days', async () => {
  const { open, quit, site, server } = createPhone();
  site.addBooking(site.addTrip('2027-01-14 05:00'));
  site.addBooking(site.addTrip('2027-01-14 14:15', { direction: 'to_home' }));
  await open();
  await quit();

  jest.setSystemTime(berlin('2027-01-14 05:20'));
  server.network = 'offline';
  await open();
  await screen.findByText('No news of your bus');
  expect(screen.queryByText(/Hasn’t left|min late/)).toBeNull();

  jest.setSystemTime(berlin('2027-01-14 06:18'));
  await screen.findByText('Next trip · Today · To home');
  await openTab('Trips');
  expect(screen.getAllByText('No trips')).toHaveLength(5);
  expect(screen.getAllByText(/^Not loaded yet/)).toHaveLength(2);
});

test('a start waits for no server, and remembers how wrong the phone’s clock is', async () => {
  const { open, quit, site, server } = createPhone();
  server.aheadMs = DAY_MS;
  site.addBooking(site.addTrip('2027-01-13 05:00'));
  await open();
  await quit();

  server.network = 'silent';
  await open();
  expect(screen.getByText('Next trip · Today · To work')).toBeVisible();
});

test('old data gives its age while a silent server is waited for', async () => {
  const { open, quit, server } = createPhone();
  await open();
  await quit();

  jest.setSystemTime(berlin('2027-01-12 05:00'));
  server.network = 'silent';
  await open();
  expect(screen.queryByText(/updated/)).toBeNull();
  await pass(2500);
  expect(screen.getByText('Connecting, updated 03:00')).toBeVisible();
});

test('with nothing saved, Home says so and recovers by itself', async () => {
  const { open, server } = createPhone();
  server.network = 'offline';
  await open();
  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.queryByText('No upcoming trips')).toBeNull();

  server.network = 'online';
  await pass(11_000);
  expect(screen.getByText('No upcoming trips')).toBeVisible();
  expect(screen.queryByText(/^Offline/)).toBeNull();
});

test('saved data that breaks a screen is thrown away on Try again', async () => {
  const { open, quit, site, server } = createPhone();
  await open();
  await quit();
  const key = `cache:${site.account.id}`;
  const saved = await AsyncStorage.getItem(key);
  await AsyncStorage.setItem(key, saved!.replaceAll('"data":[]', '"data":{}'));
  const logged = jest.spyOn(console, 'error').mockImplementation();

  server.network = 'offline';
  await open();
  await screen.findByText('This didn’t load');
  logged.mockRestore();
  server.network = 'online';
  await tap('Try again');
  expect(await screen.findByText('No upcoming trips')).toBeVisible();
});

describe('a booking', () => {
  async function bookWhile(network) {
    const { open, site, server } = createPhone();
    site.addTrip('2027-01-13 05:00');
    await open();
    await tap('Book');
    server.network = network;
    await tap(/^Book 05:00/);
    return server;
  }

  test('that gets no answer fails at 15 s, and is never sent later', async () => {
    const server = await bookWhile('silent');
    await pass(14_000);
    expect(screen.getByLabelText(/^Book 05:00/)).toBeBusy();
    await pass(1000);
    expect(screen.getByText('No connection')).toBeVisible();

    server.network = 'online';
    await pass(30_000);
    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(server.callsTo(bookingsApi.create)).toEqual([]);
  });

  test('that was made but never answered appears once the list reloads', async () => {
    const server = await bookWhile('lossy');
    expect(screen.getByText('No connection')).toBeVisible();

    server.network = 'online';
    await pass(11_000);
    expect(screen.getByText('Booked')).toBeVisible();
    expect(server.callsTo(bookingsApi.create)).toHaveLength(1);
  });
});
