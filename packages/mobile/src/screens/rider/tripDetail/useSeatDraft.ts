// Trip detail's state: what the rider may book, and the stops chosen so far.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import {
  bookingOptionFor,
  canGiveUp,
  seatInShift,
} from '@shiftline/shared/rules/bookingOptions';
import {
  closuresAt,
  divertStops,
  routeOfTrip,
} from '@shiftline/shared/rules/closedStops';
import { boardingStops, type StopChoice } from '@shiftline/shared/rules/stops';
import { isStranded } from '@shiftline/shared/rules/stranded';
import { canWaitFor } from '@shiftline/shared/rules/waitlist';
import { useState } from 'react';
import { useAccount } from '../../../context/SessionContext';
import {
  homeOf,
  seatChoiceOf,
  startingStops,
  withStop,
  type JourneyEnd,
} from '../../../helpers/stopChoice';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useTrips } from '../../../hooks/queries/trips';
import { useWaitFor } from '../../../hooks/queries/waitlist';
import { useNow } from '../../../hooks/useClock';
import { useLocationOnce } from '../../../hooks/useLocationOnce';
import { useTripHome } from '../../../hooks/useTripHome';

export interface TripData {
  trip: TripSummary;
  route: Route;
  myRoutes: Route[];
  bookings: Booking[];
}

export type SeatDraft = ReturnType<typeof useSeatDraft>;

export function useSeatDraft({ trip, route, myRoutes, bookings }: TripData) {
  const account = useAccount();
  const now = useNow();
  const findTripHome = useTripHome(useTrips().data);
  const [edited, setEdited] = useState<StopChoice>();
  const [end, setEnd] = useState<JourneyEnd>(
    trip.direction === 'to_home' ? 'dropOff' : 'pickup'
  );

  const option = bookingOptionFor(trip, bookings, account.organisation, now);
  const held = 'held' in option ? option.held : undefined;
  const wait = useWaitFor(trip.id);
  // The roster joins lists further ahead than a rider can.
  const canWait =
    (wait !== undefined && option.kind === 'none') ||
    canWaitFor(trip, bookings, account.organisation, now);
  const saved = canWait ? (wait ?? seatInShift(trip, bookings)) : held;
  const editable = held
    ? canGiveUp(held, account.organisation, now)
    : option.kind === 'book' || canWait;

  const home = homeOf(account, myRoutes);
  const hasDefault = startingStops(route, home, saved).pickup !== undefined;
  const myLocation = useLocationOnce(
    editable && !hasDefault ? 'if_agreed' : 'never'
  );
  const point = home.point ?? myLocation.point;
  const usual = startingStops(route, { ...home, point }, saved);
  // The server gets a closed stop as asked, so the seat goes back if it opens.
  const asked = (editable && edited) || usual;
  const starting = divertStops(route, trip, usual);
  const stops = divertStops(route, trip, asked);
  const served = routeOfTrip(route, trip);
  const own = closuresAt(trip, [
    asked.pickup?.id,
    (asked.dropOff ?? route.stops.at(-1))?.id,
  ]);
  const others = Object.values(trip.closedStops ?? {}).filter(
    closure => !own.includes(closure)
  );
  const ofEnd =
    end === 'pickup' ? boardingStops(served) : served.stops.slice(1);
  // A failed bus can be left, but another stop on it is no use.
  const hasFailed = option.kind === 'booked' && isStranded(option.held, now);
  const choosable = editable && !hasFailed ? ofEnd : [];

  return {
    option,
    canWait,
    editable,
    myLocation,
    stops,
    route: served,
    closures: { own, others },
    seat: seatChoiceOf(trip.id, asked),
    tripHome: findTripHome(trip, asked.pickup),
    needsPickup: editable && !stops.pickup,
    isChanged:
      stops.pickup?.id !== starting.pickup?.id ||
      stops.dropOff?.id !== starting.dropOff?.id,
    /** Whether tapping a stop sets the pickup or the drop-off. */
    end,
    setEnd,
    choosable,
    choose(stop: Stop) {
      if (choosable.includes(stop))
        setEdited(withStop(route, asked, end, stop));
    },
    revert: () => setEdited(undefined),
  };
}
