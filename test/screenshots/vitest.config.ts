// Runs the screenshot script on the browser tests' harness.

import { defineConfig } from 'vitest/config';
import browserConfig from '../browser/vitest.config.ts';

export default defineConfig({
  ...browserConfig,
  test: { ...browserConfig.test, include: ['test/screenshots/readme.ts'] },
});
