// Takes the code that was sent, and signs in as soon as it is complete.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  CODE_LENGTH,
  codeSignInSchema,
} from '@shiftline/shared/contracts/auth';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { FormField } from '../../components/Field';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRequestCode, useSignIn } from '../../hooks/queries/account';
import { useNow } from '../../hooks/useClock';
import type { StackProps } from '../../navigation/types';
import { fonts } from '../../theme/theme';
import { AuthLayout } from './AuthLayout';

const RESEND_AFTER_S = 30;

export function CodeScreen({ route }: StackProps<'Code'>) {
  const { email } = route.params;
  const { t } = useTranslation();
  const signIn = useSignIn();
  const requestCode = useRequestCode();
  const now = useNow();
  const [sentAt, setSentAt] = useState(now);
  const [isBackup, setIsBackup] = useState(route.params.backup);
  const channel = realEmailOf({ email: email.toLowerCase() }) ? 'mail' : 'text';
  const form = useForm({
    resolver: zodResolver(codeSignInSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const seconds = RESEND_AFTER_S - (now - sentAt) / SECOND_MS;
  const failure = signIn.error ?? requestCode.error;

  const submit = form.handleSubmit(credentials => {
    requestCode.reset();
    if (!signIn.isPending) signIn.mutate(credentials);
  });

  function submitIfComplete(code: string) {
    const { data } = codeSignInSchema.shape.code.safeParse(code);
    // A backup code may begin with six digits.
    if (data && !(isBackup && data.length === CODE_LENGTH)) void submit();
  }

  function switchCode() {
    signIn.reset();
    form.reset();
    setIsBackup(!isBackup);
  }

  function resend() {
    signIn.reset();
    form.reset();
    requestCode.mutate(email, { onSuccess: () => setSentAt(now) });
  }

  return (
    <AuthLayout
      back
      title={t(`auth.code.${channel}.title`)}
      message={
        isBackup
          ? t('auth.code.backupHelp')
          : t(`auth.code.${channel}.sent`, { email })
      }
    >
      <FormField
        // Remounts, so that the other keyboard opens.
        key={String(isBackup)}
        control={form.control}
        name="code"
        label={t(isBackup ? 'auth.code.backupLabel' : 'auth.code.label')}
        inputMode={isBackup ? 'text' : 'numeric'}
        autoComplete={isBackup ? 'off' : 'one-time-code'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        style={[styles.digits, isBackup && styles.backup]}
        onChangeText={submitIfComplete}
      />
      <ErrorNotice error={failure} />
      {requestCode.isSuccess && (
        <Notice tone="good" announced message={t('auth.code.resent')} />
      )}
      <Button
        label={t('auth.signIn')}
        busy={signIn.isPending}
        onPress={submit}
      />
      <Button
        label={
          seconds > 0
            ? t('auth.code.resendIn', { seconds })
            : t('auth.code.resend')
        }
        variant="tinted"
        disabled={seconds > 0}
        busy={requestCode.isPending}
        onPress={resend}
      />
      {(isBackup || failure) && (
        <Button
          label={t(isBackup ? 'auth.code.useDigits' : 'auth.code.useBackup')}
          variant="plain"
          onPress={switchCode}
        />
      )}
      <Text variant="secondary" centred>
        {t(`auth.code.${channel}.help`)}
      </Text>
      <CallButton variant="plain" size="compact" />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  digits: {
    fontFamily: fonts.semiBold,
    fontSize: 28,
    letterSpacing: 10,
    textAlign: 'center',
  },
  backup: { fontSize: 20, letterSpacing: 1 },
});
