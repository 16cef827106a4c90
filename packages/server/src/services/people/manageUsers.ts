// An admin adds a person, changes one, or assigns many at once.

import type {
  Assignment,
  User,
  UserChange,
  UserInput,
} from '@shiftline/shared/contracts/admin/users';
import { countPeople } from '@shiftline/shared/rules/counts';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { randomUUID } from 'node:crypto';
import { invalid } from '../../lib/refusal';
import { recordActivity, describeChanges } from '../activity/recordActivity';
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
    await recordActivity(tx, caller, {
      subject: 'user',
      subjectId: id,
      summary: `Added ${input.role} ${input.fullName}`,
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
    const summary = describeRevision(before, after);
    if (summary)
      await recordActivity(tx, caller, {
        subject: 'user',
        subjectId: id,
        summary,
      });
    return {
      ...after,
      seatsLeftBehind: await seatsLeftBy(tx, caller, revisions),
    };
  });

function describeAssignment({ routeId, managerId }: Assignment, example: User) {
  const parts = [
    routeId !== undefined && `route to ${example.routeName ?? 'none'}`,
    managerId !== undefined && `manager to ${example.managerName ?? 'none'}`,
  ];
  return parts.filter(Boolean).join(' and the ');
}

export async function assignUsers(
  ctx: Context,
  caller: Caller,
  assignment: Assignment
) {
  const { userIds = [], matching, ...change } = assignment;
  if (change.routeId === undefined && change.managerId === undefined)
    throw invalid('Give a route or a manager');

  return inTransaction(ctx, async tx => {
    const ids = matching ? await readUserIds(tx, caller, matching) : userIds;
    const changes = ids.map(id => ({ ...change, id }));
    const revisions = await updateUsers(tx, caller, changes);
    const assigned = revisions.map(({ after }) => after).filter(isPassenger);
    if (assigned[0]) {
      const example = await readUser(tx, caller, assigned[0].id);
      await recordActivity(tx, caller, {
        subject: 'user',
        summary: `Set the ${describeAssignment(assignment, example)} for ${countPeople(assigned.length)}`,
      });
    }
    return {
      assigned: assigned.length,
      seatsLeftBehind: await seatsLeftBy(tx, caller, revisions),
    };
  });
}

const factsOf = (user: User) => ({
  name: user.fullName,
  email: user.email,
  role: user.role,
  route: user.routeName ?? 'none',
  manager: user.managerName ?? 'none',
  'home stop': user.homeStopName ?? 'none',
  mailbox: user.noMailbox ? 'none' : 'their own',
});

/** Null when nothing changed. */
export function describeRevision(before: User, after: User): string | null {
  const changes = describeChanges(factsOf(before), factsOf(after));
  if (before.active === after.active)
    return changes ? `Changed ${after.fullName}: ${changes}` : null;
  const verb = after.active ? 'Reactivated' : 'Deactivated';
  return `${verb} ${after.fullName}${changes && `, and changed ${changes}`}`;
}
