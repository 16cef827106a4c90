// Gives the demo its shifts, and keeps its roster filled to the end of next week.

import type { Duty } from '@shiftline/shared/contracts/roster';
import {
  datesFrom,
  localDate,
  startOfWeek,
} from '@shiftline/shared/rules/time';
import { Any, MoreThanOrEqual } from 'typeorm';
import { RosterDayEntity } from '../../packages/server/src/db/entities/RosterDay';
import { ShiftEntity } from '../../packages/server/src/db/entities/Shift';
import { UserEntity } from '../../packages/server/src/db/entities/User';
import { idsOf } from '../../packages/server/src/lib/collections';
import {
  inTransaction,
  type Context,
} from '../../packages/server/src/services/context';
import { applyRoster } from '../../packages/server/src/services/roster/applyRoster';
import { readShifts } from '../../packages/server/src/services/shifts/shifts';
import { TOWN_TIMEZONE } from '../town/grid';
import { SHIFTS } from './lines';
import { DEMO_ORG_ID as orgId } from './logins';
import { readRiders, type Rider } from './riders';
import { shiftOn } from './workers';

async function addShifts({ db }: Context, riders: Rider[]) {
  if (await db.existsBy(RosterDayEntity, { orgId })) return;
  if (!(await db.existsBy(ShiftEntity, { orgId })))
    await db.insert(
      ShiftEntity,
      Object.values(SHIFTS).map(shift => ({ ...shift, orgId }))
    );
  await db.update(
    UserEntity,
    { id: Any(idsOf(riders.filter(rider => rider.booksDaysAhead))) },
    { booksRosteredShifts: false }
  );
}

export async function fillRoster(ctx: Context): Promise<void> {
  const riders = (await readRiders(ctx)).filter(rider => rider.isRostered);
  await addShifts(ctx, riders);
  const shifts = await readShifts(ctx, { orgId });
  const monday = startOfWeek(localDate(ctx.clock.now(), TOWN_TIMEZONE));
  const stored = await ctx.db.find(RosterDayEntity, {
    select: { userId: true, date: true },
    where: { orgId, date: MoreThanOrEqual(monday) },
  });
  const known = new Set(stored.map(({ userId, date }) => userId + date));

  function dutyOn(rider: Rider, date: string): Duty {
    const worked = shiftOn(rider, date);
    const shift = shifts.find(
      ({ name }) => worked && name === SHIFTS[worked].name
    );
    if (shift) return { kind: 'shift', shiftId: shift.id };
    return { kind: 'off' };
  }
  const days = datesFrom(monday, 14).flatMap(date =>
    riders
      .filter(({ id }) => !known.has(id + date))
      .map(rider => ({ userId: rider.id, date, duty: dutyOn(rider, date) }))
  );
  if (days.length === 0) return;
  await inTransaction(ctx, async tx => {
    await applyRoster(tx, { orgId }, days);
    await tx.db.update(RosterDayEntity, { orgId }, { notifyOn: null });
  });
}
