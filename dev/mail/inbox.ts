// A local SMTP server that keeps the newest mail in memory and passes none on.

import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { listen, LOOPBACK } from '../preview/gateway';
import type { Letter } from './letter';

const MAX_LETTERS = 500;

export async function startInbox() {
  /** Newest first. */
  const letters: Letter[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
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
    },
  });
  smtp.on('error', error => console.warn(`Mail inbox: ${error.message}`));

  return {
    letters,
    smtpUrl: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
