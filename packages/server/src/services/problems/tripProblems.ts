// The driver's open report, which a trip shows to its riders: how it begins,
// and each way that it ends. The trip has to be locked.

import type {
  DriverProblemKind,
  TripProblem,
} from '@shiftline/shared/contracts/problems';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { isTripOver } from '@shiftline/shared/rules/trips';
import type { ProblemEntity } from '../../db/entities/Problem';
import type { TripEntity } from '../../db/entities/Trip';
import type { Handler, Tenant, Tx } from '../context';
import { progressOf, publishStatus } from '../tracking/readProgress';
import { readTrackedTrip, type TrackedTrip } from '../tracking/trackedTrips';
import { mailProblem } from './dutyMail';
import { notifyOfProblem } from './problemNotices';
import { selectWaitingSeats, updateTripProblem } from './problems.sql';

/** Closes any other report of the driver's. */
async function setTripProblem(
  tx: Tx,
  tenant: Tenant,
  tripId: string,
  open?: { id: string; shown: TripProblem }
) {
  await updateTripProblem(tx.db, {
    tripId,
    openId: open?.id,
    shown: open?.shown,
  });
  const tracked = await readTrackedTrip(tx, tenant, tripId);
  publishStatus(tx, tracked);
  return tracked;
}

async function notifyWaitingRiders(
  tx: Tx,
  trip: TripEntity,
  tracked: TrackedTrip,
  news: TripProblem & { withdrawn: boolean }
) {
  const now = tx.clock.now();
  // The report on a trip that never started may be closed days later.
  if (isTripOver(trip, now)) return;
  const { stops } = progressOf(tracked, now);
  const seats = await selectWaitingSeats(tx.db, {
    tripId: trip.id,
    stopIds: stops.filter(stop => !stop.passed).map(stop => stop.stopId),
  });
  await notifyOfProblem(
    tx,
    { ...trip, timezone: tracked.timezone },
    seats.map(seat => ({ userId: seat.riderId, seat })),
    facts => ({ problem: { ...facts, ...news } })
  );
}

export async function openTripProblem(
  tx: Tx,
  trip: TripEntity,
  problem: ProblemEntity & { kind: DriverProblemKind }
): Promise<void> {
  const { id, kind, minutes } = problem;
  const shown = { kind, minutes, reportedAt: problem.reportedAt.toISOString() };
  const tracked = await setTripProblem(tx, trip, trip.id, { id, shown });
  // Only its note is new, which riders don't see.
  if (trip.problem?.kind === kind && trip.problem.minutes === minutes) return;

  await notifyWaitingRiders(tx, trip, tracked, { ...shown, withdrawn: false });
  if (kind === 'broken_down') await mailProblem(tx, trip, kind, problem);
  else if (isBrokenDown(trip))
    await mailProblem(tx, trip, 'broken_down_withdrawn', problem);
}

export async function takeBackTripProblem(tx: Tx, trip: TripEntity) {
  if (!trip.problem) return;
  const tracked = await setTripProblem(tx, trip, trip.id);
  await notifyWaitingRiders(tx, trip, tracked, {
    ...trip.problem,
    withdrawn: true,
  });
}

export async function closeProblemsOfTrips(
  tx: Tx,
  tenant: Tenant,
  trips: readonly { id: string; problem: TripProblem | null }[]
): Promise<void> {
  for (const { id, problem } of trips)
    if (problem) await setTripProblem(tx, tenant, id);
}

/** On the road, a breakdown lasts until the relief has taken over. */
export const closeProblemsOfChangedTrips: Handler<'tripsChanged'> = (
  tx,
  tenant,
  changes
) => {
  const mended = changes.filter(({ before, after }) => {
    const hasNewDriver = before.driverId !== after.driverId;
    const hasNewBus = before.vehicleId !== after.vehicleId;
    if (!isBrokenDown(after))
      return hasNewDriver || before.departAt !== after.departAt;
    return hasNewBus && after.status !== 'started';
  });
  return closeProblemsOfTrips(
    tx,
    tenant,
    mended.map(({ after }) => after)
  );
};

/** A driver who only changes phones is still broken down. */
export const closeBreakdownsOfStartedTrips: Handler<'tripsStarted'> = (
  tx,
  tenant,
  trips
) =>
  closeProblemsOfTrips(
    tx,
    tenant,
    trips.filter(
      trip =>
        isBrokenDown(trip) &&
        (trip.status === 'scheduled' || trip.awaitsTakeOver)
    )
  );
