// Riders who wait for a bus at the same time, to be dealt with together.

import { Button, Group, Stack } from '@mantine/core';
import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { MAX_PAGE_SIZE } from '@shiftline/shared/contracts/paging';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { countOf } from '@shiftline/shared/rules/counts';
import { compareNames } from '@shiftline/shared/rules/search';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Panel } from '../../components/Panel';
import { TwoLines } from '../../components/TwoLines';
import { useApiQuery } from '../../hooks/queries/api';
import type { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { ScheduleDialog } from './ScheduleDialog';
import { TaxiDialog } from './TaxiDialog';

const listEach = (
  requests: ExtraRequest[],
  field: 'routeName' | 'decidedByName'
) => [...new Set(requests.map(request => request[field]))].join(', ');

export function WaitingGroups({
  open,
}: Pick<ReturnType<typeof useDialog>, 'open'>) {
  const { dayAndTime } = useOrgTime();
  const { data } = useApiQuery(adminRequestsApi.list, {
    query: { view: 'to_schedule', pageSize: MAX_PAGE_SIZE },
  });
  const byJourney = new Map<string, ExtraRequest[]>();
  for (const request of data?.items ?? []) {
    const journey = `${DIRECTION_NAMES[request.direction]} · ${dayAndTime(request.desiredAt)}`;
    byJourney.set(
      journey,
      [...(byJourney.get(journey) ?? []), request].sort((a, b) =>
        compareNames(a.riderName, b.riderName)
      )
    );
  }
  const groups = [...byJourney].filter(([, requests]) => requests.length > 1);
  if (groups.length === 0) return null;

  return (
    <Panel title="Waiting together">
      <Stack gap="sm">
        {groups.map(([journey, requests]) => {
          const name = `${countOf(requests.length, 'rider')} · ${journey}`;
          return (
            <Group key={journey} justify="space-between">
              <TwoLines
                primary={name}
                secondary={`${listEach(requests, 'routeName')} · Approved by ${listEach(requests, 'decidedByName')}`}
              />
              <Group gap="xs">
                <Button
                  variant="default"
                  aria-label={`Taxi arranged: ${name}`}
                  onClick={() => open(TaxiDialog, { requests })}
                >
                  Taxi arranged
                </Button>
                <Button
                  aria-label={`Find a bus: ${name}`}
                  onClick={() => open(ScheduleDialog, { requests })}
                >
                  Find a bus
                </Button>
              </Group>
            </Group>
          );
        })}
      </Stack>
    </Panel>
  );
}
