// After a route or its pairing changed: mends home stops that are no longer on
// a rider's pair of routes, and has the riders' phones read it again.

import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Tx } from '../context';
import { idsOf } from '../../lib/collections';
import { updateUsers } from './updateUsers';

export async function resettleRiders(
  tx: Tx,
  caller: Caller,
  routeIds: readonly (string | null)[]
): Promise<void> {
  const { orgId } = caller;
  const riders = await tx.db.find(UserEntity, {
    select: { id: true },
    where: { orgId, routeId: Any(routeIds.filter(id => id !== null)) },
  });
  const userIds = idsOf(riders);
  await updateUsers(
    tx,
    caller,
    userIds.map(id => ({ id }))
  );
  tx.publish({ userIds, adminsOf: orgId }, 'account:changed', null);
}
