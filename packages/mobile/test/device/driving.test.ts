// A driver's whole app on the real location, storage, brightness and keep-awake
// adapters, over fakes of their libraries' native halves.

import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { brightness } from '../../src/device/brightness';
import { keepAwake } from '../../src/device/keepAwake';
import { secureStore } from '../../src/device/secureStore';
import { SIGN_IN_KEY } from '../../src/services/signInStorage';
import { openTab, pass, tap } from '../support/phone';
import { driverPhone, shows } from '../support/runningPhones';
import { loadLocation } from './fakeReceiver';

const USERS_LEVEL = 0.2;
const UNSAVED = /can’t save your sign/;

const mockScreen = { level: USERS_LEVEL, staysOn: false };
const mockKeystore = { items: new Map(), fails: false };

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockScreen.level,
  setBrightnessLevel: async level => void (mockScreen.level = level),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockScreen.staysOn = true),
  deactivateKeepAwake: () => (mockScreen.staysOn = false),
}));
jest.mock('react-native-nitro-modules', () => {
  async function items() {
    if (mockKeystore.fails) throw new Error('Keystore key generation failed');
    return mockKeystore.items;
  }
  return {
    getHybridObjectConstructor: () =>
      function SensitiveInfo() {
        return {
          setItem: async item => (await items()).set(item.key, item),
          getItem: async ({ key }) => (await items()).get(key) ?? null,
          deleteItem: async ({ key }) => (await items()).delete(key),
        };
      },
  };
});

async function phoneOn(...system: Parameters<typeof loadLocation>) {
  const phone = driverPhone('05:00');
  const { location, receiver } = loadLocation(...system);
  Object.assign(phone.device, { location, secureStore, brightness, keepAwake });
  mockKeystore.fails = false;
  await secureStore.write(SIGN_IN_KEY, phone.secrets.get(SIGN_IN_KEY)!);

  async function answer(access: string) {
    await act(async () => receiver.answer(access));
    await pass(50);
  }
  async function fix(speed = 0) {
    await act(async () => receiver.fix({ speed }, Date.now()));
    await pass(50);
  }
  async function failToSaveNextToken() {
    await fix();
    mockKeystore.fails = true;
    phone.server.accessTokens.clear();
    await pass(20_000);
  }
  return { ...phone, receiver, answer, fix, failToSaveNextToken };
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  test('"Allow once" that has lapsed is asked for again on return', async () => {
    const phone = await phoneOn(os, 'undecided');
    await phone.open();
    await phone.answer('precise');
    await phone.setInFront(false);
    await phone.answer('undecided');
    await phone.setInFront(true);
    expect(phone.receiver.prompts).toBe(2);

    await phone.answer('precise');
    await phone.fix();
    await shows('Sharing location');
  });

  test('an approximate location is named, not asked about again, and leads to Settings', async () => {
    jest.mocked(Linking.openSettings).mockClear();
    const phone = await phoneOn(os, 'approximate');
    await phone.open();
    await phone.answer('approximate');
    await phone.setInFront(false);
    await phone.setInFront(true);
    await pass(60_000);
    await shows(/Allow precise location/);
    expect(phone.receiver.prompts).toBe(1);

    await tap('Allow');
    await phone.answer('approximate');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('locking mid-trip lets go of the receiver and the screen, and unlocking resumes unasked', async () => {
    const phone = await phoneOn(os, 'precise');
    await phone.open();
    await tap('Show QR');
    expect(mockScreen).toEqual({ level: 1, staysOn: true });

    await phone.setInFront(false);
    expect(phone.receiver.isObserving).toBe(false);
    expect(mockScreen.level).toBe(USERS_LEVEL);

    await phone.setInFront(true);
    await phone.fix();
    await shows('Sharing');
    expect([mockScreen.level, phone.receiver.prompts]).toEqual([1, 0]);
  });
});

test('location that is switched off on Android is named, with its Settings page', async () => {
  const phone = await phoneOn('android', 'precise');
  phone.receiver.isSwitchedOn = false;
  await phone.open();
  await pass(60_000);
  await shows(/Location is switched off/);
  await tap('Open settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS'
  );
});

test('the code is bright at a stop, but not on the road or once closed', async () => {
  const phone = await phoneOn('ios', 'precise');
  await phone.open();
  await tap('Show QR');
  await phone.fix(11);
  expect(mockScreen.level).toBe(USERS_LEVEL);
  await phone.fix(0);
  await pass(10_000);
  expect(mockScreen.level).toBe(1);
  await tap('Close');
  expect(mockScreen.level).toBe(USERS_LEVEL);
});

test('ticks outlast a kill, and a launch with a store that can’t be read yet', async () => {
  const phone = await phoneOn('android', 'precise');
  const amara = phone.addPassenger(phone.trip, 'Amara Okafor');
  await phone.open();
  await tap(/Running now/);
  phone.server.network = 'offline';
  await tap(/Amara/, 'checkbox');
  await screen.unmountAsync();
  jest.clearAllTimers();

  mockKeystore.fails = true;
  phone.server.network = 'online';
  await phone.open();
  await shows(/couldn’t be read/);
  await phone.setInFront(false);
  mockKeystore.fails = false;
  await phone.setInFront(true);
  await pass(1000);
  expect(phone.server.callsTo(boardingApi.setAttendance)).toHaveLength(1);
  expect(amara.checkedInAt).toMatch(/T04:00:0/);
});

test('a store that keeps failing is admitted until it works, and sharing goes on', async () => {
  const phone = await phoneOn('android', 'precise');
  await phone.open();
  await phone.failToSaveNextToken();
  await shows(UNSAVED);
  await shows('Sharing location');

  mockKeystore.fails = false;
  await pass(5000);
  expect(screen.queryByText(UNSAVED)).toBeNull();
});

test('that warning stays closed', async () => {
  const phone = await phoneOn('android', 'precise');
  await phone.open();
  await phone.failToSaveNextToken();
  await tap('Close');
  await pass(20_000);
  await openTab('Profile');
  expect(screen.queryByText(UNSAVED)).toBeNull();
});

test('a sign-in that couldn’t be deleted is never read again', async () => {
  await phoneOn('android', 'precise');
  mockKeystore.fails = true;
  await expect(secureStore.remove(SIGN_IN_KEY)).rejects.toThrow();
  mockKeystore.fails = false;
  expect(await secureStore.read(SIGN_IN_KEY)).toBeNull();
});
