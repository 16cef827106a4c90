// Turns a list between what is in use and what has been archived.

import { SegmentedControl } from '@mantine/core';

type ArchiveStatus = 'active' | 'archived';

interface ArchivedFilterProps {
  value: ArchiveStatus;
  onChange: (value: ArchiveStatus) => void;
}

export function ArchivedFilter(props: ArchivedFilterProps) {
  return (
    <SegmentedControl<ArchiveStatus>
      aria-label="Show"
      data={[
        { value: 'active', label: 'In use' },
        { value: 'archived', label: 'Archived' },
      ]}
      {...props}
    />
  );
}
