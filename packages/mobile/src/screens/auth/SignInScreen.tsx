// Sign in with a password, or ask for a code. There is no sign-up.

import { zodResolver } from '@hookform/resolvers/zod';
import { isRefusal } from '@shiftline/shared/client/apiError';
import { passwordSignInSchema } from '@shiftline/shared/contracts/auth';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { FormField } from '../../components/Field';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSessionState } from '../../context/SessionContext';
import { useRequestCode, useSignIn } from '../../hooks/queries/account';
import type { StackProps } from '../../navigation/types';
import { AuthLayout } from './AuthLayout';

export function SignInScreen({ navigation }: StackProps<'SignIn'>) {
  const { t } = useTranslation();
  const state = useSessionState();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(passwordSignInSchema),
    defaultValues: { email: '', password: '' },
  });
  const reason = state.account ? undefined : state.reason;
  const failure = signIn.error ?? requestCode.error;

  const submit = form.handleSubmit(credentials => {
    requestCode.reset();
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  async function sendCode() {
    signIn.reset();
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('Code', { email }),
    });
  }

  return (
    <AuthLayout title={t('auth.name')} message={t('auth.tagline')}>
      {reason && <Notice tone="warning" message={t(`auth.reason.${reason}`)} />}
      <FormField
        control={form.control}
        name="email"
        label={t('auth.email')}
        placeholder={t('auth.emailExample')}
        icon={Mail}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onChangeText={() => form.clearErrors('email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('auth.password')}
        icon={Lock}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={failure} />
      {isRefusal(requestCode.error) && requestCode.error.status === 429 && (
        <Button
          label={t('auth.code.useBackup')}
          variant="neutral"
          onPress={() =>
            navigation.navigate('Code', {
              email: requestCode.variables ?? '',
              backup: true,
            })
          }
        />
      )}
      <Button
        label={t('auth.signIn')}
        busy={signIn.isPending}
        onPress={submit}
      />
      <Button
        label={t('auth.useCode')}
        variant="tinted"
        busy={requestCode.isPending}
        onPress={sendCode}
      />
      <Button
        label={t('auth.slip.title')}
        icon={ScanLine}
        variant="tinted"
        onPress={() => navigation.navigate('Slip')}
      />
      <Text variant="secondary" centred>
        {t('auth.codeHelp')}
      </Text>
      <CallButton variant="plain" size="compact" />
    </AuthLayout>
  );
}
