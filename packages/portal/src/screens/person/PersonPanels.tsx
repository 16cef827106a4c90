// A person's details, a manager's team and a driver's trips.

import { Anchor, Button, Stack } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { countOf } from '@shiftline/shared/rules/counts';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { nameLanguage } from '@shiftline/shared/words/languages';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Link } from 'react-router';
import { ActionButton } from '../../components/ActionButton';
import { Banner } from '../../components/Banner';
import { DetailList } from '../../components/DetailList';
import { EmailText } from '../../components/EmailText';
import { MobileLink } from '../../components/MobileLink';
import { Panel } from '../../components/Panel';
import { PersonLink } from '../../components/PersonLink';
import { QueryView } from '../../components/QueryView';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useRecord } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { CoverDialog, coverForDriver, FIND_COVER } from '../covers/CoverDialog';
import { comingTripsPath } from '../setup/ComingTripsLink';
import { AssignDialog } from '../users/AssignDialog';
import { NothingYet, ShortTable } from './ShortTable';

const MAX_TEAM_NAMED = 8;

export function DetailsPanel({
  user,
  onEdit,
}: {
  user: User;
  onEdit: () => void;
}) {
  const { dayAndTime } = useOrgTime();
  const { managerId, managerName, mobile, lastSignInAt } = user;
  const emailLabel = user.noMailbox ? 'Email (no mailbox)' : 'Email';
  const placement = isPassenger(user) && {
    Route: user.routeName ?? <StatusPill tone="warning">No route</StatusPill>,
    'Home stop': user.homeStopName ?? 'None yet',
    Manager:
      managerId && managerName ? (
        <PersonLink id={managerId} name={managerName} />
      ) : (
        'None'
      ),
  };
  return (
    <Panel
      title="Details"
      actions={
        <Button size="xs" variant="light" onClick={onEdit}>
          Edit
        </Button>
      }
    >
      <Stack gap="sm">
        <DetailList
          oneColumn
          details={{
            [realEmailOf(user) ? emailLabel : 'Sign-in name']: (
              <EmailText text={user.email} />
            ),
          }}
        />
        <DetailList
          details={{
            'Staff number': user.staffNumber,
            Mobile: mobile && <MobileLink mobile={mobile} />,
            Language: user.language && nameLanguage(user.language),
            ...placement,
            'Last sign-in': lastSignInAt ? dayAndTime(lastSignInAt) : 'Never',
          }}
        />
      </Stack>
    </Panel>
  );
}

export function TeamPanel({ user: { id, active } }: { user: User }) {
  const commitments = useRecord(usersApi.commitments, id);
  const dialog = useDialog();
  const count = commitments.data?.team.length ?? 0;
  const reassign = () =>
    dialog.open(AssignDialog, {
      field: 'manager',
      target: { matching: { managerId: id, status: 'active' } },
      count,
    });

  return (
    <Panel
      title="Team"
      actions={
        count > 0 && (
          <Button
            size="xs"
            variant={active ? 'light' : 'filled'}
            onClick={reassign}
          >
            Reassign team
          </Button>
        )
      }
    >
      <QueryView query={commitments}>
        {({ team }) =>
          count === 0 ? (
            <NothingYet>Nobody has them as their manager.</NothingYet>
          ) : (
            <Stack gap="xs" fz="sm">
              {!active && (
                <Banner tone="warning">
                  Their team needs another manager. Until then its requests come
                  to the admins.
                </Banner>
              )}
              {team.slice(0, MAX_TEAM_NAMED).map(member => (
                <PersonLink
                  key={member.id}
                  id={member.id}
                  name={member.fullName}
                />
              ))}
              <Anchor
                component={Link}
                to={`/users?managerId=${id}&status=active`}
                inherit
                fw={600}
              >
                See the team of {count} under Users
              </Anchor>
            </Stack>
          )
        }
      </QueryView>
      {dialog.element}
    </Panel>
  );
}

export function DriverTripsPanel({ user }: { user: User }) {
  const { id, fullName, active } = user;
  const dialog = useDialog();
  const { dayAndTime } = useOrgTime();
  const commitments = useRecord(usersApi.commitments, id);
  const count = commitments.data?.trips.length ?? 0;
  const openTimetables = {
    label: 'Open timetables',
    to: `/timetables?search=${encodeURIComponent(fullName)}`,
  };

  return (
    <Panel
      title="Coming trips"
      actions={
        count > 0 && (
          <>
            <ActionButton
              size="xs"
              variant="subtle"
              label={`Open ${countOf(count, 'trip')}`}
              to={comingTripsPath('driver', id)}
            />
            <ActionButton
              size="xs"
              variant={active ? 'light' : 'filled'}
              label={FIND_COVER.label}
              onClick={() => dialog.open(CoverDialog, coverForDriver(user))}
            />
          </>
        )
      }
    >
      {dialog.element}
      <QueryView query={commitments}>
        {({ trips, timetables }) => (
          <Stack gap="xs">
            {timetables > 0 && (
              <Banner
                tone={active ? 'accent' : 'warning'}
                action={openTimetables}
              >
                They are the driver in {countOf(timetables, 'timetable')}.
              </Banner>
            )}
            <ShortTable
              label="Coming trips"
              rows={trips}
              rowKey={trip => trip.tripId}
              shown={10}
              empty="Nothing is planned. Choose them as the driver of a timetable or a trip."
              columns={[
                {
                  title: 'Leaves',
                  render: trip => (
                    <TwoLines
                      primary={dayAndTime(trip.departAt)}
                      to={tripPath(trip.tripId)}
                    />
                  ),
                },
                {
                  title: 'Route',
                  render: trip => (
                    <TwoLines
                      plain
                      primary={trip.routeName}
                      secondary={DIRECTION_NAMES[trip.direction]}
                    />
                  ),
                },
                { title: 'Vehicle', render: trip => trip.plate },
                { title: 'Booked', render: trip => trip.seatsTaken },
              ]}
            />
          </Stack>
        )}
      </QueryView>
    </Panel>
  );
}
