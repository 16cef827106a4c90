// Keeps riders' home stops on their routes when those change.

import { homeSideStops } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import type { Handler } from '../context';
import { stopInPlaceOf } from '../network/planStops';
import { updateUsers } from './updateUsers';

/** A removed stop gives way to its replacement, else to the nearest stop. */
export const moveHomeStops: Handler<'stopsChanged'> = async (
  tx,
  { orgId },
  edits
) => {
  for (const { route, plan } of edits)
    for (const old of plan.removed)
      await tx.db.update(
        UserEntity,
        { orgId, homeStopId: old.id },
        {
          homeStopId:
            stopInPlaceOf(old, plan, homeSideStops({ ...route, ...plan }))
              ?.id ?? null,
        }
      );
};

/** They keep the other route of the pair, if there is one. */
export const moveRidersToPair: Handler<'routesRemoved'> = async (
  tx,
  tenant,
  removed
) => {
  for (const { route } of removed) {
    const riders = await tx.db.findBy(UserEntity, { routeId: route.id });
    await updateUsers(
      tx,
      tenant,
      riders.map(({ id }) => ({ id, routeId: route.pairedRouteId }))
    );
  }
};

/** Also has the riders' phones read their routes again. */
export const checkHomeStops: Handler<'routesChanged'> = async (
  tx,
  { orgId },
  routes
) => {
  const riders = await tx.db.find(UserEntity, {
    select: { id: true },
    where: { orgId, routeId: Any(routes.map(({ routeId }) => routeId)) },
  });
  const userIds = idsOf(riders);
  await updateUsers(
    tx,
    { orgId },
    userIds.map(id => ({ id }))
  );
  tx.publish({ userIds, adminsOf: orgId }, 'account:changed', null);
};
