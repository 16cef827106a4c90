// A trip's live status as a pill, such as "On time" or "5 min late".

import type { TripCondition } from '@shiftline/shared/rules/tripCondition';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { StatusPill, type Status } from '../../components/StatusPill';
import { useOrgTime } from '../../hooks/useOrgTime';

export const CONDITIONS: Record<TripCondition['kind'], Status> = withFallback(
  {
    scheduled: { name: 'Scheduled', tone: 'accent' },
    not_started: { name: 'Not started', tone: 'bad' },
    running: { name: 'Running', tone: 'good' },
    relief_awaited: { name: 'Not taken over', tone: 'bad' },
    relief_on_its_way: { name: 'Relief on its way', tone: 'warning' },
    on_time: { name: 'On time', tone: 'good' },
    early: { name: 'min early', tone: 'accent' },
    late: { name: 'min late', tone: 'warning' },
    signal_lost: { name: 'No signal', tone: 'neutral' },
    delayed: { name: 'Delayed', tone: 'warning' },
    broken_down: { name: 'Broken down', tone: 'bad' },
    cut_short: { name: 'Cut short', tone: 'warning' },
    arrived: { name: 'Arrived', tone: 'good' },
    completed: { name: 'Completed', tone: 'neutral' },
    cancelled: { name: 'Cancelled', tone: 'bad' },
  },
  name => ({ name, tone: 'neutral' })
);

export function ConditionPill({ condition }: { condition: TripCondition }) {
  const { time } = useOrgTime();
  const { name, tone } = CONDITIONS[condition.kind];

  let label = name;
  if (condition.kind === 'late' || condition.kind === 'early')
    label = `${condition.minutes} ${name}`;
  if (condition.kind === 'signal_lost' && condition.lastSeenAt)
    label = `Last seen ${time(condition.lastSeenAt)}`;
  return <StatusPill tone={tone}>{label}</StatusPill>;
}
