// Asks before a page with unsaved changes is left or closed.

import { Button } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog, DialogActions } from '../components/Dialog';
import { hasUnsaved } from '../hooks/useUnsaved';

export function UnsavedGuard() {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && hasUnsaved()
  );
  useBeforeUnload(event => {
    if (hasUnsaved()) event.preventDefault();
  });

  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title="Leave without saving?" onClose={blocker.reset}>
      Your changes on this page will be lost.
      <DialogActions>
        <Button variant="default" data-autofocus onClick={blocker.reset}>
          Keep editing
        </Button>
        <Button color="bad" onClick={blocker.proceed}>
          Discard
        </Button>
      </DialogActions>
    </Dialog>
  );
}
