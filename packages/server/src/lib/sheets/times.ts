// Reads typed times of day.

import { minuteOfDay } from '@shiftline/shared/rules/time';

export const TIME_AFTER_DATE =
  /(?:(?<=\d)t|,? (?:at )?)(\d{1,2}:\d\d)(?::\d\d(?:\.\d+)?)?( ?[ap]\.?m\.?)?(z|[+-]\d\d:?\d\d)?$/;
const CLOCK =
  /^(\d{1,2}?)(?: ?[:.,;h]? ?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m?\.?|h|hrs?|uhr)?$/;
/** Excel shortens a typed 5.10 to 5.1. Only 5.5 might also be half past. */
const LOST_ZERO = /^\d\d?[.,][1-4]$/;

/** Timetables count on past midnight: 25:10 is 01:10 on the next day. */
const LAST_HOUR = 35;

export const twoDigits = (value: string | number) =>
  String(value).padStart(2, '0');

function parseClock(text: string): string | null {
  const [, hourText, minute = '00', half] = CLOCK.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || Number(minute) > 59 || hour > (half ? 12 : LAST_HOUR))
    return null;
  const fromMidnight = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${twoDigits(fromMidnight)}:${minute}`;
}

/** The local time in a cell that holds a date and a time. */
export function timeAfterDate(text: string): string | null {
  const found = TIME_AFTER_DATE.exec(text.toLowerCase());
  const [, clock, half = '', zone] = found ?? [];
  // In "until 14:00" and "06:00 - 14:00" no date comes before it.
  const followsDate = /^[^:\d]*\d[^:]*$/.test(text.slice(0, found?.index));
  return clock && !zone && followsDate ? parseClock(clock + half) : null;
}

/** "05:10", from "5:10", "5.10 am (early)", "0510" or Excel's fraction of a day. */
export function parseTime(typed: string): string | null {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/ ?\([^\d()]{3,}\)$/, '');
  if (/^0[.,](\d|\d{3,})$/.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * 24 * 60);
    return parseClock(`${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`);
  }
  return parseClock(text.replace(LOST_ZERO, '$&0')) ?? timeAfterDate(text);
}

/** 25:10 as a clock shows it. */
export const onTheClock = (time: string) =>
  twoDigits(Number(time.slice(0, 2)) % 24) + time.slice(2);

const RANGE = /^(\d.*?) ?(?:\p{Pd}|\bto\b|\bbis\b| a | do ) ?(\d.*)$/iu;

/** A cell may also hold its two times on two lines. */
const endsOf = (text: string) =>
  (RANGE.exec(text) ?? /^(\d\d?:\d\d)[ /]+(\d\d?:\d\d)$/.exec(text))?.slice(
    1
  ) ?? [];

/** Under Monday, "24:00-08:00" may begin that day or end it. */
export const startsPastMidnight = (text: string) =>
  (parseTime(endsOf(text)[0] ?? '') ?? '') >= '24';

/** From "0600-1400" or "10pm – 6am". Null for "2-10", which may be morning or afternoon. */
export function parseHours(
  text: string
): { startTime: string; endTime: string } | null {
  const ends = endsOf(text);
  const [start, end] = ends.map(parseTime);
  if (!start || !end || startsPastMidnight(text)) return null;
  const [startTime, endTime] = [onTheClock(start), onTheClock(end)];
  const hours =
    ((minuteOfDay(endTime) - minuteOfDay(startTime)) / 60 + 24) % 24;
  const halves = ends.filter(one => /[ap]/i.test(one)).length;
  const isOn24HourClock =
    start >= '13' ||
    end >= '13' ||
    ends.some(one => one.startsWith('0')) ||
    ends.every(one => /^\d\d\D?\d\d/.test(one));
  const longest = [isOn24HourClock ? 16 : 0, 12, 24][halves] ?? 0;
  return hours > 0 && hours <= longest ? { startTime, endTime } : null;
}
