// The trips and timetables that still rely on a route, vehicle or driver.

import { countOf } from '@shiftline/shared/rules/counts';
import { OVERDUE_AFTER_MIN } from '@shiftline/shared/rules/trips';
import { IsNull, MoreThanOrEqual, Or } from 'typeorm';
import { TimetableEntity } from '../../db/entities/Timetable';
import { TripEntity } from '../../db/entities/Trip';
import type { Caller, Context, Tx } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';
import { conflict } from '../../lib/refusal';

type Reliance =
  { routeId: string } | { vehicleId: string } | { driverId: string };

/**
 * True of a row named `trip` that isn't over at `:now`. The bound on the
 * departure lets an index skip the history.
 */
export const TRIP_IS_COMING = `trip.status IN ('scheduled', 'started')
  AND trip."departAt" > CAST(:now AS timestamptz) - interval '1 day'
  AND trip."finishAt" > CAST(:now AS timestamptz) - interval '${OVERDUE_AFTER_MIN} min'`;

export const selectComingTrips = ({ db, clock }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(TripEntity, 'trip')
    .where({ orgId })
    .andWhere(TRIP_IS_COMING, { now: clock.now() });

export const lockComingTrips = (tx: Tx, caller: Caller, reliance: Reliance) =>
  selectComingTrips(tx, caller)
    .andWhere(reliance)
    .orderBy('trip.id')
    .setLock('for_no_key_update')
    .getMany();

export async function countRunningTimetables(
  ctx: Context,
  caller: Caller,
  reliance: Reliance
): Promise<number> {
  const today = await readLocalDate(ctx, caller);
  return ctx.db.countBy(TimetableEntity, {
    ...reliance,
    orgId: caller.orgId,
    untilDate: Or(IsNull(), MoreThanOrEqual(today)),
  });
}

export async function refuseIfReliedOn(
  tx: Tx,
  caller: Caller,
  reliance: Reliance,
  { name, remedy }: { name: string; remedy: string }
): Promise<void> {
  const counts = {
    'coming trip': await selectComingTrips(tx, caller)
      .andWhere(reliance)
      .getCount(),
    timetable: await countRunningTimetables(tx, caller, reliance),
  };
  const work = Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => countOf(count, noun));
  if (work.length > 0)
    throw conflict(
      'in_use',
      `${name} still has ${work.join(' and ')}. ${remedy}`
    );
}

export const hasBeenUsed = async ({ db }: Tx, reliance: Reliance) =>
  (await db.existsBy(TripEntity, reliance)) ||
  db.existsBy(TimetableEntity, reliance);
