// The driver's Today and trip screens, with and without signal.

import { screen } from '@testing-library/react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { tripsApi } from '@shiftline/shared/contracts/trips';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { serveRuns } from '../support/fakeRunRoutes';
import { refuse } from '../support/fakeServer';
import { berlin } from '../support/fakeSite';
import { createPhone, pass, tap } from '../support/phone';
import { driverPhone, shows, STARTED } from '../support/runningPhones';

const rider = (name: string) =>
  screen.getByRole('checkbox', { name: new RegExp(name) });

async function openTrip(phone = driverPhone('05:00')) {
  const amara = phone.addPassenger(phone.trip, 'Amara Okafor');
  phone.addPassenger(phone.trip, 'Jonas Weber');
  await phone.open();
  await tap(/Running now/);
  return { ...phone, amara };
}

test('Today lists the day and tomorrow, and says when Start opens', async () => {
  const { site, open } = driverPhone('04:10', { seatsLeft: 11 });
  site.addTrip('2027-01-12 14:15', { direction: 'to_home', seatsLeft: 9 });
  site.addTrip('2027-01-13 04:00');
  site.addTrip('2027-01-13 13:00');
  await open();

  for (const text of [
    'You can start from 04:30',
    '60',
    '15:00',
    'KT 4821 · 31 booked',
    'Tomorrow',
    '04:00',
  ])
    await shows(text);
  expect(screen.getByRole('button', { name: 'Start trip' })).toBeDisabled();
  expect(screen.queryByText('13:00')).toBeNull();
});

test('Today goes by the server’s date, whatever the phone’s', async () => {
  const { server, site, open } = driverPhone('04:50', {});
  const trip = site.addTrip('2027-01-22 05:00');
  server.aheadMs = 10 * DAY_MS;
  server.on(tripsApi.list, ({ query }) => ({
    items: query.to! >= trip.shiftDate ? [trip] : [],
  }));
  await open();
  await shows('Next · leaves in 10 min');
});

test('the open stop follows the bus, and going home lists who gets off', async () => {
  const phone = driverPhone('05:00', { ...STARTED, direction: 'to_home' });
  const dropOffStopId = phone.site.toHome.stops[2].id;
  phone.addPassenger(phone.trip, 'Luis Ortega', { dropOffStopId });
  await openTrip(phone);
  await shows('Boarding at Plant gate 2');

  await phone.moveBus(phone.trip, { reached: 3, standing: true });
  await shows('Getting off at Market Square');
  await shows(/At this stop now/);
  await shows('Luis Ortega');
  expect(screen.queryByText('Jonas Weber')).toBeNull();

  await tap(/Riverside depot/, 'radio');
  await shows('Jonas Weber');
});

test('a trip that left before midnight is still on Today after it', async () => {
  const { site, server, open } = createPhone({
    role: 'driver',
    at: '2027-01-13 00:05',
  });
  const startedAt = berlin('2027-01-12 23:50').toISOString();
  serveRuns(server, site);
  site.toWork.stops[3].offsetMin = 25;
  site.addTrip('2027-01-12 23:50', { status: 'started', startedAt });
  await open();

  await shows('Wednesday 13 January');
  await tap(/Running now/);
  await shows('Canal Bridge · 00:15');
});

test('without signal the open stop follows the phone’s own fixes', async () => {
  const phone = driverPhone('05:00');
  const [depot, millLane] = phone.site.toWork.stops;
  phone.addPassenger(phone.trip, 'Luis Ortega', { stopId: millLane.id });
  await openTrip(phone);
  phone.server.network = 'offline';

  await phone.driveTo(depot);
  await shows('Boarding at Riverside depot');
  await phone.driveTo({ lat: 52.009, lng: 10.004 }, 4);
  await shows('Next stop');
  await shows('Luis Ortega');
  await phone.driveTo(millLane, 4);
  await shows('At this stop now');
});

test('a rider who turns up at another stop is found in the whole list', async () => {
  const phone = driverPhone('05:00');
  const luis = phone.addPassenger(phone.trip, 'Luis Ortega', {
    stopId: phone.site.toWork.stops[3].id,
  });
  await openTrip(phone);
  expect(screen.queryByText('Luis Ortega')).toBeNull();

  await tap('Show all riders');
  await tap(/Luis Ortega/, 'checkbox');
  expect(luis.status).toBe('attended');
});

test('a scan is ticked within ten seconds even without the socket', async () => {
  const { amara, scanned } = await openTrip();
  Object.assign(amara, scanned());
  await pass(9000);
  expect(rider('Amara')).toBeChecked();
  expect(rider('Amara')).toBeDisabled();
  await shows('1 of 2 on board');
});

