// A report's preset date ranges, and the grouping of its days for charts.

import type {
  Figures,
  Report,
  ReportRange,
} from '@shiftline/shared/contracts/admin/reports';
import { noFigures, sumByKey } from '@shiftline/shared/rules/figures';
import {
  addDays,
  daysBetween,
  formatDate,
  startOfWeek,
} from '@shiftline/shared/rules/time';

const firstOfMonth = (date: string) => `${date.slice(0, 7)}-01`;

export const lastDays = (today: string, days: number): [string, string] => [
  addDays(today, 1 - days),
  today,
];

export function presetRanges(
  today: string
): { label: string; value: [string, string] }[] {
  const endOfLastMonth = addDays(firstOfMonth(today), -1);
  const monday = startOfWeek(today);
  return [
    { label: 'Last 7 days', value: lastDays(today, 7) },
    { label: 'Last 28 days', value: lastDays(today, 28) },
    { label: 'Last week', value: [addDays(monday, -7), addDays(monday, -1)] },
    { label: 'Next week', value: [addDays(monday, 7), addDays(monday, 13)] },
    { label: 'This month', value: [firstOfMonth(today), today] },
    {
      label: 'Last month',
      value: [firstOfMonth(endOfLastMonth), endOfLastMonth],
    },
    { label: 'This year', value: [`${today.slice(0, 4)}-01-01`, today] },
  ];
}

const DAY = {
  name: 'day',
  startOf: (date: string) => date,
  pattern: 'ddd D MMM',
};
const WEEK = { name: 'week', startOf: startOfWeek, pattern: 'D MMM' };
const MONTH = { name: 'month', startOf: firstOfMonth, pattern: 'MMM YYYY' };

type Period = Figures & { label: string };

/** Sums by day, week or month, by the range's length. Empty periods are kept. */
export function groupByPeriod({ from, to }: ReportRange, days: Report['days']) {
  const length = daysBetween(from, to) + 1;
  const longStep = length > 366 ? MONTH : WEEK;
  const { name, startOf, pattern } = length > 62 ? longStep : DAY;
  const byDate = new Map(days.map(day => [day.date, day]));
  const periods = new Map<string, Period>();
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const start = startOf(date);
    const label = { label: formatDate(start, pattern) };
    sumByKey(periods, start, label, byDate.get(date) ?? noFigures());
  }
  return { step: name, periods: [...periods.values()] };
}
