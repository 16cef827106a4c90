// Pills and notices about a driver's trip: its status and location sharing.

import type { TripStatus } from '@shiftline/shared/contracts/trips';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useDriverRun } from '../../context/DriverRunContext';
import { plateText } from '../../helpers/text';
import { useStartTrip } from '../../hooks/queries/driverTrip';
import { useOpenSettings } from '../../hooks/useLinking';
import type { Tone } from '../../theme/theme';

const TONES: Record<TripStatus, Tone> = {
  scheduled: 'neutral',
  started: 'good',
  completed: 'accent',
  cancelled: 'bad',
};

const FAULTS = [
  'denied',
  'approximate',
  'switched_off',
  'no_fix',
  'no_signal',
  'awaits_take_over',
  'other_phone',
  'no_phone',
  'overdue',
  'finished',
] as const;

export function TripStatusPill({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.tripStatus.${status}`)} tone={TONES[status]} />;
}

/** A running trip shows its location sharing in place of its status. */
export function LiveStatusPill({
  status,
  brief,
}: {
  status: TripStatus;
  brief?: boolean;
}) {
  const { t } = useTranslation();
  const { sharingStatus } = useDriverRun();
  if (status !== 'started') return <TripStatusPill status={status} />;
  if (sharingStatus === 'sharing')
    return (
      <Pill
        label={t(brief ? 'driver.sharing.onBriefly' : 'driver.sharing.on')}
        tone="good"
        dot
      />
    );
  if (sharingStatus === 'locating')
    return <Pill label={t('driver.sharing.locating')} />;
  return (
    <Pill label={t('driver.sharing.off')} tone="warning" icon={MapPinOff} />
  );
}

/** Why the running trip's location isn't shared, if it isn't. */
export function useSharingFault() {
  const { sharingStatus } = useDriverRun();
  return FAULTS.find(name => name === sharingStatus);
}

export function SharingNotice() {
  const { t } = useTranslation();
  const { running, askForLocation, resumeSharing } = useDriverRun();
  const start = useStartTrip({ stay: true });
  const openSettings = useOpenSettings();
  const openLocationSettings = useOpenSettings('location');
  const fault = useSharingFault();
  if (!fault || !running) return null;

  // After a permanent denial the system won't prompt, so open Settings.
  const allow = {
    label: t('driver.sharing.allow'),
    async onPress() {
      if (!(await askForLocation())) await openSettings();
    },
  };
  const shareHere = {
    label: t('driver.sharing.useThisPhone'),
    onPress: () => start.mutate(running.id),
  };
  const actions: Partial<Record<typeof fault, Action>> = {
    denied: allow,
    approximate: allow,
    switched_off: {
      label: t('common.openSettings'),
      onPress: openLocationSettings,
    },
    other_phone: shareHere,
    no_phone: shareHere,
    overdue: { label: t('driver.sharing.resume'), onPress: resumeSharing },
  };

  return (
    <Notice
      announced
      tone="warning"
      message={t(`driver.sharing.problem.${fault}`, {
        plate: plateText(running.plate),
      })}
      action={actions[fault]}
    />
  );
}
