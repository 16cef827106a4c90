// Every way of getting a seat respects a closed stop.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { waitlistApi } from '@shiftline/shared/contracts/waitlist';
import { divertStops } from '@shiftline/shared/rules/closedStops';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openPlant } from '../roster/plant';
import { importingSite, shift } from '../sheets/importing';
import { berlin, createSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { roadworks } from './roadworks';

const server = await startTestServer();
const { ok, call } = server;
const WEDNESDAY = berlin('2027-01-13 05:00');
const DIVERTED = {
  stopName: 'Canal Bridge',
  pickupAt: berlin('2027-01-13 05:27').toISOString(),
};
const seatsOf = async rider => (await ok(rider, bookingsApi.list)).items;

test('the roster books the replacement for those days, and leaves it at that', async () => {
  const plant = roadworks(server, await openPlant(server));
  await plant.close();
  await plant.roster('EE', plant.rider, '2027-01-14');
  const seats = ['Thu 05:27', 'Thu 14:15', 'Fri 05:18', 'Fri 14:15'];
  expect(await plant.seatsOf()).toEqual(seats);

  const notices = await plant.noticesOf();
  expect(notices[0].body).toMatch('05:27');
  await ok(plant.admin, adminRoutesApi.update, {
    params: plant.toWork,
    body: { name: 'Line 1' },
  });
  expect(await plant.seatsOf()).toEqual(seats);
  expect(await plant.noticesOf()).toEqual(notices);
});

test('a sheet that names the closed stop says so, and changes nothing the second time', async () => {
  const site = roadworks(server, await importingSite(server));
  await site.addTrip(WEDNESDAY);
  await site.close();
  const row = shift(site.rider, '2027-01-13');
  const job = await site.preview(row);
  expect(JSON.stringify(await site.on(importsApi.rows, job))).toMatch(
    'using Canal Bridge while Market Square is closed'
  );
  await site.confirm(job);
  expect(await seatsOf(site.rider)).toMatchObject([DIVERTED]);
  expect(await site.verdicts(await site.preview(row))).toEqual(['unchanged']);
});

test('a wait and a request that were made earlier end at the replacement', async () => {
  const site = roadworks(server, await createSite(server));
  const { rider, manager } = site;
  const trip = await site.addTrip(WEDNESDAY, { capacity: 1 });
  const taken = await site.addBooking(trip, manager);
  const stopId = site.market.id;
  await ok(rider, waitlistApi.join, { body: { tripId: trip.id, stopId } });
  await site.addTrip(berlin('2027-01-14 05:00'));
  const request = await ok(rider, requestsApi.create, {
    body: {
      date: '2027-01-14',
      direction: 'to_work',
      desiredTime: '05:20',
      stopId,
      reason: 'Stocktake',
    },
  });
  await site.close();

  expect((await ok(rider, waitlistApi.list)).items).toMatchObject([DIVERTED]);
  await ok(manager, bookingsApi.cancel, { params: taken });
  await ok(manager, requestsApi.approve, { params: request });
  expect(await seatsOf(rider)).toMatchObject([
    DIVERTED,
    { stopName: 'Canal Bridge', source: 'request' },
  ]);
});

test('the usual week goes back to the usual stop', async () => {
  const site = roadworks(server, await createSite(server));
  await site.addBooking(await site.addTrip(WEDNESDAY));
  await site.addTrip(berlin('2027-01-20 05:00'));
  await site.close();
  server.clock.set(berlin('2027-01-16 12:00'));
  expect((await ok(site.rider, bookingsApi.usualWeek)).items).toMatchObject([
    { stopId: site.market.id },
  ]);
});

test('the database diverts a booking just as the phone says it will', async () => {
  const site = await createSite(server);
  const { stops } = site.toWork;
  const index = fc.nat(stops.length - 1);
  const choices = fc.tuple(index, index, index, fc.option(index, { freq: 2 }));
  await fc.assert(
    fc.asyncProperty(choices, async ([closed, instead, from, to]) => {
      const closedStops = {
        [stops[closed].id]: {
          stopName: stops[closed].name,
          replacementStopId: closed === instead ? null : stops[instead].id,
          replacementName: closed === instead ? null : stops[instead].name,
          meetingPoint: closed === instead ? 'By the church' : null,
          lat: closed === instead ? 52.5 : null,
          lng: closed === instead ? 10.5 : null,
          reason: null,
          fromDate: '2027-01-13',
          untilDate: '2027-01-13',
        },
      };
      const trip = await site.addTrip(WEDNESDAY, { closedStops });
      const asked = { pickup: stops[from], dropOff: stops[to] };
      const { pickup, dropOff } = divertStops(site.toWork, trip, asked);
      const reply = await call(
        await site.addUser('rider'),
        bookingsApi.create,
        {
          body: {
            tripId: trip.id,
            stopId: asked.pickup.id,
            dropOffStopId: asked.dropOff?.id,
          },
        }
      );
      if (pickup.seq >= (dropOff ?? stops.at(-1)).seq)
        expect(['invalid', 'stop_closed']).toContain(reply.body.code);
      else
        expect(reply.body).toMatchObject({
          stopId: pickup.id,
          stopLat: pickup.lat,
          meetingPoint: pickup.meetingPoint,
          dropOffStopId: dropOff?.id ?? null,
        });
    }),
    { seed: 19, numRuns: 60 }
  );
});

test.each([
  ['closed', 'Market Square is closed', site => site.close()],
  [
    'replaced',
    'Your stop is now Canal Bridge',
    ({ admin, toWork, market, canal }) =>
      ok(admin, adminRoutesApi.update, {
        params: toWork,
        body: {
          stops: toWork.stops.toSpliced(2, 2, {
            ...canal,
            replaces: [market.id],
          }),
        },
      }),
  ],
])(
  'someone who waits for a seat hears that their stop is %s',
  async (_, text, change) => {
    const site = roadworks(server, await createSite(server));
    const trip = await site.addTrip(WEDNESDAY, { capacity: 1 });
    await site.addBooking(trip);
    const visitor = await site.addUser('rider', { homeStopId: site.mill.id });
    const body = { tripId: trip.id, stopId: site.market.id };
    await ok(visitor, waitlistApi.join, { body });
    await change(site);
    expect(await site.textsOf(visitor)).toEqual([
      expect.stringContaining(text),
    ]);
  }
);
