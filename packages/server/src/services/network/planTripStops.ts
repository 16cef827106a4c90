// Works out which stops coming trips should serve after a route edit or a stop
// closure, and what that means for their seats and drivers.

import { isDeepStrictEqual } from 'node:util';
import type { Review } from '@shiftline/shared/contracts/admin/review';
import type { StopClosure } from '@shiftline/shared/contracts/admin/stopClosures';
import type { ClosedStops } from '@shiftline/shared/contracts/closedStops';
import type { StopEdits } from '@shiftline/shared/contracts/notices';
import type { Stop } from '@shiftline/shared/contracts/routes';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { stopsOfTrip } from '@shiftline/shared/rules/closedStops';
import { reachOf } from '@shiftline/shared/rules/reach';
import { hasReached, timeAtStop } from '@shiftline/shared/rules/trips';
import { Any, IsNull, Not } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { StopEntity } from '../../db/entities/Stop';
import type { TripEntity } from '../../db/entities/Trip';
import { TripTrackEntity } from '../../db/entities/TripTrack';
import { UserEntity } from '../../db/entities/User';
import { nextTurn } from '../../lib/batches';
import { byId, groupBy, idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Context, Tenant } from '../context';
import { reviewOfSeats, type SeatFate } from '../notifications/review';
import { readOrganisation } from '../organisations/readOrganisation';
import {
  planSeat,
  SEAT_COLUMNS,
  type ComingSeat,
  type SeatPlan,
} from './planSeats';
import { compareStops, type StopPlan } from './planStops';
import { readRoutes } from './readRoutes';
import { closedStopsFor, readStopClosures } from './readStopClosures';

export interface TripPlan {
  trip: TripEntity;
  closedStops: ClosedStops | null;
  /** It is on the road, and can't follow the closures of its date. */
  isLeftAsItIs: boolean;
  /** Null when it serves the same stops as before. */
  edits: StopEdits | null;
  seats: SeatPlan[];
}

/** Whatever is left out is as the database has it. */
interface StopChange {
  /** The stops that the trips' route had before an edit. */
  before?: Stop[];
  /** An edit that isn't saved yet. */
  draft?: StopPlan;
  closures?: StopClosure[];
}

async function readSeatsByTrip({ db }: Context, trips: readonly TripEntity[]) {
  const seats = await db
    .createQueryBuilder(BookingEntity, 'seat')
    .select(SEAT_COLUMNS.map(column => `"${column}"`))
    .where({ tripId: Any(idsOf(trips)) })
    .andWhere(isActiveSql('seat'))
    .getRawMany<ComingSeat>();
  return groupBy(seats, ({ tripId }) => tripId);
}

/** By its positions or else the timetable, and by who has got on. */
async function readStopsAhead(
  { db, clock }: Context,
  trip: TripEntity,
  stops: Stop[],
  seats: ComingSeat[]
) {
  const served = stopsOfTrip(stops, trip);
  const row = await db.findOneBy(TripTrackEntity, { tripId: trip.id });
  const reached = served.findLastIndex(
    (stop, index) =>
      (row
        ? index < row.track.run.visits.length
        : hasReached(clock.now(), timeAtStop(trip.departAt, stop))) ||
      seats.some(seat => seat.status === 'attended' && seat.stopId === stop.id)
  );
  return idsOf(served.slice(reached + 1));
}

/**
 * Its riders may be walking to a replacement already, so no stop opens again.
 * One closes only while both it and its replacement are still ahead.
 */
