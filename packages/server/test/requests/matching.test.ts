// What holds of the trip that a request is matched to.

import { addMinutes, MINUTE_MS } from '@shiftline/shared/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  matchingTrip,
  previewApproval,
} from '../../src/services/requests/matching';

const desiredAt = new Date('2027-01-15T17:15:00Z');
const SHIFT_DATES = ['2027-01-14', '2027-01-15'];
const RUNS = { seed: 1815, numRuns: 1500 };

const minutesOff = (...choices: number[]) =>
  fc.constantFrom(...choices).map(minutes => addMinutes(desiredAt, minutes));
const minutesBetween = (from: Date, to: Date) => (+to - +from) / MINUTE_MS;

const trips = fc
  .array(
    fc.record({
      isOwnRoute: fc.constantFrom(true, true, false),
      shiftDate: fc.constantFrom(...SHIFT_DATES),
      seatsLeft: fc.nat(2),
      pickupAt: minutesOff(-61, -60, -25, -1, 0, 1, 25, 60, 61),
    }),
    { maxLength: 6 }
  )
  .map(list =>
    list.map((trip, index) => ({
      ...trip,
      tripId: `trip ${index}`,
      departAt: trip.pickupAt,
    }))
  );

const situations = fc.record({
  direction: fc.constantFrom('to_work', 'to_home'),
  desiredAt: fc.constant(desiredAt),
  shiftDate: fc.constantFrom(...SHIFT_DATES),
  candidates: trips,
  timetabled: fc.constant([]),
  oppositeSeats: fc.constant([]),
  activeSeats: fc.uniqueArray(
    fc
      .record({
        tripId: fc.constant('usual trip'),
        status: fc.constantFrom('booked', 'attended'),
        shiftDate: fc.constantFrom(...SHIFT_DATES),
        departAt: minutesOff(-721, -720, -541, -540, -240, 540, 541),
      })
      .map(seat => ({ ...seat, pickupAt: seat.departAt })),
    { selector: seat => seat.shiftDate }
  ),
});
const moments = minutesOff(-600, -25, -1);

function seatGivenUp({ direction, shiftDate, activeSeats }) {
  const seats = activeSeats.filter(seat => {
    const minutes = minutesBetween(desiredAt, seat.pickupAt);
    const isSameDate = seat.shiftDate === shiftDate;
    return (
      seat.status === 'booked' &&
      (direction === 'to_home'
        ? minutes <= 540 && (isSameDate || minutes >= -720)
        : minutes >= -540 && (isSameDate || minutes <= 540))
    );
  });
  return seats.length > 1
    ? seats.find(seat => seat.shiftDate === shiftDate)
    : seats[0];
}

function fittingTrips(situation, now: Date) {
  const { direction, candidates, activeSeats } = situation;
  const [earliest, latest] = direction === 'to_home' ? [0, 60] : [-60, 0];
  return candidates
    .filter(
      trip => trip.isOwnRoute && trip.seatsLeft > 0 && trip.pickupAt > now
    )
    .filter(trip => minutesBetween(desiredAt, trip.pickupAt) >= earliest)
    .filter(trip => minutesBetween(desiredAt, trip.pickupAt) <= latest)
    .filter(trip =>
      activeSeats
        .filter(seat => seat.shiftDate === trip.shiftDate)
        .every(seat => seat === seatGivenUp(situation))
    );
}

test('the match is the nearest trip that fits, whenever one does', () => {
  const gapOf = trip => Math.abs(minutesBetween(desiredAt, trip.pickupAt));
  fc.assert(
    fc.property(situations, moments, (situation, now) => {
      const fitting = fittingTrips(situation, now);
      const match = matchingTrip(situation, now);
      if (fitting.length === 0) return match === undefined;
      return (
        fitting.includes(match) &&
        gapOf(match) === Math.min(...fitting.map(gapOf))
      );
    }),
    RUNS
  );
});

test('the outlook names the very trip and seat that approval would exchange', () => {
  fc.assert(
    fc.property(situations, moments, (situation, now) => {
      const match = matchingTrip(situation, now);
      const held = match && seatGivenUp(situation);
      const { seat } = previewApproval(situation, now);
      expect(seat?.tripId).toBe(match?.tripId);
      expect(seat?.replacesPickupAt ?? undefined).toBe(held?.pickupAt);
    }),
    RUNS
  );
});
