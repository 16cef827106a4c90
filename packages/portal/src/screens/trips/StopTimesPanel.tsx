// A trip's stops in order, with planned and actual times side by side.

import { Table, Text } from '@mantine/core';
import type {
  StopTime,
  TripRecord,
} from '@shiftline/shared/contracts/admin/trips';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { punctualityOf } from '@shiftline/shared/rules/progress';
import { Panel } from '../../components/Panel';
import { useOrgTime } from '../../hooks/useOrgTime';
import { CONDITIONS } from './ConditionPill';
import classes from './TripScreen.module.css';

interface StopTimesPanelProps {
  trip: TripRecord;
  /** Given only while its position is fresh. */
  progress?: TripProgress;
}

export function StopTimesPanel({ trip, progress }: StopTimesPanelProps) {
  const { time } = useOrgTime();

  function actualTime({ stopId, scheduledAt, actualAt }: StopTime) {
    if (!actualAt) {
      const estimatedAt = progress?.stops.find(
        stop => stop.stopId === stopId
      )?.estimatedAt;
      return (
        <Text span size="sm" c="dimmed">
          {estimatedAt ? `Due ${time(estimatedAt)}` : '–'}
        </Text>
      );
    }
    const { verdict, minutes } = punctualityOf(scheduledAt, actualAt);
    return (
      <Text span size="sm" fw={600} c={CONDITIONS[verdict].tone}>
        {time(actualAt)}
        {verdict !== 'on_time' &&
          ` (${verdict === 'late' ? '+' : '−'}${minutes})`}
      </Text>
    );
  }

  return (
    <Panel title="Stops">
      <Table
        aria-label="Stop times"
        withRowBorders={false}
        className={classes.stops}
      >
        <Table.Thead>
          <Table.Tr>
            <Table.Th>Stop</Table.Th>
            <Table.Th>Planned</Table.Th>
            {trip.startedAt && <Table.Th>Actual</Table.Th>}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {trip.stops.map(stop => (
            <Table.Tr
              key={stop.stopId}
              mod={{ reached: stop.actualAt !== null }}
            >
              <Table.Td>{stop.name}</Table.Td>
              <Table.Td>{time(stop.scheduledAt)}</Table.Td>
              {trip.startedAt && <Table.Td>{actualTime(stop)}</Table.Td>}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
