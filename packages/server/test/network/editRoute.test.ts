// What editing stops does to trips and their riders.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { meApi } from '@shiftline/shared/contracts/me';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { expect, test } from 'vitest';
import { ActivityEntity } from '../../src/db/entities/Activity';
import { BookingEntity } from '../../src/db/entities/Booking';
import { ExtraRequestEntity } from '../../src/db/entities/ExtraRequest';
import { NotificationEntity } from '../../src/db/entities/Notification';
import { RouteEntity } from '../../src/db/entities/Route';
import { UserEntity } from '../../src/db/entities/User';
import { encodeLine } from '@shiftline/shared/rules/geo';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const { ctx, db, call, ok, countWaiting } = await startTestServer();

const TOMORROW = berlin('2027-01-13 05:00');
const LIBRARY = { name: 'Library', lat: 52.045, lng: 10.03, offsetMin: 20 };

const withStops = (route, stops) => ({
  params: { id: route.id },
  body: { stops },
});
const withStop = (route, index, fields) =>
  withStops(
    route,
    route.stops.with(index, { ...route.stops[index], ...fields })
  );
const stored = ({ id }) => db.findOneBy(BookingEntity, { id });
const noticesOf = ({ id }) => db.findBy(NotificationEntity, { userId: id });

test('a changed stop reaches coming trips, tells its riders once, and spares the past', async () => {
  const { admin, rider, manager, toWork, addTrip, addBooking } =
    await createSite(ctx);
  const ridden = await addTrip(berlin('2027-01-11 05:00'), {
    status: 'completed',
  });
  const past = [
    await addBooking(ridden, rider, { status: 'attended' }),
    await addBooking(await addTrip(berlin('2027-01-11 21:00')), manager),
  ];
  const trip = await addTrip(TOMORROW);
  const coming = await addBooking(trip);
  await addBooking(await addTrip(berlin('2027-01-14 05:00')));
  await addBooking(trip, manager, { stop: toWork.stops[0] });

  const edit = withStop(toWork, 2, {
    name: 'Market Hall',
    offsetMin: 21,
    meetingPoint: '',
  });
  await db.update(UserEntity, rider.id, { noMailbox: true });
  const reach = { people: 1, noMailbox: ['Mei Tanaka'], toRing: [] };
  expect(await ok(admin, adminRoutesApi.previewUpdate, edit)).toEqual({
    ...reach,
    riders: reach,
    dates: { fromDate: '2027-01-13', untilDate: '2027-01-14' },
    seats: { kept: 1, moved: 2, lost: 0 },
    movedByRoster: 0,
    losing: [],
    withoutReturn: [],
  });
  expect(await noticesOf(rider)).toEqual([]);
  await ok(admin, adminRoutesApi.update, edit);
  await ok(admin, adminRoutesApi.update, edit);

  expect(await stored(coming)).toMatchObject({
    stopName: 'Market Hall',
    pickupAt: berlin('2027-01-13 05:21'),
    meetingPoint: null,
  });
  for (const booking of past)
    expect(await stored(booking)).toMatchObject({
      stopName: 'Market Square',
      pickupAt: booking.pickupAt,
    });
  expect(await noticesOf(rider)).toMatchObject([
    {
      kind: 'trip_changed',
      payload: {
        laterPickups: [berlin('2027-01-14 05:21').toISOString()],
        changes: [
          { field: 'pickupAt', from: coming.pickupAt.toISOString() },
          { field: 'stop', from: 'Market Square', to: 'Market Hall' },
          { field: 'meetingPoint', to: null },
        ],
      },
    },
  ]);
  expect(await noticesOf(manager)).toEqual([]);
  expect(await db.findBy(ActivityEntity, { actorId: admin.id })).toMatchObject([
    {
      summary:
        'Edited route North line to work: changed Market Hall (name from Market Square to Market Hall, time from 18 min to 21 min, meeting point from “Outside the pharmacy, north side” to none). Seats: 1 kept, 2 moved',
    },
  ]);
});

test('moving a stop tells its riders and drops the road that was learned', async () => {
  const { admin, rider, toWork, addTrip, addBooking } = await createSite(ctx);
  await addBooking(await addTrip(TOMORROW));
  await db.update(RouteEntity, toWork.id, {
    learnedLine: encodeLine([...toWork.stops, LIBRARY]),
  });

  const route = await ok(
    admin,
    adminRoutesApi.update,
    withStop(toWork, 2, { lat: 52.05 })
  );
  expect(route.polyline).toBe(encodeLine(route.stops));
  expect(await noticesOf(rider)).toMatchObject([
    { payload: { changes: [{ field: 'place' }] } },
  ]);
});

test('a stop with riders needs a replacement, which takes its seats, homes and requests', async () => {
  const { admin, rider, toWork, addTrip, addBooking } = await createSite(ctx);
  const market = toWork.stops[2];
  const trip = await addTrip(TOMORROW, { capacity: 1 });
  const booking = await addBooking(trip, rider, { source: 'import' });
  const request = await ok(rider, requestsApi.create, {
    body: {
      date: '2027-01-16',
      direction: 'to_work',
      desiredTime: '06:00',
      stopId: market.id,
      reason: 'Stocktake',
    },
  });
  const { stopUse } = await ok(admin, adminRoutesApi.get, {
    params: { id: toWork.id },
  });
  expect(stopUse[2]).toEqual({ stopId: market.id, seats: 1, homes: 1 });

  const refused = await call(
    admin,
    adminRoutesApi.update,
    withStops(toWork, toWork.stops.toSpliced(2, 1))
  );
  expect(refused.body).toMatchObject({
    code: 'stop_in_use',
    details: { stopId: market.id },
  });

  const replacing = toWork.stops.with(2, { ...LIBRARY, replaces: [market.id] });
  const { stops } = await ok(
    admin,
    adminRoutesApi.update,
    withStops(toWork, replacing)
  );
  expect(await stored(booking)).toMatchObject({
    status: 'booked',
    source: 'import',
    stopId: stops[2].id,
    pickupAt: berlin('2027-01-13 05:20'),
  });
  expect((await ok(rider, meApi.get)).homeStopId).toBe(stops[2].id);
  expect(
    await db.findOneBy(ExtraRequestEntity, { id: request.id })
  ).toMatchObject({ stopId: stops[2].id });
  expect(await noticesOf(rider)).toMatchObject([
    { payload: { stopName: 'Library' } },
  ]);
});

