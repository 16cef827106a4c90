// Fakes the permission library and the native half of the geolocation library,
// with the quirks of their Objective-C and Java.

type Callback = (value?: unknown) => void;
type Access = 'undecided' | 'precise' | 'approximate' | 'denied';

const FAULTS = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const fault = (name: keyof typeof FAULTS) => ({
  ...FAULTS,
  code: FAULTS[name],
});

/** A fresh adapter, which leaves the app's own modules as they are. */
export function loadLocation(os: 'ios' | 'android', access: Access) {
  let loaded;
  jest.isolateModules(() => void (loaded = install(os, access)));
  return loaded;
}

const mockPermissions = {
  PERMISSIONS: {
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
    IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
  },
};
jest.mock('react-native-permissions', () => mockPermissions);

function install(os: 'ios' | 'android', access: Access) {
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = os;

  const reads = new Set<Callback>();
  let awaitingAnswer: Callback[] = [];

  const receiver = {
    isSwitchedOn: true,
    isObserving: false,
    prompts: 0,
    answer(given: Access) {
      access = given;
      awaitingAnswer.forEach(tell => tell());
      awaitingAnswer = [];
    },
    fix(coords = {}, timestamp = 1_800_000_000_000.25) {
      const position = {
        coords: {
          latitude: 52.5,
          longitude: 13.4,
          accuracy: 8,
          heading: 90,
          speed: 11,
          ...coords,
        },
        timestamp,
      };
      if (receiver.isObserving)
        DeviceEventEmitter.emit('geolocationDidChange', position);
      reads.forEach(succeed => succeed(position));
      reads.clear();
    },
  };

  const native = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    setConfiguration: jest.fn(),
    getCurrentPosition: jest.fn(
      ({ timeout }, succeed: Callback, fail: Callback) => {
        if (access === 'denied') return fail(fault('PERMISSION_DENIED'));
        if (os === 'ios') receiver.isObserving = false;
        reads.add(succeed);
        setTimeout(
          () => reads.delete(succeed) && fail(fault('TIMEOUT')),
          timeout
        );
      }
    ),
    startObserving: jest.fn(() => {
      receiver.isObserving = receiver.isSwitchedOn && access === 'precise';
      if (os === 'android' && !receiver.isSwitchedOn)
        setTimeout(() =>
          DeviceEventEmitter.emit('geolocationError', {
            ...fault('POSITION_UNAVAILABLE'),
            message: 'No location provider available.',
          })
        );
    }),
    stopObserving() {
      receiver.isObserving = false;
    },
  };
  NativeModules.RNCGeolocation = native;

  function prompt() {
    receiver.prompts++;
    return new Promise(answered => awaitingAnswer.push(answered));
  }
  function check(permission: string) {
    if (access === 'denied') return 'blocked';
    const isMissing =
      access === 'undecided' ||
      (access === 'approximate' && permission === 'fine');
    return isMissing ? 'denied' : 'granted';
  }
  async function checkLocationAccuracy() {
    if (os === 'android' || check('whenInUse') !== 'granted')
      throw new Error('cannot_check_location_accuracy');
    return access === 'precise' ? 'full' : 'reduced';
  }
  Object.assign(mockPermissions, {
    check,
    checkLocationAccuracy,
    requestMultiple: prompt,
    async request(permission: string) {
      if (access === 'undecided') await prompt();
      return check(permission);
    },
    async requestLocationAccuracy() {
      if ((await checkLocationAccuracy()) === 'reduced') await prompt();
      return checkLocationAccuracy();
    },
  });

  return { ...require('../../src/device/location'), receiver, native };
}
