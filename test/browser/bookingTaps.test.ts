// How many taps a rider with a home stop needs, counted from Home, and that a
// tap too many does no harm.

import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { formatInZone } from '@shiftline/shared/rules/time';
import { test } from 'vitest';
import { berlin, createSite, expect, startProduct } from './support/product';

const product = await startProduct();

const WEDNESDAY = [
  'Wed 05:18 Market Square to Plant gate 2',
  'Wed 14:15 Plant gate 2 to Market Square',
];
const THURSDAY = WEDNESDAY.map(seat => seat.replace('Wed', 'Thu'));

/** The rider worked the early shift last Wednesday and Thursday. */
async function openHome() {
  const site = await createSite(product);
  const addShift = (day: string, status: 'scheduled' | 'completed') =>
    Promise.all([
      site.addTrip(berlin(`2027-01-${day} 05:00`), { status }),
      site.addTrip(berlin(`2027-01-${day} 14:15`), {
        status,
        route: site.toHome,
      }),
    ]);
  for (const day of ['06', '07'])
    for (const trip of await addShift(day, 'completed'))
      await site.addBooking(trip, site.rider, { status: 'attended' });
  for (const day of ['13', '14']) await addShift(day, 'scheduled');
  const { page } = await product.openPhone(site.rider);
  await page.getByText('No upcoming trips').waitFor();

  async function tap(...names: (string | RegExp)[]) {
    for (const name of names)
      await page
        .getByRole('button', { name, exact: true })
        .or(page.getByRole('switch', { name }))
        .first()
        .click();
  }

  async function seats() {
    const { items } = await product.as(site.rider).call(bookingsApi.list);
    return items
      .filter(({ status }) => status === 'booked')
      .map(({ pickupAt, stopName, destinationName }) => {
        const when = formatInZone(pickupAt, site.org.timezone, 'ddd HH:mm');
        return `${when} ${stopName} to ${destinationName}`;
      });
  }

  return { page, tap, seats };
}

test('one trip takes 2 taps, its trip home 1 more, and cancelling 2', async () => {
  const { tap, seats } = await openHome();

  await tap('Book', 'Book 05:00, Wed 13 Jan');
  await expect.poll(seats).toEqual([WEDNESDAY[0]]);
  await tap('Add 14:15 home');
  await expect.poll(seats).toEqual(WEDNESDAY);

  await tap(/^05:00.*Booked/);
  await tap('Cancel booking', 'Yes, cancel it');
  await expect.poll(seats).toEqual([WEDNESDAY[1]]);
});

test('booking both ways takes 4 taps through Trip detail', async () => {
  const { tap, seats } = await openHome();

  await tap('Book', /^05:00/, /^Add the trip home/, 'Book 2 trips');
  await expect.poll(seats).toEqual(WEDNESDAY);
});

test('My week, both ways, takes 3 taps', async () => {
  const { page, tap, seats } = await openHome();

  await tap('Book', 'My week', 'Book 4 trips');
  await expect(page.getByRole('alert')).toHaveText('4 trips booked');
  expect(await seats()).toEqual([...WEDNESDAY, ...THURSDAY]);
});

test('a double tap decides one request, on the phone and in the portal', async () => {
  const site = await createSite(product);
  const rider = product.as(site.rider);
  for (const day of [13, 14, 15])
    await rider.call(requestsApi.create, {
      body: {
        date: `2027-01-${day}`,
        direction: 'to_home',
        desiredTime: '18:00',
        stopId: site.toHome.stops[2].id,
        reason: 'Stock count',
      },
    });
  const { page } = await product.openPhone(site.manager);
  await page.getByRole('tab', { name: /Approvals/ }).click();
  const approve = page.getByRole('button', { name: /^Approve/ });
  const { x, y } = await approve.first().boundingBox();

  // Time stands still, so that a busy machine can't part the two taps.
  await page.evaluate(() => {
    const wait = window.setTimeout;
    window.setTimeout = (run, ms = 0) => wait(run, ms > 400 ? 60_000 : ms);
  });
  await page.mouse.click(x + 40, y + 20);
  await expect(approve).toHaveCount(2);
  await page.mouse.click(x + 46, y + 26);
  await page
    .getByRole('button', { name: /^Decline/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('Thu 14 Jan');

  const portal = await product.openPortal(site.admin, { path: '/requests' });
  await portal
    .getByRole('button', { name: /^Decline/ })
    .first()
    .dblclick({ delay: 80 });
  await expect(portal.getByRole('dialog')).toBeVisible();
  const { items } = await rider.call(requestsApi.list);
  expect(items.filter(({ status }) => status === 'pending')).toHaveLength(2);
});
