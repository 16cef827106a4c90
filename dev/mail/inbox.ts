// Keeps the newest mail that the server has sent, in memory.

import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import type { Letter } from './letter';
import { startSmtpServer } from './smtpServer';

const MAX_LETTERS = 500;

export async function startInbox() {
  /** Newest first. */
  const letters: Letter[] = [];
  const smtp = await startSmtpServer((stream, { envelope }, done) => {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    simpleParser(stream).then(mail => {
      letters.unshift({
        id: randomUUID(),
        to: recipients.join(', '),
        from: mail.from?.text ?? '',
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        html: mail.html || '',
        receivedAt: new Date().toISOString(),
      });
      letters.splice(MAX_LETTERS);
      done();
    }, done);
  });
  return { ...smtp, letters };
}
