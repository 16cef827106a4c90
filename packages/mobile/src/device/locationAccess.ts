// Permission to read the location while the app is in use. The geolocation
// library can't tell a permission that has lapsed from one that holds.

import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type { LocationAccuracy } from './types';

interface LocationAccess {
  /** Never prompts. */
  granted(): Promise<LocationAccuracy | 'denied'>;
  /** Shows the prompts that the system still allows. */
  prompt(needed: LocationAccuracy): Promise<void>;
}

const isGranted = async (permission: Permission) =>
  (await check(permission)) === 'granted';

const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

const android: LocationAccess = {
  async granted() {
    if (await isGranted(ACCESS_FINE_LOCATION)) return 'precise';
    return (await isGranted(ACCESS_COARSE_LOCATION)) ? 'approximate' : 'denied';
  },
  async prompt() {
    await requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  },
};

const ios: LocationAccess = {
  async granted() {
    if (!(await isGranted(LOCATION_WHEN_IN_USE))) return 'denied';
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'precise' : 'approximate';
  },
  async prompt(needed) {
    const answer = await request(LOCATION_WHEN_IN_USE);
    if (answer === 'granted' && needed === 'precise')
      await requestLocationAccuracy({ purposeKey: 'ShareBus' });
  },
};

const access = Platform.OS === 'android' ? android : ios;

export const grantedAccuracy = () =>
  access.granted().catch(() => 'denied' as const);

export async function requestAccuracy(
  needed: LocationAccuracy = 'approximate'
) {
  const isEnough = async () =>
    ['precise', needed].includes(await grantedAccuracy());
  if (await isEnough()) return true;
  // iOS rejects when it declines to show a prompt.
  return access.prompt(needed).then(isEnough, isEnough);
}
