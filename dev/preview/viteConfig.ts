// How Vite builds the pages in dev/web, for `npm run dev` and for the tests.

import react from '@vitejs/plugin-react';
import worklets from 'react-native-worklets/package.json';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { InlineConfig, Plugin } from 'vite';

const fromRoot = (path: string) =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const PLAIN_EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];

export function viteConfig(): InlineConfig {
  // React Native libraries ship their browser code in `.web.js` files, and
  // leave JSX in `.js`.
  const extensions = ['.web.js', ...PLAIN_EXTENSIONS];
  const moduleTypes = { '.js': 'jsx' } as const;
  const worklets = workletsPlugin(fromRoot('node_modules/.cache/worklets'));

  return {
    configFile: false,
    envDir: false,
    root: fromRoot('dev/web'),
    cacheDir: fromRoot('node_modules/.cache/preview'),

    logLevel: 'warn',
    clearScreen: false,
    plugins: [worklets, react()],
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      'process.env.NODE_ENV': '"development"',
      'process.env': '{}',
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets],
      },
    },
    build: { rolldownOptions: { moduleTypes } },
  };
}

const ANIMATED_FILES =
  /(packages\/mobile|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet))\/.*\.[jt]sx?$/;
const HINT_OF_WORKLET = /worklet|reanimated|Gesture\b/;

async function compile(source: string, filename: string) {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    presets: [['@babel/preset-typescript', { onlyRemoveTypeImports: true }]],
    parserOpts: { plugins: filename.endsWith('.js') ? ['jsx'] : [] },
    plugins: [
      [
        createRequire(import.meta.url).resolve('react-native-worklets/plugin'),
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return result?.code ?? source;
}

/**
 * Reanimated needs its Babel plugin run over every file that holds a worklet,
 * libraries included. That is slow, so each result is kept on disk.
 */
function workletsPlugin(cacheDirectory: string): Plugin {
  async function compileOnce(source: string, filename: string) {
    const hash = createHash('sha1').update(
      worklets.version + filename + source
    );
    const cacheFile = join(cacheDirectory, hash.digest('hex'));
    if (existsSync(cacheFile)) return readFile(cacheFile, 'utf8');

    const code = await compile(source, filename);
    // Another build may be reading the same entry.
    const draft = `${cacheFile}.${randomUUID()}`;
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(draft, code);
    await rename(draft, cacheFile);
    return code;
  }

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: ANIMATED_FILES, code: HINT_OF_WORKLET },
      handler: async (source, filename) => ({
        code: await compileOnce(source, filename),
        map: null,
      }),
    },
  };
}
