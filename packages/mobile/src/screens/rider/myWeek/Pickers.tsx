// My week's choices of a shift, and of a departure.

import { clockOf } from '@shiftline/shared/rules/time';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@shiftline/shared/contracts/fields';
import {
  patternKey,
  type DayPattern,
  type Wanted,
} from '@shiftline/shared/rules/dayPatterns';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useFormat } from '../../../hooks/useFormat';
import { directionIcons } from '../../../theme/directionIcons';
import { lookOfShift } from '../../../theme/shiftLooks';
import type { WeekDraft } from './useWeekDraft';

/** A departure is named by its time at the rider's stop, as the days are. */
function lookOfDeparture(draft: WeekDraft, direction: Direction, at: number) {
  const { pickup } = draft.stop.choiceFor({ direction, state: 'book' });
  return {
    icon: directionIcons[direction],
    label: clockOf(at + (pickup?.offsetMin ?? 0)),
  };
}

interface PatternPickerProps {
  draft: WeekDraft;
  value: DayPattern | undefined;
  onChange: (pattern: DayPattern) => void;
}

export function PatternPicker({ draft, value, onChange }: PatternPickerProps) {
  const { t } = useTranslation();
  const chosenKey = value ? patternKey(value) : '';
  if (draft.patterns.every(one => patternKey(one) === chosenKey)) return null;

  return (
    <SegmentedControl
      label={t('week.shift')}
      options={draft.patterns.map(pattern => ({
        value: patternKey(pattern),
        ...(pattern.shift
          ? { label: pattern.shift.name, icon: lookOfShift(pattern.shift).icon }
          : lookOfDeparture(draft, 'to_work', Number(pattern.to_work))),
      }))}
      value={chosenKey}
      onChange={key => {
        const pattern = draft.patterns.find(one => patternKey(one) === key);
        if (pattern && key !== chosenKey) onChange(pattern);
      }}
    />
  );
}

interface DeparturePickerProps {
  draft: WeekDraft;
  direction: Direction;
  /** Null stands for no bus. */
  options: (number | null)[];
  value: Wanted;
  onChange: (minute: number | null) => void;
}

export function DeparturePicker({
  draft,
  direction,
  options,
  value,
  onChange,
}: DeparturePickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={useFormat().direction(direction)}
      options={options.map(minute => ({
        value: String(minute),
        ...(minute === null
          ? { label: t('week.noBus') }
          : lookOfDeparture(draft, direction, minute)),
      }))}
      value={String(value)}
      onChange={key =>
        onChange(options.find(minute => String(minute) === key) ?? null)
      }
    />
  );
}
