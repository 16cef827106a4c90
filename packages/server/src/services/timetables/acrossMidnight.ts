// A 23:50 that becomes 00:10 is the same bus twenty minutes later, not most of a
// day earlier. So its trips, with their riders, go over to the next date.

import { addDays } from '@shiftline/shared/rules/time';
import { Any } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import type { Tenant, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';

const DAY_MIN = 24 * 60;
const SAME_BUS_WITHIN_MIN = 6 * 60;

const minuteOfDay = (clockTime: string) =>
  Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

/** 1 when a departure moves forward across midnight, -1 when back, else 0. */
export function daysCarried(from: string, to: string): number {
  const gap = minuteOfDay(to) - minuteOfDay(from);
  return DAY_MIN - Math.abs(gap) <= SAME_BUS_WITHIN_MIN ? -Math.sign(gap) : 0;
}

/** The trip as `carryTrips` would leave it. */
export const asCarried = (trip: TripEntity, days: number): TripEntity => ({
  ...trip,
  timetableDate: trip.timetableDate && addDays(trip.timetableDate, days),
});

export async function carryTrips(
  tx: Tx,
  tenant: Tenant,
  timetableId: string,
  days: number
): Promise<void> {
  if (days === 0) return;
  const ids = idsOf(await tx.db.findBy(TripEntity, { timetableId }));
  await lockTrips(tx, tenant, ids);
  // One trip a date is checked row by row, so they leave the timetable meanwhile.
  await tx.db.update(
    TripEntity,
    { id: Any(ids) },
    { timetableId: null, timetableDate: () => `"timetableDate" + ${days}` }
  );
  await tx.db.update(TripEntity, { id: Any(ids) }, { timetableId });
}
