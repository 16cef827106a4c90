// Gives each planned leg the nearest of its buses with room.

import { isActive } from '@shiftline/shared/rules/bookings';
import { divertStops } from '@shiftline/shared/rules/closedStops';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { eachInTurns } from '../../lib/batches';
import { groupBy } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import type { PlannedDay, PlannedLeg } from './planLeg';
import type { Bus, Seat } from './roster.sql';
import { shareOutSeats, type Claim } from './shareOutSeats';

interface LegClaim extends Claim<Bus> {
  leg: PlannedLeg;
  held: Seat | undefined;
}

const claimOf = (riderId: string, leg: PlannedLeg): LegClaim => ({
  riderId,
  leg,
  buses: leg.wants?.buses ?? [],
  held: leg.held,
  releases: leg.action !== null,
  bus: undefined,
});

const keptBy = ({ held, releases }: LegClaim) => (releases ? undefined : held);

function board(claim: LegClaim) {
  const { leg, bus } = claim;
  if (!bus || !leg.wants) return;
  const { route, pickup, dropOff } = leg.wants;
  const used = divertStops(route, bus, { pickup, dropOff });
  const { id, name: stopName, offsetMin } = used.pickup ?? pickup;
  const kept = keptBy(claim);
  const isSameSeat =
    kept?.tripId === bus.id &&
    kept.stopId === id &&
    kept.dropOffStopId === (used.dropOff?.id ?? null);
  if (isSameSeat) return;

  leg.state = 'booked';
  leg.action = leg.held ? 'move' : 'book';
  leg.ride = {
    tripId: bus.id,
    shiftDate: bus.shiftDate,
    stopId: pickup.id,
    stopName,
    dropOffStopId: dropOff?.id ?? null,
    pickupAt: bus.departAt + offsetMin * MINUTE_MS,
  };
}

export async function seatLegs(
  ctx: Context,
  tenant: Tenant,
  days: PlannedDay[],
  seatsOf: (userId: string) => Seat[]
) {
  const claims: LegClaim[] = [];
  for (const { userId, legs } of days)
    for (const leg of legs)
      if (leg.wants ?? leg.action) claims.push(claimOf(userId, leg));
  const claimsOf = groupBy(claims, ({ riderId }) => riderId);

  /** A rider has one seat for each direction and shift date. */
  function isDateFree(claim: LegClaim, { direction, shiftDate }: Bus) {
    const own = claimsOf.get(claim.riderId) ?? [];
    const clashes = (other: Bus | Seat | undefined) =>
      other?.direction === direction && other.shiftDate === shiftDate;
    return (
      !own.some(one => one !== claim && clashes(one.bus ?? keptBy(one))) &&
      !seatsOf(claim.riderId).some(
        seat =>
          clashes(seat) &&
          isActive(seat) &&
          !own.some(({ held }) => held === seat)
      )
    );
  }

  await shareOutSeats(ctx, tenant, claims, {
    allows: (claim, bus) =>
      !claim.leg.wants?.givenUp?.includes(bus) && isDateFree(claim, bus),
    endsWait: ({ riderId, rosterDate }) =>
      days.some(day => day.userId === riderId && day.date === rosterDate),
  });
  await eachInTurns(claims, claim => {
    const { leg, bus } = claim;
    board(claim);
    const isShutOut =
      !bus &&
      !keptBy(claim) &&
      leg.wants?.buses.every(one => !isDateFree(claim, one));
    if (isShutOut) leg.state = 'clash';
    if (leg.state !== 'full') leg.wants = undefined;
  });
}
