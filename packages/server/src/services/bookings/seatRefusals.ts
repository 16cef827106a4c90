// The refusal for each reason why a seat can't be placed.

import { BOOKING_WINDOW_DAYS } from '@shiftline/shared/rules/trips';
import {
  badRequest,
  conflict,
  forbidden,
  notFound,
  Refusal,
} from '../../lib/refusal';

const REFUSALS = {
  unknown_trip: () => notFound('trip'),
  unknown_rider: () => notFound('rider'),
  unknown_stop: () => badRequest('invalid.stopNotOnRoute').at('stopId'),
  last_stop: () => badRequest('invalid.lastStop').at('stopId'),
  bad_drop_off: () =>
    badRequest('invalid.dropOffBeforePickup').at('dropOffStopId'),
  stop_closed: () => conflict('stop_closed.noJourney'),
  not_your_route: () => forbidden('not_your_route'),
  not_a_rider: () => conflict('not_a_rider'),
  away: () => conflict('away'),
  trip_cancelled: () => conflict('trip_cancelled'),
  trip_over: () => conflict('trip_over.over'),
  trip_full: () => conflict('trip_full'),
  booking_closed: () => conflict('booking_closed'),
  bus_not_coming: () => conflict('bus_not_coming'),
  pickup_passed: () => conflict('pickup_passed'),
  not_open_yet: () => conflict('not_open_yet', { days: BOOKING_WINDOW_DAYS }),
  already_booked: () => conflict('already_booked.inShift'),
  already_rode: () => conflict('already_rode.inShift'),
  not_movable: () => conflict('not_movable'),
};

export type SeatRefusalCode = keyof typeof REFUSALS;

export const SEAT_REFUSAL_CODES = Object.keys(REFUSALS) as SeatRefusalCode[];

export const seatRefusal = (code: SeatRefusalCode): Refusal => REFUSALS[code]();
