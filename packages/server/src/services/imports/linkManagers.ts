// Gives each imported person their manager, who may be in the same sheet.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import { isActivePassenger } from '@shiftline/shared/rules/roles';
import { eachInTurns } from '../../lib/batches';
import { addToGroup, memoize } from '../../lib/collections';
import type { SheetRow } from '../../lib/sheets/readTable';
import { parseEmail } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import { nameIn, peopleIndex } from './findPeople';
import type { Draft } from './personCells';
import {
  didYouMean,
  isProblem,
  problem,
  type RowResult,
  type RowToCheck,
} from './rowResult';

export type RowDraft = Draft & { row: RowToCheck; isOwnManager?: true };

const rowAsPerson = (line: RowResult) => ({
  line,
  fullName: nameIn(line.cells) ?? '',
  email: parseEmail(line.cells.email ?? ''),
  staffNumber: line.cells.staffNumber ?? null,
  active: true,
});

/** By email, staff number or name. */
function search<One>(
  index: {
    withEmail(text: string): One | undefined;
    withNumber(text: string): One[];
    withName(text: string): One[];
  },
  text: string
): One[] {
  const byEmail = index.withEmail(text);
  if (text.includes('@')) return byEmail ? [byEmail] : [];
  const numbered = index.withNumber(text);
  return numbered.length > 0 ? numbered : index.withName(text);
}

const managerRow = ({ row }: SheetRow) =>
  problem('manager', 'managerRow', { row });

/** `settled` are the rows that make or change no account. */
function managerFinder(
  directory: Directory,
  drafts: Map<string, RowDraft>,
  settled: RowResult[]
) {
  const everyone = peopleIndex([
    ...directory.everyone.filter(({ id }) => !drafts.has(id)),
    ...[...drafts.values()].map(({ after }) => after),
  ]);
  const unsaved = peopleIndex(settled.map(rowAsPerson));

  return memoize((text: string): Person | RowProblem => {
    const [manager, another] = search(everyone, text);
    if (manager) return another ? problem('manager', 'namesakes') : manager;
    // The team's rows may still have the email or name that the sheet changes.
    const [renamed, namesake] = search(directory.people, text);
    if (renamed && !namesake) return drafts.get(renamed.id)?.after ?? renamed;
    const line = search(unsaved, text)[0]?.line;
    if (line)
      return line.problem
        ? managerRow(line)
        : problem('manager', 'managerLeft', { row: line.row });
    return text.includes('@')
      ? didYouMean(
          everyone.nearestEmail(text)?.email,
          problem('manager', 'unknownManagerEmail')
        )
      : didYouMean(
          everyone.nearestName(text)?.fullName,
          problem('manager', 'unknownManagerName')
        );
  });
}

function obstacleTo(
  manager: Person,
  { before }: Draft
): RowProblem | undefined {
  const { id, fullName: name, active, role } = manager;
  if (!active && before?.managerId !== id)
    return problem('manager', 'deactivatedManager', { name });
  return role === 'manager'
    ? undefined
    : problem('manager', 'notAManager', { name });
}

/** Sets `managerId` in the drafts, and returns those for which it can't. */
export async function linkManagers(
  directory: Directory,
  drafts: Map<string, RowDraft>,
  settled: RowResult[]
): Promise<Map<RowDraft, RowProblem>> {
  const findManager = managerFinder(directory, drafts, settled);
  const failed = new Map<RowDraft, RowProblem>();
  const teams = new Map<RowDraft, RowDraft[]>();

  await eachInTurns(drafts.values(), draft => {
    const { after, row } = draft;
    if (!row.cells.manager || !isActivePassenger(after)) return;
    const manager = findManager(row.cells.manager);
    if (isProblem(manager)) return failed.set(draft, manager);
    // That is how staff lists mark the head of a site.
    if (manager.id === after.id) {
      draft.isOwnManager = true;
      after.managerId = null;
      return;
    }

    const own = drafts.get(manager.id);
    // Staff lists rarely give roles: someone new with a team is a manager.
    if (own && !own.before && !own.row.cells.role) manager.role = 'manager';
    const obstacle = obstacleTo(manager, draft);
    if (obstacle) return failed.set(draft, obstacle);
    after.managerId = manager.id;
    if (own && own.before?.role !== 'manager') addToGroup(teams, own, draft);
  });

  // The loop also visits the entries it adds, so it follows a chain of teams.
  for (const [manager, fault] of failed) {
    const own = managerRow(manager.row);
    // Where the fault lies further up, the whole chain names that row.
    for (const member of teams.get(manager) ?? [])
      failed.set(member, fault.cause === own.cause ? fault : own);
  }
  return failed;
}
