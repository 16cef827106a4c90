// The list of closures, which are the dates that timetables skip.

import { ActionIcon, Text } from '@mantine/core';
import {
  closuresApi,
  type Closure,
} from '@shiftline/shared/contracts/admin/timetables';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames, nameDates } from '@shiftline/shared/rules/names';
import { daysBetween } from '@shiftline/shared/rules/time';
import { CalendarOff, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { actionsColumn } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { LONG_TIMEOUT, useApiMutation } from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useFirstOpenShiftDate, useOrgTime } from '../../hooks/useOrgTime';

function ClosureStatus({ fromDate, untilDate }: Closure) {
  const { today } = useOrgTime();
  const firstOpenDate = useFirstOpenShiftDate();
  if (untilDate < firstOpenDate)
    return <StatusPill tone="neutral">Past</StatusPill>;
  if (fromDate > today) return <StatusPill tone="accent">Coming</StatusPill>;
  return <StatusPill tone="warning">Closed now</StatusPill>;
}

function ClosureScope({ routeIds, lineNames, shiftIds, shiftNames }: Closure) {
  return (
    <TwoLines
      plain
      primary={routeIds.length > 0 ? listNames(lineNames, 3) : 'Every line'}
      secondary={
        shiftIds.length > 0 &&
        `Only ${shiftNames.length > 0 ? listNames(shiftNames) : 'a former shift'}`
      }
    />
  );
}

export function ClosureList({ onAdd }: { onAdd: () => void }) {
  const list = usePagedList(closuresApi.list);
  const firstOpenDate = useFirstOpenShiftDate();
  const [removing, setRemoving] = useState<Closure>();
  const remove = useApiMutation(closuresApi.remove, {
    ...LONG_TIMEOUT,
    toast: 'Closure removed',
  });

  return (
    <>
      <PagedTable
        label="Closures"
        list={list}
        searchLabel="Search closures"
        columns={[
          {
            title: 'Name',
            sort: 'name',
            render: row => (
              <TwoLines
                primary={row.name}
                secondary={countOf(
                  daysBetween(row.fromDate, row.untilDate) + 1,
                  'day'
                )}
              />
            ),
          },
          { title: 'Shift dates', sort: 'fromDate', render: nameDates },
          { title: 'Closed', render: row => <ClosureScope {...row} /> },
          { title: 'Status', render: row => <ClosureStatus {...row} /> },
          actionsColumn<Closure>(row => (
            <ActionIcon
              aria-label={`Remove ${row.name}`}
              onClick={() => setRemoving(row)}
            >
              <Trash2 size={18} />
            </ActionIcon>
          )),
        ]}
        empty={
          <EmptyList icon={CalendarOff} noun="closure" onAdd={onAdd}>
            Add holidays and shutdowns, and timetables make no trips for them.
          </EmptyList>
        }
      />
      {removing && (
        <ConfirmDialog
          title={`Remove ${removing.name}?`}
          confirmLabel="Remove closure"
          cancelLabel="Keep it"
          onConfirm={() => remove.mutateAsync({ params: { id: removing.id } })}
          onClose={() => setRemoving(undefined)}
        >
          {removing.untilDate < firstOpenDate ? (
            <Text>
              It is over, so the trips that it cancelled stay cancelled.
            </Text>
          ) : (
            <Text>
              Timetables will run again for <b>{nameDates(removing)}</b>, and
              their drivers will be told. Rostered seats come back, and other
              riders have to book again.
            </Text>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
