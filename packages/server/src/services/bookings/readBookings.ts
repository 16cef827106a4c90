// Bookings as riders see them.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { comingSeats } from '@shiftline/shared/rules/bookings';
import {
  addMinutes,
  addMonths,
  formatInZone,
  instantAt,
  millis,
} from '@shiftline/shared/rules/time';
import { isTripOver } from '@shiftline/shared/rules/trips';
import { found } from '../../lib/refusal';
import type { Caller, Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { selectBookingsById, selectOwnBookings } from './bookings.sql';

const LISTED_AFTER_PICKUP_MIN = 24 * 60;

export const readBookings = (
  { db }: Context,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Booking[]> => selectBookingsById(db, { orgId, ids });

export async function readBooking(
  ctx: Context,
  tenant: Tenant,
  id: string
): Promise<Booking> {
  const [booking] = await readBookings(ctx, tenant, [id]);
  return found(booking, 'booking');
}

export const listBookings = (
  { db, clock }: Context,
  { id, orgId }: Pick<Caller, 'id' | 'orgId'>,
  from: Date = addMinutes(clock.now(), -LISTED_AFTER_PICKUP_MIN)
): Promise<Booking[]> =>
  selectOwnBookings(db, { orgId, id, from, until: 'infinity' });

export const listComingSeats = async (ctx: Context, rider: Caller) =>
  comingSeats(await listBookings(ctx, rider), ctx.clock.now());

export async function listHistory(
  ctx: Context,
  caller: Caller,
  chosenMonth?: string
): Promise<Booking[]> {
  const now = ctx.clock.now();
  const { timezone } = await readOrganisation(ctx, caller);
  const month = chosenMonth ?? formatInZone(now, timezone, 'YYYY-MM');
  const bookings = await selectOwnBookings(ctx.db, {
    ...caller,
    from: instantAt(`${month}-01`, '00:00', timezone),
    until: instantAt(`${addMonths(month, 1)}-01`, '00:00', timezone),
  });
  return bookings
    .filter(
      ({ status, tripStatus, finishAt }) =>
        status !== 'booked' || isTripOver({ status: tripStatus, finishAt }, now)
    )
    .sort((a, b) => millis(b.pickupAt) - millis(a.pickupAt));
}
