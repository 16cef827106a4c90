// Keeps every timetable's trips made up to the horizon as the days go by.

import { OrganisationEntity } from '../../db/entities/Organisation';
import { TimetableEntity } from '../../db/entities/Timetable';
import { batchesInTurns } from '../../lib/batches';
import { idsOf } from '../../lib/collections';
import { asBulk, inTransaction, type Context } from '../context';
import { horizonOf } from '../shifts/calendar';
import { sweepEach } from '../sweep';
import { TIMETABLES_PER_STEP } from './applyCalendar';
import { addMissingTrips } from './applySchedule';
import { readSchedules } from './readTimetables';

async function extendFor(ctx: Context, orgId: string) {
  const all = idsOf(await readSchedules(ctx, { orgId }));
  for await (const ids of batchesInTurns(all, TIMETABLES_PER_STEP))
    await inTransaction(asBulk(ctx), tx =>
      addMissingTrips(tx, { orgId }, ids, { notifyDriver: false })
    );
}

export async function extendTimetables(ctx: Context): Promise<void> {
  const organisations = await ctx.db
    .createQueryBuilder(OrganisationEntity, 'org')
    .innerJoin(TimetableEntity, 'timetable', 'timetable.orgId = org.id')
    .select('org.id', 'id')
    .addSelect('org.timezone', 'timezone')
    .addSelect(`min(coalesce("madeUntil", 'epoch'))`, 'madeUntil')
    .groupBy('org.id')
    .getRawMany<{ id: string; timezone: string; madeUntil: string }>();

  const now = ctx.clock.now();
  const due = organisations.filter(
    ({ timezone, madeUntil }) => madeUntil < horizonOf({ now, timezone })
  );
  await sweepEach(ctx, 'timetables', idsOf(due), id => extendFor(ctx, id));
}
