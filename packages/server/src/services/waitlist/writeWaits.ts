// Starts and ends waits. Their trips have to be locked.

import type { SeatChoice } from '@shiftline/shared/contracts/bookings';
import { Any } from 'typeorm';
import { WaitEntity, type WaitStatus } from '../../db/entities/Wait';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Tenant, Tx } from '../context';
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
