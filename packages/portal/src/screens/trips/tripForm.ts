// The values of the trip form, and how they map to and from a trip.

import { newTripSchema } from '@shiftline/shared/contracts/admin/trips';
import {
  clockTimeSchema,
  dateSchema,
} from '@shiftline/shared/contracts/fields';
import type { Organisation } from '@shiftline/shared/contracts/me';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  addDays,
  daysBetween,
  HOUR_MS,
  instantAt,
  localDate,
  localTime,
  millis,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { z } from 'zod';

export const tripFormSchema = newTripSchema
  .omit({ departAt: true, shiftDate: true })
  .extend({
    date: dateSchema,
    time: clockTimeSchema,
    /** Null leaves the shift date to the organisation's settings. */
    shiftOffsetDays: z.number().nullable(),
  });
export type TripValues = z.infer<typeof tripFormSchema>;

export function toTripValues(
  trip: Trip,
  organisation: Organisation
): TripValues {
  const { routeId, vehicleId, driverId, departAt, direction, shiftDate } = trip;
  const date = localDate(departAt, organisation.timezone);
  const isUsual =
    shiftDate === defaultShiftDate(departAt, direction, organisation);
  return {
    routeId,
    vehicleId,
    driverId,
    date,
    time: localTime(departAt, organisation.timezone),
    shiftOffsetDays: isUsual ? null : daysBetween(date, shiftDate),
  };
}

export const toTripInput = (
  { date, time, shiftOffsetDays, routeId, vehicleId, driverId }: TripValues,
  timezone: string
) => ({
  routeId,
  vehicleId,
  driverId,
  departAt: instantAt(date, time, timezone).toISOString(),
  shiftDate:
    shiftOffsetDays === null ? undefined : addDays(date, shiftOffsetDays),
});

/** A 22:15 that becomes 00:10 needs the next date too. */
const DOUBTFUL_MOVE_HOURS = 12;

/** How much later a trip would leave, if that suggests a wrong date, or else 0. */
export function doubtfulMoveHours(from: string, to: string): number {
  const hours = Math.round((millis(to) - millis(from)) / HOUR_MS);
  return Math.abs(hours) >= DOUBTFUL_MOVE_HOURS ? hours : 0;
}
