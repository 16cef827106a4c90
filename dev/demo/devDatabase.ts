// Makes sure that `shiftline_dev` exists, or says plainly why it can't.

import { queryPostgres, createDatabase, databaseUrl } from '../database';

const NAME = 'shiftline_dev';

const ADVICE: Record<string, string> = {
  '28P01': 'It refused the user name or the password.',
  '28000': 'It refused that user.',
  '42501': 'That user may not create databases (it needs CREATEDB).',
};

export const devDatabaseUrl = () => databaseUrl(NAME);

function addressTried() {
  try {
    const url = new URL(devDatabaseUrl());
    url.password &&= '****';
    url.search = '';
    return url.href;
  } catch {
    return 'DATABASE_URL, which is not a valid address';
  }
}

export async function ensureDevDatabase(): Promise<void> {
  try {
    const found = await queryPostgres(
      'SELECT FROM pg_database WHERE datname = $1',
      [NAME]
    );
    if (found.length === 0) await createDatabase(NAME);
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    const lines = [
      `Shiftline can't use PostgreSQL at ${addressTried()}`,
      ADVICE[code] ??
        `It doesn't answer (${code || message}). Check that it is running.`,
      'To use another server or user, give its address:',
      '  DATABASE_URL=postgres://user:password@host:5432/shiftline_dev npm run dev',
    ];
    throw new Error(lines.join('\n'), { cause });
  }
}
