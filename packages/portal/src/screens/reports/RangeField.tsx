// Chooses a report's first and last date.

import type { DatesRangeValue } from '@mantine/dates';
import type { ReportRange } from '@shiftline/shared/contracts/admin/reports';
import { useState } from 'react';
import { DateField } from '../pickers/DateField';
import { presetRanges } from './ranges';

interface RangeFieldProps {
  range: ReportRange;
  today: string;
  onChange: (range: ReportRange) => void;
}

export function RangeField({ range, today, onChange }: RangeFieldProps) {
  // Between the two clicks there is no range to report on yet.
  const [half, setHalf] = useState<DatesRangeValue<string> | null>(null);

  function choose([from, to]: DatesRangeValue<string>) {
    setHalf(from && !to ? [from, null] : null);
    if (from && to) onChange({ from, to });
  }

  return (
    <DateField
      type="range"
      aria-label="Dates"
      allowSingleDateInRange
      miw={248}
      valueFormat="D MMM YYYY"
      presets={presetRanges(today)}
      value={half ?? [range.from, range.to]}
      onChange={choose}
    />
  );
}
