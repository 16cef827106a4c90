// The first and last day of a timetable or a closure.

import { SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { DateField } from '../pickers/DateField';

interface DaysFieldsProps {
  inputProps: (field: 'fromDate' | 'untilDate') => GetInputPropsReturnType;
  /** What an empty last day means. */
  withoutLast: string;
}

export function DaysFields({ inputProps, withoutLast }: DaysFieldsProps) {
  const first = inputProps('fromDate');
  return (
    <SimpleGrid cols={2} spacing="sm">
      <DateField label="First day" {...first} />
      <DateField
        label="Last day"
        placeholder={withoutLast}
        clearable
        minDate={first.value}
        {...inputProps('untilDate')}
      />
    </SimpleGrid>
  );
}
