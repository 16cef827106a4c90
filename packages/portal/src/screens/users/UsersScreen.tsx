// Everyone with an account.

import { Button } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { Download, FileUp } from 'lucide-react';
import { Link } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { FilterSelect } from '../../components/FilterSelect';
import { PageHeader } from '../../components/PageHeader';
import { PagedTable } from '../../components/PagedTable';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { personPath } from '../../helpers/paths';
import { useDownload } from '../../hooks/queries/downloads';
import { usePagedList } from '../../hooks/queries/lists';
import { RouteFilter } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { AccountPill, STATUS_FILTERS } from './AccountPill';
import { AssignBar, useUserSelection } from './AssignBar';
import { useUserActions } from './useUserActions';

function renderRoute(user: User) {
  if (!isPassenger(user)) return null;
  if (!user.routeName) return <StatusPill tone="warning">No route</StatusPill>;
  return (
    <TwoLines
      plain
      primary={user.routeName}
      secondary={user.homeStopName ?? 'No home stop yet'}
    />
  );
}

export function UsersScreen() {
  const list = usePagedList(usersApi.list);
  const actions = useUserActions('rider');
  const { search, role, status, routeId, homeStopId, managerId } = list.query;
  const filters = { role, status, routeId, homeStopId, managerId };
  const selection = useUserSelection(
    { ...filters, search },
    list.result.data?.items ?? []
  );

  const download = useDownload(usersApi.export);

  const withoutRoute = routeId === 'none';
  const filterFields = (
    <>
      <FilterSelect
        label="Role"
        options={ROLE_NAMES}
        {...list.bind('role')}
        value={role === 'passenger' ? null : role}
      />
      <FilterSelect
        label="Status"
        options={STATUS_FILTERS}
        {...list.bind('status')}
      />
      <RouteFilter
        {...list.bind('routeId')}
        value={withoutRoute ? null : routeId}
      />
      <Button
        variant={withoutRoute ? 'filled' : 'default'}
        aria-pressed={withoutRoute}
        onClick={() => list.set({ routeId: withoutRoute ? null : 'none' })}
      >
        Without a route
      </Button>
      {homeStopId && (
        <Button aria-pressed onClick={() => list.set({ homeStopId: null })}>
          Without a stop
        </Button>
      )}
      <UserPicker
        userRole="manager"
        aria-label="Team of"
        placeholder="Any manager"
        w={172}
        clearable
        {...list.bind('managerId')}
      />
    </>
  );

  return (
    <>
      <PageHeader
        title="Users"
        subtitle="Nobody signs up by themselves: every account starts here"
      >
        <Button
          variant="light"
          leftSection={<Download size={16} />}
          loading={download.isPending}
          onClick={() => download.run({ query: { ...filters, search } })}
        >
          Export
        </Button>
        <Button
          component={Link}
          to="/import?kind=people"
          variant="light"
          leftSection={<FileUp size={16} />}
        >
          Import people
        </Button>
        <AddButton onClick={actions.add}>Add user</AddButton>
      </PageHeader>
      <PagedTable
        label="Users"
        list={list}
        searchLabel="Search by name, number or email"
        filters={filterFields}
        filteredBy={filters}
        selection={{
          rows: selection.rows,
          onChange: selection.select,
          getName: user => user.fullName,
          canSelect: isPassenger,
        }}
        onRowClick={actions.open}
        columns={[
          { ...actions.nameColumn, width: '28%' },
          {
            title: 'Role',
            sort: 'role',
            render: user => ROLE_NAMES[user.role],
          },
          { title: 'Route', sort: 'routeName', render: renderRoute },
          {
            title: 'Manager',
            sort: 'managerName',
            render: user => (
              <TwoLines
                plain
                primary={user.managerName}
                to={user.managerId && personPath(user.managerId)}
              />
            ),
          },
          {
            title: 'Status',
            sort: 'lastSignInAt',
            render: user => <AccountPill user={user} />,
          },
          actions.menuColumn,
        ]}
      />
      <AssignBar selection={selection} />
      {actions.dialog}
    </>
  );
}
