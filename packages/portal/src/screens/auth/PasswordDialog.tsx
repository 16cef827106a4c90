// Sets or changes the admin's own password.

import { newPasswordSchema } from '@shiftline/shared/contracts/auth';
import { FormDialog } from '../../components/FormDialog';
import { toastDone } from '../../helpers/toast';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import { NewPasswordField } from './NewPasswordField';

interface PasswordDialogProps {
  title: string;
  onClose: () => void;
}

export function PasswordDialog({ title, onClose }: PasswordDialogProps) {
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
      title={title}
      form={form}
      submitLabel="Save password"
      onClose={onClose}
    >
      <NewPasswordField {...form.getInputProps('password')} />
    </FormDialog>
  );
}
