// Creates people, and writes any number of them in one statement.

import { randomUUID } from 'node:crypto';
import type { UserInput } from '@shiftline/shared/contracts/admin/users';
import { violates } from '../../db/errors';
import { conflict } from '../../lib/refusal';
import type { Actor } from '../activity/recordActivity';
import type { Tenant, Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { inviteUsers } from './invitations';
import { insertUserRows, updateUserRows } from './people.sql';
import {
  MANAGED_COLUMNS,
  placeUsers,
  type Person,
  type UserRevision,
} from './placeUsers';

const NEW_USER_DEFAULTS = {
  routeId: null,
  managerId: null,
  homeStopId: null,
  homeLat: null,
  homeLng: null,
  active: true,
  noMailbox: false,
};

/** A field that the change leaves undefined stays as it was. */
export const revise = (
  before: Person,
  change: Partial<Person>
): UserRevision => ({
  before,
  after: {
    ...before,
    ...Object.fromEntries(
      Object.entries(change).filter(([, value]) => value !== undefined)
    ),
  },
});

export async function writeUsers(
  tx: Tx,
  { orgId }: Tenant,
  revisions: readonly UserRevision[],
  write = updateUserRows
) {
  const people = JSON.stringify(
    revisions.map(({ after }) => after),
    ['id', ...MANAGED_COLUMNS]
  );
  try {
    await write(tx.db, { orgId, people });
  } catch (error) {
    throw violates(error, 'users_email')
      ? conflict('email_taken.user').at('email')
      : error;
  }
}

/** Invites them too. An `id` lets others in the batch name their manager. */
export async function createUsers(
  tx: Tx,
  caller: Actor,
  inputs: readonly (UserInput & { id?: string })[]
): Promise<string[]> {
  await lockSetup(tx, caller);
  const requested = inputs.map(({ id = randomUUID(), ...input }) =>
    revise({ ...input, ...NEW_USER_DEFAULTS, id }, input)
  );
  const placed = await placeUsers(tx, caller, requested);
  await writeUsers(tx, caller, placed, insertUserRows);
  const ids = placed.map(({ after }) => after.id);
  await inviteUsers(tx, caller, ids);
  return ids;
}
