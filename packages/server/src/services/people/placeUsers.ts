// Settles each person's route, home stop and manager, for new and changed
// accounts alike.

import type { Route } from '@shiftline/shared/contracts/routes';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { homeSideStops, twinOf } from '@shiftline/shared/rules/stops';
import { Any } from 'typeorm';
import { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { badRequest, found, notFound } from '../../lib/refusal';
import type { Tenant, Tx } from '../context';
import { findStop, pairOf, readRoutes } from '../network/readRoutes';
import { settleContactDetails } from './contactDetails';

/** The columns that an admin decides. */
export const MANAGED_COLUMNS = [
  'fullName',
  'email',
  'staffNumber',
  'mobile',
  'language',
  'role',
  'routeId',
  'managerId',
  'homeStopId',
  'active',
  'noMailbox',
] as const;

export type Person = Pick<
  UserEntity,
  'id' | 'homeLat' | 'homeLng' | (typeof MANAGED_COLUMNS)[number]
>;

export interface UserRevision {
  before: Person;
  after: Person;
}

const UNPLACED = { routeId: null, managerId: null, homeStopId: null };

type Home = Pick<Person, 'routeId' | 'homeStopId' | 'homeLat' | 'homeLng'>;

export function homeStopOf(
  { before, after }: { before: Home; after: Home },
  routes: Route[]
) {
  const pair = pairOf(routes, after.routeId);
  if (after.routeId && pair.length === 0) throw notFound('route');
  if (findStop(pair, after.homeStopId)) return after.homeStopId;
  if (after.homeStopId && after.homeStopId !== before.homeStopId) {
    found(findStop(routes, after.homeStopId), 'stop');
    throw badRequest('invalid.stopNotOnTheirRoute').at('homeStopId');
  }

  const [route] = pair;
  const wantsNone = !after.homeStopId && after.routeId === before.routeId;
  if (!route || wantsNone) return null;
  const { homeLat: lat, homeLng: lng } = after;
  const candidates = homeSideStops(route);
  if (lat !== null && lng !== null)
    return nearestTo({ lat, lng }, candidates)?.id ?? null;
  const oldStop = before.homeStopId && findStop(routes, before.homeStopId);
  return oldStop ? (twinOf(oldStop, candidates)?.id ?? null) : null;
}

/** A manager may be made, or promoted, in the same batch as their team. */
async function checkManagers(
  tx: Tx,
  { orgId }: Tenant,
  revisions: UserRevision[]
) {
  const assigned = revisions
    .filter(({ before, after }) => after.managerId !== before.managerId)
    .flatMap(({ after: { id, managerId } }) =>
      managerId ? [{ id, managerId }] : []
    );
  const managerIds = new Set(assigned.map(({ managerId }) => managerId));
  const stored = await tx.db.findBy(UserEntity, {
    orgId,
    id: Any([...managerIds]),
  });
  const people = new Map(
    [...stored, ...revisions.map(({ after }) => after)].map(person => [
      person.id,
      person,
    ])
  );
  for (const { id, managerId } of assigned) {
    const { fullName, role, active } = found(people.get(managerId), 'manager');
    if (managerId === id)
      throw badRequest('invalid.ownManager').at('managerId');
    if (role !== 'manager')
      throw badRequest('invalid.notAManager', { name: fullName }).at(
        'managerId'
      );
    if (!active)
      throw badRequest('invalid.deactivated', { name: fullName }).at(
        'managerId'
      );
  }
}

export async function placeUsers(
  tx: Tx,
  organisation: OrganisationEntity,
  requested: readonly UserRevision[]
): Promise<UserRevision[]> {
  const tenant = { orgId: organisation.id };
  const routes = await readRoutes(tx, tenant);
  const settled = await settleContactDetails(tx, organisation, requested);
  const placed = settled.map(({ before, after }) => ({
    before,
    after: isPassenger(after)
      ? { ...after, homeStopId: homeStopOf({ before, after }, routes) }
      : { ...after, ...UNPLACED },
  }));
  await checkManagers(tx, tenant, placed);
  return placed;
}
