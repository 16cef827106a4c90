// Creates people, and writes any number of them in one statement.

import { randomUUID } from 'node:crypto';
import type {
  UserChange,
  UserInput,
} from '@shiftline/shared/contracts/admin/users';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { violates } from '../../db/errors';
import { conflict } from '../../lib/refusal';
import type { Actor } from '../activity/recordActivity';
import type { Tx } from '../context';
import { lockSetup } from '../organisations/lockSetup';
import { inviteUsers } from './invitations';
import { insertUserRows } from './people.sql';
import {
  MANAGED_COLUMNS,
  placeUsers,
  type Person,
  type UserRevision,
} from './placeUsers';

const NEW_USER_DEFAULTS = {
  email: '',
  staffNumber: null,
  mobile: null,
  language: null,
  routeId: null,
  managerId: null,
  homeStopId: null,
  homeLat: null,
  homeLng: null,
  active: true,
  noMailbox: false,
};

/** A field that the change leaves undefined stays as it was. */
export function revise(before: Person, change: UserChange): UserRevision {
  const { email = before.email, ...fields } = change;
  const after = {
    ...before,
    email: email ?? '',
    // Someone who is given their first email has a mailbox from then on.
    noMailbox: before.noMailbox && realEmailOf(before) !== null,
    ...Object.fromEntries(
      Object.entries(fields).filter(([, value]) => value !== undefined)
    ),
  };
  return { before, after };
}

export const toUserRows = (revisions: readonly UserRevision[]) =>
  JSON.stringify(
    revisions.map(({ after }) => after),
    ['id', ...MANAGED_COLUMNS]
  );

export function refuseDuplicate(error: unknown): never {
  if (violates(error, 'users_email'))
    throw conflict('email_taken.user').at('email');
  if (violates(error, 'users_staff_number'))
    throw conflict('staff_number_taken').at('staffNumber');
  throw error;
}

/** Invites them too. An `id` lets others in the batch name their manager. */
export async function createUsers(
  tx: Tx,
  caller: Actor,
  inputs: readonly (UserInput & { id?: string })[],
  importId?: string
): Promise<string[]> {
  const organisation = await lockSetup(tx, caller);
  const requested = inputs.map(({ id = randomUUID(), ...input }) =>
    revise({ ...input, ...NEW_USER_DEFAULTS, id }, input)
  );
  const placed = await placeUsers(tx, organisation, requested);
  await insertUserRows(tx.db, {
    orgId: caller.orgId,
    people: toUserRows(placed),
    importId,
  }).catch(refuseDuplicate);
  const ids = placed.map(({ after }) => after.id);
  await inviteUsers(tx, caller, ids);
  return ids;
}
