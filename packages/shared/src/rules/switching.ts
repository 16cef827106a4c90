// What a switch to another bus means for the seat left, and for the day's other.

import type { Booking } from '../contracts/bookings';
import { canGiveUp } from './bookingOptions';
import { isActive } from './bookings';
import { bothWays, patternOf } from './dayPatterns';
import { isStranded } from './stranded';
import { addMinutes } from './time';
import { availabilityOf, oppositeOf } from './trips';
import { leavesAround } from './waitlist';
import { planLeg, type RiderWeek } from './weekLegs';
import { groupByShift, misfitOf } from './workDays';

const TIME_TO_UNDO_MIN = 1;

/** Whether a seat that is given up now could be taken again straight away. */
export function canReturnTo(seat: Booking, { trips, cutoffs, now }: RiderWeek) {
  const trip = trips.find(({ id }) => id === seat.tripId);
  // The first in line gets it at once.
  if (!trip || trip.waiting || isStranded(seat, now)) return false;
  const soon = addMinutes(now, TIME_TO_UNDO_MIN);
  return availabilityOf({ ...trip, seatsLeft: 1 }, cutoffs, soon) === 'open';
}

/**
 * The day's other seat, if `held` has become another shift's `moved`, with that
 * shift's trip if it has room. `week` is from before the switch.
 */
export function otherLegOf(week: RiderWeek, held: Booking, moved: Booking) {
  const { bookings, shifts, timezone, cutoffs, now } = week;
  const direction = oppositeOf(held.direction);
  const seat = groupByShift(bookings.filter(isActive), [], timezone).find(
    day => day[held.direction]?.id === held.id
  )?.[direction];
  const [day] = groupByShift([moved], shifts, timezone);
  if (!seat || !day || leavesAround(held, moved)) return undefined;
  if (!canGiveUp(seat, cutoffs, now)) return undefined;

  const pattern = bothWays(week, patternOf(day, timezone));
  const { state, trip } = planLeg(week, day.date, direction, pattern, seat);
  if (state === 'booked') return undefined;
  const hasRoom = state === 'switch' && trip?.routeId === seat.routeId;
  const misfit =
    direction === 'to_home' ? misfitOf(moved, seat) : misfitOf(seat, moved);
  return { seat, trip: hasRoom ? trip : undefined, stillFits: !misfit };
}
