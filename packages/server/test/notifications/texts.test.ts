// Text messages through a mail-to-SMS gateway.

import { announcementsApi } from '@shiftline/shared/contracts/admin/announcements';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { authApi } from '@shiftline/shared/contracts/auth';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { beforeEach, expect, test } from 'vitest';
import { settingsSchema } from '../../src/config/settings';
import { inSmsAlphabet } from '../../src/services/notifications/mail/sms';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, mailer, ctx } = server;

const MOBILE_ONLY = { noMailbox: true, mobile: '+491713920047' };
const TEXT = { to: '00491713920047@sms.example.test', subject: '' };

beforeEach(() => {
  ctx.settings.SMS_GATEWAY = '00{number}@sms.example.test';
});

async function bookedOn(departure: string, fields = MOBILE_ONLY) {
  const site = await createSite(server);
  const trip = await site.addTrip(berlin(departure));
  await site.addBooking(trip, await site.addUser('rider', fields));
  return { admin: site.admin, trip };
}

async function textsAfterAMinute() {
  server.clock.advance(MINUTE_MS);
  await server.runJobs();
  return mailer.sent.filter(({ subject }) => !subject);
}

const cancel = ({ admin, trip }) =>
  ok(admin, adminTripsApi.cancel, { params: trip });

test('someone with only a mobile signs in with a texted code', async () => {
  const { email } = await (
    await createSite(server)
  ).addUser('rider', MOBILE_ONLY);
  await ok(null, authApi.requestCode, { body: { email } });
  await expect
    .poll(() => mailer.sent)
    .toEqual([
      { ...TEXT, text: expect.stringMatching(/^\d{6} [ -~]{1,150}$/) },
    ]);
  const code = mailer.sent[0].text.slice(0, 6);
  await ok(null, authApi.signIn, { body: { email, code } });
});

test('only urgent news up to tomorrow is texted, and only to those without mail', async () => {
  await cancel(await bookedOn('2027-01-13 22:00'));
  await cancel(await bookedOn('2027-01-14 05:00'));
  await cancel(
    await bookedOn('2027-01-13 05:00', { ...MOBILE_ONLY, noMailbox: false })
  );
  expect(await textsAfterAMinute()).toEqual([
    {
      ...TEXT,
      text: expect.stringMatching(
        /^Shiftline: Trip cancelled\nWed 13 Jan at 22:18 from Market Square\n[ -~\n]+$/
      ),
    },
  ]);
});

test('a long announcement is cut to one text, and says so', async () => {
  const { admin, trip } = await bookedOn('2027-01-12 05:00');
  await ok(admin, announcementsApi.send, {
    body: { to: 'trip', tripId: trip.id, message: 'It’s icy. '.repeat(30) },
  });
  const [{ text }] = await textsAfterAMinute();
  expect(text).toHaveLength(160);
  expect(text).toMatch(/It's icy.*\.\.\. More in the app$/);
});

test('without a gateway nothing is texted, and a pattern needs its {number}', async () => {
  ctx.settings.SMS_GATEWAY = undefined;
  await cancel(await bookedOn('2027-01-12 05:00'));
  expect(await textsAfterAMinute()).toEqual([]);
  expect(
    settingsSchema.shape.SMS_GATEWAY.safeParse('all@sms.example.test').success
  ).toBe(false);
});

test('letters that an SMS lacks go plain, and those that it has stay', () => {
  expect(inSmsAlphabet('Łódź, Đakovo, İzmir Kapı, Sacré-Cœur')).toBe(
    'Lodz, Dakovo, Izmir Kapi, Sacré-Coeur'
  );
  expect(inSmsAlphabet('Größe, Ærø')).toBe('Größe, Ærø');
});
