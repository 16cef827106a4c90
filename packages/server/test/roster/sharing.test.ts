// Who gets the last seats, and on which bus.

import { adminTripsApi } from '@shiftline/shared/contracts/admin/trips';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { RosterDayEntity } from '../../src/db/entities/RosterDay';
import { inTransaction } from '../../src/services/context';
import { applyRoster } from '../../src/services/roster/applyRoster';
import { sweepRosters } from '../../src/services/roster/followChanges';
import { shareOutSeats } from '../../src/services/roster/shareOutSeats';
import { berlin } from '../support/site';
import { startTestServer } from '../support/testServer';
import { MONDAY, openPlant } from './plant';

const server = await startTestServer();

test('no bus is overfilled, and no newcomer is refused a free seat', async () => {
  const bus = fc.nat(3);
  const wish = fc.record({
    from: fc.option(bus),
    to: fc.uniqueArray(bus, { maxLength: 2 }),
    releases: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(wish, { maxLength: 14 }),
    fc.nat(1),
    async (wishes, spare) => {
      const buses = [0, 1, 2, 3].map(id => {
        const seatsTaken = wishes.filter(({ from }) => from === id).length;
        return {
          id: `${id}`,
          seatsTaken,
          capacity: seatsTaken + spare,
          waiting: 0,
        };
      });
      const claims = wishes.map(({ from, to, releases }, index) => ({
        riderId: `${index}`,
        buses: to.map(id => buses[id]),
        held: from === null ? undefined : { tripId: `${from}` },
        releases,
        bus: undefined,
      }));
      await shareOutSeats(server.ctx, { orgId: '' }, claims);

      const seats = claims.map(
        ({ bus, held, releases }) => bus?.id ?? (!releases && held?.tripId)
      );
      const free = ({ id, capacity }) =>
        capacity - seats.filter(seat => seat === id).length;
      expect(buses.filter(one => free(one) < 0)).toEqual([]);
      const refused = claims.filter(({ bus, held }) => !bus && !held);
      expect(refused.flatMap(({ buses }) => buses).filter(free)).toEqual([]);
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test('those rostered together go by name, and buses that leave together by plate', async () => {
  const plant = await openPlant(server);
  const riders = [];
  for (const fullName of ['Dana', 'Ben', 'Eli', 'Ada', 'Cem'])
    riders.push(await plant.addRider({ fullName }));
  await plant.apply(riders.flatMap(rider => plant.daysOf(rider, 'E')));
  const plates = {};
  for (const plate of ['KT 3', 'KT 1', 'KT 4', 'KT 2']) {
    const { id } = await plant.addTrip(berlin(`${MONDAY} 05:10`), {
      plate,
      capacity: 1,
    });
    plates[id] = plate;
  }
  const cancelled = await plant.tripAt(`${MONDAY} 05:00`);
  await plant.ok(adminTripsApi.cancel, undefined, cancelled);

  const taken = [];
  for (const rider of riders)
    taken.push(plates[(await plant.bookingsOf(rider))[0].tripId]);
  expect(taken).toEqual(['KT 4', 'KT 2', undefined, 'KT 1', 'KT 3']);
});

test('notices don’t wait for a day that is being changed, and tell of it later', async () => {
  const plant = await openPlant(server);
  const { admin, rider } = plant;
  await inTransaction(server.ctx, tx =>
    applyRoster(tx, admin, plant.daysOf(rider, 'EL'))
  );
  await server.db.transaction(async db => {
    await db.findOne(RosterDayEntity, {
      where: { userId: rider.id, date: MONDAY },
      lock: { mode: 'for_no_key_update' },
    });
    await sweepRosters(server.ctx);
  });
  await sweepRosters(server.ctx);

  const told = (await plant.noticesOf()).map(({ payload }) =>
    payload.roster.map(({ shift }) => shift)
  );
  expect(told).toEqual([['Early'], ['Late']]);
});
