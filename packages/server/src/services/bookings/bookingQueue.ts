// Riders' seat changes wait here in the order that they arrived, and those of a
// kind go in together as one round. An organisation's riders then need one
// connection between them, and a lone booking waits for nothing.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { HOUR_MS } from '@shiftline/shared/rules/time';
import { LessThan } from 'typeorm';
import { SeatCallEntity } from '../../db/entities/SeatCall';
import { Refusal, unavailable } from '../../lib/refusal';
import {
  inTransaction,
  type Caller,
  type Context,
  type PhoneCall,
  type Tenant,
  type Tx,
} from '../context';
import { recordSeatCalls } from './bookingQueue.sql';

/** It names the trip of a new seat, or the booking to change. */
interface SeatInput {
  tripId?: string;
  bookingId?: string;
}

export type SeatChange<Input> = Input & {
  riderId: string;
  arrivedAt: Date;
  /** Another server has answered a later call about this seat. */
  isSuperseded: boolean;
};

export interface SeatChangeKind<Input extends SeatInput = SeatInput> {
  /** One answer for each change, in order. */
  apply(
    tx: Tx,
    tenant: Tenant,
    changes: SeatChange<Input>[]
  ): Promise<(Booking | Refusal)[]>;
}

interface Waiting {
  kind: SeatChangeKind;
  input: SeatInput;
  riderId: string;
  call: PhoneCall;
  resolve(booking: Booking): void;
  reject(error: unknown): void;
}

const MAX_ROUND_SIZE = 200;

const queuesByPool = new WeakMap<Context['db'], Map<string, Waiting[]>>();

/** The first in line, and others of its kind that overtake none of their rider's. */
function takeRound(queue: Waiting[]): Waiting[] {
  const round: Waiting[] = [];
  const mustWait = new Set<string>();
  for (const waiting of queue.splice(0)) {
    const { kind, riderId, input } = waiting;
    const joins =
      kind === (round[0] ?? waiting).kind &&
      round.length < MAX_ROUND_SIZE &&
      !mustWait.has(riderId);
    (joins ? round : queue).push(waiting);
    // A change to a booking starts from what the one before has left.
    if (!joins || input.bookingId) mustWait.add(riderId);
  }
  return round;
}

async function runRound(
  ctx: Context,
  tenant: Tenant,
  waiting: Waiting[]
): Promise<void> {
  const round: Waiting[] = [];
  for (const one of waiting)
    if (one.call.isAbandoned()) one.reject(unavailable());
    else round.push(one);
  const [first] = round;
  if (!first) return;

  const isAbandoned = () => round.some(({ call }) => call.isAbandoned());
  const calls = round.map(
    ({ input: { tripId, bookingId }, riderId, call }, index) => ({
      index,
      riderId,
      tripId,
      bookingId,
      receivedAt: call.receivedAt,
    })
  );
  try {
    const answers = await inTransaction(
      { ...ctx, call: { ...first.call, isAbandoned } },
      async tx => {
        const superseded = await recordSeatCalls(tx.db, {
          ...tenant,
          calls: JSON.stringify(calls),
        });
        const changes = round.map(({ input, riderId, call }, index) => ({
          ...input,
          riderId,
          arrivedAt: call.arrivedAt,
          isSuperseded: superseded.some(other => other.index === index),
        }));
        return first.kind.apply(tx, tenant, changes);
      }
    );
    answers.forEach((answer, index) =>
      answer instanceof Refusal
        ? round[index]?.reject(answer)
        : round[index]?.resolve(answer)
    );
  } catch (error) {
    // One abandoned call rolls back its round, so the others run without it.
    if (isAbandoned()) return runRound(ctx, tenant, round);
    for (const { reject } of round) reject(error);
  }
}

export function queueSeatChange<Input extends SeatInput>(
  ctx: Context,
  { id: riderId, orgId }: Caller,
  kind: SeatChangeKind<Input>,
  input: Input
): Promise<Booking> {
  const queues = queuesByPool.get(ctx.db) ?? new Map<string, Waiting[]>();
  queuesByPool.set(ctx.db, queues);
  const call = ctx.call ?? {
    arrivedAt: ctx.clock.now(),
    receivedAt: new Date(),
    isAbandoned: () => false,
  };

  async function drain(queue: Waiting[]) {
    queues.set(orgId, queue);
    while (queue.length > 0) await runRound(ctx, { orgId }, takeRound(queue));
    queues.delete(orgId);
  }

  return new Promise((resolve, reject) => {
    const waiting = { kind, input, riderId, call, resolve, reject };
    const queue = queues.get(orgId);
    if (queue) queue.push(waiting);
    else void drain([waiting]);
  });
}

/** No call lasts long enough to be superseded by one of these. */
export const forgetOldSeatCalls = ({ db }: Context) =>
  db.delete(SeatCallEntity, {
    receivedAt: LessThan(new Date(Date.now() - HOUR_MS)),
  });
