// The search box in the frame, which opens a person's page.

import { useHotkeys } from '@mantine/hooks';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { Search } from 'lucide-react';
import { useId } from 'react';
import { useNavigate } from 'react-router';
import { SearchPicker } from '../components/SearchPicker';
import { dotJoin, formatStaffNumber } from '../helpers/format';
import { personPath } from '../helpers/paths';
import { usePickerSearch } from '../screens/pickers/usePickerSearch';

const describe = ({ active, role, staffNumber, routeName }: User) =>
  dotJoin(
    active ? ROLE_NAMES[role] : 'Deactivated',
    staffNumber && formatStaffNumber(staffNumber),
    routeName
  );

export function PersonSearch({ className }: { className?: string }) {
  const id = useId();
  const navigate = useNavigate();
  const search = usePickerSearch(usersApi, null, {}, { needsText: true });
  useHotkeys([['mod+K', () => document.getElementById(id)?.focus()]]);

  return (
    <SearchPicker<User>
      {...search}
      id={id}
      className={className}
      aria-label="Find a person"
      placeholder="Find a person"
      leftSection={<Search size={16} />}
      leftSectionPointerEvents="none"
      rightSection={null}
      nothingFoundMessage={
        search.typed?.trim() ? 'Nobody found' : 'Type a name, number or email'
      }
      getName={user => user.fullName}
      getDetail={describe}
      onChange={userId => userId && navigate(personPath(userId))}
    />
  );
}
