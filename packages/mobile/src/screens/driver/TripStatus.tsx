// Pills and notices about a driver's trip: its status, location sharing, and
// changes that aren't sent yet.

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import type { Action } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { useDriverRun } from '../../context/DriverRunContext';
import { useDelayedActions } from '../../hooks/queries/driverTrip';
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
  'no_fix',
  'no_signal',
  'in_doubt',
  'finished',
] as const;

export function TripStatusPill({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  return <Pill label={t(`common.tripStatus.${status}`)} tone={TONES[status]} />;
}

/** A running trip shows its location sharing in place of its status. */
export function LiveStatusPill({ status }: { status: TripStatus }) {
  const { t } = useTranslation();
  const { sharingStatus } = useDriverRun();
  if (status !== 'started') return <TripStatusPill status={status} />;
  if (sharingStatus === 'sharing')
    return <Pill label={t('driver.sharing.on')} tone="good" dot />;
  if (sharingStatus === 'locating')
    return <Pill label={t('driver.sharing.locating')} />;
  return (
    <Pill label={t('driver.sharing.off')} tone="warning" icon={MapPinOff} />
  );
}

export function SharingNotice() {
  const { t } = useTranslation();
  const { sharingStatus, askForLocation, resumeSharing } = useDriverRun();
  const openSettings = useOpenSettings();
  const fault = FAULTS.find(name => name === sharingStatus);
  if (!fault) return null;

  // After a permanent denial the system won't prompt, so open Settings.
  const allow = {
    label: t('driver.sharing.allow'),
    async onPress() {
      if (!(await askForLocation())) await openSettings();
    },
  };
  const actions: Partial<Record<typeof fault, Action>> = {
    denied: allow,
    in_doubt: { label: t('driver.sharing.resume'), onPress: resumeSharing },
  };

  return (
    <Notice
      announced
      tone="warning"
      message={t(`driver.sharing.problem.${fault}`)}
      action={actions[fault]}
    />
  );
}

export function UnsentNotice() {
  const { t } = useTranslation();
  const count = useDelayedActions().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="accent"
      icon={CloudUpload}
      message={t('driver.unsent', { count })}
    />
  );
}
