// How the portal names reports.

import type {
  Problem,
  ProblemKind,
  ProblemStatus,
} from '@shiftline/shared/contracts/problems';
import type { Status } from '../../components/StatusPill';

export const PROBLEM_KINDS: Record<ProblemKind, string> = {
  safety: 'Felt unsafe',
  not_picked_up: 'Wasn’t picked up',
  was_on_board: 'Was on the bus',
  lost_item: 'Lost item',
  other: 'Something else',
  broken_down: 'Breakdown',
  delayed: 'Delay',
};

export const problemName = ({ kind, minutes }: Problem) =>
  minutes ? `${PROBLEM_KINDS[kind]} of ${minutes} min` : PROBLEM_KINDS[kind];

const STATUSES: Record<ProblemStatus, Status> = {
  open: { name: 'Open', tone: 'warning' },
  closed: { name: 'Closed', tone: 'neutral' },
  withdrawn: { name: 'Taken back', tone: 'neutral' },
};

export function problemStatus({ status, kind, answer }: Problem): Status {
  if (status === 'open' && answer) return { name: 'Answered', tone: 'accent' };
  const isUrgent = kind === 'safety' || kind === 'broken_down';
  return status === 'open' && isUrgent
    ? { name: 'Urgent', tone: 'bad' }
    : STATUSES[status];
}
