// Chooses who moves or loses their seat when a trip gets a smaller bus.

import { Group, ScrollArea, Select, Stack } from '@mantine/core';
import type {
  TripEdit,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import type { Vehicle } from '@shiftline/shared/contracts/admin/vehicles';
import { countOf } from '@shiftline/shared/rules/counts';
import { Banner } from '../../components/Banner';
import { TwoLines } from '../../components/TwoLines';
import { useAlternatives } from '../../hooks/useAlternatives';

const STAYS = 'stays';
const RELEASED = 'released';

export type Displaced = NonNullable<TripEdit['displaced']>;

interface MakeRoomProps {
  trip: TripRecord;
  vehicle: Vehicle;
  value: Displaced;
  onChange: (displaced: Displaced) => void;
}

export function MakeRoom({ trip, vehicle, value, onChange }: MakeRoomProps) {
  const { data: alternatives = [] } = useAlternatives(trip.id);
  const waiting = trip.passengers.filter(({ status }) => status === 'booked');
  const fates = new Map(
    value.map(({ bookingId, toTripId }) => [bookingId, toTripId ?? RELEASED])
  );
  const leaving = waiting.filter(({ bookingId }) =>
    fates.has(bookingId)
  ).length;
  const tooMany = trip.seatsTaken - leaving - vehicle.capacity;

  const options = [
    { value: STAYS, label: 'Keeps the seat' },
    { value: RELEASED, label: 'Release the seat' },
    {
      group: 'Move to',
      items: alternatives.map(({ seatsLeft, ...option }) => ({
        ...option,
        disabled:
          value.filter(({ toTripId }) => toTripId === option.value).length >=
          seatsLeft,
      })),
    },
  ];

  function decide(bookingId: string, fate: string | null) {
    const others = value.filter(rider => rider.bookingId !== bookingId);
    const toTripId = fate === RELEASED ? null : fate;
    onChange(fate === STAYS ? others : [...others, { bookingId, toTripId }]);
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
      <ScrollArea.Autosize mah={236} type="auto" offsetScrollbars="present">
        <Stack gap="xs">
          {waiting.map(({ bookingId, fullName, stopName, destinationName }) => (
            <Group
              key={bookingId}
              justify="space-between"
              gap="xs"
              wrap="nowrap"
            >
              <TwoLines
                primary={fullName}
                secondary={
                  trip.direction === 'to_work' ? stopName : destinationName
                }
              />
              <Select<string>
                aria-label={`Seat of ${fullName}`}
                flex="0 0 60%"
                data={options}
                value={fates.get(bookingId) ?? STAYS}
                onChange={fate => decide(bookingId, fate)}
              />
            </Group>
          ))}
        </Stack>
      </ScrollArea.Autosize>
    </Stack>
  );
}
