// The columns of the request list.

import { Button, Group } from '@mantine/core';
import type { RequestListQuery } from '@shiftline/shared/contracts/admin/requests';
import type { RequestToReview } from '@shiftline/shared/contracts/requests';
import { stageOf, type RequestStage } from '@shiftline/shared/rules/requests';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Link } from 'react-router';
import type { Column } from '../../components/PlainTable';
import { StatusCell, type Status } from '../../components/StatusCell';
import { TwoLines } from '../../components/TwoLines';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';

export type RequestAction = 'approve' | 'decline' | 'schedule';

const ACTION_NAMES: Record<RequestAction, string> = {
  approve: 'Approve',
  decline: 'Decline',
  schedule: 'Find a bus',
};

const STAGES: Record<RequestStage, Status> = {
  pending: { name: 'Pending', tone: 'accent' },
  expired: { name: 'Time has passed', tone: 'neutral' },
  waiting: { name: 'Waiting for a bus', tone: 'warning' },
  unmet: { name: 'No bus was found', tone: 'neutral' },
  booked: { name: 'Booked', tone: 'good' },
  seat_cancelled: { name: 'Seat cancelled', tone: 'neutral' },
  declined: { name: 'Declined', tone: 'bad' },
  withdrawn: { name: 'Withdrawn', tone: 'neutral' },
};

function actionsAt(
  stage: RequestStage,
  { outlook }: RequestToReview
): RequestAction[] {
  if (stage === 'expired' || outlook?.verdict === 'already_rode')
    return ['decline'];
  if (stage === 'pending') return ['decline', 'approve'];
  return stage === 'waiting' ? ['decline', 'schedule'] : [];
}

function remarkOn({
  status,
  outlook,
  managerName,
  decidedByName,
}: RequestToReview) {
  if (outlook?.verdict === 'already_rode')
    return 'Has already travelled that way';
  if (status === 'pending')
    return managerName ? `With ${managerName}` : 'No manager';
  const by = status === 'declined' ? 'By' : 'Approved by';
  return decidedByName && `${by} ${decidedByName}`;
}

export function useRequestColumns(
  onAction: (action: RequestAction, request: RequestToReview) => void
): Column<RequestToReview, RequestListQuery['sort']>[] {
  const { dayAndTime } = useOrgTime();
  const now = useNow();
  return [
    {
      title: 'Rider',
      sort: 'riderName',
      width: '18%',
      render: row => (
        <TwoLines primary={row.riderName} secondary={row.routeName} />
      ),
    },
    {
      title: 'Journey',
      sort: 'desiredAt',
      width: '24%',
      render: row => (
        <TwoLines
          primary={dayAndTime(row.desiredAt)}
          secondary={`${DIRECTION_NAMES[row.direction]} · ${row.stopName}`}
        />
      ),
    },
    {
      title: 'Reason',
      width: '22%',
      render: ({ reason, note }) => (
        <TwoLines plain primary={reason} secondary={note && `Note: ${note}`} />
      ),
    },
    {
      title: 'Status',
      sort: 'status',
      width: '16%',
      render: row => (
        <StatusCell {...STAGES[stageOf(row, now)]} remark={remarkOn(row)} />
      ),
    },
    {
      title: 'Actions',
      hideTitle: true,
      render: row => (
        <Group gap={6} justify="flex-end" wrap="nowrap">
          {actionsAt(stageOf(row, now), row).map(action => (
            <Button
              key={action}
              size="xs"
              variant={action === 'decline' ? 'default' : 'light'}
              aria-label={`${ACTION_NAMES[action]}: ${row.riderName}`}
              onClick={() => onAction(action, row)}
            >
              {ACTION_NAMES[action]}
            </Button>
          ))}
          {row.tripId && (
            <Button
              size="xs"
              variant="subtle"
              component={Link}
              to={`/trips/${row.tripId}`}
            >
              Open the trip
            </Button>
          )}
        </Group>
      ),
    },
  ];
}
