// What the route's recent runs say of its typed times and its departures.

import { Button, List, Stack, Text } from '@mantine/core';
import type {
  AdminRoute,
  MeasuredTimes,
} from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { Timer, TriangleAlert } from 'lucide-react';
import { Panel } from '../../components/Panel';
import type { RouteForm } from './useRouteForm';

function findingsOf(departure: MeasuredTimes['departures'][number]) {
  const { departTime, runs, differs, shift } = departure;
  return [
    shift?.isOftenLate &&
      `The ${departTime} reached work after ${shift.name} had started at ${shift.startTime} on ${shift.lateRuns} of its last ${runs} runs.`,
    differs &&
      `The ${departTime} takes about ${Math.abs(differs.minutes)} min ${differs.minutes > 0 ? 'more' : 'less'} to ${differs.stopName} than the rest of this route.`,
  ].filter(finding => typeof finding === 'string');
}

interface MeasuredTimesPanelProps {
  route: AdminRoute;
  measured: MeasuredTimes;
  form: RouteForm;
  /** The form holds the measured times, ready for their review. */
  onUse: () => void;
}

export function MeasuredTimesPanel({
  route,
  measured,
  form,
  onUse,
}: MeasuredTimesPanelProps) {
  if (!measured.stops.some(({ isMeasured }) => isMeasured)) return null;
  const { stops } = form.values;
  const runs = Math.max(...measured.stops.map(stop => stop.runs));
  const differing = measured.stops.filter(
    ({ offsetMin }, index) => offsetMin !== route.stops[index]?.offsetMin
  );
  const hasSameStops =
    stops.map(({ key }) => key).join() ===
    measured.stops.map(({ stopId }) => stopId).join();
  const findings = measured.departures.flatMap(findingsOf);

  function use() {
    for (const [index, { offsetMin }] of measured.stops.entries())
      form.setFieldValue(`stops.${index}.offsetMin`, offsetMin);
    onUse();
  }

  return (
    <Panel
      title="Measured times"
      actions={
        differing.length > 0 &&
        hasSameStops && (
          <Button
            variant="light"
            size="xs"
            leftSection={<Timer size={16} />}
            onClick={use}
          >
            Use measured times
          </Button>
        )
      }
    >
      <Stack gap="xs">
        <Text size="sm">
          {differing.length > 0
            ? `The last ${runs} runs suggest another time at ${countOf(differing.length, 'stop')}. A measured pickup is one that buses seldom beat by over a minute.`
            : `The last ${runs} runs bear out the saved times.`}
        </Text>
        {findings.length > 0 && (
          <List
            size="sm"
            spacing={6}
            icon={<TriangleAlert size={16} color="var(--colour-warning)" />}
          >
            {findings.map(finding => (
              <List.Item key={finding}>{finding}</List.Item>
            ))}
          </List>
        )}
      </Stack>
    </Panel>
  );
}
