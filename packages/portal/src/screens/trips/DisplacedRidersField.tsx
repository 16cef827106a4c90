// Chooses what becomes of each rider when a trip is cancelled or gets a smaller bus.

import { Group, Stack, Text } from '@mantine/core';
import {
  adminTripsApi,
  type AdminPassenger,
  type Alternative,
  type Displaced,
  type TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import type { Vehicle } from '@shiftline/shared/contracts/admin/vehicles';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { TwoLines } from '../../components/TwoLines';
import { useRecord } from '../../hooks/queries/api';
import {
  journeyOn,
  NewStops,
  OtherTripSelect,
} from '../passengers/OtherTripSelect';

const STAY = 'stay';
const RELEASE = { value: 'release', label: 'Release the seat' };

interface DisplacedRidersFieldProps {
  trip: TripRecord;
  /** The smaller bus. Without one the trip is being cancelled. */
  vehicle?: Vehicle;
  /** Those that are being cancelled with it. */
  exceptTripIds?: string[];
  value: Displaced;
  onChange: (displaced: Displaced) => void;
}

export function DisplacedRidersField({
  trip,
  vehicle,
  exceptTripIds = [],
  value,
  onChange,
}: DisplacedRidersFieldProps) {
  const alternatives = useRecord(adminTripsApi.alternatives, trip.id);
  const trips = (alternatives.data?.items ?? []).filter(
    ({ id }) => !exceptTripIds.includes(id)
  );
  const choices = new Map(
    value.map(rider => [rider.bookingId, rider.toTripId ?? RELEASE.value])
  );
  const waiting = trip.passengers.filter(({ status }) => status === 'booked');
  const staying = waiting.filter(({ bookingId }) => !choices.has(bookingId));
  const misplaced = waiting.filter(({ bookingId }) =>
    value.some(
      one =>
        one.bookingId === bookingId &&
        one.toTripId &&
        !trips.some(({ id }) => id === one.toTripId)
    )
  );
  const leaving = waiting.length - staying.length;
  const tooMany = trip.seatsTaken - leaving - (vehicle?.capacity ?? 0);
  const release = vehicle ? [RELEASE] : [];
  const stay = {
    value: STAY,
    label: vehicle ? 'Keeps the seat' : 'No trip chosen',
  };

  const roomOn = ({ id, seatsLeft }: Alternative) =>
    seatsLeft - value.filter(({ toTripId }) => toTripId === id).length;

  /** Takes the first `count` of the riders whom that choice is open to. */
  function decide(riders: AdminPassenger[], choice: string | null, count = 1) {
    const target = trips.find(({ id }) => id === choice);
    const ids = riders
      .filter(rider => !target || journeyOn(target, rider))
      .slice(0, Math.min(count, target ? roomOn(target) : count))
      .map(({ bookingId }) => bookingId);
    const others = value.filter(({ bookingId }) => !ids.includes(bookingId));
    const decided = ids.map(bookingId => ({ bookingId, toTripId: target?.id }));
    onChange(choice === STAY ? others : [...others, ...decided]);
  }

  function renderStops(rider: AdminPassenger) {
    const target = trips.find(({ id }) => id === choices.get(rider.bookingId));
    const journey = target && journeyOn(target, rider);
    if (journey) return <NewStops journey={journey} />;
    return trip.direction === 'to_work'
      ? rider.stopName
      : rider.destinationName;
  }

  if (!vehicle && waiting.length === 0) return null;
  if (!vehicle && trips.length + misplaced.length === 0)
    return alternatives.data ? (
      <Text size="sm" c="dimmed">
        No other trip of that shift date is still to come with a free seat.
      </Text>
    ) : (
      <ErrorBanner error={alternatives.error} />
    );
  return (
    <Stack gap="xs">
      {vehicle && (
        <Banner tone={tooMany > 0 ? 'warning' : 'good'}>
          <b>
            {vehicle.plate} has {countOf(vehicle.capacity, 'seat')} for{' '}
            {countOf(trip.seatsTaken, 'rider')}.
          </b>{' '}
          {tooMany > 0
            ? `Move or release ${tooMany}${leaving > 0 ? ' more' : ''}.`
            : 'Everyone who stays has a seat.'}
          {tooMany < 0 && <b> There is room for {-tooMany} more to stay.</b>}
        </Banner>
      )}
      {alternatives.data && misplaced.length > 0 && (
        <Banner tone="warning">
          <b>
            The trip chosen for{' '}
            {listNames(misplaced.map(({ fullName }) => fullName))} is now full,
            cancelled or gone.
          </b>{' '}
          Choose again.
        </Banner>
      )}
      {tooMany > 1 && (
        <OtherTripSelect
          aria-label={`Seats of ${tooMany} riders`}
          placeholder={
            vehicle
              ? `Choose for the first ${tooMany} below at once`
              : `Move ${leaving > 0 ? 'the others' : 'everyone'} to another trip`
          }
          riders={staying}
          trips={trips}
          canTake={other => roomOn(other) > 0}
          others={release}
          value={null}
          onChange={choice => decide(staying, choice, tooMany)}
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
            <TwoLines primary={rider.fullName} secondary={renderStops(rider)} />
            <OtherTripSelect
              aria-label={`Seat of ${rider.fullName}`}
              flex="0 0 55%"
              riders={[rider]}
              trips={trips}
              canTake={other => roomOn(other) > 0}
              others={[stay, ...release]}
              value={choices.get(rider.bookingId) ?? STAY}
              onChange={choice => decide([rider], choice)}
            />
          </Group>
        ))}
      </Stack>
    </Stack>
  );
}
