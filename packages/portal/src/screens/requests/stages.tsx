// What each stage of a request is called, and news of those that have moved on.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { listNames } from '@shiftline/shared/rules/names';
import { stageOf, type RequestStage } from '@shiftline/shared/rules/requests';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import { Banner } from '../../components/Banner';
import type { Status } from '../../components/StatusPill';
import { useNow } from '../../hooks/useOrgTime';

export const STAGES: Record<RequestStage, Status> = withFallback(
  {
    pending: { name: 'Pending', tone: 'accent' },
    expired: { name: 'Time has passed', tone: 'neutral' },
    waiting: { name: 'Waiting for a bus', tone: 'warning' },
    unmet: { name: 'No bus was found', tone: 'neutral' },
    booked: { name: 'Booked', tone: 'good' },
    taxi: { name: 'Taxi arranged', tone: 'good' },
    seat_cancelled: { name: 'Seat cancelled', tone: 'neutral' },
    declined: { name: 'Declined', tone: 'bad' },
    withdrawn: { name: 'Withdrawn', tone: 'neutral' },
  },
  name => ({ name, tone: 'neutral' })
);

interface ChangedRequestsProps {
  opened: ExtraRequest[];
  /** The same requests, in the same order. */
  latest: ExtraRequest[];
}

/** What a colleague, a manager or the rider has done while a dialog was open. */
export function ChangedRequests({ opened, latest }: ChangedRequestsProps) {
  const now = useNow();
  const describe = (request: ExtraRequest) =>
    STAGES[stageOf(request, now)].name +
    (request.taxiNote ? ` (“${request.taxiNote}”)` : '');
  const before = opened.map(describe);
  const changed = latest.filter(
    (one, index) => describe(one) !== before[index]
  );

  return [...new Set(changed.map(describe))].map(state => {
    const names = changed
      .filter(one => describe(one) === state)
      .map(({ riderName }) => riderName);
    return (
      <Banner key={state} tone="warning">
        <b>This has changed meanwhile for {listNames(names)}:</b> {state}.
      </Banner>
    );
  });
}
