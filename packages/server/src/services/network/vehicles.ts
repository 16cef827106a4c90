// Adds, changes and retires vehicles.

import type {
  VehicleInput,
  Vehicle,
  vehiclesApi,
} from '@shiftline/shared/contracts/admin/vehicles';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { countOf } from '@shiftline/shared/rules/counts';
import { Any, IsNull } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { readPage } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { alreadyTaken, conflict, found } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tx } from '../context';
import { tripAudience } from '../notifications/tripEvents';
import { changeSetup } from '../organisations/lockSetup';
import { archiveOrDelete, onShelf } from './archive';
import {
  hasBeenUsed,
  lockComingTrips,
  refuseIfReliedOn,
  TRIP_IS_COMING,
} from './comingWork';

const plateKey = (plate: string) => plate.replace(/\s/g, '').toLowerCase();

const nameVehicle = ({ plate, capacity }: VehicleInput) =>
  `${plate} (${countOf(capacity, 'seat')})`;

/** Also keeps out a trip that is being given this vehicle. */
const lockVehicle = async (tx: Tx, { orgId }: Caller, id: string) =>
  found(
    await tx.db.findOne(VehicleEntity, {
      where: { id, orgId },
      lock: { mode: 'for_no_key_update' },
    }),
    'Vehicle'
  );

async function refuseTakenPlate(
  tx: Tx,
  { orgId }: Caller,
  { id, plate }: { id?: string; plate: string }
) {
  const fleet = await tx.db.findBy(VehicleEntity, {
    orgId,
    archivedAt: IsNull(),
  });
  if (
    fleet.some(
      other => other.id !== id && plateKey(other.plate) === plateKey(plate)
    )
  )
    throw alreadyTaken('plate', `Another vehicle has the plate ${plate}`);
}

async function recordVehicleChange(
  tx: Tx,
  caller: Caller,
  id: string,
  summary: string
) {
  await recordActivity(tx, caller, {
    subject: 'vehicle',
    subjectId: id,
    summary,
  });
  return readVehicle(tx, caller, id);
}

async function resizeComingTrips(
  tx: Tx,
  caller: Caller,
  { id, capacity }: VehicleEntity
) {
  const trips = await lockComingTrips(tx, caller, { vehicleId: id });
  const overfull = trips.filter(({ seatsTaken }) => seatsTaken > capacity);
  if (overfull.length > 0) {
    const names = await nameTrips(tx, caller, idsOf(overfull));
    throw conflict(
      'too_few_seats',
      `${countOf(capacity, 'seat')} won’t hold the riders booked on ${names}. Move or release some first.`
    );
  }
  const tripIds = idsOf(trips);
  await tx.db.update(TripEntity, { id: Any(tripIds) }, { capacity });
  tx.publish(await tripAudience(tx, caller, tripIds), 'trips:changed', null);
}

export const addVehicle = (ctx: Context, caller: Caller, input: VehicleInput) =>
  changeSetup(ctx, caller, async tx => {
    await refuseTakenPlate(tx, caller, input);
    const { id } = await tx.db.save(VehicleEntity, {
      ...input,
      orgId: caller.orgId,
    });
    return recordVehicleChange(
      tx,
      caller,
      id,
      `Added vehicle ${nameVehicle(input)}`
    );
  });

export const editVehicle = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<VehicleInput>
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await lockVehicle(tx, caller, id);
    const after = { ...before, ...change };
    const [from, to] = [before, after].map(nameVehicle);
    if (from === to) return readVehicle(tx, caller, id);

    await refuseTakenPlate(tx, caller, after);
    await tx.db.update(VehicleEntity, id, change);
    await resizeComingTrips(tx, caller, after);
    return recordVehicleChange(
      tx,
      caller,
      id,
      `Changed vehicle ${from} to ${to}`
    );
  });

export const removeVehicle = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const { plate: name } = await lockVehicle(tx, caller, id);
    const reliance = { vehicleId: id };
    await refuseIfReliedOn(tx, caller, reliance, {
      name,
      remedy: 'Put another vehicle in its place first.',
    });
    const used = await hasBeenUsed(tx, reliance);
    return archiveOrDelete(tx, caller, { subject: 'vehicle', id, name, used });
  });

export const restoreVehicle = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const vehicle = await lockVehicle(tx, caller, id);
    if (!vehicle.archivedAt) return readVehicle(tx, caller, id);
    await refuseTakenPlate(tx, caller, vehicle);
    await tx.db.update(VehicleEntity, id, { archivedAt: null });
    return recordVehicleChange(
      tx,
      caller,
      id,
      `Restored vehicle ${vehicle.plate}`
    );
  });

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
