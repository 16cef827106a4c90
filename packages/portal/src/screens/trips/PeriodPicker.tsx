// Steps through the trip list by day or by week.

import { ActionIcon, Button, Group, SegmentedControl } from '@mantine/core';
import { addDays, formatDate } from '@shiftline/shared/rules/time';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import { toOptions } from '../../helpers/toOptions';
import { useOrgTime } from '../../hooks/useOrgTime';
import type { QueryChange } from '../../hooks/useUrlQuery';
import { DateField } from '../pickers/DateField';
import { periodDates, type TripPeriod } from './useTripList';

const VIEWS = { day: 'Day', week: 'Week', coming: 'From today', all: 'All' };

interface PeriodPickerProps {
  period: TripPeriod;
  onChange: (change: QueryChange<TripPeriod>) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps) {
  const { today } = useOrgTime();
  const { view, date } = period;
  const { from, to } = periodDates(period);
  const step = (by: number) =>
    onChange({ date: addDays(date, view === 'week' ? by * 7 : by) });
  const name =
    view === 'week'
      ? `${formatDate(from, 'D MMM')} – ${formatDate(to, 'D MMM YYYY')}`
      : formatDate(date, 'ddd D MMM YYYY');

  return (
    <Group gap="xs">
      <SegmentedControl
        aria-label="Period"
        data={toOptions(VIEWS)}
        value={view}
        onChange={chosen => onChange({ view: chosen })}
      />
      {(view === 'day' || view === 'week') && (
        <Group gap={4}>
          <ActionIcon aria-label={`Previous ${view}`} onClick={() => step(-1)}>
            <ChevronLeft size={20} />
          </ActionIcon>
          <DateField
            aria-label={`Choose the ${view}: ${name}`}
            miw={200}
            value={date}
            valueFormatter={() => name}
            onChange={chosen => onChange({ date: chosen })}
          />
          <ActionIcon aria-label={`Next ${view}`} onClick={() => step(1)}>
            <ChevronRight size={20} />
          </ActionIcon>
          {(today < from || today > to) && (
            <Button variant="subtle" onClick={() => onChange({ date: null })}>
              Back to today
            </Button>
          )}
        </Group>
      )}
    </Group>
  );
}
