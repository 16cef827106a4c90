// Stands between a temporary password and the portal.

import { Button, Stack } from '@mantine/core';
import { newPasswordSchema } from '@shiftline/shared/contracts/auth';
import { FailureBanner } from '../../components/FailureBanner';
import { toastFailure } from '../../helpers/toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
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
      lead="You signed in with a temporary one. Replace it to carry on."
    >
      <form noValidate onSubmit={form.submit}>
        <Stack>
          <NewPasswordField autoFocus {...form.getInputProps('password')} />
          <FailureBanner error={form.refusal} />
          <Stack gap="xs">
            <Button type="submit" loading={form.saving}>
              Save password
            </Button>
            <Button
              variant="default"
              onClick={() => signOut().catch(toastFailure)}
            >
              Sign out
            </Button>
          </Stack>
        </Stack>
      </form>
    </AuthLayout>
  );
}
