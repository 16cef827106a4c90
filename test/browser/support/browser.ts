// Pages that fail their test if the console shows an error.

import {
  expect as baseExpect,
  type Browser,
  type BrowserContextOptions,
} from '@playwright/test';
import { onTestFinished } from 'vitest';

const TIMEOUT_MS = 30_000;
/** The browser logs every refusal and lost request, however well handled. */
const IGNORED_ERRORS = /status of 4\d\d|net::ERR_|^WebSocket connection to/;

export const expect = baseExpect.configure({ timeout: TIMEOUT_MS });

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
  session.setDefaultTimeout(TIMEOUT_MS);
  const page = await session.newPage();

  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !IGNORED_ERRORS.test(message.text()))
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
