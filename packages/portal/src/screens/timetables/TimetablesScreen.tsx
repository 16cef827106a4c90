// Timetables, and the closure dates that they skip.

import { SegmentedControl } from '@mantine/core';
import { useSearchParams } from 'react-router';
import { z } from 'zod';
import { AddButton } from '../../components/AddButton';
import { PageHeader } from '../../components/PageHeader';
import { toOptions } from '../../helpers/toOptions';
import { useAddDialog } from '../../hooks/useAddDialog';
import { useUrlQuery } from '../../hooks/useUrlQuery';
import { ShiftCoverage } from '../shifts/ShiftCoverage';
import { ShiftDialog } from '../shifts/ShiftDialog';
import { ClosureDialog } from './ClosureDialog';
import { ClosureList } from './ClosureList';
import { TimetableDialog } from './TimetableDialog';
import { TimetableList } from './TimetableList';

const urlSchema = z.object({
  view: z.enum(['timetables', 'shifts', 'closures']).default('timetables'),
});

const VIEWS = {
  timetables: {
    addLabel: 'Add timetable',
    List: TimetableList,
    AddDialog: TimetableDialog,
  },
  shifts: {
    addLabel: 'Add shift',
    List: ShiftCoverage,
    AddDialog: ShiftDialog,
  },
  closures: {
    addLabel: 'Add closure',
    List: ClosureList,
    AddDialog: ClosureDialog,
  },
};

export function TimetablesScreen() {
  const { query } = useUrlQuery(urlSchema);
  const [, setSearchParams] = useSearchParams();
  const { addLabel, List, AddDialog } = VIEWS[query.view];
  const adding = useAddDialog();

  return (
    <>
      <PageHeader
        title="Timetables"
        subtitle="Each makes its trips four weeks ahead, and skips closure dates"
      >
        <AddButton onClick={adding.open}>{addLabel}</AddButton>
      </PageHeader>
      <SegmentedControl
        aria-label="Show"
        mr="auto"
        data={toOptions({
          timetables: 'Timetables',
          shifts: 'Shifts',
          closures: 'Closures',
        })}
        value={query.view}
        onChange={view => setSearchParams({ view }, { replace: true })}
      />
      <List onAdd={adding.open} />
      {adding.isOpen && <AddDialog onClose={adding.close} />}
    </>
  );
}
