// Decides when each call may start, so that no crowd or loop holds up a bus.
// Scans, seat changes and drivers' writes start at once. Other calls go a few at
// a time, and leave them connections and the processor.

import { setTimeout as pause } from 'node:timers/promises';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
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
import { readJson } from './readJson';

/** A person's reads, and apart from those their writes, in each window. */
const CALLS_PER_WINDOW = 300;
const WINDOW_MS = 10 * SECOND_MS;
/** A loop that is refused at once would keep the processor busy with refusals. */
const REFUSE_AFTER_MS = 200;

// The phones' pool has ten connections.
const READS_AT_ONCE = 5;
// For each organisation, since an approval or an absence may wait for a locked trip.
const RIDERS_WRITES_AT_ONCE = 3;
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

/** Seat changes have a queue of their own. */
const RIDERS_URGENT_CALLS = new Set<Endpoint>([
  boardingApi.checkIn,
  ...Object.values(bookingsApi),
]);

export function createAdmission(callsPerWindow = CALLS_PER_WINDOW) {
  const asRead = pLimit(READS_AT_ONCE);
  const asSignIn = pLimit(SIGN_INS_AT_ONCE);
  const asSocket = pLimit(SOCKETS_AT_ONCE);
  const asRidersWrite = keyedQueue(RIDERS_WRITES_AT_ONCE);
  const asAdmin = keyedQueue(ADMIN_CALLS_AT_ONCE);
  const windows = new LRUCache<string, { calls: number; endsAt: number }>({
    max: 50_000,
  });

  function countCalls(key: string, calls: number, response: Response) {
    const now = performance.now();
    let window = windows.get(key);
    if (!window || window.endsAt <= now)
      windows.set(key, (window = { calls: 0, endsAt: now + WINDOW_MS }));
    window.calls += calls;
    if (window.calls <= callsPerWindow) return;
    const seconds = Math.ceil((window.endsAt - now) / SECOND_MS);
    response.setHeader('Retry-After', seconds);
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
    // A body that is still on its way, over a weak signal, must hold no place.
    const receiveBody = () =>
      endpoint.body && readJson(request, response).catch(() => undefined);
    if (endpoint.roles === 'public') {
      if (endpoint.method === 'get') return serve();
      await receiveBody();
      return (endpoint.path.endsWith('/login') ? asSignIn : asRead)(start);
    }

    const token = request.headers.authorization?.slice('Bearer '.length);
    const { id, orgId, role } = await readAccessToken(ctx, token ?? '');
    response.locals.userId = id;
    const reads = isRead(endpoint);
    const key = reads ? `${id} reads` : id;
    const inTurn = reads && ctx.call ? () => asRead(start) : start;
    if (role === 'admin') {
      await receiveBody();
      // A download lasts as long as its receiver likes, so it takes no place.
      return endpoint.download ? serve() : asAdmin(key, inTurn);
    }

    response.locals.countCalls = (calls: number) =>
      countCalls(key, calls, response);
    try {
      countCalls(key, 1, response);
      await receiveBody();
      await (reads || role === 'driver' || RIDERS_URGENT_CALLS.has(endpoint)
        ? inTurn()
        : asRidersWrite(orgId, start));
    } catch (error) {
      if (response.hasHeader('Retry-After')) await pause(REFUSE_AFTER_MS);
      throw error;
    }
  }

  return {
    admitCall,
    /** Each new socket leads to reads, so it waits behind those already here. */
    admitSocket: (check: () => Promise<void>) => asSocket(() => asRead(check)),
  };
}
