// The app's entry point. The native side passes in the build's settings.

import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createNativeDevice } from './src/device/nativeDevice';
// Android delivers a tap before any screen exists, and Metro defers a named
// import until its first use.
import './src/device/tray';
import { createSocketPushChannel } from './src/services/socketPushChannel';

function Shiftline(buildSettings) {
  const [device] = useState(() =>
    createNativeDevice(buildSettings, createSocketPushChannel)
  );
  return <App device={device} />;
}

AppRegistry.registerComponent(name, () => Shiftline);
