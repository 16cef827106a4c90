// Adds one trip by hand.

import {
  adminTripsApi,
  type NewTrip,
} from '@shiftline/shared/contracts/admin/trips';
import type { ReactNode } from 'react';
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
  /** Takes the place of the plain call that adds the trip. */
  save?: (trip: NewTrip) => Promise<unknown>;
  children?: ReactNode;
  onClose: () => void;
}

export function AddTripDialog({
  suggested = {},
  save,
  children,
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
      await (save ?? add)(toTripInput(values, timezone));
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
      {children}
    </FormDialog>
  );
}
