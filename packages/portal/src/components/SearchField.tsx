// A debounced search field.

import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import { useState } from 'react';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  // `value` lags behind the typing, so the field holds its own text until blur.
  const [typed, setTyped] = useState<string | null>(null);
  const debouncedChange = useDebouncedCallback(onChange, DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      maxLength={100}
      flex="1 1 12rem"
      maw={320}
      value={typed ?? value}
      onChange={({ currentTarget }) => {
        setTyped(currentTarget.value);
        debouncedChange(currentTarget.value);
      }}
      onBlur={() => {
        debouncedChange.flush();
        setTyped(null);
      }}
    />
  );
}
