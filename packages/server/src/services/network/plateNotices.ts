// Tells the riders and drivers of a bus's coming trips its new plate. It is a
// bulk job, so that no trip stays locked while thousands are told.

import { ACTIVE_STATUSES } from '@shiftline/shared/rules/bookings';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { idsOf } from '../../lib/collections';
import type { BulkTask } from '../bulk/runSteps';
import { tripSteps } from '../bulk/tripSteps';
import { differences } from '../notifications/differences';
import { selectComingTrips } from './comingWork';

interface NewPlate {
  vehicleId: string;
  from: string;
  to: string;
}

export const sendPlateNotices: BulkTask<NewPlate> = {
  kind: 'plate',
  async plan(ctx, job, done) {
    const { vehicleId, from, to } = job.input;
    const coming = await selectComingTrips(ctx, job)
      .andWhere({ vehicleId })
      .getMany();
    const changes = differences({ vehicle: [from, to] });
    const untold = coming.filter(({ id }) => !done.has(id));
    return tripSteps(untold, async (tx, trips) => {
      const seats = await tx.db.find(BookingEntity, {
        select: { id: true, riderId: true, tripId: true },
        where: { tripId: Any(idsOf(trips)), status: In(ACTIVE_STATUSES) },
      });
      const people = [
        ...trips.map(({ id, driverId }) => ({
          userId: driverId,
          tripId: id,
          bookingId: null,
        })),
        ...seats.map(({ id, riderId, tripId }) => ({
          userId: riderId,
          tripId,
          bookingId: id,
        })),
      ];
      tx.record(
        job,
        'tripNews',
        people.map(one => ({ ...one, kind: 'trip_changed', changes }))
      );
    });
  },
  finish: async () => undefined,
};
