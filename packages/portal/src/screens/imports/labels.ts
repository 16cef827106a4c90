// The labels that the import pages share.

import {
  READY_OUTCOMES,
  type DateOrder,
  type DateQuestion,
  type ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import type { ImportKind } from '@shiftline/shared/contracts/admin/sheets';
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
      unchanged: 'No change',
      willNotify: 'New people with an email get an invitation.',
      notified: 'Anyone new with an email is invited.',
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
  READY_OUTCOMES.reduce((sum, outcome) => sum + (counts[outcome] ?? 0), 0);

/** Read, and not yet confirmed. */
export const isPreview = ({ status, rowsSaved }: ImportSummary): boolean =>
  (status === 'uploaded' || status === 'validated') && rowsSaved === null;

export function outcomeLabels({ kind, status }: ImportSummary) {
  const { willAdd, added, unchanged } = KIND_LABELS[kind];
  return status === 'applied'
    ? {
        new: added,
        changed: 'Changed',
        deactivated: 'Deactivated',
        unchanged,
        error: 'Skipped',
        ready: 'Applied',
      }
    : {
        new: willAdd,
        changed: 'Will change',
        deactivated: 'Will be deactivated',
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
