// The wording of each kind of notification.

import { expect, test } from 'vitest';
import { describeNotice } from '../src/words/noticeText';

const seat = {
  bookingId: 'a seat',
  routeName: 'North line',
  direction: 'to_work',
  plate: 'KT 4821',
  pickupAt: '2027-03-31T22:30:00Z',
  stopName: 'Market Square',
  meetingPoint: 'Outside the pharmacy',
  laterPickups: [],
};
const duty = { ...seat, bookingId: null };
const request = {
  riderName: 'Mei Tanaka',
  date: '2027-01-15',
  desiredTime: '18:15',
  direction: 'to_home',
  stopName: 'Mill Lane',
  reason: 'Stock count',
  note: null,
};
const TRIP = 'Thu 1 Apr at 00:30 from Market Square\nNorth line · To work';
const REQUEST = 'Fri 15 Jan at 18:15\nTo home · Mill Lane';

const textOf = (kind, payload) =>
  describeNotice({ kind, payload }, 'Europe/Berlin');

test.each([
  [
    'Seat booked for you',
    'trip_assigned',
    seat,
    `${TRIP}\nMeeting point: Outside the pharmacy`,
  ],
  ['New trip to drive', 'trip_assigned', duty, `${TRIP}\nVehicle KT 4821`],
  [
    'Trip changed',
    'trip_changed',
    { ...seat, changes: [] },
    `Where or when you arrive has changed\n${TRIP}`,
  ],
  [
    'Trip cancelled',
    'trip_cancelled',
    { ...seat, tripRuns: false },
    `${TRIP}\nThe bus won’t run`,
  ],
  [
    'Your seat was cancelled',
    'trip_cancelled',
    { ...seat, tripRuns: true },
    `${TRIP}\nFind another bus`,
  ],
  [
    'You no longer drive this trip',
    'trip_cancelled',
    { ...duty, tripRuns: true },
    `${TRIP}`,
  ],
  [
    'Mei Tanaka asks for an extra trip',
    'request_submitted',
    request,
    `${REQUEST}\n“Stock count”`,
  ],
  [
    'Extra trip approved',
    'request_approved',
    { ...request, seat, releasedPickupAt: '2027-04-01T03:18:00Z' },
    'Booked in place of your seat on Thu 1 Apr at 05:18',
  ],
  [
    'Approved, waiting for a bus',
    'request_approved',
    { ...request, seat: null },
    `${REQUEST}`,
  ],
  [
    'Extra trip declined',
    'request_declined',
    { ...request, note: 'Called off' },
    `${REQUEST}\n“Called off”`,
  ],
])('%s', (title, kind, payload, words) => {
  expect(textOf(kind, payload)).toEqual({
    title,
    body: expect.stringContaining(words),
  });
});

test.each([
  [
    'Pickup is now 00:30 (was 00:10)',
    'pickupAt',
    '2027-03-31T22:10:00Z',
    seat.pickupAt,
  ],
  [
    'Pickup is now Thu 1 Apr at 00:30 (was Wed 31 Mar at 23:50)',
    'pickupAt',
    '2027-03-31T21:50:00Z',
    seat.pickupAt,
  ],
  ['The vehicle is now KT 4821 (was KT 1100)', 'vehicle', 'KT 1100', 'KT 4821'],
  ['The meeting point is now “Bay C”', 'meetingPoint', null, 'Bay C'],
  ['The meeting point was removed', 'meetingPoint', 'Bay C', null],
  ['Your stop has moved, so check the map', 'place', null, null],
])('a change reads: %s', (words, field, from, to) => {
  expect(
    textOf('trip_changed', { ...seat, changes: [{ field, from, to }] }).body
  ).toBe(`${words}\n${TRIP}`);
});

test('a month of trips is one short notice', () => {
  const laterPickups = Array.from(
    { length: 20 },
    (_, day) => `2027-04-${10 + day}T03:18:00Z`
  );
  expect(textOf('trip_assigned', { ...seat, laterPickups }).body).toMatch(
    /Also: Sat 10 Apr at 05:18, .*Tue 13 Apr at 05:18 and 16 more$/
  );
});
