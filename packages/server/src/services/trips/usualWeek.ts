// Gathers what the usual-week rule needs to know of a rider.

import type { UsualTrip } from '@shiftline/shared/contracts/bookings';
import { daysBefore } from '@shiftline/shared/rules/time';
import {
  PATTERN_DAYS,
  proposeUsualWeek,
} from '@shiftline/shared/rules/usualWeek';
import { readAccount } from '../people/ownAccount';
import type { Caller, Context } from '../context';
import { findStop, readOwnRoutes } from '../network/readRoutes';
import { listTrips } from './readTrips';
import { listBookings } from '../bookings/readBookings';

export async function readUsualWeek(
  ctx: Context,
  caller: Caller
): Promise<UsualTrip[]> {
  const now = ctx.clock.now();
  const [account, routes, trips, bookings] = await Promise.all([
    readAccount(ctx, caller),
    readOwnRoutes(ctx, caller),
    listTrips(ctx, caller),
    listBookings(ctx, caller, daysBefore(now, PATTERN_DAYS)),
  ]);
  return proposeUsualWeek({
    now,
    routes,
    trips,
    bookings,
    settings: account.organisation,
    homeStop: findStop(routes, account.homeStopId),
  });
}
