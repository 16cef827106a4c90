// What an operator has after following the README: the built server as its own
// process, on an empty database. It needs `npm run build`.

import { execFile } from 'node:child_process';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import express from 'express';
import { afterAll, inject, onTestFinished } from 'vitest';
import { createThrowAwayDatabase } from '../../../dev/database';
import { startInbox } from '../../../dev/mail/inbox';
import { listen, LOOPBACK } from '../../../dev/listen';
import { attachGateway } from '../../../dev/preview/gateway';
import { startProductionServer } from '../../../dev/productionServer';
import { testEnvironment } from '../../../packages/server/test/support/environment';
import { launchChromium } from '../../../dev/chromium';
import { expect, openPage } from './browser';
import { startPhone } from './phone';

/** Call once, at the top of a test file. */
export async function prepareProduction() {
  const [database, inbox, browser] = await Promise.all([
    createThrowAwayDatabase(),
    startInbox(),
    launchChromium(),
  ]);
  const settings = {
    ...testEnvironment(database.url),
    SMTP_URL: inbox.smtpUrl,
  };
  afterAll(() => Promise.all([browser.close(), inbox.stop(), database.drop()]));

  const createOrganisation = (adminEmail: string) =>
    promisify(execFile)(
      'npm',
      [
        ...['run', 'org:create', '--'],
        ...['--name', 'Harbour Foods', '--timezone', 'Asia/Kolkata'],
        ...['--admin-name', 'Asha Rao', '--admin-email', adminEmail],
      ],
      { env: { ...process.env, ...settings } }
    );

  async function start(moreSettings: Record<string, string> = {}) {
    const server = await startProductionServer({
      ...settings,
      ...moreSettings,
    });
    onTestFinished(async () => void (await server.stop()));

    async function openPortal(initScript?: () => void) {
      const page = await openPage(browser, 'portal', {
        size: { width: 1360, height: 850 },
      });
      if (initScript) await page.addInitScript(initScript);
      await page.route(
        ({ hostname }) => hostname !== LOOPBACK,
        request => request.abort()
      );
      await page.goto(server.url);
      return page;
    }

    async function openPhone() {
      const { builderUrl, directory } = inject('pages');
      await fetch(`${builderUrl}/phone`);
      const gateway = createServer();
      attachGateway(
        gateway,
        express.static(directory),
        async () => server.port
      );
      const url = `http://${LOOPBACK}:${await listen(gateway)}`;
      onTestFinished(() => void gateway.close());
      const page = await openPage(browser, 'phone', {
        size: { width: 390, height: 844 },
      });
      await startPhone(page, url, null, {});
      return page;
    }

    return { openPortal, openPhone };
  }

  /** The portal and the phone word these steps alike. */
  async function signInByCode(page: Page, email: string) {
    const mailedCode = () =>
      inbox.mails
        .find(({ to, subject }) => to === email && /\d{6}/.test(subject))
        ?.subject.match(/\d{6}/)[0];
    await page.getByLabel('Work email').fill(email);
    await page.getByRole('button', { name: 'Email me a code instead' }).click();
    await expect.poll(mailedCode).toBeDefined();
    await page.getByLabel('6-digit code').fill(mailedCode());
  }

  return { createOrganisation, start, signInByCode };
}
