// What a rider has asked for, at the top of a dialog.

import { Paper, Text } from '@mantine/core';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';

export function RequestSummary({ request }: { request: ExtraRequest }) {
  const { dayAndTime } = useOrgTime();
  return (
    <Paper bg="var(--colour-page)" radius="md" p="sm">
      <TwoLines
        primary={`${DIRECTION_NAMES[request.direction]} · ${dayAndTime(request.desiredAt)}`}
        secondary={`${request.routeName} · ${request.stopName}`}
      />
      <Text size="sm" mt={6}>
        “{request.reason}”
      </Text>
    </Paper>
  );
}
