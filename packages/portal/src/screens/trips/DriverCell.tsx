// A driver's name in a table, flagged when someone else has to take over.

import { Text } from '@mantine/core';
import { TwoLines } from '../../components/TwoLines';

interface DriverCellProps {
  name: string;
  needsReplacing: boolean;
}

export function DriverCell({ name, needsReplacing }: DriverCellProps) {
  return (
    <TwoLines
      plain
      primary={name}
      secondary={
        needsReplacing && (
          <Text span inherit fw={600} c="bad">
            Deactivated
          </Text>
        )
      }
    />
  );
}
