// Keeps every timetable's trips made up to the horizon as the days go by.

import { OrganisationEntity } from '../../db/entities/Organisation';
import { TimetableEntity } from '../../db/entities/Timetable';
import { inTransaction, type Context } from '../context';
import { insertTrips } from '../trips/addTrips';
import { lockCalendar, readTimetables, tripsMadeBy } from './readTimetables';
import { horizonOf } from './departures';
import { planSchedules } from './schedulePlan';

const extendFor = (ctx: Context, orgId: string) =>
  inTransaction(ctx, async tx => {
    const calendar = await lockCalendar(tx, { orgId });
    const timetables = await readTimetables(tx, { orgId });
    const trips = await tripsMadeBy(tx, timetables, calendar);
    const { create } = planSchedules(timetables, trips, calendar);
    await insertTrips(tx, { orgId }, create, { notifyDriver: false });
    await tx.db.update(
      TimetableEntity,
      { orgId },
      { madeUntil: horizonOf(calendar) }
    );
  });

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
  for (const { id, timezone, madeUntil } of organisations)
    if (madeUntil < horizonOf({ now, timezone })) await extendFor(ctx, id);
}
