// Decides which riders and drivers hear of each change to a seat or a trip.

import {
  ACTIVE_STATUSES,
  wasTakenAway,
} from '@shiftline/shared/rules/bookings';
import { isDriverNews } from '@shiftline/shared/rules/trips';
import { Any, In } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { groupBy } from '../../lib/collections';
import type { Handler } from '../context';
import type { DrivenTrip, Facts } from '../facts';
import { differences } from './differences';

const forRider = ({
  riderId,
  tripId,
  bookingId,
}: Omit<Facts['seatsChanged'], 'changes'>) => ({
  userId: riderId,
  tripId,
  bookingId,
});

const forDriver = ({ id, driverId }: DrivenTrip) => ({
  userId: driverId,
  tripId: id,
  bookingId: null,
});

const newsOf =
  <Kind extends keyof Facts>(
    toNews: (fact: Facts[Kind]) => Facts['tripNews'] | false
  ): Handler<Kind> =>
  (tx, tenant, facts) =>
    tx.record(
      tenant,
      'tripNews',
      facts.flatMap(fact => toNews(fact) || [])
    );

export const newsOfPlacedSeats = newsOf<'seatsPlaced'>(
  seat => seat.notifyRider && { kind: 'trip_assigned', ...forRider(seat) }
);

export const newsOfReleasedSeats = newsOf<'seatsReleased'>(
  seat =>
    wasTakenAway(seat.cause) && {
      kind: 'trip_cancelled',
      tripRuns: seat.cause === 'admin',
      ...forRider(seat),
    }
);

export const newsOfChangedSeats = newsOf<'seatsChanged'>(seat => ({
  kind: 'trip_changed',
  changes: seat.changes,
  ...forRider(seat),
}));

export const newsOfChangedStops = newsOf<'tripStopsChanged'>(trip => ({
  ...forDriver(trip),
  kind: 'trip_changed',
  changes: [],
  stops: trip.edits,
}));

export const newsOfAddedTrips = newsOf<'tripsAdded'>(
  trip => trip.notifyDriver && { ...forDriver(trip), kind: 'trip_assigned' }
);

export const newsOfCancelledTrips = newsOf<'tripsCancelled'>(trip => ({
  ...forDriver(trip),
  kind: 'trip_cancelled',
  tripRuns: false,
}));

export const newsOfChangedTrips: Handler<'tripsChanged'> = async (
  tx,
  tenant,
  trips
) => {
  const changedTrips = trips.map(({ before, after }) => {
    const isSoon =
      after.status === 'started' || isDriverNews(after, tx.clock.now());
    const changes = differences({
      departAt: [before.departAt, after.departAt],
      driver: [before.driverName, after.driverName],
      vehicle: [before.plate, after.plate],
    }).filter(({ field }) => field !== 'driver' || isSoon);
    return { before, after, changes };
  });
  const withNews = changedTrips.filter(({ changes }) => changes.length > 0);
  const seats = await tx.db
    .createQueryBuilder(BookingEntity, 'seat')
    .select('id, "riderId", "tripId"')
    .where({
      tripId: Any(withNews.map(({ after }) => after.id)),
      status: In(ACTIVE_STATUSES),
    })
    .getRawMany<Pick<BookingEntity, 'id' | 'riderId' | 'tripId'>>();
  const seatsByTrip = groupBy(seats, ({ tripId }) => tripId);

  const news: Facts['tripNews'][] = [];
  for (const { before, after, changes } of changedTrips) {
    const changed = { kind: 'trip_changed', changes, before } as const;

    const hasNewDriver = before.driverId !== after.driverId;
    if (hasNewDriver)
      news.push(
        {
          ...forDriver(before),
          kind: 'trip_cancelled',
          tripRuns: true,
          before,
        },
        { ...forDriver(after), kind: 'trip_assigned' }
      );
    if (changes.length === 0) continue;
    if (!hasNewDriver) news.push({ ...forDriver(after), ...changed });
    for (const { id, riderId, tripId } of seatsByTrip.get(after.id) ?? [])
      news.push({ userId: riderId, tripId, bookingId: id, ...changed });
  }
  tx.record(tenant, 'tripNews', news);
};
