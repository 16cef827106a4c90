// Checks that a token's holder still has the account and the sign-in that it
// was issued for.

import { setImmediate as nextIteration } from 'node:timers/promises';
import { UserEntity } from '../db/entities/User';
import { selectActiveSessions } from './activeSession.sql';
import type { Context } from './context';
import { forbidden } from '../lib/refusal';
import { signedOut, type TokenHolder } from './people/auth/accessTokens';

/** Calls that arrive together are checked by one query. */
function startCheck(db: Context['db']) {
  const holders: object[] = [];
  const active = nextIteration().then(() => {
    openChecks.delete(db);
    return selectActiveSessions(db, { holders: JSON.stringify(holders) });
  });
  return { holders, active };
}

const openChecks = new Map<
  Context['db'],
  { holders: object[]; active: ReturnType<typeof selectActiveSessions> }
>();

export async function requireActiveSession(
  { db }: Context,
  { id, role, signInId }: TokenHolder
): Promise<void> {
  const check = openChecks.get(db) ?? startCheck(db);
  openChecks.set(db, check);
  const index = check.holders.length;
  check.holders.push({ index, id, role, signInId });
  if (!(await check.active).some(row => row.index === index)) throw signedOut();
}

/** Asks the database, so that the same token works once the password is set. */
export async function requireOwnPassword(
  { db }: Context,
  { id }: TokenHolder
): Promise<void> {
  if (await db.existsBy(UserEntity, { id, mustChangePassword: true }))
    throw forbidden('password_change_required');
}
