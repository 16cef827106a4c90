// Finds out who is calling, and whether their role may.

import { authApi } from '@shiftline/shared/contracts/auth';
import type { Role } from '@shiftline/shared/contracts/fields';
import { meApi } from '@shiftline/shared/contracts/me';
import { isPassenger } from '@shiftline/shared/rules/roles';
import type { Request } from 'express';
import { forbidden } from '../lib/refusal';
import {
  requireActiveSession,
  requireOwnPassword,
} from '../services/activeSession';
import type { Caller, Context } from '../services/context';
import { readAccessToken } from '../services/people/auth/accessTokens';

const allowsTemporaryPassword = (request: Request) =>
  [meApi.get, meApi.update, authApi.setPassword].some(
    ({ method, path }) =>
      method === request.method.toLowerCase() && path === request.path
  );

export async function authorise(
  ctx: Context,
  request: Request,
  roles: readonly Role[],
  checksSignIn: boolean
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = await readAccessToken(ctx, token ?? '');
  if (!roles.includes(caller.role)) throw forbidden('forbidden');
  // Only a rider's reads, which show nothing of others, go by the token alone.
  const isRidersRead =
    request.method === 'GET' && isPassenger(caller) && roles.includes('rider');
  if (!isRidersRead && !checksSignIn) await requireActiveSession(ctx, caller);
  if (caller.mustChangePassword && !allowsTemporaryPassword(request))
    await requireOwnPassword(ctx, caller);
  return caller;
}
