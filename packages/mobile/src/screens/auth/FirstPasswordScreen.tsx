// Blocks the app until a temporary password is replaced.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
import { AuthLayout } from './AuthLayout';
import { PasswordForm } from './PasswordForm';

export function FirstPasswordScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  return (
    <AuthLayout
      title={t('auth.newPassword.firstTitle')}
      message={t('auth.newPassword.firstMessage')}
    >
      <PasswordForm />
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </AuthLayout>
  );
}
