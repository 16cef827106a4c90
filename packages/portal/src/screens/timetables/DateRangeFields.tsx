// The first and last day of a timetable, a closure or an absence.

import { SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { DateField } from '../pickers/DateField';

interface DateRangeFieldsProps {
  inputProps: (field: 'fromDate' | 'untilDate') => GetInputPropsReturnType;
  /** What an empty last day means. */
  noEndLabel: string;
  minDate?: string;
}

export function DateRangeFields({
  inputProps,
  noEndLabel,
  minDate,
}: DateRangeFieldsProps) {
  const first = inputProps('fromDate');
  return (
    <SimpleGrid cols={2} spacing="sm">
      <DateField label="First day" minDate={minDate} {...first} />
      <DateField
        label="Last day"
        placeholder={noEndLabel}
        clearable
        minDate={first.value}
        {...inputProps('untilDate')}
      />
    </SimpleGrid>
  );
}
