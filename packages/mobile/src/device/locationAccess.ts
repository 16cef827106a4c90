// Permission to read the location while the app is in use.

import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

interface LocationAccess {
  request(): Promise<boolean>;
  /** Never prompts. */
  allowsWatching(): Promise<boolean>;
}

const PRECISE = 'android.permission.ACCESS_FINE_LOCATION';
const APPROXIMATE = 'android.permission.ACCESS_COARSE_LOCATION';

/** Approximate location is enough for a rider's pin, but not for a bus. */
function androidAccess(): LocationAccess {
  let needed: typeof PRECISE | typeof APPROXIMATE = APPROXIMATE;
  return {
    async request() {
      if (await PermissionsAndroid.check(needed)) return true;
      const answers = await PermissionsAndroid.requestMultiple([
        PRECISE,
        APPROXIMATE,
      ]);
      return answers[needed] === 'granted';
    },
    allowsWatching() {
      needed = PRECISE;
      return PermissionsAndroid.check(needed);
    },
  };
}

function iosAccess(): LocationAccess {
  let hasStarted = false;

  // The library has no permission check. A read fails at once if access is
  // denied, and otherwise this one times out before it gets a position.
  function isNotDenied() {
    hasStarted = true;
    return new Promise<boolean>(resolve =>
      Geolocation.getCurrentPosition(
        () => resolve(true),
        error => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: 1 }
      )
    );
  }

  return {
    request: () =>
      new Promise(resolve => {
        Geolocation.requestAuthorization(
          () => resolve(true),
          () => resolve(false)
        );
        // Once started, the library calls back only when the status changes.
        if (hasStarted) void isNotDenied().then(resolve);
        hasStarted = true;
      }),
    allowsWatching: isNotDenied,
  };
}

export const locationAccess =
  Platform.OS === 'android' ? androidAccess() : iosAccess();
