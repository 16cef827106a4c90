// A driver's name in a table, flagged when someone else has to take over.

import { Text } from '@mantine/core';
import { TwoLines } from '../../components/TwoLines';
import { personPath } from '../../helpers/paths';

interface DriverCellProps {
  of: { driverId: string; driverName: string };
  needsReplacing: boolean;
}

export function DriverCell({ of, needsReplacing }: DriverCellProps) {
  return (
    <TwoLines
      plain
      to={personPath(of.driverId)}
      primary={of.driverName}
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
