// The row actions and columns that Users, Drivers and a person's page share.

import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { KeyRound, Mail, UserCheck, UserX } from 'lucide-react';
import { useNavigate } from 'react-router';
import { actionsColumn } from '../../components/DataTable';
import { EmailText } from '../../components/EmailText';
import { EDIT, RowMenu } from '../../components/RowMenu';
import { TwoLines } from '../../components/TwoLines';
import { useAccount } from '../../context/SessionContext';
import { formatStaffNumber } from '../../helpers/format';
import { personPath } from '../../helpers/paths';
import { useApiMutation } from '../../hooks/queries/api';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useDialog } from '../../hooks/useDialog';
import { CoverDialog, coverForDriver, FIND_COVER } from '../covers/CoverDialog';
import { TemporaryPasswordDialog } from '../slips/TemporaryPasswordDialog';
import { DeactivateDialog } from './DeactivateDialog';
import { OldRouteSeatsDialog } from './OldRouteSeatsDialog';
import { UserDialog } from './UserDialog';

function renderIdentity(user: User) {
  const email = realEmailOf(user);
  return (
    <>
      {user.staffNumber && `${formatStaffNumber(user.staffNumber)} · `}
      {email ? <EmailText text={email} /> : 'no email'}
      {email && user.noMailbox && ' · no mailbox'}
    </>
  );
}

export function useUserActions(newRole: Role) {
  const self = useAccount();
  const adding = useAddDialog();
  const dialog = useDialog();
  const navigate = useNavigate();
  const invite = useApiMutation(usersApi.invite, { toast: 'Invitation sent' });
  const reactivate = useApiMutation(usersApi.update, {
    toast: ({ fullName }) => `${fullName} can sign in again`,
  });

  const issuePassword = (user: User) =>
    dialog.open(TemporaryPasswordDialog, { user });

  const deactivate = (user: User) => dialog.open(DeactivateDialog, { user });
  const edit = (user: User) =>
    dialog.open(UserDialog, {
      user,
      onSaved: ({ seatsLeftBehind: seats = [] }) =>
        seats.length > 0 && dialog.open(OldRouteSeatsDialog, { seats }),
    });

  function renderMenu(user: User) {
    const { active, noMailbox } = user;
    const isOtherActive = active && user.id !== self.id;
    const params = { id: user.id };
    return (
      <RowMenu
        label={`Actions for ${user.fullName}`}
        items={[
          { ...EDIT, onClick: () => edit(user) },
          user.role === 'driver' && {
            ...FIND_COVER,
            onClick: () => dialog.open(CoverDialog, coverForDriver(user)),
          },
          active &&
            !noMailbox && {
              label: 'Send invitation again',
              icon: Mail,
              onClick: () => invite.run({ params }),
            },
          isOtherActive && {
            label: 'Issue temporary password',
            icon: KeyRound,
            onClick: () => issuePassword(user),
          },
          isOtherActive && {
            label: 'Deactivate',
            icon: UserX,
            danger: true,
            onClick: () => deactivate(user),
          },
          !active && {
            label: 'Reactivate',
            icon: UserCheck,
            onClick: () => reactivate.run({ params, body: { active: true } }),
          },
        ]}
      />
    );
  }

  const addDialog = (
    <UserDialog
      key="new"
      newRole={newRole}
      onClose={adding.close}
      onSaved={user => user.noMailbox && issuePassword(user)}
    />
  );

  return {
    add: adding.open,
    edit,
    open: (user: User) => void navigate(personPath(user.id)),
    dialog: dialog.element ?? (adding.isOpen && addDialog),
    nameColumn: {
      title: 'Name',
      sort: 'fullName' as const,
      render: (user: User) => (
        <TwoLines
          primary={user.fullName}
          secondary={renderIdentity(user)}
          to={personPath(user.id)}
        />
      ),
    },
    menuColumn: actionsColumn(renderMenu),
  };
}
