// Shows how one person's roster day stands, and changes it.

import { Chip, Group, SimpleGrid, Text } from '@mantine/core';
import {
  rosterApi,
  type RosterRow,
} from '@shiftline/shared/contracts/admin/roster';
import {
  dutySchema,
  type RosterDay,
  type RosterLeg,
} from '@shiftline/shared/contracts/roster';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { isGap, shiftOfDuty } from '@shiftline/shared/rules/roster';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { FormDialog } from '../../components/FormDialog';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { tripPath } from '../../helpers/paths';
import { useApiMutation } from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TimeField } from '../pickers/TimeField';
import { nameLeg, nameUnseated } from './labels';
import { nameDuty } from './ShiftPill';

const OTHER_DUTIES = [
  { id: 'off', name: 'Off' },
  { id: 'no_bus', name: 'No bus' },
  { id: 'hours', name: 'Other hours' },
];

function LegRow(leg: RosterLeg) {
  const { direction, state, seat } = leg;
  const { dayAndTime } = useOrgTime();
  const calm = seat ? 'good' : 'neutral';
  return (
    <Group justify="space-between" gap="xs">
      <TwoLines
        primary={DIRECTION_NAMES[direction]}
        to={seat ? tripPath(seat.tripId) : undefined}
        secondary={
          seat
            ? `${dayAndTime(seat.pickupAt)} from ${seat.stopName}`
            : 'No seat'
        }
      />
      <StatusPill tone={isGap(state) ? 'bad' : calm}>{nameLeg(leg)}</StatusPill>
    </Group>
  );
}

interface RosterDayDialogProps {
  person: RosterRow;
  date: string;
  day: RosterDay | undefined;
  shifts: Shift[];
  onClose: () => void;
}

export function RosterDayDialog({
  person,
  date,
  day,
  shifts,
  onClose,
}: RosterDayDialogProps) {
  const save = useApiMutation(rosterApi.setDay, {
    toast: saved =>
      [
        `${person.fullName}: ${nameDuty(saved.duty, shifts)} on ${formatDate(date)}`,
        nameUnseated(saved),
      ]
        .filter(Boolean)
        .join('. '),
  });
  const duty = day?.duty;
  const hours = duty && shiftOfDuty(duty, shifts);
  const form = useSchemaForm({
    schema: dutySchema,
    initialValues: {
      choice:
        duty?.kind === 'shift'
          ? duty.shiftId
          : (duty?.kind ?? shifts[0]?.id ?? 'hours'),
      startTime: hours?.startTime ?? '',
      endTime: hours?.endTime ?? '',
    },
    toInput: ({ choice, ...times }) =>
      OTHER_DUTIES.some(({ id }) => id === choice)
        ? { kind: choice, ...times }
        : { kind: 'shift', shiftId: choice },
    async onSubmit(chosen) {
      await save.mutateAsync({
        body: { userId: person.id, date, duty: chosen },
      });
      onClose();
    },
  });

  return (
    <FormDialog
      title={`${person.fullName}, ${formatDate(date)}`}
      submitLabel="Save"
      size={580}
      form={form}
      onClose={onClose}
    >
      {day?.legs.map(leg => (
        <LegRow key={leg.direction} {...leg} />
      ))}
      <Chip.Group {...form.getInputProps('choice')}>
        <Group role="radiogroup" aria-label="Works" gap={6}>
          {[...shifts, ...OTHER_DUTIES].map(({ id, name }) => (
            <Chip
              key={id}
              name="duty"
              value={id}
              radius="md"
              styles={{ label: { height: 44, paddingInline: 16 } }}
              data-autofocus={id === form.values.choice || undefined}
            >
              {name}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      {form.values.choice === 'hours' && (
        <SimpleGrid cols={2} spacing="sm">
          <TimeField label="Starts at" {...form.getInputProps('startTime')} />
          <TimeField label="Ends at" {...form.getInputProps('endTime')} />
        </SimpleGrid>
      )}
      <Text size="sm" c="dimmed">
        Rostered seats follow, and the rider is told. A seat that was chosen or
        cancelled by hand stays so.
      </Text>
    </FormDialog>
  );
}
