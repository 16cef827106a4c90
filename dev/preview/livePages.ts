// Serves the pages in dev/web through Vite, which reloads them on edits.

import { readFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import express from 'express';
import { createServer } from 'vite';
import { viteConfig } from './viteConfig';

const PAGES = ['/', '/phone/', '/portal/', '/mail/'];

export async function startLivePages(server: Server) {
  const vite = await createServer({
    ...viteConfig(),
    appType: 'custom',
    server: {
      middlewareMode: true,
      hmr: { server },
      warmup: { clientFiles: ['./demoPage/main.tsx', './phone/main.tsx'] },
    },
  });

  const pages = express.Router().use(vite.middlewares);
  for (const folder of PAGES) {
    const file = `${folder}index.html`;
    pages.get([folder, file], async (_request, response) => {
      const html = await readFile(vite.config.root + file, 'utf8');
      response.send(await vite.transformIndexHtml(file, html));
    });
  }
  return { pages, watcher: vite.watcher };
}
