// Move the chosen riders to another trip, or release their seats.

import { Stack, Text } from '@mantine/core';
import {
  adminBookingsApi,
  seatMoveSchema,
} from '@shiftline/shared/contracts/admin/bookings';
import {
  adminTripsApi,
  type AdminPassenger,
  type Alternative,
} from '@shiftline/shared/contracts/admin/trips';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames } from '@shiftline/shared/rules/names';
import { reachOf } from '@shiftline/shared/rules/reach';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormDialog } from '../../components/FormDialog';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useReleaseSeats } from '../../hooks/queries/bookings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';
import {
  journeyOn,
  NewStops,
  OtherTripSelect,
  type RiderStops,
} from './OtherTripSelect';

type SeatedRider = Pick<
  AdminPassenger,
  'bookingId' | 'riderId' | 'fullName' | 'noMailbox' | 'mobile'
>;

interface SeatDialogProps<Rider> {
  /** One for each seat: a trip's riders, or one rider's trips. */
  riders: Rider[];
  onClose: () => void;
}

const riderNames = (riders: SeatedRider[]) =>
  listNames(riders.map(({ fullName }) => fullName));

const hasLeft = ({ bookingId }: SeatedRider, passengers: AdminPassenger[]) =>
  !passengers.some(
    seat =>
      seat.bookingId === bookingId &&
      !seat.rebooked &&
      (seat.status !== 'cancelled' || seat.cancelCause === 'trip')
  );

export function MoveRidersDialog({
  fromTripId,
  riders,
  onClose,
}: SeatDialogProps<SeatedRider & RiderStops> & { fromTripId: string }) {
  const count = countOf(riders.length, 'rider');
  const alternatives = useRecord(adminTripsApi.alternatives, fromTripId);
  const trips = alternatives.data?.items ?? [];
  const canTake = (trip: Alternative) =>
    trip.seatsLeft >= riders.length &&
    riders.every(rider => journeyOn(trip, rider));
  const bookingIds = riders.map(({ bookingId }) => bookingId);
  const move = useApiMutation(adminBookingsApi.move, {
    toast: `${count} moved`,
  });
  const form = useSchemaForm({
    schema: seatMoveSchema,
    initialValues: { bookingIds, fromTripIds: [fromTripId], tripId: null },
    onSubmit: body => move.mutateAsync({ body }).then(onClose),
  });
  const { data: from } = useRecord(adminTripsApi.get, fromTripId);
  // Journeys are worked out only for the seats that the trip still has.
  const gone = riders.filter(
    rider =>
      from &&
      hasLeft(rider, from.passengers) &&
      !trips.some(trip => journeyOn(trip, rider))
  );
  const target = trips.find(({ id }) => id === form.values.tripId);

  return (
    <FormDialog
      size={548}
      title="Move to another trip"
      submitLabel={`Move ${count}`}
      form={form}
      onClose={onClose}
    >
      <Text>
        <b>{riderNames(riders)}</b> will be told of the new pickup.
      </Text>
      <OtherTripSelect
        searchable
        label="New trip"
        data-autofocus
        placeholder="Choose a trip"
        nothingFoundMessage="No trip found"
        description="On another route, each rider gets the stop nearest to their own."
        riders={riders}
        trips={trips}
        canTake={canTake}
        {...form.getInputProps('tripId')}
      />
      {gone.length > 0 && (
        <Banner tone="warning">
          <b>No longer on this trip:</b> {riderNames(gone)}.
        </Banner>
      )}
      {target && gone.length === 0 && (
        <Stack gap="xs" fz="sm" mah={220} style={{ overflowY: 'auto' }}>
          {riders.map(rider => {
            const journey = journeyOn(target, rider);
            return (
              <TwoLines
                key={rider.bookingId}
                primary={rider.fullName}
                secondary={
                  journey ? (
                    <NewStops journey={journey} />
                  ) : (
                    'The bus has passed their stop'
                  )
                }
              />
            );
          })}
        </Stack>
      )}
      <ErrorBanner error={alternatives.error} />
      {alternatives.data && gone.length === 0 && !trips.some(canTake) && (
        <Banner tone="warning">
          No other trip of that shift date is still to come with room for{' '}
          {count}. Add a trip first.
        </Banner>
      )}
      <NoMailboxWarning reach={reachOf(riders)} />
    </FormDialog>
  );
}

export function ReleaseSeatsDialog({
  riders,
  onClose,
}: SeatDialogProps<SeatedRider & { tripId: string }>) {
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
