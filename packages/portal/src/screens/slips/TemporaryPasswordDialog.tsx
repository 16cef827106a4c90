// Issues one person a temporary password, and shows their slip once.

import { Button, CopyButton, Text } from '@mantine/core';
import { slipsApi } from '@shiftline/shared/contracts/admin/slips';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { Check, Copy, Printer } from 'lucide-react';
import { Dialog, DialogActions } from '../../components/Dialog';
import { useApiMutation } from '../../hooks/queries/api';
import { SlipCard, SlipSheet } from './SlipSheet';

interface TemporaryPasswordDialogProps {
  user: User;
  onClose: () => void;
}

export function TemporaryPasswordDialog({
  user,
  onClose,
}: TemporaryPasswordDialogProps) {
  const issue = useApiMutation(slipsApi.issueOne);
  const slip = issue.data;

  return (
    <Dialog title={`Sign-in slip for ${user.fullName}`} onClose={onClose}>
      {slip ? (
        <>
          <Text>
            Print it or pass the password on. It won’t be shown again.
          </Text>
          <SlipCard slip={slip} />
          <SlipSheet slips={[slip]} />
          <DialogActions>
            <Button variant="default" onClick={onClose}>
              Done
            </Button>
            <CopyButton value={slip.password}>
              {({ copied, copy }) => (
                <Button
                  variant="light"
                  leftSection={
                    copied ? <Check size={16} /> : <Copy size={16} />
                  }
                  onClick={copy}
                >
                  {copied ? 'Copied' : 'Copy password'}
                </Button>
              )}
            </CopyButton>
            <Button
              autoFocus
              leftSection={<Printer size={16} />}
              onClick={() => window.print()}
            >
              Print
            </Button>
          </DialogActions>
        </>
      ) : (
        <>
          <Text>
            It holds a temporary password, which they change when they sign in.
            That replaces any password they have, and signs them out everywhere.
          </Text>
          <DialogActions error={issue.error}>
            <Button variant="default" data-autofocus onClick={onClose}>
              Cancel
            </Button>
            <Button
              loading={issue.isPending}
              onClick={() => issue.mutate({ params: { id: user.id } })}
            >
              Issue password
            </Button>
          </DialogActions>
        </>
      )}
    </Dialog>
  );
}
