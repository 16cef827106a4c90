// Adds one trip by hand.

import {
  adminTripsApi,
  type AdminTrip,
} from '@shiftline/shared/contracts/admin/trips';
import { FormDialog } from '../../components/FormDialog';
import { useIdempotentCall } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTripNames } from '../../hooks/useTripNames';
import { RoutePicker } from '../pickers/RoutePicker';
import { TripFields } from './TripFields';
import { toTripInput, tripFormSchema, type TripValues } from './tripForm';

interface AddTripDialogProps {
  suggested?: Partial<Pick<TripValues, 'routeId' | 'date' | 'time'>>;
  onAdded?: (trip: AdminTrip) => void;
  onClose: () => void;
}

export function AddTripDialog({
  suggested = {},
  onAdded,
  onClose,
}: AddTripDialogProps) {
  const { timezone, today } = useOrgTime();
  const { fullName } = useTripNames();
  const add = useIdempotentCall(adminTripsApi.create, {
    toast: trip => `Trip added: ${fullName(trip)}`,
  });
  const initialValues: TripValues = {
    routeId: suggested.routeId ?? '',
    date: suggested.date ?? today,
    time: suggested.time ?? '',
    driverId: '',
    vehicleId: '',
    shiftOffsetDays: null,
  };
  const form = useSchemaForm({
    schema: tripFormSchema,
    initialValues,
    async onSubmit(values) {
      const trip = await add(toTripInput(values, timezone));
      onAdded?.(trip);
      onClose();
    },
  });

  return (
    <FormDialog
      title="Add a trip"
      submitLabel="Add trip"
      size={520}
      form={form}
      onClose={onClose}
    >
      <RoutePicker
        label="Route"
        data-autofocus
        {...form.getInputProps('routeId')}
      />
      <TripFields form={form} />
    </FormDialog>
  );
}
