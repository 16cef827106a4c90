// `npm run migration:generate -- AddSomething`: has TypeORM write the difference
// between the entities and a throw-away database built by today's migrations.

import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { openDatabase } from '../../packages/server/src/db/dataSource';
import { createThrowAwayDatabase } from '../database';

const FOLDER = 'packages/server/src/db/migrations';

const [name = ''] = process.argv.slice(2);
if (!/^[A-Z][A-Za-z]*$/.test(name)) {
  console.error('Usage: npm run migration:generate -- AddSomething');
  process.exit(1);
}

// Migrations run in the order of their stamps, whatever this clock says.
const stamp = Math.max(
  Date.now(),
  ...readdirSync(FOLDER).map(file => parseInt(file) + 1 || 0)
);

const database = await createThrowAwayDatabase();
try {
  await (await openDatabase(database.url)).destroy();
  const command = `typeorm migration:generate ${FOLDER}/${name} --pretty --timestamp ${stamp} --dataSource dev/migrations/dataSource.ts`;
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      DATABASE_URL: database.url,
      NODE_OPTIONS: '--import tsx',
    },
  });
  process.exitCode = status ?? 1;
} finally {
  await database.drop();
}

if (process.exitCode === 0) {
  // The template imports two types as values, which the built server can't load.
  const file = `${FOLDER}/${stamp}-${name}.ts`;
  writeFileSync(
    file,
    readFileSync(file, 'utf8').replace('import {', 'import type {')
  );
}
