// Signing in with a password, or asking for a code by email.

import { Button, PasswordInput, Stack, Text, TextInput } from '@mantine/core';
import { isRefusal } from '@shiftline/shared/client/apiError';
import {
  authApi,
  passwordSignInSchema,
} from '@shiftline/shared/contracts/auth';
import { useState, type SyntheticEvent } from 'react';
import { Banner } from '../../components/Banner';
import { EMAIL_INPUT } from '../../components/EmailText';
import { ErrorBanner } from '../../components/ErrorBanner';
import { useSession } from '../../hooks/queries/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';
import { CodeScreen } from './CodeScreen';

export function SignInScreen() {
  const { signIn, requestCode, endedByServer } = useSession();
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  const [lastTried, setLastTried] = useState<'password' | 'code'>('password');
  const form = useSchemaForm({
    schema: passwordSignInSchema,
    initialValues: { email: '', password: '' },
    onSubmit: signIn,
  });
  const codeRequest = useSchemaForm({
    schema: authApi.requestCode.body,
    initialValues: {},
    toInput: form.getValues,
    async onSubmit({ email }) {
      await requestCode(email);
      setCodeSentTo(email);
    },
  });

  const forms = { password: form, code: codeRequest };
  const submitWith =
    (method: keyof typeof forms) => (event: SyntheticEvent) => {
      setLastTried(method);
      return forms[method].submit(event);
    };

  const isLimited =
    isRefusal(codeRequest.submitError) &&
    codeRequest.submitError.status === 429;

  if (codeSentTo)
    return (
      <CodeScreen
        email={codeSentTo}
        startsWithBackup={isLimited}
        onBack={() => setCodeSentTo(null)}
      />
    );

  return (
    <AuthLayout
      title="Sign in"
      subtitle="Run your organisation’s shuttles."
      onSubmit={submitWith('password')}
      onInput={codeRequest.clearErrors}
    >
      {endedByServer && (
        <Banner tone="accent">You were signed out. Sign in to carry on.</Banner>
      )}
      <TextInput
        label="Work email"
        {...EMAIL_INPUT}
        autoComplete="username"
        autoFocus
        {...form.getInputProps('email')}
        error={form.errors.email ?? codeRequest.errors.email}
      />
      <PasswordInput
        label="Password"
        autoComplete="current-password"
        aria-invalid={Boolean(form.errors.password)}
        {...form.getInputProps('password')}
      />
      <ErrorBanner error={forms[lastTried].submitError} />
      <Stack gap="xs">
        <Button type="submit" loading={form.saving}>
          Sign in
        </Button>
        <Button
          variant="light"
          loading={codeRequest.saving}
          onClick={submitWith('code')}
        >
          Email me a code instead
        </Button>
        {isLimited && (
          <Button
            variant="default"
            onClick={() => setCodeSentTo(form.values.email)}
          >
            Use the backup code
          </Button>
        )}
      </Stack>
      <Text size="xs" c="dimmed">
        New here, or forgot your password? Sign in with a code. Riders, drivers
        and managers use the phone app.
      </Text>
    </AuthLayout>
  );
}
