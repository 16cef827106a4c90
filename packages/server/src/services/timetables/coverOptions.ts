// Lists the work that needs cover, and which drivers or buses are free for it.

import {
  CLASHES_WITHIN_DAYS,
  type CoverNeed,
  type CoverOptions,
} from '@shiftline/shared/contracts/admin/covers';
import { LAST_DATE } from '@shiftline/shared/contracts/fields';
import { compareNames } from '@shiftline/shared/rules/search';
import {
  addDays,
  includesDate,
  localDate,
  localTime,
  spanOfDates,
} from '@shiftline/shared/rules/time';
import { Between, In } from 'typeorm';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { IN_USE } from '../../db/filters';
import { eachInTurns } from '../../lib/batches';
import type { Caller, Context } from '../context';
import { horizonOf, readCalendar } from '../shifts/calendar';
import { readCoveredWork } from './covers';
import { draftsOf } from './departures';

async function readCandidates(
  { db }: Context,
  { orgId }: Caller,
  kind: CoverNeed['kind']
) {
  if (kind === 'vehicle')
    return (await db.findBy(VehicleEntity, { orgId, ...IN_USE })).map(
      ({ id, plate, capacity }) => ({ id, name: plate, capacity })
    );
  return (
    await db.findBy(UserEntity, { orgId, role: 'driver', active: true })
  ).map(({ id, fullName }) => ({ id, name: fullName, capacity: null }));
}

type CrewedTrip = Pick<
  TripEntity,
  'driverId' | 'vehicleId' | 'departAt' | 'finishAt'
>;

export async function readCoverOptions(
  ctx: Context,
  caller: Caller,
  need: CoverNeed
): Promise<CoverOptions> {
  const { kind, coveredId, exceptIds } = need;
  const calendar = await readCalendar(ctx, caller);
  const { timezone } = calendar;
  const { term, dates, all, timetables, trips, singles, running } =
    await readCoveredWork(ctx, caller, calendar, need);

  const lastSearched = addDays(dates.fromDate, CLASHES_WITHIN_DAYS);
  const [untilDate = lastSearched] = [
    dates.untilDate ?? LAST_DATE,
    lastSearched,
  ].sort();
  // A day more at each end takes in the trips that run across midnight.
  const [first, last] = [addDays(dates.fromDate, -1), addDays(untilDate, 1)];
  const { start, end } = spanOfDates(first, last, timezone);
  const made = await ctx.db
    .createQueryBuilder(TripEntity, 'trip')
    .select('"driverId", "vehicleId", "departAt", "finishAt"')
    .where({
      orgId: caller.orgId,
      status: In(['scheduled', 'started']),
      departAt: Between(start, end),
    })
    .getRawMany<CrewedTrip>();
  const firstUnmade = [first, addDays(horizonOf(calendar), 1)].sort()[1];
  const unmade = draftsOf(all, calendar, firstUnmade, last);

  const chosen = trips.filter(
    trip =>
      !exceptIds.includes(
        singles.includes(trip) ? trip.id : (trip.timetableId ?? '')
      )
  );
  const toCover = [
    ...chosen.filter(trip => localDate(trip.departAt, timezone) <= untilDate),
    ...unmade.filter(
      draft =>
        draft[term] === coveredId &&
        includesDate({ ...dates, untilDate }, draft.date) &&
        !exceptIds.includes(draft.timetableId)
    ),
  ].map(({ departAt, finishAt }) => ({ from: +departAt, until: +finishAt }));

  const clashes = new Map<string, Set<object>>();
  await eachInTurns([...made, ...unmade], run => {
    const [from, until] = [+run.departAt, +run.finishAt];
    for (const trip of toCover)
      if (from < trip.until && trip.from < until)
        clashes.set(run[term], (clashes.get(run[term]) ?? new Set()).add(trip));
  });

  const seatsNeeded = Math.max(0, ...chosen.map(trip => trip.seatsTaken));
  const isTooSmall = ({ capacity }: { capacity: number | null }) =>
    Number((capacity ?? Infinity) < seatsNeeded);
  const standIns = (await readCandidates(ctx, caller, kind))
    .filter(({ id }) => id !== coveredId)
    .map(one => ({ ...one, clashes: clashes.get(one.id)?.size ?? 0 }))
    .sort(
      (a, b) =>
        isTooSmall(a) - isTooSmall(b) ||
        a.clashes - b.clashes ||
        compareNames(a.name, b.name)
    );

  return {
    work: [
      ...timetables
        .map(({ id, schedule, period: { departTime, weekdays } }) => ({
          id,
          routeName: schedule.routeName,
          direction: schedule.direction,
          departTime,
          weekdays,
          date: null,
        }))
        .sort((a, b) => a.departTime.localeCompare(b.departTime)),
      ...singles.map(({ id, routeName, direction, departAt }) => ({
        id,
        routeName,
        direction,
        departTime: localTime(departAt, timezone),
        weekdays: [],
        date: localDate(departAt, timezone),
      })),
    ],
    trips: toCover.length,
    searchedUntil: untilDate === dates.untilDate ? null : untilDate,
    seatsNeeded,
    runningTripId: running?.id ?? null,
    standIns,
  };
}
