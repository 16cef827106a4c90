// Trips by day or week: add or open one, or cancel or hand over many.

import { Button } from '@mantine/core';
import type { AdminTrip } from '@shiftline/shared/contracts/admin/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { canBecome, isOpenStatus } from '@shiftline/shared/rules/trips';
import { Ban, CalendarDays, Pencil } from 'lucide-react';
import { useState } from 'react';
import { Link, useNavigate } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { actionsColumn } from '../../components/PlainTable';
import { RowMenu } from '../../components/RowMenu';
import { SelectionBar } from '../../components/SelectionBar';
import { nameZone } from '../../helpers/words';
import { useAdding } from '../../hooks/useAdding';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripList } from '../../hooks/useTripList';
import { useTripNames } from '../../hooks/useTripNames';
import { AddTripDialog } from './AddTripDialog';
import { CancelTripsDialog } from './CancelTripsDialog';
import { ChangeDriverDialog } from './ChangeDriverDialog';
import { EditTripDialog } from './EditTripDialog';
import { PeriodPicker } from './PeriodPicker';
import { TripFilters } from './TripFilters';
import { useTripColumns } from './useTripColumns';

const canCancel = ({ status }: AdminTrip) => canBecome(status, 'cancelled');

export function TripsScreen() {
  const navigate = useNavigate();
  const { timezone } = useOrgTime();
  const { fullName } = useTripNames();
  const columns = useTripColumns();
  const list = useTripList();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const adding = useAdding();
  const [editing, setEditing] = useState<AdminTrip>();
  const [cancelling, setCancelling] = useState<AdminTrip[]>();
  const [handingOver, setHandingOver] = useState<AdminTrip[]>();
  const untick = () => setTickedIds([]);

  const { date, routeId, status, driverId, vehicleId } = list.query;
  // Only rows in view count, so that nothing is cancelled unseen.
  const ticked = (list.result.data?.items ?? []).filter(
    trip => tickedIds.includes(trip.id) && canCancel(trip)
  );

  const menuOf = (trip: AdminTrip) =>
    isOpenStatus(trip.status) && (
      <RowMenu
        label={`Actions for ${fullName(trip)}`}
        items={[
          {
            label: 'Change trip',
            icon: Pencil,
            onClick: () => setEditing(trip),
          },
          canCancel(trip) && {
            label: 'Cancel trip',
            icon: Ban,
            danger: true,
            onClick: () => setCancelling([trip]),
          },
        ]}
      />
    );

  const empty = (
    <EmptyState
      icon={CalendarDays}
      title="No trips in this period"
      action={
        <Button variant="light" component={Link} to="/timetables">
          Open timetables
        </Button>
      }
    >
      Add a single trip, or let a timetable make them every week.
    </EmptyState>
  );

  return (
    <>
      <PageHeader
        title="Trips"
        subtitle={`All times are in ${nameZone(timezone)}`}
      >
        <AddButton onClick={adding.open}>Add trip</AddButton>
      </PageHeader>
      <PeriodPicker period={list.query} onChange={list.set} />
      <PagedTable
        label="Trips"
        list={list}
        columns={[...columns, actionsColumn(menuOf)]}
        searchLabel="Search by route, driver or plate"
        filters={<TripFilters filters={list.query} onChange={list.set} />}
        filteredBy={{ routeId, status, driverId, vehicleId }}
        empty={empty}
        onRowClick={({ id }) => navigate(`/trips/${id}`)}
        selection={{
          rows: ticked,
          onChange: trips => setTickedIds(trips.map(({ id }) => id)),
          nameOf: fullName,
          canSelect: canCancel,
        }}
      />
      <SelectionBar count={ticked.length} onClear={untick}>
        <Button onClick={() => setHandingOver(ticked)}>Change driver</Button>
        <Button
          variant="light"
          color="bad"
          onClick={() => setCancelling(ticked)}
        >
          Cancel {countOf(ticked.length, 'trip')}
        </Button>
      </SelectionBar>
      {handingOver && (
        <ChangeDriverDialog
          trips={handingOver}
          onChanged={untick}
          onClose={() => setHandingOver(undefined)}
        />
      )}
      {adding.isOpen && (
        <AddTripDialog suggested={{ date, routeId }} onClose={adding.close} />
      )}
      {editing && (
        <EditTripDialog
          tripId={editing.id}
          onClose={() => setEditing(undefined)}
        />
      )}
      {cancelling && (
        <CancelTripsDialog
          trips={cancelling}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}
