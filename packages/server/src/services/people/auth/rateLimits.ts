// Limits on sign-in attempts, counted in PostgreSQL for all servers together.

import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Any, LessThan } from 'typeorm';
import { RateLimitEntity } from '../../../db/entities/RateLimit';
import { tooMany } from '../../../lib/refusal';
import type { Context } from '../../context';

// Each way in is counted apart, so that guessing at one leaves the others open.
const RATE_LIMITS = {
  password: { attempts: 10, minutes: 15 },
  currentPassword: { attempts: 10, minutes: 15 },
  code: { attempts: 15, minutes: 60 },
  codeMail: { attempts: 5, minutes: 15 },
  // A whole site may share one address, and sign in on the same morning.
  address: { attempts: 6000, minutes: 15 },
};
type RateLimit = keyof typeof RATE_LIMITS;

const limiterOf = ({ db }: Context, limit: RateLimit) =>
  new RateLimiterPostgres({
    storeClient: db.dataSource,
    storeType: 'typeorm',
    tableName: 'allowances',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit,
    points: RATE_LIMITS[limit].attempts,
    duration: RATE_LIMITS[limit].minutes * 60,
  });

/** The table holds neither what people typed nor where they called from. */
const keyOf = ({ settings }: Context, holder: string) =>
  createHmac('sha256', settings.TOKEN_SECRET)
    .update(`allowance ${holder}`)
    .digest('base64url');

const tooManyAttempts = ({ msBeforeNext }: RateLimiterRes) =>
  tooMany('too_many_attempts', {
    count: Math.max(1, Math.ceil(msBeforeNext / MINUTE_MS)),
  });

/** `holder` is an email, with or without an account, or a network address. */
export async function spendAttempt(
  ctx: Context,
  limit: RateLimit,
  holder: string
): Promise<void> {
  try {
    await limiterOf(ctx, limit).consume(keyOf(ctx, holder));
  } catch (error) {
    throw error instanceof RateLimiterRes ? tooManyAttempts(error) : error;
  }
}

/** An attempt that one of its two limits refuses doesn't count for the other. */
export async function spendSignInAttempt(
  ctx: Context,
  limit: RateLimit,
  { email, address }: { email: string; address: string }
): Promise<void> {
  const spent = await limiterOf(ctx, 'address').get(keyOf(ctx, address));
  if (spent?.remainingPoints === 0) throw tooManyAttempts(spent);
  await spendAttempt(ctx, limit, email);
  await spendAttempt(ctx, 'address', address);
}

export function resetRateLimit(
  ctx: Context,
  limit: RateLimit,
  ...emails: string[]
) {
  const limiter = limiterOf(ctx, limit);
  const keys = emails.map(email => limiter.getKey(keyOf(ctx, email)));
  return ctx.db.delete(RateLimitEntity, { key: Any(keys) });
}

export async function deleteExpiredRateLimits({ db }: Context): Promise<void> {
  // The limiter reads the system's clock.
  await db.delete(RateLimitEntity, { expire: LessThan(Date.now()) });
}
