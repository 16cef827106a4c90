// What shows until the portal knows who is signed in.

import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';

export function StartingScreen({ children }: { children?: ReactNode }) {
  return (
    <Center component="main" mih="100dvh">
      {children ?? <Loader role="status" aria-label="Loading" />}
    </Center>
  );
}
