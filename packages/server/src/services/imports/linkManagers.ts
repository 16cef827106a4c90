// Gives each imported person their manager, who may be in the same sheet.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import type { SheetRow } from '../../lib/sheets/readTable';
import { addToGroup, memoize } from '../../lib/collections';
import { eachInTurns } from '../../lib/batches';
import { parseEmail } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import { nameFinder } from './nameFinder';
import type { Draft } from './personCells';
import { didYouMean, isProblem, problem } from './verdict';

export type RowDraft = Draft & { row: SheetRow };

const fault = (cause: string, hint: string) => problem('manager', cause, hint);

/** By email, or by a name that only one person has. */
function managerFinder(everyone: Map<string, Person>) {
  const nearestEmail = nearMatcher(everyone.keys());
  let byName: ReturnType<typeof nameFinder<Person>> | undefined;

  return memoize((text: string): Person | Problem => {
    if (text.includes('@')) {
      const email = parseEmail(text);
      return (
        everyone.get(email) ??
        fault(
          'Unknown manager',
          didYouMean(nearestEmail(email), 'No user has this email')
        )
      );
    }
    byName ??= nameFinder([...everyone.values()], ({ fullName }) => fullName);
    const { matches, suggestion } = byName(text);
    if (matches.length > 1)
      return fault(
        'Several people have this name',
        'Write their email instead'
      );
    return (
      matches[0] ??
      fault('Unknown manager', didYouMean(suggestion, 'Nobody has this name'))
    );
  });
}

function obstacleTo(manager: Person, person: Person): Problem | undefined {
  const { id, fullName, active, role } = manager;
  if (id === person.id) return fault('Their own manager', 'Name someone else');
  if (!active)
    return fault('Deactivated manager', `Name someone other than ${fullName}`);
  return role === 'manager'
    ? undefined
    : fault('Not a manager', `Give ${fullName} the role Manager`);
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
    const why = fault(
      'Their manager’s row has an error',
      `Mend row ${manager.row.row}`
    );
    for (const member of teams.get(manager) ?? []) failed.set(member, why);
  }
  return failed;
}
