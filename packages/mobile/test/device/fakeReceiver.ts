// Fakes the native half of the geolocation library, with the quirks of its
// Objective-C and Java. The library's own JavaScript runs on top.

type Callback = (value?: unknown) => void;
type Access = 'undecided' | 'precise' | 'approximate' | 'denied';

const FAULTS = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const fault = (name: keyof typeof FAULTS) => ({
  ...FAULTS,
  code: FAULTS[name],
});

export function loadLocation(os: 'ios' | 'android', access: Access) {
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    PermissionsAndroid,
    Platform,
  } = require('react-native');
  Platform.OS = os;

  const reads = new Set<Callback>();
  let awaitingAnswer: Callback[] = [];
  let hasManager = false;

  const receiver = {
    isSwitchedOn: true,
    isObserving: false,
    prompts: 0,
    answer(given: Access) {
      access = given;
      awaitingAnswer.forEach(tell => tell());
      awaitingAnswer = [];
    },
    fix(coords = {}) {
      const position = {
        coords: {
          latitude: 52.5,
          longitude: 13.4,
          accuracy: 8,
          heading: 90,
          speed: 11,
          ...coords,
        },
        timestamp: 1_800_000_000_000.25,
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
    requestAuthorization(granted: Callback, refused: Callback) {
      awaitingAnswer.push(() =>
        access === 'denied' ? refused(fault('PERMISSION_DENIED')) : granted()
      );
      if (access === 'undecided') receiver.prompts++;
      // iOS tells a new manager the status, and after that only changes.
      else if (!hasManager) receiver.answer(access);
      hasManager = true;
    },
    getCurrentPosition: jest.fn(
      ({ timeout }, succeed: Callback, fail: Callback) => {
        hasManager = true;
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
    }),
    stopObserving() {
      receiver.isObserving = false;
    },
  };
  NativeModules.RNCGeolocation = native;

  const holds = (permission: string) =>
    access === 'precise' ||
    (access === 'approximate' && permission.includes('COARSE'));
  PermissionsAndroid.check = async (permission: string) => holds(permission);
  PermissionsAndroid.requestMultiple = async (permissions: string[]) => {
    receiver.prompts++;
    await new Promise(answered => awaitingAnswer.push(answered));
    return Object.fromEntries(
      permissions.map(name => [name, holds(name) ? 'granted' : 'denied'])
    );
  };

  return { ...require('../../src/device/location'), receiver, native };
}
