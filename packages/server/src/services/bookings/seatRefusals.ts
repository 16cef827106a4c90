// Why a seat can be refused, in the words that people see.

import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import {
  conflict,
  forbidden,
  invalid,
  notFound,
  type Refusal,
} from '../../lib/refusal';

const clash = (message: string) => (code: string) => conflict(code, message);

const REFUSALS = {
  unknown_trip: () => notFound('Trip'),
  unknown_rider: () => notFound('Rider'),
  unknown_stop: () => invalid('That stop isn’t on this route', 'stopId'),
  last_stop: () =>
    invalid('The trip ends at that stop. Choose an earlier one', 'stopId'),
  bad_drop_off: () =>
    invalid('Choose a drop-off that comes after the pickup', 'dropOffStopId'),
  not_your_route: (code: string) =>
    forbidden('This trip isn’t on your route', code),
  not_a_rider: clash('Only active riders and managers can have a seat'),
  trip_cancelled: clash('This trip was cancelled'),
  trip_over: clash('This trip is over'),
  trip_full: clash('Trip full'),
  booking_closed: clash('Booking has closed for this trip'),
  not_open_yet: clash(
    `Booking opens ${BOOKING_WINDOW_DAYS} days before departure`
  ),
  already_booked: clash('Already booked in this direction for that shift'),
  already_rode: clash('Already travelled in this direction for that shift'),
  not_movable: clash(
    'Only a booked seat can move, and only to a trip in the same direction for the same shift'
  ),
};

export type SeatRefusalCode = keyof typeof REFUSALS;

export const seatRefusal = (code: SeatRefusalCode): Refusal =>
  REFUSALS[code](code);
