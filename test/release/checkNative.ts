// `npm run check:native`: the steps of a phone build that need no SDK, and the
// proof that nothing we ship holds a stand-in. Run `npm run build` first.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inMobile, inRoot } from './projectFiles';
import {
  mappedSources,
  portalSources,
  serverSources,
  strays,
} from './shippedSources';

const PLATFORMS = ['android', 'ios'] as const;
const HERMESC_BUILDS: Record<string, string> = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
/** Their Node builds load on a phone too, and fail on the first call. */
const NODE_ONLY = /axios\/dist\/node\/|engine\.io-client\/.*\.node\.js$/;

const output = mkdtempSync(join(tmpdir(), 'shiftline-native-'));
process.on('exit', () => rmSync(output, { recursive: true, force: true }));

const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, {
    cwd: inMobile(),
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
const reactNative = (script: string, ...args: string[]) =>
  run(process.execPath, inRoot('node_modules/react-native', script), ...args);
const packageIn = (folder: string) =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
const megabytes = (file: string) =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const nativeLibraries = Object.keys(packageIn(inMobile()).dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(inRoot('node_modules', name)).some(file =>
      file.endsWith('.podspec')
    )
);

function checkSources(name: string, entry: string, sources: string[]) {
  assert(sources.includes(entry), `${name} wasn't built from ${entry}`);
  assert.deepEqual(strays(sources), [], `${name} holds more than the product`);
  console.log(`✓ ${name}: ${sources.length} modules, none from dev/ or test/`);
}

function checkAutolinking() {
  const { dependencies } = JSON.parse(reactNative('cli.js', 'config'));
  for (const platform of PLATFORMS) {
    const unlinked = nativeLibraries.filter(
      name => !dependencies[name]?.platforms[platform]
    );
    assert.deepEqual(unlinked, [], `Not linked on ${platform}`);
  }
  console.log(
    `✓ autolinking: ${nativeLibraries.length} libraries on both platforms`
  );
}

function checkCodegen(platform: string) {
  const folder = join(output, `codegen-${platform}`);
  reactNative(
    'scripts/generate-codegen-artifacts.js',
    `--path=${inMobile()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`
  );
  const written = readdirSync(folder, { recursive: true }).join();
  const specs = nativeLibraries
    .map(name => packageIn(inRoot('node_modules', name)).codegenConfig)
    .filter(config => config && !config.includesGeneratedCode)
    .map(config => config.name);
  const missing = specs.filter(name => !written.includes(name));
  assert.deepEqual(missing, [], `No code was generated for ${platform}`);
  console.log(`✓ ${platform} codegen: ${specs.length} libraries`);
}

function checkBundle(platform: string) {
  const bundle = join(output, `${platform}.js`);
  reactNative(
    'cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`
  );
  const sources = mappedSources(`${bundle}.map`);
  checkSources(`${platform} bundle`, 'packages/mobile/index.js', sources);
  assert.deepEqual(
    sources.filter(source => NODE_ONLY.test(source)),
    []
  );
  return bundle;
}

function checkBytecode(platform: string, bundle: string) {
  const machine = `${process.platform} ${process.arch}`;
  const build = HERMESC_BUILDS[machine];
  if (!build)
    return console.log(
      `- ${platform} bytecode: NOT CHECKED, hermesc has no build for ${machine}`
    );
  const bytecode = `${bundle}.hbc`;
  run(
    inRoot('node_modules/hermes-compiler/hermesc', build, 'hermesc'),
    '-w',
    '-O',
    '-emit-binary',
    `-out=${bytecode}`,
    bundle
  );
  console.log(`✓ ${platform} bytecode: ${megabytes(bytecode)}`);
}

checkSources('server', 'packages/server/src/server.ts', serverSources());
checkSources('portal', 'packages/portal/src/main.tsx', await portalSources());
checkAutolinking();
for (const platform of PLATFORMS) {
  checkCodegen(platform);
  checkBytecode(platform, checkBundle(platform));
}
