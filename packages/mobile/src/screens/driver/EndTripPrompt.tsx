// Asks to confirm the end of a trip, over any screen: on tapping End trip, on
// reaching the last stop, and on starting a second trip.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  countCheckedIn,
  hasRidersAhead,
} from '@shiftline/shared/rules/passengers';
import { reachedLastStopAt } from '@shiftline/shared/rules/progress';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import { CallButton } from '../../components/CallButton';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useDriverRun, type EndPrompt } from '../../context/DriverRunContext';
import { useOffline } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useOutboxActions, useStartTrip } from '../../hooks/queries/driverTrip';
import { usePassengers } from '../../hooks/queries/passengers';
import { useHasReached } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { OptionCard } from './OptionCard';

export function EndTripPrompt() {
  const { running, progress, endPrompt, setEndPrompt } = useDriverRun();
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
    running &&
    endPrompt?.tripId === running.id && (
      <EndTripSheet
        question={endPrompt}
        trip={running}
        isAtLastStop={arrivedTripId === running.id}
        onStart={start.mutate}
      />
    )
  );
}

interface SheetProps {
  question: EndPrompt;
  trip: Trip;
  isAtLastStop: boolean;
  onStart: (tripId: string) => void;
}

function EndTripSheet({ question, trip, isAtLastStop, onStart }: SheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const offline = useOffline();
  const format = useFormat();
  const { progress, setEndPrompt } = useDriverRun();
  const { end } = useOutboxActions(trip.id);
  const passengers = usePassengers(trip.id).data;
  // A trip left open past its end was probably finished, with its phone silent.
  const isForgotten =
    useHasReached(trip.finishAt) && question.cause !== 'tapped';
  const [choice, setChoice] = useState<'finished' | 'cutShort'>(
    isBrokenDown(trip) ||
      (!isForgotten && hasRidersAhead(progress, passengers ?? []))
      ? 'cutShort'
      : 'finished'
  );
  const cutShort = !isAtLastStop && choice === 'cutShort';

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

  const notes = {
    finished: consequence(),
    cutShort: missing
      ? t('driver.end.released', { count: missing })
      : t('driver.end.notReached'),
  };

  async function confirm() {
    setEndPrompt(null);
    await end(cutShort);
    if (nextTripId) onStart(nextTripId);
    else toast({ tone: 'good', message: t('driver.end.done') });
  }

  return (
    <ConfirmSheet
      visible
      title={t(`driver.end.title.${question.cause}`, {
        time: format.time(trip.departAt),
      })}
      message={isAtLastStop ? notes.finished : t('driver.end.stopsRemain')}
      confirmLabel={t(
        nextTripId ? 'driver.end.confirmAndStart' : 'driver.end.confirm'
      )}
      dismissLabel={t('driver.end.keepGoing')}
      destructive={mayStrandRiders}
      onConfirm={confirm}
      onClose={() => setEndPrompt(null)}
    >
      {!isAtLastStop &&
        (['finished', 'cutShort'] as const).map(option => (
          <OptionCard
            key={option}
            role="radio"
            aria-checked={option === choice}
            icon={option === choice ? CircleCheck : Circle}
            tone={option === choice ? 'accent' : 'neutral'}
            label={t(`driver.end.${option}`)}
            note={notes[option]}
            onPress={() => setChoice(option)}
          />
        ))}
      {offline && cutShort && missing !== 0 && (
        <>
          <Notice bare tone="warning" message={t('driver.end.untold')} />
          <CallButton />
        </>
      )}
    </ConfirmSheet>
  );
}
