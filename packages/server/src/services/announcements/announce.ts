// Delivers an admin's announcement to a trip, a route or the whole organisation.

import type {
  Announcement,
  Listeners,
} from '@shiftline/shared/contracts/admin/announcements';
import { overdueIfDueBy } from '@shiftline/shared/rules/trips';
import type { Wordable } from '@shiftline/shared/words/phrase';
import { Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context } from '../context';
import { createOnce } from '../idempotency';
import { readRoute } from '../network/readRoutes';
import { notify } from '../notifications/notify';
import { reachOf, ridersOfTrips, type Addressee } from '../notifications/reach';

interface Crowd {
  /** The trip or route, unless it is for everyone. */
  name?: Wordable;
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
  return { name, people };
}

async function gather(
  ctx: Context,
  caller: Caller,
  listeners: Listeners
): Promise<Crowd> {
  switch (listeners.to) {
    case 'trip':
      return {
        name: await nameTrips(ctx, caller, [listeners.tripId]),
        people: await ridersOfTrips(ctx, caller, [listeners.tripId]),
      };
    case 'route':
      return ridersOfRoute(ctx, caller, listeners.routeId);
    case 'everyone':
      return {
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
    const { name, people } = await gather(tx, caller, announcement);
    await createOnce(tx, caller, announcement, async () => {
      if (people.length === 0) throw conflict('nobody_to_tell');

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
      await (name
        ? recordActivity(tx, caller, 'announcement.toRiders', tripId, {
            name,
            message,
          })
        : recordActivity(tx, caller, 'announcement.toEveryone', null, {
            message,
          }));
      return null;
    });
    return reachOf(people);
  });
