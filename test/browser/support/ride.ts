// A 05:00 trip with the rider booked at Market Square, and steps that tests share.

import type { Page } from '@playwright/test';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { berlin, createSite, type startProduct } from './product';

type Product = Awaited<ReturnType<typeof startProduct>>;

export async function bookedTrip(product: Product, time: string) {
  product.clock.set(berlin(`2027-01-12 ${time}`));
  const site = await createSite(product);
  const trip = await site.addTrip(berlin('2027-01-12 05:00'));
  const booking = await site.addBooking(trip);
  const params = { id: trip.id };
  const start = () =>
    product.as(site.driver).call(boardingApi.start, { params });
  return { ...site, trip, booking, params, start };
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Screens under the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Opens Show QR, and gives the driver's whole screen as a camera sees it. */
export async function photographCode(page: Page) {
  await press(page, 'Show QR');
  await page.getByRole('img', { name: 'Check-in code' }).waitFor();
  return page.screenshot();
}
