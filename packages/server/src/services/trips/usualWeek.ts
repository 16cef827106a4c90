// Gathers what the usual-week rule needs to know of a rider.

import type { UsualTrip } from '@shiftline/shared/contracts/bookings';
import { isAwayOn } from '@shiftline/shared/rules/absences';
import { HABIT_DAYS } from '@shiftline/shared/rules/habits';
import { daysBefore } from '@shiftline/shared/rules/time';
import { proposeUsualWeek } from '@shiftline/shared/rules/usualWeek';
import { UserEntity } from '../../db/entities/User';
import { listAbsences } from '../bookings/readAbsences';
import { listBookings } from '../bookings/readBookings';
import type { Caller, Context } from '../context';
import { findStop, readOwnRoutes } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { listTrips } from './readTrips';

export async function readUsualWeek(
  ctx: Context,
  caller: Caller
): Promise<UsualTrip[]> {
  const now = ctx.clock.now();
  const [rider, settings, routes, trips, bookings] = await Promise.all([
    ctx.db.findOneByOrFail(UserEntity, { id: caller.id }),
    readOrganisation(ctx, caller),
    readOwnRoutes(ctx, caller),
    listTrips(ctx, caller),
    listBookings(ctx, caller, daysBefore(now, HABIT_DAYS)),
  ]);
  const absences = await listAbsences(ctx, caller);
  return proposeUsualWeek({
    now,
    routes,
    trips: trips.filter(({ shiftDate }) => !isAwayOn(shiftDate, absences)),
    bookings,
    settings,
    homeStop: findStop(routes, rider.homeStopId),
  });
}
