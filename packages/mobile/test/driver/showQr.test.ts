// Show QR: the rotating code, the stop's riders, walk-ons and leaving early.

import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { refuse } from '../support/fakeServer';
import { fillIn, pass, tap } from '../support/phone';
import { driverPhone, shows } from '../support/runningPhones';

const shownCode = () =>
  screen.queryByLabelText('Check-in code')?.props.children.props.value;
const issuedAt = () => JSON.parse(shownCode()).issuedAt;

async function showQr() {
  const phone = driverPhone('05:00');
  const luis = phone.addPassenger(phone.trip, 'Luis Ortega');
  phone.addPassenger(phone.trip, 'Amara Okafor');
  await phone.open();
  await tap('Show QR');
  return { ...phone, luis };
}

test('a new code comes every 60 s, with no blank moment', async () => {
  const { receiveFix } = await showQr();
  const first = issuedAt();
  const seen = new Set<number>();
  for (let seconds = 1; seconds <= 125; seconds++) {
    await pass(1000);
    seen.add(issuedAt() - first);
  }
  expect([...seen]).toEqual([0, 60, 120]);
  await receiveFix();
  expect(screen.getByText('New code in 55 s')).toBeOnTheScreen();
});

test('a code that can’t be renewed goes when it expires, and comes back', async () => {
  const { server } = await showQr();
  const code = shownCode();
  server.network = 'offline';
  await pass(118_000);
  expect(shownCode()).toBe(code);

  await pass(2000);
  expect(shownCode()).toBeUndefined();
  await tap('Stops and riders');
  expect(screen.getByRole('checkbox', { name: /Luis/ })).toBeOnTheScreen();

  await tap('Show QR');
  server.network = 'online';
  await pass(5100);
  expect(issuedAt()).toBeGreaterThan(JSON.parse(code).issuedAt + 120);
});

const expectRows = (...names: RegExp[]) => {
  const rows = screen.queryAllByRole('checkbox');
  expect(rows).toHaveLength(names.length);
  names.forEach((name, index) => expect(rows[index]).toHaveTextContent(name));
};

test('it names the stop and whoever just boarded, and no row moves until asked', async () => {
  const { server, trip, scanned, addPassenger } = await showQr();
  await shows('Riverside depot');
  await shows('Leave at 05:00 · 0 of 2 on board');
  await tap(/Amara/, 'checkbox');
  const passenger = addPassenger(trip, 'Aaron Late', scanned());
  await server.emit('trip:attendance', { tripId: trip.id, passenger });
  await shows('Aaron Late is on board');
  await pass(20_000);
  await shows('Leave at 05:00 · 2 of 3 on board');
  expectRows(/Amara/, /Luis/, /Aaron/);

  await tap('Hide ticked');
  expectRows(/Luis/);
});

test('a double tap ticks once, and a later tap unticks', async () => {
  const { luis } = await showQr();
  await tap(/Luis/, 'checkbox');
  await tap(/Luis/, 'checkbox');
  expect(luis.status).toBe('attended');
  await pass(1000);
  await tap(/Luis/, 'checkbox');
  expect(luis.status).toBe('booked');
});

test('two riders of one name can be told apart', async () => {
  const { server, trip, luis, addPassenger } = await showQr();
  luis.namesakeHint = 'lortega';
  const other = addPassenger(trip, luis.fullName, { namesakeHint: 'luis.o' });
  await server.emit('trips:changed');
  await tap(/luis\.o/, 'checkbox');
  expect([luis.status, other.status]).toEqual(['booked', 'attended']);
});

test('it says when location isn’t shared', async () => {
  const { server, receiveFix } = await showQr();
  await receiveFix();
  await shows('Sharing');
  server.network = 'offline';
  await pass(11_000);
  await shows('Not sharing');
  await tap('No signal');
  await shows(/riders see where the bus last was/);
});

test('no banner covers the code while it is on show', async () => {
  const { device } = await showQr();
  const [{ value: release }] = device.tray.holdBanners.mock.results;
  expect(release).not.toHaveBeenCalled();
  await tap('Stops and riders');
  expect(release).toHaveBeenCalled();
});

