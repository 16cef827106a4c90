// A sticky footer for a page's main buttons.

import { Group, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { ErrorBanner } from './ErrorBanner';
import classes from './PageFooter.module.css';

interface PageFooterProps {
  /** Shown above the buttons. */
  error: unknown;
  children: ReactNode;
}

export function PageFooter({ error, children }: PageFooterProps) {
  return (
    <Stack gap="xs" className={classes.footer} data-no-print>
      <ErrorBanner error={error} />
      <Group gap="xs" justify="flex-end">
        {children}
      </Group>
    </Stack>
  );
}
