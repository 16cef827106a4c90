// The device adapters as spies, with handles that simulate outside events.

import { act } from '@testing-library/react-native';
import { View } from 'react-native';
import type { Device, TimedNotice } from '../../src/device/types';

/** `listen` is what the app calls, and `send` what a test does. */
function channel() {
  const handlers = new Set<(value: unknown) => void>();
  return {
    handlers,
    listen(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    send: (value: unknown) =>
      act(async () => [...handlers].forEach(handler => handler(value))),
  };
}

/** Its props are at `screen.getByTestId(testID).props.given`. */
const viewNamed = (testID: string) => (given: object) => (
  <View testID={testID} {...{ given }} />
);

export function createFakeDevice() {
  const secrets = new Map<string, string>();
  const [readings, faults, holds, taps, messages, opens] = Array.from(
    { length: 6 },
    channel
  );

  const device = {
    serverUrl: 'https://shiftline.example.test',
    languages: ['en-GB'],
    MapView: viewNamed('map') as Device['MapView'],
    DateTimeDialog: viewNamed('date-time-dialog'),
    scanner: {
      View: viewNamed('scanner'),
      hasPermission: jest.fn(async () => true),
      requestPermission: jest.fn(async () => true),
    },
    secureStore: {
      read: jest.fn(async key => secrets.get(key) ?? null),
      write: jest.fn(async (key, value) => void secrets.set(key, value)),
      remove: jest.fn(async key => void secrets.delete(key)),
    },
    location: {
      requestPermission: jest.fn(async () => true),
      readOnce: jest.fn().mockResolvedValue('unavailable'),
      watch: jest.fn((onReading, onFault) => {
        const stops = [readings.listen(onReading), faults.listen(onFault)];
        return () => stops.forEach(stop => stop());
      }),
    },
    haptics: { buzz: jest.fn() },
    keepAwake: { hold: () => holds.listen(() => {}) },
    brightness: { raise: () => () => {} },
    tray: {
      requestPermission: jest.fn(async () => true),
      show: jest.fn(async () => true),
      holdBanners: jest.fn(() => jest.fn()),
      schedule: jest.fn(async (_: TimedNotice[]) => {}),
      dismiss: jest.fn(async () => {}),
      onTap: taps.listen,
    },
    createPushChannel: () => ({
      register: () => () => {},
      onMessage: messages.listen,
      onOpen: opens.listen,
    }),
  } satisfies Device;

  return {
    device,
    secrets,
    sendReading: readings.send,
    sendLocationFault: faults.send,
    runningWatches: () => readings.handlers.size,
    awakeHolds: () => holds.handlers.size,
    tapTray: taps.send,
    pushRecord: messages.send,
    openRecord: opens.send,
  };
}
