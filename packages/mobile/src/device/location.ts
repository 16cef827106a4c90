// The phone's location, read only while the app is in use.

import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { grantedAccuracy, requestAccuracy } from './locationAccess';
import type { LocationFault, LocationReading, LocationSource } from './types';

const READ_TIMEOUT_MS = 10 * SECOND_MS;
const RESTART_AFTER_SILENCE_MS = 20 * SECOND_MS;
/** Rejects cell-tower readings, which can be several streets off. */
const WORST_ACCURACY_METRES = 200;
/** Slower than this a heading is noise, and Android reports it as north. */
const MOVING_METRES_A_SECOND = 1;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // With Play services, a watch that is stopped as it starts keeps running.
  locationProvider: 'android',
});

/** iOS gives -1 for what it doesn't know. */
const nullIfUnknown = (value: number | null) =>
  value !== null && value >= 0 ? value : null;

function readingOf({ coords, timestamp }: GeolocationResponse) {
  const speed = nullIfUnknown(coords.speed);
  const isMoving = speed !== null && speed >= MOVING_METRES_A_SECOND;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    heading: isMoving ? nullIfUnknown(coords.heading) : null,
    speed,
    takenAt: Math.round(timestamp),
  };
}

const faultOf = (error: GeolocationError): LocationFault =>
  error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable';

/** On Android only the message tells this from a receiver without a fix. */
const isSwitchedOff = ({ message }: GeolocationError) =>
  message === 'No location provider available.';

const read = (source: 'network' | 'satellites') =>
  new Promise<LocationReading | LocationFault>(resolve =>
    Geolocation.getCurrentPosition(
      position => resolve(readingOf(position)),
      error => resolve(faultOf(error)),
      {
        enableHighAccuracy: source === 'satellites',
        timeout: READ_TIMEOUT_MS,
        maximumAge: MINUTE_MS,
      }
    )
  );

export const location: LocationSource = {
  requestPermission: requestAccuracy,

  // Network first: a rider at home is indoors, where GPS often fails.
  async readOnce() {
    const result = await read('network');
    return result === 'unavailable' ? read('satellites') : result;
  },

  watch(onReading, onFault) {
    let isActive = true;
    let watchId: number | undefined;
    let restartTimer: ReturnType<typeof setTimeout> | undefined;

    function stop() {
      clearTimeout(restartTimer);
      if (watchId !== undefined) Geolocation.clearWatch(watchId);
      watchId = undefined;
    }

    // A watch can stop silently: on Android if location was off when it began,
    // and on iOS after any single read. So restart one that reports nothing.
    function scheduleRestart() {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(start, RESTART_AFTER_SILENCE_MS);
    }

    function handlePosition(position: GeolocationResponse) {
      scheduleRestart();
      if (position.coords.accuracy > WORST_ACCURACY_METRES)
        onFault('unavailable');
      else onReading(readingOf(position));
    }

    async function start() {
      stop();
      const granted = await grantedAccuracy();
      if (!isActive) return;
      scheduleRestart();
      if (granted !== 'precise') return onFault(granted);
      watchId = Geolocation.watchPosition(
        handlePosition,
        error =>
          onFault(isSwitchedOff(error) ? 'switched_off' : faultOf(error)),
        // By default a bus that waits would report nothing.
        { enableHighAccuracy: true, distanceFilter: 0 }
      );
    }

    void start();
    return () => {
      isActive = false;
      stop();
    };
  },
};
