// Where a bus left riders behind: it went early, or its trip ended too soon.

import {
  MISSED_STOPS_SHOWN_HOURS,
  type MissedStop,
} from '@shiftline/shared/contracts/admin/problems';
import { minutesLeftEarly } from '@shiftline/shared/rules/noShows';
import { addMinutes } from '@shiftline/shared/rules/time';
import { START_OPENS_MIN } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { TripEntity } from '../../db/entities/Trip';
import { byId, idsOf } from '../../lib/collections';
import type { Context, Sendable, Tenant } from '../context';
import { stopTimesOf } from '../tracking/stopTimes';
import { readTrackedTrips } from '../tracking/trackedTrips';
import { selectMissedStops } from './problems.sql';

async function missedByRunningTrips(ctx: Context, { orgId }: Tenant) {
  const trips = await ctx.db.findBy(TripEntity, { orgId, status: 'started' });
  const tracked = byId(await readTrackedTrips(ctx, { orgId }, idsOf(trips)));
  const leftEarly = trips
    .flatMap(({ id: tripId, routeName, direction, departAt }) => {
      const trip = tracked.get(tripId);
      return (trip ? stopTimesOf(trip) : []).map(visit => ({
        tripId,
        routeName,
        direction,
        departAt,
        stopId: visit.stopId,
        stopName: visit.stopName,
        pickupAt: visit.plannedAt,
        busLeftAt: visit.leftAt,
      }));
    })
    .filter(minutesLeftEarly);
  const waiting = await ctx.db.find(BookingEntity, {
    select: { tripId: true, stopId: true },
    where: {
      tripId: Any(leftEarly.map(stop => stop.tripId)),
      status: 'booked',
    },
  });
  return leftEarly.flatMap(({ stopId, ...stop }) => {
    const { length: riders } = waiting.filter(
      seat => seat.tripId === stop.tripId && seat.stopId === stopId
    );
    return riders > 0 ? { ...stop, riders } : [];
  });
}

export async function listMissedStops(
  ctx: Context,
  { orgId }: Tenant
): Promise<Sendable<MissedStop>[]> {
  const now = ctx.clock.now();
  const lists = await Promise.all([
    missedByRunningTrips(ctx, { orgId }),
    selectMissedStops(ctx.db, {
      orgId,
      since: addMinutes(now, -MISSED_STOPS_SHOWN_HOURS * 60),
      until: addMinutes(now, START_OPENS_MIN),
    }),
  ]);
  return lists.flat();
}
