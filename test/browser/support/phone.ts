// A phone's page, with handles on its stand-ins.

import type { Page } from '@playwright/test';
import { formatDate } from '@shiftline/shared/rules/time';
import type { ManualFix } from '../../../dev/web/phone/gps';
import type { Switches } from '../../../dev/web/phone/switches';
import { expect } from './browser';

export type Phone = Awaited<ReturnType<typeof startPhone>>;

export async function startPhone(
  page: Page,
  url: string,
  signIn: object | null,
  switches: Partial<Switches>
) {
  const openedLinks: string[] = [];
  await page.exposeFunction('noteLink', link => openedLinks.push(link));
  await page.addInitScript(
    ({ signIn, switches }) => {
      window.open = link => void window.noteLink(link);
      if (sessionStorage.length > 0) return;
      sessionStorage['phone/system/switches'] = JSON.stringify(switches);
      if (signIn)
        sessionStorage['phone/secure/signIn'] = JSON.stringify(signIn);
    },
    { signIn, switches: { gps: 'manual', push: 'polling', ...switches } }
  );
  await page.goto(`${url}/phone/`);

  const set = (changes: Partial<Switches>) =>
    page.evaluate(changes => window.phone.setSwitches(changes), changes);
  const tray = () => page.evaluate(() => window.phone.trayNotices.get());
  const picker = page.locator('dialog.picker');
  const confirmPick = () => picker.locator('footer button').last().click();

  return {
    page,
    /** What the app has handed to other apps, such as Maps. */
    openedLinks,
    set,
    tray,
    usage: () => page.evaluate(() => window.phone.usage),

    /** A cold start. Storage and switches stay, so it also works offline. */
    restart: () => page.reload(),

    /** The receiver repeats it every second, until the next or `gps: 'lost'`. */
    feedFix: (fix: ManualFix) =>
      page.evaluate(({ lat, lng, heading = null, speed = null, takenAt }) => {
        window.phone.setSwitches({ gps: 'manual' });
        window.phone.manualFix.set({
          lat,
          lng,
          heading,
          speed,
          ...(takenAt && { takenAt }),
        });
      }, fix),

    /** Holds a PNG, such as another page's screenshot, up to the camera. */
    showCamera: (png: Buffer | null) =>
      page.evaluate(
        picture => window.phone.heldPicture.set(picture),
        png && `data:image/png;base64,${png.toString('base64')}`
      ),

    /** Waits for a notice whose title or body matches, and taps it. */
    async tapNotice(words: string | RegExp) {
      const find = async () =>
        (await tray()).find(({ title, body }) =>
          `${title}\n${body}`.match(words)
        );
      await expect.poll(find).toBeDefined();
      await page.evaluate(
        notice => window.phone.tapNotice(notice),
        await find()
      );
    },

    /** In the open date dialog. It looks forward from the month on show. */
    async pickDate(date: string) {
      const day = picker.getByLabel(formatDate(date, 'dddd D MMMM'));
      await picker.waitFor();
      while (!(await day.isVisible()))
        await picker.getByLabel('Next month').click();
      await day.click();
      await confirmPick();
    },

    /** In the open time dialog, to five minutes. */
    async pickTime(time: string) {
      await picker.getByLabel('Hour').getByText(time.slice(0, 2)).click();
      await picker.getByLabel('Minute').getByText(time.slice(3)).click();
      await confirmPick();
    },
  };
}
