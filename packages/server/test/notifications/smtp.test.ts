// The outbox against a relay that fails, limits and rejects as real ones do.

import { usersApi } from '@shiftline/shared/contracts/admin/users';
import { addMinutes } from '@shiftline/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { queueMail } from '../../src/services/notifications/mail/outbox';
import { limitsOf } from '../../src/services/notifications/mail/pace';
import { smtpFaultOf } from '../../src/services/notifications/mail/smtpFaults';
import { requestCode } from '../../src/services/people/auth/signInCodes';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { startRelay } from './relay';

const server = await startTestServer();

test('two servers send each mail once, over three connections in all', async () => {
  const relay = await startRelay(server, { withTls: true });
  const people = await relay.invite(30);
  await relay.sweepAfter(0);

  expect(people.map(one => relay.mailsTo(one).length)).toEqual(
    Array(30).fill(1)
  );
  expect(relay.connections).toBeLessThanOrEqual(3);
  expect(relay.received[0]).toMatchObject({
    from: { value: [{ address: 'shuttle@example.test' }] },
    text: expect.stringContaining('Welcome to Shiftline'),
    html: expect.stringContaining('Welcome to Shiftline</h1>'),
  });
});

test.each([
  ['connect', '421 4.3.2 Service not available', 'unreachable'],
  ['login', '550 5.7.30 Basic authentication is not supported', 'login'],
  ['sender', '550 5.7.60 Not allowed to send as this sender', 'refused'],
  ['recipient', '550 5.7.1 Relaying denied', 'refused'],
  ['recipient', '550 5.4.5 Daily user sending limit exceeded', 'quota'],
  ['data', '554 5.2.0 SubmissionQuotaExceededException', 'quota'],
])('%s: %s pauses all mail and loses none', async (step, reply, cause) => {
  const relay = await startRelay(server);
  await relay.invite(14);
  relay.replies = { [step]: reply };
  await relay.sweepAfter(0);
  const { refusals } = relay;
  expect(refusals).toBeLessThan(14);
  await relay.sweepAfter(14);
  expect(relay.refusals).toBe(refusals);
  expect(await relay.stuckMail()).toBeNull();

  await relay.sweepAfter(1);
  expect(relay.refusals).toBeGreaterThan(refusals);
  expect(await relay.stuckMail()).toMatchObject({ cause, count: 14 });
  expect(await relay.stuckMail((await createSite(server)).admin)).toBeNull();

  relay.replies = {};
  await relay.sweepAfter(30);
  expect(relay.received).toHaveLength(14);
  expect(await relay.stuckMail()).toBeNull();
});

test.each([
  ['550 5.1.1 <limit@relay.test>: User unknown', 'bounced'],
  ['550-5.1.1 No such account\n550 5.1.1 Check for typos', 'bounced'],
  ['550 5.1.10 RecipientNotFound', 'bounced'],
  ['550 5.2.1 Account disabled', 'bounced'],
  ['550 <quota@relay.test> unavailable', 'deferred'],
  ['550 5.4.1 Recipient address rejected', 'deferred'],
  ['452 4.2.2 Mailbox over quota', 'deferred'],
  ['451 Try later', 'deferred'],
  ['553 5.1.8 Bad sender domain', 'refused'],
  ['550 Relay not permitted', 'refused'],
  ['550 5.7.1 Daily SMTP relay limit exceeded', 'quota'],
  ['530 5.7.57 Client not authenticated', 'login'],
])('a recipient answered with %j is %s', (response, fault) => {
  const error = { code: 'EENVELOPE', command: 'RCPT TO', response };
  expect(smtpFaultOf(error)).toBe(fault);
});

