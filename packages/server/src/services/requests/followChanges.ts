// What happens to requests when their riders leave or lose their seats.

import { Any } from 'typeorm';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { queryRows } from '../../db/sql';
import type { Tenant, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { publishRequestsChanged, type Parties } from './approvers';
import { readOpenRequests } from './readRequests';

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

/** Puts them back on the list to schedule. */
export async function reopenRequestsOfSeats(
  tx: Tx,
  tenant: Tenant,
  bookingIds: readonly string[]
): Promise<void> {
  const reopened = await queryRows<Parties>(
    tx.db,
    `UPDATE extra_requests SET "tripId" = NULL, "bookingId" = NULL
     WHERE "orgId" = $1 AND "bookingId" = ANY($2)
     RETURNING "riderId", "managerId"`,
    [tenant.orgId, bookingIds]
  );
  publishRequestsChanged(tx, tenant, reopened);
}
