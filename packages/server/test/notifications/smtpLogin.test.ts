// The mailer against a real SMTP server that wants STARTTLS and a password.

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { generate } from 'selfsigned';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { smtpFaultOf } from '../../src/services/notifications/mail/smtpFaults';
import { createSmtpMailer } from '../../src/services/notifications/mail/smtpMailer';

const USERNAME = 'shuttle@example.test';
const PASSWORD = 'p@ss: w/ör#d?';
const MAIL = {
  to: 'zofia@example.test',
  subject: 'Twój kurs odjeżdża o 05:10',
  text: 'Grüße',
  html: '<p>Grüße</p>',
};

const { cert, private: key } = await generate(undefined, {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [
    { name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] },
  ],
});

async function send({
  password = PASSWORD,
  isTrusted = true,
  offersTls = true,
} = {}) {
  const logins = [];
  const received = [];
  const smtp = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 100,
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    onAuth({ username, password }, { secure }, answer) {
      logins.push({ username, secure });
      if (password === PASSWORD) answer(null, { user: username });
      else answer(new Error('Wrong password'));
    },
    async onData(stream, _session, answer) {
      received.push(await simpleParser(stream));
      answer();
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const login = [USERNAME, password].map(encodeURIComponent).join(':');
  const query = isTrusted ? `?tls.ca=${encodeURIComponent(cert)}` : '';
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://${login}@127.0.0.1:${smtp.server.address().port}${query}`,
    MAIL_FROM: USERNAME,
  });
  onTestFinished(async () => {
    mailer.close();
    await new Promise(resolve => smtp.close(resolve));
  });
  const outcome = await mailer.send(MAIL).then(() => 'sent', smtpFaultOf);
  return { outcome, logins, received };
}

test('it checks the certificate, logs in under TLS, and delivers', async () => {
  expect(await send()).toMatchObject({
    outcome: 'sent',
    logins: [{ username: USERNAME, secure: true }],
    received: [{ subject: MAIL.subject, text: MAIL.text, html: MAIL.html }],
  });
});

test('a wrong password is a fault of the login', async () => {
  expect(await send({ password: 'old' })).toMatchObject({
    outcome: 'login',
    received: [],
  });
});

test.each([{ isTrusted: false }, { offersTls: false }])(
  'the password is withheld from a server with %j',
  async server => {
    expect(await send(server)).toEqual({
      outcome: 'unreachable',
      logins: [],
      received: [],
    });
  }
);
