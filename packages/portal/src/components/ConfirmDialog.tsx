// A confirmation dialog that shows the action's progress and error.

import { Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Banner } from './Banner';
import { Dialog, DialogActions, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes once this has succeeded. */
  onConfirm: () => unknown;
  danger?: boolean;
  /** Why it can't be done, or `true` when the content already says so. */
  blocked?: ReactNode;
  /** The content is still loading. */
  loading?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  danger,
  blocked,
  loading,
  children,
  ...dialog
}: ConfirmDialogProps) {
  const [working, setWorking] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function confirm() {
    setWorking(true);
    setError(null);
    try {
      await onConfirm();
      dialog.onClose();
    } catch (cause) {
      setError(cause);
    } finally {
      setWorking(false);
    }
  }

  return (
    <Dialog {...dialog}>
      <Stack gap="sm">{children}</Stack>
      {blocked && blocked !== true && <Banner tone="warning">{blocked}</Banner>}
      <DialogActions error={!blocked && error}>
        <Button variant="default" data-autofocus onClick={dialog.onClose}>
          {cancelLabel}
        </Button>
        <Button
          color={danger ? 'bad' : undefined}
          disabled={Boolean(blocked)}
          loading={working || loading}
          onClick={confirm}
        >
          {confirmLabel}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
