// Takes and saves a new password.

import { zodResolver } from '@hookform/resolvers/zod';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@shiftline/shared/contracts/auth';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { useSetPassword } from '../../hooks/queries/account';

export function PasswordForm({ onSaved }: { onSaved?: () => void }) {
  const { t } = useTranslation();
  const save = useSetPassword();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '' },
  });
  const submit = handleSubmit(body =>
    save.mutate(body, { onSuccess: onSaved })
  );

  return (
    <>
      <FormField
        control={control}
        name="password"
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { count: MIN_PASSWORD_LENGTH })}
        icon={Lock}
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={save.error} />
      <Button
        label={t('auth.newPassword.save')}
        busy={save.isPending}
        onPress={submit}
      />
    </>
  );
}