test('a broken-down bus isn’t early, and a new bus leads its driver to Take over', async () => {
  const { site, trip, server, addPassenger, moveBus } = await showQr();
  addPassenger(trip, 'Kaito Demir', { stopId: site.toWork.stops[1].id });
  await server.emit('trips:changed');
  await moveBus(trip, { reached: 2 });
  await shows(/You left Mill Lane early/);
  trip.problem = {
    kind: 'broken_down',
    minutes: null,
    reportedAt: trip.departAt,
  };
  await server.emit('trips:changed');
  await shows('Take back');
  expect(screen.queryByText(/early|Leave at/)).toBeNull();

  trip.sharing = 'awaits_take_over';
  await server.emit('trips:changed');
  await shows('Take over');
  expect(screen.queryByText('Take back')).toBeNull();
});

test('a driver who is early with a rider missing is warned, and again on leaving', async () => {
  const { site, trip, server, addPassenger, moveBus, device } = await showQr();
  addPassenger(trip, 'Kaito Demir', { stopId: site.toWork.stops[1].id });
  await server.emit('trips:changed');
  jest.setSystemTime(Date.now() + 5 * 60_000);
  await moveBus(trip, { reached: 2, standing: true });
  await pass(2000);
  await shows('4 min early · wait for 1 rider');

  await moveBus(trip, { reached: 2 });
  await shows(
    'You left Mill Lane early. 1 rider expects the bus there at 05:09.'
  );
  expect(device.haptics.buzz.mock.calls).toEqual([['warning']]);
  jest.setSystemTime(Date.now() + 3 * 60_000);
  await pass(6000);
  expect(screen.queryByText(/early/)).toBeNull();
});

async function withUnbooked(...names: string[]) {
  const phone = await showQr();
  const { server, trip } = phone;
  let riders = names.map(fullName => ({
    riderId: randomUUID(),
    fullName,
    namesakeHint: null,
    bookedRouteName: null,
    bookedDepartAt: null,
  }));
  function take(id: string) {
    const rider = riders.find(({ riderId }) => riderId === id)!;
    riders = riders.filter(other => other !== rider);
    return rider;
  }
  server.on(boardingApi.findRiders, ({ query }) => ({
    items: riders.filter(({ fullName }) => fullName.includes(query.name)),
  }));
  server.on(boardingApi.declineWalkOn, ({ params }) => take(params.riderId));
  server.on(boardingApi.letOn, ({ body }) =>
    phone.addPassenger(trip, take(body.riderId).fullName, {
      ...body,
      ...phone.scanned(),
    })
  );
  async function scanAll() {
    server.on(boardingApi.walkOns, () => ({ items: riders }));
    await server.emit('trips:changed');
    await pass(1000);
  }
  return { ...phone, scanAll };
}

test('Let on seats one walk-on, even when tapped twice, and Not now passes over the next', async () => {
  const { scanAll, server } = await withUnbooked('Jonas Weber', 'Ana Silva');
  await scanAll();
  await shows('Jonas Weber isn’t booked. Let on?');
  await shows('40 seats are free · 1 more waiting');
  await pass(1000);
  await tap('Let on');
  await tap('Let on');
  expect(server.callsTo(boardingApi.letOn)).toHaveLength(1);
  expect(screen.getByRole('checkbox', { name: /Jonas/ })).toBeChecked();

  await pass(1000);
  await tap('Not now');
  await pass(10_000);
  expect(screen.queryByText(/Ana Silva/)).toBeNull();
});

test('a refused Let on says why', async () => {
  const { scanAll, server } = await withUnbooked('Jonas Weber');
  await scanAll();
  await pass(1000);
  server.on(boardingApi.letOn, () => refuse(409, 'trip_full', 'Trip full'));
  await tap('Let on');
  await shows('Trip full');
});

test('a rider with a dead phone is found by name, unless walk-ons are off', async () => {
  const { site, server } = await withUnbooked('Jonas Weber', 'Ana Silva');
  await tap('Let someone on by name');
  await fillIn('Rider’s name', 'Sil');
  await tap('Let on Ana Silva');
  expect(screen.getByRole('checkbox', { name: /Ana/ })).toBeChecked();

  const { account } = site;
  account.organisation = { ...account.organisation, allowWalkOns: false };
  await server.emit('account:changed');
  await pass(50);
  expect(screen.queryByText('Let someone on by name')).toBeNull();
});
