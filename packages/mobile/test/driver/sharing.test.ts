// When a driver's phone shares its location, and when it stops.

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { i18n } from '../../src/i18n/i18n';
import { berlin } from '../support/fakeSite';
import { openTab, pass, tap } from '../support/phone';
import { driverPhone, STARTED } from '../support/runningPhones';

type Phone = ReturnType<typeof driverPhone>;

const posts = ({ server }: Phone) =>
  server.callsTo(trackingApi.report).map(({ body }) => [body].flat());
const inUse = (phone: Phone) => ({
  watches: phone.runningWatches(),
  awake: phone.awakeHolds(),
});
const SHARING = { watches: 1, awake: 1 };
const STOPPED = { watches: 0, awake: 0 };

/** Jumps ahead without running every timer on the way. */
async function skip(ms: number) {
  jest.setSystemTime(Date.now() + ms);
  await pass(1000);
}

async function sharing(phone = driverPhone('05:00')) {
  await phone.open();
  await screen.findByText('Finding location');
  await phone.receiveFix();
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
  expect(inUse(phone)).toEqual(SHARING);
  return phone;
}

test('the watch starts with the trip, and runs on any screen', async () => {
  const phone = driverPhone('04:50', {});
  await phone.open();
  await screen.findByRole('button', { name: 'Start trip' });
  expect(phone.device.location.requestPermission).not.toHaveBeenCalled();
  expect(inUse(phone)).toEqual(STOPPED);

  await tap('Start trip');
  await tap('Back');
  await openTab('Profile');
  expect(inUse(phone)).toEqual(SHARING);
  expect(phone.device.location.watch).toHaveBeenCalledTimes(1);
});

const endings: Record<string, (phone: Phone) => Promise<unknown>> = {
  async 'End, even offline'({ server }) {
    server.network = 'offline';
    await tap(/Running now/);
    await tap('End trip');
    await tap('End trip now');
  },
  async 'auto-close, with no socket to tell of it'({ trip }) {
    trip.status = 'completed';
    await pass(10_000);
  },
  async 'auto-close, with no signal at all'({ server }) {
    server.network = 'offline';
    await skip(6 * 3_600_000);
  },
  async reassignment({ site, server }) {
    site.trips.length = 0;
    await server.emit('trips:changed');
  },
  async 'another phone’s tap, with no socket to tell of it'({ trip }) {
    trip.sharing = 'other_phone';
    await pass(10_000);
  },
  async 'sign-out'() {
    await openTab('Profile');
    await tap('Sign out');
    await tap('Yes, sign out');
  },
  'leaving the foreground': phone => phone.setInFront(false),
};

test.each(Object.keys(endings))('the watch stops on %s', async ending => {
  const phone = await sharing();
  await endings[ending](phone);
  await pass(50);
  expect(inUse(phone)).toEqual(STOPPED);

  const sent = posts(phone).length;
  phone.server.network = 'online';
  await phone.receiveFix(52.5);
  await pass(20_000);
  expect(posts(phone)).toHaveLength(sent);
});

test('it stops ten minutes after the last stop, and a restart leaves it off', async () => {
  const phone = await sharing();
  await phone.moveBus(phone.trip, { reached: 5, standing: true });
  expect(await screen.findByText('Last stop. End the trip?')).toBeOnTheScreen();
  await tap('Keep it running');
  await skip(595_000);
  expect(inUse(phone)).toEqual(SHARING);

  await pass(5000);
  expect(inUse(phone)).toEqual(STOPPED);
  expect(screen.getByText(/Sharing has stopped/)).toBeOnTheScreen();

  await phone.quit();
  phone.server.network = 'offline';
  await phone.open();
  await screen.findByText('Not sharing');
  expect(phone.device.location.watch).toHaveBeenCalledTimes(1);
});

test('it does so with no signal too, though the server never hears of the arrival', async () => {
  const phone = await sharing();
  phone.server.network = 'offline';
  for (const stop of phone.site.toWork.stops) await phone.driveTo(stop, 9);
  await tap('Keep it running');
  expect(inUse(phone)).toEqual(SHARING);
  await skip(600_000);
  expect(inUse(phone)).toEqual(STOPPED);

  await phone.quit();
  phone.server.network = 'online';
  await phone.open();
  await tap('Keep it running');
  expect(screen.getByText(/Sharing has stopped/)).toBeOnTheScreen();
  expect(phone.device.location.watch).toHaveBeenCalledTimes(1);
});

