// Confirms the end of a trip, over whichever screen is open. End trip raises it,
// and so does reaching the last stop or trying to start a second trip.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import { reachedLastStopAt } from '@shiftline/shared/rules/progress';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDriverRun } from '../../context/DriverRunContext';
import { useToast } from '../../context/ToastContext';
import { useQueuedActions, useStartTrip } from '../../hooks/useDriverActions';
import { usePassengers } from '../../hooks/usePassengers';
import { useTripName } from '../../hooks/useTripName';

export function EndTripQuestion() {
  const { running, progress, askToEnd } = useDriverRun();
  const start = useStartTrip();
  const arrivedTripId =
    progress && reachedLastStopAt(progress) && progress.tripId;

  useEffect(() => {
    if (arrivedTripId)
      askToEnd(open =>
        open?.tripId === arrivedTripId
          ? open
          : { tripId: arrivedTripId, cause: 'last_stop' }
      );
  }, [arrivedTripId, askToEnd]);

  return running && <EndTripSheet trip={running} onStart={start.mutate} />;
}

interface SheetProps {
  trip: Trip;
  onStart: (tripId: string) => void;
}

function EndTripSheet({ trip, onStart }: SheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const nameOf = useTripName();
  const { endQuestion: question, askToEnd } = useDriverRun();
  const { end } = useQueuedActions(trip.id);
  const passengers = usePassengers(trip.id).data;
  if (question?.tripId !== trip.id) return null;

  const nextTripId =
    question.cause === 'starting_another' && question.nextTripId;

  function consequence() {
    if (!passengers) return t('driver.end.unknown');
    const count = passengers.length - countCheckedIn(passengers);
    return count > 0
      ? t('driver.end.missing', { count })
      : t('driver.end.nobodyMissing');
  }

  async function confirm() {
    askToEnd(null);
    await end();
    if (nextTripId) onStart(nextTripId);
    else toast({ tone: 'good', message: t('driver.end.done') });
  }

  return (
    <ConfirmSheet
      visible
      title={t(`driver.end.title.${question.cause}`, { trip: nameOf(trip) })}
      message={consequence()}
      confirmLabel={t(
        nextTripId ? 'driver.end.confirmAndStart' : 'driver.end.confirm'
      )}
      dismissLabel={t('driver.end.keepGoing')}
      onConfirm={confirm}
      onClose={() => askToEnd(null)}
    />
  );
}
