// Finds the seats from earlier imports, on a sheet's dates, of which the sheet
// says nothing. They are kept unless the admin says to release them.

import type {
  Findings,
  PreviewDay,
} from '@shiftline/shared/contracts/admin/importQuestions';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { batchesInTurns, eachInTurns } from '../../lib/batches';
import { byId, sumOf } from '../../lib/collections';
import type { Caller, Context } from '../context';
import { readSeats, readStoredDays } from '../roster/readStored';
import { travelWindow } from '../roster/rosterSite';
import type { Person } from './directory';
import { countImportedSeats } from './imports.sql';
import type { OpenSheet } from './sheetRoster';

const FEW_PEOPLE = 50;
const PEOPLE_PER_READ = 100;

async function readDropped(
  ctx: Context,
  caller: Caller,
  sheet: OpenSheet,
  dates: string[],
  window: ReturnType<typeof travelWindow>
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
  const counts = await countImportedSeats(ctx.db, {
    ...window,
    dates,
    orgId: caller.orgId,
    userIds: [...others.keys()],
    now: ctx.clock.now(),
  });
  return counts.flatMap(({ id, seats }) => {
    const rider = others.get(id);
    return rider ? { rider, seats } : [];
  });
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
  const window = travelWindow(
    { from, to },
    sheet.directory.organisation.timezone
  );
  const { release = [], listsDropped } = sheet.job.answers;
  const absent = await readDropped(ctx, caller, sheet, dates, window);
  // One team's sheet leaves out all the others, who are only counted until asked for.
  const isListed =
    listsDropped ||
    release.includes('dropped') ||
    absent.length <= Math.max(FEW_PEOPLE, sheet.people.size);
  const dropped = new Set(isListed ? absent.map(({ rider }) => rider) : []);
  const riders = byId([...dropped]);
  await eachInTurns(sheet.people.values(), ({ rider }) => {
    if (rider && dates.some(date => isSilent(rider, date)))
      riders.set(rider.id, rider);
  });

  const blank: string[] = [];
  function add(riderId: string, date: string, leg: PreviewDay['legs'][number]) {
    const rider = riders.get(riderId);
    if (!rider || !isSilent(rider, date)) return;
    const omission = dropped.has(rider) ? 'dropped' : 'blank';
    const { days } = sheet.personFor(rider);
    const day: PreviewDay = days.get(date) ?? { date, omission, legs: [] };
    if (release.includes(omission)) day.duty = { kind: 'off' };
    day.legs.push(leg);
    days.set(date, day);
    if (omission === 'blank') blank.push(riderId);
  }

  const now = ctx.clock.now().getTime();
  for await (const userIds of batchesInTurns(
    [...riders.keys()],
    PEOPLE_PER_READ
  )) {
    for (const seat of await readSeats(ctx, userIds, window))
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
    const stored = await readStoredDays(ctx, userIds, { from, to });
    for (const { userId, date, duty, openLegs } of stored) {
      for (const { direction, state, until, tripId } of openLegs ?? [])
        if (until > now && !tripId) add(userId, date, { direction, state });
      const day = sheet.people.get(riders.get(userId) ?? '')?.days.get(date);
      if (day?.omission) day.before = duty;
    }
  }
  const leftOut: Findings['leftOut'] = [
    {
      omission: 'blank',
      seats: blank.length,
      people: new Set(blank).size,
      isListed: true,
    },
    {
      omission: 'dropped',
      seats: sumOf(absent, ({ seats }) => seats),
      people: absent.length,
      isListed,
    },
  ];
  return leftOut.filter(({ seats }) => seats > 0);
}
