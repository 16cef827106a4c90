// Chooses a report's first and last date.

import { DatePickerInput, type DatesRangeValue } from '@mantine/dates';
import type { ReportRange } from '@shiftline/shared/contracts/admin/reports';
import { CalendarDays } from 'lucide-react';
import { useId, useState } from 'react';
import { presetRanges } from './ranges';

interface RangeFieldProps {
  range: ReportRange;
  today: string;
  onChange: (range: ReportRange) => void;
}

export function RangeField({ range, today, onChange }: RangeFieldProps) {
  // The calendar takes its name from the element with its id.
  const id = useId();
  // Between the two clicks there is no range to report on yet.
  const [half, setHalf] = useState<DatesRangeValue<string> | null>(null);

  function choose([from, to]: DatesRangeValue<string>) {
    setHalf(from && !to ? [from, null] : null);
    if (from && to) onChange({ from, to });
  }

  return (
    <DatePickerInput
      type="range"
      aria-label="Dates"
      allowSingleDateInRange
      hideOutsideDates
      id={id}
      miw={248}
      valueFormat="D MMM YYYY"
      weekendDays={[]}
      leftSection={<CalendarDays size={16} />}
      leftSectionPointerEvents="none"
      popoverProps={{ id, shadow: 'md' }}
      ariaLabels={{ previousMonth: 'Previous month', nextMonth: 'Next month' }}
      presets={presetRanges(today)}
      value={half ?? [range.from, range.to]}
      onChange={choose}
    />
  );
}
