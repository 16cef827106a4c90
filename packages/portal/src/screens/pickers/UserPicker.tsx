// Chooses an active person with a given role.

import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { dotJoin, formatStaffNumber } from '../../helpers/format';
import { usePickerSearch } from './usePickerSearch';

interface UserPickerProps extends PickerProps<User> {
  /** A passenger is a rider or a manager. */
  userRole: 'driver' | 'manager' | 'passenger';
}

export function UserPicker({ userRole, ...picker }: UserPickerProps) {
  const search = usePickerSearch(usersApi, picker.value, {
    role: userRole,
    status: 'active',
  });
  return (
    <SearchPicker<User>
      placeholder="Search by name, number or email"
      nothingFoundMessage={`No ${userRole} found. Add one under ${userRole === 'driver' ? 'Drivers' : 'Users'}.`}
      {...picker}
      {...search}
      getName={user => user.fullName}
      getDetail={user =>
        dotJoin(
          user.staffNumber && formatStaffNumber(user.staffNumber),
          realEmailOf(user)
        )
      }
    />
  );
}
