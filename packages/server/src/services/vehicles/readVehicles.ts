// Vehicles, with how much work lies ahead of each.

import type {
  Vehicle,
  vehiclesApi,
} from '@shiftline/shared/contracts/admin/vehicles';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { readPage } from '../../db/paging';
import type { Caller, Context } from '../context';
import { found } from '../refusal';
import { onShelf } from '../setup/archive';
import { TRIP_IS_COMING } from '../setup/comingWork';

const ITS_TRIPS = `FROM trips trip
  WHERE trip."vehicleId" = vehicle.id AND ${TRIP_IS_COMING}`;

const selectVehicles = ({ db, clock }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(VehicleEntity, 'vehicle')
    .select(['id', '"orgId"', 'plate', 'capacity'])
    .addSelect('"archivedAt" IS NOT NULL', 'archived')
    .addSelect(`(SELECT count(*) ${ITS_TRIPS})`, 'comingTrips')
    .addSelect(`(SELECT min("departAt") ${ITS_TRIPS})`, 'nextDepartAt')
    .where({ orgId })
    .setParameter('now', clock.now());

export const listVehicles = (
  ctx: Context,
  caller: Caller,
  query: QueryOf<typeof vehiclesApi.list>
) =>
  readPage<Vehicle, typeof query.sort>(
    selectVehicles(ctx, caller).andWhere(onShelf(query.status)),
    query,
    {
      search: ['plate', `replace(plate, ' ', '')`],
      sort: {
        plate: 'lower(plate)',
        capacity: 'capacity',
        comingTrips: '"comingTrips"',
      },
    }
  );

export const readVehicle = async (ctx: Context, caller: Caller, id: string) =>
  found(
    await selectVehicles(ctx, caller).andWhere({ id }).getRawOne<Vehicle>(),
    'Vehicle'
  );
