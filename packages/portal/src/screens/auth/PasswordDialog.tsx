// Sets or changes the admin's own password.

import { newPasswordSchema } from '@shiftline/shared/contracts/auth';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { toastSuccess } from '../../helpers/toast';
import { useSession } from '../../hooks/queries/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { NewPasswordField } from './NewPasswordField';

export const passwordActionLabel = (hasPassword: boolean) =>
  hasPassword ? 'Change password' : 'Set a password';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { hasPassword } = useAccount();
  const { setPassword } = useSession();
  const form = useSchemaForm({
    schema: newPasswordSchema,
    initialValues: { password: '' },
    async onSubmit(body) {
      await setPassword(body);
      toastSuccess('Password saved');
      onClose();
    },
  });
  return (
    <FormDialog
      title={passwordActionLabel(hasPassword)}
      form={form}
      submitLabel="Save password"
      onClose={onClose}
    >
      <NewPasswordField {...form.getInputProps('password')} />
    </FormDialog>
  );
}
