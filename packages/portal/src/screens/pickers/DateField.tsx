// Chooses a date or a range. Its calendar opens on the organisation's today.

import {
  DatePickerInput,
  type DatePickerInputProps,
  type DatePickerType,
  type DateValue,
} from '@mantine/dates';
import { CalendarDays } from 'lucide-react';
import { useId } from 'react';
import { useOrgTime } from '../../hooks/useOrgTime';

export function DateField<Type extends DatePickerType = 'default'>(
  props: DatePickerInputProps<Type>
) {
  const { today } = useOrgTime();
  // The calendar takes its name from the element with the popover's id.
  const id = useId();
  const value: DateValue | DateValue[] | undefined = props.value;
  const [first] = [value].flat();
  return (
    <DatePickerInput<Type>
      valueFormat="ddd D MMM YYYY"
      placeholder="Choose a date"
      defaultDate={first ?? today}
      weekendDays={[]}
      hideOutsideDates
      leftSection={<CalendarDays size={16} />}
      leftSectionPointerEvents="none"
      id={id}
      popoverProps={{ id, shadow: 'md' }}
      clearButtonProps={{ 'aria-label': 'Clear' }}
      ariaLabels={{ previousMonth: 'Previous month', nextMonth: 'Next month' }}
      {...props}
    />
  );
}
