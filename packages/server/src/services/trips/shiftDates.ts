// Which shift a trip that an admin adds or moves serves.

import type { Organisation } from '@shiftline/shared/contracts/me';
import { addDays, daysBetween, localDate } from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import type { TripEntity } from '../../db/entities/Trip';
import { badRequest } from '../../lib/refusal';

export function checkShiftDate(
  { departAt, shiftDate }: Pick<TripEntity, 'departAt' | 'shiftDate'>,
  { timezone }: Organisation
): void {
  if (Math.abs(daysBetween(localDate(departAt, timezone), shiftDate)) > 1)
    throw badRequest('invalid.shiftDateTooFar').at('shiftDate');
}

/** One that an admin had set keeps its distance from the day of departure. */
export function shiftDateAfterMove(
  trip: TripEntity,
  departAt: Date,
  organisation: Organisation
): string {
  const usualFor = (time: Date) =>
    defaultShiftDate(time, trip.direction, organisation);
  if (trip.shiftDate === usualFor(trip.departAt)) return usualFor(departAt);
  const dayOf = (time: Date) => localDate(time, organisation.timezone);
  return addDays(
    trip.shiftDate,
    daysBetween(dayOf(trip.departAt), dayOf(departAt))
  );
}
