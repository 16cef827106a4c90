// Sends mail through the SMTP server that the settings name.

import { createTransport } from 'nodemailer';
import type { Settings } from '../../config/settings';
import type { Mailer } from '../context';

export function createSmtpMailer({
  SMTP_URL,
  MAIL_FROM,
}: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = createTransport(SMTP_URL, { from: MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
