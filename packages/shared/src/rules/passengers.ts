// Reads a trip's passenger list: who is on, and who gets on and off where.

import type { Passenger } from '../contracts/boarding';
import type { Route } from '../contracts/routes';
import { millis } from './time';

type Passengers = readonly Passenger[];

export const isCheckedIn = ({ status }: Passenger): boolean =>
  status === 'attended';

export const countCheckedIn = (passengers: Passengers): number =>
  passengers.filter(isCheckedIn).length;

/** A driver ticks a waiting rider, and undoes no tick but one made by hand. */
export const canDriverChange = (passenger: Passenger): boolean =>
  passenger.status === 'booked' ||
  (isCheckedIn(passenger) && passenger.checkInMethod === 'driver');

export const latestCheckIn = (passengers: Passengers): Passenger | undefined =>
  passengers
    .filter(isCheckedIn)
    .sort((a, b) => millis(b.checkedInAt ?? 0) - millis(a.checkedInAt ?? 0))[0];

const byName = (a: Passenger, b: Passenger) =>
  a.fullName.localeCompare(b.fullName);

/** Those who scanned go last. A tick by hand stays under the driver's thumb. */
export const boardingAt = (
  stopId: string,
  passengers: Passengers
): Passenger[] =>
  passengers
    .filter(passenger => passenger.stopId === stopId)
    .sort(
      (a, b) =>
        Number(canDriverChange(b)) - Number(canDriverChange(a)) || byName(a, b)
    );

/** Going to work, nearly everyone stays to the end, which needs no list. */
export function leavingAt(
  stopId: string,
  passengers: Passengers,
  { direction, stops }: Pick<Route, 'direction' | 'stops'>
): Passenger[] {
  const byDefault = direction === 'to_home' ? stops.at(-1)?.id : undefined;
  return passengers
    .filter(({ dropOffStopId }) => (dropOffStopId ?? byDefault) === stopId)
    .sort(byName);
}
