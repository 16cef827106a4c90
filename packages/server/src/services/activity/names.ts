// Names trips and riders in refusals and in the activity record.

import { routePhrase } from '@shiftline/shared/rules/names';
import { localDate, localTime } from '@shiftline/shared/rules/time';
import {
  firstFew,
  phrase,
  type Wordable,
} from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { TripEntity } from '../../db/entities/Trip';
import { UserEntity } from '../../db/entities/User';
import type { Context, Tenant } from '../context';

const MAX_TRIPS_NAMED = 3;
const MAX_RIDERS_NAMED = 10;

/** "North line to work (Wed 13 Jan 05:00)" */
export async function nameTrips(
  { db }: Context,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Wordable> {
  if (ids.length === 0) return '';
  const trips = await db
    .createQueryBuilder(TripEntity, 'trip')
    .innerJoin(OrganisationEntity, 'org', 'org.id = trip.orgId')
    .select('"routeName", direction, "departAt", timezone')
    .where({ orgId, id: Any(ids) })
    .orderBy('"departAt", "routeName"')
    .limit(MAX_TRIPS_NAMED)
    .getRawMany<
      Pick<
        TripEntity & OrganisationEntity,
        'routeName' | 'direction' | 'departAt' | 'timezone'
      >
    >();
  const names = trips.map(
    ({ routeName: name, direction, departAt, timezone }) =>
      phrase('common.trip', {
        route: routePhrase({ name, direction }),
        date: { date: localDate(departAt, timezone) },
        time: localTime(departAt, timezone),
      })
  );
  return firstFew(names, MAX_TRIPS_NAMED, new Set(ids).size);
}

export async function nameRiders(
  { db }: Context,
  seats: readonly { riderId: string }[]
): Promise<Wordable> {
  const ids = [...new Set(seats.map(({ riderId }) => riderId))];
  const riders = await db.find(UserEntity, {
    select: { id: true, fullName: true },
    where: { id: Any(ids) },
    order: { fullName: 'ASC' },
    take: MAX_RIDERS_NAMED,
  });
  const names = riders.map(({ fullName }) => fullName);
  return firstFew(names, MAX_RIDERS_NAMED, ids.length);
}
