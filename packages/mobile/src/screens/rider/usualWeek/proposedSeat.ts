// A proposed trip, in the words and times that its booking would have.

import type { UsualTrip } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { stopWithId } from '../../../helpers/stopChoice';
import type { ListedSeat } from '../SeatRow';

export function proposedSeat(
  { trip, stopId, dropOffStopId }: UsualTrip,
  routes: Route[]
): ListedSeat {
  const pickup = stopWithId(routes, stopId);
  const destination =
    stopWithId(routes, dropOffStopId) ??
    routes.find(({ id }) => id === trip.routeId)?.stops.at(-1);
  return {
    direction: trip.direction,
    pickupAt: pickup
      ? timeAtStop(trip.departAt, pickup).toISOString()
      : trip.departAt,
    stopName: pickup?.name ?? trip.routeName,
    meetingPoint: pickup?.meetingPoint ?? null,
    destinationName: destination?.name ?? trip.routeName,
  };
}
