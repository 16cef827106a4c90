// The drivers, with what each drives next.

import { Text } from '@mantine/core';
import { usersApi, type Driver } from '@shiftline/shared/contracts/admin/users';
import { IdCard } from 'lucide-react';
import { AddButton } from '../../components/AddButton';
import { EmptyList } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { SelectionBar } from '../../components/SelectionBar';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { usePagedList } from '../../hooks/queries/lists';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useRowSelection } from '../../hooks/useRowSelection';
import { comingTripsColumn } from '../setup/ComingTripsLink';
import { PrintSlipsButton } from '../slips/PrintSlipsButton';
import { AccountPill, STATUS_FILTERS } from './AccountPill';
import { useUserActions } from './useUserActions';

function renderStatus(driver: Driver) {
  if (!driver.active && driver.comingTrips > 0)
    return <StatusPill tone="bad">Deactivated with trips</StatusPill>;
  if (driver.driving) return <StatusPill tone="good">Driving now</StatusPill>;
  return <AccountPill user={driver} />;
}

export function DriversScreen() {
  const list = usePagedList(usersApi.drivers);
  const actions = useUserActions('driver');
  const selection = useRowSelection(
    list.result.data?.items,
    'id',
    ({ active }) => active
  );
  const { dayAndTime } = useOrgTime();

  const renderNextTrip = ({ nextDepartAt, nextRouteName }: Driver) =>
    nextDepartAt ? (
      <TwoLines
        plain
        primary={dayAndTime(nextDepartAt)}
        secondary={nextRouteName}
      />
    ) : (
      <Text inherit c="dimmed">
        Nothing planned
      </Text>
    );

  const empty = (
    <EmptyList icon={IdCard} noun="driver" onAdd={actions.add}>
      A driver sees their trips in the phone app, and shows the code that riders
      scan to board.
    </EmptyList>
  );

  return (
    <>
      <PageHeader
        title="Drivers"
        subtitle="Who drives, and what they drive next"
      >
        <AddButton onClick={actions.add}>Add driver</AddButton>
      </PageHeader>
      <PagedTable<Driver, typeof list.query.sort>
        label="Drivers"
        list={list}
        searchLabel="Search by name, number or email"
        filters={
          <FilterSelect
            label="Status"
            options={STATUS_FILTERS}
            {...list.bind('status')}
          />
        }
        filteredBy={{ status: list.query.status }}
        empty={empty}
        selection={{ ...selection, getName: driver => driver.fullName }}
        onRowClick={actions.open}
        columns={[
          actions.nameColumn,
          { title: 'Next trip', sort: 'nextDepartAt', render: renderNextTrip },
          comingTripsColumn('driver'),
          { title: 'Status', render: renderStatus },
          actions.menuColumn,
        ]}
      />
      <SelectionBar count={selection.rows.length} onClear={selection.clear}>
        <PrintSlipsButton
          target={{ userIds: selection.rows.map(({ id }) => id) }}
        />
      </SelectionBar>
      {actions.dialog}
    </>
  );
}
