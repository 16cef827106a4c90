// A rider's choice of where to board and get off, as they edit it.

import type { Booking, SeatChoice } from '@shiftline/shared/contracts/bookings';
import type { Account } from '@shiftline/shared/contracts/me';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { Point } from '@shiftline/shared/rules/geo';
import { defaultStops, type StopChoice } from '@shiftline/shared/rules/stops';

export type JourneyEnd = keyof StopChoice;

export interface RiderHome {
  stop: Stop | undefined;
  point: Point | undefined;
}

export const stopWithId = (routes: readonly Route[], id: string | null) =>
  routes.flatMap(route => route.stops).find(stop => stop.id === id);

export const homeOf = (
  { homeStopId, homeLat: lat, homeLng: lng }: Account,
  routes: readonly Route[]
): RiderHome => ({
  stop: stopWithId(routes, homeStopId),
  point: lat === null || lng === null ? undefined : { lat, lng },
});

/** A seat already held on this route keeps its stops. */
export const startingStops = (
  route: Route,
  home: RiderHome,
  held?: Pick<
    Booking,
    'routeId' | 'stopId' | 'dropOffStopId' | 'usualStopId' | 'usualDropOffId'
  >
): StopChoice =>
  held?.routeId === route.id
    ? {
        pickup: stopWithId([route], held.usualStopId ?? held.stopId),
        dropOff: stopWithId([route], held.usualDropOffId ?? held.dropOffStopId),
      }
    : defaultStops(route, home);

/** Sets one end, and resets the other if they would be out of order. */
export function withStop(
  route: Route,
  { pickup, dropOff }: StopChoice,
  end: JourneyEnd,
  stop: Stop
): StopChoice {
  return end === 'pickup'
    ? {
        pickup: stop,
        dropOff: dropOff && dropOff.seq > stop.seq ? dropOff : undefined,
      }
    : {
        pickup: pickup && pickup.seq >= stop.seq ? route.stops[0] : pickup,
        dropOff: stop,
      };
}

/** Without a drop-off, a trip home would be booked to the last stop. */
export const needsDropOff = (
  { direction }: Pick<Route, 'direction'>,
  { dropOff }: StopChoice
): boolean => direction === 'to_home' && !dropOff;

/** Undefined until there is a pickup. */
export const seatChoiceOf = (
  tripId: string,
  { pickup, dropOff }: StopChoice
): SeatChoice | undefined =>
  pickup && { tripId, stopId: pickup.id, dropOffStopId: dropOff?.id ?? null };

/** A seat's stops as the rider asked for them, on its own trip or another. */
export const askedSeat = (
  seat: SeatChoice & Pick<Booking, 'usualStopId' | 'usualDropOffId'>,
  tripId = seat.tripId
): SeatChoice => ({
  tripId,
  stopId: seat.usualStopId ?? seat.stopId,
  dropOffStopId: seat.usualDropOffId ?? seat.dropOffStopId,
});