test('ticks and End wait out no signal and a restart, then go in order', async () => {
  const { server, trip, amara, quit, open, device } = await openTrip();
  server.network = 'offline';
  for (const name of [/Jonas/, /Amara/, /Jonas/]) await tap(name, 'checkbox');
  expect(rider('Amara')).toBeChecked();
  expect(rider('Amara')).toHaveTextContent(/Not sent yet/);
  expect(rider('Jonas')).not.toBeChecked();

  await tap('End trip');
  await shows(/^1 rider hasn’t checked in/);
  await tap('End trip now');
  await quit();
  await open();
  await shows(/4 changes are saved on this phone/);
  await shows('Completed');
  expect(device.location.watch).toHaveBeenCalledTimes(1);

  await pass(60_000);
  server.network = 'online';
  await pass(10_000);
  const ticks = server.callsTo(boardingApi.setAttendance);
  expect(ticks.map(({ body }) => body.onBoard)).toEqual([true, true, false]);
  expect(amara.checkedInAt).toMatch(/T04:00:0/);
  expect(trip.endedAt).toMatch(/T04:00:0/);
  expect(screen.queryByText(/saved on this phone/)).toBeNull();
});

test('a refused tick is taken back with the reason, and blocks nothing', async () => {
  const { server, trip } = await openTrip();
  server.on(boardingApi.setAttendance, () =>
    refuse(409, 'admin_decided', 'An admin has settled this')
  );
  await tap(/Amara/, 'checkbox');
  await shows('Amara Okafor: An admin has settled this');
  expect(rider('Amara')).not.toBeChecked();

  await tap('End trip');
  await tap('End trip now');
  expect(trip.status).toBe('completed');
});

test('refused ticks are listed, across a restart, until the driver clears them', async () => {
  const { server, quit, open } = await openTrip();
  server.on(boardingApi.setAttendance, () =>
    refuse(409, 'admin_decided', 'An admin has settled this')
  );
  for (const name of [/Amara/, /Jonas/]) await tap(name, 'checkbox');
  await quit();
  await open();
  await shows('Ticked Amara Okafor');
  expect(
    screen.getAllByText('Today · 05:00 · An admin has settled this')
  ).toHaveLength(2);

  await tap('Clear this list');
  expect(screen.queryByText(/didn’t count/)).toBeNull();
});

test('7 of 12 scan, and End names the 5 who didn’t', async () => {
  const phone = driverPhone('05:40');
  for (let seat = 0; seat < 10; seat++)
    phone.addPassenger(
      phone.trip,
      `Rider ${seat}`,
      seat < 7 ? phone.scanned() : {}
    );
  await openTrip(phone);
  await shows('7 of 12 on board');
  await tap('End trip');
  await shows(/^5 riders haven’t checked in/);
  await tap('End trip now');
  await shows('7 of 12 checked in');
  expect(screen.getAllByText('No-show')).toHaveLength(5);
  await tap('Back to Today');
  await shows('That’s all for today');
});

test('starting another trip offers to end the open one', async () => {
  const { site, trip, open, runningWatches } = driverPhone('06:00');
  const next = site.addTrip('2027-01-12 06:15', { direction: 'to_home' });
  await open();
  await tap(/06:15/);
  await tap('Start trip');
  await shows('Your 05:00 trip is still running');
  await tap('End it and start this trip');
  await screen.findByRole('button', { name: 'Show QR' });
  expect([trip.status, next.status]).toEqual(['completed', 'started']);
  expect(runningWatches()).toBe(1);
});

test('starting another trip midway makes no no-show of a rider who is still waiting', async () => {
  const { site, trip, open, server, moveBus, addPassenger } =
    driverPhone('05:05');
  addPassenger(trip, 'Mei Tanaka', { stopId: site.toWork.stops[2].id });
  site.addTrip('2027-01-12 05:20');
  await open();
  await moveBus(trip);
  await tap(/05:20/);
  await tap('Start trip');
  await tap('End it and start this trip');
  expect(server.callsTo(boardingApi.end)).toMatchObject([
    { body: { cutShort: true } },
  ]);
});

test('a reassigned trip shows its passengers no more', async () => {
  const { site, server } = await openTrip();
  site.trips.length = 0;
  await server.emit('trips:changed');
  await shows('This trip is no longer yours');
  expect(screen.queryByText('Amara Okafor')).toBeNull();
});
