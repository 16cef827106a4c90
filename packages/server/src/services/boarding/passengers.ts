// A trip's passenger list, for its driver and admins.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { TripEntity } from '../../db/entities/Trip';
import { found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { requireCrew } from '../tracking/tripGuards';
import {
  selectCrewTrip,
  selectPassenger,
  selectTripPassengers,
} from './passengers.sql';

export async function readCrewTrip(
  { db }: Context,
  caller: Caller,
  id: string
) {
  const [row] = await selectCrewTrip(db, { orgId: caller.orgId, id });
  const trip = found(row, 'trip');
  requireCrew(caller, trip);
  return trip;
}

export async function listPassengers(
  ctx: Context,
  caller: Caller,
  id: string
): Promise<Passenger[]> {
  await readCrewTrip(ctx, caller, id);
  return selectTripPassengers(ctx.db, { id });
}

export const readPassenger = async ({ db }: Context, id: string) =>
  found((await selectPassenger(db, { id }))[0], 'booking');

export function publishAttendance(
  { publish }: Context,
  trip: Pick<TripEntity, 'id' | 'orgId' | 'driverId'>,
  passenger: Passenger
): void {
  publish(
    { userIds: [trip.driverId, passenger.riderId], adminsOf: trip.orgId },
    'trip:attendance',
    { tripId: trip.id, passenger }
  );
}
