// What `npm run dev` says when it can't start.

import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import { expect, test } from 'vitest';
import { listen } from '../../dev/listen';

test('without PostgreSQL, npm run dev says where it looked and what to do', async () => {
  const placeholder = createServer();
  const address = `127.0.0.1:${await listen(placeholder)}`;
  await new Promise(resolve => placeholder.close(resolve));

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/start.ts'],
    {
      env: {
        ...process.env,
        DATABASE_URL: `postgres://me:hunter2@${address}/live`,
      },
      encoding: 'utf8',
    }
  );

  expect(status).toBe(1);
  expect(stderr).toContain(`postgres://me:****@${address}/shiftline_dev`);
  expect(stderr).toContain('Check that it is running');
  expect(stderr).not.toMatch(/hunter2|node_modules/);
});
