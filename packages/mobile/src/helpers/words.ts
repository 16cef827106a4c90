// Small pieces of phrasing.

import type { Notice } from '@shiftline/shared/contracts/notices';
import { describeNotice } from '@shiftline/shared/rules/noticeText';
import { i18n } from '../i18n/i18n';

/** "North line · To work", without the parts that are missing. */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? i18n.t('common.metres', { value: rounded })
    : i18n.t('common.kilometres', { value: (metres / 1000).toFixed(1) });
}

export const noticeText = (notice: Notice, timezone: string) =>
  describeNotice(notice, timezone, (key, replace) =>
    i18n.t(`notices.${key}`, { replace })
  );
