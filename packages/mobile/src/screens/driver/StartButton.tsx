// The taps that make this phone the bus: Start trip, and Take over.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { nextToStart } from '@shiftline/shared/rules/driverDay';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { startOpensAt } from '@shiftline/shared/rules/trips';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDriverRun } from '../../context/DriverRunContext';
import { ThemeScope, useAppearance } from '../../context/ThemeContext';
import { useStartTrip } from '../../hooks/queries/driverTrip';
import { useHasReached, useNow } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';

interface Props {
  trip: Trip;
  variant: 'primary' | 'inverse';
}

/** It asks first if another trip is due, or this one should be over by now. */
export function StartButton({ trip, variant }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { trips, running, setEndPrompt } = useDriverRun();
  const start = useStartTrip();
  const { scheme } = useAppearance();
  const [asks, setAsks] = useState(false);
  const opensAt = startOpensAt(trip.departAt);
  const isOpen = useHasReached(opensAt);
  const isPastFinish = useHasReached(trip.finishAt);
  const due = nextToStart(trips.data ?? [], useNow(MINUTE_MS)) ?? trip;
  const isAnotherDue = due.id !== trip.id;

  const date = format.dateOf(opensAt);
  const tooEarly = t(
    date === format.today ? 'driver.start.opensAt' : 'driver.start.opensOn',
    { time: format.time(opensAt), day: format.day(date) }
  );
  const time = format.time(trip.departAt);

  function begin() {
    setAsks(false);
    start.mutate(trip.id);
  }

  function press() {
    if (running)
      setEndPrompt({
        tripId: running.id,
        cause: 'starting_another',
        nextTripId: trip.id,
      });
    else if (isAnotherDue || isPastFinish) setAsks(true);
    else begin();
  }

  return (
    <>
      <Button
        label={t('driver.start.action')}
        icon={Play}
        size="large"
        variant={variant}
        busy={start.isPending}
        disabledReason={isOpen ? undefined : tooEarly}
        onPress={press}
      />
      {/* The button may stand on a card that has a theme of its own. */}
      <ThemeScope name={scheme}>
        <ConfirmSheet
          visible={asks}
          title={t('driver.start.question', { time })}
          message={
            isAnotherDue
              ? t('driver.start.anotherDue', {
                  time: format.time(due.departAt),
                })
              : t('driver.start.pastFinish', {
                  time: format.time(trip.finishAt),
                })
          }
          confirmLabel={t('driver.start.confirm', { time })}
          onConfirm={begin}
          onClose={() => setAsks(false)}
        />
      </ThemeScope>
    </>
  );
}

export function TakeOverButton({ trip, variant }: Props) {
  const { t } = useTranslation();
  const start = useStartTrip();
  return (
    <Button
      label={t('driver.start.takeOver')}
      icon={Play}
      size="large"
      variant={variant}
      busy={start.isPending}
      onPress={() => start.mutate(trip.id)}
    />
  );
}
