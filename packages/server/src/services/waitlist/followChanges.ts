// What happens to waits when their riders leave or are away, or their stops go.

import { isActivePassengerSql } from '@shiftline/shared/rules/roles';
import { Any, MoreThan } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { UserEntity } from '../../db/entities/User';
import { WaitEntity } from '../../db/entities/Wait';
import { idsOf } from '../../lib/collections';
import { lockTrips } from '../bookings/lockTrips';
import type { Handler } from '../context';
import { selectComingTrips } from '../network/comingWork';
import { readOpenWaits, selectOpenWaits, type OpenWait } from './readWaits';
import { recordNoSeat } from './waitNotices';
import { leaveLists } from './writeWaits';

const IS_AWAY = `EXISTS (SELECT FROM absences WHERE "userId" = w."riderId"
  AND t."shiftDate" BETWEEN "fromDate" AND "untilDate")`;
const RIDES = `(${isActivePassengerSql('rider')} AND NOT ${IS_AWAY})`;

export const endWaitsOfRiders: Handler<'ridersChanged'> = async (
  tx,
  tenant,
  riders
) => {
  const waits = await selectOpenWaits(tx, tenant, {
    riderId: Any(idsOf(riders)),
  })
    .innerJoin(UserEntity, 'rider', 'rider.id = w.riderId')
    .innerJoin(RouteEntity, 'route', 'route.id = t.routeId')
    .addSelect(RIDES, 'rides')
    .andWhere(
      `(${RIDES} AND rider."routeId" IN (route.id, route."pairedRouteId")) IS NOT TRUE`
    )
    .getRawMany<OpenWait & { rides: boolean }>();
  // Those who still ride have another route. The roster moves its own waits.
  const ended = waits.filter(({ rides, rosterDate }) => !rides || !rosterDate);
  await leaveLists(tx, tenant, ended);
  recordNoSeat(
    tx,
    tenant,
    ended.filter(({ rides }) => rides)
  );
};

/** A wait follows a stop to its replacement, and ends if there is none. */
export const moveWaitStops: Handler<'stopsChanged'> = async (
  tx,
  tenant,
  edits
) => {
  for (const { route, plan } of edits) {
    const trips = await selectComingTrips(tx, tenant)
      .andWhere({ routeId: route.id, waiting: MoreThan(0) })
      .getMany();
    await lockTrips(tx, tenant, idsOf(trips));
    const tripId = Any(idsOf(trips));
    const stranded: OpenWait[] = [];
    for (const wait of await readOpenWaits(tx, tenant, { tripId })) {
      const pickup = plan.successors.get(wait.stopId);
      const dropOff = plan.successors.get(
        wait.dropOffStopId ?? route.stops.at(-1)?.id ?? ''
      );
      if (!pickup || !dropOff || pickup.seq >= dropOff.seq) {
        stranded.push(wait);
        continue;
      }
      const staysToEnd = !wait.dropOffStopId && dropOff === plan.stops.at(-1);
      const dropOffStopId = staysToEnd ? null : dropOff.id;
      if (pickup.id !== wait.stopId || dropOffStopId !== wait.dropOffStopId)
        await tx.db.update(WaitEntity, wait.id, {
          stopId: pickup.id,
          dropOffStopId,
        });
    }
    await leaveLists(tx, tenant, stranded);
    recordNoSeat(tx, tenant, stranded);
  }
};
