// Chooses a date or a range. Today is the organisation's, not the browser's.

import {
  DatePickerInput,
  type DatePickerInputProps,
  type DatePickerType,
  type DateValue,
} from '@mantine/dates';
import { CalendarDays } from 'lucide-react';
import { useId } from 'react';
import { useOrgTime } from '../../hooks/useOrgTime';

const TODAY_MARK = {
  'aria-current': 'date',
  bd: '1px solid var(--colour-accent)',
} as const;

/** For every calendar, in a field or on its own. */
export const calendarProps = (today: string) => ({
  getDayProps: (date: string) => (date === today ? TODAY_MARK : {}),
  weekendDays: [],
  hideOutsideDates: true,
  ariaLabels: { previousMonth: 'Previous month', nextMonth: 'Next month' },
});

export function DateField<Type extends DatePickerType = 'default'>(
  props: DatePickerInputProps<Type>
) {
  const { today } = useOrgTime();
  // The calendar takes its name from the element with the popover's id.
  const id = useId();
  const value: DateValue | DateValue[] | undefined = props.value;
  const [first] = [value].flat();
  const { minDate } = props;
  const soonest = minDate && minDate > today ? minDate : today;
  return (
    <DatePickerInput<Type>
      valueFormat="ddd D MMM YYYY"
      placeholder="Choose a date"
      defaultDate={first ?? soonest}
      {...calendarProps(today)}
      leftSection={<CalendarDays size={16} />}
      leftSectionPointerEvents="none"
      id={id}
      popoverProps={{ id, shadow: 'md' }}
      clearButtonProps={{ 'aria-label': 'Clear' }}

      {...props}
    />
  );
}
