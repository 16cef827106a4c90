// The labels that the import pages share.

import type {
  DateOrder,
  DateQuestion,
  ImportKind,
  ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import { countOf, countPeople } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { withFallback } from '@shiftline/shared/words/unknownValues';

export const KIND_LABELS = withFallback(
  {
    shifts: {
      name: 'Shift sheet',
      title: 'Import shift sheet',
      purpose: 'Book a week of seats from your roster',
      willAdd: 'Will be booked',
      added: 'Booked',
      unchanged: 'Already booked',
      willNotify: 'Riders are notified of their new trips.',
      notified: 'Each rider was sent one notice.',
      count: (count: number) => countOf(count, 'booking'),
    },
    people: {
      name: 'People',
      title: 'Import people',
      purpose: 'Add and update accounts from your staff list',
      willAdd: 'Will be added',
      added: 'Added',
      unchanged: 'Already there',
      willNotify: 'New people get an invitation by email.',
      notified: 'Anyone new is invited by email.',
      count: countPeople,
    },
  } satisfies Record<ImportKind, object>,
  name => ({
    name,
    title: name,
    purpose: '',
    willAdd: 'Will be added',
    added: 'Added',
    unchanged: 'Already there',
    willNotify: '',
    notified: '',
    count: (count: number) => countOf(count, 'row'),
  })
);

export const readyCount = ({ counts }: ImportSummary): number =>
  counts.new + counts.changed;

export function outcomeLabels({ kind, status }: ImportSummary) {
  const { willAdd, added, unchanged } = KIND_LABELS[kind];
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

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

/** "Day first: 2 March 2027" */
export function dateOrderLabel({ readings }: DateQuestion, order: DateOrder) {
  const date = readings[order];
  return (
    DATE_ORDER_LABELS[order] +
    (date ? `: ${formatDate(date, 'D MMMM YYYY')}` : '')
  );
}
