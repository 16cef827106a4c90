// Signs and checks the short-lived token that every call carries.

import { subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { memoize } from '../../../lib/collections';
import type { Caller, Context } from '../../context';
import { unauthorised } from '../../../lib/refusal';

const LIFETIME_S = 15 * 60;

export interface TokenHolder extends Caller {
  /** As it stood when the token was signed. */
  mustChangePassword?: boolean;
}

type Bearer = Readonly<TokenHolder & { expiresAt: number }>;

type Signer = Pick<Context, 'clock'> & {
  settings: Pick<Context['settings'], 'TOKEN_SECRET'>;
};

export const signedOut = () => unauthorised('signed_out');

// Importing the key costs more than checking a signature.
const keyFrom = memoize((secret: string) =>
  subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify']
  )
);
const keyOf = ({ settings }: Signer) => keyFrom(settings.TOKEN_SECRET);

export async function signAccessToken(
  signer: Signer,
  { id, orgId, role, signInId, mustChangePassword }: TokenHolder
): Promise<string> {
  const now = Math.floor(signer.clock.now().getTime() / 1000);
  return new SignJWT({ orgId, role, signInId, mustChangePassword })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setExpirationTime(now + LIFETIME_S)
    .sign(await keyOf(signer));
}

async function verify(signer: Signer, token: string): Promise<Bearer> {
  try {
    const { payload } = await jwtVerify<
      Omit<TokenHolder, 'id'> & { sub: string; exp: number }
    >(token, await keyOf(signer), {
      algorithms: ['HS256'],
      currentDate: signer.clock.now(),
    });
    const { sub: id, orgId, role, signInId, mustChangePassword } = payload;
    const expiresAt = payload.exp * 1000;
    return { id, orgId, role, signInId, mustChangePassword, expiresAt };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw signedOut();
  }
}

// Checking a signature waits for a worker thread, behind any password hashing.
const verified = new LRUCache<string, { secret: string; bearer: Bearer }>({
  max: 20_000,
});

export async function readAccessToken(
  signer: Signer,
  token: string
): Promise<Bearer> {
  const secret = signer.settings.TOKEN_SECRET;
  const known = verified.get(token);
  if (
    known?.secret === secret &&
    signer.clock.now().getTime() < known.bearer.expiresAt
  )
    return known.bearer;
  const bearer = await verify(signer, token);
  verified.set(token, { secret, bearer });
  return bearer;
}
