// Arrival estimates as the API gives them.

import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { decodeLine } from '@shiftline/shared/rules/geo';
import { DAY_MS, localTime } from '@shiftline/shared/rules/time';
import { expect, test } from 'vitest';
import { StopEntity } from '../../src/db/entities/Stop';
import { TripStopTimeEntity } from '../../src/db/entities/TripStopTime';
import { VehiclePositionEntity } from '../../src/db/entities/VehiclePosition';
import { inTransaction } from '../../src/services/context';
import { deleteOldPositions } from '../../src/services/tracking/deleteOldPositions';
import { learnFromFinishedTrips } from '../../src/services/tracking/learnFromTrips';
import { forgetChangedLegs } from '../../src/services/tracking/routeModels';
import { drive, point, stopsAt } from '../support/madeUpRoads';
import { at, runningTrip } from '../support/runningTrip';
import { createSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { ok, clock, ctx, db } = server;
const shown = time => time && localTime(time, 'Europe/Berlin');

// Each leg turns one corner, and takes 400 s against the timetable's 15 minutes.
const STOPS = stopsAt([0, 0, 0], [2000, 2000, 15], [4000, 4000, 30]);
const ROAD = [
  [0, 0],
  [2000, 0],
  [2000, 2000],
  [4000, 2000],
  [4000, 4000],
];

async function siteWith(stops, settings = {}) {
  const site = await createSite(server, settings);
  const route = await site.addRoute('East line', 'to_work', stops);

  async function start(time: string) {
    const trip = await site.addTrip(at(time), { route });
    const params = { id: trip.id };
    clock.set(trip.departAt);
    await ok(site.driver, boardingApi.start, { params });
    return {
      tripId: trip.id,
      send(trace) {
        const body = trace.map(fix => ({
          ...fix,
          recordedAt: at(`${time}:${fix.t}`),
        }));
        clock.set(new Date(Math.max(clock.now(), body.at(-1).recordedAt)));
        return ok(site.driver, trackingApi.report, { params, body });
      },
      watch: () => ok(site.admin, trackingApi.progress, { params }),
      end: () => ok(site.driver, boardingApi.end, { params }),
    };
  }
  async function teach() {
    const trip = await start('05:10');
    await trip.send(drive(0, ROAD));
    await trip.end();
    await Promise.all([
      learnFromFinishedTrips(ctx),
      learnFromFinishedTrips(ctx),
    ]);
    return trip;
  }
  const line = async () =>
    decodeLine(
      (await ok(site.admin, routesApi.get, { params: { id: route.id } }))
        .polyline
    );
  const editStop = (index: number, change) =>
    inTransaction(ctx, async tx => {
      await tx.db.update(StopEntity, route.stops[index].id, change);
      await forgetChangedLegs(tx, route.id);
    });
  return { start, teach, line, editStop };
}

const stopTimesOf = async ({ tripId }) =>
  (
    await db.find(TripStopTimeEntity, {
      where: { tripId },
      order: { seq: 'ASC' },
    })
  ).map(({ stopName, plannedAt, arrivedAt }) => [
    stopName,
    shown(plannedAt),
    shown(arrivedAt),
  ]);

test('started at 04:40 for 05:10 and parked at stop 1, the bus is on time, not early', async () => {
  const ride = await runningTrip(server, { startAt: '04:40' });
  const { stops } = await ride.reportAt('04:40:10', ride.stops[0]);

  expect(stops.map(stop => stop.estimatedAt)).toEqual(
    stops.map(stop => stop.scheduledAt)
  );
  expect(stops[0]).toMatchObject({
    arrivedAt: at('04:40:10').toISOString(),
    passed: false,
  });
});

test('a trip that nobody has started by 05:20 has only its scheduled times', async () => {
  const site = await createSite(server);
  const trip = await site.addTrip(at('05:10'));
  await site.addBooking(trip);
  clock.set(at('05:20'));

  expect(
    await ok(site.rider, trackingApi.progress, { params: { id: trip.id } })
  ).toMatchObject({
    status: 'scheduled',
    position: null,
    stops: {
      2: {
        scheduledAt: at('05:28').toISOString(),
        estimatedAt: null,
        passed: false,
      },
    },
  });
});

test('driving from a depot past stop 4 to stop 1 passes no stop and alerts nobody', async () => {
  const ride = await runningTrip(server, { startAt: '04:40' });
  const way = [{ lat: 52.07, lng: 10.02 }, ...ride.stops.slice(0, 4).reverse()];
  for (const [step, place] of way.entries()) {
    const { stops, travelledShare } = await ride.reportAt(
      `04:4${2 * step}`,
      place
    );
    expect(travelledShare).toBe(0);
    for (const stop of stops)
      expect(stop).toMatchObject({
        passed: false,
        estimatedAt: stop.scheduledAt,
      });
  }
});

test('progress follows fixes a stop or two apart, and never goes back', async () => {
  const ride = await runningTrip(server);
  const passed = [];
  for (const [second, stop] of [0, 1, 3, 1, 0, 4].entries()) {
    const { stops } = await ride.reportAt(`05:00:${second}`, ride.stops[stop]);
    passed.push(stops.filter(stop => stop.passed).length);
  }
  expect(passed).toEqual([0, 1, 3, 3, 3, 4]);
});

test('leaving stop 2, which faces stop 5, passes only the first two', async () => {
  const site = await siteWith(
    stopsAt(
      [0, 0, 0],
      [1200, 0, 2],
      [2400, 0, 4],
      [2400, 600, 5],
      [1200, 12, 8],
      [0, 600, 10]
    )
  );
  const trip = await site.start('05:10');
  const { stops } = await trip.send(
    drive(0, [
      [0, 0],
      [1200, 9, 30],
      [1400, 9],
    ])
  );

  expect(stops.map(({ passed }) => passed)).toEqual([
    true,
    true,
    false,
    false,
    false,
    false,
  ]);
  expect(
    stops.map(
      ({ estimatedAt }) => estimatedAt && new Date(estimatedAt) > clock.now()
    )
  ).toEqual([null, null, true, true, true, true]);
});

test('a bus 800 m off the line for 3 minutes is shown where it is', async () => {
  const trip = await (
    await siteWith(stopsAt([0, 0, 0], [6000, 0, 10]))
  ).start('05:10');
  const { position } = await trip.send(
    drive(0, [
      [0, 0],
      [1000, 0],
      [1000, 800],
      [2800, 800],
    ])
  );
  expect(position).toMatchObject(point([2800, 800]));
});

test('finished trips teach the road and the travel times', async () => {
  const site = await siteWith(STOPS);
  expect(await site.line()).toHaveLength(3);
  for (let trips = 0; trips < 3; trips++) await site.teach();
  expect(await site.line()).toHaveLength(5);

  const next = await site.start('06:10');
  const { stops, travelledShare } = await next.send(drive(0, ROAD.slice(0, 2)));
  expect(travelledShare).toBeCloseTo(0.25);
  expect([stops[2].scheduledAt, stops[2].estimatedAt].map(shown)).toEqual([
    '06:40',
    '06:23',
  ]);
});

test('fixes sent late fill in the stop that was served without signal', async () => {
  const trip = await (await siteWith(STOPS)).start('05:10');
  const trace = drive(0, ROAD);
  await trip.send([trace[0], trace.at(-1)]);
  await trip.send(trace.slice(1, -1));
  await trip.end();
  expect((await stopTimesOf(trip))[1]).toEqual(['Stop 2', '05:25', null]);

  await learnFromFinishedTrips(ctx);
  expect((await stopTimesOf(trip))[1]).toEqual(['Stop 2', '05:25', '05:16']);
});

test('moving a stop forgets only its own legs', async () => {
  const site = await siteWith(STOPS);
  await site.teach();
  await site.editStop(2, { name: 'Renamed', offsetMin: 20 });
  expect(await site.line()).toHaveLength(5);
  await site.editStop(2, point([5000, 5000]));
  expect(await site.line()).toHaveLength(4);
});

test('a running bus keeps its place when a stop behind it is removed', async () => {
  const site = await siteWith(STOPS);
  const trip = await site.start('05:10');
  await trip.send(drive(0, ROAD.slice(0, 4)));
  await site.editStop(1, { archivedAt: clock.now() });

  expect((await trip.watch()).stops).toMatchObject([
    { passed: true },
    { passed: false, estimatedAt: expect.any(String) },
  ]);
});

test('positions go after the organisation’s days; stop times and the road stay', async () => {
  const brief = await siteWith(STOPS, { positionRetentionDays: 7 });
  const trips = [await brief.teach(), await (await siteWith(STOPS)).teach()];
  await brief.editStop(1, { name: 'Renamed', offsetMin: 5 });
  const keptAfter = async (days: number) => {
    clock.set(new Date(at('06:00').getTime() + days * DAY_MS));
    await deleteOldPositions(ctx);
    return Promise.all(
      trips.map(({ tripId }) => db.existsBy(VehiclePositionEntity, { tripId }))
    );
  };

  expect(await keptAfter(6)).toEqual([true, true]);
  expect(await keptAfter(7)).toEqual([false, true]);
  expect(await keptAfter(30)).toEqual([false, false]);
  expect(await brief.line()).toHaveLength(5);
  expect(await stopTimesOf(trips[0])).toEqual([
    ['Stop 1', '05:10', '05:10'],
    ['Stop 2', '05:25', '05:16'],
    ['Stop 3', '05:40', '05:23'],
  ]);
});
