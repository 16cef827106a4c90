// The date and time of an extra trip, for one rider or a team.

import { MAX_REQUEST_DAYS_AHEAD } from '@shiftline/shared/contracts/requests';
import { addDays, instantAt, millis } from '@shiftline/shared/rules/time';
import { LONGEST_STAY_MS } from '@shiftline/shared/rules/workDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../context/SessionContext';
import { useFormat } from '../../hooks/useFormat';
import { DateTimeField, DateTimeRow } from './DateTimeField';

interface FieldState {
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

interface Props {
  date: FieldState;
  time: FieldState;
  hasPassed: boolean;
}

export function JourneyTimeFields({ date, time, hasPassed }: Props) {
  const { t } = useTranslation();
  const { clock } = useApi();
  const { today, timezone } = useFormat();
  const [isDateChosen, setDateChosen] = useState(false);

  /** On a night shift, "08:00" is the coming morning and not the one gone by. */
  function pickTime(picked: string) {
    const tomorrow = addDays(today, 1);
    const aheadMs = millis(instantAt(tomorrow, picked, timezone)) - clock.now();
    if (!isDateChosen)
      date.onChange(aheadMs <= LONGEST_STAY_MS ? tomorrow : today);
    time.onChange(picked);
  }

  return (
    <DateTimeRow>
      <DateTimeField
        {...date}
        mode="date"
        label={t('requests.date')}
        minDate={today}
        maxDate={addDays(today, MAX_REQUEST_DAYS_AHEAD)}
        onChange={picked => {
          setDateChosen(true);
          date.onChange(picked);
        }}
      />
      <DateTimeField
        {...time}
        {...(hasPassed && { error: t('requests.timePassed') })}
        mode="time"
        label={t('requests.time')}
        onChange={pickTime}
      />
    </DateTimeRow>
  );
}
