// The entry point that `npm run dev:phone` serves to a debug build: the real
// phone, with the polling push channel.

import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../packages/mobile/App';
import { name } from '../../packages/mobile/app.json';
import { createNativeDevice } from '../../packages/mobile/src/device/nativeDevice';
// Android delivers a tap before any screen exists, and Metro defers a named
// import until its first use.
import '../../packages/mobile/src/device/tray';
import { createPollingPushChannel } from './pollingPushChannel';

function PollingShiftline(buildSettings) {
  const [device] = useState(() =>
    createNativeDevice(buildSettings, createPollingPushChannel)
  );
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => PollingShiftline);
