// The card that a page's content sits on.

import { Group, Paper, Stack, Title, type PaperProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps extends PaperProps {
  title?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, actions, children, ...paper }: PanelProps) {
  return (
    <Paper component="section" aria-label={title} p="md" miw={0} {...paper}>
      {(title || actions) && (
        <Group justify="space-between" gap="xs" mb="sm">
          {title && <Title order={2}>{title}</Title>}
          {actions && (
            <Group gap="xs" data-no-print>
              {actions}
            </Group>
          )}
        </Group>
      )}
      {children}
    </Paper>
  );
}

/** A panel that fills the rest of the page's height. */
export function PagePanel({ children }: { children: ReactNode }) {
  return (
    <Panel flex={1} display="flex">
      <Stack gap="xs" flex={1} miw={0}>
        {children}
      </Stack>
    </Panel>
  );
}
