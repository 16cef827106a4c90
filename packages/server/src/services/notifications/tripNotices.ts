// Turns all that one action has to tell a person into one notice, however many
// trips it concerns. A cancellation never hides behind other news, so an action
// that cancels some trips and changes others sends one of each kind.

import type { Notice, TripFacts } from '@shiftline/shared/contracts/notices';
import { closuresAt, stopsOfTrip } from '@shiftline/shared/rules/closedStops';
import { pickupOn } from '@shiftline/shared/rules/stranded';
import {
  isOverdue,
  isTripPast,
  timeAtStop,
} from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { StopEntity } from '../../db/entities/Stop';
import { TripEntity } from '../../db/entities/Trip';
import { IN_USE } from '../../db/filters';
import { byId, groupBy } from '../../lib/collections';
import { cachedInstantText } from '../../lib/instantText';
import { found } from '../../lib/refusal';
import type { Handler, Tx } from '../context';
import type { Facts } from '../facts';
import { notify } from './notify';

type News = Exclude<Facts['tripNews'], { kind: 'wait_ended' }>;
type TripNotice = Extract<Notice, { kind: News['kind'] }> & {
  laterTripIds: string[];
};
type Pickup = Pick<
  BookingEntity,
  'id' | 'tripId' | 'status' | 'pickupAt' | 'stopName' | 'meetingPoint'
> & { stopIds: (string | null)[] };

const TRIP_FIELDS = [
  'id',
  'routeId',
  'routeName',
  'direction',
  'plate',
  'status',
  'cutShort',
  'closedStops',
  'departAt',
  'finishAt',
  'endedAt',
] as const;
type NamedTrip = Pick<TripEntity, (typeof TRIP_FIELDS)[number]>;

const WORST_FIRST = ['trip_cancelled', 'trip_changed', 'trip_assigned'];

/** Reads the trips and seats that some news names, and returns their look-up. */
async function readFacts(
  { db }: Tx,
  named: readonly Pick<News, 'tripId' | 'bookingId'>[]
) {
  const tripIds = new Set(named.map(({ tripId }) => tripId));
  const trips = await db
    .createQueryBuilder(TripEntity, 'trip')
    .select(TRIP_FIELDS.map(field => `"${field}"`))
    .where({ id: Any([...tripIds]) })
    .getRawMany<NamedTrip>();
  const seats = await db
    .createQueryBuilder(BookingEntity, 'seat')
    .select('id, "tripId", status, "pickupAt", "stopName", "meetingPoint"')
    .addSelect(
      'json_build_array("stopId", "dropOffStopId", "usualStopId", "usualDropOffId")',
      'stopIds'
    )
    .where({ id: Any(named.flatMap(({ bookingId }) => bookingId ?? [])) })
    .getRawMany<Pickup>();
  const driven = new Set(
    named.flatMap(one => (one.bookingId ? [] : one.tripId))
  );
  const routeIds = trips.flatMap(trip =>
    driven.has(trip.id) ? trip.routeId : []
  );
  const stops = groupBy(
    routeIds.length > 0
      ? await db.find(StopEntity, {
          where: { routeId: Any([...new Set(routeIds)]), ...IN_USE },
          order: { seq: 'ASC' },
        })
      : [],
    ({ routeId }) => routeId
  );
  function firstStopOf(trip: NamedTrip) {
    const own = stops.get(trip.routeId) ?? [];
    const first = found(stopsOfTrip(own, trip)[0], 'stop');
    const pickupAt = timeAtStop(trip.departAt, first);
    return { ...first, stopName: first.name, pickupAt };
  }
  const [tripsById, seatsById] = [byId(trips), byId(seats)];
  const instantText = cachedInstantText();

  return ({ tripId, bookingId }: (typeof named)[number]) => {
    const trip = found(tripsById.get(tripId), 'trip');
    const seat = seatsById.get(bookingId ?? '');
    const stop = seat ?? firstStopOf(trip);
    const closures = seat
      ? closuresAt(trip, seat.stopIds)
      : Object.values(trip.closedStops ?? {});
    const facts: TripFacts = {
      tripId,
      bookingId,
      routeName: trip.routeName,
      direction: trip.direction,
      plate: trip.plate,
      departAt: instantText(+trip.departAt),
      pickupAt: instantText(+stop.pickupAt),
      stopName: stop.stopName,
      meetingPoint: stop.meetingPoint,
      ...(closures.length > 0 && { closures }),
    };
    const stillStands =
      (seat ?? trip).status !== 'cancelled' &&
      (!seat || seat.tripId === tripId);
    return { trip, facts, stillStands };
  };
}

