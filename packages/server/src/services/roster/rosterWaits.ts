// Puts rostered riders whose buses are all full on the nearest one's waiting list.

import { isChoice } from '@shiftline/shared/rules/bookings';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { bookingClosesAt, hasReached } from '@shiftline/shared/rules/trips';
import { defaultWaitEnd } from '@shiftline/shared/rules/waitlist';
import { Any, In } from 'typeorm';
import { WaitEntity } from '../../db/entities/Wait';
import { eachInTurns } from '../../lib/batches';
import { groupBy, idsOf } from '../../lib/collections';
import type { Context, Tenant, Tx } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { leaveLists, startWaits } from '../waitlist/writeWaits';
import type { PlannedDay, PlannedLeg } from './planLeg';

const isFull = ({ state }: Pick<PlannedLeg, 'state'>) => state === 'full';

/** Someone whose wait has ended has made other plans, or is asleep by now. */
export async function noteEndedWaits({ db }: Context, planned: PlannedDay[]) {
  const lacking = planned.flatMap(({ userId, before, isChanged, legs }) =>
    isChanged || !before?.openLegs
      ? []
      : before.openLegs.filter(isFull).flatMap(({ direction }) => {
          const wants = legs.find(leg => leg.direction === direction)?.wants;
          return wants ? { userId, wants } : [];
        })
  );
  if (lacking.length === 0) return;
  const tripIds = new Set(lacking.flatMap(({ wants }) => idsOf(wants.buses)));
  const waits = await db.findBy(WaitEntity, {
    status: In(['left', 'missed']),
    tripId: Any([...tripIds]),
  });
  const ended = new Set(waits.map(wait => wait.riderId + wait.tripId));
  for (const { userId, wants } of lacking)
    wants.givenUp = wants.buses.filter(({ id }) => ended.has(userId + id));
}

export async function planWaits(
  ctx: Context,
  tenant: Tenant,
  planned: PlannedDay[]
) {
  const days = planned.filter(
    ({ legs, before }) => legs.some(isFull) || before?.openLegs?.some(isFull)
  );
  if (days.length === 0) return;
  const now = ctx.clock.now();
  const settings = await readOrganisation(ctx, tenant);
  const waits = await ctx.db.findBy(WaitEntity, {
    status: 'waiting',
    riderId: Any([...new Set(days.map(({ userId }) => userId))]),
  });
  const byRider = groupBy(waits, ({ riderId }) => riderId);

  await eachInTurns(days, day => {
    const { userId, date, legs } = day;
    const standing = byRider.get(userId) ?? [];
    for (const leg of legs.filter(isFull)) {
      const { direction, wants } = leg;
      const bus = wants?.buses[0];
      if (!bus) continue;
      const asked = {
        riderId: userId,
        rosterDate: date,
        stopId: wants.pickup.id,
        dropOffStopId: wants.dropOff?.id ?? null,
      };
      const wait = standing.find(({ tripId }) =>
        wants.buses.some(({ id }) => id === tripId)
      );
      if (wait) {
        // With a new home stop they keep their place in line.
        const moved = { ...asked, tripId: wait.tripId, until: wait.until };
        leg.waitsFor = wait.tripId;
        if (wait.rosterDate === date && !isChoice(wait, moved))
          leg.joins = moved;
      }
      if (wait || wants.givenUp?.length) continue;

      const pickupAt = bus.departAt + wants.pickup.offsetMin * MINUTE_MS;
      const until = defaultWaitEnd(direction, pickupAt);
      const ends = [until, bookingClosesAt(bus.departAt, settings)];
      if (ends.some(end => end && hasReached(now, end))) continue;
      leg.waitsFor = bus.id;
      leg.joins = { ...asked, tripId: bus.id, until };
    }
    day.endsWaits = standing.filter(
      ({ rosterDate, tripId }) =>
        rosterDate === date && legs.every(leg => leg.waitsFor !== tripId)
    );
  });
}

export async function applyWaits(tx: Tx, tenant: Tenant, days: PlannedDay[]) {
  const outdated = days.flatMap(({ endsWaits }) => endsWaits ?? []);
  await leaveLists(tx, tenant, outdated);
  // Kept, they would read as waits that their riders had given up.
  if (outdated.length > 0)
    await tx.db.delete(WaitEntity, { id: Any(idsOf(outdated)) });

  const joining = days.flatMap(day => day.legs.flatMap(leg => leg.joins ?? []));
  await startWaits(tx, tenant, joining);
  // The plan kept seats for those in line, and some of them may just have left.
  tx.record(tenant, 'waitsAffected', joining);
}
