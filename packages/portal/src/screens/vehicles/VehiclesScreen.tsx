// The organisation's vehicles.

import { Text } from '@mantine/core';
import {
  vehiclesApi,
  type Vehicle,
} from '@shiftline/shared/contracts/admin/vehicles';
import {
  Archive,
  ArchiveRestore,
  BusFront,
  Pencil,
  Trash2,
} from 'lucide-react';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { ArchivedFilter } from '../../components/ArchivedFilter';
import { actionsColumn } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { RowMenu } from '../../components/RowMenu';
import { TwoLines } from '../../components/TwoLines';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useApiMutation } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { usePagedList } from '../../hooks/usePagedList';
import { ComingTripsLink } from '../setup/ComingTripsLink';
import { RemoveDialog } from '../setup/RemoveDialog';
import { VehicleDialog } from './VehicleDialog';

export function VehiclesScreen() {
  const list = usePagedList(vehiclesApi.list);
  const restore = useApiMutation(vehiclesApi.restore, {
    toast: ({ plate }) => `${plate} restored`,
  });
  const { dayAndTime } = useOrgTime();
  const adding = useAddDialog();
  const [editing, setEditing] = useState<Vehicle | null>(null);
  const [removing, setRemoving] = useState<Vehicle | null>(null);

  const renderMenu = (vehicle: Vehicle) => (
    <RowMenu
      label={`Actions for ${vehicle.plate}`}
      items={[
        { label: 'Edit', icon: Pencil, onClick: () => setEditing(vehicle) },
        vehicle.archived
          ? {
              label: 'Restore',
              icon: ArchiveRestore,
              onClick: () => restore.run({ params: { id: vehicle.id } }),
            }
          : {
              label: 'Remove',
              icon: Trash2,
              danger: true,
              onClick: () => setRemoving(vehicle),
            },
      ]}
    />
  );

  const empty =
    list.query.status === 'archived' ? (
      <EmptyState icon={Archive} tone="neutral" title="No archived vehicles">
        A vehicle that has had trips comes here when you remove it.
      </EmptyState>
    ) : (
      <EmptyState
        icon={BusFront}
        title="No vehicles yet"
        action={
          <AddButton variant="light" onClick={adding.open}>
            Add your first vehicle
          </AddButton>
        }
      >
        Each trip needs a vehicle, and its seats limit how many riders can book.
      </EmptyState>
    );

  return (
    <>
      <PageHeader
        title="Vehicles"
        subtitle="The buses and vans that run your trips"
      >
        <AddButton onClick={adding.open}>Add vehicle</AddButton>
      </PageHeader>
      <PagedTable
        label="Vehicles"
        list={list}
        searchLabel="Search by plate"
        actions={
          <ArchivedFilter
            value={list.query.status}
            onChange={status => list.set({ status })}
          />
        }
        empty={empty}
        onRowClick={vehicle => setEditing(vehicle)}
        columns={[
          {
            title: 'Plate',
            sort: 'plate',
            render: vehicle => (
              <TwoLines
                primary={vehicle.plate}
                onClick={() => setEditing(vehicle)}
              />
            ),
          },
          {
            title: 'Seats',
            sort: 'capacity',
            render: ({ capacity }) => capacity,
          },
          {
            title: 'Next trip',
            render: ({ nextDepartAt }) =>
              nextDepartAt ? (
                dayAndTime(nextDepartAt)
              ) : (
                <Text inherit c="dimmed">
                  Nothing planned
                </Text>
              ),
          },
          {
            title: 'Coming trips',
            sort: 'comingTrips',
            render: vehicle => (
              <ComingTripsLink of="vehicle" record={vehicle} />
            ),
          },
          actionsColumn(renderMenu),
        ]}
      />
      {adding.isOpen && <VehicleDialog onClose={adding.close} />}
      {editing && (
        <VehicleDialog vehicle={editing} onClose={() => setEditing(null)} />
      )}
      {removing && (
        <RemoveDialog
          kind="vehicle"
          name={removing.plate}
          record={removing}
          onClose={() => setRemoving(null)}
        />
      )}
    </>
  );
}
