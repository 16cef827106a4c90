// Lists the source files inside each thing we ship, from the repository's root.

import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, relative, resolve, sep } from 'node:path';
import { build } from 'vite';
import { inRoot } from './projectFiles';

const PRODUCT = /(^|\/)node_modules\/|^packages\/\w+\/(src\/|[^/]+$)/;

/** A bundler's own made-up modules are no files, and are left out. */
const fromRoot = (files: string[]) =>
  files
    .map(file => file.replace(/\?.*/, ''))
    .filter(existsSync)
    .map(file => relative(inRoot(), file).replaceAll(sep, '/'));

export const strays = (sources: string[]) =>
  sources.filter(source => !PRODUCT.test(source));

export function mappedSources(sourceMap: string) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  return fromRoot(
    sources.map((source: string) => resolve(dirname(sourceMap), source))
  );
}

export function serverSources() {
  const folder = inRoot('packages/server/dist');
  return readdirSync(folder)
    .filter(file => file.endsWith('.js'))
    .flatMap(file => mappedSources(resolve(folder, `${file}.map`)));
}

/** The portal ships no source maps, so it is built again, in memory. */
export async function portalSources() {
  const modules: string[] = [];
  await build({
    root: inRoot('packages/portal'),
    logLevel: 'error',
    build: { write: false },
    plugins: [
      {
        name: 'list-modules',
        buildEnd() {
          modules.push(...this.getModuleIds());
        },
      },
    ],
  });
  return fromRoot(modules);
}