describe('with no fix at the last stop, where it is due at 05:45', () => {
  /** The bus leaves its last pickup 5 minutes late, at 05:32. */
  async function onLastLeg() {
    const phone = await sharing(driverPhone('05:32'));
    await phone.moveBus(phone.trip, { reached: 4 });
    return phone;
  }

  async function withRiderWaiting() {
    const phone = driverPhone('05:00');
    const stopId = phone.site.toWork.stops[2].id;
    phone.addPassenger(phone.trip, 'Amara Okafor', { stopId });
    return sharing(phone);
  }

  async function keepReporting(phone: Phone, minutes: number) {
    for (let gone = 0; gone < minutes; gone += 5)
      await phone.driveTo({ lat: 52.01, lng: 10 }, 5);
  }

  test.each([
    [22, SHARING],
    [24, STOPPED],
  ])(
    'a pause of %i minutes ends by itself only before 05:55',
    async (minutes, expected) => {
      const phone = await onLastLeg();
      await phone.setInFront(false);
      await skip(minutes * MINUTE_MS);
      await phone.setInFront(true);
      expect(inUse(phone)).toEqual(expected);
    }
  );

  test('an app left open stops half an hour after the bus should have arrived, until a tap', async () => {
    const phone = await onLastLeg();
    await keepReporting(phone, 45);
    expect(inUse(phone)).toEqual(SHARING);
    await keepReporting(phone, 5);
    expect(inUse(phone)).toEqual(STOPPED);

    await tap('Resume sharing');
    await keepReporting(phone, 25);
    expect(inUse(phone)).toEqual(SHARING);
    await keepReporting(phone, 5);
    expect(inUse(phone)).toEqual(STOPPED);
  });

  test('a phone that was locked on the way reads nothing at home', async () => {
    const phone = await sharing();
    await phone.setInFront(false);
    await skip(120 * MINUTE_MS);
    await phone.setInFront(true);
    expect(phone.device.location.watch).toHaveBeenCalledTimes(1);
  });

  test('a bus that is hours late stays on the map for those who wait', async () => {
    const phone = await withRiderWaiting();
    await phone.moveBus(phone.trip);
    await keepReporting(phone, 180);
    expect(inUse(phone)).toEqual(SHARING);
  });

  test.each(['signal', 'fix'])('so does one with no %s', async lack => {
    const phone = await withRiderWaiting();
    await phone.moveBus(phone.trip);
    if (lack === 'signal') {
      phone.server.network = 'offline';
      await keepReporting(phone, 150);
      phone.server.network = 'online';
    } else await skip(150 * MINUTE_MS);

    await phone.driveTo({ lat: 52.015, lng: 10 });
    expect(phone.bus.fix).toMatchObject({ lat: 52.015 });
  });

  test('after a long breakdown with the app closed, the driver can resume', async () => {
    const phone = await sharing();
    await phone.moveBus(phone.trip);
    await phone.quit();
    jest.setSystemTime(berlin('2027-01-12 07:30'));
    await phone.open();
    await screen.findByText(/still driving/);
    expect(phone.device.location.watch).toHaveBeenCalledTimes(1);

    await tap('Resume sharing');
    await phone.receiveFix(52.015);
    expect(phone.bus.fix).toMatchObject({ lat: 52.015 });
    expect(screen.queryByText(/still driving/)).toBeNull();

    await skip(4 * 60 * MINUTE_MS);
    expect(inUse(phone)).toEqual(STOPPED);
    expect(screen.queryByText('Resume sharing')).toBeNull();
  });

  test('a trip that starts hours late is shared', async () => {
    const startedAt = berlin('2027-01-12 08:00').toISOString();
    const phone = driverPhone('08:00', { ...STARTED, startedAt });
    await sharing(phone);
    expect(posts(phone)).toHaveLength(1);
  });
});

test('the notice on leaving is in the language chosen since signing in', async () => {
  const phone = await sharing();
  await act(() => i18n.changeLanguage('de'));
  await phone.setInFront(false);
  const [[notice]] = phone.device.tray.show.mock.calls;
  expect(notice.title).toBe('Standortfreigabe pausiert');
});