function closeOnTheRoad(
  trip: TripEntity,
  due: ClosedStops | null,
  stops: Stop[],
  ahead: string[]
): ClosedStops | null {
  const kept = Object.entries(trip.closedStops ?? {}).filter(([id, closed]) =>
    idsOf(stops).includes(closed.replacementStopId ?? id)
  );
  const added = Object.entries(due ?? {}).filter(
    ([id, { replacementStopId }]) =>
      ahead.includes(id) &&
      ahead.includes(replacementStopId ?? id) &&
      !kept.some(([, closed]) => closed.replacementStopId === id)
  );
  const entries = [...kept, ...added];
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

function editsOf(before: Stop[], after: Stop[]): StopEdits | null {
  const { added, removed, changed } = compareStops(before, after);
  if (added.length + removed.length + changed.length === 0) return null;
  return {
    added: added.map(({ name }) => name),
    removed: removed.map(({ name }) => name),
    changed: changed.map(({ next }) => next.name),
  };
}

export async function planTripStops(
  ctx: Context,
  tenant: Tenant,
  trips: readonly TripEntity[],
  { before, draft, closures: given }: StopChange = {}
): Promise<TripPlan[]> {
  if (trips.length === 0) return [];
  const closures = given ?? (await readStopClosures(ctx, tenant));
  const { timezone } = await readOrganisation(ctx, tenant);
  const routeIds = [...new Set(trips.map(({ routeId }) => routeId))];
  const routes = byId(await readRoutes(ctx, tenant, routeIds));
  const replaced = byId(
    await ctx.db.findBy(StopEntity, {
      routeId: Any(routeIds),
      replacedById: Not(IsNull()),
    })
  );
  const seatsByTrip = await readSeatsByTrip(ctx, trips);

  const plans: TripPlan[] = [];
  for (const trip of trips) {
    const { stops } = draft ?? found(routes.get(trip.routeId), 'route');
    const seats = seatsByTrip.get(trip.id) ?? [];
    const due = closedStopsFor(trip, closures, timezone);
    const ahead =
      trip.status === 'started' &&
      (await readStopsAhead(ctx, trip, stops, seats));
    const closedStops = ahead ? closeOnTheRoad(trip, due, stops, ahead) : due;
    const served = stopsOfTrip(stops, { closedStops });
    const servedBefore = stopsOfTrip(before ?? stops, trip);
    const successorOf = (id: string | null | undefined): Stop | undefined =>
      id
        ? (stops.find(stop => stop.id === id) ??
          draft?.successors.get(id) ??
          successorOf(replaced.get(id)?.replacedById))
        : undefined;
    const next = {
      departAt: trip.departAt,
      stops,
      closedStops,
      servedBefore,
      successorOf,
    };
    plans.push({
      trip,
      closedStops,
      isLeftAsItIs: !isDeepStrictEqual(
        served,
        stopsOfTrip(stops, { closedStops: due })
      ),
      edits: editsOf(servedBefore, served),
      seats: seats.map(seat => planSeat(seat, next)),
    });
    await nextTurn();
  }
  return plans;
}

/** Those whose copy of the closures isn't what their date calls for. */
export async function withOutdatedClosures(
  ctx: Context,
  tenant: Tenant,
  trips: readonly TripEntity[],
  closures: readonly StopClosure[]
): Promise<TripEntity[]> {
  if (trips.length === 0) return [];
  const { timezone } = await readOrganisation(ctx, tenant);
  return trips.filter(
    trip =>
      !isDeepStrictEqual(
        trip.closedStops,
        closedStopsFor(trip, closures, timezone)
      )
  );
}

function fateOf({ seat, obstacle, changes }: SeatPlan): SeatFate {
  const { riderId } = seat;
  if (obstacle) return { riderId, outcome: 'lost', told: true };
  const outcome = changes?.length ? 'moved' : 'kept';
  return { riderId, outcome, told: Boolean(changes) };
}

/** Those who hear of the change through one of their seats. */
export const ridersToldBy = (plans: readonly TripPlan[]) =>
  new Set(
    plans
      .flatMap(({ seats }) => seats.map(fateOf))
      .flatMap(({ riderId, told }) => (told ? riderId : []))
  );

export interface ReturnSeat {
  id: string;
  riderId: string;
  departAt: Date;
}

/** `alsoTold` hear of it for their home stop. `lost` and `moved` are on the route's return. */
export async function reviewOfPlans(
  ctx: Context,
  tenant: Tenant,
  plans: readonly TripPlan[],
  alsoTold: readonly { userId: string }[],
  { lost = [], moved = [] }: { lost?: ReturnSeat[]; moved?: ReturnSeat[] } = {}
): Promise<Review> {
  const touched = plans.filter(({ edits }) => edits);
  const lostIds = new Set(idsOf(lost));
  const seats: SeatFate[] = [
    ...touched
      .flatMap(plan => plan.seats.filter(({ seat }) => !lostIds.has(seat.id)))
      .map(fateOf),
    ...moved
      .filter(({ id }) => !lostIds.has(id))
      .map(seat => ({ ...seat, outcome: 'moved' as const, told: true })),
    ...lost.map(seat => ({ ...seat, outcome: 'lost' as const, told: true })),
  ];
  const trips = [...touched.map(({ trip }) => trip), ...moved, ...lost];
  const told = new Set([
    ...seats.flatMap(seat => (seat.told ? seat.riderId : [])),
    ...alsoTold.map(({ userId }) => userId),
  ]);
  return {
    ...(await reviewOfSeats(ctx, tenant, trips, seats)),
    riders: reachOf(await ctx.db.findBy(UserEntity, { id: Any([...told]) })),
  };
}
