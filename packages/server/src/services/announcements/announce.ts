// Delivers an admin's announcement to a trip, a route or the whole organisation.

import type {
  Announcement,
  Listeners,
} from '@shiftline/shared/contracts/admin/announcements';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import { Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import { recordActivity } from '../activity/recordActivity';
import { lookForRepeat } from '../idempotency';
import { inTransaction, type Caller, type Context } from '../context';
import { reachOf, ridersOfTrips, type Addressee } from '../notifications/reach';
import { notify } from '../notifications/notify';
import { conflict } from '../../lib/refusal';
import { readRoute } from '../network/readRoutes';
import { nameTrips } from '../activity/names';

interface Crowd {
  name: string;
  people: Addressee[];
}

async function ridersOfRoute(
  ctx: Context,
  caller: Caller,
  routeId: string
): Promise<Crowd> {
  const { name, pairedRouteId } = await readRoute(ctx, caller, routeId);
  const people = await queryRows<Addressee>(
    ctx.db,
    `SELECT id, "fullName", "noMailbox" FROM users
     WHERE "orgId" = $1 AND active AND role IN ('rider', 'manager') AND id IN (
       SELECT id FROM users WHERE "routeId" = ANY($2)
       UNION
       SELECT b."riderId" FROM trips t JOIN bookings b ON b."tripId" = t.id
       WHERE t."routeId" = ANY($2) AND t."finishAt" > $3
         AND t."departAt" > $3::timestamptz - interval '24 hours'
         AND b.status IN ('booked', 'attended'))`,
    [caller.orgId, [routeId, pairedRouteId], overdueIfDueBy(ctx.clock.now())]
  );
  return { name: `the riders of ${name}`, people };
}

async function gather(
  ctx: Context,
  caller: Caller,
  listeners: Listeners
): Promise<Crowd> {
  switch (listeners.to) {
    case 'trip':
      return {
        name: `the riders of ${await nameTrips(ctx, caller, [listeners.tripId])}`,
        people: await ridersOfTrips(ctx, caller, [listeners.tripId]),
      };
    case 'route':
      return ridersOfRoute(ctx, caller, listeners.routeId);
    case 'everyone':
      return {
        name: 'everyone',
        people: await ctx.db
          .createQueryBuilder(UserEntity, 'person')
          .select('id, "fullName", "noMailbox"')
          .where({ orgId: caller.orgId, active: true, role: Not('admin') })
          .getRawMany(),
      };
  }
}

export const reachOfAnnouncement = async (
  ctx: Context,
  caller: Caller,
  listeners: Listeners
) => reachOf((await gather(ctx, caller, listeners)).people);

export const announce = (
  ctx: Context,
  caller: Caller,
  announcement: Announcement
) =>
  inTransaction(ctx, async tx => {
    const { activityId, earlier } = await lookForRepeat(
      tx,
      caller,
      announcement
    );
    const { name, people } = await gather(tx, caller, announcement);
    if (earlier) return reachOf(people);
    if (people.length === 0)
      throw conflict('nobody_to_tell', 'There is nobody to send this to');

    const { message } = announcement;
    const tripId = announcement.to === 'trip' ? announcement.tripId : null;
    await notify(
      tx,
      caller,
      people.map(({ id }) => ({
        userId: id,
        kind: 'announcement',
        payload: { message, tripId },
      }))
    );
    await recordActivity(tx, caller, {
      id: activityId,
      subject: 'announcement',
      subjectId: tripId ?? undefined,
      summary: `Announced to ${name}: “${message}”`,
    });
    return reachOf(people);
  });
