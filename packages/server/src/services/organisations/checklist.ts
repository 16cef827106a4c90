// Which steps towards a first bookable trip an organisation has taken.

import type { Checklist } from '@shiftline/shared/contracts/admin/settings';
import { IsNull, Not } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { IN_USE } from '../../db/filters';
import type { Caller, Context } from '../context';

export async function readChecklist(
  { db }: Context,
  { orgId }: Caller
): Promise<Checklist> {
  const anyId = Not(IsNull());
  const people = { orgId, active: true };
  return {
    route: await db.existsBy(RouteEntity, { orgId, ...IN_USE }),
    returnRoute: await db.existsBy(RouteEntity, {
      orgId,
      pairedRouteId: anyId,
    }),
    vehicle: await db.existsBy(VehicleEntity, { orgId, ...IN_USE }),
    driver: await db.existsBy(UserEntity, { ...people, role: 'driver' }),
    rider: await db.existsBy(UserEntity, { ...people, routeId: anyId }),
    trip: await db.existsBy(TripEntity, { orgId, status: Not('cancelled') }),
  };
}
