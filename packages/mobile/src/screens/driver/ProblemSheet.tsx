// The driver reports a delay or a breakdown, takes it back, or calls for help.

import {
  DELAY_CHOICES_MIN,
  type DriverProblemKind,
} from '@shiftline/shared/contracts/problems';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import Clock from 'lucide-react-native/icons/clock';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ModalSheet } from '../../components/ModalSheet';
import { Notice } from '../../components/Notice';
import { useDriverRun } from '../../context/DriverRunContext';
import { useOffline } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import {
  useDelayedActions,
  useOutboxActions,
} from '../../hooks/queries/driverTrip';
import { useCall } from '../../hooks/useCall';
import { OptionCard } from './OptionCard';

const LOOKS = {
  delayed: { icon: Clock, tone: 'warning' },
  broken_down: { icon: Wrench, tone: 'bad' },
} as const;

/** The trip's open report, with the way to take it back. */
export function ProblemNotice({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { withdraw } = useOutboxActions(trip.id);
  const desk = useCall('deskPhone');
  const isUnsent = useDelayedActions().some(
    ({ kind, tripId }) => kind === 'report' && tripId === trip.id
  );
  if (!trip.problem || !isOpenStatus(trip.status)) return null;

  const { kind, minutes } = trip.problem;
  const report = kind === 'delayed' && minutes ? 'delayedBy' : kind;
  return (
    <Notice
      announced
      {...LOOKS[kind]}
      message={t(`driver.problem.${isUnsent ? 'unsent' : 'open'}.${report}`, {
        minutes: minutes ?? 0,
      })}
      action={
        // Once the desk has sent a relief, Take over is what ends the report.
        trip.sharing === 'awaits_take_over'
          ? desk
          : {
              label: t('driver.problem.withdraw'),
              onPress: () => withdraw(kind),
            }
      }
    />
  );
}

/** Opens over any screen, so that a change beneath it can't close it. */
export function ProblemPrompt() {
  const { problemTripId, setProblemTripId } = useDriverRun();
  return (
    problemTripId && (
      <ProblemSheet
        tripId={problemTripId}
        onClose={() => setProblemTripId(null)}
      />
    )
  );
}

function ProblemSheet({
  tripId,
  onClose,
}: {
  tripId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { report } = useOutboxActions(tripId);
  const offline = useOffline();
  const toast = useToast();
  const trip = useDriverRun().trips.data?.find(({ id }) => id === tripId);
  const desk = useCall('deskPhone');
  const emergency = useCall('emergencyPhone');
  const [kind, setKind] = useState<DriverProblemKind>();

  function send(...problem: Parameters<typeof report>) {
    onClose();
    void report(...problem);
    toast({
      message: t(offline ? 'driver.problem.saved' : 'driver.problem.sending'),
    });
  }

  return (
    <ModalSheet
      visible
      title={t(
        kind ? `driver.problem.${kind}.question` : 'driver.problem.title'
      )}
      message={kind && t(`driver.problem.${kind}.effect`)}
      onClose={onClose}
    >
      {offline && (
        <Notice tone="warning" message={t('driver.problem.offline')} />
      )}
      {!kind && (
        <>
          {trip && <ProblemNotice trip={trip} />}
          {(['delayed', 'broken_down'] as const).map(option => (
            <OptionCard
              key={option}
              {...LOOKS[option]}
              label={t(`driver.problem.${option}.label`)}
              note={t(`driver.problem.${option}.note`)}
              onPress={() => setKind(option)}
            />
          ))}
          {desk && (
            <OptionCard
              icon={Phone}
              tone="accent"
              label={desk.label}
              note={desk.number}
              onPress={desk.onPress}
            />
          )}
          {emergency && (
            <OptionCard
              icon={Siren}
              tone="bad"
              label={emergency.label}
              note={emergency.number}
              onPress={emergency.onPress}
            />
          )}
        </>
      )}
      {kind === 'delayed' &&
        DELAY_CHOICES_MIN.map(minutes => (
          <Button
            key={minutes}
            label={t('driver.problem.minutes', { minutes })}
            size="large"
            variant="tinted"
            onPress={() => send(kind, minutes)}
          />
        ))}
      {kind === 'broken_down' && (
        <Button
          label={t('driver.problem.broken_down.confirm')}
          size="large"
          variant="danger"
          onPress={() => send(kind)}
        />
      )}
      <Button
        label={t(kind ? 'common.back' : 'common.close')}
        size="large"
        variant="neutral"
        onPress={kind ? () => setKind(undefined) : onClose}
      />
    </ModalSheet>
  );
}
