// Checks that a token's holder still has the account and the sign-in that it
// was issued for.

import { UserEntity } from '../db/entities/User';
import { selectActiveSession } from './activeSession.sql';
import type { Context } from './context';
import { forbidden } from '../lib/refusal';
import { signedOut, type TokenHolder } from './people/auth/accessTokens';

export async function requireActiveSession(
  { db }: Context,
  { id, role, signInId }: TokenHolder
): Promise<void> {
  const rows = await selectActiveSession(db, { id, role, signInId });
  if (rows.length === 0) throw signedOut();
}

/** Asks the database, so that the same token works once the password is set. */
export async function requireOwnPassword(
  { db }: Context,
  { id }: TokenHolder
): Promise<void> {
  if (await db.existsBy(UserEntity, { id, mustChangePassword: true }))
    throw forbidden('password_change_required');
}
