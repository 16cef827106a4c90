// One person's page: who they are, and what they ride or drive.

import { Button, Group, Stack } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { CalendarOff, Printer, ScrollText } from 'lucide-react';
import { useParams } from 'react-router';
import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { useRecord } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { AccountPill } from '../users/AccountPill';
import { useUserActions } from '../users/useUserActions';
import { AbsenceBanners, AwayDialog } from './Absences';
import { BookDaysDialog } from './BookDaysDialog';
import { DetailsPanel, DriverTripsPanel, TeamPanel } from './PersonPanels';
import classes from './PersonScreen.module.css';
import { PrintWeekDialog } from './PrintWeekDialog';
import { RiderPanels } from './RiderPanels';

const USERS = { to: '/users', label: 'Users' };
const DRIVERS = { to: '/drivers', label: 'Drivers' };

function RiderActions({ user }: { user: User }) {
  const dialog = useDialog();
  return (
    <>
      <Button
        variant="light"
        leftSection={<Printer size={16} />}
        onClick={() => dialog.open(PrintWeekDialog, { user })}
      >
        Print week
      </Button>
      <Button
        variant="light"
        leftSection={<CalendarOff size={16} />}
        onClick={() => dialog.open(AwayDialog, { user })}
      >
        Away from–to
      </Button>
      <AddButton onClick={() => dialog.open(BookDaysDialog, { user })}>
        Book
      </AddButton>
      {dialog.element}
    </>
  );
}

function AdminPanel({ user }: { user: User }) {
  const to = `/activity?search=${encodeURIComponent(user.fullName)}`;
  return (
    <Panel>
      <EmptyState
        icon={ScrollText}
        title="Works in the portal"
        action={{ label: 'See their changes', to }}
      >
        An admin has no seats and drives no trips.
      </EmptyState>
    </Panel>
  );
}

function PersonPage({ user }: { user: User }) {
  const { role } = user;
  const actions = useUserActions(role);
  const rides = isPassenger(user);
  return (
    <>
      <PageHeader
        title={user.fullName}
        parent={role === 'driver' ? DRIVERS : USERS}
        subtitle={
          <Group gap="xs" mt={4}>
            {ROLE_NAMES[role]}
            <AccountPill user={user} />
          </Group>
        }
      >
        {rides && user.active && <RiderActions user={user} />}
        {actions.menuColumn.render(user)}
      </PageHeader>
      {rides && <AbsenceBanners user={user} />}
      <div className={classes.layout}>
        <Stack>
          {rides && <RiderPanels user={user} />}
          {role === 'driver' && <DriverTripsPanel user={user} />}
          {role === 'admin' && <AdminPanel user={user} />}
        </Stack>
        <Stack className={classes.side}>
          <DetailsPanel user={user} onEdit={() => actions.edit(user)} />
          {role === 'manager' && <TeamPanel user={user} />}
        </Stack>
      </div>
      {actions.dialog}
    </>
  );
}

export function PersonScreen() {
  const query = useRecord(usersApi.get, useParams().id);
  return (
    <>
      {!query.data && <PageHeader title="Person" parent={USERS} />}
      <QueryView query={query} fillsPage>
        {user => <PersonPage user={user} />}
      </QueryView>
    </>
  );
}