test('no reply drops a mail unless its enhanced code names the recipient', () => {
  const words = fc.subarray([
    'User unknown',
    'relay',
    'see 5.1.1',
    '<a@b.test>',
  ]);
  fc.assert(
    fc.property(
      fc.constantFrom('MAIL FROM', 'RCPT TO', 'DATA'),
      fc.integer({ min: 400, max: 599 }),
      fc.constantFrom(
        '',
        '4.1.1',
        '5.1.0',
        '5.1.7',
        '5.1.90',
        '5.2.121',
        '5.4.5',
        '5.7.1'
      ),
      words,
      (command, status, enhanced, text) => {
        const response = [status, enhanced, ...text].join(' ');
        return (
          smtpFaultOf({ code: 'EENVELOPE', command, response }) !== 'bounced'
        );
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});

test('a bounce drops the mail and marks the person until mail gets through', async () => {
  const relay = await startRelay(server);
  const { admin } = relay.site;
  const [moved, mended] = await relay.invite(3);
  for (const { email } of [moved, mended])
    relay.replies[email] = '550 5.1.1 User unknown';
  const bounced = async () =>
    (await server.ok(admin, usersApi.list)).items.filter(one => one.bouncedAt);
  await relay.sweepAfter(0);
  relay.replies = {};
  await relay.sweepAfter(3600);
  expect(relay.received).toHaveLength(1);
  expect(await bounced()).toHaveLength(2);

  await server.ok(admin, usersApi.update, {
    params: moved,
    body: { email: `new.${moved.email}` },
  });
  expect(await bounced()).toMatchObject([{ id: mended.id }]);
  await server.ok(admin, usersApi.invite, { params: mended });
  await relay.sweepAfter(5);
  expect(await bounced()).toEqual([]);
});

test('addresses that the relay keeps refusing don’t hold up the rest', async () => {
  const relay = await startRelay(server);
  const texts = Array.from({ length: 13 }, (_, index) => ({
    orgId: relay.site.org.id,
    address: `${100 + index}@sms.example.test`,
    content: { text: 'Bus late' },
    urgency: 'urgent',
    expiresAt: addMinutes(server.clock.now(), 60),
  }));
  for (const { address } of texts)
    relay.replies[address] = '550 5.7.1 Relaying denied';
  await queueMail(server.ctx, texts);
  await relay.invite(2);
  for (const seconds of [0, 15, 30]) await relay.sweepAfter(seconds);
  expect(relay.received).toHaveLength(2);

  await relay.invite(1);
  await relay.sweepAfter(600);
  expect(relay.received).toHaveLength(3);
  expect(await relay.stuckMail()).toMatchObject({
    cause: 'deferred',
    count: 13,
    address: '100@sms.example.test',
  });
});

test('invitations keep to their share of both limits, and leave room for a code', async () => {
  const relay = await startRelay(server, {
    MAIL_PER_MINUTE: 10,
    MAIL_PER_DAY: 25,
  });
  await relay.invite(20);
  const totals = [];
  for (const seconds of [0, 59, 1, 60, 600]) {
    await relay.sweepAfter(seconds);
    totals.push(relay.received.length);
  }
  expect(totals).toEqual([6, 6, 12, 15, 15]);
  expect(await relay.stuckMail()).toMatchObject({ cause: 'backlog', count: 5 });

  await requestCode(relay.senders[0], relay.site.rider.email, '127.0.0.1');
  await expect.poll(() => relay.mailsTo(relay.site.rider)).toHaveLength(1);
  await expect
    .poll(() => relay.sweepAfter(86_400).then(() => relay.received))
    .toHaveLength(21);
});

test.each([
  ['smtp://smtp.office365.com:587', {}, [30, 10_000]],
  ['smtp://mail.company.example', { MAIL_PER_MINUTE: 0 }, [0, 10_000]],
  ['smtps://a:b@SMTP.gmail.com', {}, [0, 2000]],
  ['smtp://127.0.0.1:25', {}, [0, 0]],
])('the limits of %s with %j', (SMTP_URL, given, [perMinute, perDay]) => {
  expect(limitsOf({ SMTP_URL, ...given })).toEqual({ perMinute, perDay });
});

test('mail goes to a bare address, and a plain text to someone with no mailbox', async () => {
  const relay = await startRelay(server);
  const { org, addUser } = relay.site;
  const terms = {
    urgency: 'immediate',
    expiresAt: addMinutes(server.clock.now(), 5),
  };
  const textTo = async (address: string, fields: object) => ({
    ...terms,
    userId: (await addUser('rider', fields)).id,
    address,
    content: { text: 'Grüße: bus late' },
  });
  const content = {
    subject: 'Breakdown',
    heading: 'Breakdown',
    paragraphs: [],
  };
  await queueMail(server.ctx, [
    { ...terms, orgId: org.id, address: 'duty@example.test', content },
    await textTo('1@sms.example.test', { noMailbox: true }),
    await textTo('2@sms.example.test', { active: false }),
  ]);
  await relay.sweepAfter(0);

  expect(relay.received).toHaveLength(2);
  const [duty] = relay.mailsTo({ email: 'duty@example.test' });
  expect(duty.text).toContain(
    'Sent to duty@example.test by Shiftline for Northfield Works'
  );
  const [text] = relay.mailsTo({ email: '1@sms.example.test' });
  expect([text.text.trim(), text.html]).toEqual(['Grüße: bus late', false]);
});
