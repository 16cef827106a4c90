// Says what roster days would book, move, release or leave without a seat. It
// writes nothing.

import { directionSchema } from '@shiftline/shared/contracts/fields';
import type { Duty } from '@shiftline/shared/contracts/roster';
import { isActive } from '@shiftline/shared/rules/bookings';
import { divertStops } from '@shiftline/shared/rules/closedStops';
import { dutyKey } from '@shiftline/shared/rules/roster';
import { DAY_MS, MINUTE_MS } from '@shiftline/shared/rules/time';
import { batchesInTurns, eachInTurns } from '../../lib/batches';
import { addToGroup, byId, memoize } from '../../lib/collections';
import { readAwayDays } from '../bookings/readAbsences';
import type { Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { planLeg, type PlannedLeg } from './planLeg';
import {
  selectSeats,
  selectStoredDays,
  type Seat,
  type StoredDay,
} from './roster.sql';
import {
  readRiders,
  readRosterSite,
  travelWindow,
  type DateRange,
  type Line,
} from './rosterSite';
import { planWaits } from './rosterWaits';

export interface RosterInput {
  userId: string;
  /** The day on which the shift starts. */
  date: string;
  /** Left out, the stored duty is planned again. */
  duty?: Duty;
}

export interface PlannedDay extends Required<RosterInput> {
  /** The day as it is stored now, if it is. */
  before?: StoredDay;
  isChanged: boolean;
  legs: PlannedLeg[];
}

export interface PlanOptions {
  /** A shift with new hours, whose days count as changed. */
  retimedShiftId?: string;
  /** Locks the riders and their buses, so that the plan stays true. */
  lock?: boolean;
}

const PEOPLE_PER_READ = 100;

function rangeOf(days: readonly RosterInput[]): DateRange {
  const range = { from: '9999', to: '' };
  for (const { date } of days) {
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return range;
}

async function readSeatsAndDays(
  { db }: Context,
  days: readonly RosterInput[],
  timezone: string
) {
  const dates = rangeOf(days);
  const window = travelWindow(dates, timezone);
  const seats = new Map<string, Seat[]>();
  const stored = new Map<string, StoredDay>();
  const everyone = [...new Set(days.map(({ userId }) => userId))];
  for await (const userIds of batchesInTurns(everyone, PEOPLE_PER_READ)) {
    for (const seat of await selectSeats(db, { userIds, ...window }))
      addToGroup(seats, seat.riderId, seat);
    for (const day of await selectStoredDays(db, { userIds, ...dates }))
      stored.set(day.userId + day.date, day);
  }
  return { seats, stored };
}

/**
 * Gives each leg the nearest of its buses with room. All who leave a bus do so
 * first, so that two full buses can swap their crews, and those who had a seat
 * choose before the waiting list, and that before those who had none.
 */
async function shareOutSeats(days: PlannedDay[], seats: Map<string, Seat[]>) {
  const gained = new Map<string, number>();
  const count = (tripId: string, riders: number) =>
    gained.set(tripId, (gained.get(tripId) ?? 0) + riders);
  // A rider has one seat for each direction and shift date.
  const slotsOf = memoize(
    (userId: string) =>
      new Set(
        seats
          .get(userId)
          ?.filter(isActive)
          .map(seat => seat.direction + seat.shiftDate)
      )
  );
  function leave(seat: Seat) {
    count(seat.tripId, -1);
    slotsOf(seat.riderId).delete(seat.direction + seat.shiftDate);
  }

  function board(userId: string, leg: PlannedLeg) {
    if (!leg.wants) return;
    const { buses, route, pickup, dropOffStopId } = leg.wants;
    const kept = leg.action ? undefined : leg.held;
    const slots = slotsOf(userId);
    const allowed = buses.filter(
      ({ shiftDate }) =>
        shiftDate === kept?.shiftDate || !slots.has(leg.direction + shiftDate)
    );
    const bus = allowed.find(
      ({ id, seatsTaken, capacity, waiting }) =>
        id === kept?.tripId ||
        seatsTaken + (gained.get(id) ?? 0) + (leg.held ? 0 : waiting) < capacity
    );
    if (allowed.length === 0 && !kept) leg.state = 'clash';
    if (bus || leg.state !== 'full') leg.wants = undefined;
    if (!bus) return;
    const dropOff = route.stops.find(({ id }) => id === dropOffStopId);
    const used = divertStops(route, bus, { pickup, dropOff });
    const { id, name: stopName, offsetMin } = used.pickup ?? pickup;
    const isSameSeat =
      kept?.tripId === bus.id &&
      kept.stopId === id &&
      kept.dropOffStopId === (used.dropOff?.id ?? null);
    if (isSameSeat) return;

    if (kept) leave(kept);
    count(bus.id, 1);
    slots.add(leg.direction + bus.shiftDate);
    leg.state = 'booked';
    leg.action = leg.held ? 'move' : 'book';
    leg.ride = {
      tripId: bus.id,
      shiftDate: bus.shiftDate,
      stopId: pickup.id,
      stopName,
      dropOffStopId,
      pickupAt: bus.departAt + offsetMin * MINUTE_MS,
    };
  }

  const eachLeg = (work: (leg: PlannedLeg, userId: string) => unknown) =>
    eachInTurns(days, day => day.legs.forEach(leg => work(leg, day.userId)));
  await eachLeg(({ action, held }) => action && held && leave(held));
  await eachLeg((leg, userId) => leg.held && board(userId, leg));
  await eachLeg((leg, userId) => !leg.held && board(userId, leg));
}

/**
 * Yields the plan line by line, so that a large one needn't be held at once.
 * Earlier days get the last seats. Give each person's date once. Unknown people
 * are left out, and so are days with no duty given or stored.
 */
export async function* planRosterByLine(
  ctx: Context,
  tenant: Tenant,
  days: readonly RosterInput[],
  { retimedShiftId, lock }: PlanOptions = {}
): AsyncGenerator<PlannedDay[]> {
  if (days.length === 0) return;
  const { cancelCutoffMin } = await readOrganisation(ctx, tenant);
  const everyone = await readRiders(ctx, tenant, days, lock);
  const site = await readRosterSite(ctx, tenant, everyone, rangeOf(days), lock);
  const isAway = await readAwayDays(ctx, tenant, rangeOf(days));
  const { now } = site;
  const riders = byId(everyone);
  const startOf = memoize(Date.parse);

  const daysByLine = new Map<Line | undefined, RosterInput[]>();
  await eachInTurns(days, day => {
    const rider = riders.get(day.userId);
    if (rider) addToGroup(daysByLine, site.lines.get(rider.routeId), day);
  });

  // A page of the grid has few people on many lines.
  const readForAll =
    everyone.length <= PEOPLE_PER_READ &&
    (await readSeatsAndDays(ctx, days, site.timezone));
  for (const [line, inputs] of daysByLine) {
    const { seats, stored } =
      readForAll || (await readSeatsAndDays(ctx, inputs, site.timezone));
    const planned: PlannedDay[] = [];
    await eachInTurns(inputs, ({ userId, date, duty: given }) => {
      const rider = riders.get(userId);
      const before = stored.get(userId + date);
      const duty = given ?? before?.duty;
      if (!rider || !duty) return;
      const key = dutyKey(duty);
      const isSameDuty = before && dutyKey(before.duty) === key;
      const isChanged = !isSameDuty || key === retimedShiftId;
      const dayStart = startOf(date);
      const day = {
        rider,
        line,
        date,
        now,
        isChanged,
        isAway: isAway(userId, date),
        span: site.spanOf(date, duty),
        seats: (seats.get(userId) ?? []).filter(
          ({ departAt }) => Math.abs(departAt - dayStart) < 3 * DAY_MS
        ),
        setAt: isSameDuty ? before.setAt : now,
        // Only a changed duty may take a seat after the rider's own cut-off.
        settledUntil: isChanged ? now : now + cancelCutoffMin * MINUTE_MS,
      };
      const legs = directionSchema.options.flatMap(
        way => planLeg(day, way) ?? []
      );
      planned.push({ userId, date, duty, before, isChanged, legs });
    });
    await shareOutSeats(planned, seats);
    await planWaits(ctx, tenant, planned);
    yield planned;
  }
}

export async function planRoster(
  ...input: Parameters<typeof planRosterByLine>
): Promise<PlannedDay[]> {
  const lines: PlannedDay[][] = [];
  for await (const line of planRosterByLine(...input)) lines.push(line);
  return lines.flat();
}
