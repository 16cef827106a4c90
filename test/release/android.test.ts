// The Android project, read as the build would read it.

import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import { palettes } from '@shiftline/shared/look/tokens';
import {
  buildSettingNames,
  captured,
  fontsIn,
  inMobile,
  inRoot,
  readMobile,
  themeFonts,
} from './projectFiles';

const MAIN = 'android/app/src/main';

type Element = Record<string, string>;

function parse(file: string) {
  const xml = readMobile(MAIN, file);
  expect(XMLValidator.validate(xml), file).toBe(true);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(xml);
}

const { manifest } = parse('AndroidManifest.xml');
const appGradle = readMobile('android/app/build.gradle');
const isRemoved = ({ node }: Element) => node === 'remove';
const namesOf = (elements: Element[]) =>
  elements.map(({ name }) => name!.replace('android.permission.', '')).sort();

test('it asks for location in the foreground only', () => {
  const permissions: Element[] = manifest['uses-permission'];
  expect(namesOf(permissions.filter(one => !isRemoved(one)))).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(namesOf(permissions.filter(isRemoved))).toEqual(
    expect.arrayContaining([
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'SCHEDULE_EXACT_ALARM',
    ])
  );
  expect(manifest.application.service.every(isRemoved)).toBe(true);
});

test('keys and plain HTTP are left to the build, and nothing is backed up', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    usesCleartextTraffic: '${usesCleartextTraffic}',
    'meta-data': {
      name: 'com.google.android.geo.API_KEY',
      value: '${mapsKey}',
    },
  });
  expect(captured(appGradle, /manifestPlaceholders\["(\w+)"]/g)).toEqual([
    'mapsKey',
  ]);
  expect(captured(appGradle, /signingConfigs\.(\w+)/g)).toEqual(['release']);
});

test('every resource that is named exists', () => {
  const files = readdirSync(inMobile(MAIN, 'res'), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => file.endsWith('.xml'))
    .map(file => `res/${file}`);
  const defined = files.flatMap(file => {
    const { resources } = parse(file);
    const [kind] = basename(dirname(file)).split('-');
    if (!resources) return `${kind}/${basename(file, '.xml')}`;
    return Object.entries<Element | Element[]>(resources).flatMap(
      ([tag, values]) => [values].flat().map(({ name }) => `${tag}/${name}`)
    );
  });
  const named = ['AndroidManifest.xml', ...files].flatMap(file =>
    captured(readMobile(MAIN, file), /@(\w+\/[\w.]+)/g)
  );
  const [trayIcon] = captured(
    readMobile('src/device/tray.ts'),
    /smallIcon: '(\w+)'/g
  );

  expect(named).toContain('mipmap/ic_launcher');
  expect(defined).toEqual(
    expect.arrayContaining([...named, `drawable/${trayIcon}`])
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)(
  'the %s launch screen has the theme’s colours',
  (scheme, folder) => {
    expect(parse(`res/${folder}/colors.xml`).resources.color).toEqual(
      expect.arrayContaining([
        { name: 'page', '#text': palettes[scheme].page },
        { name: 'accent', '#text': palettes[scheme].accent },
      ])
    );
  }
);

test('Gradle finds the hoisted modules', () => {
  const rootScripts =
    readMobile('android/settings.gradle') + readMobile('android/build.gradle');
  const paths = [
    ...captured(rootScripts, /"(\.\.\/[^"]+)"/g).map(path =>
      inMobile('android', path)
    ),
    ...captured(appGradle, /rootProject\.file\("(.+)"\)/g).map(path =>
      inMobile('android', path)
    ),
    ...captured(appGradle, /File\(modules, "([^"%]+)/g).map(path =>
      inRoot('node_modules', path)
    ),
  ];
  expect(paths).toContain(inRoot('node_modules/react-native'));
  expect(paths.filter(path => !existsSync(path))).toEqual([]);
});

test('the theme’s fonts are among the assets', () => {
  const [assets] = captured(appGradle, /assets\.srcDir\("(.+)"\)/g);
  expect(fontsIn(inMobile('android/app', assets!, 'fonts'))).toEqual(
    themeFonts()
  );
});

test('the activity starts the app by its name, with the build’s settings', () => {
  const activity = readMobile(MAIN, 'java/app/shiftline/MainActivity.kt');
  expect(activity).toContain(`"${JSON.parse(readMobile('app.json')).name}"`);
  expect(captured(activity, /put\w+\("(\w+)"/g)).toEqual(buildSettingNames());
  expect(new Set(captured(activity, /BuildConfig\.(\w+)/g))).toEqual(
    new Set(captured(appGradle, /buildConfigField "\w+", "(\w+)"/g))
  );
});
