// What a rider's past rides and the site's closures say of the coming week.

import type { WeekOutlook } from '@shiftline/shared/contracts/week';
import { HABIT_DAYS, weekFromHabits } from '@shiftline/shared/rules/habits';
import { addDays, daysBefore, localDate } from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import { LessThanOrEqual, MoreThanOrEqual } from 'typeorm';
import { ClosureEntity } from '../../db/entities/Closure';
import { listBookings } from '../bookings/readBookings';
import type { Caller, Context } from '../context';
import { readOwnRoutes } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';

export async function readWeekOutlook(
  ctx: Context,
  caller: Caller
): Promise<WeekOutlook> {
  const now = ctx.clock.now();
  const { timezone } = await readOrganisation(ctx, caller);
  const today = localDate(now, timezone);
  const [bookings, routes, all] = await Promise.all([
    listBookings(ctx, caller, daysBefore(now, HABIT_DAYS)),
    readOwnRoutes(ctx, caller),
    ctx.db.findBy(ClosureEntity, {
      orgId: caller.orgId,
      fromDate: LessThanOrEqual(addDays(today, BOOKING_WINDOW_DAYS)),
      untilDate: MoreThanOrEqual(today),
    }),
  ]);
  const closures = all.filter(
    ({ routeIds }) =>
      routeIds.length === 0 || routes.some(({ id }) => routeIds.includes(id))
  );
  return {
    ...weekFromHabits(bookings, now, timezone),
    closures: closures.map(({ name, fromDate, untilDate }) => ({
      name,
      fromDate,
      untilDate,
    })),
  };
}
