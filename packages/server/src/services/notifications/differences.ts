// Compares old values with new ones, for a notice that a trip has changed.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { TripChange } from '@shiftline/shared/contracts/notices';
import type { Sendable } from '../context';

type Value = Date | string | null;

type BeforeAndAfter = Partial<Record<TripChange['field'], [Value, Value]>>;

const asText = (value: Value) =>
  value instanceof Date ? value.toISOString() : value;

export const differences = (values: BeforeAndAfter): TripChange[] =>
  Object.entries(values)
    .map(([field, [from, to]]) => ({
      field: field as TripChange['field'],
      from: asText(from),
      to: asText(to),
    }))
    .filter(({ from, to }) => from !== to);

type Journey = Pick<
  Sendable<Booking>,
  'pickupAt' | 'stopId' | 'stopName' | 'meetingPoint' | 'destinationName'
>;

export function seatDifferences(before: Journey, after: Journey) {
  const isSameStop =
    before.stopId === after.stopId || before.stopName === after.stopName;
  return differences({
    pickupAt: [before.pickupAt, after.pickupAt],
    stop: [before.stopName, after.stopName],
    // Another stop's meeting point wasn't removed or replaced.
    meetingPoint: [isSameStop ? before.meetingPoint : null, after.meetingPoint],
    dropOff: [before.destinationName, after.destinationName],
  });
}
