// The placeholder for an empty list or panel, with a next step.

import { Box, Stack, Text, ThemeIcon } from '@mantine/core';
import { Archive, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/theme';
import { ActionButton, type Action } from './ActionButton';
import { AddButton } from './AddButton';

const NARROW = {
  maw: 'min(100%, 25rem)',
  style: { textWrap: 'balance' },
} as const;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  tone?: Tone;
  action?: Action;
  /** A custom element in place of `action`. */
  control?: ReactNode;
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  tone = 'accent',
  action,
  control = action && <ActionButton variant="light" {...action} />,
  children,
}: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" ta="center" gap={4} p="xl" flex={1}>
      <ThemeIcon variant="light" color={tone} size={56} radius="lg" mb="xs">
        <Icon size={26} />
      </ThemeIcon>
      <Text size="lg" fw={700} {...NARROW}>
        {title}
      </Text>
      {children && (
        <Text component="div" size="sm" c="dimmed" {...NARROW}>
          {children}
        </Text>
      )}
      {control && <Box mt="sm">{control}</Box>}
    </Stack>
  );
}

interface EmptyListProps extends Pick<EmptyStateProps, 'icon' | 'children'> {
  noun: string;
  onAdd: () => void;
  archived?: boolean;
}

/** For a list before its first record. */
export function EmptyList({ noun, onAdd, archived, ...props }: EmptyListProps) {
  if (archived)
    return (
      <EmptyState icon={Archive} tone="neutral" title={`No archived ${noun}s`}>
        A {noun} that has had trips comes here when you remove it.
      </EmptyState>
    );
  const button = (
    <AddButton
      variant="light"
      onClick={onAdd}
    >{`Add your first ${noun}`}</AddButton>
  );
  return <EmptyState title={`No ${noun}s yet`} control={button} {...props} />;
}
