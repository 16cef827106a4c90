// Starting the built server.

import { expect, onTestFinished, test } from 'vitest';
import { createThrowAwayDatabase } from '../../dev/database';
import { startProductionServer } from '../../dev/productionServer';
import { createDataSource } from '../../packages/server/src/db/dataSource';
import { testEnvironment } from '../../packages/server/test/support/environment';

test('two servers started at once on an empty database migrate it once', async () => {
  const database = await createThrowAwayDatabase();
  onTestFinished(async () => void (await database.drop()));
  const start = async () => {
    const server = await startProductionServer(testEnvironment(database.url));
    onTestFinished(async () => void (await server.stop()));
    return server;
  };

  for (const { url, output } of await Promise.all([start(), start()])) {
    expect((await fetch(`${url}/health`)).status).toBe(200);
    expect(output()).not.toMatch(/"level":[456]0/);
  }

  const dataSource = await createDataSource(database.url).initialize();
  onTestFinished(() => dataSource.destroy());
  expect(
    await dataSource.query('SELECT name FROM migrations ORDER BY id')
  ).toEqual(dataSource.migrations.map(({ name }) => ({ name })));
});

test.each([
  ['missing', '', /^TOKEN_SECRET is not set\. It must be 32 or more .*\n$/],
  ['weak', 'change-me', /^TOKEN_SECRET must be 32 or more .*\n$/],
])(
  'the server won’t start on a %s secret, and names the setting',
  async (_, TOKEN_SECRET, words) => {
    const settings = testEnvironment('postgres://127.0.0.1:1/unused');
    await expect(
      startProductionServer({ ...settings, TOKEN_SECRET })
    ).rejects.toThrow(words);
  }
);
