// Asks before a page with unsaved changes is left or closed.

import { useBeforeUnload, useBlocker } from 'react-router';
import { hasUnsaved } from '../hooks/useUnsaved';
import { DiscardDialog } from './DiscardDialog';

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
    <DiscardDialog
      title="Leave without saving?"
      onKeep={blocker.reset}
      onDiscard={blocker.proceed}
    />
  );
}
