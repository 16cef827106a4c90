// Chooses a calendar date. Its calendar opens on the organisation's today.

import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import { CalendarDays } from 'lucide-react';
import { useId } from 'react';
import { useOrgTime } from '../../hooks/useOrgTime';

export function DateField(props: DatePickerInputProps) {
  const { today } = useOrgTime();
  // The calendar takes its name from the element with the popover's id.
  const id = useId();
  return (
    <DatePickerInput
      valueFormat="ddd D MMM YYYY"
      placeholder="Choose a date"
      defaultDate={props.value ?? today}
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
