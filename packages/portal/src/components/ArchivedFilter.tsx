// Switches a list between active and archived records.

import { SegmentedControl } from '@mantine/core';
import { toOptions } from '../helpers/toOptions';

type ArchiveStatus = 'active' | 'archived';

interface ArchivedFilterProps {
  value: ArchiveStatus;
  onChange: (value: ArchiveStatus) => void;
}

export function ArchivedFilter(props: ArchivedFilterProps) {
  return (
    <SegmentedControl<ArchiveStatus>
      aria-label="Show"
      data={toOptions({ active: 'In use', archived: 'Archived' })}
      {...props}
    />
  );
}
