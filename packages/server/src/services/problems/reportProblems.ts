// Takes drivers' and riders' reports, and lets them be taken back.

import { randomUUID } from 'node:crypto';
import {
  driverProblemKindSchema,
  type NewProblem,
  type ProblemWithdrawal,
} from '@shiftline/shared/contracts/problems';
import { addMinutes, millis } from '@shiftline/shared/rules/time';
import {
  AUTO_CLOSE_AFTER_MIN,
  isTripOver,
} from '@shiftline/shared/rules/trips';
import { BookingEntity } from '../../db/entities/Booking';
import { ProblemEntity } from '../../db/entities/Problem';
import { conflict, forbidden } from '../../lib/refusal';
import { lockTrip } from '../bookings/lockTrips';
import { type Caller, type Tx } from '../context';
import { requireCrew } from '../tracking/tripGuards';
import { transactional } from '../transactional';
import { mailProblem } from './dutyMail';
import { readOwnProblems, toProblem } from './readProblems';
import { openTripProblem, takeBackTripProblem } from './tripProblems';

const MAX_REPORTS_PER_TRIP = 20;

/** The trip's lock also makes two copies of one call take turns. */
async function lockOwnProblems(tx: Tx, caller: Caller, tripId: string) {
  const trip = await lockTrip(tx, caller, tripId);
  const own = await readOwnProblems(tx, caller, tripId);
  if (caller.role === 'driver') requireCrew(caller, trip);
  else if (
    own.length === 0 &&
    !(await tx.db.existsBy(BookingEntity, { tripId, riderId: caller.id }))
  )
    throw forbidden('not_booked.report');
  return { trip, own };
}

/** A rider's report reaches the admins and nobody else. */
export const publishToReporter = (
  tx: Tx,
  { orgId, reporterId }: ProblemEntity
) =>
  tx.publish({ userIds: [reporterId], adminsOf: orgId }, 'trips:changed', null);

export const reportProblem = transactional(
  async (tx, caller, tripId: string, { kind, at, ...said }: NewProblem) => {
    const { trip, own } = await lockOwnProblems(tx, caller, tripId);
    const { data: driversKind } = driverProblemKindSchema.safeParse(kind);
    if ((caller.role === 'driver') !== Boolean(driversKind))
      throw forbidden(driversKind ? 'forbidden' : 'not_booked.report');

    const minutes = (kind === 'delayed' && said.minutes) || null;
    const note = said.note || null;
    const same = own.find(
      earlier =>
        earlier.kind === kind &&
        earlier.minutes === minutes &&
        earlier.note === note &&
        (earlier.status === 'open' ||
          (at && earlier.tappedAt?.getTime() === millis(at)))
    );
    if (same) return toProblem(same);

    const now = tx.clock.now();
    if (driversKind && isTripOver(trip, now)) throw conflict('trip_over.over');
    if (own.length >= MAX_REPORTS_PER_TRIP)
      throw conflict('too_many_reports', { limit: MAX_REPORTS_PER_TRIP });

    const tappedAt = at ? new Date(at) : null;
    const isBelievable =
      tappedAt &&
      tappedAt < now &&
      tappedAt > addMinutes(now, -AUTO_CLOSE_AFTER_MIN);
    const problem: ProblemEntity = {
      id: randomUUID(),
      orgId: caller.orgId,
      tripId,
      reporterId: caller.id,
      kind,
      minutes,
      note,
      tappedAt,
      reportedAt: isBelievable ? tappedAt : now,
      status: 'open',
      answer: null,
      answeredAt: null,
      answeredById: null,
    };
    await tx.db.insert(ProblemEntity, problem);
    if (driversKind)
      await openTripProblem(tx, trip, { ...problem, kind: driversKind });
    if (kind === 'safety') await mailProblem(tx, trip, 'safety', problem);
    publishToReporter(tx, problem);
    return toProblem(problem);
  }
);

export const withdrawProblem = transactional(
  async (tx, caller, tripId: string, { kind, at }: ProblemWithdrawal) => {
    const { trip, own } = await lockOwnProblems(tx, caller, tripId);
    // A repeated call mustn't take back a report that was made after it.
    const meant = own.filter(
      problem =>
        problem.kind === kind &&
        problem.status === 'open' &&
        !(at && millis(problem.tappedAt ?? problem.reportedAt) > millis(at))
    );
    for (const problem of meant) {
      await tx.db.update(ProblemEntity, problem.id, { status: 'withdrawn' });
      if (caller.role === 'driver') await takeBackTripProblem(tx, trip);
      if (kind === 'broken_down' || kind === 'safety')
        await mailProblem(tx, trip, `${kind}_withdrawn`, {
          note: null,
          reportedAt: tx.clock.now(),
        });
      publishToReporter(tx, problem);
    }
  }
);
