// Adds a person or edits one.

import {
  Checkbox,
  Input,
  SegmentedControl,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import {
  userInputSchema,
  usersApi,
  type HeldSeat,
  type User,
} from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import { useApiMutation } from '../../hooks/useApi';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { HomeStopPicker } from './HomeStopPicker';
import { consequencesOf, ROLE_PURPOSES } from './userWords';

const ROLES = (['rider', 'manager', 'driver', 'admin'] as const).map(value => ({
  value,
  label: ROLE_NAMES[value],
}));

interface UserDialogProps {
  user?: User;
  newRole?: Role;
  onSaved: (user: User & { seatsLeftBehind?: HeldSeat[] }) => void;
  onClose: () => void;
}

export function UserDialog({
  user,
  newRole = 'rider',
  onSaved,
  onClose,
}: UserDialogProps) {
  const self = useAccount();
  const create = useApiMutation(usersApi.create, {
    done: ({ fullName, noMailbox }) =>
      `${fullName} added${noMailbox ? '' : ' and invited'}`,
  });
  const update = useApiMutation(usersApi.update, {
    done: ({ fullName }) => `${fullName} saved`,
  });

  const form = useSchemaForm({
    schema: userInputSchema,
    initialValues: {
      fullName: '',
      email: '',
      role: newRole,
      routeId: null,
      homeStopId: null,
      managerId: null,
      noMailbox: false,
      ...user,
    },
    async onSubmit(input) {
      const saved = user
        ? await update.mutateAsync({
            params: { id: user.id },
            body: changedFields(user, input),
          })
        : await create.mutateAsync({ body: input });
      onClose();
      onSaved(saved);
    },
  });
  const { role, routeId, noMailbox } = form.values;
  const consequences =
    user && consequencesOf(user, form.values, user.id === self.id);
  const noun = newRole === 'driver' ? 'driver' : 'user';

  return (
    <FormDialog
      title={user ? `Edit ${user.fullName}` : `Add a ${noun}`}
      submitLabel={user ? 'Save' : `Add ${noun}`}
      size={560}
      form={form}
      onClose={onClose}
    >
      <TextInput
        label="Full name"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('fullName')}
      />
      <TextInput
        label="Work email"
        type="email"
        autoComplete="off"
        description={
          noMailbox
            ? 'Only their name for signing in, with a temporary password from you.'
            : 'Their invitation and sign-in codes go here.'
        }
        {...form.getInputProps('email')}
      />
      <Checkbox
        label="This person has no mailbox"
        {...form.getInputProps('noMailbox', { type: 'checkbox' })}
      />
      {newRole !== 'driver' && (
        <Input.Wrapper
          label="Role"
          labelElement="div"
          description={ROLE_PURPOSES[role]}
        >
          <SegmentedControl
            aria-label="Role"
            fullWidth
            mb={4}
            data={ROLES}
            value={role}
            onChange={chosen => form.setFieldValue('role', chosen)}
          />
        </Input.Wrapper>
      )}
      {consequences && <Banner tone="warning">{consequences}</Banner>}
      {isPassenger({ role }) && (
        <>
          <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
            <RoutePicker
              label="Route"
              description={
                routeId
                  ? 'They can book its return too.'
                  : 'They need one before they can book.'
              }
              clearable
              {...form.getInputProps('routeId')}
              // The saved stop isn't sent, which lets the server pick anew.
              onChange={id => {
                form.setFieldValue('routeId', id);
                form.setFieldValue('homeStopId', user?.homeStopId ?? null);
              }}
            />
            <HomeStopPicker
              routeId={routeId}
              {...form.getInputProps('homeStopId')}
            />
          </SimpleGrid>
          <UserPicker
            userRole="manager"
            label="Manager"
            description="Approves their extra trips. Without one, the admins do."
            clearable
            {...form.getInputProps('managerId')}
          />
        </>
      )}
    </FormDialog>
  );
}
