// Formats small pieces of text.

import {
  isKnownNotice,
  type NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import { formatDate } from '@shiftline/shared/rules/time';
import type { calendar } from '@shiftline/shared/words/en/app/calendar';
import { faultOf } from '@shiftline/shared/words/fault';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import { i18n, inWords } from '../i18n/i18n';

/** Anything longer is a description of the bus, and may need to wrap. */
const LONGEST_PLATE = 12;

/** "North line · To work". Skips empty parts, and never wraps before a dot. */
export const dotJoin = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join('\u00A0· ');

export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return i18n.t('common.metres', { value: rounded });
  const value = (metres / 1000)
    .toFixed(1)
    .replace('.', i18n.t('common.decimalMark'));
  return i18n.t('common.kilometres', { value });
}

/** "Thu 14 Jan" for 2027-01-14, unless another pattern is named. */
export const dateText = (
  date: string,
  pattern: keyof typeof calendar.patterns = 'day'
) => formatDate(date, i18n.t(`calendar.patterns.${pattern}`));

/** "January 2027" for 2027-01. */
export const monthText = (month: string) => dateText(`${month}-01`, 'month');

/** The server's words stand in for a notice that this app doesn't understand. */
export const noticeText = (record: NotificationRecord, timezone: string) =>
  record.title && !isKnownNotice(record)
    ? { title: record.title, body: record.body }
    : describeNotice(record, timezone, inWords);

const FIRST_PLACES = ['first', 'second', 'third'] as const;

/** "2nd", for a place in line. */
export const placeText = (place: number): string =>
  i18n.t(`waitlist.place.${FIRST_PLACES[place - 1] ?? 'later'}`, { place });

export const faultText = (error?: { message?: string }) =>
  error?.message && inWords(faultOf(error.message));

/** Uses non-breaking spaces, so that a plate stays on one line. */
export const plateText = (plate: string): string =>
  plate.length <= LONGEST_PLATE ? plate.replaceAll(' ', '\u00A0') : plate;

export function truncate(text: string, limit: number): string {
  const letters = [...text];
  if (letters.length <= limit) return text;
  const start = letters.slice(0, limit - 1).join('');
  return `${start.trimEnd()}…`;
}
