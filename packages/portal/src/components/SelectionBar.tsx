// The floating bar of bulk actions for a list's selected rows.

import { CloseButton, Group, Paper, Text } from '@mantine/core';
import { formatNumber } from '@shiftline/shared/rules/counts';
import type { ReactNode } from 'react';

interface SelectionBarProps {
  count: number;
  onClear: () => void;
  children: ReactNode;
}

export function SelectionBar({ count, onClear, children }: SelectionBarProps) {
  if (count === 0) return null;
  return (
    <Paper
      pos="sticky"
      bottom={16}
      w="fit-content"
      mx="auto"
      p="xs"
      pl="md"
      shadow="xl"
      bd="1px solid var(--colour-accent)"
      data-no-print
    >
      <Group gap="xs">
        <Text role="status" fw={600} mr="xs">
          {formatNumber(count)} selected
        </Text>
        {children}
        <CloseButton
          aria-label="Clear selection"
          size={44}
          iconSize={20}
          onClick={onClear}
        />
      </Group>
    </Paper>
  );
}
