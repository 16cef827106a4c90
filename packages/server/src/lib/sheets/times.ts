// Reads typed times of day.

export const TIME_AFTER_DATE =
  /(?:(?<=\d)t|,? (?:at )?)(\d{1,2}:\d\d)(?::\d\d(?:\.\d+)?)?( ?[ap]\.?m\.?)?(z|[+-]\d\d:?\d\d)?$/;
const CLOCK =
  /^(\d{1,2}?)(?: ?[:.,;h]? ?(\d\d)(?:[:.]\d\d(?:\.\d+)?)?)? ?(?:([ap])\.?m?\.?|h|hrs?|uhr)?$/;
/** Excel shortens a typed 5.10 to 5.1. Only 5.5 might also be half past. */
const LOST_ZERO = /^\d\d?[.,][1-4]$/;

export const twoDigits = (value: string | number) =>
  String(value).padStart(2, '0');

function parseClock(text: string): string | null {
  const [, hourText, minute = '00', half] = CLOCK.exec(text) ?? [];
  const hour = Number(hourText);
  if (!hourText || Number(minute) > 59 || hour > (half ? 12 : 24)) return null;
  const fromMidnight = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return `${twoDigits(fromMidnight)}:${minute}`;
}

/** The local time in a cell that holds a date and a time. */
function timeAfterDate(text: string): string | null {
  const [, clock, half = '', zone] = TIME_AFTER_DATE.exec(text) ?? [];
  return clock && !zone ? parseClock(clock + half) : null;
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
