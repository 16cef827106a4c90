// The account menu: appearance, password and signing out.

import {
  Avatar,
  Menu,
  Text,
  UnstyledButton,
  useMantineColorScheme,
} from '@mantine/core';
import {
  Check,
  ChevronsUpDown,
  KeyRound,
  LogOut,
  Monitor,
  Moon,
  Sun,
} from 'lucide-react';
import { useAccount } from '../context/SessionContext';
import { toastError } from '../helpers/toast';
import { useSession } from '../hooks/queries/session';
import { useDialog } from '../hooks/useDialog';
import { hasUnsavedChanges } from '../hooks/useUnsavedChanges';
import {
  passwordActionLabel,
  PasswordDialog,
} from '../screens/auth/PasswordDialog';
import classes from './SideMenu.module.css';
import { DiscardDialog } from './UnsavedGuard';

export interface AccountActions {
  onPassword: () => void;
  onSignOut: () => void;
}

/** The shell renders the dialog, because the menu's drawer may close under it. */
export function useAccountActions() {
  const { signOut } = useSession();
  const dialog = useDialog();
  const signOutNow = () => void signOut().catch(toastError);
  const actions: AccountActions = {
    onPassword: () => dialog.open(PasswordDialog, {}),
    onSignOut() {
      if (!hasUnsavedChanges()) return signOutNow();
      dialog.open(DiscardDialog, {
        title: 'Sign out without saving?',
        onDiscard() {
          dialog.close();
          signOutNow();
        },
      });
    },
  };
  return { actions, dialog: dialog.element };
}

const APPEARANCES = [
  { scheme: 'auto', label: 'Match this device', icon: Monitor },
  { scheme: 'light', label: 'Light', icon: Sun },
  { scheme: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AccountMenu({ onPassword, onSignOut }: AccountActions) {
  const { fullName, hasPassword } = useAccount();
  const { colorScheme, setColorScheme } = useMantineColorScheme();

  return (
    <Menu position="top-start" width={232}>
      <Menu.Target>
        <UnstyledButton
          className={classes.link}
          aria-label={`Account: ${fullName}`}
          px="xs"
        >
          <Avatar name={fullName} color="accent" size={32} />
          <Text span size="sm" fw={600} c="bright" flex={1} truncate>
            {fullName}
          </Text>
          <ChevronsUpDown size={14} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>Appearance</Menu.Label>
        {APPEARANCES.map(({ scheme, label, icon: Icon }) => (
          <Menu.Item
            key={scheme}
            aria-current={scheme === colorScheme}
            leftSection={<Icon size={16} />}
            rightSection={scheme === colorScheme && <Check size={16} />}
            onClick={() => setColorScheme(scheme)}
          >
            {label}
          </Menu.Item>
        ))}
        <Menu.Divider />
        <Menu.Item leftSection={<KeyRound size={16} />} onClick={onPassword}>
          {passwordActionLabel(hasPassword)}
        </Menu.Item>
        <Menu.Item leftSection={<LogOut size={16} />} onClick={onSignOut}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
