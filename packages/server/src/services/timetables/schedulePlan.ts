// Compares what timetables ask for with the trips that they have made.

import type { TimetableFields } from '@shiftline/shared/contracts/admin/timetables';
import type { TripEntity } from '../../db/entities/Trip';
import type { TripDraft } from '../trips/addTrips';
import { changesAnything, type TripRevision } from '../trips/reviseTrips';
import {
  departuresOf,
  horizonOf,
  isClosed,
  PATTERN_FIELDS,
  type Calendar,
  type Departure,
  type Pattern,
} from './departures';

export type Schedule = TimetableFields & Pattern & { id: string };

export interface SchedulePlan {
  create: TripDraft[];
  /** Trips that a closure or an earlier edit had cancelled. */
  restore: TripRevision[];
  revise: TripRevision[];
  cancel: TripEntity[];
  /** Trips that were added or edited by hand. */
  untouched: TripEntity[];
}

export const emptyPlan = (): SchedulePlan => ({
  create: [],
  restore: [],
  revise: [],
  cancel: [],
  untouched: [],
});

const slotOf = (trip: TripDraft | TripEntity) =>
  `${trip.timetableId} ${trip.timetableDate}`;

/** Hundreds of timetables share a few patterns, and timezone sums are slow. */
function draftsOf(
  schedules: readonly Schedule[],
  calendar: Calendar,
  until: string
): TripDraft[] {
  const byPattern = new Map<string, Departure[]>();
  return schedules.flatMap(schedule => {
    const { id: timetableId, routeId, vehicleId, driverId } = schedule;
    const pattern = JSON.stringify(schedule, [...PATTERN_FIELDS]);
    const departures =
      byPattern.get(pattern) ?? departuresOf(schedule, calendar, until);
    byPattern.set(pattern, departures);
    return departures.map(departure => ({
      ...departure,
      timetableId,
      routeId,
      vehicleId,
      driverId,
    }));
  });
}

function planScheduled(
  plan: SchedulePlan,
  trip: TripEntity,
  next: TripDraft | undefined,
  { now }: Calendar
) {
  if (trip.departAt <= now) return;
  if (trip.editedByHand) plan.untouched.push(trip);
  else if (!next) plan.cancel.push(trip);
  // Today's trip keeps its time when the new one has gone by already.
  else if (next.departAt > now && changesAnything({ trip, next }))
    plan.revise.push({ trip, next });
}

function planCancelled(
  plan: SchedulePlan,
  trip: TripEntity,
  wanted: TripDraft | undefined,
  calendar: Calendar
) {
  if (!wanted || trip.cancelledByHand) return;
  const next = trip.editedByHand ? trip : wanted;
  if (next.departAt > calendar.now && !isClosed(next.shiftDate, calendar))
    plan.restore.push({ trip, next });
}

/** A new timezone or a move across midnight can leave trips past the horizon. */
const lastDateOf = (trips: readonly TripEntity[], calendar: Calendar) =>
  trips.reduce(
    (last, { timetableDate: date }) => (date && date > last ? date : last),
    horizonOf(calendar)
  );

/** `trips` are all that these timetables have made from today on. */
export function planSchedules(
  schedules: readonly Schedule[],
  trips: readonly TripEntity[],
  calendar: Calendar
): SchedulePlan {
  const until = lastDateOf(trips, calendar);
  const drafts = draftsOf(schedules, calendar, until);
  const wanted = new Map(drafts.map(draft => [slotOf(draft), draft]));
  const plan = emptyPlan();
  for (const trip of trips) {
    const draft = wanted.get(slotOf(trip));
    wanted.delete(slotOf(trip));
    if (trip.status === 'scheduled') planScheduled(plan, trip, draft, calendar);
    if (trip.status === 'cancelled') planCancelled(plan, trip, draft, calendar);
  }
  plan.create = [...wanted.values()].filter(
    ({ departAt }) => departAt > calendar.now
  );
  return plan;
}
