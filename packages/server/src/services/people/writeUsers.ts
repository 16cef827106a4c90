// Reads people under lock and writes any number of them in one statement.

import { randomUUID } from 'node:crypto';
import type { UserInput } from '@shiftline/shared/contracts/admin/users';
import { violates } from '../../db/errors';
import { queryRows } from '../../db/sql';
import { byId } from '../../lib/collections';
import { conflict } from '../../lib/refusal';
import type { Actor } from '../activity/recordActivity';
import type { Tenant, Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { inviteUsers } from './invitations';
import {
  MANAGED_COLUMNS,
  placeUsers,
  type Person,
  type UserRevision,
} from './placeUsers';

const columns = (table = '') =>
  MANAGED_COLUMNS.map(column => `${table}"${column}"`).join(', ');

const NEWCOMER = {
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

export async function lockUsers(
  tx: Tx,
  { orgId }: Tenant,
  ids: readonly string[]
): Promise<Map<string, Person>> {
  const people = await queryRows<Person>(
    tx.db,
    `SELECT id, "homeLat", "homeLng", ${columns()} FROM users
     WHERE "orgId" = $1 AND id = ANY($2) ORDER BY id FOR NO KEY UPDATE`,
    [orgId, ids]
  );
  return byId(people);
}

const GIVEN = 'json_populate_recordset(NULL::users, $2) given';

const writer =
  (statement: string) =>
  async (tx: Tx, { orgId }: Tenant, revisions: readonly UserRevision[]) => {
    const people = revisions.map(({ after }) => after);
    try {
      await queryRows(tx.db, statement, [
        orgId,
        JSON.stringify(people, ['id', ...MANAGED_COLUMNS]),
      ]);
    } catch (error) {
      throw violates(error, 'users_email')
        ? conflict('email_taken.user').at('email')
        : error;
    }
  };

const insertUsers = writer(
  `INSERT INTO users ("orgId", id, ${columns()})
   SELECT $1, id, ${columns()} FROM ${GIVEN}`
);

// Not an upsert, whose stronger lock would hold up every notice to these people.
export const writeUsers = writer(
  `UPDATE users SET (${columns()}) = (${columns('given.')})
   FROM ${GIVEN} WHERE users."orgId" = $1 AND users.id = given.id`
);

/** Invites them too. An `id` lets others in the batch name their manager. */
export async function createUsers(
  tx: Tx,
  caller: Actor,
  inputs: readonly (UserInput & { id?: string })[]
): Promise<string[]> {
  await lockSetup(tx, caller);
  const wished = inputs.map(({ id = randomUUID(), ...input }) =>
    revise({ ...input, ...NEWCOMER, id }, input)
  );
  await insertUsers(tx, caller, await placeUsers(tx, caller, wished));
  const ids = wished.map(({ after }) => after.id);
  await inviteUsers(tx, caller, ids);
  return ids;
}
