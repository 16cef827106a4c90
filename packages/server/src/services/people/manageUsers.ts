// An admin adds a person, changes one, or assigns many at once.

import { randomUUID } from 'node:crypto';
import type {
  Assignment,
  User,
  UserChange,
  UserInput,
} from '@shiftline/shared/contracts/admin/users';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { badRequest } from '../../lib/refusal';
import { describeChanges, recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context, type Tx } from '../context';
import { changeSetup } from '../organisations/lockSetup';
import { readSeatsLeftBehind } from './commitments';
import type { UserRevision } from './placeUsers';
import { readUser, readUserIds } from './readUsers';
import { updateUsers } from './updateUsers';
import { createUsers } from './writeUsers';

const seatsLeftBy = (tx: Tx, caller: Caller, revisions: UserRevision[]) =>
  readSeatsLeftBehind(
    tx,
    caller,
    revisions
      .filter(({ before, after }) => before.routeId !== after.routeId)
      .map(({ after }) => after.id)
  );

export const addUser = (ctx: Context, caller: Caller, input: UserInput) =>
  inTransaction(ctx, async tx => {
    const id = randomUUID();
    await createUsers(tx, caller, [{ ...input, id }]);
    await recordActivity(tx, caller, 'user.added', id, {
      role: input.role,
      name: input.fullName,
    });
    return readUser(tx, caller, id);
  });

export const editUser = (
  ctx: Context,
  caller: Caller,
  id: string,
  change: UserChange
) =>
  changeSetup(ctx, caller, async tx => {
    const before = await readUser(tx, caller, id);
    const revisions = await updateUsers(tx, caller, [{ ...change, id }]);
    const after = await readUser(tx, caller, id);
    await recordUserChange(tx, caller, before, after);
    return {
      ...after,
      seatsLeftBehind: await seatsLeftBy(tx, caller, revisions),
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

export async function assignUsers(
  ctx: Context,
  caller: Caller,
  assignment: Assignment
) {
  const { userIds = [], matching, ...change } = assignment;
  if (change.routeId === undefined && change.managerId === undefined)
    throw badRequest('invalid.nothingToAssign');

  return inTransaction(ctx, async tx => {
    const ids = matching ? await readUserIds(tx, caller, matching) : userIds;
    const changes = ids.map(id => ({ ...change, id }));
    const revisions = await updateUsers(tx, caller, changes);
    const assigned = revisions.map(({ after }) => after).filter(isPassenger);
    if (assigned[0]) {
      const example = await readUser(tx, caller, assigned[0].id);
      await recordActivity(tx, caller, 'user.assigned', null, {
        assignments: describeAssignment(assignment, example),
        people: phrase('common.people', { count: assigned.length }),
      });
    }
    return {
      assigned: assigned.length,
      seatsLeftBehind: await seatsLeftBy(tx, caller, revisions),
    };
  });
}

const loggedFields = (user: User) => ({
  name: user.fullName,
  email: realEmailOf(user),
  staffNumber: user.staffNumber,
  mobile: user.mobile,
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
