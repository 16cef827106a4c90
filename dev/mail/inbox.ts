// Keeps the newest mail that the server has sent, in memory.

import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import type { ReceivedMail } from './receivedMail';
import { startSmtpServer } from './smtpServer';

const MAX_MAILS = 500;

export async function startInbox() {
  /** Newest first. */
  const mails: ReceivedMail[] = [];
  const smtp = await startSmtpServer((stream, { envelope }, done) => {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    simpleParser(stream).then(mail => {
      mails.unshift({
        id: randomUUID(),
        to: recipients.join(', '),
        from: mail.from?.text ?? '',
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        html: mail.html || '',
        receivedAt: new Date().toISOString(),
      });
      mails.splice(MAX_MAILS);
      done();
    }, done);
  });
  return { ...smtp, mails };
}
