// Stores roster days and makes their seats follow, in steps that are short.

import type { LegState } from '@shiftline/shared/contracts/roster';
import { isGap } from '@shiftline/shared/rules/roster';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import type { OpenLeg } from '../../db/entities/RosterDay';
import { batchesOf, eachInTurns } from '../../lib/batches';
import { addToGroup, memoize } from '../../lib/collections';
import { BY_IMPORT, placeBookings } from '../bookings/placeBookings';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Context, Tenant, Tx } from '../context';
import { readRoutes } from '../network/readRoutes';
import { publishToAdmins } from '../notifications/tripEvents';
import { lockSetup } from '../organisations/lockSetup';
import type { PlannedDay, PlannedLeg } from './planLeg';
import { planRoster, type PlanOptions, type RosterInput } from './planRoster';
import { upsertDays } from './roster.sql';
import { readRiders } from './rosterSite';
import { applyWaits } from './rosterWaits';

const DAYS_PER_STEP = 250;
/** No rider can book these days yet, so a longer step holds up no booking. */
const FAR_DAYS_PER_STEP = 900;

// The rider hears of their roster as a whole instead. The plan judges an absence
// by the whole shift, whose two legs may differ in shift date.
const BY_ROSTER = { ...BY_IMPORT, notifyRider: false, skipsAbsent: false };

const openStateOf = ({ state }: PlannedLeg) =>
  isGap(state) || state === 'later' ? state : undefined;

export const storedLegOf = ({ before }: PlannedDay, leg: PlannedLeg) =>
  before?.openLegs?.find(({ direction }) => direction === leg.direction);

export const changesAnything = (day: PlannedDay): boolean =>
  day.isChanged ||
  Boolean(day.endsWaits?.length) ||
  day.legs.some(leg => {
    const stored = storedLegOf(day, leg);
    return (
      leg.action ||
      leg.joins ||
      openStateOf(leg) !== stored?.state ||
      (stored && stored.until !== leg.until)
    );
  });

/** A booking keeps its id only within its shift date. */
const movesInPlace = ({ held, ride }: PlannedLeg) =>
  held?.shiftDate === ride?.shiftDate;

const heldIdsOf = (legs: PlannedLeg[]) =>
  legs.flatMap(({ held }) => held?.id ?? []);

async function release(tx: Tx, tenant: Tenant, legs: PlannedLeg[]) {
  const bookingIds = heldIdsOf(legs);
  if (bookingIds.length > 0)
    await releaseBookings(tx, tenant, { bookingIds }, 'roster');
}

/** A leg that is refused after all is changed to say so. */
async function moveSeats(tx: Tx, tenant: Tenant, days: PlannedDay[]) {
  const acting = days.flatMap(({ userId, date, legs }) =>
    legs.flatMap(leg =>
      leg.action ? { leg, riderId: userId, rosterDate: date } : []
    )
  );
  await release(
    tx,
    tenant,
    acting.map(({ leg }) => leg).filter(leg => !movesInPlace(leg))
  );

  const requests = acting.flatMap(({ leg, riderId, rosterDate }) => {
    const replaces = movesInPlace(leg) ? leg.held?.id : undefined;
    if (!leg.ride) return [];
    const { tripId, stopId, dropOffStopId } = leg.ride;
    return {
      riderId,
      rosterDate,
      tripId,
      stopId,
      dropOffStopId,
      replaces,
      leg,
    };
  });
  // Moves go first, since new riders count on the seats that they free.
  for (const isMove of [true, false]) {
    const round = requests.filter(
      ({ replaces }) => Boolean(replaces) === isMove
    );
    const placements = await placeBookings(tx, tenant, round, BY_ROSTER);
    const refused = round.flatMap(({ leg }, index) => {
      const placement = placements[index];
      if (placement?.outcome !== 'refused') return [];
      leg.state = placement.code === 'already_booked' ? 'clash' : 'no_trip';
      leg.action = leg.held ? 'release' : null;
      leg.ride = undefined;
      return leg;
    });
    await release(tx, tenant, refused);
  }
}

/** Whoever has got past one of these expects a seat. */
const OBSTACLES = new Set<LegState>(['no_route', 'no_stop', 'clash']);
const GIVEN_UP = new Set<LegState>(['cancelled_by_rider', 'released_by_admin']);

function knowsOfGap({ state, ride, lostTo }: PlannedLeg, stored?: OpenLeg) {
  if (state === 'trip_cancelled' && lostTo === 'trip') return true;
  if (!stored) return false;
  if (OBSTACLES.has(stored.state)) return state === stored.state;
  // It may have been filled since, by hand or from a waiting list.
  return !ride || ride.tripId === stored.tripId;
}

/**
 * Seats booked as the horizon moves on are no news. Gaps found there wait until
 * the first is a week away, and are then told together.
 */
function notifyOn(day: PlannedDay, today: string): string | null {
  const hasOptedOut = day.legs.some(({ state }) => state === 'opted_out');
  if (day.endsWaits?.length && !hasOptedOut) return today;
  let date = null;
  for (const leg of day.legs) {
    const { state, action } = leg;
    const stored = day.isChanged ? undefined : storedLegOf(day, leg);
    if (state === 'opted_out') continue;
    if (stored?.state === 'later') {
      if (isGap(state)) date = addDays(day.date, -BOOKING_WINDOW_DAYS);
      continue;
    }
    // HR's roster also lists those who never take a bus.
    if (state === 'no_route' && !action) continue;
    const isNewGap = isGap(state) && !knowsOfGap(leg, stored);
    const isUnseated = openStateOf(leg) ?? GIVEN_UP.has(state);
    if (action || leg.joins || isNewGap || (day.isChanged && isUnseated))
      return today;
  }
  return date;
}

