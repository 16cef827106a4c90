// How Vite builds the pages in dev/web, for `npm run dev` and for the tests.

import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';
import { workletsPlugin } from './workletsPlugin';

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
