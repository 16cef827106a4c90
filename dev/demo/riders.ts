// The roster's riders as they are stored now, and where each gets on and off.

import type { Route } from '@shiftline/shared/contracts/routes';
import { defaultStops } from '@shiftline/shared/rules/stops';
import type { TripEntity } from '../../packages/server/src/db/entities/Trip';
import { UserEntity } from '../../packages/server/src/db/entities/User';
import type { Context } from '../../packages/server/src/services/context';
import { findStop } from '../../packages/server/src/services/network/readRoutes';
import type { SeatRequest } from '../../packages/server/src/services/bookings/placeBookings';
import { DEMO_ORG_ID as orgId, emailOf } from './logins';
import { WORKERS, type Worker } from './workers';

export type Rider = Worker & UserEntity;

export async function readRiders({ db }: Context): Promise<Rider[]> {
  const users = await db.findBy(UserEntity, { orgId, active: true });
  const byEmail = new Map(users.map(user => [user.email, user]));
  return WORKERS.flatMap(worker => {
    const user = byEmail.get(emailOf(worker.fullName));
    return user ? { ...worker, ...user } : [];
  });
}

export const usualStops = (rider: UserEntity, route: Route, routes: Route[]) =>
  defaultStops(route, { stop: findStop(routes, rider.homeStopId) });

/** Empty if the trip isn't on the rider's line. */
export function seatRequestFor(
  rider: UserEntity,
  trip: Pick<TripEntity, 'id' | 'routeId'>,
  routes: Route[]
): SeatRequest[] {
  const route = routes.find(({ id }) => id === trip.routeId);
  if (!route || ![route.id, route.pairedRouteId].includes(rider.routeId))
    return [];
  const { pickup = route.stops[0], dropOff } = usualStops(rider, route, routes);
  if (!pickup) return [];
  return [
    {
      riderId: rider.id,
      tripId: trip.id,
      stopId: pickup.id,
      dropOffStopId: dropOff?.id,
    },
  ];
}
