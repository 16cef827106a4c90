// What every service is handed, and how a workflow opens its transaction.

import type { Instant, Role } from '@shiftline/shared/contracts/fields';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';
import type { Settings } from '../config/settings';
import { isDeadlock } from '../db/errors';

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
}

/** A context inside a transaction. What it publishes waits for the commit. */
export interface Tx extends Context {
  inTransaction: true;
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
export async function retryDeadlocks<Result>(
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

export const inTransaction = <Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>
): Promise<Result> =>
  retryDeadlocks(async () => {
    const events: Parameters<Publish>[] = [];
    const publish: Publish = (...event) => void events.push(event);
    const result = await ctx.db.transaction(db =>
      work({ ...ctx, db, publish, inTransaction: true })
    );
    for (const event of events) ctx.publish(...event);
    return result;
  });
