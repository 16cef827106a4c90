// What the list shows of each timetable.

import type {
  timetablesApi,
  Timetable,
} from '@shiftline/shared/contracts/admin/timetables';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { countOf } from '@shiftline/shared/rules/counts';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { Column } from '../../components/PlainTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';
import { DriverCell } from '../trips/DriverCell';
import { nameWeekdays } from './words';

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

export const timetableColumns = (
  onOpen: (timetable: Timetable) => void
): Column<Timetable, QueryOf<typeof timetablesApi.list>['sort']>[] => [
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
        onClick={() => onOpen(row)}
      />
    ),
  },
  {
    title: 'Driver',
    sort: 'driverName',
    render: row => (
      <DriverCell name={row.driverName} needsReplacing={!row.driverActive} />
    ),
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
    render: row => <Season {...row} />,
  },
];
