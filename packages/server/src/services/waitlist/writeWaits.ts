// Starts and ends waits. Their trips have to be locked.

import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import type { WaitedRides } from '@shiftline/shared/contracts/notices';
import { millis } from '@shiftline/shared/rules/time';
import { noSeatPhrases } from '@shiftline/shared/words/noticeText';
import { word } from '@shiftline/shared/words/word';
import { Any } from 'typeorm';
import { WaitEntity, type WaitStatus } from '../../db/entities/Wait';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Tenant, Tx } from '../context';
import type { EndedWait, Facts } from '../facts';
import { notify, type AddressedNotice } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { recountLines, upsertWaits } from './waitlist.sql';

type InLine = Pick<WaitEntity, 'tripId' | 'riderId'>;

export interface WaitRequest extends SeatChoice, InLine {
  until?: Date | string | null;
  rosterDate?: string;
}

/** Everyone on those lists may have a new place. */
async function recount(tx: Tx, { orgId }: Tenant, waits: readonly InLine[]) {
  const lines = await recountLines(tx.db, {
    tripIds: waits.map(({ tripId }) => tripId),
  });
  const userIds = [
    ...waits.map(({ riderId }) => riderId),
    ...lines.flatMap(({ riderIds }) => riderIds),
  ];
  tx.publish({ userIds, adminsOf: orgId }, 'trips:changed', null);
}

export async function startWaits(
  tx: Tx,
  tenant: Tenant,
  waits: readonly WaitRequest[]
) {
  if (waits.length === 0) return;
  await upsertWaits(tx.db, {
    orgId: tenant.orgId,
    now: tx.clock.now(),
    waits: JSON.stringify(waits),
  });
  await recount(tx, tenant, waits);
}

export async function endWaits(
  tx: Tx,
  tenant: Tenant,
  waits: readonly (InLine & { id: string })[],
  status: Exclude<WaitStatus, 'waiting'>
) {
  if (waits.length === 0) return;
  const open = { id: Any(idsOf(waits)), status: 'waiting' } as const;
  await tx.db.update(WaitEntity, open, { status });
  await recount(tx, tenant, waits);
}

/** Takes the trips' locks itself. */
export async function leaveLists(
  tx: Tx,
  tenant: Tenant,
  waits: readonly (InLine & { id: string })[]
) {
  if (waits.length === 0) return;
  await lockTrips(
    tx,
    tenant,
    waits.map(({ tripId }) => tripId)
  );
  await endWaits(tx, tenant, waits, 'left');
}

/**
 * Undoes `leaveLists` for buses that are still to leave. Each wait has its old
 * place, and one whose time has run out meanwhile ends with the usual notice.
 */
export async function resumeWaits(tx: Tx, tenant: Tenant, ids: string[]) {
  const left = await tx.db.findBy(WaitEntity, { id: Any(ids), status: 'left' });
  const tripIds = left.map(({ tripId }) => tripId);
  const trips = await lockTrips(tx, tenant, tripIds);
  const coming = idsOf(trips.filter(trip => trip.departAt > tx.clock.now()));
  const waits = left.filter(({ tripId }) => coming.includes(tripId));
  if (waits.length === 0) return;
  await tx.db.update(WaitEntity, idsOf(waits), { status: 'waiting' });
  await recount(tx, tenant, waits);
  tx.record(tenant, 'waitsAffected', waits);
}

/** Waits with one key share a notice: the earliest ride, and the later pickups. */
export function gatherRides(
  waits: readonly EndedWait[],
  keyOf: (wait: EndedWait) => string
) {
  const groups = new Map<string, { first: EndedWait; rides: WaitedRides }>();
  const byPickup = [...waits].sort(
    (a, b) => millis(a.pickupAt) - millis(b.pickupAt)
  );
  for (const wait of byPickup) {
    const { routeName, direction, heldId: bookingId } = wait;
    const pickupAt = new Date(wait.pickupAt).toISOString();
    const ride = { routeName, direction, pickupAt, bookingId };
    const earlier = groups.get(keyOf(wait))?.rides;
    if (!earlier)
      groups.set(keyOf(wait), {
        first: wait,
        rides: { ...ride, laterPickups: [] },
      });
    else if (![earlier.pickupAt, ...earlier.laterPickups].includes(pickupAt))
      earlier.laterPickups.push(pickupAt);
  }
  return [...groups.values()];
}

/** As news, which a bulk job holds back until its last step. */
export const recordNoSeat = (
  tx: Tx,
  tenant: Tenant,
  waits: readonly EndedWait[]
) =>
  tx.record(
    tenant,
    'tripNews',
    waits.map(wait => ({
      kind: 'wait_ended' as const,
      userId: wait.riderId,
      tripId: wait.tripId,
      bookingId: null,
      wait,
    }))
  );

export async function notifyOfNoSeat(
  tx: Tx,
  tenant: Tenant,
  news: readonly Facts['tripNews'][]
) {
  const waits = news.flatMap(one =>
    one.kind === 'wait_ended' ? one.wait : []
  );
  if (waits.length === 0) return;
  const { timezone } = await readOrganisation(tx, tenant);
  const endedAlike = gatherRides(waits, ({ riderId, tripRuns, heldId }) =>
    [riderId, tripRuns, !heldId].join()
  );
  await notify(
    tx,
    tenant,
    endedAlike.map(({ first, rides }): AddressedNotice => {
      const wait = { ...rides, tripRuns: first.tripRuns };
      const message = word(noSeatPhrases(wait, timezone).body);
      const payload = { message, tripId: first.tripId, wait };
      return { userId: first.riderId, kind: 'announcement', payload };
    })
  );
}
