// Settings for a server under test, on a free loopback port.

export const testEnvironment = (databaseUrl: string) => ({
  DATABASE_URL: databaseUrl,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'http://127.0.0.1',
  TOKEN_SECRET: 'only-for-tests-0123456789-abcdefghij',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Shiftline <shuttle@example.test>',
});
