// The card that a page's content sits on.

import { Group, Paper, Title, type PaperProps } from '@mantine/core';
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
