// Lists, adds, changes and retires vehicles.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import { isDeepStrictEqual } from 'node:util';
import type {
  Vehicle,
  VehicleInput,
  vehiclesApi,
} from '@shiftline/shared/contracts/admin/vehicles';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { IsNull } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { IN_USE, whereArchived } from '../../db/filters';
import { readPage } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { startBulkJob } from '../bulk/bulkJobs';
import type { Caller, Context, Tx } from '../context';
import { createOnce } from '../idempotency';
import { changeSetup, lockSetup } from '../organisations/lockSetup';
import { transactional } from '../transactional';
import {
  archiveOrDelete,
  copyToTrips,
  hasBeenUsed,
  lockComingTrips,
  recordRemoval,
  refuseIfReliedOn,
  TRIP_IS_COMING,
} from './comingWork';
import { sendPlateNotices } from './plateNotices';

const plateKey = (plate: string) => plate.replace(/\s/g, '').toLowerCase();

function nameVehicle({ plate, capacity, operator }: VehicleInput) {
  const seats = phrase('common.seats', { count: capacity });
  return phrase('common.vehicle', {
    plate,
    seats: operator ? joined([seats, operator], ', ') : seats,
  });
}

/** Also keeps out a trip that is being given this vehicle. */
const lockVehicle = async (tx: Tx, { orgId }: Caller, id: string) =>
  found(
    await tx.db.findOne(VehicleEntity, {
      where: { id, orgId },
      lock: { mode: 'for_no_key_update' },
    }),
    'vehicle'
  );

async function refuseTakenPlate(
  tx: Tx,
  { orgId }: Caller,
  { id, plate }: { id?: string; plate: string }
) {
  const fleet = await tx.db.findBy(VehicleEntity, { orgId, ...IN_USE });
  const others = fleet.filter(other => other.id !== id);
  if (others.some(other => plateKey(other.plate) === plateKey(plate)))
    throw conflict('plate_taken', { plate }).at('plate');
}

async function updateComingTrips(
  tx: Tx,
  caller: Caller,
  { id, plate, capacity, operator }: VehicleEntity
) {
  const trips = await lockComingTrips(tx, caller, { vehicleId: id });
  const overfull = trips.filter(({ seatsTaken }) => seatsTaken > capacity);
  if (overfull.length > 0) {
    const names = await nameTrips(tx, caller, idsOf(overfull));
    throw conflict('too_few_seats.resized', {
      seats: phrase('common.seats', { count: capacity }),
      trips: names,
    });
  }
  await copyToTrips(tx, caller, trips, { plate, capacity, operator });
}

export const addVehicle = transactional(
  async (tx, caller, input: WithIdempotencyKey<VehicleInput>) => {
    const vehicleId = await createOnce(tx, caller, input, async () => {
      await lockSetup(tx, caller);
      await refuseTakenPlate(tx, caller, input);
      const { id } = await tx.db.save(VehicleEntity, {
        ...input,
        orgId: caller.orgId,
      });
      await recordActivity(tx, caller, 'vehicle.added', id, {
        name: nameVehicle(input),
      });
      return id;
    });
    return readVehicle(tx, caller, vehicleId);
  }
);

export const editVehicle = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: Partial<VehicleInput>
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await lockVehicle(tx, caller, id);
    const after = { ...before, ...change };
    const [from, to] = [nameVehicle(before), nameVehicle(after)];
    if (isDeepStrictEqual(from, to)) return readVehicle(tx, caller, id);

    await refuseTakenPlate(tx, caller, after);
    await tx.db.update(VehicleEntity, id, change);
    await updateComingTrips(tx, caller, after);
    if (plateKey(before.plate) !== plateKey(after.plate))
      await startBulkJob(tx, caller, sendPlateNotices, {
        vehicleId: id,
        from: before.plate,
        to: after.plate,
      });
    // An operator is often first entered when the month's invoice has come.
    if (after.operator && !before.operator)
      await tx.db.update(
        TripEntity,
        { vehicleId: id, operator: IsNull() },
        { operator: after.operator }
      );
    await recordActivity(tx, caller, 'vehicle.changed', id, { from, to });
    return readVehicle(tx, caller, id);
  });

export const removeVehicle = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const { plate: name, archivedAt } = await lockVehicle(tx, caller, id);
    if (archivedAt) return { outcome: 'archived' as const };
    const reliance = { vehicleId: id };
    await refuseIfReliedOn(tx, caller, reliance, { subject: 'vehicle', name });
    const used = await hasBeenUsed(tx, reliance);
    await archiveOrDelete(tx, VehicleEntity, id, used);
    return recordRemoval(tx, caller, { subject: 'vehicle', id, name, used });
  });

export const restoreVehicle = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const vehicle = await lockVehicle(tx, caller, id);
    if (!vehicle.archivedAt) return readVehicle(tx, caller, id);
    await refuseTakenPlate(tx, caller, vehicle);
    await tx.db.update(VehicleEntity, id, { archivedAt: null });
    await recordActivity(tx, caller, 'vehicle.restored', id, {
      name: vehicle.plate,
    });
    return readVehicle(tx, caller, id);
  });

const ITS_TRIPS = `FROM trips trip
  WHERE trip."vehicleId" = vehicle.id AND ${TRIP_IS_COMING}`;
const COMING_TRIPS = `(SELECT count(*) ${ITS_TRIPS})`;

const selectVehicles = ({ db, clock }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(VehicleEntity, 'vehicle')
    .select(['id', '"orgId"', 'plate', 'capacity', 'operator'])
    .addSelect('"archivedAt" IS NOT NULL', 'archived')
    .addSelect(COMING_TRIPS, 'comingTrips')
    .addSelect(`(SELECT min("departAt") ${ITS_TRIPS})`, 'nextDepartAt')
    .where({ orgId })
    .setParameter('now', clock.now());

export const listVehicles = (
  ctx: Context,
  caller: Caller,
  query: QueryOf<typeof vehiclesApi.list>
) =>
  readPage<Vehicle, typeof query.sort>(
    selectVehicles(ctx, caller).andWhere(whereArchived(query.status)),
    query,
    {
      search: ['plate', `replace(plate, ' ', '')`, 'operator'],
      sort: {
        plate: 'plate',
        capacity: 'capacity',
        operator: ['operator', 'plate'],
        comingTrips: COMING_TRIPS,
      },
    }
  );

export const readVehicle = async (ctx: Context, caller: Caller, id: string) =>
  found(
    await selectVehicles(ctx, caller).andWhere({ id }).getRawOne<Vehicle>(),
    'vehicle'
  );
