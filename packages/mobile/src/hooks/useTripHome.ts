// The trip home to suggest with a trip to work, and the rider's stops on it.

import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import type { Stop } from '@shiftline/shared/contracts/routes';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { divertStops } from '@shiftline/shared/rules/closedStops';
import { defaultStops } from '@shiftline/shared/rules/stops';
import { suggestTripHome } from '@shiftline/shared/rules/tripHome';
import { useAccount, useApi } from '../context/SessionContext';
import { homeOf, seatChoiceOf } from '../helpers/stopChoice';
import type { TripSummary } from '../helpers/tripSummary';
import { useBookings, useCachedHistory } from './queries/bookings';
import { useMyRoutes } from './queries/routes';

export interface TripHome {
  trip: Trip;
  pickup: Stop;
  seat: SeatChoice;
}

/** A rider with no home stop is taken back to where they boarded. */
export type FindTripHome = (
  outbound: TripSummary,
  boardedAt: Stop | undefined
) => TripHome | undefined;

export function useTripHome(trips: Trip[] = []): FindTripHome {
  const { clock } = useApi();
  const account = useAccount();
  const { data: routes = [] } = useMyRoutes();
  const { data: current = [] } = useBookings();
  const past = useCachedHistory().filter(
    booking => !current.some(({ id }) => id === booking.id)
  );

  return (outbound, boardedAt) => {
    const trip = suggestTripHome(outbound, {
      now: clock.now(),
      settings: account.organisation,
      trips,
      bookings: [...past, ...current],
    });
    const route = routes.find(({ id }) => id === trip?.routeId);
    if (!trip || !route) return undefined;

    const stop = homeOf(account, routes).stop ?? boardedAt;
    const stops = defaultStops(route, { stop });
    const seat = seatChoiceOf(trip.id, stops);
    const { pickup } = divertStops(route, trip, stops);
    return seat && pickup && { trip, seat, pickup };
  };
}
