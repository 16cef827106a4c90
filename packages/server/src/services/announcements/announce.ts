// Delivers an admin's announcement to a trip, a route or the whole organisation.

import type {
  Announcement,
  Listeners,
} from '@shiftline/shared/contracts/admin/announcements';
import { RIDERS } from '@shiftline/shared/contracts/endpoint';
import { isActiveSql } from '@shiftline/shared/rules/bookings';
import { reachOf } from '@shiftline/shared/rules/reach';
import { isTripOverSql } from '@shiftline/shared/rules/trips';
import type { Wordable } from '@shiftline/shared/words/phrase';
import { In, Not, type FindOperator } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { conflict } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Context } from '../context';
import { createOnce } from '../idempotency';
import { readRoute } from '../network/readRoutes';
import { notify } from '../notifications/notify';
import { ridersOfTrips, type Addressee } from '../notifications/reach';
import { transactional } from '../transactional';

interface Recipients {
  /** The trip or route, unless it is for everyone. */
  name?: Wordable;
  people: Addressee[];
}

const activePeople = (
  ctx: Context,
  { orgId }: Caller,
  role: FindOperator<string>
) =>
  ctx.db
    .createQueryBuilder(UserEntity, 'person')
    .select('id, "fullName", "noMailbox", mobile')
    .where({ orgId, active: true, role });

async function ridersOfRoute(
  ctx: Context,
  caller: Caller,
  routeId: string
): Promise<Recipients> {
  const { name, pairedRouteId } = await readRoute(ctx, caller, routeId);
  const people = await activePeople(ctx, caller, In(RIDERS))
    .andWhere(
      `(person.routeId = ANY(:routeIds) OR person.id IN (
        SELECT b."riderId" FROM trips t JOIN bookings b ON b."tripId" = t.id
        WHERE t."routeId" = ANY(:routeIds) AND NOT ${isTripOverSql('t', ':now')}
          AND ${isActiveSql('b')}))`,
      { routeIds: [routeId, pairedRouteId], now: ctx.clock.now() }
    )
    .getRawMany<Addressee>();
  return { name, people };
}

async function readRecipients(
  ctx: Context,
  caller: Caller,
  listeners: Listeners
): Promise<Recipients> {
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
        people: await activePeople(ctx, caller, Not('admin')).getRawMany(),
      };
  }
}

export const reachOfAnnouncement = async (
  ctx: Context,
  caller: Caller,
  listeners: Listeners
) => reachOf((await readRecipients(ctx, caller, listeners)).people);

export const announce = transactional(
  async (tx, caller, input: Announcement) => {
    const { name = '', people } = await readRecipients(tx, caller, input);
    await createOnce(tx, caller, input, async () => {
      if (people.length === 0) throw conflict('nobody_to_tell');

      const { message } = input;
      const tripId = input.to === 'trip' ? input.tripId : null;
      await notify(
        tx,
        caller,
        people.map(({ id }) => ({
          userId: id,
          kind: 'announcement',
          payload: { message, tripId },
        }))
      );
      const key = name ? 'announcement.toRiders' : 'announcement.toEveryone';
      await recordActivity(tx, caller, key, tripId, { name, message });
      return null;
    });
    return reachOf(people);
  }
);
