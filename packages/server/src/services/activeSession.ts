// Checks that a token's holder still has the account and the sign-in that it
// was issued for.

import { UserEntity } from '../db/entities/User';
import { prepared } from '../db/sql';
import type { Context } from './context';
import { forbidden } from '../lib/refusal';
import { signedOut, type TokenHolder } from './people/auth/accessTokens';

const selectStanding = prepared(
  'standing',
  `SELECT FROM users
   WHERE id = $1 AND role = $2 AND active
     AND ($3::uuid IS NULL OR EXISTS (SELECT FROM sign_ins WHERE id = $3))`
);

export async function requireActiveSession(
  { db }: Context,
  { id, role, signInId }: TokenHolder
): Promise<void> {
  const rows = await selectStanding(db, [id, role, signInId]);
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
