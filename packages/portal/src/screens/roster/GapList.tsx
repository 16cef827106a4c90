// Why people lack seats, cause by cause, each with its remedy.

import { Button, Group, Stack, Text } from '@mantine/core';
import type { RosterSummary } from '@shiftline/shared/contracts/admin/roster';
import type { GapReason } from '@shiftline/shared/contracts/roster';
import { countOf } from '@shiftline/shared/rules/counts';
import { TriangleAlert } from 'lucide-react';
import { ActionButton, type Action } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { LEG_STATES } from './labels';

export const REMEDIES: Partial<Record<GapReason, Action>> = {
  full: { label: 'Add a bus', to: '/timetables?add=1' },
  no_trip: { label: 'Fill the gaps', to: '/timetables?view=shifts' },
  trip_cancelled: { label: 'Open trips', to: '/trips' },
  no_stop: { label: 'Choose stops', to: '/users?homeStopId=none' },
  no_route: { label: 'Assign routes', to: '/users?routeId=none' },
};

interface GapListProps extends Pick<RosterSummary, 'gaps'> {
  onShow: (reason: GapReason) => void;
}

export function GapList({ gaps, onShow }: GapListProps) {
  if (gaps.length === 0) return null;
  return (
    <Panel aria-label="Why seats are lacking" py="sm">
      <Stack gap="xs">
        {gaps.map(({ reason, legs, people }) => (
          <Group
            key={reason}
            gap="xs"
            role="group"
            aria-label={LEG_STATES[reason]}
          >
            <TriangleAlert size={18} color="var(--colour-warning)" />
            <Text size="sm" flex="1 1 14rem">
              <b>{LEG_STATES[reason]}:</b> {countOf(legs, 'ride')} of{' '}
              {countOf(people, 'rider')}
            </Text>
            <Button variant="subtle" onClick={() => onShow(reason)}>
              Show who
            </Button>
            {REMEDIES[reason] && (
              <ActionButton variant="default" miw={132} {...REMEDIES[reason]} />
            )}
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}
