// Walks every phone screen on a small phone, and has axe judge both themes.

import AxeBuilder from '@axe-core/playwright';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { test } from 'vitest';
import type { Phone } from './support/phone';
import { berlin, expect, startProduct } from './support/product';
import { bookedTrip, shown } from './support/ride';

const size = { width: 360, height: 640 };

const product = await startProduct();

async function audit({ page, set }: Phone, screen: string | RegExp) {
  await shown(page, screen).first().waitFor();
  const axe = () => new AxeBuilder({ page }).setLegacyMode();
  await set({ appearance: 'light' });
  const light = await axe().analyze();
  // The themes differ in nothing but colour.
  await set({ appearance: 'dark' });
  const dark = await axe().withRules('color-contrast').analyze();

  const faults = [...light.violations, ...dark.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`)
    );
  expect(faults, `the screen with “${screen}”`).toEqual([]);
}

/** Each step taps a control, and audits the screen that shows the text. */
async function walk(phone: Phone, steps: [string | RegExp, string?][]) {
  for (const [name, text] of steps) {
    const [button, tab, radio] = (['button', 'tab', 'radio'] as const).map(
      role => phone.page.getByRole(role, { name, exact: true })
    );
    await button.or(tab).or(radio).first().click();
    if (text) await audit(phone, text);
  }
}

test('signing in', async () => {
  const site = await bookedTrip(product, '03:00');
  const phone = await product.openPhone(site.admin, { size });
  await audit(phone, 'Admins use the web portal');
  await walk(phone, [['Sign out'], ['Sign in', 'Enter your password']]);
  await phone.page.getByLabel('Work email').fill(site.rider.email);
  await walk(phone, [['Email me a code instead', 'Check your email']]);
});

test('booking, requests and the account', async () => {
  const site = await bookedTrip(product, '03:00');
  const { manager, toHome } = site;
  await site.addBooking(site.trip, manager);
  await site.addTrip(berlin('2027-01-13 05:00'));
  await site.addTrip(berlin('2027-01-13 14:15'), { route: toHome });
  await site.addBooking(
    await site.addTrip(berlin('2027-01-06 05:00'), { status: 'completed' }),
    manager,
    { status: 'no_show' }
  );
  await product.as(site.rider).call(requestsApi.create, {
    body: {
      date: '2027-01-13',
      direction: 'to_home',
      desiredTime: '14:00',
      stopId: toHome.stops[2].id,
      reason: 'Stock count',
    },
  });

  const phone = await product.openPhone(manager, {
    size,
    trayPermission: 'denied',
  });
  await audit(phone, /Next trip/);
  await walk(phone, [
    [/^Notifications/, 'asks for an extra trip'],
    ['Back'],
    ['Request extra trip'],
    ['Submit', 'Choose a time'],
    ['Back'],
    [/Next trip/, 'Board here'],
    ['Cancel booking', 'Cancel this booking?'],
    ['Keep my seat'],
    ['Back'],
    ['Book', 'Set your home stop'],
    [/Choose your stop/, 'Tap the stop where you will board'],
    [/^Mill Lane\s*05:09/, 'Add the trip home'],
    ['Back'],
    ['My week', 'Book 1 trip'],
    ['Back'],
    [/Approvals/, 'Stock count'],
    [/History/, 'Wed 6 Jan'],
    [/05:18.*No-show/, 'Something else'],
    ['I felt unsafe', 'Send report'],
    ['Back'],
    ['Back'],
    [/Profile/, 'No home stop yet'],
    [/^Password/, 'New password'],
    ['Back'],
    ['Set on map', 'Drivers see this stop'],
    [/^Home stop/, 'Riverside depot'],
  ]);
});

test('a ride, on the rider’s phone and the driver’s', async () => {
  const site = await bookedTrip(product, '05:00');
  const [rider, driver] = await Promise.all([
    product.openPhone(site.rider, { size }),
    product.openPhone(site.driver, { size }),
  ]);
  await audit(driver, 'Start trip');
  await walk(driver, [
    [/Profile/, 'Appearance'],
    [/Today/],
    ['Start trip', 'Mei Tanaka'],
    ['Show QR', 'No location fix'],
  ]);

  await driver.feedFix({ lat: 52, lng: 10 });
  await audit(driver, 'New code in');
  await walk(rider, [
    ['Track bus', 'Arriving in'],
    ['Scan to board', 'Look for KT 4821'],
  ]);
  await rider.showCamera(await driver.page.screenshot());
  await audit(rider, 'You’re on board');
});
