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
import { memoize } from '../lib/collections';
import { keyedQueue } from '../lib/keyedQueue';
import { unavailable } from '../lib/refusal';
import type { Facts } from './facts';

export interface Caller {
  id: string;
  orgId: string;
  role: Role;
  signInId?: string;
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
  html?: string;
}

export interface Mailer {
  /** Tells the servers' mailers apart, since only one may be connected at a time. */
  id?: string;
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

export interface PhoneCall {
  /** Cut-offs go by this, however long the call then has to wait. */
  arrivedAt: Date;
  /** The same on the system's clock, which orders calls across servers. */
  receivedAt: Date;
  /** The phone has hung up or is about to, so nothing more may commit. */
  isAbandoned(): boolean;
}

export interface Context {
  db: EntityManager;
  /** The few connections that bulk work shares. See `asBulk`. */
  bulkDb: EntityManager;
  call?: PhoneCall;
  /** Unlike `call`, it stays set for the bulk work that a call starts. */
  isPhonesThread?: true;
  /** Transactions with one key run in order, and wait without a connection. */
  queueKey?: string;
  clock: Clock;
  mailer: Mailer;
  publish: Publish;
  settings: Settings;
  log: Logger;
  factHandlers: FactHandlers;
}

/** For long work: previews, exports and the steps of services/bulk. */
export const asBulk = (ctx: Context, queueKey?: string): Context => ({
  ...ctx,
  db: ctx.bulkDb,
  call: undefined,
  queueKey,
});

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
  /** Runs those knock-on effects now. */
  handleFacts(): Promise<void>;
  /** `inTransaction` waits for this too, but without its connection and turn. */
  afterCommit(work: (ctx: Context) => Promise<unknown>): void;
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
    await handle(kind);
  }
  for (const kind in tx.factHandlers) await handle(kind as keyof Facts);
  if (Object.values(recorded).some(Boolean))
    throw new Error('A handler recorded a fact that stands above it');
}

/** Events that only say "read again" go out once, to everyone they named. */
export function collectEvents() {
  const events = new Map<
    unknown,
    { event: Parameters<Publish>; userIds: Set<string> }
  >();
  const publish: Publish = (...event) => {
    const [{ userIds = [], adminsOf }, name] = event;
    const key = name.endsWith(':changed') ? name : event;
    const merged = events.get(key) ?? { event, userIds: new Set<string>() };
    events.set(key, merged);
    if (adminsOf) merged.event = event;
    for (const id of userIds) merged.userIds.add(id);
  };
  function sendWith(send: Publish) {
    for (const {
      event: [audience, name, data],
      userIds,
    } of events.values())
      send({ ...audience, userIds: [...userIds] }, name, data);
  }
  return { publish, sendWith };
}

async function runTransaction<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>
) {
  const { publish, sendWith } = collectEvents();
  const factsByOrg = new Map<string, Recorded>();
  const followUps: Parameters<Tx['afterCommit']>[0][] = [];
  const record: Tx['record'] = ({ orgId }, kind, facts) => {
    if (facts.length === 0) return;
    const recorded = factsByOrg.get(orgId) ?? {};
    const all = [...(recorded[kind] ?? []), ...facts];
    factsByOrg.set(orgId, Object.assign(recorded, { [kind]: all }));
  };

  const result = await ctx.db.transaction(async db => {
    const tx: Tx = {
      ...ctx,
      db,
      queueKey: undefined,
      publish,
      record,
      afterCommit: followUp => void followUps.push(followUp),
      async handleFacts() {
        for (const [orgId, recorded] of factsByOrg)
          await handleFacts(tx, { orgId }, recorded);
      },
    };
    const outcome = await work(tx);
    await tx.handleFacts();
    if (ctx.call?.isAbandoned()) throw unavailable();
    return outcome;
  });
  sendWith(ctx.publish);
  return { result, followUps };
}

const queueOf = memoize((_pool: EntityManager) => keyedQueue());

export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> {
  const run = () => retryDeadlocks(() => runTransaction(ctx, work));
  const { result, followUps } = await (ctx.queueKey
    ? queueOf(ctx.db)(ctx.queueKey, run)
    : run());
  for (const followUp of followUps) await followUp(ctx);
  return result;
}
