// Every timetable: change it, copy it or remove it.

import { Button, Text } from '@mantine/core';
import {
  timetablesApi,
  type Timetable,
} from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { CalendarClock, Copy, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { usePagedList } from '../../hooks/usePagedList';
import { RoutePicker } from '../pickers/RoutePicker';
import { DriverCell } from '../trips/DriverCell';
import { ReviewDialog } from './ReviewDialog';
import { TimetableDialog } from './TimetableDialog';
import { nameWeekdays } from './WeekdayField';

const nameOf = ({ routeName, departTime }: Timetable) =>
  `${routeName} ${departTime}`;

function Season({ fromDate, untilDate }: Timetable) {
  const { today } = useOrgTime();
  const day = (date: string) => formatDate(date, 'D MMM YYYY');
  if (fromDate > today)
    return <StatusPill tone="accent">From {day(fromDate)}</StatusPill>;
  if (untilDate && untilDate < today)
    return <StatusPill tone="neutral">Ended</StatusPill>;
  return (
    <StatusPill tone="good">
      {untilDate ? `Until ${day(untilDate)}` : 'Ongoing'}
    </StatusPill>
  );
}

function RemoveDialog({
  timetable,
  onClose,
}: {
  timetable: Timetable;
  onClose: () => void;
}) {
  const { id } = timetable;
  const preview = useApiQuery(timetablesApi.preview, { body: { id } });
  const remove = useApiMutation(timetablesApi.remove, {
    done: 'Timetable removed',
  });
  return (
    <ReviewDialog
      title={`Remove the timetable of ${nameOf(timetable)}?`}
      confirmLabel="Remove timetable"
      cancelLabel="Keep it"
      preview={preview}
      onConfirm={() => remove.mutateAsync({ params: { id } })}
      onClose={onClose}
    />
  );
}

export function TimetableList({ onAdd }: { onAdd: () => void }) {
  const list = usePagedList(timetablesApi.list);
  const [opened, setOpened] = useState<{
    to: 'change' | 'copy' | 'remove';
    timetable: Timetable;
  }>();
  const close = () => setOpened(undefined);
  const change = (timetable: Timetable) =>
    setOpened({ to: 'change', timetable });

  const menuOf = (timetable: Timetable) => (
    <RowMenu
      label={`Actions for ${nameOf(timetable)}`}
      items={[
        { label: 'Change', icon: Pencil, onClick: () => change(timetable) },
        {
          label: 'Copy to a new timetable',
          icon: Copy,
          onClick: () => setOpened({ to: 'copy', timetable }),
        },
        {
          label: 'Remove',
          icon: Trash2,
          danger: true,
          onClick: () => setOpened({ to: 'remove', timetable }),
        },
      ]}
    />
  );

  return (
    <>
      <PagedTable
        label="Timetables"
        list={list}
        searchLabel="Search route, driver or plate"
        filters={
          <RoutePicker
            aria-label="Filter by route"
            placeholder="All routes"
            w={210}
            clearable
            value={list.query.routeId}
            onChange={routeId => list.set({ routeId })}
          />
        }
        onRowClick={change}
        columns={[
          {
            title: 'Leaves',
            sort: 'departTime',
            render: row => (
              <TwoLines
                primary={row.departTime}
                secondary={nameWeekdays(row.weekdays)}
              />
            ),
          },
          {
            title: 'Route',
            sort: 'routeName',
            render: row => (
              <TwoLines
                primary={row.routeName}
                secondary={DIRECTION_NAMES[row.direction]}
                onClick={() => change(row)}
              />
            ),
          },
          {
            title: 'Driver',
            sort: 'driverName',
            render: row => (
              <DriverCell
                name={row.driverName}
                needsReplacing={!row.driverActive}
              />
            ),
          },
          {
            title: 'Vehicle',
            sort: 'plate',
            render: row => (
              <>
                {row.plate}
                <Text size="xs" c="dimmed">
                  {countOf(row.capacity, 'seat')}
                </Text>
              </>
            ),
          },
          {
            title: 'Runs',
            sort: 'fromDate',
            render: row => <Season {...row} />,
          },
          { title: 'Actions', hideTitle: true, width: 44, render: menuOf },
        ]}
        empty={
          <EmptyState
            icon={CalendarClock}
            title={
              list.query.routeId
                ? 'This route has no timetable'
                : 'No timetables yet'
            }
            action={
              <Button variant="light" onClick={onAdd}>
                Add the first one
              </Button>
            }
          >
            Set a route, a time and the weekdays once, and its trips are made
            for you, week after week.
          </EmptyState>
        }
      />
      {opened?.to === 'change' && (
        <TimetableDialog
          id={opened.timetable.id}
          from={opened.timetable}
          onClose={close}
        />
      )}
      {opened?.to === 'copy' && (
        <TimetableDialog
          from={{ ...opened.timetable, departTime: '' }}
          onClose={close}
        />
      )}
      {opened?.to === 'remove' && (
        <RemoveDialog timetable={opened.timetable} onClose={close} />
      )}
    </>
  );
}
