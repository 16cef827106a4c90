// Riders' seat changes wait here in the order that they arrived, and those of a
// kind go in together as one round. An organisation's riders then need one
// connection between them, or two in a rush, and a lone booking waits for nothing.
// A change whose trip or rider is locked steps aside into a line for that lock.

import { setImmediate as nextIteration } from 'node:timers/promises';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { HOUR_MS } from '@shiftline/shared/rules/time';
import pLimit from 'p-limit';
import { LessThan } from 'typeorm';
import { SeatCallEntity } from '../../db/entities/SeatCall';
import { memoize } from '../../lib/collections';
import { Refusal, unauthorised, unavailable } from '../../lib/refusal';
import {
  inTransaction,
  type Caller,
  type Context,
  type PhoneCall,
  type Tenant,
  type Tx,
} from '../context';
import { openRoundOrSkip, openRoundOrWait } from './bookingQueue.sql';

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
  rider: Caller;
  call: PhoneCall;
  resolve(booking: Booking): void;
  reject(error: unknown): void;
}

type Blocked = Waiting & { seat: string; waitsFor: string };

const MAX_ROUND_SIZE = 200;
/** With this many in line, a second round runs beside the first. */
const RUSH = 16;
const ANSWERS_AT_ONCE = 8;
/** How many connections one organisation's riders may keep waiting for locks. */
const MAX_WAITING_ROUNDS = 3;

type OpenRound = (tx: Tx, calls: string) => ReturnType<typeof openRoundOrSkip>;

/**
 * The first in line, and others of its kind that overtake no call of their rider
 * or for their trip, whether that is in line or under way.
 */
function takeRound(queue: Waiting[], underWay: Waiting[] = []): Waiting[] {
  const round: Waiting[] = [];
  const mustWait = new Set(underWay.map(({ rider }) => rider.id));
  const busyTrips = new Set(underWay.map(({ input }) => input.tripId));
  for (const waiting of queue.splice(0)) {
    const { kind, rider, input } = waiting;
    const joins =
      kind === (round[0] ?? waiting).kind &&
      round.length < MAX_ROUND_SIZE &&
      !mustWait.has(rider.id) &&
      !(input.tripId && busyTrips.has(input.tripId));
    (joins ? round : queue).push(waiting);
    if (!joins) busyTrips.add(input.tripId);
    // A change to a booking starts from what the one before has left.
    if (!joins || input.bookingId) mustWait.add(rider.id);
  }
  return round;
}

/** A few at a time, so that the database works on the next round meanwhile. */
async function answerAll(round: Waiting[], answers: (Booking | Refusal)[]) {
  for (const [index, answer] of answers.entries()) {
    if (answer instanceof Refusal) round[index]?.reject(answer);
    else round[index]?.resolve(answer);
    if (index % ANSWERS_AT_ONCE === 0) await nextIteration();
  }
}

