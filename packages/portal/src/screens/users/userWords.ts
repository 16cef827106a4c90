// What each role is for, and what changing an account sets off.

import type { User } from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import { isPassenger } from '@shiftline/shared/rules/roles';

export const ROLE_PURPOSES: Record<Role, string> = {
  rider: 'Books seats and follows the bus in the phone app.',
  manager: 'Rides too, and approves their team’s extra trips in the phone app.',
  driver: 'Runs trips and shows the check-in code in the phone app.',
  admin: 'Can see and change everything in this portal.',
};

type Identity = Pick<User, 'role' | 'email'>;

/** Empty when the edit has no effect worth a warning. */
export function consequencesOf(
  before: Identity,
  after: Identity,
  isSelf: boolean
): string {
  const changesRole = before.role !== after.role;
  return [
    (changesRole || before.email !== after.email) &&
      `${isSelf ? 'You' : 'They'} will be signed out everywhere.`,
    isPassenger(before) &&
      !isPassenger(after) &&
      'Their coming seats are released and their open requests withdrawn.',
    changesRole &&
      before.role === 'manager' &&
      'Their team is left without a manager.',
  ]
    .filter(Boolean)
    .join(' ');
}
