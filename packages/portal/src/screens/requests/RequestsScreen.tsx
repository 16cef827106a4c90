// Extra-trip requests: decide any, and find a bus for those without one.

import { SegmentedControl } from '@mantine/core';
import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import type {
  RequestStatus,
  RequestToReview,
} from '@shiftline/shared/contracts/requests';
import { Inbox } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { useApiQuery } from '../../hooks/useApi';
import { usePagedList } from '../../hooks/usePagedList';
import { DecideDialog } from './DecideDialog';
import { ScheduleDialog } from './ScheduleDialog';
import { useRequestColumns, type RequestAction } from './useRequestColumns';

const STATUSES: Record<RequestStatus, string> = {
  pending: 'Pending',
  approved: 'Approved',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

const WHEN_EMPTY = {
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
  const { data: counts } = useApiQuery(adminRequestsApi.counts, undefined);
  const [opened, setOpened] = useState<{
    action: RequestAction;
    request: RequestToReview;
  }>();
  const columns = useRequestColumns((action, request) =>
    setOpened({ action, request })
  );
  const close = () => setOpened(undefined);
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
        data={[
          { value: 'pending', label: withCount('To decide', counts?.pending) },
          {
            value: 'to_schedule',
            label: withCount('To schedule', counts?.toSchedule),
          },
          { value: 'all', label: 'All' },
        ]}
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
              value={status}
              onChange={chosen => list.set({ status: chosen })}
            />
          )
        }
        filteredBy={{ status }}
        empty={<EmptyState icon={Inbox} {...WHEN_EMPTY[view]} />}
      />
      {opened &&
        (opened.action === 'schedule' ? (
          <ScheduleDialog request={opened.request} onClose={close} />
        ) : (
          <DecideDialog
            request={opened.request}
            decision={opened.action}
            onClose={close}
          />
        ))}
    </>
  );
}
