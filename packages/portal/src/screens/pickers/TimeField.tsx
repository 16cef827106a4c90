// A time on the 24-hour clock. A browser's own field may show AM and PM.

import { TextInput, type TextInputProps } from '@mantine/core';
import { Clock } from 'lucide-react';

interface TimeFieldProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value?: string;
  onChange: (time: string) => void;
}

/** "510", "5.10" and "5:10" all mean 05:10, and "5" means 05:00. */
function normaliseTime(typed: string): string {
  const [, hours, minutes = '00'] =
    /^(\d\d?)[:., ]?(\d\d)?$/.exec(typed.trim()) ?? [];
  return hours ? `${hours.padStart(2, '0')}:${minutes}` : typed;
}

export function TimeField({ value = '', onChange, ...input }: TimeFieldProps) {
  const commit = () =>
    normaliseTime(value) !== value && onChange(normaliseTime(value));
  return (
    <TextInput
      placeholder="hh:mm"
      inputMode="numeric"
      autoComplete="off"
      leftSection={<Clock size={16} />}
      leftSectionPointerEvents="none"
      {...input}
      value={value}
      onChange={event => onChange(event.currentTarget.value)}
      onBlur={commit}
      onKeyDown={event => event.key === 'Enter' && commit()}
    />
  );
}
