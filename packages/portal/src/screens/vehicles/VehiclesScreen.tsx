// The organisation's vehicles.

import { Text } from '@mantine/core';
import {
  vehiclesApi,
  type Vehicle,
} from '@shiftline/shared/contracts/admin/vehicles';
import { BusFront } from 'lucide-react';
import { AddButton } from '../../components/AddButton';
import { ArchivedFilter } from '../../components/ArchivedFilter';
import { actionsColumn } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { EDIT, REMOVE, RESTORE, RowMenu } from '../../components/RowMenu';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation } from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { comingTripsColumn } from '../setup/ComingTripsLink';
import { RemoveDialog } from '../setup/RemoveDialog';
import { VehicleDialog } from './VehicleDialog';

export function VehiclesScreen() {
  const list = usePagedList(vehiclesApi.list);
  const restore = useApiMutation(vehiclesApi.restore, {
    toast: ({ plate }) => `${plate} restored`,
  });
  const { dayAndTime } = useOrgTime();
  const adding = useAddDialog();
  const dialog = useDialog();
  const edit = (vehicle: Vehicle) => dialog.open(VehicleDialog, { vehicle });
  const remove = (record: Vehicle) =>
    dialog.open(RemoveDialog, { kind: 'vehicle', name: record.plate, record });

  const renderMenu = (vehicle: Vehicle) => (
    <RowMenu
      label={`Actions for ${vehicle.plate}`}
      items={[
        { ...EDIT, onClick: () => edit(vehicle) },
        vehicle.archived
          ? {
              ...RESTORE,
              onClick: () => restore.run({ params: { id: vehicle.id } }),
            }
          : { ...REMOVE, onClick: () => remove(vehicle) },
      ]}
    />
  );

  const empty = (
    <EmptyList
      archived={list.query.status === 'archived'}
      icon={BusFront}
      noun="vehicle"
      onAdd={adding.open}
    >
      Each trip needs a vehicle, and its seats limit how many riders can book.
    </EmptyList>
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
        actions={<ArchivedFilter {...list.bind('status')} />}
        empty={empty}
        onRowClick={edit}
        columns={[
          {
            title: 'Plate',
            sort: 'plate',
            render: vehicle => (
              <TwoLines primary={vehicle.plate} onClick={() => edit(vehicle)} />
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
          comingTripsColumn('vehicle'),
          actionsColumn(renderMenu),
        ]}
      />
      {adding.isOpen && <VehicleDialog onClose={adding.close} />}
      {dialog.element}
    </>
  );
}
