// People as admins see them: with their home stop, never their home point.

import type {
  Driver,
  User,
  UserFilter,
  usersApi,
  UserSelection,
} from '@shiftline/shared/contracts/admin/users';
import { RIDERS, type QueryOf } from '@shiftline/shared/contracts/endpoint';
import { Any, In, IsNull, Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { readPage, whereWordsOccur } from '../../db/paging';
import { idsOf } from '../../lib/collections';
import { found, notFound } from '../../lib/refusal';
import type { Caller, Context } from '../context';
import { TRIP_IS_COMING } from '../network/comingWork';
import { readOrganisation } from '../organisations/readOrganisation';
import { readMobile } from './contactDetails';
import { MANAGED_COLUMNS } from './placeUsers';

const SEARCHED = [
  'person."fullName"',
  'person.email',
  'person."staffNumber"',
  'person.mobile',
];

/** A mobile number, however it was typed, is looked for as it is stored. */
async function withStoredMobile<Query extends { search?: string }>(
  ctx: Context,
  caller: Caller,
  query: Query
): Promise<Query> {
  const { search = '' } = query;
  if (!/\d{3}/.test(search)) return query;
  const mobile = readMobile(search, await readOrganisation(ctx, caller));
  const isKnown =
    mobile &&
    (await ctx.db.existsBy(UserEntity, { orgId: caller.orgId, mobile }));
  return isKnown ? { ...query, search: mobile } : query;
}

const STATUSES = {
  active: { active: true },
  invited: { active: true, lastSignInAt: IsNull() },
  deactivated: { active: false },
};

const OWN_COLUMNS = [
  'id',
  'orgId',
  ...MANAGED_COLUMNS,
  'mustChangePassword',
  'passwordExpiresAt',
  'lastSignInAt',
] satisfies (keyof User)[];

const selectUsers = ({ db }: Context, { orgId }: Caller) =>
  db
    .createQueryBuilder(UserEntity, 'person')
    .leftJoin('routes', 'route', 'route.id = person.routeId')
    .leftJoin('users', 'manager', 'manager.id = person.managerId')
    .leftJoin('stops', 'stop', 'stop.id = person.homeStopId')
    .select(OWN_COLUMNS.map(column => `person."${column}"`))
    .addSelect('route.name', 'routeName')
    .addSelect('manager.fullName', 'managerName')
    .addSelect('stop.name', 'homeStopName')
    .addSelect(
      '(SELECT "bouncedAt" FROM bounces WHERE address = person.email)',
      'bouncedAt'
    )
    .where({ orgId });

export const readUser = async (ctx: Context, caller: Caller, id: string) =>
  found(
    await selectUsers(ctx, caller).andWhere({ id }).getRawOne<User>(),
    'user'
  );

function filterUsers(
  ctx: Context,
  caller: Caller,
  { role, status, routeId, homeStopId, managerId, importId }: UserFilter
) {
  const people = selectUsers(ctx, caller);
  if (role) people.andWhere({ role: role === 'passenger' ? In(RIDERS) : role });
  if (status) people.andWhere(STATUSES[status]);
  if (managerId) people.andWhere({ managerId });
  if (homeStopId)
    people.andWhere({ homeStopId: IsNull(), routeId: Not(IsNull()) });
  if (importId) people.andWhere({ importId });
  if (routeId === 'none') {
    people.andWhere({ routeId: IsNull(), role: In(RIDERS) });
  } else if (routeId) {
    people.andWhere(':routeId IN (route.id, route."pairedRouteId")', {
      routeId,
    });
  }
  return people;
}

async function searchUsers(ctx: Context, caller: Caller, filter: UserFilter) {
  const people = filterUsers(ctx, caller, filter);
  const { search = '' } = await withStoredMobile(ctx, caller, filter);
  whereWordsOccur(people, search, SEARCHED);
  return people;
}

export async function readUserIds(
  ctx: Context,
  caller: Caller,
  filter: UserFilter
) {
  const people = await searchUsers(ctx, caller, filter);
  return idsOf(
    await people.select('person.id', 'id').getRawMany<{ id: string }>()
  );
}

/** By name. Refuses an id that isn't of the caller's organisation. */
export async function readSelectedUsers(
  ctx: Context,
  caller: Caller,
  { userIds, matching = {} }: UserSelection
): Promise<User[]> {
  const people = await searchUsers(ctx, caller, matching);
  if (userIds) people.andWhere({ id: Any(userIds) });
  const users = await people.orderBy('person.fullName').getRawMany<User>();
  if (users.length < new Set(userIds).size) throw notFound('user');
  return users;
}

export async function listUsers(
  ctx: Context,
  caller: Caller,
  typed: QueryOf<typeof usersApi.list>
) {
  const query = await withStoredMobile(ctx, caller, typed);
  const people = filterUsers(ctx, caller, query);
  return readPage<User, typeof query.sort>(people, query, {
    search: SEARCHED,
    sort: {
      fullName: 'person.fullName',
      role: 'CAST(person.role AS text)',
      routeName: 'route.name',
      managerName: 'manager.fullName',
      lastSignInAt: `coalesce(person."lastSignInAt", '-infinity')`,
    },
  });
}

const THEIR_TRIPS = `FROM trips trip
  WHERE trip."driverId" = person.id AND ${TRIP_IS_COMING}`;
const ofNextTrip = (column: string) =>
  `(SELECT ${column} ${THEIR_TRIPS} ORDER BY trip."departAt" LIMIT 1)`;
const COMING_TRIPS = `(SELECT count(*) ${THEIR_TRIPS})`;
const NEXT_DEPARTURE = ofNextTrip('trip."departAt"');

export async function listDrivers(
  ctx: Context,
  caller: Caller,
  typed: QueryOf<typeof usersApi.drivers>
) {
  const query = await withStoredMobile(ctx, caller, typed);
  const drivers = selectUsers(ctx, caller)
    .addSelect(COMING_TRIPS, 'comingTrips')
    .addSelect(NEXT_DEPARTURE, 'nextDepartAt')
    .addSelect(
      ofNextTrip('(SELECT name FROM routes WHERE id = trip."routeId")'),
      'nextRouteName'
    )
    .addSelect(
      `EXISTS (SELECT ${THEIR_TRIPS} AND trip.status = 'started')`,
      'driving'
    )
    .andWhere({ role: 'driver' })
    .setParameter('now', ctx.clock.now());
  if (query.status) drivers.andWhere(STATUSES[query.status]);
  return readPage<Driver, typeof query.sort>(drivers, query, {
    search: SEARCHED,
    sort: {
      fullName: 'person.fullName',
      nextDepartAt: NEXT_DEPARTURE,
      comingTrips: COMING_TRIPS,
    },
  });
}
