// Stands in for the system's date and time pickers.

import { useState } from 'react';
import { createPortal } from 'react-dom';
import {
  addDays,
  addMonths,
  daysBetween,
  formatDate,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { ChevronLeft, ChevronRight } from 'lucide-react';
import type { DateTimeDialogProps } from '../../../packages/mobile/src/device/types';
import { paletteStyle } from '../appearance';
import './picker.css';

interface GridProps {
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (value: string) => void;
}

function MonthGrid({
  value,
  minDate = '0',
  maxDate = '9',
  onChange,
}: GridProps) {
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

const numbers = (length: number, step: number) =>
  Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));

function ClockGrid({ value, onChange }: GridProps) {
  const [hour, minute] = value.split(':');
  const parts = [
    {
      name: 'Hour',
      options: numbers(24, 1),
      timeWith: (option: string) => `${option}:${minute}`,
    },
    {
      name: 'Minute',
      options: numbers(12, 5),
      timeWith: (option: string) => `${hour}:${option}`,
    },
  ];

  return parts.map(({ name, options, timeWith }) => (
    <div key={name} className="choices clock" role="group" aria-label={name}>
      <small aria-hidden>{name}</small>
      {options.map(option => (
        <button
          key={option}
          aria-pressed={timeWith(option) === value}
          onClick={() => onChange(timeWith(option))}
        >
          {option}
        </button>
      ))}
    </div>
  ));
}

function showModally(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
  dialog?.focus();
}

export function DateTimeDialog({
  mode,
  value,
  scheme,
  labels,
  onPick,
  onDismiss,
  ...limits
}: DateTimeDialogProps) {
  const [chosen, setChosen] = useState(value);
  const Grid = mode === 'date' ? MonthGrid : ClockGrid;

  return createPortal(
    <dialog
      ref={showModally}
      className="picker"
      style={paletteStyle(scheme)}
      aria-label={labels.title}
      onClose={onDismiss}
    >
      <small>{labels.title}</small>
      <h2>{mode === 'date' ? formatDate(chosen) : chosen}</h2>
      <Grid {...limits} value={chosen} onChange={setChosen} />
      <footer>
        <button onClick={onDismiss}>{labels.dismiss}</button>
        <button onClick={() => onPick(chosen)}>{labels.confirm}</button>
      </footer>
    </dialog>,
    document.body
  );
}
