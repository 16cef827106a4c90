// What happens to requests when their riders leave, or their seats or stops go.

import { wasTakenAway } from '@shiftline/shared/rules/bookings';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { idsOf } from '../../lib/collections';
import type { Handler, Tenant, Tx } from '../context';
import { stopInPlaceOf } from '../network/planStops';
import { publishRequestsChanged } from './approvers';
import { readOpenRequests, UNSEATED } from './readRequests';

/** The riders have to be locked. */
export async function withdrawRequestsOf(
  tx: Tx,
  tenant: Tenant,
  riderIds: readonly string[]
): Promise<void> {
  const open = await readOpenRequests(tx, tenant, riderIds);
  await tx.db.update(
    ExtraRequestEntity,
    { id: Any(idsOf(open)) },
    { status: 'withdrawn' }
  );
  publishRequestsChanged(tx, tenant, open);
}

/** A request whose seat was taken away goes back on the list to schedule. */
export const reopenRequestsOfSeats: Handler<'seatsReleased'> = async (
  tx,
  tenant,
  seats
) => {
  const lost = seats.filter(({ cause }) => wasTakenAway(cause));
  if (lost.length === 0) return;
  const where = { bookingId: Any(lost.map(({ bookingId }) => bookingId)) };
  publishRequestsChanged(
    tx,
    tenant,
    await tx.db.findBy(ExtraRequestEntity, where)
  );
  await tx.db.update(ExtraRequestEntity, where, {
    tripId: null,
    bookingId: null,
  });
};

export const moveRequestStops: Handler<'stopsChanged'> = async (
  tx,
  { orgId },
  edits
) => {
  for (const { route, plan } of edits)
    for (const old of plan.removed) {
      const stops = old.atWorkplace
        ? plan.stops
        : homeSideStops({ ...route, ...plan });
      await tx.db.update(
        ExtraRequestEntity,
        { ...UNSEATED, orgId, stopId: old.id },
        { stopId: stopInPlaceOf(old, plan, stops)?.id ?? old.id }
      );
    }
};
