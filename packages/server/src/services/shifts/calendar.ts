// The organisation's calendar: how far ahead trips are made, and which are closed.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Organisation } from '@shiftline/shared/contracts/me';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { shiftServedBy } from '@shiftline/shared/rules/shifts';
import {
  addDays,
  daysBetween,
  includesDate,
  localDate,
  type Time,
} from '@shiftline/shared/rules/time';
import { ClosureEntity } from '../../db/entities/Closure';
import type { Context, Tenant, Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { readOrganisation } from '../organisations/readOrganisation';
import { readShifts } from './shifts';

const DAYS_AHEAD = 28;

export type ClosedDates = Pick<
  ClosureEntity,
  'fromDate' | 'untilDate' | 'routeIds' | 'shiftIds'
>;

/** All that decides, besides the timetable, when its buses leave. */
export interface Calendar extends Pick<
  Organisation,
  'timezone' | 'nightShiftEndsBy'
> {
  now: Date;
  closures: ClosedDates[];
  shifts: Shift[];
}

interface PlannedTrip {
  routeId: string;
  direction: Direction;
  shiftDate: string;
  departAt: Time;
  finishAt: Time;
}

export const horizonOf = ({
  now,
  timezone,
}: Pick<Calendar, 'now' | 'timezone'>): string =>
  addDays(localDate(now, timezone), DAYS_AHEAD);

/** A shift starts within this many days of the shift date of its buses. */
export const SHIFT_WITHIN_DAYS = 2;

/** Of each shift that a trip serves, whether it is closed. Empty far from any closure. */
export function closedShiftsOf(
  trip: PlannedTrip,
  calendar: Calendar
): boolean[] {
  const closures = closuresOfLine(trip, calendar).filter(
    ({ shiftIds, fromDate, untilDate }) =>
      shiftIds.length > 0 &&
      daysBetween(trip.shiftDate, fromDate) <= SHIFT_WITHIN_DAYS &&
      daysBetween(untilDate, trip.shiftDate) <= SHIFT_WITHIN_DAYS
  );
  if (closures.length === 0) return [];
  return calendar.shifts
    .flatMap(shift => shiftServedBy(trip, [shift], calendar.timezone) ?? [])
    .map(({ shift, date }) =>
      closures.some(
        closure =>
          closure.shiftIds.includes(shift.id) && includesDate(closure, date)
      )
    );
}

const closuresOfLine = ({ routeId }: PlannedTrip, { closures }: Calendar) =>
  closures.filter(
    ({ routeIds }) => routeIds.length === 0 || routeIds.includes(routeId)
  );

/** A bus that a closed shift shares with a working one keeps running. */
export function isClosed(trip: PlannedTrip, calendar: Calendar): boolean {
  const isDayClosed = closuresOfLine(trip, calendar).some(
    closure =>
      closure.shiftIds.length === 0 && includesDate(closure, trip.shiftDate)
  );
  if (isDayClosed) return true;
  const closed = closedShiftsOf(trip, calendar);
  return closed.length > 0 && closed.every(Boolean);
}

export async function readCalendar(
  ctx: Context,
  { orgId }: Tenant
): Promise<Calendar> {
  const { timezone, nightShiftEndsBy } = await readOrganisation(ctx, { orgId });
  const closures = await ctx.db.findBy(ClosureEntity, { orgId });
  const shifts = await readShifts(ctx, { orgId });
  return { timezone, nightShiftEndsBy, closures, shifts, now: ctx.clock.now() };
}

/**
 * Edits, closures and the sweep take turns under the set-up lock, so
 * that no trip is made for a date that is being closed.
 */
export async function lockCalendar(tx: Tx, tenant: Tenant): Promise<Calendar> {
  await lockSetup(tx, tenant);
  return readCalendar(tx, tenant);
}
