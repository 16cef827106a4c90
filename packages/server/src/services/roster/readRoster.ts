// Roster days as they stand, for a rider and for the rows of the week's grid.

import type { OwnRoster, RosterDay } from '@shiftline/shared/contracts/roster';
import { addDays } from '@shiftline/shared/rules/time';
import { found } from '../../lib/refusal';
import type { Caller, Context, Sendable, Tenant } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';
import { storedLegOf } from './applyRoster';
import type { PlannedDay } from './planLeg';
import { planRoster, type RosterInput } from './planRoster';
import { readStoredDays } from './readStored';
import { readRiders, type DateRange } from './rosterSite';

const OWN_DAYS_AHEAD = 35;

/** The planner explains each leg. What it would still do hasn't happened. */
export async function readStandingDays(
  ctx: Context,
  tenant: Tenant,
  days: readonly RosterInput[]
): Promise<PlannedDay[]> {
  const planned = await planRoster(ctx, tenant, days);
  for (const day of planned)
    for (const leg of day.legs) {
      if (leg.joins) leg.waitsFor = undefined;
      if (!leg.action) continue;
      leg.state = leg.held
        ? 'booked'
        : (storedLegOf(day, leg)?.state ?? 'later');
      leg.ride = leg.held;
    }
  return planned;
}

export const toRosterDay = ({
  date,
  duty,
  legs,
}: PlannedDay): Sendable<RosterDay> => ({
  date,
  duty,
  legs: legs.map(({ direction, state, ride, waitsFor }) => ({
    direction,
    state,
    ...(waitsFor && { waiting: true }),
    seat: ride
      ? {
          tripId: ride.tripId,
          pickupAt: new Date(ride.pickupAt),
          stopName: ride.stopName,
        }
      : null,
  })),
});

/** Returns a look-up of each person's days, in order. */
export async function readRosters(
  ctx: Context,
  tenant: Tenant,
  userIds: string[],
  dates: DateRange
) {
  const stored = await readStoredDays(ctx, userIds, dates);
  const days = await readStandingDays(ctx, tenant, stored);
  return (id: string) =>
    days.filter(({ userId }) => userId === id).map(toRosterDay);
}

export async function readOwnRoster(
  ctx: Context,
  caller: Caller
): Promise<Sendable<OwnRoster>> {
  const today = await readLocalDate(ctx, caller);
  const [rider] = await readRiders(ctx, caller, [{ userId: caller.id }]);
  const daysOf = await readRosters(ctx, caller, [caller.id], {
    from: addDays(today, -1),
    to: addDays(today, OWN_DAYS_AHEAD),
  });
  return {
    booksRosteredShifts: found(rider, 'account').booksRosteredShifts,
    days: daysOf(caller.id),
  };
}
