// Sets or changes the admin's own password.

import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { toastSuccess } from '../../helpers/toast';
import { usePasswordForm } from './usePasswordForm';

export const passwordActionLabel = (hasPassword: boolean) =>
  hasPassword ? 'Change password' : 'Set a password';

export function PasswordDialog({ onClose }: { onClose: () => void }) {
  const { hasPassword } = useAccount();
  const { form, fields } = usePasswordForm(() => {
    toastSuccess('Password saved');
    onClose();
  });
  return (
    <FormDialog
      title={passwordActionLabel(hasPassword)}
      form={form}
      submitLabel="Save password"
      onClose={onClose}
    >
      {fields}
    </FormDialog>
  );
}
