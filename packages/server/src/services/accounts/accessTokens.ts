// Signs and checks the short-lived token that every call carries.

import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller, Context } from '../context';
import { unauthorised } from '../refusal';

const LIFETIME_S = 15 * 60;

export interface TokenHolder extends Caller {
  signInId?: string;
  /** As it stood when the token was signed. */
  mustChangePassword?: boolean;
}

type Signer = Pick<Context, 'clock'> & {
  settings: Pick<Context['settings'], 'TOKEN_SECRET'>;
};

export const signedOut = () =>
  unauthorised('signed_out', 'Sign in to continue');

// Importing the key costs more than checking a signature.
const keys = new Map<string, Promise<webcrypto.CryptoKey>>();

function keyOf({ settings: { TOKEN_SECRET: secret } }: Signer) {
  const key =
    keys.get(secret) ??
    subtle.importKey(
      'raw',
      Buffer.from(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify']
    );
  keys.set(secret, key);
  return key;
}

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

export async function readAccessToken(
  signer: Signer,
  token: string
): Promise<TokenHolder & { expiresAt: number }> {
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
