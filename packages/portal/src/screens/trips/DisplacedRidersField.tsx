// Chooses who moves or loses their seat when a trip gets a smaller bus.

import { Group, Select, Stack } from '@mantine/core';
import type {
  AdminPassenger,
  TripEdit,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import type { Vehicle } from '@shiftline/shared/contracts/admin/vehicles';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { TwoLines } from '../../components/TwoLines';
import { useAlternativeTrips } from '../../hooks/queries/trips';

const STAY = { value: 'stay', label: 'Keeps the seat' };
const RELEASE = { value: 'release', label: 'Release the seat' };

export type Displaced = NonNullable<TripEdit['displaced']>;

interface DisplacedRidersFieldProps {
  trip: TripRecord;
  vehicle: Vehicle;
  value: Displaced;
  onChange: (displaced: Displaced) => void;
}

export function DisplacedRidersField({
  trip,
  vehicle,
  value,
  onChange,
}: DisplacedRidersFieldProps) {
  const { data: alternatives = [] } = useAlternativeTrips(trip.id);
  const choices = new Map(
    value.map(rider => [rider.bookingId, rider.toTripId ?? RELEASE.value])
  );
  const waiting = trip.passengers.filter(({ status }) => status === 'booked');
  const staying = waiting.filter(({ bookingId }) => !choices.has(bookingId));
  const leaving = waiting.length - staying.length;
  const tooMany = trip.seatsTaken - leaving - vehicle.capacity;

  const tripsWithRoomFor = (count: number) => ({
    group: 'Move to',
    items: alternatives.map(({ seatsLeft, ...option }) => {
      const assigned = value.filter(
        ({ toTripId }) => toTripId === option.value
      );
      return { ...option, disabled: assigned.length + count > seatsLeft };
    }),
  });

  function decide(riders: AdminPassenger[], choice: string | null) {
    const ids = riders.map(({ bookingId }) => bookingId);
    const others = value.filter(({ bookingId }) => !ids.includes(bookingId));
    const toTripId = choice === RELEASE.value ? null : choice;
    const decided = ids.map(bookingId => ({ bookingId, toTripId }));
    onChange(choice === STAY.value ? others : [...others, ...decided]);
  }

  return (
    <Stack gap="xs">
      <Banner tone={tooMany > 0 ? 'warning' : 'good'}>
        <b>
          {vehicle.plate} has {countOf(vehicle.capacity, 'seat')} for{' '}
          {countOf(trip.seatsTaken, 'rider')}.
        </b>{' '}
        {tooMany > 0
          ? `Move or release ${tooMany}${leaving > 0 ? ' more' : ''}.`
          : 'Everyone who stays has a seat.'}
      </Banner>
      {tooMany > 2 && (
        <Select<string>
          aria-label={`Seats of the first ${tooMany} riders`}
          placeholder={`Choose for the first ${tooMany} below at once`}
          data={[RELEASE, tripsWithRoomFor(tooMany)]}
          value={null}
          onChange={choice => decide(staying.slice(0, tooMany), choice)}
        />
      )}
      <Stack gap="xs" p={1} mah={186} style={{ overflowY: 'auto' }}>
        {waiting.map(rider => (
          <Group
            key={rider.bookingId}
            justify="space-between"
            gap="xs"
            wrap="nowrap"
          >
            <TwoLines
              primary={rider.fullName}
              secondary={
                trip.direction === 'to_work'
                  ? rider.stopName
                  : rider.destinationName
              }
            />
            <Select<string>
              aria-label={`Seat of ${rider.fullName}`}
              flex="0 0 60%"
              data={[STAY, RELEASE, tripsWithRoomFor(1)]}
              value={choices.get(rider.bookingId) ?? STAY.value}
              onChange={choice => decide([rider], choice)}
            />
          </Group>
        ))}
      </Stack>
    </Stack>
  );
}
