// Stands in for the system's date and time pickers.

import { useState } from 'react';
import { createPortal } from 'react-dom';
import { formatDate } from '@shiftline/shared/rules/time';
import type { DateTimeDialogProps } from '../../../packages/mobile/src/device/types';
import { paletteStyle } from '../paletteStyle';
import { ClockGrid } from './ClockGrid';
import { MonthGrid } from './MonthGrid';
import './picker.css';

function showModally(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
  dialog?.focus();
}

export function DateTimeDialog({
  mode,
  value,
  minDate,
  maxDate,
  scheme,
  labels,
  onPick,
  onDismiss,
}: DateTimeDialogProps) {
  const [chosen, setChosen] = useState(value);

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
      {mode === 'date' ? (
        <MonthGrid
          value={chosen}
          minDate={minDate}
          maxDate={maxDate}
          onChange={setChosen}
        />
      ) : (
        <ClockGrid value={chosen} onChange={setChosen} />
      )}
      <footer>
        <button onClick={onDismiss}>{labels.dismiss}</button>
        <button onClick={() => onPick(chosen)}>{labels.confirm}</button>
      </footer>
    </dialog>,
    document.body
  );
}
