// The site's shifts, and each line's buses for each of them with the gaps marked.

import { Button, Group, Paper, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  timetablesApi,
  type Line,
} from '@shiftline/shared/contracts/admin/timetables';
import { adminShiftsApi, type Shift } from '@shiftline/shared/contracts/shifts';
import { countOf } from '@shiftline/shared/rules/counts';
import {
  coverageOverTime,
  type DatedCoverage,
} from '@shiftline/shared/rules/shiftCoverage';
import { nameHours, SERVES_WITHIN_MIN } from '@shiftline/shared/rules/shifts';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Factory, House } from 'lucide-react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { actionsColumn, DataTable } from '../../components/DataTable';
import { PagePanel } from '../../components/Panel';
import { LoadingOrError } from '../../components/QueryView';
import { EDIT, REMOVE, RowMenu } from '../../components/RowMenu';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useApiMutation, useApiQuery } from '../../hooks/queries/api';
import { useShifts } from '../../hooks/queries/shifts';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { ShiftPill } from '../roster/ShiftPill';
import { formatWeekdays } from '../timetables/WeekdayField';
import { FillGapsDialog, gapsOf } from './FillGapsDialog';
import { ShiftDialog } from './ShiftDialog';
import { ShiftProposal } from './ShiftProposal';

function RemoveShiftDialog({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose: () => void;
}) {
  const remove = useApiMutation(adminShiftsApi.remove, {
    toast: 'Shift removed',
  });
  return (
    <ConfirmDialog
      danger
      title={`Remove ${shift.name}?`}
      confirmLabel="Remove shift"
      cancelLabel="Keep it"
      onConfirm={() => remove.mutateAsync({ params: { id: shift.id } })}
      onClose={onClose}
    >
      <Text>
        Its roster days stay as {nameHours(shift)}, and keep their seats.
      </Text>
    </ConfirmDialog>
  );
}

function LegLine({
  direction,
  route,
  times,
  servedDays,
  missingDays,
  isGap,
  fromDate,
}: DatedCoverage) {
  const { today } = useOrgTime();
  const Icon = direction === 'to_work' ? Factory : House;
  const gap =
    times.length > 0 ? `Not ${formatWeekdays(missingDays)}` : 'No bus';
  return (
    <Group gap={6} mih={24} fz="sm">
      <Icon
        size={15}
        color="var(--colour-muted)"
        role="img"
        aria-label={DIRECTION_NAMES[direction]}
      />
      {times.join(', ')}
      {!isGap && servedDays.length < 7 && (
        <Text span size="xs" c="dimmed">
          {formatWeekdays(servedDays)}
        </Text>
      )}
      {isGap && <StatusPill tone="bad">{route ? gap : 'No route'}</StatusPill>}
      {fromDate > today && (
        <Text span size="xs" c="accent">
          from {formatDate(fromDate)}
        </Text>
      )}
    </Group>
  );
}

export function ShiftCoverage({ onAdd }: { onAdd: () => void }) {
  const shiftsQuery = useShifts();
  const linesQuery = useApiQuery(timetablesApi.lines, undefined);
  const dialog = useDialog();
  const { today } = useOrgTime();
  const [shifts, lines] = [shiftsQuery.data?.items, linesQuery.data?.items];
  if (!shifts?.length || !lines)
    return (
      <PagePanel>
        {shifts && lines ? (
          <ShiftProposal lines={lines} onAdd={onAdd} />
        ) : (
          <LoadingOrError query={shifts ? linesQuery : shiftsQuery} />
        )}
      </PagePanel>
    );

  const renderAction = (line: Line) => {
    const gaps = gapsOf(line, shifts, today);
    const label = `Fill ${countOf(gaps.length, 'gap')}`;
    return (
      gaps.length > 0 && (
        <Button
          variant="light"
          aria-label={`${label} of ${line.name}`}
          onClick={() => dialog.open(FillGapsDialog, { line, gaps })}
        >
          {label}
        </Button>
      )
    );
  };

  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }} spacing="sm">
        {shifts.map(shift => (
          <Paper key={shift.id} p="md" pr="xs">
            <Group justify="space-between" wrap="nowrap" gap={0}>
              <Stack gap={6} align="flex-start" miw={0}>
                <ShiftPill shift={shift} />
                <TwoLines
                  primary={nameHours(shift)}
                  secondary={
                    shift.codes.length > 0
                      ? `In rosters: ${shift.codes.join(', ')}`
                      : 'No codes'
                  }
                />
              </Stack>
              <RowMenu
                label={`Actions for ${shift.name}`}
                items={[
                  {
                    ...EDIT,
                    onClick: () => dialog.open(ShiftDialog, { shift }),
                  },
                  {
                    ...REMOVE,
                    onClick: () => dialog.open(RemoveShiftDialog, { shift }),
                  },
                ]}
              />
            </Group>
          </Paper>
        ))}
      </SimpleGrid>
      <PagePanel>
        <DataTable<Line>
          label="Buses for each shift"
          rows={lines}
          columns={[
            {
              title: 'Line',
              width: '22%',
              render: ({ id, name }) => (
                <TwoLines primary={name} to={`/routes/${id}`} />
              ),
            },
            ...shifts.map(shift => ({
              title: shift.name,
              render: ({ routes }: Line) => (
                <Stack gap={4}>
                  {coverageOverTime(routes, shift, today)
                    .flat()
                    .map(leg => (
                      <LegLine key={leg.direction + leg.fromDate} {...leg} />
                    ))}
                </Stack>
              ),
            })),
            actionsColumn(renderAction),
          ]}
        />
        <Text size="xs" c="dimmed">
          A bus serves a shift if it arrives in the {SERVES_WITHIN_MIN} minutes
          before its start, or leaves in the {SERVES_WITHIN_MIN} after its end.
          Weekdays are those on which the shift starts. For more days, edit its
          timetables.
        </Text>
      </PagePanel>
      {dialog.element}
    </>
  );
}
