// Deletes raw positions older than their organisation keeps them.

import { queryRows } from '../../db/sql';
import type { Context } from '../context';

const DELETED_AT_ONCE = 20_000;

export async function deleteOldPositions({ db, clock }: Context) {
  for (;;) {
    const deleted = await queryRows(
      db,
      `DELETE FROM vehicle_positions WHERE ctid = ANY(ARRAY(
         SELECT old.ctid FROM organisations o, LATERAL (
           SELECT ctid FROM vehicle_positions
           WHERE "orgId" = o.id AND "recordedAt" <
             $1::timestamptz - o."positionRetentionDays" * interval '24 hours'
           FOR UPDATE SKIP LOCKED) old
         LIMIT $2))
       RETURNING 1`,
      [clock.now(), DELETED_AT_ONCE]
    );
    if (deleted.length < DELETED_AT_ONCE) return;
  }
}
