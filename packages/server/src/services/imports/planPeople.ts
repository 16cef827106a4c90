// Sorts a list of people into new, changed, already there and error.

import type {
  ImportRow,
  Problem,
} from '@shiftline/shared/contracts/admin/imports';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import type { SheetRow } from '../../lib/sheets/readTable';
import { allOf } from '../../lib/sheets/text';
import { batchesOf, eachInTurns } from '../../lib/batches';
import { parseEmail } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import { linkManagers, type RowDraft } from './linkManagers';
import { readPerson, type Draft } from './personCells';
import { accepted, isProblem, isReady, problem, rejected } from './verdict';

interface PeoplePlan {
  /** One for each row given, in the same order. */
  rows: ImportRow[];
  /** The accounts to make or change. */
  drafts: Draft[];
}

const FIELD_WORDS: [keyof Person, string][] = [
  ['fullName', 'name'],
  ['role', 'role'],
  ['routeId', 'route'],
  ['homeStopId', 'home stop'],
  ['managerId', 'manager'],
];

const differences = (a: Person, b: Person): string[] =>
  FIELD_WORDS.flatMap(([field, word]) => (a[field] === b[field] ? [] : word));

/** Emails are unique across organisations. */
async function readEmailsUsedElsewhere(
  { db }: Context,
  { orgId }: Caller,
  rows: readonly SheetRow[]
): Promise<Set<string>> {
  const used = new Set<string>();
  for (const batch of batchesOf(rows)) {
    const users = await queryRows<{ email: string }>(
      db,
      'SELECT email FROM users WHERE email = ANY($2) AND "orgId" <> $1',
      [orgId, batch.map(({ cells }) => parseEmail(cells.email ?? ''))]
    );
    for (const { email } of users) used.add(email);
  }
  return used;
}

function repeatOf(first: RowDraft, row: SheetRow, { after }: Draft): ImportRow {
  const earlier = `row ${first.row.row}`;
  return differences(first.after, after).length === 0 &&
    first.row.cells.manager === row.cells.manager
    ? accepted(row, 'unchanged', `Repeats ${earlier}`)
    : rejected(
        row,
        problem('email', 'Listed twice', `This email is also in ${earlier}`)
      );
}

function verdictOn(
  { row, before, after }: RowDraft,
  failure?: Problem
): ImportRow {
  if (failure) return rejected(row, failure);
  if (!before) return accepted(row, 'new', `Invited as ${after.role}`);
  const changes = differences(before, after);
  return changes.length > 0
    ? accepted(row, 'changed', `New ${allOf(changes)}`)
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
    if (usedElsewhere.has(email)) {
      const hint = 'This email address already has an account';
      return rejected(row, problem('email', 'Email in use', hint));
    }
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
    const verdict = verdictOn(entry, failed.get(entry));
    plan.rows.push(verdict);
    if (isReady(verdict)) plan.drafts.push(entry);
  });
  return plan;
}
