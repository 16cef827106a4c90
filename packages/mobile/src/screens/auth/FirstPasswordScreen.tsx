// Blocks the app until a temporary password is replaced.

import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Person } from '../../components/Person';
import { useAccount, useSession } from '../../context/SessionContext';
import { AuthLayout } from './AuthLayout';
import { PasswordForm } from './PasswordForm';

export function FirstPasswordScreen() {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { fullName, email } = useAccount();
  return (
    <AuthLayout
      title={t('auth.newPassword.firstTitle')}
      message={t('auth.newPassword.firstMessage')}
    >
      <Card>
        <Person
          name={fullName}
          lines={[t('auth.newPassword.signInName', { email })]}
        />
      </Card>
      <PasswordForm />
      <Button label={t('auth.signOut')} variant="plain" onPress={signOut} />
    </AuthLayout>
  );
}
