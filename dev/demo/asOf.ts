// A context with its clock set back, so that services can write past records.

import { DAY_MS, type Time } from '@shiftline/shared/rules/time';
import type { Context } from '../../packages/server/src/services/context';

export const asOf = (ctx: Context, time: Time): Context => ({
  ...ctx,
  clock: { now: () => new Date(time) },
});

export const daysAgo = (ctx: Context, days: number): Context =>
  asOf(ctx, ctx.clock.now().getTime() - days * DAY_MS);
