// Which of a timetable's versions holds on a date, and how two of them differ.

import {
  TIMETABLE_TERMS,
  type TimetableTerms,
} from '../contracts/admin/timetables';
import { LAST_DATE } from '../contracts/fields';
import { addDays } from './time';

type Term = keyof TimetableTerms;

export const pickTerms = <Picked extends Term = Term>(
  source: TimetableTerms,
  terms = TIMETABLE_TERMS as readonly Term[] as readonly Picked[]
) =>
  Object.fromEntries(terms.map(term => [term, source[term]])) as Pick<
    TimetableTerms,
    Picked
  >;

export const termsThatDiffer = (a: TimetableTerms, b: TimetableTerms) =>
  TIMETABLE_TERMS.filter(term => String(a[term]) !== String(b[term]));

export const termsOn = <Terms extends TimetableTerms>(
  timetable: NoInfer<Terms> & { changes: (Terms & { applyFrom: string })[] },
  date: string
): Terms =>
  timetable.changes.filter(({ applyFrom }) => applyFrom <= date).at(-1) ??
  timetable;

/** Dates of departure, both included. */
export type Dates = Pick<TimetableTerms, 'fromDate' | 'untilDate'>;

/** The first of the dates and, if they end, the day after the last. */
export const edgesOf = ({ fromDate, untilDate }: Dates) =>
  untilDate && untilDate < LAST_DATE
    ? [fromDate, addDays(untilDate, 1)]
    : [fromDate];
