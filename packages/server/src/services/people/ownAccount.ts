// A person's own account, as only they may see it.

import type { Account, Home } from '@shiftline/shared/contracts/me';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { UserEntity } from '../../db/entities/User';
import { badRequest, found } from '../../lib/refusal';
import { inTransaction, type Caller, type Context } from '../context';
import { findStop, readOwnRoutes } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import type { TokenHolder } from './auth/accessTokens';
import { selectAccount } from './people.sql';

export async function readAccount(
  ctx: Context,
  { id, orgId, signInId }: Pick<TokenHolder, 'id' | 'orgId' | 'signInId'>
): Promise<Account> {
  const [account] = await selectAccount(ctx.db, { id, orgId, signInId });
  return {
    ...found(account, 'account'),
    organisation: await readOrganisation(ctx, { orgId }),
  };
}

export const chooseLanguage = transactional(
  async (tx, caller, { language }: Pick<Account, 'language'>) => {
    const { id, orgId } = caller;
    await tx.db.update(
      UserEntity,
      { id, orgId },
      { language, ownLanguage: language }
    );
    tx.publish({ userIds: [id] }, 'account:changed', null);
    return readAccount(tx, caller);
  }
);

export async function saveHome(
  ctx: Context,
  caller: Caller,
  { homeLat, homeLng, homeStopId }: Home
): Promise<Account> {
  const routes = await readOwnRoutes(ctx, caller);
  const [route] = routes;
  const point =
    homeLat === undefined || homeLng === undefined
      ? undefined
      : { lat: homeLat, lng: homeLng };
  const stop = homeStopId
    ? findStop(routes, homeStopId)
    : route && point && nearestTo(point, homeSideStops(route));
  if (homeStopId && !stop)
    throw badRequest('invalid.stopNotOnYourRoute').at('homeStopId');

  await inTransaction(ctx, async tx => {
    await tx.db.update(
      UserEntity,
      // A deactivation may have erased the point since this call was let in.
      { id: caller.id, role: caller.role, active: true },
      { ...(point && { homeLat, homeLng }), homeStopId: stop?.id ?? null }
    );
    tx.record(caller, 'ridersChanged', [caller]);
  });
  return readAccount(ctx, caller);
}

export const removeHome = transactional(async (tx, caller) => {
  await tx.db.update(
    UserEntity,
    { id: caller.id, orgId: caller.orgId },
    { homeLat: null, homeLng: null }
  );
  return readAccount(tx, caller);
});
