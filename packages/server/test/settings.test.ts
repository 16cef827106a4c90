// Reading the server's settings from its environment.

import { expect, test } from 'vitest';
import { readSettings, settingsSchema } from '../src/config/settings';
import { testEnvironment } from './support/environment';

const good = testEnvironment('postgres://user:hunter2@localhost/shiftline');

test.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'TOKEN_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
])('%s has no default', name => {
  expect(() => readSettings(settingsSchema, { ...good, [name]: '' })).toThrow(
    `${name} is not set`
  );
});

test.each(['short-secret', 'ab'.repeat(32)])(
  'the secret %s is too weak, and isn’t repeated',
  TOKEN_SECRET => {
    const read = () => readSettings(settingsSchema, { ...good, TOKEN_SECRET });
    expect(read).toThrow(/^TOKEN_SECRET must be/);
    expect(read).not.toThrow(TOKEN_SECRET);
  }
);

test('TRUST_PROXY takes a count or addresses, and never means anyone', () => {
  const read = (TRUST_PROXY: string) =>
    readSettings(settingsSchema, { ...good, TRUST_PROXY }).TRUST_PROXY;
  expect(read('2')).toBe(2);
  expect(read('loopback, 10.0.0.0/8')).toBe('loopback, 10.0.0.0/8');
  expect(() => read('true')).toThrow(/^TRUST_PROXY must be/);
});
