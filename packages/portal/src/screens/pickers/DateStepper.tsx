// Steps through days or weeks, with a calendar to jump by.

import { ActionIcon, Button, Group } from '@mantine/core';
import { addDays, formatDate, startOfWeek } from '@shiftline/shared/rules/time';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useOrgTime } from '../../hooks/useOrgTime';
import { DateField } from './DateField';

interface DateStepperProps {
  unit: 'day' | 'week';
  date: string;
  /** Null goes back to today. */
  onChange: (date: string | null) => void;
}

export function DateStepper({ unit, date, onChange }: DateStepperProps) {
  const { today } = useOrgTime();
  const [from, days] = unit === 'week' ? [startOfWeek(date), 7] : [date, 1];
  const to = addDays(from, days - 1);
  const name =
    unit === 'week'
      ? `${formatDate(from, 'D MMM')} – ${formatDate(to, 'D MMM YYYY')}`
      : formatDate(date, 'ddd D MMM YYYY');

  return (
    <Group gap={4}>
      <ActionIcon
        aria-label={`Previous ${unit}`}
        onClick={() => onChange(addDays(date, -days))}
      >
        <ChevronLeft size={20} />
      </ActionIcon>
      <DateField
        aria-label={`Choose the ${unit}: ${name}`}
        miw={200}
        value={date}
        valueFormatter={() => name}
        onChange={onChange}
      />
      <ActionIcon
        aria-label={`Next ${unit}`}
        onClick={() => onChange(addDays(date, days))}
      >
        <ChevronRight size={20} />
      </ActionIcon>
      {(today < from || today > to) && (
        <Button variant="subtle" onClick={() => onChange(null)}>
          Back to today
        </Button>
      )}
    </Group>
  );
}
