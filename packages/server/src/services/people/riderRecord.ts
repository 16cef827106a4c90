// Gathers what an admin sees on a rider's page.

import {
  RECENT_RIDE_DAYS,
  type RiderRecord,
} from '@shiftline/shared/contracts/admin/riders';
import { daysBefore } from '@shiftline/shared/rules/time';
import { listBookings, listComingSeats } from '../bookings/readBookings';
import type { Caller, Context, Sendable } from '../context';
import { listProblemsBy } from '../problems/readProblems';
import { withApprovalPreviews } from '../requests/listRequests';
import { listOwnRequests, OWN_LIST_LENGTH } from '../requests/readRequests';
import { readUser } from './readUsers';

export async function readRiderRecord(
  ctx: Context,
  caller: Caller,
  userId: string
): Promise<Sendable<RiderRecord>> {
  const person = await readUser(ctx, caller, userId);
  const since = daysBefore(ctx.clock.now(), RECENT_RIDE_DAYS);
  const [seats, bookings, requests, reports] = await Promise.all([
    listComingSeats(ctx, person),
    listBookings(ctx, person, since),
    listOwnRequests(ctx, person),
    listProblemsBy(ctx, person, OWN_LIST_LENGTH),
  ]);
  const rides = bookings
    .filter(({ status }) => status === 'attended' || status === 'no_show')
    .reverse();
  return {
    seats,
    rides,
    requests: await withApprovalPreviews(ctx, caller, requests),
    reports,
  };
}
