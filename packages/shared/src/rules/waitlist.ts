// How long a rider waits for a seat, and which other buses would do meanwhile.

import type { Direction } from '../contracts/fields';
import type { Trip } from '../contracts/trips';
import { addMinutes, millis, MINUTE_MS, type Time } from './time';

const REST_BEFORE_PICKUP_MIN = 8 * 60;
const SAME_SHIFT_WITHIN_MIN = 90;

/** So that nobody is booked in their sleep. Null means when booking closes. */
export const defaultWaitEnd = (direction: Direction, pickupAt: Time) =>
  direction === 'to_work'
    ? addMinutes(pickupAt, -REST_BEFORE_PICKUP_MIN)
    : null;

type Departure = Pick<Trip, 'direction' | 'shiftDate'> & { departAt: Time };

/** Whether one bus can stand in for another, going by their times alone. */
export const leavesAround = (a: Departure, b: Departure) =>
  a.direction === b.direction &&
  a.shiftDate === b.shiftDate &&
  Math.abs(millis(a.departAt) - millis(b.departAt)) <=
    SAME_SHIFT_WITHIN_MIN * MINUTE_MS;
