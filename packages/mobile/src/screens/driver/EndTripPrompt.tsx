// Asks to confirm the end of a trip, over any screen: on tapping End trip, on
// reaching the last stop, and on starting a second trip.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import { reachedLastStopAt } from '@shiftline/shared/rules/progress';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDriverRun } from '../../context/DriverRunContext';
import { useToast } from '../../context/ToastContext';
import { useOutboxActions, useStartTrip } from '../../hooks/queries/driverTrip';
import { usePassengers } from '../../hooks/queries/passengers';
import { useFormat } from '../../hooks/useFormat';

export function EndTripPrompt() {
  const { running, progress, setEndPrompt } = useDriverRun();
  const start = useStartTrip();
  const arrivedTripId =
    progress && reachedLastStopAt(progress) && progress.tripId;

  useEffect(() => {
    if (arrivedTripId)
      setEndPrompt(open =>
        open?.tripId === arrivedTripId
          ? open
          : { tripId: arrivedTripId, cause: 'last_stop' }
      );
  }, [arrivedTripId, setEndPrompt]);

  return (
    running && (
      <EndTripSheet
        trip={running}
        isAtLastStop={arrivedTripId === running.id}
        onStart={start.mutate}
      />
    )
  );
}

interface SheetProps {
  trip: Trip;
  isAtLastStop: boolean;
  onStart: (tripId: string) => void;
}

function EndTripSheet({ trip, isAtLastStop, onStart }: SheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const format = useFormat();
  const { endPrompt: question, setEndPrompt } = useDriverRun();
  const { end } = useOutboxActions(trip.id);
  const passengers = usePassengers(trip.id).data;
  if (question?.tripId !== trip.id) return null;

  const nextTripId =
    question.cause === 'starting_another' && question.nextTripId;
  const missing = passengers && passengers.length - countCheckedIn(passengers);
  const mayStrandRiders = missing !== 0 && !isAtLastStop;

  function consequence() {
    if (missing === undefined) return t('driver.end.unknown');
    return missing > 0
      ? t('driver.end.missing', { count: missing })
      : t('driver.end.nobodyMissing');
  }

  async function confirm() {
    setEndPrompt(null);
    await end();
    if (nextTripId) onStart(nextTripId);
    else toast({ tone: 'good', message: t('driver.end.done') });
  }

  return (
    <ConfirmSheet
      visible
      title={t(`driver.end.title.${question.cause}`, {
        time: format.time(trip.departAt),
      })}
      message={consequence()}
      confirmLabel={t(
        nextTripId ? 'driver.end.confirmAndStart' : 'driver.end.confirm'
      )}
      dismissLabel={t('driver.end.keepGoing')}
      destructive={mayStrandRiders}
      onConfirm={confirm}
      onClose={() => setEndPrompt(null)}
    />
  );
}
