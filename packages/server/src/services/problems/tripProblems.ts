// The driver's open report, which a trip shows to its riders: how it begins,
// and each way that it ends. The trip has to be locked.

import {
  driverProblemKindSchema,
  type DriverProblemKind,
  type TripProblem,
} from '@shiftline/shared/contracts/problems';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { In, Not } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { ProblemEntity } from '../../db/entities/Problem';
import { TripEntity } from '../../db/entities/Trip';
import { TripTrackEntity } from '../../db/entities/TripTrack';
import type { Handler, Tenant, Tx } from '../context';
import { progressOf, publishStatus } from '../tracking/readProgress';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { mailProblem } from './dutyMail';
import { notifyOfProblem } from './problemNotices';

/** Closes any other report of the driver's, and returns the trip's progress. */
async function setTripProblem(
  tx: Tx,
  tenant: Tenant,
  tripId: string,
  open?: { id: string; shown: TripProblem }
) {
  await tx.db.update(
    ProblemEntity,
    {
      tripId,
      status: 'open',
      kind: In(driverProblemKindSchema.options),
      ...(open && { id: Not(open.id) }),
    },
    { status: 'closed' }
  );
  await tx.db.update(TripEntity, tripId, { problem: open?.shown ?? null });

  // A position in flight then reads the trip again, and can't undo this news.
  await tx.db.increment(TripTrackEntity, { tripId }, 'revision', 1);

  const tracked = await readTrackedTrip(tx, tenant, tripId);
  publishStatus(tx, tracked);
  return progressOf(tracked, tx.clock.now());
}

async function notifyWaitingRiders(
  tx: Tx,
  trip: TripEntity,
  { stops }: ReturnType<typeof progressOf>,
  news: TripProblem & { withdrawn: boolean }
) {
  const ahead = stops.filter(stop => !stop.passed).map(stop => stop.stopId);
  const seats = await tx.db.findBy(BookingEntity, {
    tripId: trip.id,
    status: 'booked',
    stopId: In(ahead),
  });
  await notifyOfProblem(
    tx,
    trip,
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
  const progress = await setTripProblem(tx, trip, trip.id, { id, shown });
  // Only its note is new, which riders don't see.
  if (trip.problem?.kind === kind && trip.problem.minutes === minutes) return;

  await notifyWaitingRiders(tx, trip, progress, { ...shown, withdrawn: false });
  if (kind === 'broken_down') await mailProblem(tx, trip, kind, problem);
  else if (isBrokenDown(trip))
    await mailProblem(tx, trip, 'broken_down_withdrawn', problem);
}

export async function takeBackTripProblem(tx: Tx, trip: TripEntity) {
  if (!trip.problem) return;
  const progress = await setTripProblem(tx, trip, trip.id);
  await notifyWaitingRiders(tx, trip, progress, {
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

/** On the road, a breakdown lasts until the relief driver has taken over. */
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
    return hasNewBus && !(hasNewDriver && after.status === 'started');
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
