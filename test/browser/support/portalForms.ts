// Works the portal's forms and menus by their labels.

import type { Locator, Page } from '@playwright/test';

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

export async function chooseAction(
  page: Page,
  subject: string,
  action: string
) {
  await press(page, `Actions for ${subject}`);
  await page.getByRole('menuitem', { name: action }).click();
}
