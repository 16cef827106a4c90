// The native device and its smallest adapters.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as awake from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import { getItem } from 'react-native-sensitive-info';
import { createNativeDevice } from '../../src/device/nativeDevice';

jest.mock('../../src/device/brightness', () => ({}));
jest.mock('../../src/device/DateTimeDialog', () => ({}));
jest.mock('../../src/device/location', () => ({}));
jest.mock('../../src/device/map/GoogleMap', () => ({ GoogleMap: 'GoogleMap' }));
jest.mock('../../src/device/scanner', () => ({}));
jest.mock('../../src/device/tray', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-sensitive-info', () => {
  const items = new Map();
  return {
    setItem: async (
      key,
      value,
      { accessControl = 'secureEnclaveBiometry' } = {}
    ) => items.set(key, { key, value, metadata: { accessControl } }),
    async getItem(key) {
      const item = items.get(key) ?? null;
      if (item && item.metadata.accessControl !== 'none')
        throw new Error('Asked for a fingerprint');
      return item;
    },
    deleteItem: async key => items.delete(key),
  };
});

const serverUrl = 'https://shuttle.example.test';
const deviceWith = (settings = {}) =>
  createNativeDevice({ serverUrl, hasMapsKey: true, ...settings }, jest.fn());

test('a build without a Maps key has no map', () => {
  expect(deviceWith().MapView).toBe('GoogleMap');
  expect(deviceWith({ hasMapsKey: false }).MapView).toBeNull();
});

test('the server’s address may end in a slash', () => {
  expect(deviceWith({ serverUrl: `${serverUrl}/` }).serverUrl).toBe(serverUrl);
});

test('a secret is read back as text, with no prompt, until it is removed', async () => {
  const { secureStore } = deviceWith();
  await secureStore.write('signIn', 'token');
  expect(await secureStore.read('signIn')).toBe('token');
  await secureStore.remove('signIn');
  expect(await secureStore.read('signIn')).toBeNull();
});

test('a secret that outlived a reinstall is erased unread', async () => {
  const { secureStore } = deviceWith();
  await secureStore.write('signIn', 'token');
  await AsyncStorage.clear();
  expect(await secureStore.read('signIn')).toBeNull();
  expect(await getItem('signIn')).toBeNull();
});

test('storage that fails is not taken for a reinstall', async () => {
  const { secureStore } = deviceWith();
  await secureStore.write('signIn', 'token');
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Locked'));
  await expect(secureStore.read('signIn')).rejects.toThrow('Locked');
  expect(await secureStore.read('signIn')).toBe('token');
});

test('the screen stays on until the last hold is released', () => {
  const { keepAwake } = deviceWith();
  const [releaseTrip, releaseQr] = [keepAwake.hold(), keepAwake.hold()];
  expect(awake.activateKeepAwake).toHaveBeenCalled();
  releaseQr();
  releaseQr();
  expect(awake.deactivateKeepAwake).not.toHaveBeenCalled();
  releaseTrip();
  expect(awake.deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('a phone without a haptic engine still buzzes', () => {
  deviceWith().haptics.buzz('success');
  expect(trigger).toHaveBeenCalledWith('notificationSuccess', {
    enableVibrateFallback: true,
  });
});
