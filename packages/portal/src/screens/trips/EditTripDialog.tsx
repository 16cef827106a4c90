// Changes a trip's time, driver or bus, and makes room when the bus is smaller.

import { Text } from '@mantine/core';
import { useDebouncedValue, useMounted } from '@mantine/hooks';
import {
  adminTripsApi,
  type Displaced,
  type TripEdit,
  type TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { isActive } from '@shiftline/shared/rules/bookings';
import { countOf } from '@shiftline/shared/rules/counts';
import { reachOf } from '@shiftline/shared/rules/reach';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { Dialog } from '../../components/Dialog';
import { FormDialog } from '../../components/FormDialog';
import { LoadingOrError } from '../../components/QueryView';
import { useAccount } from '../../context/SessionContext';
import {
  useApiMutation,
  useFreshRecord,
  useRecord,
} from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTripNames } from '../../hooks/useTripNames';
import { DisplacedRidersField } from './DisplacedRidersField';
import { NoMailboxWarning } from './NoMailboxWarning';
import { TripFields } from './TripFields';
import {
  toTripInput,
  toTripValues,
  tripFormSchema,
  type TripValues,
} from './tripForm';

const LOADING_DELAY_MS = 400;

interface EditTripDialogProps {
  tripId: string;
  onClose: () => void;
}

function EditTripForm({
  trip,
  onClose,
}: {
  trip: TripRecord;
  onClose: () => void;
}) {
  const { organisation } = useAccount();
  const { shortName } = useTripNames();
  const save = useApiMutation(adminTripsApi.update, {
    toast: saved => `${shortName(saved)} changed`,
  });
  const form = useSchemaForm({
    schema: tripFormSchema,
    initialValues: {
      ...toTripValues(trip, organisation),
      displaced: [] as Displaced,
    },
    async onSubmit(values) {
      const params = { id: trip.id };
      if (form.isDirty())
        await save.mutateAsync({ params, body: toTripEdit(values) });
      onClose();
    },
  });
  const { displaced } = form.values;
  const { data: vehicle } = useRecord(vehiclesApi.get, form.values.vehicleId);
  const isTooSmall = vehicle && vehicle.capacity < trip.seatsTaken;
  const riders = trip.passengers.filter(isActive);

  /** Only edited fields, so that another admin's change isn't undone. */
  function toTripEdit(values: TripValues): TripEdit {
    const { departAt, shiftDate, driverId, vehicleId } = toTripInput(
      values,
      organisation.timezone
    );
    const moved = form.isDirty('date') || form.isDirty('time');
    return {
      ...(moved && { departAt }),
      ...((moved || form.isDirty('shiftOffsetDays')) && {
        shiftDate:
          shiftDate ?? defaultShiftDate(departAt, trip.direction, organisation),
      }),
      ...(form.isDirty('driverId') && { driverId }),
      ...(form.isDirty('vehicleId') && { vehicleId }),
      ...(isTooSmall && { displaced }),
    };
  }

  return (
    <FormDialog
      title={`Change ${shortName(trip)}`}
      submitLabel="Save changes"
      size={620}
      form={form}
      onClose={onClose}
    >
      <TripFields form={form} trip={trip} />
      {isTooSmall && (
        <DisplacedRidersField
          trip={trip}
          vehicle={vehicle}
          value={displaced}
          onChange={riders => form.setFieldValue('displaced', riders)}
        />
      )}
      <Text size="sm" c="dimmed">
        {riders.length > 0
          ? `${countOf(riders.length, 'rider')} and the driver`
          : 'The driver'}{' '}
        will be told what changed, unless the trip is over. Riders hear of a new
        driver only within 24 hours of leaving.
        {trip.timetableId &&
          ' The trip still follows its timetable in what you don’t change here.'}
      </Text>
      <NoMailboxWarning reach={reachOf(riders)} />
    </FormDialog>
  );
}

export function EditTripDialog({ tripId, onClose }: EditTripDialogProps) {
  const query = useFreshRecord(adminTripsApi.get, tripId);
  const [isSlow] = useDebouncedValue(useMounted(), LOADING_DELAY_MS);
  if (query.data) return <EditTripForm trip={query.data} onClose={onClose} />;
  if (!isSlow) return null;
  return (
    <Dialog title="Change the trip" size={620} onClose={onClose}>
      <LoadingOrError query={query} />
    </Dialog>
  );
}
