// Signing in with the code that was emailed.

import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import {
  CODE_LENGTH,
  codeSignInSchema,
} from '@shiftline/shared/contracts/auth';
import { useState } from 'react';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError, toastSuccess } from '../../helpers/toast';
import { useSession } from '../../hooks/queries/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';

interface CodeScreenProps {
  email: string;
  /** No new code was sent. */
  startsWithBackup: boolean;
  onBack: () => void;
}

export function CodeScreen({
  email,
  startsWithBackup,
  onBack,
}: CodeScreenProps) {
  const [isBackup, setIsBackup] = useState(startsWithBackup);
  const { signIn, requestCode } = useSession();
  const form = useSchemaForm({
    schema: codeSignInSchema,
    initialValues: { email, code: '' },
    onSubmit: signIn,
  });
  const sendAgain = () =>
    requestCode(email).then(
      () => toastSuccess('A new code is on its way'),
      toastError
    );

  return (
    <AuthLayout
      title="Check your email"
      subtitle={
        isBackup
          ? 'The newest email from Shiftline has a long backup code. It works for 30 minutes, also after too many attempts.'
          : `If ${email} has an account, a code is on its way. It works for 10 minutes.`
      }
      onSubmit={form.submit}
    >
      {isBackup ? (
        <TextInput
          key="backup"
          label="Backup code"
          autoComplete="off"
          spellCheck={false}
          autoFocus
          size="lg"
          {...form.getInputProps('code')}
        />
      ) : (
        <TextInput
          label="6-digit code"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          size="lg"
          styles={{
            input: { fontSize: 24, fontWeight: 600, letterSpacing: 8 },
          }}
          {...form.getInputProps('code')}
          onChange={event => {
            const code = event.currentTarget.value.replace(/\D/g, '');
            form.setFieldValue('code', code.slice(0, CODE_LENGTH));
            if (code.length === CODE_LENGTH) void form.submit(event);
          }}
        />
      )}
      <ErrorBanner error={form.submitError} />
      <Stack gap="xs">
        <Button type="submit" loading={form.saving}>
          Sign in
        </Button>
        <Group grow gap="xs">
          <Button variant="default" onClick={onBack}>
            Back
          </Button>
          <Button variant="light" onClick={sendAgain}>
            Send a new code
          </Button>
        </Group>
        <Button
          variant="subtle"
          onClick={() => {
            form.reset();
            setIsBackup(!isBackup);
          }}
        >
          {isBackup ? 'Use the 6 digits' : 'Use the backup code'}
        </Button>
      </Stack>
      <Text size="xs" c="dimmed">
        No email? Look in your spam folder. Ask your transport admin for an
        account if you don’t have one.
      </Text>
    </AuthLayout>
  );
}
