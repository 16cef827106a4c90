// Before a site's first shift: offers the shifts that its timetables imply.

import { Button, Group, Stack, Text } from '@mantine/core';
import type { Line } from '@shiftline/shared/contracts/admin/timetables';
import {
  adminShiftsApi,
  type ShiftFields,
} from '@shiftline/shared/contracts/shifts';
import { countOf } from '@shiftline/shared/rules/counts';
import { impliedShifts } from '@shiftline/shared/rules/shiftCoverage';
import { nameHours, partOfDay } from '@shiftline/shared/rules/shifts';
import { Clock } from 'lucide-react';
import { useTransition } from 'react';
import { EmptyList, EmptyState } from '../../components/EmptyState';
import { toastError } from '../../helpers/toast';
import { useIdempotentCall } from '../../hooks/queries/api';
import { ShiftPill } from '../roster/ShiftPill';

const NAMES = { early: 'Early', day: 'Day', late: 'Late', night: 'Night' };

/** A second shift in one part of the day is "Early 2". */
const proposeShifts = (lines: Line[]): ShiftFields[] =>
  impliedShifts(lines.flatMap(({ routes }) => routes)).map(
    (hours, index, all) => {
      const name = NAMES[partOfDay(hours)];
      const alike = all
        .slice(0, index)
        .filter(other => partOfDay(other) === partOfDay(hours));
      const serial = alike.length > 0 ? String(alike.length + 1) : '';
      return {
        ...hours,
        name: `${name} ${serial}`.trim(),
        codes: [name.charAt(0) + serial],
      };
    }
  );

export function ShiftProposal({
  lines,
  onAdd,
}: {
  lines: Line[];
  onAdd: () => void;
}) {
  const add = useIdempotentCall(adminShiftsApi.create, {});
  const [adding, startAdding] = useTransition();
  const proposed = proposeShifts(lines);
  if (proposed.length === 0)
    return (
      <EmptyList icon={Clock} noun="shift" onAdd={onAdd}>
        With shifts, a roster books everyone’s seats. Timetables work without
        them too.
      </EmptyList>
    );

  async function addAll() {
    for (const shift of proposed) await add(shift);
  }
  return (
    <EmptyState
      icon={Clock}
      title="Are these your shifts?"
      control={
        <Button
          variant="light"
          loading={adding}
          onClick={() => startAdding(() => addAll().catch(toastError))}
        >
          Add {countOf(proposed.length, 'shift')}
        </Button>
      }
    >
      Your timetables suggest them. With shifts, a roster books everyone’s
      seats. You can change them afterwards.
      <Group justify="center" gap="lg" mt="md">
        {proposed.map(shift => (
          <Stack key={shift.name} align="center" gap={4}>
            <ShiftPill shift={shift} />
            <Text size="sm" fw={600} c="bright">
              {nameHours(shift)}
            </Text>
          </Stack>
        ))}
      </Group>
    </EmptyState>
  );
}
