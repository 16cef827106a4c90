// Sets or changes the password, from Profile.

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../context/SessionContext';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { PasswordForm } from '../auth/PasswordForm';

export function PasswordScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const title = useAccount().hasPassword ? 'changeTitle' : 'setTitle';
  return (
    <Screen back title={t(`auth.newPassword.${title}`)}>
      <PasswordForm onSaved={() => closeScreen(t('auth.newPassword.saved'))} />
      <Footnote icon={ShieldCheck} text={t('auth.newPassword.note')} />
    </Screen>
  );
}
