// Weekdays in words.

export const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Every day", "Mon to Fri" or "Mon, Wed". The days come in order. */
export function nameWeekdays(days: readonly number[]): string {
  if (days.length === WEEKDAYS.length) return 'Every day';
  const names = days.map(day => WEEKDAYS[day - 1]);
  const isOneRun = Math.max(...days) - Math.min(...days) < days.length;
  return isOneRun && days.length > 2
    ? `${names[0]} to ${names.at(-1)}`
    : names.join(', ');
}
