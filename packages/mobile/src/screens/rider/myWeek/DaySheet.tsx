// Changes one day of My week: its shift, and the bus each way.

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  busesOn,
  minuteOn,
  type DayPattern,
} from '@shiftline/shared/rules/dayPatterns';
import type { LegPlan } from '@shiftline/shared/rules/weekLegs';
import type { DayPlan } from '@shiftline/shared/rules/weekPlan';
import { Button } from '../../../components/Button';
import { SectionTitle } from '../../../components/ListCard';
import { ModalSheet } from '../../../components/ModalSheet';
import { useFormat } from '../../../hooks/useFormat';
import { DayNotes } from './DayRow';
import { DeparturePicker, PatternPicker } from './Pickers';
import type { DayNote } from './useDayNotes';
import type { WeekDraft } from './useWeekDraft';

interface Props {
  draft: WeekDraft;
  day: DayPlan;
  notes: DayNote[];
  onClose: () => void;
}

export function DaySheet({ draft, day, notes, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date } = day;
  const pattern = day.ticked ? day.pattern : undefined;
  const minuteOf = ({ departAt }: { departAt: string }) =>
    minuteOn(date, departAt, format.timezone);

  function set(next: DayPattern) {
    const ticked = next.to_work !== null || next.to_home !== null;
    draft.setDay(date, { ticked, pattern: ticked ? next : pattern });
  }

  function departuresFor({ direction, trip, held }: LegPlan) {
    const running = busesOn(draft.line, date, direction, pattern?.shift).filter(
      ({ status }) => status !== 'cancelled'
    );
    const buses = [...running, trip, held].filter(bus => bus !== undefined);
    return [...new Set(buses.map(minuteOf))].sort((a, b) => a - b);
  }

  return (
    <ModalSheet visible title={format.longDay(date)} onClose={onClose}>
      <PatternPicker draft={draft} value={pattern} onChange={set} />
      {pattern &&
        day.legs.map(leg => (
          <Fragment key={leg.direction}>
            <SectionTitle>{format.direction(leg.direction)}</SectionTitle>
            <DeparturePicker
              draft={draft}
              direction={leg.direction}
              options={[...departuresFor(leg), null]}
              value={leg.trip ? minuteOf(leg.trip) : pattern[leg.direction]}
              onChange={minute => set({ ...pattern, [leg.direction]: minute })}
            />
          </Fragment>
        ))}
      <DayNotes notes={notes} />
      <Button label={t('common.done')} onPress={onClose} />
    </ModalSheet>
  );
}
