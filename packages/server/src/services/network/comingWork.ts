// The trips and timetables that rely on a route, vehicle or driver, and so
// decide whether it can be removed.

import type { Removal } from '@shiftline/shared/contracts/admin/archive';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import {
  joined,
  phrase,
  type KeyUnder,
  type Wordable,
} from '@shiftline/shared/words/phrase';
import { Any, IsNull, MoreThanOrEqual, Or, Raw } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { idsOf } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tenant, Tx } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';

type Reliance =
  { routeId: string } | { vehicleId: string } | { driverId: string };

/** Of a row named `trip`, at the parameter `:now`. */
export const TRIP_IS_COMING = `NOT ${isTripOverSql('trip', ':now')}`;

export const selectComingTrips = ({ db, clock }: Context, { orgId }: Tenant) =>
  db
    .createQueryBuilder(TripEntity, 'trip')
    .where({ orgId })
    .andWhere(TRIP_IS_COMING, { now: clock.now() });

export const lockComingTrips = (tx: Tx, tenant: Tenant, reliance: Reliance) =>
  selectComingTrips(tx, tenant)
    .andWhere(reliance)
    .orderBy('trip.id')
    .setLock('for_no_key_update')
    .getMany();

/** For trips as they were read under their locks, once seats may have freed up. */
export const recordRoomChanged = (
  tx: Tx,
  tenant: Tenant,
  trips: readonly TripEntity[]
) =>
  tx.record(
    tenant,
    'waitsAffected',
    trips.flatMap(({ id, waiting }) => (waiting > 0 ? { tripId: id } : []))
  );

/** Trips that are over keep the names and seats that they had. */
export async function copyToTrips(
  tx: Tx,
  tenant: Tenant,
  comingTrips: TripEntity[],
  copied: Partial<
    Pick<TripEntity, 'routeName' | 'plate' | 'capacity' | 'operator'>
  >
) {
  await tx.db.update(TripEntity, { id: Any(idsOf(comingTrips)) }, copied);
  recordRoomChanged(tx, tenant, comingTrips);
  tx.record(tenant, 'tripsTouched', comingTrips);
}

const hasChangeWith = (terms: object) =>
  Raw(changes => `${changes} @> :planned`, {
    planned: JSON.stringify([terms]),
  });

export async function countRunningTimetables(
  ctx: Context,
  tenant: Tenant,
  reliance: Reliance
): Promise<number> {
  const today = await readLocalDate(ctx, tenant);
  const { orgId } = tenant;
  return ctx.db.countBy(TimetableEntity, [
    { ...reliance, orgId, untilDate: Or(IsNull(), MoreThanOrEqual(today)) },
    'routeId' in reliance
      ? { ...reliance, orgId, changes: hasChangeWith({}) }
      : { orgId, changes: hasChangeWith(reliance) },
  ]);
}

/** "3 timetables". A count of none is left out. */
export const workPhrases = (counts: ['comingTrips' | 'timetables', number][]) =>
  counts.flatMap(([kind, count]) =>
    count > 0 ? phrase(`common.${kind}`, { count }) : []
  );

export async function refuseIfReliedOn(
  tx: Tx,
  tenant: Tenant,
  reliance: Reliance,
  { subject, name }: { subject: KeyUnder<'refusals.in_use'>; name: Wordable }
): Promise<void> {
  const trips = selectComingTrips(tx, tenant).andWhere(reliance);
  const work = workPhrases([
    ['comingTrips', await trips.getCount()],
    ['timetables', await countRunningTimetables(tx, tenant, reliance)],
  ]);
  if (work.length > 0)
    throw conflict(`in_use.${subject}`, { name, work: joined(work, 'and') });
}

export const hasBeenUsed = async ({ db }: Tx, where: Reliance) =>
  (await db.existsBy(TripEntity, where)) ||
  db.exists(TimetableEntity, { where, withDeleted: true });

export const archiveOrDelete = (
  { db, clock }: Tx,
  entity: typeof RouteEntity | typeof VehicleEntity,
  id: string,
  used: boolean
) =>
  used
    ? db.update(entity, id, { archivedAt: clock.now() })
    : db.delete(entity, id);

interface Removable {
  subject: 'route' | 'vehicle';
  id: string;
  name: Wordable;
  used: boolean;
}

export async function recordRemoval(
  tx: Tx,
  caller: Caller,
  { subject, id, name, used }: Removable
): Promise<Removal> {
  const outcome = used ? 'archived' : 'deleted';
  await recordActivity(tx, caller, `${subject}.${outcome}`, used ? id : null, {
    name,
  });
  return { outcome };
}
