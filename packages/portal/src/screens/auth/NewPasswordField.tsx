// The field for choosing a password.

import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import { MIN_PASSWORD_LENGTH } from '@shiftline/shared/contracts/auth';

export function NewPasswordField(field: PasswordInputProps) {
  return (
    <PasswordInput
      label="New password"
      description={`At least ${MIN_PASSWORD_LENGTH} characters. Saving it signs you out everywhere else.`}
      autoComplete="new-password"
      aria-invalid={Boolean(field.error)}
      data-autofocus
      {...field}
    />
  );
}
