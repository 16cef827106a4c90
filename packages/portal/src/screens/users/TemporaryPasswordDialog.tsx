// Issues a temporary password and shows it, once.

import { Button, CopyButton, Group, Text } from '@mantine/core';
import { usersApi, type User } from '@shiftline/shared/contracts/admin/users';
import { Check, Copy } from 'lucide-react';
import { Dialog, DialogActions } from '../../components/Dialog';
import { useApiMutation } from '../../hooks/queries/api';

interface TemporaryPasswordDialogProps {
  user: User;
  onClose: () => void;
}

export function TemporaryPasswordDialog({
  user,
  onClose,
}: TemporaryPasswordDialogProps) {
  const issue = useApiMutation(usersApi.issuePassword);
  const password = issue.data?.password;

  return (
    <Dialog title={`Temporary password for ${user.fullName}`} onClose={onClose}>
      {password ? (
        <>
          <Text>
            They sign in as <b>{user.email}</b> with this password, then choose
            their own. It won’t be shown again.
          </Text>
          <Group
            justify="space-between"
            bg="var(--colour-page)"
            bdrs="lg"
            p="sm"
            pl="md"
          >
            <Text
              role="status"
              aria-label="Temporary password"
              ff="monospace"
              fz="xl"
              fw={600}
            >
              {password}
            </Text>
            <CopyButton value={password}>
              {({ copied, copy }) => (
                <Button
                  variant="light"
                  autoFocus
                  leftSection={
                    copied ? <Check size={16} /> : <Copy size={16} />
                  }
                  onClick={copy}
                >
                  {copied ? 'Copied' : 'Copy'}
                </Button>
              )}
            </CopyButton>
          </Group>
        </>
      ) : (
        <Text>
          You hand it over in person, and they change it when they sign in. It
          replaces any password they have, and signs them out everywhere.
        </Text>
      )}
      <DialogActions error={issue.error}>
        <Button
          variant={password ? 'filled' : 'default'}
          data-autofocus
          onClick={onClose}
        >
          {password ? 'Done' : 'Cancel'}
        </Button>
        {!password && (
          <Button
            loading={issue.isPending}
            onClick={() => issue.mutate({ params: { id: user.id } })}
          >
            Issue password
          </Button>
        )}
      </DialogActions>
    </Dialog>
  );
}
