// The props that show a number field's unit at its right edge.

import { Text } from '@mantine/core';

export const unitSuffix = (unit: string) => ({
  rightSection: (
    <Text size="sm" c="dimmed" w="100%" ta="right" pr="sm">
      {unit}
    </Text>
  ),
  rightSectionWidth: `${unit.length + 2}ch`,
  rightSectionPointerEvents: 'none' as const,
});
