// Finds out who is calling, and whether their role may.

import type { Role } from '@shiftline/shared/contracts/fields';
import type { Request } from 'express';
import { readAccessToken } from '../services/accounts/accessTokens';
import { requireStanding } from '../services/accounts/standing';
import type { Caller, Context } from '../services/context';
import { forbidden } from '../services/refusal';

export async function authorise(
  ctx: Context,
  request: Request,
  roles: readonly Role[]
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const caller = await readAccessToken(ctx, token ?? '');
  if (!roles.includes(caller.role))
    throw forbidden('Your account can’t do this');
  if (caller.role === 'admin') await requireStanding(ctx, caller);
  return caller;
}
