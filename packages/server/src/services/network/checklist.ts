// Which steps towards a first bookable trip an organisation has taken.

import type { Checklist } from '@shiftline/shared/contracts/admin/settings';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import { found } from '../../lib/refusal';

const has = (table: string, condition: string) =>
  `EXISTS (SELECT FROM ${table} WHERE "orgId" = $1 AND ${condition})`;

export async function readChecklist(
  { db }: Context,
  { orgId }: Caller
): Promise<Checklist> {
  const [checklist] = await queryRows<Checklist>(
    db,
    `SELECT ${has('routes', '"archivedAt" IS NULL')} AS route,
       ${has('routes', '"pairedRouteId" IS NOT NULL')} AS "returnRoute",
       ${has('vehicles', '"archivedAt" IS NULL')} AS vehicle,
       ${has('users', `active AND role = 'driver'`)} AS driver,
       ${has('users', 'active AND "routeId" IS NOT NULL')} AS rider,
       ${has('trips', `status <> 'cancelled'`)} AS trip`,
    [orgId]
  );
  return found(checklist, 'Organisation');
}
