// Checks a people sheet's ready rows once more, and saves them in steps.

import { batchesOf } from '../../lib/batches';
import type { Caller, Tx } from '../context';
import { updateUsers } from '../people/updateUsers';
import { createUsers } from '../people/writeUsers';
import { readDirectory, type Person } from './directory';
import type { PlanImport } from './importRows';
import type { Draft } from './personCells';
import { planPeople } from './planPeople';

const PEOPLE_PER_STEP = 200;

const isManager = ({ after }: Draft) =>
  after.role === 'manager' && after.active;

/** Only what the row changes, so that an admin's edit since the check stands. */
const changesTo = (before: Person, after: Person) => ({
  ...Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => before[field as keyof Person] !== value
    )
  ),
  id: after.id,
});

async function savePeople(
  tx: Tx,
  caller: Caller,
  importId: string,
  drafts: Draft[]
) {
  const promoted = drafts
    .filter(draft => draft.before && isManager(draft))
    .map(({ after: { id, role } }) => ({ id, role }));
  const added = drafts.flatMap(({ before, after }) => (before ? [] : after));
  const changes = drafts.flatMap(({ before, after }) =>
    before ? changesTo(before, after) : []
  );
  if (promoted.length > 0) await updateUsers(tx, caller, promoted);
  if (added.length > 0) await createUsers(tx, caller, added, importId);
  if (changes.length > 0) await updateUsers(tx, caller, changes);
}

export const planPeopleSteps: PlanImport = async (ctx, caller, job, ready) => {
  const directory = await readDirectory(ctx, caller);
  const { rows, drafts } = await planPeople(ctx, caller, directory, ready);

  // Managers go before their teams. Those who lead managers may name each
  // other, so they share one step.
  const managers = drafts.filter(isManager);
  const seniorIds = new Set(managers.map(({ after }) => after.managerId));
  const isSenior = ({ after }: Draft) => seniorIds.has(after.id);
  const rest = [
    ...managers.filter(draft => !isSenior(draft)),
    ...drafts.filter(draft => !isManager(draft)),
  ];
  const steps = [
    managers.filter(isSenior),
    ...batchesOf(rest, PEOPLE_PER_STEP),
  ].map(people => ({
    items: people.map(({ row }) => row.row),
    run: (tx: Tx) => savePeople(tx, caller, job.id, people),
  }));
  return { rows, steps };
};
