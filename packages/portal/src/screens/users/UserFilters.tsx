// Narrows the list of users by role, route, status or team.

import { Button } from '@mantine/core';
import type { usersApi } from '@shiftline/shared/contracts/admin/users';
import type { QueryOf } from '@shiftline/shared/contracts/endpoint';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { FilterSelect } from '../../components/FilterSelect';
import type { QueryChange } from '../../hooks/useAddressQuery';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { STATUS_FILTERS } from './AccountPill';

type UserQuery = QueryOf<typeof usersApi.list>;

export const NO_FILTERS = {
  role: null,
  status: null,
  routeId: null,
  managerId: null,
};

interface UserFiltersProps {
  query: UserQuery;
  onChange: (change: QueryChange<UserQuery>) => void;
}

export function UserFilters({ query, onChange }: UserFiltersProps) {
  const withoutRoute = query.routeId === 'none';
  return (
    <>
      <FilterSelect
        label="Role"
        options={ROLE_NAMES}
        value={query.role === 'passenger' ? null : query.role}
        onChange={role => onChange({ role })}
      />
      <FilterSelect
        label="Status"
        options={STATUS_FILTERS}
        value={query.status}
        onChange={status => onChange({ status })}
      />
      <RoutePicker
        aria-label="Route"
        placeholder="Route"
        w={208}
        clearable
        value={withoutRoute ? null : query.routeId}
        onChange={routeId => onChange({ routeId })}
      />
      <Button
        variant={withoutRoute ? 'filled' : 'default'}
        aria-pressed={withoutRoute}
        onClick={() => onChange({ routeId: withoutRoute ? null : 'none' })}
      >
        Without a route
      </Button>
      {query.managerId && (
        <UserPicker
          userRole="manager"
          aria-label="Team of"
          leftSection="Team of"
          leftSectionWidth={76}
          fz="sm"
          w={260}
          clearable
          value={query.managerId}
          onChange={managerId => onChange({ managerId })}
        />
      )}
    </>
  );
}
