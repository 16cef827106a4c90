// What the account menu sets off, and the dialog that this opens. The shell
// holds the dialog, since the menu may be in a drawer that closes.

import { useState } from 'react';
import { toastFailure } from '../helpers/toast';
import { useSession } from '../hooks/useSession';
import { hasUnsaved } from '../hooks/useUnsaved';
import { PasswordDialog } from '../screens/auth/PasswordDialog';
import { DiscardDialog } from './DiscardDialog';

export interface AccountTasks {
  onPassword: () => void;
  onSignOut: () => void;
}

export function useAccountTasks() {
  const { signOut } = useSession();
  const [opened, setOpened] = useState<'password' | 'signOut'>();
  const close = () => setOpened(undefined);

  function leave() {
    close();
    signOut().catch(toastFailure);
  }

  const tasks: AccountTasks = {
    onPassword: () => setOpened('password'),
    onSignOut: () => (hasUnsaved() ? setOpened('signOut') : leave()),
  };
  const dialogs = {
    password: <PasswordDialog onClose={close} />,
    signOut: (
      <DiscardDialog
        title="Sign out without saving?"
        onKeep={close}
        onDiscard={leave}
      />
    ),
  };
  return { tasks, dialog: opened && dialogs[opened] };
}
