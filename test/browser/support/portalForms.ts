// Works the portal's forms and menus by their labels.

import type { Locator, Page } from '@playwright/test';
import { expect } from './browser';

export const press = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true }).click();

/** A pattern chooses an option, and text is typed. */
export async function fillIn(
  within: Locator,
  fields: Record<string, string | RegExp>
) {
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value === 'string') {
      await within.getByRole('textbox', { name }).fill(value);
    } else {
      await within.getByRole('combobox', { name, exact: true }).click();
      await within.page().getByRole('option', { name: value }).click();
    }
  }
}

export async function chooseFromMenu(page: Page, menu: string, item: string) {
  await page.getByRole('button', { name: menu }).click();
  await page.getByRole('menuitem', { name: item }).click();
}

export const chooseAction = (page: Page, subject: string, action: string) =>
  chooseFromMenu(page, `Actions for ${subject}`, action);

/** Fills the open dialog in, presses its button and waits for it to close. */
export async function submit(
  page: Page,
  button: string,
  fields: Record<string, string | RegExp> = {}
) {
  const dialog = page.getByRole('dialog');
  await fillIn(dialog, fields);
  await press(dialog, button);
  await expect(dialog).toBeHidden();
}

export const visit = (page: Page, name: string) =>
  page.getByRole('link', { name, exact: true }).click();

export const rowWith = (page: Page, hasText: string) =>
  page.getByRole('row').filter({ hasText });
