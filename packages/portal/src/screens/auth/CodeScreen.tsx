// Signing in with the code that was emailed.

import { Button, Group, Stack, Text, TextInput } from '@mantine/core';
import {
  CODE_LENGTH,
  codeSignInSchema,
} from '@shiftline/shared/contracts/auth';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError, toastSuccess } from '../../helpers/toast';
import { useSession } from '../../hooks/queries/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';

interface CodeScreenProps {
  email: string;
  onBack: () => void;
}

export function CodeScreen({ email, onBack }: CodeScreenProps) {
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
      subtitle={`If ${email} has an account, a code is on its way. It works for 10 minutes.`}
      onSubmit={form.submit}
    >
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
      </Stack>
      <Text size="xs" c="dimmed">
        No email? Look in your spam folder. Ask your transport admin for an
        account if you don’t have one.
      </Text>
    </AuthLayout>
  );
}
