// Fills one of the North line's coming buses, and has two people wait for it.

import { addDays, instantAt, localDate } from '@shiftline/shared/rules/time';
import { TripEntity } from '../../packages/server/src/db/entities/Trip';
import { WaitEntity } from '../../packages/server/src/db/entities/Wait';
import {
  BY_RIDER,
  placeBookings,
} from '../../packages/server/src/services/bookings/placeBookings';
import type { Tx } from '../../packages/server/src/services/context';
import { readRoutes } from '../../packages/server/src/services/network/readRoutes';
import { startWaits } from '../../packages/server/src/services/waitlist/writeWaits';
import { TOWN_TIMEZONE } from '../town/grid';
import { DEPARTURES, NORTH_LINE } from './lines';
import { DEMO_ORG_ID as orgId, LOGINS } from './logins';
import { readRiders, seatRequestFor } from './riders';

const DAYS_AHEAD = 4;
const IN_LINE = 2;

export async function fillOneBus(tx: Tx): Promise<void> {
  if (await tx.db.existsBy(WaitEntity, { orgId, status: 'waiting' })) return;
  const date = addDays(localDate(tx.clock.now(), TOWN_TIMEZONE), DAYS_AHEAD);
  const trip = await tx.db.findOneBy(TripEntity, {
    orgId,
    routeName: NORTH_LINE.name,
    departAt: instantAt(date, DEPARTURES.early.to_home, TOWN_TIMEZONE),
  });
  if (!trip || (await tx.db.existsBy(WaitEntity, { tripId: trip.id }))) return;

  const routes = await readRoutes(tx, { orgId });
  const requests = (await readRiders(tx))
    .filter(rider => Object.values(LOGINS).every(({ id }) => id !== rider.id))
    .flatMap(rider => seatRequestFor(rider, trip, routes));
  const placements = await placeBookings(tx, { orgId }, requests, BY_RIDER);
  const turnedAway = requests.filter((_, index) => {
    const placement = placements[index];
    return placement?.outcome === 'refused' && placement.code === 'trip_full';
  });
  await startWaits(tx, { orgId }, turnedAway.slice(0, IN_LINE));
}
