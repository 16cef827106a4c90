// Says what roster days would book, move, release or leave without a seat. It
// writes nothing.

import { directionSchema } from '@shiftline/shared/contracts/fields';
import type { Duty } from '@shiftline/shared/contracts/roster';
import { isActive } from '@shiftline/shared/rules/bookings';
import { dutyKey } from '@shiftline/shared/rules/roster';
import { addDays, DAY_MS, MINUTE_MS } from '@shiftline/shared/rules/time';
import { batchesInTurns, eachInTurns } from '../../lib/batches';
import { addToGroup, byId, memoize } from '../../lib/collections';
import { readAwayDays } from '../bookings/readAbsences';
import type { Context, Tenant } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { readExtraTrips } from './extraTrips';
import { planLeg, shiftDateOf, type PlannedDay } from './planLeg';
import { readSeats, readStoredDays } from './readStored';
import type { Seat, StoredDay } from './roster.sql';
import {
  readRiders,
  readRosterSite,
  travelWindow,
  type DateRange,
  type Line,
  type Supposition,
} from './rosterSite';
import { noteEndedWaits, planWaits } from './rosterWaits';
import { seatLegs } from './seatLegs';

export interface RosterInput {
  userId: string;
  /** The day on which the shift starts. */
  date: string;
  /** Left out, the stored duty is planned again. */
  duty?: Duty;
}

export interface PlanOptions {
  /** A shift with new hours, whose days count as changed. */
  retimedShiftId?: string;
  /** Locks the riders and their buses, so that the plan stays true. */
  lock?: boolean;
  supposing?: Supposition;
}

/** Over stored days and their riders: whoever was rostered first gets the last seat. */
export const ROSTER_ORDER = '"setAt", "fullName", "staffNumber", email, date';

const PEOPLE_PER_READ = 250;

function rangeOf(days: readonly RosterInput[]): DateRange {
  const range = { from: '9999', to: '' };
  for (const { date } of days) {
    if (date < range.from) range.from = date;
    if (date > range.to) range.to = date;
  }
  return range;
}

/** Returns a look-up of each person's bookings and stored days. */
async function readSeatsAndDays(
  ctx: Context,
  days: readonly RosterInput[],
  timezone: string,
  supposing?: Supposition
) {
  const dates = rangeOf(days);
  const window = travelWindow(dates, timezone);
  const recordOf = memoize((_userId: string) => ({
    stored: new Map<string, StoredDay>(),
    seats: new Array<Seat>(),
    /** A seat that the roster holds concerns only its own day. */
    rostered: new Map<string, Seat[]>(),
    others: new Array<Seat>(),
  }));
  const everyone = [...new Set(days.map(({ userId }) => userId))];
  for await (const userIds of batchesInTurns(everyone, PEOPLE_PER_READ)) {
    for (const seat of await readSeats(ctx, userIds, window)) {
      if (supposing?.cancelledTripIds.has(seat.tripId)) continue;
      const { seats, rostered, others } = recordOf(seat.riderId);
      seats.push(seat);
      if (seat.rosterDate && isActive(seat))
        addToGroup(rostered, seat.rosterDate, seat);
      else others.push(seat);
    }
    for (const day of await readStoredDays(ctx, userIds, dates))
      recordOf(day.userId).stored.set(day.date, day);
  }
  return recordOf;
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
  { retimedShiftId, lock, supposing }: PlanOptions = {}
): AsyncGenerator<PlannedDay[]> {
  if (days.length === 0) return;
  const { cancelCutoffMin } = await readOrganisation(ctx, tenant);
  const everyone = await readRiders(ctx, tenant, days, lock);
  const dates = rangeOf(days);
  const site = await readRosterSite(
    ctx,
    tenant,
    everyone,
    dates,
    lock,
    supposing
  );
  const isAway = await readAwayDays(ctx, tenant, {
    ...dates,
    from: addDays(dates.from, -1),
  });
  const extraTrips = await readExtraTrips(ctx, tenant, dates, site.timezone);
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
    (await readSeatsAndDays(ctx, days, site.timezone, supposing));
  for (const [line, inputs] of daysByLine) {
    const recordOf =
      readForAll ||
      (await readSeatsAndDays(ctx, inputs, site.timezone, supposing));
    const planned: PlannedDay[] = [];
    await eachInTurns(inputs, ({ userId, date, duty: given }) => {
      const rider = riders.get(userId);
      const { stored, rostered, others } = recordOf(userId);
      const before = stored.get(date);
      const duty = given ?? before?.duty;
      if (!rider || !duty) return;
      const key = dutyKey(duty);
      const isSameDuty = before && dutyKey(before.duty) === key;
      const isChanged = !isSameDuty || key === retimedShiftId;
      const span = site.spanOf(date, duty);
      const dayStart = startOf(date);
      const day = {
        rider,
        line,
        date,
        now,
        isChanged,
        isAway: isAway(userId, shiftDateOf({ line, span, date }, 'to_work')),
        extraTrips: extraTrips.get(userId),
        span,
        seats: others
          .filter(({ departAt }) => Math.abs(departAt - dayStart) < 3 * DAY_MS)
          .concat(rostered.get(date) ?? []),
        setAt: isSameDuty ? before.setAt : now,
        // Only a changed duty may take a seat after the rider's own cut-off.
        settledUntil: isChanged ? now : now + cancelCutoffMin * MINUTE_MS,
      };
      const legs = directionSchema.options
        .map(way => planLeg(day, way))
        .filter(leg => leg !== undefined);
      planned.push({ userId, date, duty, before, isChanged, legs });
    });
    await noteEndedWaits(ctx, planned);
    await seatLegs(ctx, tenant, planned, id => recordOf(id).seats);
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
