// Turns a list between what is in use and what has been archived.

import { SegmentedControl } from '@mantine/core';

type Shelf = 'active' | 'archived';

interface ShelfSwitchProps {
  value: Shelf;
  onChange: (value: Shelf) => void;
}

export function ShelfSwitch(props: ShelfSwitchProps) {
  return (
    <SegmentedControl<Shelf>
      aria-label="Show"
      data={[
        { value: 'active', label: 'In use' },
        { value: 'archived', label: 'Archived' },
      ]}
      {...props}
    />
  );
}
