// Uploads spreadsheets to the portal, and reads its downloads.

import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  openXlsx,
  recordsOf,
} from '../../../packages/server/test/sheets/files';

export {
  book,
  csv,
  SHIFT_HEADER,
  xlsx,
} from '../../../packages/server/test/sheets/files';
export { shift } from '../../../packages/server/test/sheets/importing';

export const uploadSheet = (
  page: Page,
  file: { name: string; content: Buffer }
) =>
  page.getByLabel('Spreadsheet file').setInputFiles({
    name: file.name,
    mimeType: 'application/octet-stream',
    buffer: file.content,
  });

/** The rows of the workbook that a button downloads. */
export async function downloadRows(page: Page, button: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: button }).click(),
  ]);
  const workbook = await openXlsx(await readFile(await download.path()));
  return recordsOf(workbook.worksheets[0]);
}
