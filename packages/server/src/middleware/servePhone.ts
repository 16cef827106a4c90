// Answers a phone before it gives up, and lets no transaction commit after that.
// A scan, a position, a seen notice and a sign-out count even if late, so they
// are written outside `inTransaction`.

import type { Response } from 'express';
import { ANSWER_WITHIN_MS, COMMIT_WITHIN_MS } from '../db/pools';
import { unavailable } from '../lib/refusal';
import type { Context, PhoneCall } from '../services/context';

export function servePhone(
  ctx: Omit<Context, 'call'>,
  response: Response,
  serve: (ctx: Context) => Promise<void>
): Promise<void> {
  const commitBy = performance.now() + COMMIT_WITHIN_MS;
  const call: PhoneCall = {
    arrivedAt: ctx.clock.now(),
    receivedAt: new Date(),
    isAbandoned: () =>
      performance.now() > commitBy ||
      (response.destroyed && !response.writableEnded),
  };
  return new Promise((resolve, reject) => {
    const limit = setTimeout(() => reject(unavailable()), ANSWER_WITHIN_MS);
    serve({ call, ...ctx })
      .finally(() => clearTimeout(limit))
      .then(resolve, reject);
  });
}