function toRow(day: PlannedDay, today: string) {
  const { userId, date, duty, legs } = day;
  const openLegs = legs.flatMap((leg): OpenLeg[] => {
    const state = openStateOf(leg);
    return state
      ? [
          {
            direction: leg.direction,
            shiftDate: leg.shiftDate,
            state,
            until: leg.until,
            tripId: leg.ride?.tripId,
          },
        ]
      : [];
  });
  const releasedIds = heldIdsOf(
    legs.filter(
      ({ action, state }) => action === 'release' && state !== 'opted_out'
    )
  );
  return {
    userId,
    date,
    duty,
    openLegs: openLegs.length > 0 ? openLegs : undefined,
    releasedIds: releasedIds.length > 0 ? releasedIds : undefined,
    notifyOn: notifyOn(day, today),
  };
}

interface ApplyOptions extends PlanOptions {
  /** A day that fails this is left as it is, and isn't returned. */
  accepts?: (day: PlannedDay) => boolean;
  /** Lets steps of different lanes run at once. Only one kind of job may place seats so. */
  sideBySide?: boolean;
}

/**
 * Plans the days again under its locks, and returns what it did. Give it one
 * step of `splitRoster`, and call `startRosterNotices` after the last.
 */
export async function applyRoster(
  tx: Tx,
  tenant: Tenant,
  days: readonly RosterInput[],
  { accepts, ...options }: ApplyOptions = {}
): Promise<PlannedDay[]> {
  const { timezone } = await lockSetup(tx, tenant, options.sideBySide);
  const planned = await planRoster(tx, tenant, days, {
    ...options,
    lock: true,
  });
  if (accepts && !planned.every(accepts))
    return applyRoster(tx, tenant, planned.filter(accepts), options);
  const changing = planned.filter(changesAnything);
  if (changing.length === 0) return planned;

  await moveSeats(tx, tenant, changing);
  await applyWaits(tx, tenant, changing);
  const now = tx.clock.now();
  const today = localDate(now, timezone);
  await upsertDays(tx.db, {
    orgId: tenant.orgId,
    now,
    days: JSON.stringify(changing.map(day => toRow(day, today))),
  });
  publishToAdmins(tx, tenant);

  // The bus for a 00:00 start leaves the day before, and may have been in its way.
  const unblocked = changing.flatMap(({ userId, date, legs }) => {
    const freed = legs.find(
      leg => leg.held && leg.held.shiftDate < date && !movesInPlace(leg)
    )?.held;
    return freed ? { userId, date: freed.shiftDate } : [];
  });
  if (unblocked.length > 0)
    await applyRoster(tx, tenant, unblocked, {
      sideBySide: options.sideBySide,
    });
  return planned;
}

/**
 * Steps in two lanes that share no line. A line's day is never split, so that its
 * full buses can swap riders.
 */
export async function splitRoster<Day extends RosterInput>(
  ctx: Context,
  tenant: Tenant,
  days: readonly Day[]
): Promise<{ lane?: number; days: Day[] }[]> {
  const lineIds = new Map<string | null, string>();
  for (const { id, pairedRouteId } of await readRoutes(ctx, tenant))
    lineIds.set(id, lineIds.get(pairedRouteId) ?? id);
  const riders = await readRiders(ctx, tenant, days);
  const lineOf = new Map(
    riders.map(({ id, routeId }) => [id, lineIds.get(routeId)])
  );

  const datesOf = memoize((_lineId: string) => new Map<string, Day[]>());
  const withoutLine: Day[] = [];
  await eachInTurns(days, day => {
    const lineId = lineOf.get(day.userId);
    if (lineId) addToGroup(datesOf(lineId), day.date, day);
    else withoutLine.push(day);
  });
  // In the order of their names, so that ids decide nothing.
  const lines = [...new Set(lineIds.values())]
    .map(datesOf)
    .filter(({ size }) => size > 0)
    .map(dates => [...dates.keys()].sort().map(date => dates.get(date) ?? []));

  // A step locks the buses of the day before too, and this date is in UTC.
  const lastNear = addDays(
    localDate(ctx.clock.now(), 'UTC'),
    BOOKING_WINDOW_DAYS + 2
  );
  const isFar = (some: Day[]) => some.every(({ date }) => date > lastNear);
  const inLanes = [0, 1].flatMap(lane => {
    const steps: Day[][] = [];
    for (const group of lines.filter((_, at) => at % 2 === lane).flat()) {
      const step = steps.at(-1);
      const most =
        step && isFar(step) && isFar(group) ? FAR_DAYS_PER_STEP : DAYS_PER_STEP;
      if (step && step.length < most) step.push(...group);
      else steps.push(group);
    }
    return steps.map(step => ({ lane, days: step }));
  });
  const last = [...batchesOf(withoutLine, DAYS_PER_STEP)];
  return [...inLanes, ...last.map(step => ({ days: step }))];
}
