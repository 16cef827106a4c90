// The fields for choosing a password, with the current one if that is needed.

import { PasswordInput } from '@mantine/core';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@shiftline/shared/contracts/auth';
import { needsCurrentPassword } from '@shiftline/shared/rules/passwords';
import { useSession } from '../../hooks/queries/session';
import { useNow } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function usePasswordForm(onSaved?: () => void) {
  const { account, setPassword } = useSession();
  const now = useNow();
  const form = useSchemaForm({
    schema: newPasswordSchema,
    initialValues: { currentPassword: '', password: '' },
    onSubmit: body => setPassword(body).then(onSaved),
  });
  const asksCurrent = Boolean(
    form.errors.currentPassword ||
    form.values.currentPassword ||
    (account && needsCurrentPassword(account, now))
  );
  const fieldOf = (name: keyof typeof form.values, isFirst: boolean) => ({
    ...form.getInputProps(name),
    'aria-invalid': Boolean(form.errors[name]),
    ...(isFirst && {
      autoFocus: account?.mustChangePassword,
      'data-autofocus': true,
    }),
  });

  const fields = (
    <>
      {asksCurrent && (
        <PasswordInput
          label="Current password"
          description="Forgot it? Sign out, sign in with a code and come straight back."
          autoComplete="current-password"
          {...fieldOf('currentPassword', !form.values.password)}
        />
      )}
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. Saving it signs you out everywhere else.`}
        autoComplete="new-password"
        {...fieldOf('password', !asksCurrent)}
      />
    </>
  );
  return { form, fields };
}
