// A page that failed to load or to draw. After an update of the server, a
// reload also fetches the portal's new files.

import { Button, Center } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';

export function CrashScreen() {
  return (
    <Center role="alert" mih="80dvh">
      <EmptyState
        icon={CircleAlert}
        tone="bad"
        title="This page couldn’t be shown"
        control={<Button onClick={() => location.reload()}>Reload</Button>}
      >
        Everything you saved is safe. Check your connection, then reload.
      </EmptyState>
    </Center>
  );
}
