// A report's preset date ranges, and the periods and scale of its chart.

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

export type Period = Figures & { label: string };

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

const SCALE_STEPS = 5;

/** From 0 in a few steps of 1, 2 or 5 times a power of ten. */
export function scaleUpTo(highest: number): number[] {
  const least = Math.max(1, highest / SCALE_STEPS);
  const power = 10 ** Math.floor(Math.log10(least));
  const step = power * ([1, 2, 5].find(times => times * power >= least) ?? 10);
  const length = Math.max(1, Math.ceil(highest / step)) + 1;
  return Array.from({ length }, (_, index) => index * step);
}
