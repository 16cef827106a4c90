// Builds the Device of a real phone from the native adapters.

import { getLocales } from 'react-native-localize';
import type { BuildSettings } from '../config/buildSettings';
import { brightness } from './brightness';
import { DateTimeDialog } from './DateTimeDialog';
import { haptics } from './haptics';
import { keepAwake } from './keepAwake';
import { location } from './location';
import { GoogleMap } from './map/GoogleMap';
import { scanner } from './scanner';
import { secureStore } from './secureStore';
import { tray } from './tray';
import type { Device } from './types';

export const createNativeDevice = (
  { serverUrl, hasMapsKey }: BuildSettings,
  createPushChannel: Device['createPushChannel']
): Device => ({
  serverUrl: serverUrl.replace(/\/+$/, ''),
  languages: getLocales().map(({ languageTag }) => languageTag),
  // Google's map crashes the app when it is shown without a key.
  MapView: hasMapsKey ? GoogleMap : null,
  DateTimeDialog,
  scanner,
  secureStore,
  location,
  haptics,
  keepAwake,
  brightness,
  tray,
  createPushChannel,
});
