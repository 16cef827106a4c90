// Asks before a page with unsaved changes is left or closed.

import { Button } from '@mantine/core';
import { useBeforeUnload, useBlocker } from 'react-router';
import { Dialog, DialogActions } from './Dialog';

export function UnsavedGuard({ isDirty }: { isDirty: () => boolean }) {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      currentLocation.pathname !== nextLocation.pathname && isDirty()
  );
  useBeforeUnload(event => {
    if (isDirty()) event.preventDefault();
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
