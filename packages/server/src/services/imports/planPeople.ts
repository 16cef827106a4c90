// Sorts a list of people into new, changed, deactivated, unchanged and error.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { Any, Not } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { batchesOf, eachInTurns } from '../../lib/batches';
import type { SheetRow } from '../../lib/sheets/readTable';
import { parseEmail, parseEmployment, parseRole } from '../../lib/sheets/words';
import type { Caller, Context } from '../context';
import { differences, peopleDescriber } from './describePeople';
import type { Directory, Person } from './directory';
import { nameFieldIn, numberKey } from './findPeople';
import { linkManagers, type RowDraft } from './linkManagers';
import { hasOtherNumber, matchAccount } from './matchAccount';
import { readPerson, type Draft } from './personCells';
import {
  accepted,
  changedSincePreview,
  isProblem,
  isReady,
  note,
  problem,
  rejected,
  type RowResult,
  type RowToCheck,
} from './rowResult';

interface PeoplePlan {
  /** One for each row given, in the same order. */
  rows: RowResult[];
  /** The accounts to make or change. */
  drafts: RowDraft[];
}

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

const hasLeft = ({ cells }: SheetRow) =>
  parseEmployment(cells.status ?? '') === 'left';

function repeatOf(first: RowDraft, { row, after }: RowDraft): RowResult {
  const earlier = { row: first.row.row };
  if (
    differences(first.after, after).length === 0 &&
    first.row.cells.manager === row.cells.manager
  )
    return accepted(row, 'unchanged', note('repeats', earlier));
  const sharesEmail = row.cells.email && first.after.email === after.email;
  return rejected(
    row,
    sharesEmail
      ? problem('email', 'emailTwice', earlier)
      : problem('staffNumber', 'personTwice', earlier)
  );
}

/** The basis is a new person's role, or the values that a change replaces. */
function effectOf({ before, after }: Draft) {
  if (!before) return { outcome: 'new', basis: after.role } as const;
  if (!after.active)
    return { outcome: 'deactivated', basis: before.id } as const;
  const replaced = differences(before, after).map(field => [
    field,
    before[field],
  ]);
  return replaced.length > 0
    ? ({ outcome: 'changed', basis: [before.id, replaced].join() } as const)
    : ({ outcome: 'unchanged', basis: null } as const);
}

export async function planPeople(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  sheetRows: readonly RowToCheck[]
): Promise<PeoplePlan> {
  const usedElsewhere = await readEmailsUsedElsewhere(ctx, caller, sheetRows);
  const accounts = new Map<SheetRow, Person | RowProblem | undefined>();
  /** The row of each account that the sheet lists as still employed. */
  const staying = new Map<unknown, number>();
  await eachInTurns(sheetRows, row => {
    const account = matchAccount(directory, row.cells);
    accounts.set(row, account);
    if (!hasLeft(row)) staying.set(account, row.row);
  });

  function readLeaver(
    row: SheetRow,
    before?: Person
  ): Draft | RowProblem | RowResult {
    if (!before?.active)
      return accepted(
        row,
        'unchanged',
        note(before ? 'alreadyLeft' : 'leftBeforeJoining', {})
      );
    // Someone who was hired again has a row, or a number, for each contract.
    const otherRow = staying.get(before);
    if (otherRow) return problem('status', 'personTwice', { row: otherRow });
    if (hasOtherNumber(before, row.cells))
      return problem('staffNumber', 'leaverRenumbered', {
        number: before.staffNumber ?? '',
      });
    if (before.role === 'admin') return problem('status', 'adminLeaves');
    return { before, after: { ...before, active: false } };
  }

  /** A namesake whom the sheet doesn't list is probably them, with a new email. */
  function likelyDuplicate({ before, after, row }: RowDraft) {
    // Confirm sees only the ready rows, so it can't tell whom the sheet lists.
    if (before || row.shown) return undefined;
    const twin = directory.people
      .withName(after.fullName)
      .find(
        one =>
          one.active &&
          !staying.has(one) &&
          !(one.staffNumber && after.staffNumber)
      );
    return (
      twin &&
      problem(nameFieldIn(row.cells), 'likelyDuplicate', {
        name: twin.fullName,
        knownAs: realEmailOf(twin) ?? twin.staffNumber ?? '',
      })
    );
  }

  const drafts = new Map<string, RowDraft>();
  /** By id, email and staff number. */
  const firsts = new Map<string, RowDraft>();

  function check(row: RowToCheck): RowResult | RowDraft {
    const account = accounts.get(row);
    if (isProblem(account)) return rejected(row, account);
    const read = hasLeft(row)
      ? readLeaver(row, account)
      : readPerson(directory, row.cells, account);
    if (isProblem(read)) return rejected(row, read);
    if ('outcome' in read) return read;

    const draft = { ...read, row };
    const { id, email, staffNumber } = draft.after;
    const obstacle = usedElsewhere.has(email)
      ? problem('email', 'emailInUse')
      : likelyDuplicate(draft);
    if (obstacle) return rejected(row, obstacle);
    const keys = [
      id,
      email || [],
      staffNumber ? `#${numberKey(staffNumber)}` : [],
    ].flat();
    const [first] = keys.flatMap(key => firsts.get(key) ?? []);
    if (first) return repeatOf(first, draft);
    for (const key of keys) firsts.set(key, draft);
    drafts.set(id, draft);
    // They stay a manager even if no row of their team is ready.
    if (!account)
      draft.after.role = parseRole(row.shown?.basis ?? '') ?? draft.after.role;
    return draft;
  }

  const checked: (RowResult | RowDraft)[] = [];
  await eachInTurns(sheetRows, row => checked.push(check(row)));
  const settled = checked.filter(entry => 'outcome' in entry);
  const failed = await linkManagers(directory, drafts, settled);
  const sound = [...drafts.values()].filter(draft => !failed.has(draft));
  const describe = await peopleDescriber(ctx, caller, directory, sound);

  const plan: PeoplePlan = { rows: [], drafts: [] };
  await eachInTurns(checked, entry => {
    if ('outcome' in entry) return plan.rows.push(entry);
    const effect = effectOf(entry);
    const failure =
      failed.get(entry) ??
      changedSincePreview(entry.row, effect, 'accountChanged');
    const result = failure
      ? rejected(entry.row, failure)
      : accepted(entry.row, effect.outcome, describe(entry), effect.basis);
    plan.rows.push(result);
    if (isReady(result)) plan.drafts.push(entry);
  });
  return plan;
}
