// The organisation's vehicles.

import { Autocomplete, NumberInput, Text, TextInput } from '@mantine/core';
import {
  vehiclesApi,
  type Vehicle,
  MAX_SEATS,
  vehicleInputSchema,
} from '@shiftline/shared/contracts/admin/vehicles';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import { countOf } from '@shiftline/shared/rules/counts';
import { BusFront } from 'lucide-react';
import { AddButton } from '../../components/AddButton';
import { ArchivedFilter } from '../../components/ArchivedFilter';
import { Banner } from '../../components/Banner';
import { actionsColumn, type Column } from '../../components/DataTable';
import { EmptyList } from '../../components/EmptyState';
import { FormDialog } from '../../components/FormDialog';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { EDIT, REMOVE, RESTORE, RowMenu } from '../../components/RowMenu';
import { TwoLines } from '../../components/TwoLines';
import { changedFields } from '../../helpers/changedFields';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { usePagedList } from '../../hooks/queries/lists';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CoverDialog, FIND_COVER } from '../covers/CoverDialog';
import { comingTripsColumn } from '../setup/ComingTripsLink';
import { RemoveDialog } from '../setup/RemoveDialog';

const OPERATOR_COLUMN: Column<Vehicle, 'operator'> = {
  title: 'Operator',
  sort: 'operator',
  render: ({ operator }) => <TwoLines plain primary={operator ?? '–'} />,
};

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
        !vehicle.archived && {
          ...FIND_COVER,
          onClick: () =>
            dialog.open(CoverDialog, {
              kind: 'vehicle',
              id: vehicle.id,
              name: vehicle.plate,
            }),
        },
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
        searchLabel="Search by plate or operator"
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
          ...(list.result.data?.items.some(({ operator }) => operator) ||
          list.query.sort === 'operator'
            ? [OPERATOR_COLUMN]
            : []),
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

interface VehicleDialogProps {
  vehicle?: Vehicle;
  onClose: () => void;
}

function VehicleDialog({ vehicle, onClose }: VehicleDialogProps) {
  const create = useIdempotentCall(vehiclesApi.create, {
    toast: ({ plate }) => `${plate} added`,
  });
  const update = useApiMutation(vehiclesApi.update, {
    ...LONG_TIMEOUT,
    toast: ({ plate }) => `${plate} saved`,
  });
  const { data: fleet } = useApiQuery(vehiclesApi.list, {
    query: { sort: 'operator', pageSize: MAX_PAGE_SIZE },
  });
  const operators = new Set(fleet?.items.flatMap(bus => bus.operator ?? []));
  const form = useSchemaForm({
    schema: vehicleInputSchema,
    initialValues: {
      plate: vehicle?.plate ?? '',
      capacity: vehicle?.capacity ?? '',
      operator: vehicle?.operator ?? '',
    },
    async onSubmit(body) {
      if (vehicle)
        await update.mutateAsync({
          params: { id: vehicle.id },
          body: changedFields(vehicle, body),
        });
      else await create(body);
      onClose();
    },
  });

  return (
    <FormDialog
      title={vehicle ? `Edit ${vehicle.plate}` : 'Add a vehicle'}
      submitLabel={vehicle ? 'Save' : 'Add vehicle'}
      form={form}
      onClose={onClose}
    >
      <TextInput
        label="Plate"
        description="Riders look for this on the bus."
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('plate')}
      />
      <NumberInput
        label="Seats"
        description={`For riders, from 1 to ${MAX_SEATS}.`}
        {...form.getInputProps('capacity')}
      />
      <Autocomplete
        label="Operator (optional)"
        description={`The company that runs it, for Reports. ${
          vehicle?.operator === null
            ? 'Its past trips that have none get it too.'
            : 'Finished trips keep theirs.'
        }`}
        data={[...operators]}
        {...form.getInputProps('operator')}
      />
      {vehicle && vehicle.comingTrips > 0 && form.isDirty() && (
        <Banner tone="accent">
          This also changes its {countOf(vehicle.comingTrips, 'coming trip')}.
          {form.isDirty('plate') &&
            ' Their riders and drivers are told of a new plate.'}
        </Banner>
      )}
    </FormDialog>
  );
}
