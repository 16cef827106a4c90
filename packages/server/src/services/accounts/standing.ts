// Checks that a token's holder still has the account that it was issued for.

import { UserEntity } from '../../db/entities/User';
import type { Caller, Context } from '../context';
import { unauthorised } from '../refusal';

export async function requireStanding(
  { db }: Context,
  { id, role }: Caller
): Promise<void> {
  if (await db.existsBy(UserEntity, { id, role, active: true })) return;
  throw unauthorised('signed_out', 'Sign in to continue');
}
