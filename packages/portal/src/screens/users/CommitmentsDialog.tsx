// A person's coming trips and their team, with links to reassign them.

import { Anchor, Button, Text } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { countOf } from '@shiftline/shared/rules/counts';
import { CalendarDays } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';
import { Banner } from '../../components/Banner';
import { Dialog, DialogActions } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { useRecord } from '../../hooks/queries/api';
import { comingTripsPath } from '../setup/ComingTripsLink';
import { AssignDialog } from './AssignDialog';
import { TripLinkList } from './TripLinkList';

interface CommitmentsDialogProps {
  user: User;
  onClose: () => void;
}

export function CommitmentsDialog({ user, onClose }: CommitmentsDialogProps) {
  const { id, fullName, active } = user;
  const commitments = useRecord(usersApi.commitments, id);
  const [reassigning, setReassigning] = useState(false);
  const { team = [], trips = [] } = commitments.data ?? {};
  const tone = active ? 'accent' : 'warning';

  if (reassigning)
    return (
      <AssignDialog
        field="manager"
        target={{ matching: { managerId: id, status: 'active' } }}
        count={team.length}
        onClose={onClose}
      />
    );

  return (
    <Dialog
      title={
        active ? `Coming up for ${fullName}` : `To reassign from ${fullName}`
      }
      size={560}
      onClose={onClose}
    >
      <QueryView query={commitments}>
        {({ seats, timetables }) => (
          <>
            {team.length > 0 && (
              <Banner
                tone={tone}
                action={{
                  label: 'Reassign team',
                  onClick: () => setReassigning(true),
                }}
              >
                <Anchor
                  component={Link}
                  to={`/users?managerId=${id}`}
                  onClick={onClose}
                  inherit
                  fw={600}
                >
                  A team of {team.length}
                </Anchor>
                <Text inherit lineClamp={3}>
                  {team.map(member => member.fullName).join(', ')}
                </Text>
              </Banner>
            )}
            {timetables > 0 && (
              <Banner
                tone={tone}
                action={{
                  label: 'Open timetables',
                  to: `/timetables?search=${encodeURIComponent(fullName)}`,
                }}
              >
                They are the driver in {countOf(timetables, 'timetable')}.
              </Banner>
            )}
            <TripLinkList
              trips={trips}
              getNote={trip => `${trip.plate} · ${trip.seatsTaken} booked`}
            />
            <TripLinkList trips={seats} getNote={seat => seat.stopName} />
            {trips.length + seats.length + team.length === 0 && (
              <EmptyState
                icon={CalendarDays}
                tone="neutral"
                title="No coming trips"
              >
                Trips that they are booked on, or are to drive, appear here.
              </EmptyState>
            )}
          </>
        )}
      </QueryView>
      <DialogActions>
        <Button variant="default" data-autofocus onClick={onClose}>
          Done
        </Button>
        {trips.length > 0 && (
          <Button component={Link} to={comingTripsPath('driver', id)}>
            {active ? 'Open' : 'Reassign'} {countOf(trips.length, 'trip')}
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
