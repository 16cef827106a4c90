// Decides when each call may start, so that no crowd or loop holds up a bus.
// Writes, such as scans, positions and bookings, start at once. Reads and
// sign-ins go a few at a time, and leave them connections and the processor.

import { setTimeout as pause } from 'node:timers/promises';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { readsApi } from '@shiftline/shared/contracts/reads';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { keyedQueue } from '../lib/keyedQueue';
import { tooMany, unavailable } from '../lib/refusal';
import type { Context } from '../services/context';
import { readAccessToken } from '../services/people/auth/accessTokens';

/** A person's reads, and apart from those their writes, in each window. */
const CALLS_PER_WINDOW = 300;
const WINDOW_MS = 10 * SECOND_MS;
/** A loop that is refused at once would keep the processor busy with refusals. */
const REFUSE_AFTER_MS = 200;

// The phones' pool has ten connections.
const READS_AT_ONCE = 5;
// Node hashes passwords on four threads, and checks new tokens on the same ones.
const SIGN_INS_AT_ONCE = 3;
const SOCKETS_AT_ONCE = 2;
// The office has seven connections, and a paged list takes two.
const ADMIN_CALLS_AT_ONCE = 3;

export type Admission = ReturnType<typeof createAdmission>;

const isRead = (endpoint: Endpoint) =>
  endpoint === readsApi.many ||
  // Scans fail once the driver's code has expired.
  (endpoint.method === 'get' && endpoint !== boardingApi.qr);

export function createAdmission(callsPerWindow = CALLS_PER_WINDOW) {
  const asRead = pLimit(READS_AT_ONCE);
  const asSignIn = pLimit(SIGN_INS_AT_ONCE);
  const asSocket = pLimit(SOCKETS_AT_ONCE);
  const asAdmin = keyedQueue(ADMIN_CALLS_AT_ONCE);
  const windows = new LRUCache<string, { calls: number; endsAt: number }>({
    max: 50_000,
  });

  async function countCalls(key: string, calls: number, response: Response) {
    const now = performance.now();
    let window = windows.get(key);
    if (!window || window.endsAt <= now)
      windows.set(key, (window = { calls: 0, endsAt: now + WINDOW_MS }));
    window.calls += calls;
    if (window.calls <= callsPerWindow) return;
    const seconds = Math.ceil((window.endsAt - now) / SECOND_MS);
    response.setHeader('Retry-After', seconds);
    await pause(REFUSE_AFTER_MS);
    throw tooMany('too_many_calls');
  }

  async function admitCall(
    ctx: Context,
    endpoint: Endpoint,
    request: Request,
    response: Response,
    serve: () => Promise<void>
  ) {
    const start = () =>
      ctx.call?.isAbandoned() ? Promise.reject(unavailable()) : serve();
    if (endpoint.roles === 'public') {
      if (endpoint.method === 'get') return serve();
      return (endpoint.path.endsWith('/login') ? asSignIn : asRead)(start);
    }

    const token = request.headers.authorization?.slice('Bearer '.length);
    const { id, role } = await readAccessToken(ctx, token ?? '');
    response.locals.userId = id;
    const reads = isRead(endpoint);
    const key = reads ? `${id} reads` : id;
    const inTurn = reads && ctx.call ? () => asRead(start) : start;
    // A download lasts as long as its receiver likes, so it takes no place.
    if (role === 'admin')
      return endpoint.download ? serve() : asAdmin(key, inTurn);

    await countCalls(key, 1, response);
    response.locals.countCalls = (calls: number) =>
      countCalls(key, calls, response);
    return inTurn();
  }

  return {
    admitCall,
    /** Each new socket leads to reads, so it waits behind those already here. */
    admitSocket: (check: () => Promise<void>) => asSocket(() => asRead(check)),
  };
}