test('without bookings a removed home stop gives way to the nearest', async () => {
  const { admin, rider, toWork } = await createSite(ctx);
  await ok(
    admin,
    adminRoutesApi.update,
    withStops(toWork, toWork.stops.toSpliced(2, 1))
  );
  expect((await ok(rider, meApi.get)).homeStopId).toBe(toWork.stops[3].id);
});

test('a new last stop carries nobody past their own', async () => {
  const { admin, rider, toHome, addTrip, addBooking } = await createSite(ctx);
  const booking = await addBooking(
    await addTrip(berlin('2027-01-13 14:15'), { route: toHome })
  );
  await ok(
    admin,
    adminRoutesApi.update,
    withStops(toHome, [...toHome.stops, { ...LIBRARY, offsetMin: 55 }])
  );
  expect(await stored(booking)).toMatchObject({
    destinationName: 'Riverside depot',
    arriveAt: booking.arriveAt,
  });
  expect(await noticesOf(rider)).toEqual([]);
});

test('an edit that would strand a rider is refused', async () => {
  const { admin, rider, manager, toWork, addTrip, addBooking } =
    await createSite(ctx);
  const [depot, mill, market, canal, gate] = toWork.stops;
  await addBooking(await addTrip(TOMORROW), rider);
  const running = await addTrip(berlin('2027-01-12 02:45'), {
    status: 'started',
  });
  await addBooking(running, manager, { stop: mill, status: 'attended' });

  const attempt = async stops =>
    (await call(admin, adminRoutesApi.update, withStops(toWork, stops))).body
      .message;
  expect(
    await attempt([depot, mill, canal, gate, { ...market, offsetMin: 50 }])
  ).toMatch('booked from Market Square to Plant gate 2');
  expect(
    await attempt([{ ...depot, replaces: [mill.id] }, market, canal, gate])
  ).toMatch('Riders of Mill Lane are on a bus now');
});

test('bookings made during an edit all end up with the new time', async () => {
  const { admin, toWork, addTrip, addUser } = await createSite(ctx);
  const trip = await addTrip(TOMORROW);
  const riders = await Promise.all(
    Array.from({ length: 24 }, () => addUser('rider'))
  );
  const body = { tripId: trip.id, stopId: toWork.stops[2].id };
  const bookInTurn = async () => {
    while (riders.length > 0)
      await ok(riders.pop(), bookingsApi.create, { body });
  };
  await Promise.all([
    ok(admin, adminRoutesApi.update, withStop(toWork, 2, { offsetMin: 22 })),
    bookInTurn(),
    bookInTurn(),
    bookInTurn(),
  ]);
  const pickupAt = berlin('2027-01-13 05:22');
  expect(await db.countBy(BookingEntity, { tripId: trip.id, pickupAt })).toBe(
    24
  );
});

test('of two edits made from the same stops, the later is refused', async () => {
  const { admin, toWork } = await createSite(ctx);
  const params = { id: toWork.id };
  const read = () => ok(admin, adminRoutesApi.get, { params });
  const { stopsVersion } = await read();
  await ok(admin, adminRoutesApi.update, { params, body: { name: 'Line 1' } });

  const replies = await Promise.all(
    [1, 2].map(index => {
      const { body } = withStop(toWork, index, { meetingPoint: 'By the oak' });
      return call(admin, adminRoutesApi.update, {
        params,
        body: { ...body, stopsVersion },
      });
    })
  );
  const [saved, refused] = replies.toSorted((a, b) => a.status - b.status);
  expect(refused.body.code).toBe('stops_changed');
  expect(await read()).toEqual(saved.body);
});

test('an edit that is sent again after a lost reply isn’t taken for a colleague’s', async () => {
  const { admin, toWork: params } = await createSite(ctx);
  const { stops, stopsVersion } = await ok(admin, adminRoutesApi.get, {
    params,
  });
  const { id, ...market } = stops[2];
  const library = { ...market, name: 'Library', replaces: [id] };
  const body = { stops: stops.with(2, library), stopsVersion };
  const save = () => ok(admin, adminRoutesApi.update, { params, body });
  expect(await save()).toEqual(await save());
});

test('an edit waits for a rider who is booking and locks neither their trip nor their stop', async () => {
  const { admin, rider, toWork, addTrip } = await createSite(ctx);
  const trip = await addTrip(TOMORROW);
  let editing;
  await db.transaction(async booking => {
    await booking.query('SELECT FROM users WHERE id = $1 FOR SHARE', [
      rider.id,
    ]);
    editing = ok(
      admin,
      adminRoutesApi.update,
      withStop(toWork, 2, { offsetMin: 21 })
    );
    await expect.poll(countWaiting, { timeout: 5000 }).toBe(1);
    await booking.query('SELECT FROM trips WHERE id = $1 FOR UPDATE NOWAIT', [
      trip.id,
    ]);
    await booking.query(
      'SELECT FROM stops WHERE id = $1 FOR KEY SHARE NOWAIT',
      [toWork.stops[2].id]
    );
  });
  expect((await editing).stops[2].offsetMin).toBe(21);
});
