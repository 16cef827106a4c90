// Compares what timetables ask for with the trips that they have made.

import { addDays, localDate } from '@shiftline/shared/rules/time';
import { isTripOver } from '@shiftline/shared/rules/trips';
import type { TripEntity } from '../../db/entities/Trip';
import { horizonOf, isClosed, type Calendar } from '../shifts/calendar';
import {
  changesAnything,
  termsChanged,
  type TripRevision,
} from '../trips/reviseTrips';
import { draftsOf, type Draft, type Schedule } from './departures';
import { periodsOf } from './versions';

export interface SchedulePlan {
  create: Draft[];
  /** Trips that a closure or an earlier edit had cancelled. */
  restore: TripRevision[];
  revise: TripRevision[];
  cancel: TripEntity[];
}

export const emptyPlan = (): SchedulePlan => ({
  create: [],
  restore: [],
  revise: [],
  cancel: [],
});

export const slotOf = (trip: Draft | TripEntity) =>
  `${trip.timetableId} ${trip.timetableDate}`;

/** A new timezone or a move across midnight can leave trips past the horizon. */
function wantedBySlot(
  schedules: readonly Schedule[],
  trips: readonly TripEntity[],
  calendar: Calendar
) {
  const lastSlot = trips.reduce(
    (last, { timetableDate: date }) => (date && date > last ? date : last),
    horizonOf(calendar)
  );
  const offsets = schedules.flatMap(periodsOf).map(one => one.dayOffset);
  const drafts = draftsOf(
    schedules,
    { ...calendar, closures: [] },
    addDays(localDate(calendar.now, calendar.timezone), -1),
    addDays(lastSlot, Math.max(0, ...offsets))
  );
  // A trip that was moved off a closed day isn't closed with it.
  const moved = new Set(
    trips
      .filter(
        ({ pinned }) =>
          pinned.includes('departAt') || pinned.includes('shiftDate')
      )
      .map(slotOf)
  );
  return new Map(
    drafts
      .filter(draft => moved.has(slotOf(draft)) || !isClosed(draft, calendar))
      .map(draft => [slotOf(draft), draft])
  );
}

/** What the timetable wants, but for the fields that it may not change. */
function revisionOf(trip: TripEntity, wanted: Draft, now: Date): TripRevision {
  const isTooLate =
    trip.status === 'scheduled' &&
    (trip.departAt <= now || wanted.departAt <= now);
  const kept = new Set(trip.pinned);
  if (isTooLate || kept.has('departAt')) kept.add('departAt').add('shiftDate');
  const source = (term: TripEntity['pinned'][number]) =>
    kept.has(term) ? trip : wanted;
  return {
    trip,
    next: {
      departAt: source('departAt').departAt,
      shiftDate: source('shiftDate').shiftDate,
      driverId: source('driverId').driverId,
      vehicleId: source('vehicleId').vehicleId,
    },
  };
}

const awaitsItsStart = (trip: TripEntity, now: Date) =>
  trip.status === 'scheduled' && !isTripOver(trip, now);

function canComeBack({ trip, next }: TripRevision, calendar: Calendar) {
  const finishAt = +next.departAt + (+trip.finishAt - +trip.departAt);
  return (
    trip.status === 'cancelled' &&
    !trip.cancelledByHand &&
    next.departAt > calendar.now &&
    !isClosed({ ...trip, ...next, finishAt }, calendar)
  );
}

/** `trips` are those of `tripsMadeBy`. With only some, `create` means nothing. */
export function planSchedules(
  schedules: readonly Schedule[],
  trips: readonly TripEntity[],
  calendar: Calendar
): SchedulePlan {
  const { now } = calendar;
  const wanted = wantedBySlot(schedules, trips, calendar);
  const plan = emptyPlan();
  for (const trip of trips) {
    const draft = wanted.get(slotOf(trip));
    wanted.delete(slotOf(trip));
    const revision = draft && revisionOf(trip, draft, now);
    if (revision && canComeBack(revision, calendar))
      plan.restore.push(revision);
    if (!awaitsItsStart(trip, now)) continue;
    if (!revision && trip.departAt > now) plan.cancel.push(trip);
    if (revision && changesAnything(revision)) plan.revise.push(revision);
  }
  const horizon = horizonOf(calendar);
  plan.create = [...wanted.values()].filter(
    ({ date, departAt }) => departAt > now && date <= horizon
  );
  return plan;
}

/** The trips that an edit is meant for, and that don't follow it in full. */
export function findExceptions(
  [before, after]: [Schedule, Schedule],
  trips: readonly TripEntity[],
  calendar: Calendar
) {
  const { now } = calendar;
  const earlier = wantedBySlot([before], trips, calendar);
  const later = wantedBySlot([after], trips, calendar);
  const byHand: TripEntity[] = [];
  const tooLate: TripEntity[] = [];
  for (const trip of trips.filter(one => awaitsItsStart(one, now))) {
    const [was, wanted] = [earlier.get(slotOf(trip)), later.get(slotOf(trip))];
    const edited = was && wanted ? termsChanged(was, wanted) : [];
    const ignored = wanted
      ? termsChanged(revisionOf(trip, wanted, now).next, wanted).filter(term =>
          edited.includes(term)
        )
      : [];
    const outlasts = !wanted && was && trip.departAt <= now;
    const missesTime =
      ignored.includes('departAt') && !trip.pinned.includes('departAt');
    if (outlasts || missesTime) tooLate.push(trip);
    else if (ignored.length > 0 && trip.pinned.length > 0) byHand.push(trip);
  }
  return { byHand, tooLate };
}
