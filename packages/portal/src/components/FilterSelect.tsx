// Narrows a list to one of a few values.

import { Select } from '@mantine/core';
import { toOptions } from '../helpers/toOptions';

interface FilterSelectProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value> | null) => void;
}

export function FilterSelect<Value extends string>({
  label,
  options,
  value,
  onChange,
}: FilterSelectProps<Value>) {
  return (
    <Select
      aria-label={label}
      placeholder={`Any ${label.toLowerCase()}`}
      w={156}
      clearable
      allowDeselect
      data={toOptions(options)}
      value={value ?? null}
      onChange={chosen => onChange(chosen)}
    />
  );
}
