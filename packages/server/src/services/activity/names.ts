// Names trips in refusals and in the activity record.

import type { Route } from '@shiftline/shared/contracts/routes';
import { listNames, nameRoute } from '@shiftline/shared/rules/names';
import { formatInZone } from '@shiftline/shared/rules/time';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import type { Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';

const MAX_TRIPS_NAMED = 3;

/** "North line to work (Wed 13 Jan 05:00)" */
export async function nameTrips(
  ctx: Context,
  tenant: Tenant,
  ids: readonly string[]
): Promise<string> {
  const { timezone } = await readOrganisation(ctx, tenant);
  const trips = await queryRows<
    Pick<Route, 'name' | 'direction'> & { departAt: Date }
  >(
    ctx.db,
    `SELECT r.name, r.direction, t."departAt"
     FROM trips t JOIN routes r ON r.id = t."routeId"
     WHERE t."orgId" = $1 AND t.id = ANY($2) ORDER BY t."departAt", r.name`,
    [tenant.orgId, ids]
  );
  const names = trips.map(
    trip =>
      `${nameRoute(trip)} (${formatInZone(trip.departAt, timezone, 'ddd D MMM HH:mm')})`
  );
  return listNames(names, MAX_TRIPS_NAMED);
}

export async function nameRiders(
  { db }: Context,
  seats: readonly { riderId: string }[]
): Promise<string> {
  const riders = await db.find(UserEntity, {
    where: { id: Any(seats.map(({ riderId }) => riderId)) },
    order: { fullName: 'ASC' },
  });
  return listNames(riders.map(({ fullName }) => fullName));
}
