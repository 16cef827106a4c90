// Sends mail through the SMTP server that the settings name.

import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Settings } from '../../../config/settings';
import type { Mailer } from '../../context';

const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(550).max(553),
});

/** The mailbox doesn't exist or takes no mail, so a retry would be no use. */
export const isRecipientRejected = (error: unknown): boolean =>
  rejectedRecipientSchema.safeParse(error).success;

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer & { close(): void } {
  const transport = createTransport(
    {
      url: SMTP_URL,
      pool: true,
      maxConnections: 5,
      dnsTimeout: 10_000,
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 20_000,
    },
    // The header keeps out-of-office replies away.
    { from: MAIL_FROM, headers: { 'Auto-Submitted': 'auto-generated' } }
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
