// Finds the seats from earlier imports, on a sheet's dates, of which the sheet
// says nothing. They are kept unless the admin says to release them.

import type {
  Findings,
  PreviewDay,
} from '@shiftline/shared/contracts/admin/importQuestions';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { Any, IsNull, Not } from 'typeorm';
import { RosterDayEntity } from '../../db/entities/RosterDay';
import { batchesInTurns, eachInTurns } from '../../lib/batches';
import { byId, idsOf } from '../../lib/collections';
import type { Caller, Context } from '../context';
import { selectComingTrips } from '../network/comingWork';
import { selectSeats, selectStoredDays } from '../roster/roster.sql';
import { travelWindow } from '../roster/rosterSite';
import type { Person } from './directory';
import type { OpenSheet } from './sheetRoster';

const FEW_PEOPLE = 50;
const PEOPLE_PER_READ = 100;

/** None if they outnumber those in it: one team's sheet hasn't dropped the other teams. */
async function readDropped(
  ctx: Context,
  caller: Caller,
  sheet: OpenSheet,
  dates: string[]
) {
  const others = byId(
    sheet.directory.everyone.filter(
      one =>
        isPassenger(one) &&
        !sheet.people.has(one) &&
        !sheet.perhapsListed.has(one.id)
    )
  );
  if (others.size === 0) return [];
  const most = Math.max(FEW_PEOPLE, sheet.people.size);
  const ids = [...others.keys()];
  const seated = await selectComingTrips(ctx, caller)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .select('DISTINCT seat."riderId" AS id')
    .andWhere({ shiftDate: Any(dates) })
    .andWhere(
      `seat.status = 'booked' AND seat.source = 'import' AND seat.riderId = ANY(:ids)`,
      { ids }
    )
    .limit(most + 1)
    .getRawMany<{ id: string }>();
  const waiting = await ctx.db
    .createQueryBuilder(RosterDayEntity, 'rostered')
    .select('DISTINCT "userId" AS id')
    .where({
      orgId: caller.orgId,
      date: Any(dates),
      userId: Any(ids),
      openLegs: Not(IsNull()),
    })
    .limit(most + 1)
    .getRawMany<{ id: string }>();
  const dropped = new Set(idsOf([...seated, ...waiting]));
  return dropped.size > most
    ? []
    : [...dropped].flatMap(id => others.get(id) ?? []);
}

/** Adds their days to `sheet.people`. `dates` are in order. */
export async function addLeftOut(
  ctx: Context,
  caller: Caller,
  sheet: OpenSheet,
  dates: string[]
): Promise<Findings['leftOut']> {
  const [from, to] = [dates[0], dates.at(-1)];
  if (!from || !to) return [];
  const covered = new Set(dates);
  const isSilent = (rider: Person, date: string) => {
    const { days, tripRows } = sheet.people.get(rider) ?? {};
    return covered.has(date) && !days?.get(date)?.row && !tripRows?.has(date);
  };
  const dropped = new Set(await readDropped(ctx, caller, sheet, dates));
  const riders = byId([...dropped]);
  await eachInTurns(sheet.people.values(), ({ rider }) => {
    if (rider && dates.some(date => isSilent(rider, date)))
      riders.set(rider.id, rider);
  });

  const found = { blank: new Array<string>(), dropped: new Array<string>() };
  function add(riderId: string, date: string, leg: PreviewDay['legs'][number]) {
    const rider = riders.get(riderId);
    if (!rider || !isSilent(rider, date)) return;
    const omission = dropped.has(rider) ? 'dropped' : 'blank';
    const { days } = sheet.personFor(rider);
    const day: PreviewDay = days.get(date) ?? { date, omission, legs: [] };
    if (sheet.job.answers.release?.includes(omission))
      day.duty = { kind: 'off' };
    day.legs.push(leg);
    days.set(date, day);
    found[omission].push(riderId);
  }

  const window = travelWindow(
    { from, to },
    sheet.directory.organisation.timezone
  );
  const now = ctx.clock.now().getTime();
  for await (const userIds of batchesInTurns(
    [...riders.keys()],
    PEOPLE_PER_READ
  )) {
    for (const seat of await selectSeats(ctx.db, { userIds, ...window }))
      if (
        seat.source === 'import' &&
        seat.status === 'booked' &&
        seat.departAt > now
      )
        add(seat.riderId, seat.rosterDate ?? seat.shiftDate, {
          direction: seat.direction,
          state: 'booked',
          pickupAt: sheet.instantText(seat.pickupAt),
        });
    for (const { userId, date, duty, openLegs } of await selectStoredDays(
      ctx.db,
      { userIds, from, to }
    )) {
      for (const { direction, state } of openLegs ?? [])
        if (state === 'later') add(userId, date, { direction, state });
      const day = sheet.people.get(riders.get(userId) ?? '')?.days.get(date);
      if (day?.omission) day.before = duty;
    }
  }
  return (['blank', 'dropped'] as const)
    .map(omission => ({
      omission,
      seats: found[omission].length,
      people: new Set(found[omission]).size,
    }))
    .filter(({ seats }) => seats > 0);
}
