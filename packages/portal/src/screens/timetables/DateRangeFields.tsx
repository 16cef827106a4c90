// The first and last day of a timetable or a closure.

import { SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { DateField } from '../pickers/DateField';

interface DateRangeFieldsProps {
  inputProps: (field: 'fromDate' | 'untilDate') => GetInputPropsReturnType;
  /** What an empty last day means. */
  noEndLabel: string;
}

export function DateRangeFields({
  inputProps,
  noEndLabel,
}: DateRangeFieldsProps) {
  const first = inputProps('fromDate');
  return (
    <SimpleGrid cols={2} spacing="sm">
      <DateField label="First day" {...first} />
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
