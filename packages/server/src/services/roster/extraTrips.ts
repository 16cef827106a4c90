// The approved requests that take the place of a roster day's leg.

import type { Direction } from '@shiftline/shared/contracts/fields';
import type { ShiftSpan } from '@shiftline/shared/rules/shifts';
import {
  addDays,
  DAY_MS,
  instantAt,
  millis,
  MINUTE_MS,
} from '@shiftline/shared/rules/time';
import { Between } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { addToGroup } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import type { Seat } from './roster.sql';
import type { DateRange } from './rosterSite';

/** Beyond this, a ride may belong to the next shift. */
const LONGEST_EXTENSION_MIN = 9 * 60;

export interface ExtraTrip {
  direction: Direction;
  /** The time that was asked for. */
  departAt: number;
  /** It has a seat or a taxi. */
  hasRide: boolean;
}

/** By rider. One whose seat went while they were away or gone no longer counts. */
export async function readExtraTrips(
  { db }: Context,
  { orgId }: Tenant,
  { from, to }: DateRange,
  timezone: string
) {
  const requests = await db
    .createQueryBuilder(ExtraRequestEntity, 'request')
    .leftJoin(BookingEntity, 'seat', 'seat.id = request.bookingId')
    .select('"request"."riderId", "request".direction, date, "desiredTime"')
    .addSelect('seat.id IS NOT NULL OR "taxiNote" IS NOT NULL', 'hasRide')
    .where({
      orgId,
      status: 'approved',
      date: Between(addDays(from, -1), addDays(to, 2)),
    })
    .andWhere(`(seat."cancelCause" IN ('absence', 'deactivation')) IS NOT TRUE`)
    .getRawMany<ExtraRequestEntity & Pick<ExtraTrip, 'hasRide'>>();

  const byRider = new Map<string, ExtraTrip[]>();
  for (const { riderId, direction, date, desiredTime, hasRide } of requests) {
    const departAt = millis(instantAt(date, desiredTime, timezone));
    addToGroup(byRider, riderId, { direction, departAt, hasRide });
  }
  return byRider;
}

/** It brings the rider in for this shift, or home after it. */
export function isRideOf(
  { direction, departAt, hasRide }: ExtraTrip,
  span: ShiftSpan
) {
  const extendsBy =
    direction === 'to_work' ? span.startAt - departAt : departAt - span.endAt;
  return (
    hasRide &&
    extendsBy > (span.startAt - span.endAt) / 2 &&
    extendsBy <= LONGEST_EXTENSION_MIN * MINUTE_MS
  );
}

export const hasReplaced = (trip: ExtraTrip, seat: Seat) =>
  seat.cancelCause === 'request' &&
  Math.abs(trip.departAt - seat.departAt) <= DAY_MS / 2;
