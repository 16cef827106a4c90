// Every timetable: change it, copy it or remove it.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import {
  timetablesApi,
  type Timetable,
  type TimetableFields,
  type TimetableTerms,
} from '@shiftline/shared/contracts/admin/timetables';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { countOf } from '@shiftline/shared/rules/counts';
import { nameRoute } from '@shiftline/shared/rules/names';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { CalendarClock, Copy, Undo2 } from 'lucide-react';
import { Banner } from '../../components/Banner';
import { actionsColumn, type Column } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { EDIT, REMOVE, RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
} from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { RouteFilter } from '../pickers/RoutePicker';
import { DriverCell } from '../trips/DriverCell';
import { ComingValues } from './plannedChanges';
import { ReviewEditDialog, undoingEdits } from './ReviewEditDialog';
import { ScheduleReviewDialog } from './ScheduleReviewDialog';
import { TimetableDialog } from './TimetableDialog';
import { formatWeekdays } from './WeekdayField';

function TimetableStatus({ fromDate, untilDate }: Timetable) {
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

type Sort = QueryOf<typeof timetablesApi.list>['sort'];

const timetableColumns = (
  onOpen: (timetable: Timetable) => void
): Column<Timetable, Sort>[] => [
  {
    title: 'Leaves',
    sort: 'departTime',
    render: row => (
      <TwoLines
        primary={row.departTime}
        secondary={formatWeekdays(row.weekdays)}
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
        onClick={() => onOpen(row)}
      />
    ),
  },
  {
    title: 'Driver',
    sort: 'driverName',
    render: row => <DriverCell of={row} needsReplacing={!row.driverActive} />,
  },
  {
    title: 'Vehicle',
    sort: 'plate',
    render: row => (
      <TwoLines
        plain
        primary={row.plate}
        secondary={countOf(row.capacity, 'seat')}
      />
    ),
  },
  {
    title: 'Runs',
    sort: 'fromDate',
    render: row => <TimetableStatus {...row} />,
  },
];

const TERMS_OF_COLUMN: Record<Sort, (keyof TimetableTerms)[]> = {
  departTime: ['departTime', 'weekdays'],
  routeName: [],
  driverName: ['driverId'],
  plate: ['vehicleId'],
  fromDate: ['fromDate', 'untilDate', 'shiftOffsetDays'],
};

const withComingValues = (column: Column<Timetable, Sort>) => ({
  ...column,
  render: (row: Timetable) => (
    <>
      {column.render(row)}
      {column.sort && (
        <ComingValues timetable={row} terms={TERMS_OF_COLUMN[column.sort]} />
      )}
    </>
  ),
});

/** Warns of a route that has riders but no trips, usually the return route. */
function UnservedRouteBanner({ onAdd }: { onAdd: (routeId: string) => void }) {
  const { data } = useApiQuery(adminRoutesApi.list, {
    query: { sort: 'comingTrips' },
  });
  const route = data?.items.find(
    ({ comingTrips, riderCount }) => comingTrips === 0 && riderCount > 0
  );
  if (!route) return null;
  return (
    <Banner
      tone="warning"
      action={{ label: 'Add its timetable', onClick: () => onAdd(route.id) }}
    >
      <b>{nameRoute(route)}</b> has no coming trips for its riders to book.
    </Banner>
  );
}

const timetableName = ({ routeName, departTime }: Timetable) =>
  `${routeName} ${departTime}`;

/** Drops past dates, which would give the copy no trips. */
const copyTimetable = (
  { fromDate, untilDate, ...rest }: Timetable,
  today: string
) => ({
  ...rest,
  departTime: '',
  fromDate: fromDate < today ? today : fromDate,
  untilDate: untilDate && untilDate < today ? null : untilDate,
});

function RemoveTimetableDialog({
  timetable,
  onClose,
}: {
  timetable: Timetable;
  onClose: () => void;
}) {
  const { id } = timetable;
  const preview = useApiQuery(timetablesApi.preview, { body: { id } });
  const remove = useApiMutation(timetablesApi.remove, {
    ...LONG_TIMEOUT,
    toast: 'Timetable removed',
  });
  return (
    <ScheduleReviewDialog
      title={`Remove the timetable of ${timetableName(timetable)}?`}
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
  const dialog = useDialog();
  const edit = (timetable: Timetable) =>
    dialog.open(TimetableDialog, { timetable });
  const addFrom = (preset: Partial<TimetableFields>) =>
    dialog.open(TimetableDialog, { preset });

  const renderMenu = (timetable: Timetable) => (
    <RowMenu
      label={`Actions for ${timetableName(timetable)}`}
      items={[
        { ...EDIT, onClick: () => edit(timetable) },
        ...undoingEdits(timetable).map(undoing => ({
          label: `Undo the change of ${formatDate(undoing.applyFrom)}`,
          icon: Undo2,
          onClick: () =>
            dialog.open(ReviewEditDialog, { opened: timetable, edit: undoing }),
        })),
        {
          label: 'Copy to a new timetable',
          icon: Copy,
          onClick: () => addFrom(copyTimetable(timetable, today)),
        },
        {
          ...REMOVE,
          onClick: () => dialog.open(RemoveTimetableDialog, { timetable }),
        },
      ]}
    />
  );

  return (
    <>
      {Boolean(list.result.data?.total) && (
        <UnservedRouteBanner onAdd={routeId => addFrom({ routeId })} />
      )}
      <PagedTable
        label="Timetables"
        list={list}
        searchLabel="Search by route, driver or plate"
        filters={<RouteFilter {...list.bind('routeId')} />}
        filteredBy={{ routeId: list.query.routeId }}
        onRowClick={edit}
        columns={[
          ...timetableColumns(edit).map(withComingValues),
          actionsColumn(renderMenu),
        ]}
        empty={
          <EmptyList icon={CalendarClock} noun="timetable" onAdd={onAdd}>
            Set a route, a time and the weekdays once, and its trips are made
            for you, week after week.
          </EmptyList>
        }
      />
      {dialog.element}
    </>
  );
}
