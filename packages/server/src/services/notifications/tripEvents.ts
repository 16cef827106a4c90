// Everyone whose screens show these trips.

import { queryRows } from '../../db/sql';
import type { Audience, Context, Tenant } from '../context';
import { idsOf } from '../../lib/collections';

/** Their drivers, their riders (no-shows too) and the admins. */
export async function tripAudience(
  { db }: Context,
  { orgId }: Tenant,
  tripIds: readonly string[]
): Promise<Audience> {
  const people = await queryRows<{ id: string }>(
    db,
    `SELECT "driverId" AS id FROM trips WHERE "orgId" = $1 AND id = ANY($2)
     UNION
     SELECT "riderId" FROM bookings
     WHERE "orgId" = $1 AND "tripId" = ANY($2) AND status <> 'cancelled'`,
    [orgId, tripIds]
  );
  return { userIds: idsOf(people), adminsOf: orgId };
}
