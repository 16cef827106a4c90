// Chooses an active person with a given role.

import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { usePickerSource } from '../../hooks/usePickerSource';

interface UserPickerProps extends PickerProps<User> {
  /** A passenger is a rider or a manager. */
  userRole: 'driver' | 'manager' | 'passenger';
}

export function UserPicker({ userRole, ...picker }: UserPickerProps) {
  const source = usePickerSource(usersApi, picker.value, {
    role: userRole,
    status: 'active',
  });
  return (
    <SearchPicker<User>
      placeholder="Search by name or email"
      nothingFoundMessage={`No ${userRole} found. Add one under ${userRole === 'driver' ? 'Drivers' : 'Users'}.`}
      {...picker}
      {...source}
      nameOf={user => user.fullName}
      detailOf={user => user.email}
    />
  );
}
