// Narrows the list of users by role, route, status or team.

import { Button } from '@mantine/core';
import type { UserFilter } from '@shiftline/shared/contracts/admin/users';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { FilterSelect } from '../../components/FilterSelect';
import type { QueryChange } from '../../hooks/useAddressQuery';
import { RouteFilter } from '../pickers/RouteFilter';
import { UserPicker } from '../pickers/UserPicker';
import { STATUS_FILTERS } from './AccountPill';

interface UserFiltersProps {
  query: UserFilter;
  onChange: (change: QueryChange<UserFilter>) => void;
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
      <RouteFilter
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
