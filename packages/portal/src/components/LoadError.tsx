// Shown in place of data that failed to load.

import { hasCode, isNoConnection } from '@shiftline/shared/client/apiError';
import { CircleAlert, SearchX, WifiOff } from 'lucide-react';
import { errorMessage } from '../helpers/format';
import { EmptyState } from './EmptyState';

interface LoadErrorProps {
  error: unknown;
  onRetry: () => unknown;
}

export function LoadError({ error, onRetry }: LoadErrorProps) {
  if (hasCode(error, 'not_found')) {
    return (
      <EmptyState icon={SearchX} tone="neutral" title={error.message}>
        It may have been deleted, or the link may be incomplete.
      </EmptyState>
    );
  }
  const retry = { label: 'Try again', onClick: () => onRetry() };
  return isNoConnection(error) ? (
    <EmptyState
      icon={WifiOff}
      tone="neutral"
      title="No connection"
      action={retry}
    >
      The server isn’t answering. Check your network.
    </EmptyState>
  ) : (
    <EmptyState
      icon={CircleAlert}
      tone="bad"
      title="This didn’t load"
      action={retry}
    >
      {errorMessage(error)}
    </EmptyState>
  );
}
