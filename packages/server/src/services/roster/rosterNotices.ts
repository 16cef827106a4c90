// Tells riders of the roster days that they haven't heard of, as those stand now.
// As with trips, seats lost get a notice apart from seats gained.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { tripFactsSchema } from '@shiftline/shared/contracts/notices';
import type { RosterRun } from '@shiftline/shared/contracts/roster';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { shiftOfDuty } from '@shiftline/shared/rules/roster';
import {
  daysBetween,
  localTime,
  millis,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { joined } from '@shiftline/shared/words/phrase';
import { rosterLines } from '@shiftline/shared/words/rosterText';
import { word } from '@shiftline/shared/words/word';
import { Any, LessThanOrEqual } from 'typeorm';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import { UserEntity } from '../../db/entities/User';
import { batchesOf } from '../../lib/batches';
import { byId, groupBy, idsOf, memoize } from '../../lib/collections';
import { cachedInstantText } from '../../lib/instantText';
import { readBookings } from '../bookings/readBookings';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import type { Context, Tenant, Tx } from '../context';
import { notify, type AddressedNotice } from '../notifications/notify';
import { lockSetup } from '../organisations/lockSetup';
import { readLocalDate } from '../organisations/readOrganisation';
import { readShifts } from '../shifts/shifts';
import type { PlannedDay, PlannedLeg } from './planLeg';
import { readStandingDays } from './readRoster';
import { takeUntoldDays, type Seat, type Untold } from './roster.sql';

const PEOPLE_PER_STEP = 50;

interface News {
  userId: string;
  kind: 'trip_assigned' | 'trip_cancelled';
  roster: RosterRun[];
  /** The seats gained or lost. */
  seats: { id: string; tripId: string; pickupAt: number }[];
}

type RunLeg = RosterRun['legs'][number];

const isSameLeg = (a: RunLeg, b: RunLeg | undefined) =>
  a.direction === b?.direction &&
  a.state === b.state &&
  a.waiting === b.waiting &&
  a.pickup?.time === b.pickup?.time &&
  a.pickup?.stop === b.pickup?.stop;

function runsOf(
  days: PlannedDay[],
  shifts: Shift[],
  timeOf: (instant: number) => string
): RosterRun[] {
  const runs: RosterRun[] = [];
  for (const { date, duty, legs: planned } of days) {
    const shift = shiftOfDuty(duty, shifts)?.name ?? null;
    const legs = planned.map(({ direction, state, held, waitsFor }) => ({
      direction,
      state,
      ...(waitsFor && { waiting: true }),
      pickup: held
        ? { time: timeOf(held.pickupAt), stop: held.stopName }
        : null,
    }));
    const run = runs.at(-1);
    const continues =
      run?.shift === shift &&
      daysBetween(run.untilDate, date) === 1 &&
      weekdayOf(date) > 1 &&
      run.legs.length === legs.length &&
      run.legs.every((leg, index) => isSameLeg(leg, legs[index]));
    if (continues) run.untilDate = date;
    else runs.push({ fromDate: date, untilDate: date, shift, legs });
  }
  return runs;
}

async function readNews(
  tx: Tx,
  tenant: Tenant,
  untold: Untold[],
  timezone: string
) {
  const shifts = await readShifts(tx, tenant);
  const timeOf = memoize((instant: number) => localTime(instant, timezone));
  const releasedIds = new Map(untold.map(one => [one.userId, one.releasedIds]));
  const released = byId(
    await readBookings(
      tx,
      tenant,
      untold.flatMap(one => Object.values(one.releasedIds ?? {}).flat())
    )
  );
  const lostOn = ({ userId, date }: PlannedDay) =>
    (releasedIds.get(userId)?.[date] ?? [])
      .flatMap(id => released.get(id) ?? [])
      .map(seat => ({ ...seat, pickupAt: millis(seat.pickupAt) }));
  const now = millis(tx.clock.now());
  const isComing = (leg: PlannedLeg): leg is PlannedLeg & { held: Seat } =>
    leg.state === 'booked' && leg.held !== undefined && leg.held.pickupAt > now;
  const bookedOn = ({ legs }: PlannedDay) =>
    legs.filter(isComing).map(({ held }) => held);

  const asked = untold.flatMap(({ userId, dates }) =>
    dates.map(date => ({ userId, date }))
  );
  const people = groupBy(
    await readStandingDays(tx, tenant, asked),
    ({ userId }) => userId
  );

  return [...people].flatMap(([userId, days]) => {
    const newsOf = (
      kind: News['kind'],
      some: PlannedDay[],
      seatsOn: (day: PlannedDay) => News['seats']
    ): News => ({
      userId,
      kind,
      roster: runsOf(some, shifts, timeOf),
      seats: some.flatMap(seatsOn).sort((a, b) => a.pickupAt - b.pickupAt),
    });
    const loses = (day: PlannedDay) => lostOn(day).length > 0;
    const gains = (day: PlannedDay) => day.legs.some(isComing);
    // A day that does neither is no reason for a second notice.
    const losing = days.some(loses)
      ? days.filter(day => loses(day) || !gains(day))
      : [];
    const working = days.filter(day => gains(day) || !losing.includes(day));
    return [
      newsOf('trip_cancelled', losing, lostOn),
      newsOf('trip_assigned', working, bookedOn),
    ].filter(({ roster }) => roster.length > 0);
  });
}

/** Beside the roster it names its seats, as any notice of its kind does. */
function toNotice(
  { userId, kind, roster, seats: [, ...later] }: News,
  first: Booking | undefined,
  instantText: (ms: number) => string
): AddressedNotice {
  if (!first) {
    const message = word(joined(rosterLines(roster), '\n'));
    return {
      userId,
      kind: 'announcement',
      payload: { message, tripId: null, roster },
    };
  }
  const payload = {
    ...tripFactsSchema.parse({ ...first, bookingId: first.id }),
    laterPickups: later.map(({ pickupAt }) => instantText(pickupAt)),
    roster,
  };
  const address = { userId, laterTripIds: later.map(({ tripId }) => tripId) };
  return kind === 'trip_assigned'
    ? { ...address, kind, payload }
    : { ...address, kind, payload: { ...payload, tripRuns: true } };
}

async function notifyRiders(tx: Tx, tenant: Tenant, userIds: string[]) {
  const { timezone } = await lockSetup(tx, tenant, true);
  const untold = await takeUntoldDays(tx.db, { userIds });
  const news = await readNews(tx, tenant, untold, timezone);
  const firstIds = news.flatMap(({ seats }) => seats[0]?.id ?? []);
  const firsts = byId(await readBookings(tx, tenant, firstIds));
  const instantText = cachedInstantText();
  await notify(
    tx,
    tenant,
    news.map(one =>
      toNotice(one, firsts.get(one.seats[0]?.id ?? ''), instantText)
    )
  );
}

async function selectRidersDue(
  ctx: Context,
  { orgId }: Tenant,
  userIds?: string[]
) {
  const today = await readLocalDate(ctx, { orgId });
  return ctx.db
    .createQueryBuilder(RosterDayEntity, 'rostered')
    .select('rostered.userId', 'id')
    .where({
      orgId,
      notifyOn: LessThanOrEqual(today),
      ...(userIds && { userId: Any(userIds) }),
    });
}

export const sendRosterNotices: BulkTask<{ userIds?: string[] }> = {
  kind: 'roster notices',
  async plan(ctx, job) {
    // Stop by stop, so that a step reads few trips, and seats that are alike.
    const riders = await (
      await selectRidersDue(ctx, job, job.input.userIds)
    )
      .innerJoin(UserEntity, 'rider', 'rider.id = rostered.userId')
      .groupBy('rider.routeId, rider.homeStopId, rostered.userId')
      .orderBy('rider.routeId, rider.homeStopId')
      .getRawMany<{ id: string }>();
    return [...batchesOf(idsOf(riders), PEOPLE_PER_STEP)].map(
      (userIds, lane) => ({
        lane,
        run: (tx: Tx) => notifyRiders(tx, job, userIds),
      })
    );
  },
  // Days that a failing step left untold stay due, so the sweep tries them again.
  finish: () => Promise.resolve(),
};

/** Once the transaction commits, tells these riders, or all, what is due. */
export async function startRosterNotices(
  tx: Tx,
  tenant: Tenant,
  userIds?: string[]
) {
  if (await (await selectRidersDue(tx, tenant, userIds)).limit(1).getRawOne())
    await startBulkJob(tx, tenant, sendRosterNotices, { userIds });
}
