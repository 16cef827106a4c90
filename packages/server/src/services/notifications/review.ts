// Sums up what a change would do to seats, and whom it would reach.

import type {
  Review,
  SeatCounts,
} from '@shiftline/shared/contracts/admin/review';
import { reachOf } from '@shiftline/shared/rules/reach';
import { localDate, millis, type Time } from '@shiftline/shared/rules/time';
import {
  firstFew,
  phrase,
  type Wordable,
} from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import type { Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';

export interface Fate {
  outcome: keyof SeatCounts;
  /** Whether the rider gets a notice. */
  told: boolean;
}

export type SeatFate = Fate & { riderId: string; byRoster?: boolean };

/** `trips` are all that the change touches, with or without seats. */
export async function reviewOfSeats(
  ctx: Context,
  tenant: Tenant,
  trips: readonly { departAt: Time }[],
  seats: readonly SeatFate[],
  endedWaits: readonly { riderId: string }[] = []
): Promise<Review> {
  const { timezone } = await readOrganisation(ctx, tenant);
  const ridersOf = (some: readonly { riderId: string }[]) =>
    new Set(some.map(({ riderId }) => riderId));
  const people = await ctx.db.find(UserEntity, {
    select: { id: true, fullName: true, noMailbox: true, mobile: true },
    where: {
      orgId: tenant.orgId,
      id: Any([...ridersOf([...seats, ...endedWaits])]),
    },
    order: { fullName: 'ASC' },
  });
  const that = (outcome: Fate['outcome']) =>
    seats.filter(seat => seat.outcome === outcome);
  const losing = ridersOf(that('lost'));
  const told = ridersOf([...seats.filter(seat => seat.told), ...endedWaits]);
  const times = trips.map(trip => millis(trip.departAt)).sort((a, b) => a - b);
  const [first, last] = [times[0], times.at(-1)];
  return {
    dates:
      first && last
        ? {
            fromDate: localDate(first, timezone),
            untilDate: localDate(last, timezone),
          }
        : null,
    seats: {
      kept: that('kept').length,
      moved: that('moved').length,
      lost: that('lost').length,
    },
    movedByRoster: seats.filter(({ byRoster }) => byRoster).length,
    losing: people.filter(({ id }) => losing.has(id)).map(one => one.fullName),
    riders: reachOf(people.filter(({ id }) => told.has(id))),
  };
}

/** Ends a line of the activity record. It is empty if no seat was touched. */
export function describeSeats({ seats, losing }: Review): Wordable {
  if (seats.lost > 0)
    return phrase('changes.seatsLost', { ...seats, riders: firstFew(losing) });
  return seats.kept + seats.moved > 0 ? phrase('changes.seats', seats) : '';
}
