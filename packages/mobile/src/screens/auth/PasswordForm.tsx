// Takes and saves a new password, with the current one if that is needed.

import { zodResolver } from '@hookform/resolvers/zod';
import {
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
} from '@shiftline/shared/contracts/auth';
import { needsCurrentPassword } from '@shiftline/shared/rules/passwords';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/Field';
import { ErrorNotice } from '../../components/Notice';
import { useAccount } from '../../context/SessionContext';
import { useSetPassword } from '../../hooks/queries/account';
import { useNow } from '../../hooks/useClock';

const PASSWORD_INPUT = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function PasswordForm({ onSaved }: { onSaved?: () => void }) {
  const { t } = useTranslation();
  const save = useSetPassword();
  const account = useAccount();
  const asksCurrent = needsCurrentPassword(account, useNow());
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newPasswordSchema),
    defaultValues: { password: '', currentPassword: undefined },
  });
  const submit = handleSubmit(body =>
    save.mutate(body, { onSuccess: onSaved })
  );

  return (
    <>
      {asksCurrent && (
        <FormField
          {...PASSWORD_INPUT}
          control={control}
          name="currentPassword"
          label={t('auth.newPassword.current')}
          hint={t(
            `auth.newPassword.${account.mustChangePassword ? 'temporaryHint' : 'currentHint'}`
          )}
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormField
        {...PASSWORD_INPUT}
        control={control}
        name="password"
        label={t('auth.newPassword.label')}
        hint={t('auth.newPassword.hint', { count: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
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
