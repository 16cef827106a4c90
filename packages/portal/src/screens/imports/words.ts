// What an import's pages call things.

import type {
  DateOrder,
  DateQuestion,
  ImportKind,
  ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, countPeople } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';

export const KIND_WORDS = {
  shifts: {
    name: 'Shift sheet',
    title: 'Import shift sheet',
    purpose: 'Book a week of seats from your roster',
    willAdd: 'Will be booked',
    added: 'Booked',
    unchanged: 'Already booked',
    willTell: 'Riders are notified of their new trips.',
    told: 'Each rider was sent one notice.',
    count: (count: number) => countOf(count, 'booking'),
  },
  people: {
    name: 'People',
    title: 'Import people',
    purpose: 'Add and update accounts from your staff list',
    willAdd: 'Will be added',
    added: 'Added',
    unchanged: 'Already there',
    willTell: 'New people get an invitation by email.',
    told: 'Anyone new is invited by email.',
    count: countPeople,
  },
} satisfies Record<ImportKind, object>;

export const readyCount = ({ counts }: ImportSummary): number =>
  counts.new + counts.changed;

export function outcomeNames({ kind, status }: ImportSummary) {
  const { willAdd, added, unchanged } = KIND_WORDS[kind];
  return status === 'applied'
    ? {
        new: added,
        changed: 'Changed',
        unchanged,
        error: 'Skipped',
        ready: 'Applied',
      }
    : {
        new: willAdd,
        changed: 'Will change',
        unchanged,
        error: 'Need attention',
        ready: 'Ready',
      };
}

const ORDER_NAMES: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

/** "Day first: 2 March 2027" */
export function readingOf({ readings }: DateQuestion, order: DateOrder) {
  const date = readings[order];
  return (
    ORDER_NAMES[order] + (date ? `: ${formatDate(date, 'D MMMM YYYY')}` : '')
  );
}
