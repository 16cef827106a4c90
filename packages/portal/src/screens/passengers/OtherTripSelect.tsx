// Chooses another trip for riders, and says where each would then board.

import { Select, Text, type SelectProps } from '@mantine/core';
import type {
  AdminPassenger,
  Alternative,
} from '@shiftline/shared/contracts/admin/trips';
import { formatDistance } from '../../helpers/format';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useTripNames } from '../../hooks/useTripNames';

export type RiderStops = Pick<AdminPassenger, 'stopId' | 'dropOffStopId'>;
type Journey = Alternative['journeys'][number];

/** Further than this is no walk. */
const FAR_METRES = 1500;

/** Undefined if that bus has passed the stop where they would board. */
export const journeyOn = (trip: Alternative, rider: RiderStops) =>
  trip.journeys.find(
    ({ stopId, dropOffStopId }) =>
      stopId === rider.stopId && dropOffStopId === rider.dropOffStopId
  );

const furthestOf = (journeys: Journey[]) =>
  Math.max(
    0,
    ...journeys.flatMap(one => [one.pickup.metres, one.dropOff.metres])
  );

const toneOf = (metres: number) =>
  metres > FAR_METRES ? { c: 'warning', fw: 600 } : { c: 'dimmed' };

export function NewStops({ journey }: { journey: Journey }) {
  const { time } = useOrgTime();
  const { pickupAt, pickup, dropOff } = journey;
  const nameOf = ({ name, metres }: Journey['pickup']) =>
    metres > 0 ? `${name}, ${formatDistance(metres)} away` : name;
  return (
    <Text size="xs" {...toneOf(furthestOf([journey]))}>
      {time(pickupAt)} at {nameOf(pickup)}
      {dropOff.metres > 0 && ` · to ${nameOf(dropOff)}`}
    </Text>
  );
}

function StopsSummary({
  trip,
  riders,
}: {
  trip: Alternative;
  riders: RiderStops[];
}) {
  const journeys = riders.flatMap(rider => journeyOn(trip, rider) ?? []);
  const [only] = journeys;
  if (only && riders.length === 1) return <NewStops journey={only} />;
  const metres = furthestOf(journeys);
  const missed = riders.length - journeys.length;
  return (
    <Text size="xs" {...toneOf(metres)}>
      {metres > 0 ? `Stops up to ${formatDistance(metres)} away` : 'Same stops'}
      {missed > 0 && ` · too late for ${missed}`}
    </Text>
  );
}

interface OtherTripSelectProps extends Omit<SelectProps, 'data'> {
  riders: RiderStops[];
  trips: Alternative[];
  canTake: (trip: Alternative) => boolean;
  /** The choices other than a trip. */
  others?: { value: string; label: string }[];
}

export function OtherTripSelect({
  riders,
  trips,
  canTake,
  others = [],
  ...select
}: OtherTripSelectProps) {
  const { optionName } = useTripNames();
  const items = trips
    .filter(trip => riders.some(rider => journeyOn(trip, rider)))
    .map(trip => ({
      value: trip.id,
      label: optionName(trip, `${trip.seatsLeft} free`),
      disabled: !canTake(trip),
    }));
  return (
    <Select<string>
      data={
        others.length > 0 ? [...others, { group: 'Move to', items }] : items
      }
      renderOption={({ option }) => {
        const trip = trips.find(({ id }) => id === option.value);
        return (
          <div>
            {option.label}
            {trip && <StopsSummary trip={trip} riders={riders} />}
          </div>
        );
      }}
      {...select}
    />
  );
}
