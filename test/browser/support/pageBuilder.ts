// Builds the phone's page or the portal's when a test first asks for it, once
// for the whole run.

import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, mergeConfig } from 'vite';
import type { TestProject } from 'vitest/node';
import { listen, LOOPBACK } from '../../../dev/listen';
import { viteConfig } from '../../../dev/preview/viteConfig';

function buildPage(page: string, outDir: string) {
  const config = viteConfig();
  return build(
    mergeConfig(config, {
      mode: 'development',
      logLevel: 'error',
      build: {
        outDir,
        assetsDir: `${page}/assets`,
        emptyOutDir: false,
        minify: false,
        reportCompressedSize: false,
        rolldownOptions: { input: `${config.root}/${page}/index.html` },
      },
    })
  );
}

export async function setup(project: TestProject) {
  const directory = await mkdtemp(join(tmpdir(), 'shiftline-pages-'));
  const builds: Record<string, Promise<unknown>> = {};
  const builder = createServer((request, response) => {
    const page = request.url === '/portal' ? 'portal' : 'phone';
    (builds[page] ??= buildPage(page, directory)).then(
      () => response.end(),
      error => response.writeHead(500).end(error.message)
    );
  });
  const builderUrl = `http://${LOOPBACK}:${await listen(builder)}`;
  project.provide('pages', { directory, builderUrl });

  return async () => {
    builder.close();
    await rm(directory, { recursive: true, force: true });
  };
}
