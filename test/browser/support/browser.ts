// Chromium, and pages in it that fail their test if the console shows an error.

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import {
  chromium,
  expect as baseExpect,
  type Browser,
  type BrowserContextOptions,
} from '@playwright/test';
import { onTestFinished } from 'vitest';

const PATIENCE_MS = 30_000;
const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`
);
/** The browser logs every refusal and lost request, however well handled. */
const HANDLED = /status of 4\d\d|net::ERR_|^WebSocket connection to/;

export const expect = baseExpect.configure({ timeout: PATIENCE_MS });

export function launchChromium() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => COMMANDS.map(name => join(folder, name)));
  const executablePath =
    process.env.CHROMIUM_PATH || [...onPath, ...MAC_APPS].find(existsSync);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.'
    );
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
  });
}

export interface PageOptions {
  scheme?: 'light' | 'dark';
  size?: { width: number; height: number };
  context?: BrowserContextOptions;
}

/** It closes with the test. A failed test leaves a picture in test-results/. */
export async function openPage(
  browser: Browser,
  name: string,
  { scheme = 'light', size, context }: PageOptions
) {
  const session = await browser.newContext({
    viewport: size,
    colorScheme: scheme,
    reducedMotion: 'reduce',
    locale: 'en-GB',
    // Far from every organisation in the tests, to show up any use of it.
    timezoneId: 'Pacific/Auckland',
    ...context,
  });
  session.setDefaultTimeout(PATIENCE_MS);
  const page = await session.newPage();

  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !HANDLED.test(message.text()))
      errors.push(message.text());
  });

  onTestFinished(async ({ task }) => {
    if (task.result?.state === 'fail' && !page.isClosed()) {
      const title = `${task.name} ${name}`.replace(/\W+/g, '-');
      await page.screenshot({ path: `test-results/${title}.png` });
    }
    await session.close();
    if (errors.length > 0)
      throw new Error(
        `The ${name}'s console shows errors:\n${[...new Set(errors)].join('\n')}`
      );
  });
  return page;
}
