// Starts a trip, or takes over one that is running.

import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  canBecome,
  hasReached,
  START_OPENS_MIN,
  startOpensAt,
} from '@shiftline/shared/rules/trips';
import { TripEntity } from '../../db/entities/Trip';
import { violates } from '../../db/errors';
import { conflict } from '../../lib/refusal';
import { lockTrip } from '../bookings/lockTrips';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { publishStatus } from '../tracking/readProgress';
import { isTheBus, shareFrom } from '../tracking/sharing';
import { readTrackedTrip } from '../tracking/trackedTrips';
import { requireCrew, requireRunning } from '../tracking/tripGuards';
import { readTrip } from '../trips/readTrips';
import { recordAdminAction } from './crewActions';

async function begin(tx: Tx, caller: Caller, trip: TripEntity) {
  const now = tx.clock.now();
  if (!hasReached(now, startOpensAt(trip.departAt))) {
    throw conflict('too_early', { minutes: START_OPENS_MIN });
  }
  const other = await tx.db.findOneBy(TripEntity, {
    driverId: trip.driverId,
    status: 'started',
  });
  if (other) {
    const whose = caller.role === 'admin' ? 'drivers' : 'own';
    throw conflict(`other_trip_running.${whose}`).with({
      details: { tripId: other.id },
    });
  }
  await tx.db.update(TripEntity, trip.id, {
    status: 'started',
    startedAt: now,
  });
  await recordAdminAction(tx, caller, trip.id, 'started');
}

export async function startTrip(
  ctx: Context,
  caller: Caller,
  tripId: string
): Promise<Trip> {
  try {
    await inTransaction(ctx, async tx => {
      const trip = await lockTrip(tx, caller, tripId);
      requireCrew(caller, trip);
      const begins = canBecome(trip.status, 'started');
      if (begins) await begin(tx, caller, trip);
      else requireRunning(trip);
      const takesOver = caller.role === 'driver' && !isTheBus(caller, trip);
      if (takesOver) await shareFrom(tx, caller, trip);
      if (!begins && !takesOver) return;
      publishStatus(tx, await readTrackedTrip(tx, trip, tripId));
      tx.record(caller, 'tripsStarted', [trip]);
    });
    return await readTrip(ctx, caller, tripId);
  } catch (error) {
    if (!violates(error, 'trips_one_running')) throw error;
    // Another of the driver's trips started meanwhile. A second look names it.
    return startTrip(ctx, caller, tripId);
  }
}
