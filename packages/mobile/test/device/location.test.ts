// The location adapter, over the library's JavaScript and a fake receiver.

import { loadLocation } from './fakeReceiver';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

async function watching(...phone: Parameters<typeof loadLocation>) {
  const loaded = loadLocation(...phone);
  const [onReading, onFault] = [jest.fn(), jest.fn()];
  const stop = loaded.location.watch(onReading, onFault);
  await pass(1);
  return { ...loaded, onReading, onFault, stop };
}

afterEach(() => jest.clearAllTimers());

describe.each(['ios', 'android'] as const)('on %s', os => {
  test('it never asks for "Always", and hears a bus that stands', async () => {
    const { native } = await watching(os, 'precise');
    expect(native.setConfiguration.mock.lastCall[0]).toMatchObject({
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      skipPermissionRequests: true,
    });
    expect(native.startObserving).toHaveBeenCalledWith({
      enableHighAccuracy: true,
      distanceFilter: 0,
    });
  });

  test.each([
    ['precise', true],
    ['denied', false],
  ] as const)(
    'the prompt waits for the answer: %s',
    async (answer, granted) => {
      const { location, receiver } = loadLocation(os, 'undecided');
      const asked = location.requestPermission();
      await pass(30_000);
      receiver.answer(answer);
      expect(await asked).toBe(granted);
    }
  );

  test('asking again is answered without a prompt', async () => {
    const { location, receiver } = loadLocation(os, 'precise');
    await location.requestPermission();
    const again = location.requestPermission();
    await pass(1);
    expect([await again, receiver.prompts]).toEqual([true, 0]);
  });

  test('a watch without permission says so, and does not prompt', async () => {
    const { onFault, receiver } = await watching(os, 'denied');
    expect(onFault.mock.calls).toEqual([['denied']]);
    expect(receiver.prompts).toBe(0);
  });

  test('unknown headings are null, and vague fixes are left out', async () => {
    const { receiver, onReading, onFault } = await watching(os, 'precise');
    receiver.fix();
    receiver.fix({ heading: -1, speed: -1 });
    receiver.fix({ heading: 0, speed: 0 });
    receiver.fix({ accuracy: 1400 });

    const place = { lat: 52.5, lng: 13.4, takenAt: 1_800_000_000_000 };
    expect(onReading.mock.calls.flat()).toEqual([
      { ...place, heading: 90, speed: 11 },
      { ...place, heading: null, speed: null },
      { ...place, heading: null, speed: 0 },
    ]);
    expect(onFault.mock.calls).toEqual([['unavailable']]);
  });

  test('a stopped watch stays stopped, even one that was still starting', async () => {
    const { location, receiver, native, stop } = await watching(os, 'precise');
    stop();
    location.watch(jest.fn(), jest.fn())();
    await pass(120_000);
    expect(receiver.isObserving).toBe(false);
    expect(native.startObserving).toHaveBeenCalledTimes(1);
  });

  test('one read tries the network, then satellites, and never watches', async () => {
    const { location, receiver, native } = loadLocation(os, 'precise');
    const read = location.readOnce();
    await pass(12_000);
    receiver.fix();
    expect(await read).toMatchObject({ lat: 52.5, lng: 13.4 });
    expect(
      native.getCurrentPosition.mock.calls.map(
        ([options]) => options.enableHighAccuracy
      )
    ).toEqual([false, true]);

    const hopeless = location.readOnce();
    await pass(20_000);
    expect(await hopeless).toBe('unavailable');
    expect(native.startObserving).not.toHaveBeenCalled();
  });
});

test('on iOS a watch comes back after a single read has ended it', async () => {
  const { location, receiver, onReading } = await watching('ios', 'precise');
  void location.readOnce();
  receiver.fix();
  expect(onReading).not.toHaveBeenCalled();
  await pass(21_000);
  receiver.fix();
  expect(onReading).toHaveBeenCalledTimes(1);
});

test('on iOS permission taken away in Settings is noticed', async () => {
  const { location, receiver } = loadLocation('ios', 'precise');
  await location.requestPermission();
  receiver.answer('denied');
  expect(await location.requestPermission()).toBe(false);
});

test('on Android a watch begins once location is switched on', async () => {
  const { location, receiver } = loadLocation('android', 'precise');
  receiver.isSwitchedOn = false;
  location.watch(jest.fn(), jest.fn());
  await pass(5000);
  receiver.isSwitchedOn = true;
  await pass(20_000);
  expect(receiver.isObserving).toBe(true);
});

test.each(['ios', 'android'] as const)(
  'on %s an approximate location serves a rider, and a driver is asked for more',
  async os => {
    const rider = loadLocation(os, 'approximate');
    expect(await rider.location.requestPermission()).toBe(true);
    expect(rider.receiver.prompts).toBe(0);

    const { location, receiver, onFault } = await watching(os, 'approximate');
    expect(onFault).toHaveBeenCalledWith('approximate');
    const asked = location.requestPermission('precise');
    await pass(1);
    receiver.answer('precise');
    expect([await asked, receiver.prompts]).toEqual([true, 1]);
  }
);
