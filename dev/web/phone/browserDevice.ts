// The phone that the app is handed in a browser.

import type { Device } from '../../../packages/mobile/src/device/types';
import { createSocketPushChannel } from '../../../packages/mobile/src/services/socketPushChannel';
import { createPollingPushChannel } from '../../device/pollingPushChannel';
import { TownMap } from '../map/TownMap';
import { CameraView } from './CameraView';
import { DateTimeDialog } from './DateTimeDialog';
import { gps, signedInApi } from './gps';
import { storageOf } from './storage';
import { switches } from './switches';
import { tray } from './tray';
import { requestPermission, isAllowed, usage } from './usage';

function keychain() {
  if (switches.get().secureStoreFails) throw new Error('The phone is locked');
  return storageOf('secure');
}

export const browserDevice: Device = {
  serverUrl: location.origin,
  languages: navigator.languages,
  MapView: TownMap,
  DateTimeDialog,
  location: gps,
  tray,
  scanner: {
    View: CameraView,
    hasPermission: async () => isAllowed('camera'),
    requestPermission: () => requestPermission('camera'),
  },
  secureStore: {
    read: async key => keychain().getItem(key),
    write: async (key, value) => keychain().setItem(key, value),
    remove: async key => keychain().removeItem(key),
  },
  haptics: {
    buzz(kind) {
      usage.buzzes.push(kind);
      frameElement
        ?.closest('.handset')
        ?.animate(
          { translate: ['0', '-3px', '3px', '0'] },
          { duration: 90, iterations: 2 }
        );
    },
  },
  keepAwake: {
    hold() {
      usage.awakeHolds++;
      return () => void usage.awakeHolds--;
    },
  },
  brightness: {
    raise() {
      usage.brightnessHolds++;
      return () => void usage.brightnessHolds--;
    },
  },
  createPushChannel(parts) {
    signedInApi.set(parts.api);
    return switches.get().push === 'socket'
      ? createSocketPushChannel(parts)
      : createPollingPushChannel(parts);
  },
};
