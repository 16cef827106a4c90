// An admin adds a person, changes one, or assigns many at once.

import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import { randomUUID } from 'node:crypto';
import type {
  Assignment,
  User,
  UserChange,
  UserInput,
} from '@shiftline/shared/contracts/admin/users';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { nameLanguage } from '@shiftline/shared/words/languages';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { batchesOf } from '../../lib/batches';
import { idsOf } from '../../lib/collections';
import { badRequest, notFound } from '../../lib/refusal';
import { nameRiders } from '../activity/names';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import { startBulkJob } from '../bulk/bulkJobs';
import type { BulkTask } from '../bulk/runSteps';
import { type Caller, type Context, type Tenant, type Tx } from '../context';
import { createOnce } from '../idempotency';
import { changeSetup } from '../organisations/lockSetup';
import { transactional } from '../transactional';
import { readSeatsLeftBehind } from './commitments';
import { readUser, readUserIds } from './readUsers';
import { updateUsers } from './updateUsers';
import { createUsers } from './writeUsers';

export const addUser = transactional(
  async (tx, caller, input: WithIdempotencyKey<UserInput>) => {
    const { idempotencyKey, ...fields } = input;
    const userId = await createOnce(tx, caller, input, async () => {
      const id = randomUUID();
      await createUsers(tx, caller, [{ ...fields, id }]);
      await recordActivity(tx, caller, 'user.added', id, {
        role: input.role,
        name: input.fullName,
      });
      return id;
    });
    return readUser(tx, caller, userId);
  }
);

export const editUser = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: UserChange
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await readUser(tx, caller, id);
    await updateUsers(tx, caller, [{ ...change, id }]);
    const after = await readUser(tx, caller, id);
    await recordUserChange(tx, caller, before, after);
    // By the route sent, not the change, so that a repeat lists the seats too.
    const rerouted = change.routeId === undefined ? [] : [id];
    return {
      ...after,
      seatsLeftBehind: await readSeatsLeftBehind(tx, caller, rerouted),
    };
  });

function describeAssignment({ routeId, managerId }: Assignment, example: User) {
  const set = (field: 'route' | 'manager', to: string | null) =>
    phrase('changes.setTo', {
      field: phrase(`changes.field.${field}`),
      to: to ?? phrase('changes.none'),
    });
  const parts = [
    routeId === undefined ? [] : set('route', example.routeName),
    managerId === undefined ? [] : set('manager', example.managerName),
  ];
  return joined(parts.flat(), 'and');
}

/** Their rows are locked meanwhile, and their own bookings wait for that. */
const ASSIGNED_PER_STEP = 500;

type AssignmentChange = Pick<Assignment, 'routeId' | 'managerId'>;

const assign = (
  tx: Tx,
  { orgId }: Tenant,
  ids: string[],
  change: AssignmentChange
) =>
  updateUsers(
    tx,
    { orgId },
    ids.map(id => ({ ...change, id }))
  );

export const applyAssignment: BulkTask<{
  ids: string[];
  change: AssignmentChange;
}> = {
  kind: 'assignment',
  async plan(_ctx, job, done) {
    const left = job.input.ids.filter(id => !done.has(id));
    return [...batchesOf(left, ASSIGNED_PER_STEP)].map(ids => ({
      items: ids,
      run: tx => assign(tx, job, ids, job.input.change),
    }));
  },
  async finish(tx, { orgId, input }, gaveUp) {
    if (!gaveUp) return;
    const count = input.ids.length - gaveUp.done.size;
    await recordActivity(tx, { orgId }, 'user.notAssigned', null, {
      people: phrase('common.people', { count }),
    });
  },
};

export async function assignUsers(
  ctx: Context,
  caller: Caller,
  assignment: Assignment
) {
  const { userIds = [], matching, ...change } = assignment;
  if (change.routeId === undefined && change.managerId === undefined)
    throw badRequest('invalid.nothingToAssign');

  const differsIn =
    (field: keyof AssignmentChange) => (person: AssignmentChange) =>
      change[field] !== undefined && person[field] !== change[field];

  const riders = await changeSetup(ctx, caller, async tx => {
    const ids = matching ? await readUserIds(tx, caller, matching) : userIds;
    const people = await tx.db
      .createQueryBuilder(UserEntity, 'person')
      .select('id, role, "routeId", "managerId"')
      .where({ orgId: caller.orgId, id: Any(ids) })
      .getRawMany<Pick<UserEntity, 'id' | 'role' | keyof AssignmentChange>>();
    if (people.length < new Set(ids).size) throw notFound('user');

    // The first step meets any refusal, such as a manager named as their own.
    const assigned = people
      .filter(isPassenger)
      .sort(
        (a, b) => +(b.id === change.managerId) - +(a.id === change.managerId)
      );
    const later = idsOf(assigned);
    await assign(tx, caller, later.splice(0, ASSIGNED_PER_STEP), change);
    if (later.length > 0)
      await startBulkJob(tx, caller, applyAssignment, { ids: later, change });
    const isNew =
      assigned.some(differsIn('routeId')) ||
      assigned.some(differsIn('managerId'));
    if (isNew && assigned[0]) {
      const example = await readUser(tx, caller, assigned[0].id);
      await recordActivity(tx, caller, 'user.assigned', null, {
        assignments: describeAssignment(assignment, example),
        people: await nameRiders(
          tx,
          assigned.map(({ id }) => ({ riderId: id }))
        ),
      });
    }
    return assigned;
  });
  const rerouted = riders.filter(differsIn('routeId'));
  // A repeat after a lost reply finds everyone moved, and still lists the seats.
  const isRepeat = change.routeId !== undefined && rerouted.length === 0;
  return {
    assigned: riders.length,
    seatsLeftBehind: await readSeatsLeftBehind(
      ctx,
      caller,
      idsOf(isRepeat ? riders : rerouted)
    ),
  };
}

const loggedFields = (user: User) => ({
  name: user.fullName,
  email: realEmailOf(user),
  staffNumber: user.staffNumber,
  mobile: user.mobile,
  language: user.language && nameLanguage(user.language),
  role: user.role,
  route: user.routeName,
  manager: user.managerName,
  homeStop: user.homeStopName,
  mailbox: user.noMailbox ? null : phrase('changes.ownMailbox'),
});

async function recordUserChange(
  tx: Tx,
  caller: Caller,
  before: User,
  after: User
) {
  const changes = describeChanges(loggedFields(before), loggedFields(after));
  const values = { name: after.fullName, changes: changes ?? '' };
  if (before.active !== after.active) {
    const action = after.active ? 'reactivated' : 'deactivated';
    await recordActivity(
      tx,
      caller,
      `user.${action}${changes ? 'AndChanged' : ''}`,
      after.id,
      values
    );
  } else if (changes)
    await recordActivity(tx, caller, 'user.changed', after.id, values);
}
