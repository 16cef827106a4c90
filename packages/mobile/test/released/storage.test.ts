// What release 721e019 saved on a phone opens whole in today's app, offline.
// The fixture is what that app left in the keychain and AsyncStorage under Jest.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { authApi } from '@shiftline/shared/contracts/auth';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { serveRuns } from '../support/fakeRunRoutes';
import { createPhone, openTab, pass, tap } from '../support/phone';
import { shows, STARTED } from '../support/runningPhones';
import saved from './fixtures/storage.json';

async function openOffline({ secureStore, asyncStorage }, time: string) {
  const { user, refreshToken } = JSON.parse(secureStore.signIn);
  const phone = createPhone({
    id: user.id,
    role: user.role,
    at: `2027-01-12 ${time}`,
    signedIn: false,
  });
  for (const [key, value] of Object.entries(secureStore))
    phone.secrets.set(key, value);
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  phone.server.on(routesApi.get, () => phone.site.toWork);
  phone.server.network = 'offline';
  await phone.open();
  return { ...phone, refreshToken };
}

/** Gives the server the driver's trip, and returns what it then receives. */
async function reconnectDriver({ server, site }, ids) {
  site.toWork.id = ids.route;
  const trip = site.addTrip('2027-01-12 05:00', { ...STARTED, id: ids.trip });
  const { addPassenger } = serveRuns(server, site);
  addPassenger(trip, 'Amara Okafor', { bookingId: ids.amara });
  addPassenger(trip, 'Jonas Weber', { bookingId: ids.jonas });
  server.network = 'online';
  await pass(11_000);
  return {
    ticks: server
      .callsTo(boardingApi.setAttendance)
      .map(({ params, body }) => [params.bookingId, body.onBoard, body.at]),
    ends: server.callsTo(boardingApi.end).map(({ body }) => body.at),
  };
}

const WHEN_TAPPED = expect.stringMatching(/^2027-01-12T04:00:/);
const savedTicks = ({ amara, jonas }) => [
  [jonas, true, WHEN_TAPPED],
  [amara, true, WHEN_TAPPED],
  [jonas, false, WHEN_TAPPED],
];

test('a rider has Home, History, Profile and Trips', async () => {
  await openOffline(saved.rider, '04:00');
  await shows(/^Offline, updated 21:40/);
  await shows('Next trip · Today · To work');

  await openTab('History');
  await shows(/Checked in 05:19/);
  for (const total of ['Attended: 1', 'No-show: 1', 'Cancelled: 1'])
    expect(screen.getByLabelText(total)).toBeVisible();

  await openTab('Profile');
  await shows('Mei Tanaka');

  await openTab('Trips');
  await shows(/13:18/);
  await tap('Pickup 05:18');
  await shows('Pickup 05:18 at Market Square');
  await shows('Canal Bridge');
});

test('the saved sign-in is renewed when the signal returns', async () => {
  const { server, refreshToken } = await openOffline(saved.rider, '04:00');
  server.network = 'online';
  await pass(11_000);
  expect(server.callsTo(authApi.refresh)).toMatchObject([
    { body: { refreshToken } },
  ]);
  await shows('No upcoming trips');
});

test('a manager has the requests to review', async () => {
  await openOffline(saved.manager, '04:00');
  await openTab('Approvals');
  await shows('Jonas Weber');
});

test('a driver has the running trip, and its unsent ticks are sent', async () => {
  const { ids } = saved.driverMidTrip;
  const phone = await openOffline(saved.driverMidTrip, '05:03');
  await tap(/Running now/);
  await shows('2 of 3 on board');
  const amara = screen.getByRole('checkbox', { name: /Amara/ });
  expect(amara).toBeChecked();
  expect(amara).toHaveTextContent(/Not sent yet/);

  expect(await reconnectDriver(phone, ids)).toEqual({
    ticks: savedTicks(ids),
    ends: [],
  });
  expect(screen.queryByText(/Not sent yet/)).toBeNull();
});

test('a driver’s unsent End is sent after the ticks', async () => {
  const { ids } = saved.driverAfterEnd;
  const phone = await openOffline(saved.driverAfterEnd, '05:50');
  await shows(/4 changes are saved on this phone/);
  await shows('Completed');

  expect(await reconnectDriver(phone, ids)).toEqual({
    ticks: savedTicks(ids),
    ends: [WHEN_TAPPED],
  });
  expect(screen.queryByText(/saved on this phone|trip is over/)).toBeNull();
});
