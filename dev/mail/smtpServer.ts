// A local SMTP server that takes mail from anyone and passes none on.

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { listen, LOOPBACK } from '../listen';

export async function startSmtpServer(onData: SMTPServerOptions['onData']) {
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData,
  });
  // A sender drops its connections when it shuts down. That is harmless.
  smtp.on('error', () => undefined);

  return {
    smtpUrl: `smtp://${LOOPBACK}:${await listen(smtp.server)}`,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
}
