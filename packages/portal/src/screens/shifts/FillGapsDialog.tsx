// Adds a timetable for each of a line's shifts that lacks a bus, in one form.

import { Checkbox, Grid, Stack } from '@mantine/core';
import {
  timetableFieldsSchema,
  timetablesApi,
  type Line,
} from '@shiftline/shared/contracts/admin/timetables';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { countOf } from '@shiftline/shared/rules/counts';
import {
  coverageOverTime,
  daysAfterShiftStart,
  moveWeekdays,
  suggestDeparture,
} from '@shiftline/shared/rules/shiftCoverage';
import { formatDate } from '@shiftline/shared/rules/time';
import { z } from 'zod';
import { FormDialog } from '../../components/FormDialog';
import {
  LONG_TIMEOUT,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TimeField } from '../pickers/TimeField';
import { UserPicker } from '../pickers/UserPicker';
import { VehiclePicker } from '../pickers/VehiclePicker';
import { formatWeekdays, WeekdayField } from '../timetables/WeekdayField';
import { OverlapWarning } from '../trips/OverlapWarning';

/** Those that no planned change closes, each from the date on which it opens. */
export const gapsOf = (line: Line, shifts: Shift[], today: string) =>
  shifts.flatMap(shift =>
    coverageOverTime(line.routes, shift, today)
      .flatMap(stages => stages.slice(-1))
      .flatMap(({ route, isGap, missingDays, fromDate }) =>
        route && isGap ? { shift, route, missingDays, fromDate } : []
      )
  );

const toRow = (gap: ReturnType<typeof gapsOf>[number]) => ({
  ...gap,
  name: `${gap.shift.name}, ${gap.route.direction === 'to_work' ? 'to work' : 'to home'}`,
  isWanted: true,
  departTime: suggestDeparture(gap.route, gap.shift),
  driverId: '',
  vehicleId: '',
});
type Row = ReturnType<typeof toRow>;

/** Its trips count for the day on which the shift starts, whenever they leave. */
function toTimetable(row: Row, shiftDays: number[]) {
  const days = daysAfterShiftStart(row.route, row.departTime, row.shift);
  return {
    ...row,
    routeId: row.route.id,
    weekdays: moveWeekdays(
      row.missingDays.length > 0 ? row.missingDays : shiftDays,
      days ?? 0
    ),
    shiftOffsetDays: days === undefined ? null : Math.sign(0 - days),
  };
}

// Unticked rows stay in the list as null, so that each fault finds its row.
const formSchema = z.object({
  weekdays: timetableFieldsSchema.shape.weekdays,
  rows: z
    .array(
      timetableFieldsSchema
        .refine(({ shiftOffsetDays }) => shiftOffsetDays !== null, {
          path: ['departTime'],
          error: 'Misses the shift',
        })
        .nullable()
    )
    .refine(rows => rows.some(Boolean), 'Tick at least one bus'),
});

function Overlaps({ timetable }: { timetable: unknown }) {
  const { data: fields } = timetableFieldsSchema.safeParse(timetable);
  const { data } = useApiQuery(
    timetablesApi.preview,
    fields ? { body: { fields } } : null
  );
  return <OverlapWarning overlaps={data?.overlaps} />;
}

interface FillGapsDialogProps {
  line: Line;
  gaps: ReturnType<typeof gapsOf>;
  onClose: () => void;
}

export function FillGapsDialog({ line, gaps, onClose }: FillGapsDialogProps) {
  const { today } = useOrgTime();
  const add = useIdempotentCall(timetablesApi.createMany, {
    ...LONG_TIMEOUT,
    toast: `Timetables added to ${line.name}`,
  });
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: { weekdays: [1, 2, 3, 4, 5], rows: gaps.map(toRow) },
    toInput: ({ weekdays, rows }) => ({
      weekdays,
      rows: rows.map(row => (row.isWanted ? toTimetable(row, weekdays) : null)),
    }),
    async onSubmit({ rows }) {
      await add({ items: rows.filter(row => row !== null) });
      onClose();
    },
  });
  const { rows, weekdays } = form.values;

  /** A choice also fills the rows that have none yet. */
  const crewProps = (index: number, field: 'driverId' | 'vehicleId') => ({
    ...form.getInputProps(`rows.${index}.${field}`),
    onChange: (id: string | null) =>
      rows.forEach((row, other) => {
        if (other === index || !row[field])
          form.setFieldValue(`rows.${other}.${field}`, id ?? '');
      }),
  });

  return (
    <FormDialog
      title={`Fill the gaps of ${line.name}`}
      submitLabel={`Add ${countOf(rows.filter(row => row.isWanted).length, 'timetable')}`}
      size={820}
      form={form}
      onClose={onClose}
    >
      {rows.some(({ missingDays }) => missingDays.length === 0) && (
        <WeekdayField
          label="Days the shifts start"
          value={weekdays}
          error={form.errors.weekdays}
          onChange={days => form.setFieldValue('weekdays', days)}
        />
      )}
      {rows.map((row, index) => {
        const timetable = toTimetable(row, weekdays);
        const disabled = !row.isWanted;
        return (
          <Stack key={row.name} role="group" aria-label={row.name} gap="xs">
            <Grid gap="xs" align="center">
              <Grid.Col span={{ base: 7, sm: 3 }}>
                <Checkbox
                  label={row.name}
                  description={
                    formatWeekdays(timetable.weekdays) +
                    (row.fromDate > today
                      ? `, from ${formatDate(row.fromDate)}`
                      : '')
                  }
                  {...form.getInputProps(`rows.${index}.isWanted`, {
                    type: 'checkbox',
                  })}
                />
              </Grid.Col>
              <Grid.Col span={{ base: 5, sm: 2 }}>
                <TimeField
                  aria-label="Leaves at"
                  disabled={disabled}
                  {...form.getInputProps(`rows.${index}.departTime`)}
                />
              </Grid.Col>
              <Grid.Col span={{ base: 6, sm: 3.5 }}>
                <UserPicker
                  userRole="driver"
                  aria-label="Driver"
                  placeholder="Choose a driver"
                  disabled={disabled}
                  {...crewProps(index, 'driverId')}
                />
              </Grid.Col>
              <Grid.Col span={{ base: 6, sm: 3.5 }}>
                <VehiclePicker
                  aria-label="Vehicle"
                  disabled={disabled}
                  {...crewProps(index, 'vehicleId')}
                />
              </Grid.Col>
            </Grid>
            {row.isWanted && <Overlaps timetable={timetable} />}
          </Stack>
        );
      })}
    </FormDialog>
  );
}
