// The whole product for one test file: the real server on a throw-away
// database, real SMTP, and phones and portals in Chromium.

import { createServer } from 'node:http';
import { createApiClient } from '@shiftline/shared/client/apiClient';
import { portalAuthApi } from '@shiftline/shared/contracts/auth';
import { millis, type Time } from '@shiftline/shared/rules/time';
import express from 'express';
import { afterAll, beforeEach, inject } from 'vitest';
import { createThrowAwayDatabase } from '../../../dev/database';
import { startInbox } from '../../../dev/mail/inbox';
import { listen, LOOPBACK } from '../../../dev/listen';
import { attachGateway } from '../../../dev/preview/gateway';
import { createLogger } from '../../../packages/server/src/config/logger';
import {
  readSettings,
  settingsSchema,
} from '../../../packages/server/src/config/settings';
import { UserEntity } from '../../../packages/server/src/db/entities/User';
import { allJobs } from '../../../packages/server/src/jobs';
import { signAccessToken } from '../../../packages/server/src/services/people/auth/accessTokens';
import { hashPassword } from '../../../packages/server/src/services/people/auth/passwords';
import { readAccount } from '../../../packages/server/src/services/people/ownAccount';
import { startSignIn } from '../../../packages/server/src/services/people/auth/signIns';
import {
  inTransaction,
  type Caller,
} from '../../../packages/server/src/services/context';
import { createSmtpMailer } from '../../../packages/server/src/services/notifications/mail/smtpMailer';
import { startOneThreadServer } from '../../../dev/oneThreadServer';
import { testEnvironment } from '../../../packages/server/test/support/environment';
import { berlin } from '../../../packages/server/test/support/site';
import type { Switches } from '../../../dev/web/phone/switches';
import { launchChromium } from '../../../dev/chromium';
import { expect, openPage, type PageOptions } from './browser';
import { startPhone } from './phone';

export { berlin, createSite } from '../../../packages/server/test/support/site';
export { expect };

/** Each test starts here, on a Tuesday, and time runs on. */
const START = berlin('2027-01-12 03:00');
const PHONE_SIZE = { width: 390, height: 844 };
const LAPTOP_SIZE = { width: 1360, height: 850 };

function createTickingClock() {
  let aheadMs = millis(START) - Date.now();
  return {
    now: () => new Date(Date.now() + aheadMs),
    set: (time: Time) => void (aheadMs = millis(time) - Date.now()),
    advance: (ms: number) => void (aheadMs += ms),
  };
}

async function waitForBuild(page: 'phone' | 'portal') {
  const reply = await fetch(`${inject('pages').builderUrl}/${page}`);
  if (!reply.ok) throw new Error(await reply.text());
}

/** Call once, at the top of a test file. */
export async function startProduct() {
  const [database, inbox, browser] = await Promise.all([
    createThrowAwayDatabase(),
    startInbox(),
    launchChromium(),
  ]);
  const gateway = createServer();
  const url = `http://${LOOPBACK}:${await listen(gateway)}`;
  const clock = createTickingClock();
  const settings = readSettings(settingsSchema, {
    ...testEnvironment(database.url),
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
  });
  const { ctx, port, stop } = await startOneThreadServer({
    settings,
    clock,
    log: createLogger('error'),
    mailer: createSmtpMailer(settings),
  });
  attachGateway(
    gateway,
    express.static(inject('pages').directory),
    async () => port
  );

  beforeEach(() => clock.set(START));
  afterAll(async () => {
    await browser.close();
    gateway.close();
    await stop();
    await Promise.all([inbox.stop(), database.drop()]);
  });

  /** The apps' own typed client, as this user. A refusal throws an ApiError. */
  function as(user: Caller) {
    let token: string | null = null;
    const renew = async () => void (token = await signAccessToken(ctx, user));
    return createApiClient({
      baseUrl: url,
      tokens: { current: () => token, renew, onRefused() {} },
    });
  }

  async function signInOf(user: UserEntity) {
    const { tokens } = await inTransaction(ctx, tx => startSignIn(tx, user));
    return {
      refreshToken: tokens.refreshToken,
      user: await readAccount(ctx, user),
    };
  }

  /** Signed in as `user`, or on Sign in for null. */
  async function openPhone(
    user: UserEntity | null,
    {
      scheme,
      size = PHONE_SIZE,
      context,
      ...switches
    }: PageOptions & Partial<Switches> = {}
  ) {
    await waitForBuild('phone');
    const page = await openPage(browser, user?.role ?? 'phone', {
      scheme,
      size,
      context,
    });
    return startPhone(page, url, user && (await signInOf(user)), switches);
  }

  /** The same for the portal. `path` is what follows /portal. */
  async function openPortal(
    admin: UserEntity | null,
    { path = '/', ...options }: PageOptions & { path?: string } = {}
  ) {
    await waitForBuild('portal');
    const page = await openPage(browser, 'portal', {
      size: LAPTOP_SIZE,
      ...options,
    });
    if (admin) {
      const password = 'only for this test';
      await ctx.db.update(UserEntity, admin.id, {
        passwordHash: await hashPassword(password),
      });
      await page.request.post(url + portalAuthApi.signIn.path, {
        data: { email: admin.email, password },
        failOnStatusCode: true,
      });
    }
    await page.goto(`${url}/portal${path}`);
    return page;
  }

  /** Waits for mail to an address, and gives the newest that matches. */
  async function mailTo(address: string, subject = /./) {
    const find = () =>
      inbox.mails.find(
        mail => mail.to === address && subject.test(mail.subject)
      );
    await expect.poll(find, `mail to ${address}`).toBeDefined();
    return find()!;
  }

  /** Jobs also run by themselves. This saves waiting for their next turn. */
  async function runJobs() {
    for (const job of allJobs) await job.run(ctx);
  }

  return {
    ctx,
    db: ctx.db,
    url,
    clock,
    mails: inbox.mails,
    as,
    openPhone,
    openPortal,
    mailTo,
    runJobs,
  };
}
