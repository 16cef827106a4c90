// Timetables, and the closure dates that they skip.

import { Button, SegmentedControl } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useSearchParams } from 'react-router';
import { z } from 'zod';
import { PageHeader } from '../../components/PageHeader';
import { useAddressQuery } from '../../hooks/useAddressQuery';
import { ClosureDialog } from './ClosureDialog';
import { ClosureList } from './ClosureList';
import { TimetableDialog } from './TimetableDialog';
import { TimetableList } from './TimetableList';

const addressSchema = z.object({
  view: z.enum(['timetables', 'closures']).default('timetables'),
  add: z.literal('1').optional(),
});

const VIEWS = {
  timetables: {
    label: 'Timetables',
    addLabel: 'Add timetable',
    List: TimetableList,
    AddDialog: TimetableDialog,
  },
  closures: {
    label: 'Closures',
    addLabel: 'Add closure',
    List: ClosureList,
    AddDialog: ClosureDialog,
  },
};

export function TimetablesScreen() {
  const { query, set } = useAddressQuery(addressSchema);
  const [, setAddress] = useSearchParams();
  const { addLabel, List, AddDialog } = VIEWS[query.view];
  const add = () => set({ add: '1' });

  return (
    <>
      <PageHeader
        title="Timetables"
        subtitle="Each makes its trips four weeks ahead, and skips closure dates"
      >
        <Button leftSection={<Plus size={16} />} onClick={add}>
          {addLabel}
        </Button>
      </PageHeader>
      <SegmentedControl
        aria-label="Show"
        mr="auto"
        data={Object.entries(VIEWS).map(([value, { label }]) => ({
          value,
          label,
        }))}
        value={query.view}
        onChange={view => setAddress({ view }, { replace: true })}
      />
      <List onAdd={add} />
      {query.add && <AddDialog onClose={() => set({ add: null })} />}
    </>
  );
}
