// Chooses the days of the week on which a bus leaves.

import { Chip, Group, Input } from '@mantine/core';
import { useId, type ReactNode } from 'react';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** "Every day", "Mon to Fri" or "Mon, Wed". The days come in order. */
export function formatWeekdays(days: readonly number[]): string {
  if (days.length === WEEKDAYS.length) return 'Every day';
  const names = days.map(day => WEEKDAYS[day - 1]);
  const isConsecutive = Math.max(...days) - Math.min(...days) < days.length;
  return isConsecutive && days.length > 2
    ? `${names[0]} to ${names.at(-1)}`
    : names.join(', ');
}

const CHIP_STYLES = {
  label: { height: 44, width: '100%', padding: 0, justifyContent: 'center' },
};

interface WeekdayFieldProps {
  label?: string;
  /** Monday is 1. */
  value: number[];
  error?: ReactNode;
  onChange: (days: number[]) => void;
}

export function WeekdayField({
  label = 'Days it leaves',
  value,
  error,
  onChange,
}: WeekdayFieldProps) {
  const labelId = useId();
  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      labelProps={{ id: labelId }}
      error={error}
    >
      <Chip.Group
        multiple
        value={value.map(String)}
        onChange={days => onChange(days.map(Number))}
      >
        <Group
          role="group"
          aria-labelledby={labelId}
          gap={6}
          mb={error ? 6 : 0}
        >
          {WEEKDAYS.map((name, index) => (
            <Chip
              key={name}
              value={String(index + 1)}
              aria-invalid={Boolean(error)}
              radius="md"
              flex={1}
              miw={60}
              styles={CHIP_STYLES}
            >
              {name}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
    </Input.Wrapper>
  );
}
