// The calendar in the date dialog.

import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useState } from 'react';
import {
  addDays,
  addMonths,
  daysBetween,
  formatDate,
  weekdayOf,
} from '@shiftline/shared/rules/time';

interface Props {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
}

export function MonthGrid({
  value,
  minDate = '0',
  maxDate = '9',
  onChange,
}: Props) {
  const [month, setMonth] = useState(value.slice(0, 7));
  const first = `${month}-01`;
  const nextFirst = `${addMonths(month, 1)}-01`;
  const dates = Array.from(
    { length: daysBetween(first, nextFirst) },
    (_, day) => addDays(first, day)
  );

  return (
    <>
      <div className="month-heading">
        <b>{formatDate(first, 'MMMM YYYY')}</b>
        <button
          aria-label="Previous month"
          disabled={first <= minDate}
          onClick={() => setMonth(addMonths(month, -1))}
        >
          <ChevronLeft />
        </button>
        <button
          aria-label="Next month"
          disabled={nextFirst > maxDate}
          onClick={() => setMonth(addMonths(month, 1))}
        >
          <ChevronRight />
        </button>
      </div>
      <div className="choices days">
        {[...'MTWTFSS'].map((initial, index) => (
          <small key={index} aria-hidden>
            {initial}
          </small>
        ))}
        {dates.map(date => (
          <button
            key={date}
            style={{ gridColumn: weekdayOf(date) }}
            aria-label={formatDate(date, 'dddd D MMMM')}
            aria-pressed={date === value}
            disabled={date < minDate || date > maxDate}
            onClick={() => onChange(date)}
          >
            {formatDate(date, 'D')}
          </button>
        ))}
      </div>
    </>
  );
}
