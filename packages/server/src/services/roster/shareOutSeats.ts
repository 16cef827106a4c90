// Gives each planned leg the nearest of its buses with room.

import { isActive } from '@shiftline/shared/rules/bookings';
import { divertStops } from '@shiftline/shared/rules/closedStops';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { Any } from 'typeorm';
import { eachInTurns } from '../../lib/batches';
import { addToGroup, memoize } from '../../lib/collections';
import type { Context, Tenant } from '../context';
import { readOpenWaits } from '../waitlist/readWaits';
import type { PlannedDay, PlannedLeg } from './planLeg';
import type { Bus, Seat } from './roster.sql';

/**
 * All who leave a bus do so first, so that two full buses can swap their crews.
 * Those who had a seat choose before the waiting list, and that before the rest.
 */
export async function shareOutSeats(
  ctx: Context,
  tenant: Tenant,
  days: PlannedDay[],
  seatsOf: (userId: string) => Seat[]
) {
  const gained = new Map<string, number>();
  const count = (tripId: string, riders: number) =>
    gained.set(tripId, (gained.get(tripId) ?? 0) + riders);
  const hasRoom = ({ id, seatsTaken, capacity }: Bus) =>
    seatsTaken + (gained.get(id) ?? 0) < capacity;
  // A rider has one seat for each direction and shift date.
  const datesTaken = memoize((userId: string) => {
    const taken = { to_work: new Set<string>(), to_home: new Set<string>() };
    for (const seat of seatsOf(userId))
      if (isActive(seat)) taken[seat.direction].add(seat.shiftDate);
    return taken;
  });
  function leave(seat: Seat) {
    count(seat.tripId, -1);
    datesTaken(seat.riderId)[seat.direction].delete(seat.shiftDate);
  }

  function board(userId: string, leg: PlannedLeg) {
    if (!leg.wants) return;
    const { buses, givenUp, route, pickup, dropOff } = leg.wants;
    const kept = leg.action ? undefined : leg.held;
    const taken = datesTaken(userId)[leg.direction];
    const isAllowed = ({ shiftDate }: Bus) =>
      shiftDate === kept?.shiftDate || !taken.has(shiftDate);
    const isOpen = (one: Bus) => hasRoom(one) && !givenUp?.includes(one);
    const bus = buses.find(
      one => isAllowed(one) && (one.id === kept?.tripId || isOpen(one))
    );
    if (!bus && !kept && !buses.some(isAllowed)) leg.state = 'clash';
    if (bus || leg.state !== 'full') leg.wants = undefined;
    if (!bus) return;
    const used = divertStops(route, bus, { pickup, dropOff });
    const { id, name: stopName, offsetMin } = used.pickup ?? pickup;
    const isSameSeat =
      kept?.tripId === bus.id &&
      kept.stopId === id &&
      kept.dropOffStopId === (used.dropOff?.id ?? null);
    if (isSameSeat) return;

    if (kept) leave(kept);
    count(bus.id, 1);
    taken.add(bus.shiftDate);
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

  /** Someone whose planned day no longer wants the bus leaves its list. */
  async function serveWaitingLists() {
    const buses = new Map<string, Bus>();
    const daysOf = new Map<string, PlannedDay[]>();
    await eachLeg(({ state, wants }) => {
      for (const bus of (state === 'full' && wants?.buses) || [])
        if (bus.waiting > 0 && hasRoom(bus)) buses.set(bus.id, bus);
    });
    if (buses.size === 0) return;
    await eachInTurns(days, day => addToGroup(daysOf, day.userId, day));
    const tripId = Any([...buses.keys()]);

    await eachInTurns(await readOpenWaits(ctx, tenant, { tripId }), wait => {
      const bus = buses.get(wait.tripId);
      if (!bus || wait.isOver || !hasRoom(bus)) return;
      const own = daysOf.get(wait.riderId) ?? [];
      const leg = own
        .flatMap(({ legs }) => legs)
        .find(
          ({ wants, ride }) =>
            wants?.buses.includes(bus) || ride?.tripId === bus.id
        );
      if (leg) board(wait.riderId, leg);
      else if (!own.some(({ date }) => date === wait.rosterDate))
        count(bus.id, 1);
    });
  }

  const eachLeg = (work: (leg: PlannedLeg, userId: string) => unknown) =>
    eachInTurns(days, day => day.legs.forEach(leg => work(leg, day.userId)));
  await eachLeg(({ action, held }) => action && held && leave(held));
  await eachLeg((leg, userId) => leg.held && board(userId, leg));
  await serveWaitingLists();
  await eachLeg((leg, userId) => !leg.held && board(userId, leg));
}
