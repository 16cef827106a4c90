// Everyone with an account.

import { Button } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { FileUp } from 'lucide-react';
import { Link } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { PagedTable } from '../../components/PagedTable';
import { PageHeader } from '../../components/PageHeader';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { usePagedList } from '../../hooks/usePagedList';
import { AccountPill } from './AccountPill';
import { AssignBar } from './AssignBar';
import { UserFilters } from './UserFilters';
import { useUserSelection } from './useUserSelection';
import { useUserTasks } from './useUserTasks';

function routeOf(user: User) {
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
  const tasks = useUserTasks('rider');
  const { search, role, status, routeId, managerId } = list.query;
  const filters = { role, status, routeId, managerId };
  const selection = useUserSelection(
    { ...filters, search },
    list.result.data?.items ?? []
  );

  return (
    <>
      <PageHeader
        title="Users"
        subtitle="Nobody signs up by themselves: every account starts here"
      >
        <Button
          component={Link}
          to="/import?kind=people"
          variant="light"
          leftSection={<FileUp size={16} />}
        >
          Import people
        </Button>
        <AddButton onClick={tasks.add}>Add user</AddButton>
      </PageHeader>
      <PagedTable
        label="Users"
        list={list}
        searchLabel="Search by name or email"
        filters={<UserFilters query={filters} onChange={list.set} />}
        filteredBy={filters}
        selection={{
          rows: selection.rows,
          onChange: selection.tick,
          nameOf: user => user.fullName,
          canSelect: isPassenger,
        }}
        onRowClick={tasks.edit}
        columns={[
          { ...tasks.nameColumn, width: '28%' },
          {
            title: 'Role',
            sort: 'role',
            render: user => ROLE_NAMES[user.role],
          },
          { title: 'Route', sort: 'routeName', render: routeOf },
          {
            title: 'Manager',
            sort: 'managerName',
            render: user => <TwoLines plain primary={user.managerName} />,
          },
          {
            title: 'Status',
            sort: 'lastSignInAt',
            render: user => <AccountPill user={user} />,
          },
          tasks.menuColumn,
        ]}
      />
      <AssignBar selection={selection} />
      {tasks.dialog}
    </>
  );
}
