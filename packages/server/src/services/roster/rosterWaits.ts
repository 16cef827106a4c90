// Puts rostered riders whose buses are all full on the nearest one's waiting list.

import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { bookingClosesAt, hasReached } from '@shiftline/shared/rules/trips';
import { defaultWaitEnd } from '@shiftline/shared/rules/waitlist';
import { Any } from 'typeorm';
import { WaitEntity } from '../../db/entities/Wait';
import { eachInTurns } from '../../lib/batches';
import type { Context, Tenant, Tx } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { leaveLists, startWaits } from '../waitlist/writeWaits';
import type { PlannedDay, PlannedLeg } from './planLeg';

const isFull = ({ state }: Pick<PlannedLeg, 'state'>) => state === 'full';

const readWaitsOf = async ({ db }: Context, days: PlannedDay[]) =>
  days.length === 0
    ? []
    : db.findBy(WaitEntity, {
        status: 'waiting',
        riderId: Any([...new Set(days.map(({ userId }) => userId))]),
      });

/** A leg joins when it is first found full, so a rider who left the list stays off it. */
export async function planWaits(
  ctx: Context,
  tenant: Tenant,
  planned: PlannedDay[]
) {
  const days = planned.filter(({ legs }) => legs.some(isFull));
  if (days.length === 0) return;
  const now = ctx.clock.now();
  const settings = await readOrganisation(ctx, tenant);
  const standing = new Set(
    (await readWaitsOf(ctx, days)).map(wait => wait.riderId + wait.tripId)
  );

  await eachInTurns(days, ({ userId, date, before, isChanged, legs }) => {
    for (const leg of legs.filter(isFull)) {
      const { direction, wants } = leg;
      const bus = wants?.buses[0];
      leg.waitsFor = wants?.buses.find(({ id }) =>
        standing.has(userId + id)
      )?.id;
      const wasFull = before?.openLegs?.some(
        open => open.direction === direction && isFull(open)
      );
      if (!bus || leg.waitsFor || (wasFull && !isChanged)) continue;

      const pickupAt = bus.departAt + wants.pickup.offsetMin * MINUTE_MS;
      const until = defaultWaitEnd(direction, pickupAt);
      const ends = [until, bookingClosesAt(bus.departAt, settings)];
      if (ends.some(end => end && hasReached(now, end))) continue;
      leg.waitsFor = bus.id;
      leg.joins = {
        riderId: userId,
        rosterDate: date,
        tripId: bus.id,
        stopId: wants.pickup.id,
        dropOffStopId: wants.dropOff?.id ?? null,
        until,
      };
    }
  });
}

export async function applyWaits(tx: Tx, tenant: Tenant, days: PlannedDay[]) {
  const wereFull = days.filter(({ before }) => before?.openLegs?.some(isFull));
  const legsOn = new Map(
    wereFull.map(day => [day.userId + day.date, day.legs])
  );
  const outdated = (await readWaitsOf(tx, wereFull)).filter(wait =>
    legsOn
      .get(wait.riderId + wait.rosterDate)
      ?.every(({ waitsFor }) => waitsFor !== wait.tripId)
  );
  await leaveLists(tx, tenant, outdated);

  const joining = days.flatMap(day => day.legs.flatMap(leg => leg.joins ?? []));
  await startWaits(tx, tenant, joining);
  // The plan kept seats for those in line, and some of them may just have left.
  tx.record(tenant, 'waitsAffected', joining);
}