export async function readSeatFacts(
  tx: Tx,
  seat: { tripId: string; bookingId: string }
): Promise<TripFacts> {
  return (await readFacts(tx, [seat]))(seat).facts;
}

/** Names the earliest trip in full, and the times of the others. */
function noticeOfKind(
  entries: { news: News; facts: TripFacts }[]
): TripNotice | undefined {
  const [first] = entries.sort((a, b) =>
    a.facts.pickupAt.localeCompare(b.facts.pickupAt)
  );
  if (!first) return undefined;
  const { news, facts } = first;
  const pickups = new Map(
    entries.map(({ facts }) => [facts.tripId, facts.pickupAt])
  );
  const payload = { ...facts, laterPickups: [...pickups.values()].slice(1) };
  const laterTripIds = [...pickups.keys()].slice(1);

  switch (news.kind) {
    case 'trip_assigned':
      return {
        kind: news.kind,
        laterTripIds,
        payload: {
          ...payload,
          releasedPickupAt: news.releasedPickupAt?.toISOString(),
          waited: news.waited,
        },
      };
    case 'trip_cancelled':
      return {
        kind: news.kind,
        laterTripIds,
        payload: {
          ...payload,
          // "The bus won't run" has to hold for every trip that is named.
          tripRuns: entries.some(
            ({ news }) => 'tripRuns' in news && news.tripRuns
          ),
          away: news.away,
        },
      };
    case 'trip_changed': {
      const changes = entries.flatMap(({ news: other }) =>
        other.tripId === news.tripId && 'changes' in other ? other.changes : []
      );
      return {
        kind: news.kind,
        laterTripIds,
        payload: { ...payload, changes, stops: news.stops },
      };
    }
  }
}

/** The bigger bus that gave someone their seat is no change to them. */
function withoutChangesToWonSeats(own: News[]) {
  const won = own.flatMap(news => ('waited' in news ? news.bookingId : []));
  return own.filter(
    ({ kind, bookingId }) => kind !== 'trip_changed' || !won.includes(bookingId)
  );
}

/** A driver's Cut short may wait for a signal until the next morning. */
const isLongOver = ({ finishAt, endedAt }: NamedTrip, now: Date) =>
  isOverdue(finishAt, now) && isOverdue(endedAt ?? now, now);

export const notifyEachPersonOnce: Handler<'tripNews'> = async (
  tx,
  tenant,
  recorded
) => {
  const allNews = recorded.filter(news => news.kind !== 'wait_ended');
  const now = tx.clock.now();
  const byPerson = groupBy(allNews, ({ userId }) => userId);
  const lookUp = await readFacts(tx, allNews);

  function entryOf(news: News) {
    const { trip, facts, stillStands } = lookUp(news);
    // A bulk job holds its news back, and a later change may have undone it.
    if (news.kind !== 'trip_cancelled' && !stillStands) return [];
    const { before } = news;
    if (news.kind === 'trip_cancelled' && trip.cutShort)
      return isLongOver(trip, now)
        ? []
        : { news, facts: { ...facts, cutShort: true } };
    if (isTripPast(trip, now) && isTripPast(before ?? trip, now)) return [];
    if (news.kind !== 'trip_cancelled' || !before) return { news, facts };
    // A driver who loses a trip knows it by its old time and bus.
    const { departAt, plate } = before;
    const pickupAt = pickupOn(before, facts).toISOString();
    return { news, facts: { ...facts, departAt, pickupAt, plate } };
  }

  const notices = [...byPerson].flatMap(([userId, own]) => {
    const entries = withoutChangesToWonSeats(own).flatMap(entryOf);
    return WORST_FIRST.flatMap(
      kind =>
        noticeOfKind(entries.filter(({ news }) => news.kind === kind)) ?? []
    ).map(notice => ({
      ...notice,
      userId,
    }));
  });
  await notify(tx, tenant, notices);
};
