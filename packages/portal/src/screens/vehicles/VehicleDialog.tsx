// Adds a vehicle, or changes its plate or seats.

import { NumberInput, TextInput } from '@mantine/core';
import {
  MAX_SEATS,
  vehicleInputSchema,
  vehiclesApi,
  type Vehicle,
} from '@shiftline/shared/contracts/admin/vehicles';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { changedFields } from '../../helpers/changedFields';
import { useApiMutation } from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';

interface VehicleDialogProps {
  vehicle?: Vehicle;
  onClose: () => void;
}

export function VehicleDialog({ vehicle, onClose }: VehicleDialogProps) {
  const create = useApiMutation(vehiclesApi.create, {
    toast: ({ plate }) => `${plate} added`,
  });
  const update = useApiMutation(vehiclesApi.update, {
    toast: ({ plate }) => `${plate} saved`,
  });
  const form = useSchemaForm({
    schema: vehicleInputSchema,
    initialValues: {
      plate: vehicle?.plate ?? '',
      capacity: vehicle?.capacity ?? '',
    },
    async onSubmit(body) {
      if (vehicle)
        await update.mutateAsync({
          params: { id: vehicle.id },
          body: changedFields(vehicle, body),
        });
      else await create.mutateAsync({ body });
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
      {vehicle && vehicle.comingTrips > 0 && form.isDirty() && (
        <Banner tone="accent">
          This also changes its {countOf(vehicle.comingTrips, 'coming trip')}.
        </Banner>
      )}
    </FormDialog>
  );
}
