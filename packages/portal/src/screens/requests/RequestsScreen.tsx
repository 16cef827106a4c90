// Extra-trip requests: decide any, and find a bus for those without one.

import { Button, Group, SegmentedControl } from '@mantine/core';
import {
  adminRequestsApi,
  type RequestListQuery,
} from '@shiftline/shared/contracts/admin/requests';
import type {
  RequestStatus,
  RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { stageOf, type RequestStage } from '@shiftline/shared/rules/requests';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Inbox } from 'lucide-react';
import { Link } from 'react-router';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { StatusCell } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { dotJoin } from '../../helpers/format';
import { personPath, tripPath } from '../../helpers/paths';
import { toOptions } from '../../helpers/toOptions';
import { usePagedList } from '../../hooks/queries/lists';
import { useRequestCounts } from '../../hooks/queries/requests';
import { useDialog } from '../../hooks/useDialog';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { DecideDialog, describeUnavailable } from './DecideDialog';
import { ScheduleDialog } from './ScheduleDialog';
import { STAGES } from './stages';
import { TaxiDialog } from './TaxiDialog';
import { WaitingGroups } from './WaitingGroups';

type RequestAction = 'approve' | 'decline' | 'schedule' | 'taxi' | 'note';

const ACTION_NAMES: Record<RequestAction, string> = {
  approve: 'Approve',
  decline: 'Decline',
  schedule: 'Find a bus',
  taxi: 'Taxi',
  note: 'Change note',
};

function availableActions(
  stage: RequestStage,
  { outlook }: RequestToReview
): RequestAction[] {
  const hasRidden = outlook?.verdict === 'already_rode';
  if (stage === 'taxi') return ['decline', 'note'];
  if (stage === 'waiting')
    return hasRidden ? ['decline', 'taxi'] : ['decline', 'taxi', 'schedule'];
  if (stage === 'expired' || hasRidden) return ['decline'];
  return stage === 'pending' ? ['decline', 'approve'] : [];
}

function statusRemark(
  { status, outlook, managerName, decidedByName }: RequestToReview,
  time: (instant: string) => string
) {
  if (outlook?.verdict === 'already_rode')
    return 'Has already travelled that way';
  if (status === 'pending')
    return managerName ? `With ${managerName}` : 'No manager';
  if (outlook?.unavailable)
    return describeUnavailable(outlook.unavailable, time);
  const by = status === 'declined' ? 'By' : 'Approved by';
  return decidedByName && `${by} ${decidedByName}`;
}

export function useRequestTable() {
  const { time, dayAndTime } = useOrgTime();
  const now = useNow();
  const dialog = useDialog();
  const onAction = (action: RequestAction, request: RequestToReview) =>
    action === 'approve' || action === 'decline'
      ? dialog.open(DecideDialog, { request, decision: action })
      : dialog.open(action === 'schedule' ? ScheduleDialog : TaxiDialog, {
          requests: [request],
        });

  const columns: Column<RequestToReview, RequestListQuery['sort']>[] = [
    {
      title: 'Rider',
      sort: 'riderName',
      width: '32%',
      render: row => (
        <TwoLines
          to={personPath(row.riderId)}
          primary={row.riderName}
          secondary={`“${row.reason}”`}
        />
      ),
    },
    {
      title: 'Journey',
      sort: 'desiredAt',
      width: '28%',
      render: row => (
        <TwoLines
          primary={dayAndTime(row.desiredAt)}
          secondary={`${DIRECTION_NAMES[row.direction]} · ${row.routeName} · ${row.stopName}`}
        />
      ),
    },
    {
      title: 'Status',
      sort: 'status',
      width: '22%',
      render: row => (
        <StatusCell
          {...STAGES[stageOf(row, now)]}
          remark={dotJoin(
            statusRemark(row, time),
            row.taxiNote
              ? `Taxi: ${row.taxiNote}`
              : row.note && `Note: ${row.note}`
          )}
        />
      ),
    },
    {
      title: 'Actions',
      hideTitle: true,
      render: row => (
        <Group gap={6} justify="flex-end" wrap="nowrap">
          {availableActions(stageOf(row, now), row).map(action => (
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
              to={tripPath(row.tripId)}
            >
              Open the trip
            </Button>
          )}
        </Group>
      ),
    },
  ];
  return { columns, dialog };
}

const STATUSES: Record<RequestStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

const EMPTY_STATES = {
  pending: {
    title: 'Nothing to review',
    children:
      'Managers decide their team’s requests in the app. You can step in here.',
  },
  to_schedule: {
    title: 'Nobody is waiting for a bus',
    children: 'An approved request lands here when no trip matches it.',
  },
  all: {
    title: 'No requests',
    children: 'Riders ask for overtime and other extra trips in the app.',
  },
};

const withCount = (label: string, count = 0) =>
  count > 0 ? `${label} (${count})` : label;

export function RequestsScreen() {
  const list = usePagedList(adminRequestsApi.list, {
    defaults: { view: 'pending' },
  });
  const { data: counts } = useRequestCounts();
  const { columns, dialog } = useRequestTable();
  const { view, status } = list.query;

  return (
    <>
      <PageHeader
        title="Requests"
        subtitle="Extra trips that riders have asked for"
      />
      <SegmentedControl<typeof view>
        aria-label="Show"
        mr="auto"
        data={toOptions({
          pending: withCount('To decide', counts?.pending),
          to_schedule: withCount('To schedule', counts?.toSchedule),
          all: 'All',
        })}
        value={view}
        onChange={chosen =>
          list.set({
            view: chosen,
            status: null,
            sort: null,
            order: chosen === 'all' ? 'desc' : null,
          })
        }
      />
      {view === 'to_schedule' && <WaitingGroups open={dialog.open} />}
      <PagedTable
        label="Requests"
        list={list}
        columns={columns}
        searchLabel="Search by rider, route or reason"
        filters={
          view === 'all' && (
            <FilterSelect
              label="Status"
              options={STATUSES}
              {...list.bind('status')}
            />
          )
        }
        filteredBy={{ status }}
        empty={<EmptyState icon={Inbox} {...EMPTY_STATES[view]} />}
      />
      {dialog.element}
    </>
  );
}
