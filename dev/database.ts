// The PostgreSQL server that development, tests and benchmarks make their own
// databases on.

import { randomBytes } from 'node:crypto';
import { config as loadDotEnv } from 'dotenv';
import pg from 'pg';

const DEFAULT_URL = 'postgres://postgres:postgres@localhost:5432/shiftline_dev';

const fromDotEnv = loadDotEnv({ quiet: true, processEnv: {} }).parsed
  ?.DATABASE_URL;

/** The address of a database on that server, whichever one DATABASE_URL names. */
export function databaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || fromDotEnv || DEFAULT_URL);
  url.pathname = name;
  return url.href;
}

export async function queryPostgres<Row>(
  text: string,
  values?: unknown[]
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows as Row[];
  } finally {
    await client.end();
  }
}

export const createDatabase = (name: string) =>
  queryPostgres(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);

export const dropDatabase = (name: string) =>
  queryPostgres(`DROP DATABASE ${name} WITH (FORCE)`);

export async function createThrowAwayDatabase() {
  const name = `shiftline_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { name, url: databaseUrl(name), drop: () => dropDatabase(name) };
}
