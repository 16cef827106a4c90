// Finds out who is calling, and whether their role may.

import { authApi } from '@shiftline/shared/contracts/auth';
import type { Role } from '@shiftline/shared/contracts/fields';
import { meApi } from '@shiftline/shared/contracts/me';
import type { Request } from 'express';
import { readAccessToken } from '../services/people/auth/accessTokens';
import {
  requireOwnPassword,
  requireActiveSession,
} from '../services/activeSession';
import type { Caller, Context } from '../services/context';
import { forbidden } from '../lib/refusal';

const allowsTemporaryPassword = (request: Request) =>
  [meApi.get, authApi.setPassword].some(
    ({ method, path }) =>
      method === request.method.toLowerCase() && path === request.path
  );

export async function authorise(
  ctx: Context,
  request: Request,
  roles: readonly Role[]
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = await readAccessToken(ctx, token ?? '');
  if (!roles.includes(caller.role)) throw forbidden('forbidden');
  if (caller.role === 'admin') await requireActiveSession(ctx, caller);
  if (caller.mustChangePassword && !allowsTemporaryPassword(request))
    await requireOwnPassword(ctx, caller);
  return caller;
}