test('leaving posts a notice; coming back or restarting resumes', async () => {
  const phone = await sharing();
  const { tray } = phone.device;
  await phone.setInFront(false);
  const [[notice]] = tray.show.mock.calls;
  expect(notice.title).toBe('Location sharing is paused');

  tray.dismiss.mockClear();
  await phone.setInFront(true);
  expect(tray.dismiss).toHaveBeenCalledWith(notice.id);
  expect(inUse(phone)).toEqual(SHARING);

  await phone.quit();
  await sharing(phone);
});

test('a standing bus whose receiver reports every 20 s posts every 10 s', async () => {
  const phone = await sharing();
  for (let seconds = 10; seconds <= 180; seconds += 10) {
    await pass(10_000);
    if (seconds % 20 === 0) await phone.receiveFix();
    expect(posts(phone)).toHaveLength(1 + seconds / 10);
    expect(Date.now() - millis(phone.bus.fix!.recordedAt)).toBeLessThan(30_000);
  }
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
});

test('a lost fix is admitted, and the old one is never dated anew', async () => {
  const phone = await sharing();
  await pass(90_000);
  expect(screen.getByText('Not sharing')).toBeOnTheScreen();
  expect(screen.getByText(/no location fix/)).toBeOnTheScreen();
  expect(posts(phone)).toEqual(Array(5).fill(posts(phone)[0]));

  await phone.receiveFix();
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
});

test('fixes taken without signal follow in order, by the server’s clock', async () => {
  const phone = driverPhone('04:00');
  phone.server.aheadMs = 3_600_000;
  await sharing(phone);
  phone.server.network = 'offline';
  for (const lat of [52.001, 52.002, 52.003]) {
    await phone.receiveFix(lat);
    await pass(10_000);
  }
  expect(screen.getByText(/No signal/)).toBeOnTheScreen();

  phone.server.network = 'online';
  await pass(10_000);
  const backlog = posts(phone)[1];
  expect(backlog.map(({ lat }) => lat)).toEqual([52.001, 52.002, 52.003]);
  expect(backlog[2].recordedAt).toMatch(/^2027-01-12T04:00:2/);
});

test('satellite time is believed, and a reading from next year is not', async () => {
  const phone = driverPhone('04:00');
  phone.server.aheadMs = 3_600_000;
  await sharing(phone);
  await phone.receiveFix(52.001, phone.server.now());
  await phone.receiveFix(52.002, Date.parse('2028-01-12'));
  await pass(10_000);
  expect(phone.bus.fix).toMatchObject({
    lat: 52.001,
    recordedAt: expect.stringMatching(/^2027-01-12T04:00:0/),
  });
});

test('a trip that is taken away and given back is shared again', async () => {
  const phone = await sharing();
  phone.site.trips.length = 0;
  await pass(10_000);
  phone.site.trips.push(phone.trip);
  await phone.server.emit('trips:changed');
  await screen.findByText('Finding location');
  expect(inUse(phone)).toEqual(SHARING);
});

test('positions go on when the secure store throws', async () => {
  const phone = await sharing();
  const { read, write } = phone.device.secureStore;
  for (const call of [read, write])
    call.mockClear().mockRejectedValue(new Error('Locked'));
  phone.server.accessTokens.clear();
  await pass(20_000);

  expect(write).toHaveBeenCalled();
  expect(posts(phone)).toHaveLength(3);
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
});

test('denied location doesn’t block Start, and can be mended', async () => {
  const phone = driverPhone('04:50', {});
  phone.device.location.requestPermission.mockResolvedValue(false);
  await phone.open();
  await tap('Start trip');
  await phone.sendLocationFault('denied');
  expect(phone.trip.status).toBe('started');
  expect(screen.getByText('Not sharing')).toBeOnTheScreen();

  await tap('Allow');
  expect(Linking.openSettings).toHaveBeenCalled();
  await phone.setInFront(false);
  await phone.setInFront(true);
  await phone.receiveFix();
  expect(screen.getByText('Sharing location')).toBeOnTheScreen();
  expect(inUse(phone)).toEqual(SHARING);
});
