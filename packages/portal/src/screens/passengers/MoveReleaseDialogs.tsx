// Move the chosen riders to another trip, or release their seats.

import { Select, Text } from '@mantine/core';
import {
  adminBookingsApi,
  seatMoveSchema,
} from '@shiftline/shared/contracts/admin/bookings';
import type { AdminPassenger } from '@shiftline/shared/contracts/admin/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames } from '@shiftline/shared/rules/names';
import { reachOf } from '@shiftline/shared/rules/reach';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation } from '../../hooks/queries/api';
import { useReleaseSeats } from '../../hooks/queries/bookings';
import { useAlternativeTrips } from '../../hooks/queries/trips';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';

type SeatedRider = Pick<
  AdminPassenger,
  'bookingId' | 'riderId' | 'fullName' | 'noMailbox' | 'mobile'
>;

interface SeatDialogProps {
  /** One for each seat: a trip's riders, or one rider's trips. */
  riders: SeatedRider[];
  onClose: () => void;
}

const riderNames = (riders: SeatedRider[]) =>
  listNames(riders.map(({ fullName }) => fullName));

export function MoveRidersDialog({
  fromTripId,
  riders,
  onClose,
}: SeatDialogProps & { fromTripId: string }) {
  const count = countOf(riders.length, 'rider');
  const alternatives = useAlternativeTrips(fromTripId);
  const options = alternatives.data?.map(({ seatsLeft, ...option }) => ({
    ...option,
    disabled: seatsLeft < riders.length,
  }));
  const bookingIds = riders.map(({ bookingId }) => bookingId);
  const move = useApiMutation(adminBookingsApi.move, {
    toast: `${count} moved`,
  });
  const form = useSchemaForm({
    schema: seatMoveSchema,
    initialValues: { bookingIds, tripId: null },
    onSubmit: body => move.mutateAsync({ body }).then(onClose),
  });

  return (
    <FormDialog
      title="Move to another trip"
      submitLabel={`Move ${count}`}
      form={form}
      onClose={onClose}
    >
      <Text>
        <b>{riderNames(riders)}</b> will be told of the new pickup.
      </Text>
      <Select
        searchable
        label="New trip"
        data-autofocus
        placeholder="Choose a trip"
        nothingFoundMessage="No trip found"
        description="On another route, each rider gets the stop nearest to their own."
        data={options}
        {...form.getInputProps('tripId')}
      />
      <ErrorBanner error={alternatives.error} />
      {options?.every(({ disabled }) => disabled) && (
        <Banner tone="warning">
          No other trip in this direction has room for {count} on that shift
          date. Add a trip first.
        </Banner>
      )}
      <NoMailboxWarning reach={reachOf(riders)} />
    </FormDialog>
  );
}

export function ReleaseSeatsDialog({ riders, onClose }: SeatDialogProps) {
  const count = countOf(riders.length, 'seat');
  const release = useReleaseSeats(riders);
  const people = [...new Map(riders.map(one => [one.riderId, one])).values()];
  const trips = people.length < riders.length ? 'these trips' : 'this trip';
  return (
    <ConfirmDialog
      danger
      title={`Release ${count}?`}
      confirmLabel={`Release ${count}`}
      onConfirm={release}
      onClose={onClose}
    >
      <Text>
        <b>{riderNames(people)}</b> will be taken off {trips} and told. It won’t
        count as a no-show.
      </Text>
      <NoMailboxWarning reach={reachOf(people)} />
    </ConfirmDialog>
  );
}
