// Sets or changes the admin's own password.

import { newPasswordSchema } from '@shiftline/shared/contracts/auth';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { toastDone } from '../../helpers/toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { NewPasswordField } from './NewPasswordField';

export const passwordAction = (hasPassword: boolean) =>
  hasPassword ? 'Change password' : 'Set a password';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { hasPassword } = useAccount();
  const { setPassword } = useSession();
  const form = useSchemaForm({
    schema: newPasswordSchema,
    initialValues: { password: '' },
    async onSubmit(body) {
      await setPassword(body);
      toastDone('Password saved');
      onClose();
    },
  });
  return (
    <FormDialog
      title={passwordAction(hasPassword)}
      form={form}
      submitLabel="Save password"
      onClose={onClose}
    >
      <NewPasswordField {...form.getInputProps('password')} />
    </FormDialog>
  );
}
