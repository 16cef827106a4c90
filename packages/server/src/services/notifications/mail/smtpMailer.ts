// Sends mail through the SMTP server that the settings name.

import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import type { Settings } from '../../../config/settings';
import { keyedQueue } from '../../../lib/keyedQueue';
import type { Mailer } from '../../context';

/** The most that Microsoft 365 allows. */
export const SMTP_CONNECTIONS = 3;
export const SMTP_IDLE_MS = 2000;

/** Left alone, nodemailer sends the password to a server that offers no TLS. */
function withTlsForLogin(address: string) {
  const url = new URL(address);
  if (url.password && !url.searchParams.has('requireTLS'))
    url.searchParams.set('requireTLS', 'true');
  return url.href;
}

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer & { close(): void } {
  const transport = createTransport(
    {
      url: withTlsForLogin(SMTP_URL),
      pool: true,
      maxConnections: SMTP_CONNECTIONS,
      idleTimeout: SMTP_IDLE_MS,
      // Enough for a connection that went stale. The outbox does the retrying.
      maxRequeues: 1,
      dnsTimeout: 10_000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    },
    // The header keeps out-of-office replies away.
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } }
  );
  // One mail at a time to an address, so that an older code can't arrive last.
  const inOrder = keyedQueue();

  return {
    id: randomUUID(),
    async send(mail) {
      await inOrder(mail.to, () => transport.sendMail({ ...mail }));
    },
    close: () => transport.close(),
  };
}
