// Bundles the server's entry points into dist/. Libraries stay in node_modules.

import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import shared from '../shared/package.json';
import server from './package.json';

const libraries = Object.keys({
  ...server.dependencies,
  ...shared.dependencies,
}).filter(name => name !== shared.name);

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: [
    'src/server.ts',
    'src/commands/create*.ts',
    'src/**/*.worker.ts',
  ],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  external: libraries,
});
