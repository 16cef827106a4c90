// Changes any number of people, and carries out all that follows from it.

import type { UserChange } from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import { isActivePassenger } from '@shiftline/shared/rules/roles';
import { Any, IsNull } from 'typeorm';
import { SignInCodeEntity } from '../../db/entities/SignInCode';
import { UserEntity } from '../../db/entities/User';
import { byId } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import type { Actor } from '../activity/recordActivity';
import { releaseBookings } from '../bookings/releaseBookings';
import type { Tx } from '../context';
import { refuseIfReliedOn } from '../network/comingWork';
import { lockSetup } from '../organisations/lockSetup';
import { followManagers } from '../requests/approvers';
import { withdrawRequestsOf } from '../requests/followChanges';
import { endSignIns } from './auth/signIns';
import { inviteUsers } from './invitations';
import { updateUserRows } from './people.sql';
import {
  MANAGED_COLUMNS,
  placeUsers,
  type Person,
  type UserRevision,
} from './placeUsers';
import { refuseDuplicate, revise, toUserRows } from './writeUsers';

type Trait = (person: Person) => boolean;

const is =
  (role: Role): Trait =>
  person =>
    person.role === role;
const administers: Trait = person => person.active && person.role === 'admin';

const losing = (trait: Trait, revisions: UserRevision[]) =>
  revisions.filter(({ before, after }) => trait(before) && !trait(after));

const changing = (
  fields: readonly (keyof Person)[],
  revisions: UserRevision[]
) =>
  revisions.filter(({ before, after }) =>
    fields.some(field => before[field] !== after[field])
  );

const userIdsOf = (revisions: UserRevision[]) =>
  revisions.map(({ after }) => after.id);

/** Runs after the write, so that it checks the result of the whole batch. */
async function refuseLockOut(tx: Tx, caller: Actor, revisions: UserRevision[]) {
  const admins = { orgId: caller.orgId, role: 'admin', active: true } as const;
  if (
    losing(administers, revisions).length > 0 &&
    !(await tx.db.existsBy(UserEntity, admins))
  )
    throw conflict('last_admin');

  const lostMailbox = userIdsOf(losing(person => !person.noMailbox, revisions));
  if (
    caller.id &&
    lostMailbox.includes(caller.id) &&
    (await tx.db.existsBy(UserEntity, {
      id: caller.id,
      passwordHash: IsNull(),
    }))
  )
    throw conflict('own_account.mailbox');
}

async function onUsersChanged(
  tx: Tx,
  caller: Actor,
  revisions: UserRevision[]
) {
  const exManagers = userIdsOf(losing(is('manager'), revisions));
  await tx.db.update(
    UserEntity,
    { managerId: Any(exManagers) },
    { managerId: null }
  );

  const riderIds = userIdsOf(losing(isActivePassenger, revisions));
  await tx.db.update(
    UserEntity,
    { id: Any(riderIds) },
    { homeLat: null, homeLng: null }
  );
  await withdrawRequestsOf(tx, caller, riderIds);
  await followManagers(tx, caller);
  await releaseBookings(tx, caller, { riderIds }, 'deactivation');
  tx.record(
    caller,
    'ridersChanged',
    changing(['routeId', 'homeStopId', 'active', 'role'], revisions).map(
      ({ after }) => after
    )
  );

  await endSignIns(
    tx,
    userIdsOf(changing(['active', 'role', 'email'], revisions))
  );
  // A code that went to the old mailbox or mobile must stop working.
  await tx.db.delete(SignInCodeEntity, {
    userId: Any(userIdsOf(changing(['noMailbox', 'mobile'], revisions))),
  });
  await inviteUsers(
    tx,
    caller,
    userIdsOf(changing(['email', 'noMailbox'], revisions))
  );
  const audience = { userIds: userIdsOf(revisions), adminsOf: caller.orgId };
  tx.publish(audience, 'account:changed', null);
}

/** A change that holds only an id still mends a home stop that left the route. */
export async function updateUsers(
  tx: Tx,
  caller: Actor,
  changes: readonly (UserChange & { id: string })[]
): Promise<UserRevision[]> {
  const organisation = await lockSetup(tx, caller);
  const changesById = byId(changes);
  const people = byId(
    await tx.db
      .createQueryBuilder(UserEntity, 'person')
      .addSelect(['person.homeLat', 'person.homeLng'])
      .where({ orgId: caller.orgId, id: Any([...changesById.keys()]) })
      .orderBy('person.id')
      .setLock('for_no_key_update')
      .getMany()
  );
  const requested = [...changesById].map(([id, change]) =>
    revise(found(people.get(id), 'user'), change)
  );
  const placed = await placeUsers(tx, organisation, requested);

  const revisions = changing(MANAGED_COLUMNS, placed);
  if (revisions.length > 0) {
    for (const { after } of losing(is('driver'), revisions)) {
      const driver = { subject: 'driver', name: after.fullName } as const;
      await refuseIfReliedOn(tx, caller, { driverId: after.id }, driver);
    }
    await updateUserRows(tx.db, {
      orgId: caller.orgId,
      people: toUserRows(revisions),
    }).catch(refuseDuplicate);
    await refuseLockOut(tx, caller, revisions);
    await onUsersChanged(tx, caller, revisions);
  }
  return placed;
}
