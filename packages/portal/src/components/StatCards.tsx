// A row of headline figures.

import { Paper, SimpleGrid, Text } from '@mantine/core';
import { formatNumber } from '@shiftline/shared/rules/counts';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/theme';

interface Stat {
  label: string;
  value: ReactNode;
  tone?: Tone;
  hint?: ReactNode;
}

export function StatCards({ stats }: { stats: Stat[] }) {
  return (
    <SimpleGrid cols={{ base: 2, sm: stats.length }} spacing="sm">
      {stats.map(({ label, value, tone, hint }) => (
        <Paper key={label} role="group" aria-label={label} p="md">
          <Text size="xs" c="dimmed">
            {label}
          </Text>
          <Text component="div" fz={28} fw={700} lh={1.25} lts={-0.4} c={tone}>
            {typeof value === 'number' ? formatNumber(value) : value}
          </Text>
          {hint && (
            <Text size="xs" c="dimmed">
              {hint}
            </Text>
          )}
        </Paper>
      ))}
    </SimpleGrid>
  );
}
