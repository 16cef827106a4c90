// Chooses which of a group's requests get a bus or a taxi.

import { Checkbox, Paper, Stack } from '@mantine/core';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { countOf } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useFirstRows } from '../person/ShortTable';
import { RequestSummary } from './DecideDialog';

export interface GroupDialogProps {
  /** All for one time and direction. */
  requests: ExtraRequest[];
  onClose: () => void;
}

export const idsOf = (requests: ExtraRequest[]) => requests.map(({ id }) => id);

export const nameRiders = ([first, ...others]: ExtraRequest[]) =>
  first && others.length === 0
    ? first.riderName
    : countOf(others.length + 1, 'rider');

const RIDERS_SHOWN = 20;

interface RiderChoiceProps {
  requests: ExtraRequest[];
  value: string[];
  onChange: (ids: string[]) => void;
}

/** At least one rider stays ticked. */
export function RiderChoice({ requests, value, onChange }: RiderChoiceProps) {
  const { dayAndTime } = useOrgTime();
  const { rows, showAllButton } = useFirstRows(requests, RIDERS_SHOWN);
  const [first, second] = requests;
  if (!first) return null;
  if (!second) return <RequestSummary request={first} />;
  return (
    <Paper bg="var(--colour-page)" radius="md" p="sm">
      <Checkbox.Group
        label={`${DIRECTION_NAMES[first.direction]} · ${dayAndTime(first.desiredAt)}`}
        value={value}
        onChange={ids => ids.length > 0 && onChange(ids)}
      >
        <Stack gap="xs" mt="xs" mah={240} style={{ overflowY: 'auto' }}>
          {rows.map(({ id, riderName, routeName, stopName }) => (
            <Checkbox
              key={id}
              value={id}
              label={riderName}
              description={`${routeName} · ${stopName}`}
            />
          ))}
        </Stack>
      </Checkbox.Group>
      {showAllButton}
    </Paper>
  );
}
