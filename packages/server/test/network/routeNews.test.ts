// What drivers, riders without seats and the admin learn of a route edit.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { isStranded } from '@shiftline/shared/rules/stranded';
import { conditionOf } from '@shiftline/shared/rules/tripCondition';
import { expect, test } from 'vitest';
import { BookingEntity } from '../../src/db/entities/Booking';
import { openPlant } from '../roster/plant';
import { importingSite, shift } from '../sheets/importing';
import { runningTrip } from '../support/runningTrip';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { roadworks } from './roadworks';

const server = await startTestServer();
const { ok, call } = server;
const edit = ({ admin, toWork }, body, params = toWork) =>
  ok(admin, adminRoutesApi.update, { params, body });

test('without the first stop, the driver and the riders get one time for the next', async () => {
  const site = roadworks(server, await createSite(server));
  const trip = await site.addTrip(berlin('2027-01-13 07:00'));
  await site.addBooking(trip, site.rider, { stop: trip.stops[0] });
  const [depot, mill, ...rest] = site.toWork.stops;
  await edit(site, { stops: [{ ...mill, replaces: [depot.id] }, ...rest] });

  for (const person of [site.rider, site.driver])
    expect(await site.textsOf(person)).toEqual([
      expect.stringContaining('Wed 13 Jan at 07:09 from Mill Lane'),
    ]);
});

test.each(['removed', 'closed'])(
  'with the first stop %s, a start is late only after the time of the next',
  async how => {
    const site = roadworks(server, await createSite(server));
    const { admin, rider } = site;
    const params = await site.addTrip(berlin('2027-01-13 07:00'));
    await site.addBooking(params);
    const [depot, mill, ...rest] = site.toWork.stops;
    await (how === 'removed'
      ? edit(site, { stops: [mill, ...rest] })
      : site.close({ stopId: depot.id, replacementStopId: mill.id }));

    async function alarmsAt(time: string) {
      const now = berlin(`2027-01-13 ${time}`);
      server.clock.set(now);
      await server.runJobs();
      const query = { status: 'not_started' };
      return [
        conditionOf(await ok(admin, adminTripsApi.get, { params }), now),
        (await ok(admin, adminTripsApi.list, { query })).total,
        server.mailer.sent.filter(({ to }) => to === admin.email).length,
        isStranded((await ok(rider, bookingsApi.list)).items[0], now),
      ];
    }
    expect(await alarmsAt('07:10')).toEqual([
      { kind: 'scheduled' },
      0,
      0,
      false,
    ]);
    expect(await alarmsAt('07:19')).toEqual([
      { kind: 'not_started', minutes: 10 },
      1,
      1,
      true,
    ]);
  }
);

test('a driver on the road and a rider with no seat hear of a replaced stop', async () => {
  const site = roadworks(server, await runningTrip(server));
  const { market, toWork } = site;
  const neighbour = await site.addUser('rider', { homeStopId: market.id });
  const library = { ...market, id: undefined, name: 'Library' };
  await edit(site, {
    stops: toWork.stops.with(2, { ...library, replaces: [market.id] }),
  });

  expect(await site.textsOf(site.driver)).toEqual([
    expect.stringContaining(
      'No stop at Market Square\nNow also stops at Library'
    ),
  ]);
  for (const person of [site.rider, neighbour])
    expect(await site.textsOf(person)).toEqual([
      expect.stringContaining('Your stop is now Library'),
    ]);
});

test('the review of a cleared return counts who can’t book home, and the seats that go', async () => {
  const plant = await openPlant(server);
  await plant.roster('EE');
  const body = { pairedRouteId: null };
  const preview = params =>
    ok(plant.admin, adminRoutesApi.previewUpdate, { params, body });
  for (const route of [plant.toWork, plant.toHome])
    expect(await preview(route)).toMatchObject({
      withoutReturn: [{ direction: 'to_home', riders: 2 }],
      seats: { lost: 2 },
    });
  await edit(plant, body);
  expect(await plant.seatsOf()).toEqual(['Mon 05:18', 'Tue 05:18']);
});

test.each([
  ['Mill Lane', 4],
  ['Library', 2],
])(
  'the review of a home stop replaced by %s counts the %i seats that move, both ways',
  async (name, moved) => {
    const plant = await openPlant(server);
    await plant.roster('EE');
    const [depot, mill, market, ...rest] = plant.toWork.stops;
    const replaces = [market.id];
    // The library is where the market was, so the stop on the way home stays.
    const middle =
      name === mill.name
        ? [{ ...mill, replaces }]
        : [mill, { ...market, id: undefined, name, replaces }];
    const body = { stops: [depot, ...middle, ...rest] };
    const review = await ok(plant.admin, adminRoutesApi.previewUpdate, {
      params: plant.toWork,
      body,
    });
    expect(review.seats).toEqual({ kept: 0, moved, lost: 0 });

    await edit(plant, body);
    const seat = { orgId: plant.admin.orgId, status: 'booked' } as const;
    expect(
      await server.ctx.db.countBy(BookingEntity, [
        { ...seat, stopName: name },
        { ...seat, dropOffStopId: plant.toHome.stops[3].id },
      ])
    ).toBe(moved);
  }
);

test('a circular route ends at its first stop’s name, and no other stop may', async () => {
  const site = await importingSite(server);
  const places = site.toWork.stops.map(({ id, ...stop }) => stop);
  const [{ name }] = places;
  const stops = places.with(4, { ...places[4], name });
  const create = body =>
    call(site.admin, adminRoutesApi.create, {
      body: { name: 'Loop', direction: 'to_work', ...body },
    });
  const repeated = await create({
    stops: places.with(2, { ...places[2], name }),
  });
  expect(repeated.status).toBe(400);
  const { body: route } = await create({ stops });
  expect((await edit(site, { stops }, route)).stops).toEqual(route.stops);

  await site.addTrip(berlin('2027-01-13 05:00'), { route });
  await site.apply(
    shift(site.rider, '2027-01-13', '', { route: 'Loop', stop: name })
  );
  expect(await site.bookings()).toMatchObject([{ stopId: route.stops[0].id }]);
});
