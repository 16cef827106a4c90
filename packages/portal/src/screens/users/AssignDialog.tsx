// Gives several people the same route or the same manager.

import {
  usersApi,
  type HeldSeat,
} from '@shiftline/shared/contracts/admin/users';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { FormDialog } from '../../components/FormDialog';
import { countOf } from '../../helpers/words';
import { useApiMutation } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';

export type Assignable = 'route' | 'manager';

const choiceSchema = z.object({ id: idSchema });
const people = (count: number) => countOf(count, 'person', 'people');

interface AssignDialogProps {
  what: Assignable;
  users: { id: string }[];
  onAssigned?: (seatsLeftBehind: HeldSeat[]) => void;
  onClose: () => void;
}

export function AssignDialog({
  what,
  users,
  onAssigned,
  onClose,
}: AssignDialogProps) {
  const assign = useApiMutation(usersApi.assign, {
    done: ({ assigned }) => `Assigned a ${what} to ${people(assigned)}`,
  });
  const form = useSchemaForm({
    schema: choiceSchema,
    initialValues: { id: null },
    async onSubmit({ id }) {
      const userIds = users.map(user => user.id);
      const change = what === 'route' ? { routeId: id } : { managerId: id };
      const { seatsLeftBehind } = await assign.mutateAsync({
        body: { userIds, ...change },
      });
      onClose();
      onAssigned?.(seatsLeftBehind);
    },
  });

  return (
    <FormDialog
      title={`Assign a ${what} to ${people(users.length)}`}
      submitLabel={`Assign ${what}`}
      form={form}
      onClose={onClose}
    >
      {what === 'route' ? (
        <RoutePicker
          label="Route"
          description="They can book its return too. Each gets the stop nearest their home, where that is known."
          {...form.getInputProps('id')}
        />
      ) : (
        <UserPicker
          userRole="manager"
          label="Manager"
          description="Their pending requests for extra trips go to this manager."
          {...form.getInputProps('id')}
        />
      )}
    </FormDialog>
  );
}
