// Every timetable: change it, copy it or remove it.

import {
  timetablesApi,
  type Timetable,
} from '@shiftline/shared/contracts/admin/timetables';
import { CalendarClock, Copy, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { actionsColumn } from '../../components/PlainTable';
import { RowMenu } from '../../components/RowMenu';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { usePagedList } from '../../hooks/usePagedList';
import { RouteFilter } from '../pickers/RouteFilter';
import { ReviewDialog } from './ReviewDialog';
import { timetableColumns } from './timetableColumns';
import { TimetableDialog } from './TimetableDialog';

const nameOf = ({ routeName, departTime }: Timetable) =>
  `${routeName} ${departTime}`;

function ReviewRemoval({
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

  const latest = (timetable: Timetable) =>
    list.result.data?.items.find(({ id }) => id === timetable.id) ?? timetable;

  const menuOf = (timetable: Timetable) => (
    <RowMenu
      label={`Actions for ${nameOf(timetable)}`}
      items={[
        { label: 'Edit', icon: Pencil, onClick: () => change(timetable) },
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
        searchLabel="Search by route, driver or plate"
        filters={
          <RouteFilter
            value={list.query.routeId}
            onChange={routeId => list.set({ routeId })}
          />
        }
        filteredBy={{ routeId: list.query.routeId }}
        onRowClick={change}
        columns={[...timetableColumns(change), actionsColumn(menuOf)]}
        empty={
          <EmptyState
            icon={CalendarClock}
            title="No timetables yet"
            action={
              <AddButton variant="light" onClick={onAdd}>
                Add your first timetable
              </AddButton>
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
          from={latest(opened.timetable)}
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
        <ReviewRemoval timetable={opened.timetable} onClose={close} />
      )}
    </>
  );
}
