// Where a trip's bus is and when it reaches each stop, for those who may know.

import type {
  StopProgress,
  TripProgress,
} from '@shiftline/shared/contracts/tracking';
import { hasFreshPosition } from '@shiftline/shared/rules/progress';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { millis } from '@shiftline/shared/rules/time';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { BookingEntity } from '../../db/entities/Booking';
import { forbidden, notFound } from '../../lib/refusal';
import type { Caller, Context, Sendable, Tenant, Tx } from '../context';
import { instantAfter } from './track';
import {
  audienceOf,
  readTrackedTrip,
  readTrackedTrips,
  type TrackedTrip,
} from './trackedTrips';

type Stops = Sendable<StopProgress>[];

function finishedStops(times: NonNullable<TrackedTrip['stopTimes']>): Stops {
  const furthest = times.findLastIndex(({ arrivedAt }) => arrivedAt);
  return times.map(({ stopId, plannedAt, arrivedAt }, index) => ({
    stopId,
    scheduledAt: new Date(plannedAt),
    estimatedAt: null,
    arrivedAt: arrivedAt ? new Date(arrivedAt) : null,
    passed: index <= furthest,
  }));
}

/** A relief driver has taken over, and hasn't reported yet. */
const isReliefUnseen = ({ handovers, track }: TrackedTrip) =>
  handovers.length > (track?.handovers ?? 0);

function reliefOf(trip: TrackedTrip): TripProgress['relief'] {
  const { approach, visits = [] } = trip.track?.run ?? {};
  if (trip.status !== 'started' || visits.length === trip.stops.length) return;
  if (trip.awaitsTakeOver) return 'awaited';
  const isComing = approach?.isRelief && !visits[approach.stop];
  return isComing || isReliefUnseen(trip) ? 'on_its_way' : undefined;
}

export function progressOf(
  trip: TrackedTrip,
  now: Date
): Sendable<TripProgress> {
  const { departAt, status } = trip;
  const track = status === 'started' ? trip.track : null;
  const marker = track?.marker;
  const lastSeen =
    marker && Math.min(millis(marker.fix.recordedAt), marker.receivedAt);
  const lastSeenAt = lastSeen ? new Date(lastSeen).toISOString() : null;
  const relief = reliefOf(trip);
  const isOtherBus = relief === 'on_its_way' && isReliefUnseen(trip);
  const isFresh =
    hasFreshPosition({ lastSeenAt }, now) &&
    relief !== 'awaited' &&
    !isOtherBus;

  const liveStops = (): Stops =>
    trip.stops.map((stop, index) => {
      const { arrived, passed = false } = track?.run.visits[index] ?? {};
      const estimate = instantAfter(departAt, track?.estimates[index]);
      const isExpected = isFresh && !passed && !isBrokenDown(trip) && estimate;
      return {
        stopId: stop.id,
        scheduledAt: timeAtStop(departAt, stop),
        estimatedAt: isExpected ? (estimate > now ? estimate : now) : null,
        arrivedAt:
          isOtherBus && !passed ? null : instantAfter(departAt, arrived),
        passed,
      };
    });

  return {
    tripId: trip.id,
    status,
    position: marker?.fix ?? null,
    lastSeenAt,
    relief,
    reliefPlate: relief && trip.plate,
    travelledShare: track?.travelledShare ?? 0,
    stops: trip.stopTimes ? finishedStops(trip.stopTimes) : liveStops(),
    problem: trip.problem,
  };
}

async function requireViewer(ctx: Context, caller: Caller, trip: TrackedTrip) {
  const { id, role } = caller;
  if (role === 'admin' || trip.driverId === id || trip.riderIds.includes(id))
    return;
  if (role === 'driver') throw notFound('trip');
  // Cancelling a trip cancels its seats, and their riders must learn of it.
  const hadSeat =
    trip.status !== 'started' &&
    (await ctx.db.existsBy(BookingEntity, { tripId: trip.id, riderId: id }));
  if (!hadSeat) throw forbidden('not_booked.tracking');
}

export async function readProgress(
  ctx: Context,
  caller: Caller,
  tripId: string
) {
  const trip = await readTrackedTrip(ctx, caller, tripId);
  await requireViewer(ctx, caller, trip);
  return progressOf(trip, ctx.clock.now());
}

/** For admins, who may see every trip of their organisation. */
export async function readProgressOfTrips(
  ctx: Context,
  admin: Tenant,
  tripIds: readonly string[]
) {
  const trips = await readTrackedTrips(ctx, admin, tripIds);
  return trips.map(trip => progressOf(trip, ctx.clock.now()));
}

export function publishStatus(tx: Tx, trip: TrackedTrip) {
  const audience = audienceOf(trip);
  tx.publish(audience, 'trip:position', progressOf(trip, tx.clock.now()));
  tx.publish(audience, 'trips:changed', null);
}
