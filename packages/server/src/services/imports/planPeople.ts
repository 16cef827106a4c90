// Sorts a list of people into new, changed, already there and error.

import type {
  ImportRow,
  Problem,
} from '@shiftline/shared/contracts/admin/imports';
import { joined, phrase, type Phrase } from '@shiftline/shared/words/phrase';
import { Any, Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { batchesOf, eachInTurns } from '../../lib/batches';
import type { SheetRow } from '../../lib/sheets/readTable';
import { parseEmail } from '../../lib/sheets/words';
import type { Caller, Context } from '../context';
import type { Directory, Person } from './directory';
import { linkManagers, type RowDraft } from './linkManagers';
import { readPerson, type Draft } from './personCells';
import {
  accepted,
  isProblem,
  isReady,
  note,
  problem,
  rejected,
} from './rowResult';

interface PeoplePlan {
  /** One for each row given, in the same order. */
  rows: ImportRow[];
  /** The accounts to make or change. */
  drafts: RowDraft[];
}

const FIELD_NAMES: [keyof Person, Phrase][] = [
  ['fullName', phrase('imports.fields.name')],
  ['role', phrase('imports.fields.role')],
  ['routeId', phrase('imports.fields.route')],
  ['homeStopId', phrase('imports.fields.homeStop')],
  ['managerId', phrase('imports.fields.manager')],
];

const differences = (a: Person, b: Person) =>
  FIELD_NAMES.flatMap(([field, name]) => (a[field] === b[field] ? [] : name));

/** Emails are unique across organisations. */
async function readEmailsUsedElsewhere(
  { db }: Context,
  { orgId }: Caller,
  rows: readonly SheetRow[]
): Promise<Set<string>> {
  const used = new Set<string>();
  for (const batch of batchesOf(rows)) {
    const emails = batch.map(({ cells }) => parseEmail(cells.email ?? ''));
    const users = await db.find(UserEntity, {
      select: { email: true },
      where: { email: Any(emails), orgId: Not(orgId) },
    });
    for (const { email } of users) used.add(email);
  }
  return used;
}

function repeatOf(first: RowDraft, row: SheetRow, { after }: Draft): ImportRow {
  const earlier = { row: first.row.row };
  return differences(first.after, after).length === 0 &&
    first.row.cells.manager === row.cells.manager
    ? accepted(row, 'unchanged', note('repeats', earlier))
    : rejected(row, problem('email', 'emailTwice', earlier));
}

function resultOf(
  { row, before, after }: RowDraft,
  failure?: Problem
): ImportRow {
  if (failure) return rejected(row, failure);
  const role = phrase(`imports.roles.${after.role}`);
  if (!before) return accepted(row, 'new', note('invited', { role }));
  const changes = differences(before, after);
  return changes.length > 0
    ? accepted(
        row,
        'changed',
        note('updated', { fields: joined(changes, 'and') })
      )
    : accepted(row, 'unchanged', null);
}

export async function planPeople(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  sheetRows: readonly SheetRow[]
): Promise<PeoplePlan> {
  const usedElsewhere = await readEmailsUsedElsewhere(ctx, caller, sheetRows);
  const drafts = new Map<string, RowDraft>();

  function check(row: SheetRow): ImportRow | RowDraft {
    const draft = readPerson(directory, row.cells);
    if (isProblem(draft)) return rejected(row, draft);
    const { email } = draft.after;
    if (usedElsewhere.has(email))
      return rejected(row, problem('email', 'emailInUse'));
    const first = drafts.get(email);
    if (first) return repeatOf(first, row, draft);
    const rowDraft = { ...draft, row };
    drafts.set(email, rowDraft);
    return rowDraft;
  }

  const checked: (ImportRow | RowDraft)[] = [];
  await eachInTurns(sheetRows, row => checked.push(check(row)));
  const failed = await linkManagers(directory, drafts);

  const plan: PeoplePlan = { rows: [], drafts: [] };
  await eachInTurns(checked, entry => {
    if ('outcome' in entry) return plan.rows.push(entry);
    const result = resultOf(entry, failed.get(entry));
    plan.rows.push(result);
    if (isReady(result)) plan.drafts.push(entry);
  });
  return plan;
}
