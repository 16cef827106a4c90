// The iOS project, read as Xcode would read it.

import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LANGUAGE_CODES } from '@shiftline/shared/words/languages';
import { parse } from 'plist';
import { expect, test } from 'vitest';
import xcode from 'xcode';
import {
  buildSettingNames,
  captured,
  inMobile,
  readMobile,
  themeFonts,
} from './projectFiles';

const APP = 'ios/Shiftline';
const CATALOGUE = `${APP}/Images.xcassets`;
const PROJECT = 'ios/Shiftline.xcodeproj/project.pbxproj';

type Reference = { value: string };

const info = parse(readMobile(APP, 'Info.plist'));
const project = xcode.project(inMobile(PROJECT)).parseSync();
const { objects } = project.hash.project;

/** The path of each of our own files under a group, by its id. */
function pathsUnder(id: string, folder: string): [string, string][] {
  const item =
    objects.PBXGroup[id] ??
    objects.PBXVariantGroup[id] ??
    objects.PBXFileReference[id];
  if (item.sourceTree !== '"<group>"' || item.path === 'Pods') return [];
  const path = join(folder, item.path?.replaceAll('"', '') ?? '');
  return (
    item.children?.flatMap(({ value }: Reference) =>
      pathsUnder(value, path)
    ) ?? [[id, path]]
  );
}
const paths = new Map(
  pathsUnder(project.getFirstProject().firstProject.mainGroup, inMobile('ios'))
);

function filesBuiltAs(phase: 'Sources' | 'Resources'): string[] {
  const [{ files }] = Object.values(objects[`PBX${phase}BuildPhase`]);
  return files
    .map(({ value }: Reference) => objects.PBXBuildFile[value].fileRef)
    .map(id => objects.PBXVariantGroup[id]?.name ?? basename(paths.get(id)!))
    .sort();
}

test('it asks for location only while in use, and has no background mode', () => {
  const reasons = Object.entries(info).filter(([key]) =>
    key.includes('UsageDescription')
  );
  const [purpose] = captured(
    readMobile('src/device/locationAccess.ts'),
    /purposeKey: '(\w+)'/g
  );
  const sentence = expect.stringMatching(/Shiftline .{40,}\.$/);
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: sentence,
    NSLocalNetworkUsageDescription: sentence,
    NSLocationTemporaryUsageDescriptionDictionary: { [purpose!]: sentence },
    NSLocationWhenInUseUsageDescription: sentence,
    // Never shown. The camera library holds the call, so Apple wants a text.
    NSMicrophoneUsageDescription: sentence,
  });
  expect(readMobile('ios/Podfile')).toContain(
    "setup_permissions(['LocationAccuracy', 'LocationWhenInUse'])"
  );
  expect(info).not.toHaveProperty('UIBackgroundModes');
  expect(readMobile('ios/Podfile')).toMatch(/^\$VCEnableLocation = false$/m);
});

test.each(LANGUAGE_CODES)('each permission prompt ships in %s', code => {
  const english = {
    ...Object.fromEntries(
      Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))
    ),
    ...info.NSLocationTemporaryUsageDescriptionDictionary,
  };
  const file = `${APP}/${code}.lproj/InfoPlist.strings`;
  const lines = readMobile(file).matchAll(/^"(\w+)" = "([^"]+)";$/gm);
  const prompts = Object.fromEntries([...lines].map(line => line.slice(1)));

  expect(Object.keys(prompts).sort()).toEqual(Object.keys(english).sort());
  for (const key in english)
    expect(prompts[key] === english[key], key).toBe(code === 'en');
  expect([...paths.values()]).toContain(inMobile(file));
  expect(filesBuiltAs('Resources')).toContain('InfoPlist.strings');
  expect(project.getFirstProject().firstProject.knownRegions).toContain(code);
});

test('the privacy manifest ships, names location and declares no tracking', () => {
  const privacy = parse(readMobile(APP, 'PrivacyInfo.xcprivacy'));
  expect(filesBuiltAs('Resources')).toContain('PrivacyInfo.xcprivacy');
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation',
      NSPrivacyCollectedDataTypeTracking: false,
    })
  );
});

test('every file that the project names exists, and all Swift is compiled', () => {
  const pods = captured(readMobile('ios/Podfile'), /'(\.\.\/[^']+)'/g);
  const named = [...paths.values(), ...pods.map(path => inMobile('ios', path))];
  expect(named.filter(path => !existsSync(path))).toEqual([]);
  expect(filesBuiltAs('Sources')).toEqual(
    readdirSync(inMobile(APP))
      .filter(file => file.endsWith('.swift'))
      .sort()
  );
});

test('the theme’s fonts are copied and declared', () => {
  expect(
    filesBuiltAs('Resources').filter(file => file.endsWith('.ttf'))
  ).toEqual(themeFonts());
  expect(info.UIAppFonts.toSorted()).toEqual(themeFonts());
});

test('the launch screen and the icon have their pictures', () => {
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const contentsOf = (set: string) =>
    JSON.parse(readMobile(CATALOGUE, set, 'Contents.json'));
  expect(contentsOf(`${UIColorName}.colorset`).colors).toHaveLength(2);
  for (const set of [`${UIImageName}.imageset`, 'AppIcon.appiconset'])
    for (const { filename } of contentsOf(set).images)
      expect(readdirSync(inMobile(CATALOGUE, set))).toContain(filename);

  // The App Store takes only 1024 pixels square, with no alpha channel.
  const png = readFileSync(inMobile(CATALOGUE, 'AppIcon.appiconset/icon.png'));
  const RGB = 2;
  expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([
    1024,
    1024,
    RGB,
  ]);
});

test('the scene starts the app by its name, with the build’s settings', () => {
  const scene = readMobile(APP, 'SceneDelegate.swift');
  expect(scene).toContain(`"${JSON.parse(readMobile('app.json')).name}"`);
  expect(captured(scene, /"(\w+)": /g)).toEqual(buildSettingNames());

  const keys = captured(
    readMobile(APP, 'BuildSettings.swift'),
    /read\("(\w+)"\)/g
  );
  const uses = keys.map(key => info[key]) + readMobile(PROJECT);
  expect(new Set(captured(uses, /\$\((SHIFTLINE_\w+)\)/g))).toEqual(
    new Set(captured(readMobile('ios/Shiftline.xcconfig'), /^(\w+) =/gm))
  );
});

test('the first build phase checks a release’s settings', () => {
  const [first] = project
    .getFirstTarget()
    .firstTarget.buildPhases.filter(
      ({ comment }: { comment: string }) => !comment.startsWith('[CP]')
    );
  expect(objects.PBXShellScriptBuildPhase[first.value].shellScript).toContain(
    'check-release-settings.sh'
  );
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test.skipIf(process.platform === 'win32').each([
  ['Release', 'https://shuttle.example.test', 0],
  ['Release', 'http://shuttle.example.test', 1],
  // What an xcconfig leaves of an address with two plain slashes.
  ['Release', 'https:', 1],
  ['Release', '', 1],
  ['Debug', 'http://localhost:5100', 0],
])(
  'a %s build for "%s" exits with %i',
  (CONFIGURATION, SHIFTLINE_SERVER_URL, status) => {
    const check = spawnSync('sh', [inMobile('ios/check-release-settings.sh')], {
      env: { ...process.env, CONFIGURATION, SHIFTLINE_SERVER_URL },
    });
    expect(check.status).toBe(status);
  }
);
