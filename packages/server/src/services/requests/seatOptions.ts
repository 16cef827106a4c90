// Gathers, for many journeys at once, the trips that could serve each and the
// seats that its rider holds.

import type { Organisation } from '@shiftline/shared/contracts/me';
import type { Journey } from '@shiftline/shared/contracts/requests';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import {
  boardingStops,
  stopsFromOne,
  twinOf,
} from '@shiftline/shared/rules/stops';
import {
  addDays,
  addMinutes,
  instantAt,
  localDate,
} from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { StopEntity } from '../../db/entities/Stop';
import { UserEntity } from '../../db/entities/User';
import { byId } from '../../lib/collections';
import { found } from '../../lib/refusal';
import type { Context, Tenant } from '../context';
import {
  findStop,
  isOfPair,
  readRoutePairs,
  readRoutes,
} from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { horizonOf, readCalendar } from '../shifts/calendar';
import { draftsOf } from '../timetables/departures';
import { readSchedules } from '../timetables/readTimetables';
import { MATCH_WITHIN_MIN, type SeatOptions } from './matching';
import { selectActiveSeats, selectCandidates } from './requests.sql';

type RidersJourney = Journey & { riderId: string };

/** The ways to make a journey: on the rider's route, or one with that stop. */
function waysToTravel(
  routes: Route[],
  rider: UserEntity,
  named: Stop,
  { direction }: Journey
) {
  const homeStop = findStop(routes, rider.homeStopId);
  return routes.flatMap(route => {
    if (route.direction !== direction) return [];
    const isOwnRoute = isOfPair(route, rider.routeId);
    if (!isOwnRoute && !route.stops.some(({ name }) => name === named.name))
      return [];
    // The stop may have been archived since, or the rider given another route.
    const stop = twinOf(
      named,
      direction === 'to_work' ? boardingStops(route) : route.stops
    );
    if (!stop || !(isOwnRoute || stop.name === named.name)) return [];
    const { pickup = stop, dropOff } = stopsFromOne(route, stop, homeStop);
    return {
      routeId: route.id,
      routeName: route.name,
      isOwnRoute,
      stopId: pickup.id,
      offsetMin: pickup.offsetMin,
      dropOffStopId: dropOff?.id,
    };
  });
}

type Way = ReturnType<typeof waysToTravel>[number] & {
  index: number;
  direction: Journey['direction'];
  idealDeparture: Date;
};

/** Pickups around these ways' times that lie beyond the trips made so far. */
async function readTimetabled(
  ctx: Context,
  organisation: Organisation,
  ways: Way[]
) {
  const { id: orgId, timezone } = organisation;
  const dayAfter = (way: Way) =>
    addDays(localDate(way.idealDeparture, timezone), 1);
  const horizon = horizonOf({ now: ctx.clock.now(), timezone });
  const far = ways.filter(way => way.isOwnRoute && dayAfter(way) >= horizon);
  if (far.length === 0) return [];
  const schedules = await readSchedules(ctx, { orgId });
  const calendar = await readCalendar(ctx, { orgId });

  return far.flatMap(way => {
    const { index, offsetMin } = way;
    const [from, until] = [addDays(dayAfter(way), -2), dayAfter(way)];
    return schedules
      .filter(({ routeId }) => routeId === way.routeId)
      .flatMap(schedule =>
        draftsOf([schedule], calendar, from, until).filter(
          ({ date }) => date > (schedule.madeUntil ?? '')
        )
      )
      .map(({ departAt }) => ({
        index,
        pickupAt: addMinutes(departAt, offsetMin),
      }));
  });
}

/**
 * Each journey with its options. An admin's search gives `reachMin`, counted
 * from the desired time, and takes in other routes than the rider's.
 */
export async function withSeatOptions<Entry extends RidersJourney>(
  ctx: Context,
  { orgId }: Tenant,
  journeys: readonly Entry[],
  reachMin?: number
): Promise<(Entry & { options: SeatOptions })[]> {
  if (journeys.length === 0) return [];
  const { db } = ctx;
  const among = (key: 'riderId' | 'stopId') => ({
    orgId,
    id: Any(journeys.map(journey => journey[key])),
  });
  const organisation = await readOrganisation(ctx, { orgId });
  const riders = byId(await db.findBy(UserEntity, among('riderId')));
  const ownRouteIds = [...riders.values()].flatMap(
    ({ routeId }) => routeId ?? []
  );
  const routes = await (reachMin
    ? readRoutes(ctx, { orgId })
    : readRoutePairs(ctx, { orgId }, ownRouteIds));
  const stops = byId(await db.findBy(StopEntity, among('stopId')));

  const options: SeatOptions[] = [];
  const ways = journeys.flatMap((journey, index) => {
    const { date, desiredTime, direction } = journey;
    const desiredAt = instantAt(date, desiredTime, organisation.timezone);
    const shiftDate = defaultShiftDate(desiredAt, direction, organisation);
    options.push({
      direction,
      desiredAt,
      shiftDate,
      candidates: [],
      timetabled: [],
      activeSeats: [],
      oppositeSeats: [],
    });

    const rider = found(riders.get(journey.riderId), 'rider');
    const stop = found(stops.get(journey.stopId), 'stop');
    return waysToTravel(routes, rider, stop, journey).map(way => ({
      ...way,
      index,
      direction,
      idealDeparture: addMinutes(desiredAt, -way.offsetMin),
    }));
  });

  const candidates = await selectCandidates(db, {
    ways: JSON.stringify(ways),
    reach: `${reachMin ?? MATCH_WITHIN_MIN} min`,
    now: ctx.clock.now(),
  });
  const activeSeats = await selectActiveSeats(db, {
    journeys: JSON.stringify(
      journeys.map((journey, index) => ({ ...journey, index })),
      ['index', 'riderId', 'direction', 'date']
    ),
  });
  for (const trip of candidates) options[trip.index]?.candidates.push(trip);
  for (const seat of activeSeats)
    options[seat.index]?.[
      seat.isSameWay ? 'activeSeats' : 'oppositeSeats'
    ].push(seat);
  for (const { index, pickupAt } of await readTimetabled(
    ctx,
    organisation,
    ways
  ))
    options[index]?.timetabled.push({ pickupAt });
  return journeys.map((journey, index) => ({
    ...journey,
    options: found(options[index], 'request'),
  }));
}

export async function seatOptionsFor(
  ctx: Context,
  tenant: Tenant,
  journey: RidersJourney
): Promise<SeatOptions> {
  const [entry] = await withSeatOptions(ctx, tenant, [journey]);
  return found(entry, 'request').options;
}
