// Narrows a list to one of a few values.

import { Select } from '@mantine/core';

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
      data={Object.entries<string>(options).map(([key, name]) => ({
        value: key,
        label: name,
      }))}
      value={value ?? null}
      onChange={chosen => onChange(chosen as Value | null)}
    />
  );
}
