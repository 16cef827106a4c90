// What every service is handed, and how it opens a transaction.

import type { Instant, Role } from '@shiftline/shared/contracts/fields';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';
import type { Settings } from '../config/settings';
import { isDeadlock } from '../db/errors';
import type { Facts } from './facts';

export interface Caller {
  id: string;
  orgId: string;
  role: Role;
}

/** Enough to scope a query. A job has this, though it has no caller. */
export type Tenant = Pick<Caller, 'orgId'>;

interface Clock {
  now(): Date;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface Audience {
  userIds?: readonly string[];
  /** The id of the organisation whose admins hear it. */
  adminsOf?: string;
}

export type Publish = <Name extends LiveEventName>(
  audience: Audience,
  name: Name,
  data: Sendable<LiveEvents[Name]>
) => void;

export interface Context {
  db: EntityManager;
  clock: Clock;
  mailer: Mailer;
  publish: Publish;
  settings: Settings;
  log: Logger;
  factHandlers: FactHandlers;
}

export type Handler<Kind extends keyof Facts> = (
  tx: Tx,
  tenant: Tenant,
  facts: readonly Facts[Kind][]
) => unknown;

export type FactHandlers = { [Kind in keyof Facts]: Handler<Kind>[] };

/** A context inside a transaction. What it publishes waits for the commit. */
export interface Tx extends Context {
  /** Notes what has changed. Its knock-on effects follow before the commit. */
  record<Kind extends keyof Facts>(
    tenant: Tenant,
    kind: Kind,
    facts: readonly Facts[Kind][]
  ): void;
}

/** A contract's type before JSON has turned its Dates into text. */
export type Sendable<T> = T extends string
  ? 'isInstant' extends keyof T
    ? Instant | Date
    : T
  : T extends object
    ? { [Key in keyof T]: Sendable<T[Key]> }
    : T;

const MAX_ATTEMPTS = 3;

/**
 * Locks are taken in one order: the organisation, users, requests, trips by id,
 * then bookings. Should two writers still deadlock, the loser runs again.
 */
async function retryDeadlocks<Result>(
  work: () => Promise<Result>
): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

type Recorded = { [Kind in keyof Facts]?: Facts[Kind][] };

async function handleFacts(tx: Tx, tenant: Tenant, recorded: Recorded) {
  async function handle<Kind extends keyof Facts>(kind: Kind) {
    const facts = recorded[kind];
    if (!facts) return;
    recorded[kind] = undefined;
    for (const handler of tx.factHandlers[kind])
      await handler(tx, tenant, facts);
  }
  for (const kind in tx.factHandlers) await handle(kind as keyof Facts);
  if (Object.values(recorded).some(Boolean))
    throw new Error('A handler recorded a fact that stands above it');
}

/** Events that only say "read again" go out once, to everyone they named. */
function mergeEvents(events: Parameters<Publish>[]): Parameters<Publish>[] {
  const merged = new Map<unknown, Parameters<Publish>>();
  for (const event of events) {
    const [audience, name, data] = event;
    const key = name.endsWith(':changed') ? name : event;
    const earlier = merged.get(key)?.[0];
    const userIds = [
      ...new Set([earlier?.userIds ?? [], audience.userIds ?? []].flat()),
    ];
    merged.set(key, [{ ...earlier, ...audience, userIds }, name, data]);
  }
  return [...merged.values()];
}

export const inTransaction = <Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> =>
  retryDeadlocks(async () => {
    const events: Parameters<Publish>[] = [];
    const factsByOrg = new Map<string, Recorded>();
    const publish: Publish = (...event) => void events.push(event);
    const record: Tx['record'] = ({ orgId }, kind, facts) => {
      if (facts.length === 0) return;
      const recorded = factsByOrg.get(orgId) ?? {};
      factsByOrg.set(
        orgId,
        Object.assign(recorded, {
          [kind]: [...(recorded[kind] ?? []), ...facts],
        })
      );
    };

    const result = await ctx.db.transaction(async db => {
      const tx = { ...ctx, db, publish, record };
      const outcome = await work(tx);
      for (const [orgId, recorded] of factsByOrg)
        await handleFacts(tx, { orgId }, recorded);
      return outcome;
    });
    for (const event of mergeEvents(events)) ctx.publish(...event);
    return result;
  });
