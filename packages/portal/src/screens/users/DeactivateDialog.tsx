// Confirms deactivating a person, then opens their page if work needs reassigning.

import { List } from '@mantine/core';
import {
  usersApi,
  type Commitments,
  type User,
} from '@shiftline/shared/contracts/admin/users';
import { countOf } from '@shiftline/shared/rules/counts';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { useNavigate } from 'react-router';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { QueryView } from '../../components/QueryView';
import { personPath } from '../../helpers/paths';
import { useApiMutation, useApiQuery } from '../../hooks/queries/api';

const accountWarnings = ({ seats, openRequests }: Commitments) => [
  'They are signed out, and can’t sign in again.',
  seats.length > 0 &&
    `Their ${countOf(seats.length, 'coming seat')} will be released.`,
  openRequests > 0 &&
    `Their ${countOf(openRequests, 'open request')} will be withdrawn.`,
];

const reassignWarnings = ({ trips, timetables, team }: Commitments) => [
  trips.length > 0 &&
    `${countOf(trips.length, 'coming trip')} will need another driver.`,
  timetables > 0 &&
    `${countOf(timetables, 'timetable')} will need another driver.`,
  team.length > 0 &&
    `Their team of ${team.length} will need another manager. Until then its requests come to the admins.`,
];

interface DeactivateDialogProps {
  user: User;
  onClose: () => void;
}

export function DeactivateDialog({ user, onClose }: DeactivateDialogProps) {
  const params = { id: user.id };
  const commitments = useApiQuery(usersApi.commitments, { params });
  const update = useApiMutation(usersApi.update, {
    toast: `${user.fullName} deactivated`,
  });
  const navigate = useNavigate();

  async function deactivate() {
    await update.mutateAsync({ params, body: { active: false } });
    if (commitments.data && reassignWarnings(commitments.data).some(Boolean))
      await navigate(personPath(user.id));
  }

  return (
    <ConfirmDialog
      title={`Deactivate ${user.fullName}?`}
      confirmLabel="Deactivate"
      danger
      loading={commitments.isPending}
      onConfirm={deactivate}
      onClose={onClose}
    >
      <QueryView query={commitments}>
        {ahead => (
          <List spacing={6}>
            {[...accountWarnings(ahead), ...reassignWarnings(ahead)].map(
              line => line && <List.Item key={line}>{line}</List.Item>
            )}
            {isPassenger(user) && (
              <List.Item>Any home pin that they saved is erased.</List.Item>
            )}
            <List.Item>
              Their history stays, and you can reactivate them.
            </List.Item>
          </List>
        )}
      </QueryView>
    </ConfirmDialog>
  );
}
