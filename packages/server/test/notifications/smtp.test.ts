// The mailer, against a local SMTP server.

import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import {
  createSmtpMailer,
  isRecipientRejected,
} from '../../src/services/notifications/mail/smtpMailer';

const REFUSALS = { 'gone@example.test': 550, 'busy@example.test': 451 };

const received = [];
let connections = 0;
const smtp = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  disabledCommands: ['STARTTLS'],
  onConnect(_session, accept) {
    connections++;
    accept();
  },
  onRcptTo({ address }, _session, answer) {
    const responseCode = REFUSALS[address];
    answer(responseCode && Object.assign(new Error('No'), { responseCode }));
  },
  async onData(stream, _session, accept) {
    received.push(await simpleParser(stream));
    accept();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const mailer = createSmtpMailer({
  SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'Shiftline <shuttle@example.test>',
});
const sendTo = (to: string) =>
  mailer.send({ to, subject: 'Grüße', text: 'Plain', html: '<p>Rich</p>' });

afterAll(async () => {
  mailer.close();
  await new Promise(resolve => smtp.close(resolve));
});

test('mails go out in text and HTML over a few shared connections', async () => {
  await Promise.all(
    Array.from({ length: 12 }, () => sendTo('mei@example.test'))
  );
  expect(received).toHaveLength(12);
  expect(connections).toBeLessThanOrEqual(5);
  expect(received[0]).toMatchObject({
    from: { value: [{ address: 'shuttle@example.test' }] },
    subject: 'Grüße',
    text: 'Plain',
    html: '<p>Rich</p>',
  });
});

test('a missing mailbox is final, and a busy one is worth a retry', async () => {
  expect(await sendTo('gone@example.test').catch(isRecipientRejected)).toBe(
    true
  );
  expect(await sendTo('busy@example.test').catch(isRecipientRejected)).toBe(
    false
  );
});
