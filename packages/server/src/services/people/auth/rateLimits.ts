// Limits on sign-in attempts, counted in PostgreSQL for all servers together.

import { createHmac } from 'node:crypto';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { LessThan } from 'typeorm';
import { RateLimitEntity } from '../../../db/entities/RateLimit';
import { tooMany } from '../../../lib/refusal';
import type { Context } from '../../context';

// Passwords and codes are counted apart, so that someone who has forgotten
// their password, or whose password is being guessed, still gets in by code.
const RATE_LIMITS = {
  password: { attempts: 10, minutes: 15 },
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

/** `holder` is an email, with or without an account, or a network address. */
export async function spendAttempt(
  ctx: Context,
  limit: RateLimit,
  holder: string
): Promise<void> {
  try {
    await limiterOf(ctx, limit).consume(keyOf(ctx, holder));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw tooMany('too_many_attempts', {
      count: Math.max(1, Math.ceil(error.msBeforeNext / MINUTE_MS)),
    });
  }
}

export const resetRateLimit = (
  ctx: Context,
  limit: RateLimit,
  holder: string
) => limiterOf(ctx, limit).delete(keyOf(ctx, holder));

export async function deleteExpiredRateLimits({ db }: Context): Promise<void> {
  // The limiter reads the system's clock.
  await db.delete(RateLimitEntity, { expire: LessThan(Date.now()) });
}
