// The check on what we ship does notice a stand-in.

import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { inRoot } from './projectFiles';
import { mappedSources, strays } from './shippedSources';

test('a build that takes in the test logins is caught', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'shiftline-leak-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await build({
    stdin: {
      resolveDir: inRoot(),
      contents: `export * from './dev/demo/logins';
        export * from '@shiftline/shared/look/tokens';`,
    },
    bundle: true,
    platform: 'node',
    sourcemap: true,
    outfile: join(folder, 'leaky.js'),
  });

  const sources = mappedSources(join(folder, 'leaky.js.map'));
  expect(sources).toContain('packages/shared/src/look/tokens.ts');
  expect(strays(sources)).toEqual(['dev/demo/logins.ts']);
});

test('tests and benchmarks are strays wherever they are kept', () => {
  const sources = [
    'packages/mobile/test/support/fakeServer.ts',
    'test/browser/support/phone.ts',
    'bench/run.ts',
  ];
  expect(strays(sources)).toEqual(sources);
});
