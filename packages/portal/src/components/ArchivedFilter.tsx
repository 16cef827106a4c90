// Switches a list between active and archived records.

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
