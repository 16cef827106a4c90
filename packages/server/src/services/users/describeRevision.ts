// Says for the activity record what an edit did to a person.

import type { User } from '@shiftline/shared/contracts/admin/users';
import { describeChanges } from '../activity/describeChanges';

const factsOf = (user: User) => ({
  name: user.fullName,
  email: user.email,
  role: user.role,
  route: user.routeName ?? 'none',
  manager: user.managerName ?? 'none',
  'home stop': user.homeStopName ?? 'none',
  mailbox: user.noMailbox ? 'none' : 'their own',
});

/** Null when nothing changed. */
export function describeRevision(before: User, after: User): string | null {
  const changes = describeChanges(factsOf(before), factsOf(after));
  if (before.active === after.active)
    return changes ? `Changed ${after.fullName}: ${changes}` : null;
  const verb = after.active ? 'Reactivated' : 'Deactivated';
  return `${verb} ${after.fullName}${changes && `, and changed ${changes}`}`;
}
