// A rider's record, and booking several days for them.

import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import { ridersApi } from '@shiftline/shared/contracts/admin/riders';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { expect, test } from 'vitest';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { openDesk } from '../trips/desk';

const server = await startTestServer();

test('several days are booked with one notice, and each refusal has its reason', async () => {
  const desk = await openDesk(server);
  const tripOn = (day: number, fields = {}) =>
    desk.addTrip(berlin(`2027-01-${day} 05:00`), fields);
  await tripOn(13);
  for (const day of [14, 15])
    await desk.seatRiders(await tripOn(day, { capacity: 1 }), 'Ana');
  const secondBus = await tripOn(14, { capacity: 1 });
  await tripOn(17, { status: 'cancelled' });
  await tripOn(18);
  await desk.ok(
    adminAbsencesApi.create,
    { fromDate: '2027-01-18', untilDate: '2027-01-18' },
    desk.rider
  );
  const body = {
    dates: [18, 13, 13, 14, 15, 16, 17].map(day => `2027-01-${day}`),
    journeys: [
      {
        routeId: desk.toWork.id,
        departTime: '05:00',
        stopId: desk.toWork.stops[2].id,
      },
    ],
  };

  const result = await desk.ok(ridersApi.bookDays, body, desk.rider);
  expect(result.booked).toHaveLength(2);
  expect(result.booked.map(({ tripId }) => tripId)).toContain(secondBus.id);
  expect(
    result.refused.map(
      ({ shiftDate, refusal }) => `${shiftDate} ${refusal.code}`
    )
  ).toEqual([
    '2027-01-15 trip_full',
    '2027-01-16 no_trip',
    '2027-01-17 trip_cancelled',
    '2027-01-18 away',
  ]);
  expect(await desk.ok(ridersApi.bookDays, body, desk.rider)).toEqual(result);
  expect(await desk.toldTo(desk.rider)).toMatchObject([
    { payload: { away: { fromDate: '2027-01-18' } } },
    { kind: 'trip_assigned' },
  ]);
});

test('the record holds only their own coming seats, rides and reports', async () => {
  const desk = await openDesk(server);
  const missed = await desk.addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  const coming = await desk.addTrip(berlin('2027-01-13 05:00'));
  for (const person of [desk.rider, desk.manager]) {
    await desk.addBooking(missed, person, { status: 'no_show' });
    await desk.addBooking(coming, person);
    await server.ok(person, problemsApi.report, {
      params: missed,
      body: { kind: 'not_picked_up' },
    });
  }
  const neverRan = await desk.addTrip(berlin('2027-01-11 13:00'));
  await desk.addBooking(neverRan);

  expect(await desk.ok(ridersApi.record, undefined, desk.rider)).toMatchObject({
    seats: [{ tripId: coming.id }],
    rides: [{ status: 'no_show' }],
    requests: [],
    reports: [{ reporterName: 'Mei Tanaka' }],
  });
});
