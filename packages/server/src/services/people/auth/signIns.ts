// Starts, renews and ends sign-ins. Each is a chain of rotating refresh tokens.

import { createHash, randomBytes } from 'node:crypto';
import type { Tokens } from '@shiftline/shared/contracts/auth';
import { DAY_MS } from '@shiftline/shared/rules/time';
import { Any, LessThanOrEqual, MoreThan, Not, Raw } from 'typeorm';
import { RefreshTokenEntity, SignInEntity } from '../../../db/entities/SignIn';
import { SignInCodeEntity } from '../../../db/entities/SignInCode';
import { UserEntity } from '../../../db/entities/User';
import { inTransaction, type Context, type Tx } from '../../context';
import { signAccessToken, signedOut, type TokenHolder } from './accessTokens';

/** Counted from the last use. */
export const SIGN_IN_LIFETIME_MS = 60 * DAY_MS;

export interface Grant {
  tokens: Tokens;
  holder: TokenHolder;
}

const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

const expiryCutoff = ({ clock }: Context) =>
  new Date(clock.now().getTime() - SIGN_IN_LIFETIME_MS);

async function grantTokens(
  tx: Tx,
  user: UserEntity,
  signInId: string,
  parentHash: string | null
): Promise<Grant> {
  const refreshToken = randomBytes(32).toString('base64url');
  await tx.db.insert(RefreshTokenEntity, {
    hash: hashToken(refreshToken),
    signInId,
    parentHash,
    issuedAt: tx.clock.now(),
  });
  const holder = { ...user, signInId };
  const accessToken = await signAccessToken(tx, holder);
  return { tokens: { accessToken, refreshToken }, holder };
}

export async function startSignIn(tx: Tx, user: UserEntity): Promise<Grant> {
  const now = tx.clock.now();
  await tx.db.update(UserEntity, user.id, { lastSignInAt: now });
  const { id } = await tx.db.save(SignInEntity, {
    orgId: user.orgId,
    userId: user.id,
    startedAt: now,
    lastUsedAt: now,
  });
  return grantTokens(tx, user, id, null);
}

async function endSignIn(ctx: Context, { id, userId }: SignInEntity) {
  await ctx.db.delete(SignInEntity, id);
  ctx.publish({ userIds: [userId] }, 'session:ended', null);
}

async function rotate(tx: Tx, hash: string): Promise<Grant | null> {
  const token = await tx.db.findOneBy(RefreshTokenEntity, { hash });
  if (!token) return null;
  const signIn = await tx.db.findOne(SignInEntity, {
    where: { id: token.signInId, lastUsedAt: MoreThan(expiryCutoff(tx)) },
    lock: { mode: 'pessimistic_write' },
  });
  if (!signIn) return null;

  const user = await tx.db.findOneBy(UserEntity, {
    id: signIn.userId,
    active: true,
  });
  // The chain has moved past this token, so two parties hold copies of it.
  const isReused = ![hash, token.parentHash].includes(signIn.lastUsedHash);
  if (!user || isReused) {
    await endSignIn(tx, signIn);
    return null;
  }
  await tx.db.update(SignInEntity, signIn.id, {
    lastUsedHash: hash,
    lastUsedAt: tx.clock.now(),
  });
  return grantTokens(tx, user, signIn.id, hash);
}

/** Null when the token's sign-in has ended. */
export const tryRenewing = (ctx: Context, refreshToken: string) =>
  inTransaction(ctx, tx => rotate(tx, hashToken(refreshToken)));

export async function renewSignIn(
  ctx: Context,
  refreshToken: string
): Promise<Grant> {
  // Refused after the commit, so that the ending of a chain is kept.
  const grant = await tryRenewing(ctx, refreshToken);
  if (!grant) throw signedOut();
  return grant;
}

export async function signOut(ctx: Context, refreshToken: string) {
  const { db } = ctx;
  const hash = hashToken(refreshToken);
  const token = await db.findOneBy(RefreshTokenEntity, { hash });
  const signIn =
    token && (await db.findOneBy(SignInEntity, { id: token.signInId }));
  if (signIn) await endSignIn(ctx, signIn);
}

/** Closes all their sockets too. The kept sign-in's socket reconnects. */
export async function endSignIns(
  tx: Tx,
  userIds: readonly string[],
  keptSignInId?: string
): Promise<void> {
  await tx.db.delete(SignInCodeEntity, { userId: Any(userIds) });
  await tx.db.delete(SignInEntity, {
    userId: Any(userIds),
    ...(keptSignInId && { id: Not(keptSignInId) }),
  });
  tx.publish({ userIds }, 'session:ended', null);
}

export async function deleteLapsedSignIns(ctx: Context): Promise<void> {
  const cutoff = expiryCutoff(ctx);
  await ctx.db.delete(SignInEntity, { lastUsedAt: LessThanOrEqual(cutoff) });
  await ctx.db.delete(RefreshTokenEntity, {
    issuedAt: LessThanOrEqual(cutoff),
    hash: Raw(
      hash =>
        `${hash} <> (SELECT "lastUsedHash" FROM sign_ins WHERE id = "signInId")`
    ),
  });
}
