// Gives several people the same route or the same manager.

import {
  usersApi,
  type Assignment,
  type HeldSeat,
} from '@shiftline/shared/contracts/admin/users';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { countPeople } from '@shiftline/shared/rules/counts';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { z } from 'zod';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation } from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { NewRouteWarning } from './NewRouteWarning';

export type Assignable = 'route' | 'manager';

const choiceSchema = z.object({ id: idSchema });

interface AssignDialogProps {
  field: Assignable;
  target: Pick<Assignment, 'userIds' | 'matching'>;
  count: number;
  onAssigned?: (seatsLeftBehind: HeldSeat[]) => void;
  onClose: () => void;
}

export function AssignDialog({
  field,
  target,
  count,
  onAssigned,
  onClose,
}: AssignDialogProps) {
  const assign = useApiMutation(usersApi.assign, {
    toast: ({ assigned }) => `${countPeople(assigned)} assigned`,
    timeoutMs: 2 * MINUTE_MS,
  });
  const form = useSchemaForm({
    schema: choiceSchema,
    initialValues: { id: null },
    async onSubmit({ id }) {
      const change = field === 'route' ? { routeId: id } : { managerId: id };
      const { seatsLeftBehind } = await assign.mutateAsync({
        body: { ...target, ...change },
      });
      onClose();
      onAssigned?.(seatsLeftBehind);
    },
  });

  return (
    <FormDialog
      title={`Assign a ${field} to ${countPeople(count)}`}
      submitLabel={`Assign ${field}`}
      form={form}
      onClose={onClose}
    >
      {field === 'route' ? (
        <RoutePicker
          label="Route"
          data-autofocus
          description="They can book its return too. Each gets the stop nearest their home, where that is known."
          {...form.getInputProps('id')}
        />
      ) : (
        <UserPicker
          userRole="manager"
          label="Manager"
          data-autofocus
          description="Their pending requests for extra trips go to this manager."
          {...form.getInputProps('id')}
        />
      )}
      {field === 'route' && <NewRouteWarning />}
    </FormDialog>
  );
}
