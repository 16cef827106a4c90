// Gives a driver's or a bus's work to another. Timetables change for those
// dates, so trips that are made later follow, and the work returns by itself.

import type {
  Cover,
  CoverNeed,
} from '@shiftline/shared/contracts/admin/covers';
import { addDays, includesDate, localDate } from '@shiftline/shared/rules/time';
import { joined } from '@shiftline/shared/words/phrase';
import { UserEntity } from '../../db/entities/User';
import { VehicleEntity } from '../../db/entities/Vehicle';
import { whereDatesAre } from '../../db/filters';
import { idsOf } from '../../lib/collections';
import { badRequest, found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context, Tenant, Tx } from '../context';
import { selectComingTrips, workPhrases } from '../network/comingWork';
import { horizonOf, lockCalendar, type Calendar } from '../shifts/calendar';
import { transactional } from '../transactional';
import { holdDriver, holdVehicle } from '../trips/crew';
import { changeTimetables } from './applyCalendar';
import { describePlan, overlapsOfPlan, saveVersions } from './applySchedule';
import { draftsOf } from './departures';
import { readSchedules, tripsMadeBy } from './readTimetables';
import { planSchedules, slotOf } from './schedulePlan';
import { describeDates } from './timetableActivity';
import { amend, periodsOf, sharedDates } from './versions';

async function readName(
  { db }: Context,
  { orgId }: Tenant,
  kind: Cover['kind'],
  id: string
) {
  return kind === 'driver'
    ? found(await db.findOneBy(UserEntity, { id, orgId }), kind).fullName
    : found(await db.findOneBy(VehicleEntity, { id, orgId }), kind).plate;
}

/** The timetables and trips that have the driver or bus on those dates. */
export async function readCoveredWork(
  ctx: Context,
  tenant: Tenant,
  calendar: Calendar,
  need: CoverNeed
) {
  const { kind, coveredId } = need;
  const name = await readName(ctx, tenant, kind, coveredId);
  const today = localDate(calendar.now, calendar.timezone);
  const dates = sharedDates(need, { fromDate: today, untilDate: null });
  if (!dates) throw badRequest('invalid.timePassed').at('untilDate');

  const term = `${kind}Id` as const;
  const all = await readSchedules(ctx, tenant);
  const timetables = all.flatMap(schedule => {
    const period = periodsOf(schedule).find(
      one => one[term] === coveredId && sharedDates(one, dates)
    );
    return period ? { id: schedule.id, schedule, period } : [];
  });

  const coming = selectComingTrips(ctx, tenant).andWhere({ [term]: coveredId });
  const span = { from: need.fromDate, to: dates.untilDate ?? undefined };
  whereDatesAre(coming, 'trip.departAt', span, calendar.timezone);
  const onThoseDates = await coming.orderBy('trip.departAt').getMany();
  const trips = onThoseDates.filter(({ status }) => status === 'scheduled');
  // A move across midnight can leave a trip one day past the horizon.
  const lastMade = addDays(horizonOf(calendar), 1);
  const timetabled = new Set(
    draftsOf(
      timetables.map(({ schedule }) => schedule),
      calendar,
      dates.fromDate,
      lastMade
    )
      .filter(
        draft => draft[term] === coveredId && includesDate(dates, draft.date)
      )
      .map(slotOf)
  );
  return {
    name,
    term,
    today,
    dates,
    all,
    timetables,
    trips,
    /** Those that were added, or given this driver or bus, by hand. */
    singles: trips.filter(
      trip => trip.pinned.includes(term) || !timetabled.has(slotOf(trip))
    ),
    running: onThoseDates.find(({ status }) => status === 'started'),
  };
}

async function planCover(
  tx: Tx,
  tenant: Tenant,
  calendar: Calendar,
  cover: Cover
) {
  const { kind, coveredId: fromId, replacementId: toId, exceptIds } = cover;
  const work = await readCoveredWork(tx, tenant, calendar, cover);
  await (kind === 'driver' ? holdDriver : holdVehicle)(tx, tenant, toId);
  if (fromId === toId) throw badRequest('invalid.ownCover').at('replacementId');

  const { term, dates, today } = work;
  const isChosen = ({ id }: { id: string }) => !exceptIds.includes(id);
  const schedules = work.timetables
    .filter(isChosen)
    .map(({ schedule }) =>
      amend(schedule, dates, today, terms =>
        terms[term] === fromId ? { [term]: toId } : {}
      )
    );
  const singles = work.singles.filter(isChosen);
  const made = await tripsMadeBy(tx, schedules, calendar);
  // After midnight another day's trips are due, with or without the cover.
  const plan = { ...planSchedules(schedules, made, calendar), create: [] };
  plan.revise.push(
    ...singles.map(trip => ({ trip, next: { ...trip, [term]: toId } }))
  );
  return {
    ...work,
    schedules,
    plan,
    handOver: { tripIds: idsOf(singles), term, fromId, toId },
    effect: await describePlan(tx, tenant, plan),
  };
}

export const previewCover = transactional(async (tx, caller, cover: Cover) => {
  const calendar = await lockCalendar(tx, caller);
  const { plan, effect } = await planCover(tx, caller, calendar, cover);
  return { ...effect, overlaps: await overlapsOfPlan(tx, caller, plan) };
});

export async function addCover(ctx: Context, caller: Caller, cover: Cover) {
  const done = await changeTimetables(ctx, caller, async (tx, calendar) => {
    const { kind, coveredId, replacementId } = cover;
    const { name, dates, schedules, handOver, effect } = await planCover(
      tx,
      caller,
      calendar,
      cover
    );
    await saveVersions(tx, schedules);
    const work = workPhrases([
      ['timetables', schedules.length],
      ['comingTrips', effect.changed],
    ]);
    if (work.length > 0)
      await recordActivity(
        tx,
        caller,
        kind === 'driver' ? 'user.covered' : 'vehicle.covered',
        coveredId,
        {
          name,
          replacement: await readName(tx, caller, kind, replacementId),
          dates: describeDates(dates),
          work: joined(work, 'and'),
        }
      );
    return {
      effect: { ...effect, isNew: work.length > 0 },
      work: { timetableIds: idsOf(schedules), handOver },
    };
  });
  return done.effect;
}
