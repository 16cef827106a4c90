// Asks before a page with unsaved changes is left or closed.

import { Button } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog, DialogActions } from '../components/Dialog';
import { hasUnsavedChanges } from '../hooks/useUnsavedChanges';

interface DiscardDialogProps {
  title: string;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({
  title,
  onClose,
  onDiscard,
}: DiscardDialogProps) {
  return (
    <Dialog title={title} onClose={onClose}>
      Your changes on this page will be lost.
      <DialogActions>
        <Button variant="default" data-autofocus onClick={onClose}>
          Keep editing
        </Button>
        <Button color="bad" onClick={onDiscard}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function UnsavedGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasUnsavedChanges()
  );
  useBeforeUnload(event => {
    if (hasUnsavedChanges()) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <DiscardDialog
      title="Leave without saving?"
      onClose={blocker.reset}
      onDiscard={blocker.proceed}
    />
  );
}
