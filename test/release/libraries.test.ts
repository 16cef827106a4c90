// What the app relies on in its native libraries, as they are installed.

import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { captured, inRoot } from './projectFiles';

const read = (...path: string[]) => readFileSync(inRoot(...path), 'utf8');
const androidSource = (library: string, file: string) =>
  read('node_modules', library, 'android/src/main/java/com', file);

test('the sign-in’s key is patched to need no screen lock', () => {
  expect(
    androidSource(
      'react-native-sensitive-info',
      'sensitiveinfo/internal/crypto/CryptoManager.kt'
    )
  ).toMatch(
    /if \(resolution\.requiresAuthentication .+\s+try \{\s+builder\.setUnlockedDeviceRequired/
  );
});

test('a line is patched to return to the map with its latest points', () => {
  expect(
    androidSource('react-native-maps', 'rnmaps/maps/MapPolyline.java')
  ).toContain('addPolyline(createPolylineOptions())');
});

test('no library compiles against an Android older than AndroidX allows', () => {
  const { dependencies } = JSON.parse(read('packages/mobile/package.json'));
  const tooOld = Object.keys(dependencies)
    .map(library => `node_modules/${library}/android/build.gradle`)
    .filter(file => existsSync(inRoot(file)))
    .filter(file =>
      captured(read(file), /compileSdk(?:Version)?[ =]+(\d+)/g).some(
        level => Number(level) < 34
      )
    );
  expect(tooOld).toEqual([]);
});

test('Android words switched-off location as the adapter expects', () => {
  const message = 'No location provider available.';
  expect(read('packages/mobile/src/device/location.ts')).toContain(message);
  expect(
    androidSource(
      '@react-native-community/geolocation',
      'reactnativecommunity/geolocation/AndroidLocationManager.java'
    )
  ).toContain(`emitError(PositionError.POSITION_UNAVAILABLE, "${message}")`);
});

test.each(['packages/mobile/index.js', 'dev/device/index.js'])(
  '%s loads the tray in a way that Metro can’t defer',
  entry => expect(read(entry)).toMatch(/^import '.+\/device\/tray';$/m)
);
