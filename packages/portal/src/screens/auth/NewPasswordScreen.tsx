// Makes an admin replace a temporary password before using the portal.

import { Button, Stack } from '@mantine/core';
import { newPasswordSchema } from '@shiftline/shared/contracts/auth';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError } from '../../helpers/toast';
import { useSession } from '../../hooks/queries/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { AuthLayout } from './AuthLayout';
import { NewPasswordField } from './NewPasswordField';

export function NewPasswordScreen() {
  const { setPassword, signOut } = useSession();
  const form = useSchemaForm({
    schema: newPasswordSchema,
    initialValues: { password: '' },
    onSubmit: setPassword,
  });
  return (
    <AuthLayout
      title="Choose your password"
      subtitle="You signed in with a temporary one. Replace it to carry on."
      onSubmit={form.submit}
    >
      <NewPasswordField autoFocus {...form.getInputProps('password')} />
      <ErrorBanner error={form.submitError} />
      <Stack gap="xs">
        <Button type="submit" loading={form.saving}>
          Save password
        </Button>
        <Button variant="default" onClick={() => signOut().catch(toastError)}>
          Sign out
        </Button>
      </Stack>
    </AuthLayout>
  );
}
