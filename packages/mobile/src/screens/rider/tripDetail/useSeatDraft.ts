// Trip detail's state: what the rider may book, and the stops chosen so far.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import {
  bookingOptionFor,
  canGiveUp,
  seatInShift,
} from '@shiftline/shared/rules/bookingOptions';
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
  const starting = startingStops(route, { ...home, point }, saved);
  const stops = (editable && edited) || starting;
  const ofEnd = end === 'pickup' ? boardingStops(route) : route.stops.slice(1);
  // A failed bus can be left, but another stop on it is no use.
  const hasFailed = option.kind === 'booked' && isStranded(option.held, now);
  const choosable = editable && !hasFailed ? ofEnd : [];

  return {
    option,
    canWait,
    editable,
    myLocation,
    stops,
    seat: seatChoiceOf(trip.id, stops),
    tripHome: findTripHome(trip, stops.pickup),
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
        setEdited(withStop(route, stops, end, stop));
    },
    revert: () => setEdited(undefined),
  };
}
