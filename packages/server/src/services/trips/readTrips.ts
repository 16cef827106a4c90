// Trips as each role may see them.

import {
  MAX_TRIP_LIST_DAYS,
  type Trip,
} from '@shiftline/shared/contracts/trips';
import { addDays, daysBetween } from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import { JsonText } from '../../lib/jsonText';
import { badRequest, found } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';
import { signInOf } from '../tracking/sharing';
import { TRIP_READS } from './readTrips.sql';

export async function listTripsAsJson(
  ctx: Context,
  caller: Caller,
  range: { from?: string; to?: string } = {}
): Promise<JsonText<{ items: Trip[] }>> {
  const from = range.from ?? (await readLocalDate(ctx, caller));
  const to = range.to ?? addDays(from, BOOKING_WINDOW_DAYS);
  if (to < from) throw badRequest('invalid.datesOutOfOrder').at('to');
  if (daysBetween(from, to) >= MAX_TRIP_LIST_DAYS) {
    throw badRequest('invalid.tooManyDays', { days: MAX_TRIP_LIST_DAYS }).at(
      'to'
    );
  }
  const [list] = await TRIP_READS[caller.role].between(ctx.db, {
    ...caller,
    signInId: signInOf(caller),
    from,
    to,
  });
  return new JsonText(`{"items":${list?.json ?? '[]'}}`);
}

export const listTrips = async (...input: Parameters<typeof listTripsAsJson>) =>
  (await listTripsAsJson(...input)).toJSON().items;

export async function readTrip(
  { db }: Context,
  caller: Caller,
  tripId: string
): Promise<Trip> {
  const [trip] = await TRIP_READS[caller.role].one(db, {
    ...caller,
    signInId: signInOf(caller),
    tripId,
  });
  return found(trip, 'trip');
}
