// Makes an admin replace a temporary password before using the portal.

import { Button, Stack } from '@mantine/core';
import { ErrorBanner } from '../../components/ErrorBanner';
import { toastError } from '../../helpers/toast';
import { useSession } from '../../hooks/queries/session';
import { AuthLayout } from './AuthLayout';
import { usePasswordForm } from './usePasswordForm';

export function NewPasswordScreen() {
  const { signOut } = useSession();
  const { form, fields } = usePasswordForm();
  return (
    <AuthLayout
      title="Choose your password"
      subtitle="You signed in with a temporary one. Replace it to carry on."
      onSubmit={form.submit}
    >
      {fields}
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
