// Why riders can't see the bus, and how to mend it.

import { useTranslation } from 'react-i18next';
import type { Action } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDriverRun } from '../../context/DriverRunContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';

const FAULTS = [
  'denied',
  'no_fix',
  'no_signal',
  'in_doubt',
  'finished',
] as const;

export function SharingNotice() {
  const { t } = useTranslation();
  const { sharingStatus, askForLocation, resumeSharing } = useDriverRun();
  const openSettings = useOpenSettings();
  const fault = FAULTS.find(name => name === sharingStatus);
  if (!fault) return null;

  // After a firm "no" the system stops prompting, and only Settings will do.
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
      message={t(`driver.sharing.cure.${fault}`)}
      action={actions[fault]}
    />
  );
}
