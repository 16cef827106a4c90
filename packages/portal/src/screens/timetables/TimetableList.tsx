// Every timetable: change it, copy it or remove it.

import {
  timetablesApi,
  type Timetable,
  type TimetableFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { CalendarClock, Copy, Pencil, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { actionsColumn } from '../../components/PlainTable';
import { RowMenu } from '../../components/RowMenu';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { usePagedList } from '../../hooks/usePagedList';
import { RouteFilter } from '../pickers/RouteFilter';
import { ReviewDialog } from './ReviewDialog';
import { timetableColumns } from './timetableColumns';
import { TimetableDialog } from './TimetableDialog';
import { UnservedRouteBanner } from './UnservedRouteBanner';

const nameOf = ({ routeName, departTime }: Timetable) =>
  `${routeName} ${departTime}`;

/** Dates that are over would give the copy no trips. */
const copyOf = (
  { fromDate, untilDate, ...rest }: Timetable,
  today: string
) => ({
  ...rest,
  departTime: '',
  fromDate: fromDate < today ? today : fromDate,
  untilDate: untilDate && untilDate < today ? null : untilDate,
});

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
  const { today } = useOrgTime();
  const [editing, setEditing] = useState<Timetable>();
  const [preset, setPreset] = useState<Partial<TimetableFields>>();
  const [removing, setRemoving] = useState<Timetable>();

  const menuOf = (timetable: Timetable) => (
    <RowMenu
      label={`Actions for ${nameOf(timetable)}`}
      items={[
        { label: 'Edit', icon: Pencil, onClick: () => setEditing(timetable) },
        {
          label: 'Copy to a new timetable',
          icon: Copy,
          onClick: () => setPreset(copyOf(timetable, today)),
        },
        {
          label: 'Remove',
          icon: Trash2,
          danger: true,
          onClick: () => setRemoving(timetable),
        },
      ]}
    />
  );

  return (
    <>
      {Boolean(list.result.data?.total) && (
        <UnservedRouteBanner onAdd={routeId => setPreset({ routeId })} />
      )}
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
        onRowClick={setEditing}
        columns={[...timetableColumns(setEditing), actionsColumn(menuOf)]}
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
      {editing && (
        <TimetableDialog
          timetable={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
      {preset && (
        <TimetableDialog preset={preset} onClose={() => setPreset(undefined)} />
      )}
      {removing && (
        <ReviewRemoval
          timetable={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
