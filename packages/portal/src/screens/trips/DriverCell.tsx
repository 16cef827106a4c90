// A driver's name in a table, flagged when someone else has to take over.

import { Text } from '@mantine/core';

interface DriverCellProps {
  name: string;
  needsReplacing: boolean;
}

export function DriverCell({ name, needsReplacing }: DriverCellProps) {
  return (
    <>
      {name}
      {needsReplacing && (
        <Text size="xs" fw={600} c="bad">
          Deactivated
        </Text>
      )}
    </>
  );
}
