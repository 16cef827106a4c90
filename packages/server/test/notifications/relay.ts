// A real SMTP server whose replies a test chooses, and two servers that send to it.

import { once } from 'node:events';
import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { sweepOutbox } from '../../src/services/notifications/mail/sendMail';
import { createSmtpMailer } from '../../src/services/notifications/mail/smtpMailer';
import { mailUnacknowledged } from '../../src/services/notifications/mailUnacknowledged';
import { inviteUsers } from '../../src/services/people/invitations';
import { createRequestSite } from '../requests/requestSteps';

export async function startRelay(server, { withTls = false, ...limits } = {}) {
  await server.db.query('TRUNCATE queued_mails, sent_mails, notifications');
  const relay = {
    /** By `connect`, `login`, `sender`, `recipient`, `data` or one address. */
    replies: {},
    received: [],
    connections: 0,
    refusals: 0,
  };
  function asError(reply?: string) {
    if (!reply) return null;
    relay.refusals++;
    return Object.assign(new Error(reply.slice(4)), {
      responseCode: parseInt(reply),
    });
  }
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 100,
    disabledCommands: withTls ? [] : ['STARTTLS'],
    onConnect(_session, answer) {
      relay.connections++;
      answer(asError(relay.replies.connect));
    },
    onAuth: ({ username }, _session, answer) =>
      answer(asError(relay.replies.login), { user: username }),
    onMailFrom: (_sender, _session, answer) =>
      answer(asError(relay.replies.sender)),
    onRcptTo: ({ address }, _session, answer) =>
      answer(asError(relay.replies[address] ?? relay.replies.recipient)),
    async onData(stream, _session, answer) {
      const mail = await simpleParser(stream);
      if (!relay.replies.data)
        relay.received.push({ ...mail, to: mail.to.text });
      answer(asError(relay.replies.data));
    },
  });
  smtp.on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const settings = {
    ...server.ctx.settings,
    ...limits,
    // The library's own certificate is self-signed.
    SMTP_URL: `smtp://shuttle:secret@127.0.0.1:${smtp.server.address().port}?requireTLS=${withTls}&tls.rejectUnauthorized=false`,
  };
  const senders = [1, 2].map(() => ({
    ...server.ctx,
    settings,
    mailer: createSmtpMailer(settings),
  }));
  onTestFinished(async () => {
    for (const { mailer } of senders) mailer.close();
    await new Promise(resolve => smtp.close(resolve));
  });
  const site = await createRequestSite(server);

  return Object.assign(relay, {
    site,
    senders,
    async sweepAfter(seconds: number) {
      server.clock.advance(seconds * 1000);
      await Promise.all(senders.map(mailUnacknowledged));
      await Promise.all(senders.reverse().map(sweepOutbox));
    },
    async invite(count: number) {
      const people = await Promise.all(
        Array.from({ length: count }, () => site.addUser('rider'))
      );
      await inviteUsers(
        server.ctx,
        site.admin,
        people.map(({ id }) => id)
      );
      return people;
    },
    mailsTo: ({ email }) => relay.received.filter(({ to }) => to === email),
    stuckMail: async (admin = site.admin) =>
      (await server.ok(admin, todayApi.get)).stuckMail,
  });
}
