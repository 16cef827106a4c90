// Gives each imported person their manager, who may be in the same sheet.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import type { SheetRow } from '../../lib/sheets/readTable';
import { addToGroup, memoize } from '../../lib/collections';
import { eachInTurns } from '../../lib/batches';
import { parseEmail } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import { nameFinder } from './directory';
import type { Draft } from './personCells';
import { didYouMean, isProblem, problem } from './rowResult';

export type RowDraft = Draft & { row: SheetRow };

/** By email, or by a name that only one person has. */
function managerFinder(everyone: Map<string, Person>) {
  const nearestEmail = nearMatcher(everyone.keys());
  let byName: ReturnType<typeof nameFinder<Person>> | undefined;

  return memoize((text: string): Person | Problem => {
    if (text.includes('@')) {
      const email = parseEmail(text);
      return (
        everyone.get(email) ??
        didYouMean(
          nearestEmail(email),
          problem('manager', 'unknownManagerEmail')
        )
      );
    }
    byName ??= nameFinder([...everyone.values()], ({ fullName }) => fullName);
    const { matches, suggestion } = byName(text);
    if (matches.length > 1) return problem('manager', 'namesakes');
    return (
      matches[0] ??
      didYouMean(suggestion, problem('manager', 'unknownManagerName'))
    );
  });
}

function obstacleTo(manager: Person, person: Person): Problem | undefined {
  const { id, fullName: name, active, role } = manager;
  if (id === person.id) return problem('manager', 'ownManager');
  if (!active) return problem('manager', 'deactivatedManager', { name });
  return role === 'manager'
    ? undefined
    : problem('manager', 'notAManager', { name });
}

/** Sets `managerId` in the drafts, and returns those for which it can't. */
export async function linkManagers(
  directory: Directory,
  drafts: Map<string, RowDraft>
): Promise<Map<RowDraft, Problem>> {
  const everyone = new Map(directory.peopleByEmail);
  for (const [email, { after }] of drafts) everyone.set(email, after);
  const findManager = managerFinder(everyone);
  const failed = new Map<RowDraft, Problem>();
  const teams = new Map<RowDraft, RowDraft[]>();

  await eachInTurns(drafts.values(), draft => {
    const { manager: text } = draft.row.cells;
    if (!text || !isPassenger(draft.after)) return;
    const manager = findManager(text);
    if (isProblem(manager)) return failed.set(draft, manager);

    const own = drafts.get(manager.email);
    // Staff lists rarely give roles: someone new with a team is a manager.
    if (own && !own.before && !own.row.cells.role) manager.role = 'manager';
    const obstacle = obstacleTo(manager, draft.after);
    if (obstacle) return failed.set(draft, obstacle);
    draft.after.managerId = manager.id;
    if (own && own.before?.role !== 'manager') addToGroup(teams, own, draft);
  });

  // The loop also visits the entries it adds, so it follows a chain of teams.
  for (const manager of failed.keys()) {
    const why = problem('manager', 'managerRow', { row: manager.row.row });
    for (const member of teams.get(manager) ?? []) failed.set(member, why);
  }
  return failed;
}
