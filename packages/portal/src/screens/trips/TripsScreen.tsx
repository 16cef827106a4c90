// Trips by day or week: add or open one, or cancel or reassign many.

import { Button, Group, SegmentedControl } from '@mantine/core';
import type {
  AdminTrip,
  TripFilter,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import {
  canBecome,
  DIRECTION_NAMES,
  isOpenStatus,
} from '@shiftline/shared/rules/trips';
import { CalendarDays, Pencil } from 'lucide-react';
import { useNavigate } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { actionsColumn, type Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { RowMenu } from '../../components/RowMenu';
import { SeatMeter } from '../../components/SeatMeter';
import { SelectionBar } from '../../components/SelectionBar';
import { TwoLines } from '../../components/TwoLines';
import { formatTimezone } from '../../helpers/format';
import { tripPath } from '../../helpers/paths';
import { toOptions } from '../../helpers/toOptions';
import { useRunningTrips } from '../../hooks/queries/trips';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useDialog } from '../../hooks/useDialog';
import { useNow, useOrgTime } from '../../hooks/useOrgTime';
import { useRowSelection } from '../../hooks/useRowSelection';
import { useTripNames } from '../../hooks/useTripNames';
import type { QueryChange } from '../../hooks/useUrlQuery';
import { DateStepper } from '../pickers/DateStepper';
import { RouteFilter } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { VehiclePicker } from '../pickers/VehiclePicker';
import { AddTripDialog } from './AddTripDialog';
import { CANCEL_TRIP, CancelTripsDialog } from './CancelTripsDialog';
import { ChangeDriverDialog } from './ChangeDriverDialog';
import { ConditionPill, CONDITIONS } from './ConditionPill';
import { DriverCell } from './DriverCell';
import { EditTripDialog } from './EditTripDialog';
import { useTripList, type TripPeriod } from './useTripList';

function useTripColumns(
  trips?: AdminTrip[]
): Column<AdminTrip, TripListQuery['sort']>[] {
  const { time, day } = useOrgTime();
  const now = useNow();
  const progress = useRunningTrips(trips);
  return [
    {
      title: 'Leaves',
      sort: 'departAt',
      render: ({ departAt }) => (
        <TwoLines primary={time(departAt)} secondary={day(departAt)} />
      ),
    },
    {
      title: 'Route',
      sort: 'routeName',
      width: '20%',
      render: trip => (
        <TwoLines
          to={tripPath(trip.id)}
          primary={trip.routeName}
          secondary={DIRECTION_NAMES[trip.direction]}
        />
      ),
    },
    {
      title: 'Driver',
      sort: 'driverName',
      render: trip => (
        <DriverCell
          of={trip}
          needsReplacing={!trip.driverActive && isOpenStatus(trip.status)}
        />
      ),
    },
    {
      title: 'Vehicle',
      sort: 'plate',
      render: ({ plate }) => <TwoLines plain primary={plate} />,
    },
    {
      title: 'Booked',
      sort: 'seatsTaken',
      render: trip => (
        <SeatMeter count={trip.seatsTaken} outOf={trip.capacity} />
      ),
    },
    {
      title: 'Status',
      sort: 'status',
      render: trip => (
        <ConditionPill
          condition={conditionOf(trip, now, progress.get(trip.id))}
        />
      ),
    },
  ];
}

const STATUSES: Record<TripFilter, string> = {
  scheduled: CONDITIONS.scheduled.name,
  not_started: CONDITIONS.not_started.name,
  started: CONDITIONS.running.name,
  completed: CONDITIONS.completed.name,
  cancelled: CONDITIONS.cancelled.name,
};

const canCancel = ({ status }: AdminTrip) => canBecome(status, 'cancelled');

export function TripsScreen() {
  const navigate = useNavigate();
  const { timezone } = useOrgTime();
  const { fullName } = useTripNames();
  const list = useTripList();
  const columns = useTripColumns(list.result.data?.items);
  const adding = useAddDialog();
  const dialog = useDialog();
  const cancel = (trips: AdminTrip[]) =>
    dialog.open(CancelTripsDialog, { trips });

  const { date, routeId, status, driverId, vehicleId } = list.query;
  const selection = useRowSelection(list.result.data?.items, 'id', canCancel);
  const { rows: selected, clear } = selection;
  const changeDriver = () =>
    dialog.open(ChangeDriverDialog, { trips: selected, onChanged: clear });

  const renderMenu = (trip: AdminTrip) =>
    isOpenStatus(trip.status) && (
      <RowMenu
        label={`Actions for ${fullName(trip)}`}
        items={[
          {
            label: 'Change trip',
            icon: Pencil,
            onClick: () => dialog.open(EditTripDialog, { tripId: trip.id }),
          },
          canCancel(trip) && { ...CANCEL_TRIP, onClick: () => cancel([trip]) },
        ]}
      />
    );

  // The driver and vehicle filters appear only when the URL sets them.
  const filters = (
    <>
      <RouteFilter {...list.bind('routeId')} />
      <FilterSelect
        label="Status"
        options={STATUSES}
        {...list.bind('status')}
      />
      {driverId && (
        <UserPicker
          aria-label="Driver"
          userRole="driver"
          w={208}
          clearable
          {...list.bind('driverId')}
        />
      )}
      {vehicleId && (
        <VehiclePicker
          aria-label="Vehicle"
          w={208}
          clearable
          {...list.bind('vehicleId')}
        />
      )}
    </>
  );

  const empty = (
    <EmptyState
      icon={CalendarDays}
      title="No trips in this period"
      action={{ label: 'Open timetables', to: '/timetables' }}
    >
      Add a single trip, or let a timetable make them every week.
    </EmptyState>
  );

  return (
    <>
      <PageHeader
        title="Trips"
        subtitle={`All times are in ${formatTimezone(timezone)}`}
      >
        <AddButton onClick={adding.open}>Add trip</AddButton>
      </PageHeader>
      <PeriodPicker period={list.query} onChange={list.set} />
      <PagedTable
        label="Trips"
        list={list}
        columns={[...columns, actionsColumn(renderMenu)]}
        searchLabel="Search by route, driver or plate"
        filters={filters}
        filteredBy={{ routeId, status, driverId, vehicleId }}
        empty={empty}
        onRowClick={({ id }) => navigate(tripPath(id))}
        selection={{ ...selection, getName: fullName }}
      />
      <SelectionBar count={selected.length} onClear={clear}>
        <Button onClick={changeDriver}>Change driver</Button>
        <Button variant="light" color="bad" onClick={() => cancel(selected)}>
          Cancel {countOf(selected.length, 'trip')}
        </Button>
      </SelectionBar>
      {adding.isOpen && (
        <AddTripDialog suggested={{ date, routeId }} onClose={adding.close} />
      )}
      {dialog.element}
    </>
  );
}

const VIEWS = { day: 'Day', week: 'Week', coming: 'From today', all: 'All' };

interface PeriodPickerProps {
  period: TripPeriod;
  onChange: (change: QueryChange<TripPeriod>) => void;
}

function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { view, date } = period;
  return (
    <Group gap="xs">
      <SegmentedControl
        aria-label="Period"
        data={toOptions(VIEWS)}
        value={view}
        onChange={chosen => onChange({ view: chosen })}
      />
      {(view === 'day' || view === 'week') && (
        <DateStepper
          unit={view}
          date={date}
          onChange={chosen => onChange({ date: chosen })}
        />
      )}
    </Group>
  );
}
