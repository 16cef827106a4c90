// Asks before the page's unsaved changes are dropped.

import { Button } from '@mantine/core';
import { Dialog, DialogActions } from '../components/Dialog';

interface DiscardDialogProps {
  title: string;
  onKeep: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({
  title,
  onKeep,
  onDiscard,
}: DiscardDialogProps) {
  return (
    <Dialog title={title} onClose={onKeep}>
      Your changes on this page will be lost.
      <DialogActions>
        <Button variant="default" data-autofocus onClick={onKeep}>
          Keep editing
        </Button>
        <Button color="bad" onClick={onDiscard}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}
