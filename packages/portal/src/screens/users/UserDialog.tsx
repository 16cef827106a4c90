// Adds a person or edits one.

import {
  Checkbox,
  Input,
  SegmentedControl,
  Select,
  SimpleGrid,
  TextInput,
  type SelectProps,
} from '@mantine/core';
import {
  userInputSchema,
  usersApi,
  type HeldSeat,
  type User,
} from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { formatMobile } from '@shiftline/shared/rules/mobiles';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { nameLanguage } from '@shiftline/shared/words/languages';
import { Banner } from '../../components/Banner';
import { EMAIL_INPUT } from '../../components/EmailText';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { changedFields } from '../../helpers/changedFields';
import { toOptions } from '../../helpers/toOptions';
import {
  useApiMutation,
  useIdempotentCall,
  useRecord,
} from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LanguageSelect } from '../pickers/LanguageSelect';
import { RoutePicker } from '../pickers/RoutePicker';
import { UserPicker } from '../pickers/UserPicker';
import { NewRouteWarning } from './NewRouteWarning';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  rider: 'Books seats and follows the bus in the phone app.',
  manager: 'Rides too, and approves their team’s extra trips in the phone app.',
  driver: 'Runs trips and shows the check-in code in the phone app.',
  admin: 'Can see and change everything in this portal.',
};

type Identity = Pick<User, 'role' | 'email'>;

/** Empty when the edit has no effect worth a warning. */
function changeWarning(
  before: Identity,
  after: Identity,
  isSelf: boolean
): string {
  const changesRole = before.role !== after.role;
  return [
    (changesRole || before.email !== after.email) &&
      `${isSelf ? 'You' : 'They'} will be signed out everywhere.`,
    isPassenger(before) &&
      !isPassenger(after) &&
      'Their coming seats are released and their open requests withdrawn.',
    changesRole &&
      before.role === 'manager' &&
      'Their team is left without a manager.',
  ]
    .filter(Boolean)
    .join(' ');
}

function emailHint(typed: Pick<User, 'email' | 'noMailbox'>, user?: User) {
  if (!typed.email && user && !realEmailOf(user))
    return `Without one, they sign in as ${user.email}.`;
  if (!typed.email) return 'Without one, you print them a sign-in slip.';
  return typed.noMailbox
    ? 'Only their name for signing in, with a temporary password from you.'
    : 'Their invitation and sign-in codes go here.';
}

function HomeStopPicker({
  routeId,
  value,
  ...select
}: SelectProps & { routeId: string | null }) {
  const route = useRecord(routesApi.get, routeId).data;
  const pair = useRecord(routesApi.get, route?.pairedRouteId).data;
  // A home stop may be on either route of the pair.
  const routes = [route, pair].filter(known => known !== undefined);
  const routeWithStop = routes.find(({ stops }) =>
    stops.some(({ id }) => id === value)
  );
  const shownRoute =
    routeWithStop ??
    routes.find(({ direction }) => direction === 'to_work') ??
    route;

  return (
    <Select
      key={shownRoute?.id}
      label="Home stop"
      description="They can change it in the app."
      placeholder={routeId ? 'Nearest to their home' : 'Choose a route first'}
      disabled={!routeId}
      clearable
      allowDeselect
      data={(shownRoute ? homeSideStops(shownRoute) : []).map(
        ({ id, name }) => ({
          value: id,
          label: name,
        })
      )}
      value={routeWithStop ? value : null}
      {...select}
    />
  );
}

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
  const create = useIdempotentCall(usersApi.create, {
    toast: ({ fullName, noMailbox }) =>
      `${fullName} added${noMailbox ? '' : ' and invited'}`,
  });
  const update = useApiMutation(usersApi.update, {
    toast: ({ fullName }) => `${fullName} saved`,
  });

  const initialValues = {
    fullName: '',
    role: newRole,
    routeId: null,
    homeStopId: null,
    managerId: null,
    language: null,
    ...user,
    email: (user && realEmailOf(user)) ?? '',
    noMailbox: Boolean(user?.noMailbox && realEmailOf(user)),
    staffNumber: user?.staffNumber ?? '',
    mobile: formatMobile(user?.mobile ?? ''),
  };
  const toInput = (values: typeof initialValues) => ({
    ...values,
    // Without a staff number, an empty email is a fault to show.
    email: values.email.trim() || (values.staffNumber.trim() ? null : ''),
  });
  const form = useSchemaForm({
    schema: userInputSchema,
    initialValues,
    toInput,
    async onSubmit(input) {
      const saved = user
        ? await update.mutateAsync({
            params: { id: user.id },
            body: changedFields(toInput(initialValues), input),
          })
        : await create(input);
      onClose();
      onSaved(saved);
    },
  });
  const { role, routeId, email } = form.values;
  const consequences =
    user && changeWarning(initialValues, form.values, user.id === self.id);
  const noun = newRole === 'driver' ? 'driver' : 'user';

  return (
    <FormDialog
      title={user ? `Edit ${user.fullName}` : `Add a ${noun}`}
      submitLabel={user ? 'Save' : `Add ${noun}`}
      size={560}
      form={form}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label="Full name"
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('fullName')}
        />
        <LanguageSelect
          placeholder={`Default: ${nameLanguage(role === 'admin' ? 'en' : self.organisation.language)}`}
          clearable
          disabled={role === 'admin'}
          {...form.getInputProps('language')}
        />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label="Staff number"
          autoComplete="off"
          description="With one, they need no email."
          {...form.getInputProps('staffNumber')}
        />
        <TextInput
          label="Mobile"
          type="tel"
          autoComplete="off"
          description="Only admins see it."
          {...form.getInputProps('mobile')}
        />
      </SimpleGrid>
      <TextInput
        label="Work email"
        {...EMAIL_INPUT}
        autoComplete="off"
        description={emailHint(form.values, user)}
        {...form.getInputProps('email')}
      />
      {email && (
        <Checkbox
          label="This person has no mailbox"
          {...form.getInputProps('noMailbox', { type: 'checkbox' })}
        />
      )}
      {newRole !== 'driver' && (
        <Input.Wrapper
          label="Role"
          labelElement="div"
          description={ROLE_DESCRIPTIONS[role]}
        >
          <SegmentedControl
            aria-label="Role"
            fullWidth
            mb={4}
            data={toOptions(ROLE_NAMES)}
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
              // An unchanged stop isn't sent, so the server picks a new one.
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
          {user?.routeId && user.routeId !== routeId && <NewRouteWarning />}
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
