// Reanimated needs its Babel plugin run over every file that holds a worklet,
// libraries included. That is slow, so each result is kept on disk.

import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import worklets from 'react-native-worklets/package.json';
import type { Plugin } from 'vite';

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

export function workletsPlugin(cacheDirectory: string): Plugin {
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
