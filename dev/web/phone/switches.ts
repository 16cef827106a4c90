// A phone's network, permissions and sensors, as the demo page and the tests
// set them. They outlast a reload.

import type { ColourScheme } from '@shiftline/shared/look/tokens';
import { createStore } from '../../../packages/mobile/src/services/store';
import { storageOf } from './storage';

/** `unasked` becomes `granted` when the app prompts. */
type Permission = 'granted' | 'denied' | 'unasked';

export interface Switches {
  /** `silent` says connected, but nothing answers. */
  network: 'online' | 'offline' | 'silent';
  inFront: boolean;
  /** Unset follows the browser. */
  appearance?: ColourScheme;
  /** `manual` repeats the last fix that it was given. */
  gps:
    | 'timetable'
    | 'fast'
    | 'parked'
    | 'lost'
    | 'approximate'
    | 'switched_off'
    | 'manual';
  /** `nearby` sees a picture held up to it, or the phone beside it. */
  camera: 'nearby' | 'webcam' | 'missing';
  locationPermission: Permission;
  cameraPermission: Permission;
  trayPermission: Permission;
  secureStoreFails: boolean;
  push: 'polling' | 'socket';
}

const DEFAULTS: Switches = {
  network: 'online',
  inFront: true,
  gps: 'timetable',
  camera: 'nearby',
  locationPermission: 'granted',
  cameraPermission: 'granted',
  trayPermission: 'granted',
  secureStoreFails: false,
  push: 'socket',
};

const storage = storageOf('system');

export const switches = createStore<Switches>({
  ...DEFAULTS,
  ...JSON.parse(storage.getItem('switches') ?? '{}'),
});

export function setSwitches(changes: Partial<Switches>): void {
  switches.set({ ...switches.get(), ...changes });
  storage.setItem('switches', JSON.stringify(switches.get()));
}

export function onSwitchChange(
  name: keyof Switches,
  listener: () => void
): () => void {
  let last = switches.get()[name];
  return switches.subscribe(() => {
    if (last === switches.get()[name]) return;
    last = switches.get()[name];
    listener();
  });
}
