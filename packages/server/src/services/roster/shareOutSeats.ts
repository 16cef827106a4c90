// Shares out free seats among the roster's legs, or a sheet's rows, that want one.

import { Any } from 'typeorm';
import { eachInTurns } from '../../lib/batches';
import { groupBy } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import { readOpenWaits, type OpenWait } from '../waitlist/readWaits';
import type { Bus } from './roster.sql';

type Room = Pick<Bus, 'id' | 'capacity' | 'seatsTaken' | 'waiting'>;

export interface Claim<Trip extends Room = Room> {
  riderId: string;
  /** Those that would do, the best first. */
  buses: readonly Trip[];
  /** The seat that it replaces. */
  held: { tripId: string } | undefined;
  /** That seat goes even if no bus has room. */
  releases: boolean;
  /** The one that it gets. */
  bus: Trip | undefined;
}

interface Rules<One extends Claim> {
  allows?: (claim: One, bus: One['buses'][number]) => boolean;
  /** Its rider has no claim on the bus, and is about to leave the list. */
  endsWait?: (wait: OpenWait) => boolean;
}

/**
 * Sets each claim's `bus`. Those who had a seat choose before the waiting list,
 * and that before the rest. Among equals, earlier claims get the last seats.
 */
export async function shareOutSeats<One extends Claim>(
  ctx: Context,
  tenant: Tenant,
  claims: readonly One[],
  { allows = () => true, endsWait }: Rules<One> = {}
) {
  const gained = new Map<string, number>();
  const count = (tripId: string, riders: number) =>
    gained.set(tripId, (gained.get(tripId) ?? 0) + riders);
  const hasRoom = ({ id, seatsTaken, capacity }: Room) =>
    seatsTaken + (gained.get(id) ?? 0) < capacity;

  function board(claim: One) {
    if (claim.bus) return;
    claim.bus = claim.buses.find(bus => hasRoom(bus) && allows(claim, bus));
    if (claim.bus) count(claim.bus.id, 1);
  }

  let movers: One[] = [];
  for (const claim of claims) {
    const { held, buses } = claim;
    claim.bus = held && buses.find(({ id }) => id === held.tripId);
    if (held && !claim.bus) movers.push(claim);
  }
  // All movers leave first, so that two full buses can swap riders. One who
  // finds no room and keeps their seat may in turn shut out another.
  for (;;) {
    gained.clear();
    for (const mover of movers) {
      mover.bus = undefined;
      if (mover.held) count(mover.held.tripId, -1);
    }
    await eachInTurns(movers, board);
    const leaving = movers.filter(({ bus, releases }) => bus ?? releases);
    if (leaving.length === movers.length) break;
    movers = leaving;
  }

  const lacksSeat = ({ bus, held, releases }: One) =>
    !bus && (!held || releases);
  const contested = new Map<string, Room>();
  for (const claim of claims)
    for (const bus of claim.buses)
      if (bus.waiting > 0 && lacksSeat(claim) && hasRoom(bus))
        contested.set(bus.id, bus);
  if (contested.size > 0) {
    const byRider = groupBy(claims, ({ riderId }) => riderId);
    const tripId = Any([...contested.keys()]);
    await eachInTurns(await readOpenWaits(ctx, tenant, { tripId }), wait => {
      const bus = contested.get(wait.tripId);
      if (!bus || wait.isOver || !hasRoom(bus)) return;
      const claim = byRider
        .get(wait.riderId)
        ?.find(one =>
          lacksSeat(one) ? one.buses.includes(bus) : one.bus === bus
        );
      if (claim) board(claim);
      else if (!endsWait?.(wait)) count(bus.id, 1);
    });
  }

  await eachInTurns(claims, claim => claim.held ?? board(claim));
}