/** Answers the calls, apart from those that must wait, which it returns. */
async function runRound(
  ctx: Context,
  tenant: Tenant,
  waiting: Waiting[],
  open: OpenRound
): Promise<Blocked[]> {
  const round: Waiting[] = [];
  for (const one of waiting)
    if (one.call.isAbandoned()) one.reject(unavailable());
    else round.push(one);
  const [first] = round;
  if (!first) return [];

  const isAbandoned = () => round.some(({ call }) => call.isAbandoned());
  const calls = round.map(
    ({ input: { tripId, bookingId }, rider, call }, index) => ({
      index,
      riderId: rider.id,
      role: rider.role,
      signInId: rider.signInId,
      tripId,
      bookingId,
      receivedAt: call.receivedAt,
    })
  );
  const applyRound = async (tx: Tx) => {
    const hindered = await open(tx, JSON.stringify(calls));
    const blocked: Blocked[] = [];
    const going: Waiting[] = [];
    const changes: SeatChange<SeatInput>[] = [];
    for (const [index, one] of round.entries()) {
      const hindrance = hindered.find(other => other.index === index);
      if (hindrance?.isSignedIn === false) {
        one.reject(unauthorised('signed_out'));
        continue;
      }
      if (hindrance?.waitsFor) {
        const { seat, waitsFor } = hindrance;
        blocked.push({ ...one, seat, waitsFor });
        continue;
      }
      going.push(one);
      changes.push({
        riderId: one.rider.id,
        arrivedAt: one.call.arrivedAt,
        isSuperseded: hindrance !== undefined,
        ...one.input,
      });
    }
    const answers =
      going.length > 0 ? await first.kind.apply(tx, tenant, changes) : [];
    return { blocked, going, answers };
  };

  try {
    const { blocked, going, answers } = await inTransaction(
      { ...ctx, call: { ...first.call, isAbandoned } },
      applyRound
    );
    void answerAll(going, answers);
    return blocked;
  } catch (error) {
    // One abandoned call rolls back its round, so the others run without it.
    if (isAbandoned()) return runRound(ctx, tenant, round, open);
    for (const { reject } of round) reject(error);
    return [];
  }
}

function createQueue(tenant: Tenant) {
  const mainLine: Waiting[] = [];
  const lockLines = new Map<string, Waiting[]>();
  /** Later calls about a seat follow the first into its line, to stay in order. */
  const seatLines = new Map<string, Waiting[]>();
  const withConnection = pLimit(MAX_WAITING_ROUNDS);
  const rounds = new Set<Waiting[]>();

  const skipLocked: OpenRound = ({ db }, calls) =>
    openRoundOrSkip(db, {
      ...tenant,
      calls,
      waitingSeats: [...seatLines.keys()],
      lockedIds: [...lockLines.keys()],
    });
  const waitForLocks: OpenRound = ({ db }, calls) =>
    openRoundOrWait(db, {
      ...tenant,
      calls,
      waitingSeats: [],
      lockedIds: [],
    });

  async function stepAside(ctx: Context, waiting: Blocked) {
    const { seat, waitsFor } = waiting;
    const running = seatLines.get(seat) ?? lockLines.get(waitsFor);
    const line = running ?? [];
    line.push(waiting);
    seatLines.set(seat, line);
    if (running) return;

    lockLines.set(waitsFor, line);
    while (line.length > 0)
      await withConnection(() =>
        runRound(ctx, tenant, takeRound(line), waitForLocks)
      );
    lockLines.delete(waitsFor);
    for (const [key, other] of seatLines)
      if (other === line) seatLines.delete(key);
  }

  return async function join(ctx: Context, waiting: Waiting) {
    mainLine.push(waiting);
    while (rounds.size < (mainLine.length < RUSH ? 1 : 2)) {
      const round = takeRound(mainLine, [...rounds].flat());
      if (round.length === 0) return;
      rounds.add(round);
      for (const blocked of await runRound(ctx, tenant, round, skipLocked))
        void stepAside(ctx, blocked);
      rounds.delete(round);
    }
  };
}

const queuesOf = memoize((_pool: Context['db']) =>
  memoize((orgId: string) => createQueue({ orgId }))
);

export function queueSeatChange<Input extends SeatInput>(
  ctx: Context,
  rider: Caller,
  kind: SeatChangeKind<Input>,
  input: Input
): Promise<Booking> {
  const join = queuesOf(ctx.db)(rider.orgId);
  const call = ctx.call ?? {
    arrivedAt: ctx.clock.now(),
    receivedAt: new Date(),
    isAbandoned: () => false,
  };
  return new Promise((resolve, reject) => {
    void join(ctx, { kind, input, rider, call, resolve, reject });
  });
}

/** No call lasts long enough to be superseded by one of these. */
export const forgetOldSeatCalls = ({ db }: Context) =>
  db.delete(SeatCallEntity, {
    receivedAt: LessThan(new Date(Date.now() - HOUR_MS)),
  });
