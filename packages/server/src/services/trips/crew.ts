// Checks that a route, bus or driver can be given a trip.

import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { IN_USE } from '../../db/filters';
import { badRequest, found } from '../../lib/refusal';
import type { Tenant, Tx } from '../context';

// Held until commit, so that none is archived or deactivated in between.
const lock = { mode: 'pessimistic_read' } as const;

const inUse = ({ orgId }: Tenant, id: string) => ({
  where: { id, orgId, ...IN_USE },
  lock,
});

export const holdVehicle = async (tx: Tx, tenant: Tenant, id: string) =>
  found(await tx.db.findOne(VehicleEntity, inUse(tenant, id)), 'vehicle');

export async function holdDriver(tx: Tx, { orgId }: Tenant, id: string) {
  const driver = found(
    await tx.db.findOne(UserEntity, { where: { id, orgId }, lock }),
    'driver'
  );
  const name = driver.fullName;
  if (driver.role !== 'driver')
    throw badRequest('invalid.notADriver', { name }).at('driverId');
  if (!driver.active)
    throw badRequest('invalid.deactivated', { name }).at('driverId');
  return driver;
}

export async function holdCrew(
  tx: Tx,
  tenant: Tenant,
  ids: { routeId: string; vehicleId: string; driverId: string }
) {
  const driver = await holdDriver(tx, tenant, ids.driverId);
  const vehicle = await holdVehicle(tx, tenant, ids.vehicleId);
  const route = await tx.db.findOne(RouteEntity, inUse(tenant, ids.routeId));
  return { driver, vehicle, route: found(route, 'route') };
}
