// The labels that the import pages share.

import {
  READY_OUTCOMES,
  type ImportJob,
  type ImportSummary,
} from '@shiftline/shared/contracts/admin/imports';
import type { ImportKind } from '@shiftline/shared/contracts/admin/sheets';
import {
  countOf,
  countPeople,
  formatNumber,
} from '@shiftline/shared/rules/counts';
import { withFallback } from '@shiftline/shared/words/unknownValues';

export const KIND_LABELS = withFallback(
  {
    shifts: {
      name: 'Shift sheet',
      title: 'Import shift sheet',
      purpose: 'Upload the roster as you keep it, and the seats follow',
      willAdd: 'Will be booked',
      added: 'Booked',
      unchanged: 'Already booked',
      willNotify: 'Riders are told what changes for them.',
      notified: 'Riders are told what changed for them.',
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

const readyCount = ({ counts }: ImportSummary): number =>
  READY_OUTCOMES.reduce((sum, outcome) => sum + (counts[outcome] ?? 0), 0);

/** Read, and not yet confirmed. */
export const isPreview = ({ status, rowsSaved }: ImportSummary): boolean =>
  (status === 'uploaded' || status === 'validated') && rowsSaved === null;

export const isRoster = ({ layout }: ImportSummary) => layout !== 'table';

/** A row is also applied, and needs attention, if it leaves someone without a seat. */
export const skipsEveryFault = (job: ImportSummary) =>
  !isRoster(job) && job.counts.released === 0;

/** The rows and roster days that Confirm saves. A day may have no seat yet. */
export const workCount = (job: ImportJob): number =>
  job.changedDays + (isRoster(job) ? 0 : readyCount(job));

/** What Confirm confirms. */
export function describeReady(job: ImportSummary): string {
  if (isRoster(job)) return 'roster';
  if (job.counts.released > 0 || readyCount(job) === 0) return 'changes';
  return KIND_LABELS[job.kind].count(readyCount(job));
}

export function describeSaved(job: ImportSummary): string {
  const { new: booked, changed, released } = job.counts;
  if (!isRoster(job) && released === 0)
    return `${KIND_LABELS[job.kind].count(readyCount(job))} saved`;
  const seats = Object.entries({ booked, changed, released })
    .filter(([, count]) => count > 0)
    .map(
      ([verb, count], index) =>
        `${index ? formatNumber(count) : countOf(count, 'seat')} ${verb}`
    );
  return seats.join(', ') || 'Roster saved';
}

/** Of the rows that passed the preview, and had a fault by the time they were saved. */
export function describeLateFaults(job: ImportJob): string {
  const fate = skipsEveryFault(job) ? 'be applied' : 'be applied in full';
  return `${countOf(job.failedSincePreview, 'row')} passed the preview but could no longer ${fate}`;
}

export function outcomeLabels(job: ImportSummary) {
  const { willAdd, added, unchanged } = KIND_LABELS[job.kind];
  return job.status === 'applied'
    ? {
        new: added,
        changed: 'Changed',
        released: 'Released',
        deactivated: 'Deactivated',
        unchanged,
        error: skipsEveryFault(job) ? 'Skipped' : 'Need attention',
        ready: 'Applied',
      }
    : {
        new: willAdd,
        changed: 'Will change',
        released: 'Will be released',
        deactivated: 'Will be deactivated',
        unchanged,
        error: 'Need attention',
        ready: 'Ready',
        ...(isRoster(job) && {
          new: 'Seats to book',
          changed: 'To change',
          released: 'To release',
        }),
      };
}
