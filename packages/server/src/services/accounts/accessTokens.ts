// Signs and checks the short-lived token that every call carries.

import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Caller, Context } from '../context';
import { unauthorised } from '../refusal';

const LIFETIME_S = 15 * 60;

type Signer = Pick<Context, 'clock'> & {
  settings: Pick<Context['settings'], 'TOKEN_SECRET'>;
};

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
  { id, orgId, role }: Caller
): Promise<string> {
  const now = Math.floor(signer.clock.now().getTime() / 1000);
  return new SignJWT({ orgId, role })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(id)
    .setExpirationTime(now + LIFETIME_S)
    .sign(await keyOf(signer));
}

export async function readAccessToken(
  signer: Signer,
  token: string
): Promise<Caller> {
  try {
    const { payload } = await jwtVerify<Omit<Caller, 'id'> & { sub: string }>(
      token,
      await keyOf(signer),
      {
        algorithms: ['HS256'],
        currentDate: signer.clock.now(),
      }
    );
    return { id: payload.sub, orgId: payload.orgId, role: payload.role };
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw unauthorised('signed_out', 'Sign in to continue');
  }
}
