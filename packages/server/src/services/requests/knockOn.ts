// What happens to requests when their riders leave or their trips are cancelled.

import { queryRows } from '../../db/sql';
import type { Caller, Tx } from '../context';
import { publishRequestsChanged, type Parties } from './approvers';

/** Those that are pending or waiting for a bus. Returns how many there were. */
export async function withdrawRequestsOf(
  tx: Tx,
  { orgId }: Pick<Caller, 'orgId'>,
  riderIds: readonly string[]
): Promise<number> {
  const withdrawn = await queryRows<Parties>(
    tx.db,
    `UPDATE extra_requests SET status = 'withdrawn'
     WHERE "orgId" = $1 AND "riderId" = ANY($2)
       AND status IN ('pending', 'approved') AND "bookingId" IS NULL
     RETURNING "riderId", "managerId"`,
    [orgId, riderIds]
  );
  publishRequestsChanged(tx, { orgId }, withdrawn);
  return withdrawn.length;
}

/**
 * Puts them back on the list to schedule, unless the seat had been given up
 * already. Works before or after the trips' bookings are released.
 */
export async function reopenRequestsOfTrips(
  tx: Tx,
  { orgId }: Pick<Caller, 'orgId'>,
  tripIds: readonly string[]
): Promise<void> {
  const reopened = await queryRows<Parties>(
    tx.db,
    `UPDATE extra_requests request SET "tripId" = NULL, "bookingId" = NULL
     FROM bookings seat
     WHERE seat.id = request."bookingId"
       AND seat."orgId" = $1 AND seat."tripId" = ANY($2)
       AND (seat.status = 'booked' OR seat."cancelCause" = 'trip')
     RETURNING request."riderId", request."managerId"`,
    [orgId, tripIds]
  );
  publishRequestsChanged(tx, { orgId }, reopened);
}
