// A driver's Profile. Signing out warns of changes that wait for a signal.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useDriverRun } from '../../context/DriverRunContext';
import { AccountMenu } from './AccountMenu';
import { IdentityCard } from './IdentityCard';

export function DriverProfileScreen() {
  const { t } = useTranslation();
  const count = useDriverRun().unsent.length;
  return (
    <Screen title={t('common.tabs.Profile')}>
      <IdentityCard detail={t('profile.driver')} />
      <Footnote icon={ShieldCheck} text={t('profile.driverPrivacy')} />
      <AccountMenu
        signOutWarning={
          count > 0 ? t('profile.signOut.unsent', { count }) : undefined
        }
      />
    </Screen>
  );
}
