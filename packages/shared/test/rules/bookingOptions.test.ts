// What a trip offers a rider, given the seats that they hold.

import { expect, test } from 'vitest';
import { bookingOptionFor } from '../../src/rules/bookingOptions';

const cutoffs = { bookingCutoffMin: 30, cancelCutoffMin: 15 };
const at = (time: string) => `2027-01-12T${time}Z`;
const shift = { direction: 'to_work', shiftDate: '2027-01-12' };
const trip = {
  ...shift,
  id: 'late',
  status: 'scheduled',
  seatsLeft: 1,
  departAt: at('13:00'),
};
const seat = {
  ...shift,
  tripId: 'early',
  status: 'booked',
  departAt: at('05:00'),
};

test.each([
  ['book', '12:29:59', {}, { status: 'cancelled' }],
  ['closed', '12:30:00', {}, { status: 'cancelled' }],
  ['book', '03:00', {}, { direction: 'to_home' }],
  ['book', '03:00', {}, { shiftDate: '2027-01-11' }],
  ['book', '06:00', {}, { status: 'no_show' }],
  ['switch', '04:44:59', {}, {}],
  ['seat_fixed', '04:45:00', {}, {}],
  ['already_rode', '04:40', {}, { status: 'attended' }],
  ['full', '03:00', { seatsLeft: 0 }, {}],
  ['booked', '12:59', { seatsLeft: 0 }, { tripId: 'late' }],
  ['cancelled', '03:00', { status: 'cancelled' }, { tripId: 'late' }],
])(
  '%s at %s, for a trip %j and a seat %j',
  (expected, time, ofTrip, ofSeat) => {
    const offer = bookingOptionFor(
      { ...trip, ...ofTrip },
      [{ ...seat, ...ofSeat }],
      cutoffs,
      at(time)
    );

    expect(offer.obstacle ?? offer.kind).toBe(expected);
  }
);
