// Adds a shift, or changes one.

import { SimpleGrid, TextInput } from '@mantine/core';
import { timetablesApi } from '@shiftline/shared/contracts/admin/timetables';
import {
  adminShiftsApi,
  hoursSchema,
  shiftFieldsSchema,
  type Hours,
  type Shift,
  type ShiftFields,
} from '@shiftline/shared/contracts/shifts';
import { listNames, nameRoute } from '@shiftline/shared/rules/names';
import { legsLost } from '@shiftline/shared/rules/shiftCoverage';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { changedFields } from '../../helpers/changedFields';
import {
  LONG_TIMEOUT,
  call,
  useApiMutation,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TimeField } from '../pickers/TimeField';

/** Names the lines whose buses serve the old hours, but not the new. */
function NewHoursWarning({ old, typed }: { old: Hours; typed: Hours }) {
  const lines = useApiQuery(timetablesApi.lines, undefined).data?.items ?? [];
  const next = hoursSchema.safeParse(typed).data ?? old;
  const unserved = lines.flatMap(({ name, routes }) =>
    legsLost(routes, old, next).map(direction => nameRoute({ name, direction }))
  );
  return (
    <Banner tone="warning">
      {unserved.length > 0 && (
        <b>No bus serves the new hours on {listNames(unserved)}. </b>
      )}
      Rostered seats move to the buses for the new hours. Where there is none
      yet, they are released until you add one. Riders are told.
    </Banner>
  );
}

interface ShiftDialogProps {
  shift?: Shift;
  onClose: () => void;
}

export function ShiftDialog({ shift, onClose }: ShiftDialogProps) {
  const add = useIdempotentCall(adminShiftsApi.create, {
    toast: 'Shift added',
  });
  const update = useApiMutation(adminShiftsApi.update, {
    ...LONG_TIMEOUT,
    toast: 'Shift saved',
  });

  /** On top of the latest version, so that a colleague's change is kept. */
  async function saveEdited(opened: Shift, fields: ShiftFields) {
    const { items } = await call(adminShiftsApi.list, undefined);
    const latest = items.find(({ id }) => id === opened.id) ?? opened;
    await update.mutateAsync({
      params: { id: opened.id },
      body: { ...latest, ...changedFields(opened, fields) },
    });
  }

  const form = useSchemaForm({
    schema: shiftFieldsSchema,
    initialValues: {
      name: '',
      startTime: '',
      endTime: '',
      ...shift,
      codes: shift?.codes.join(', ') ?? '',
    },
    toInput: values => ({
      ...values,
      codes: values.codes.split(',').filter(code => code.trim()),
    }),
    async onSubmit(body) {
      await (shift ? saveEdited(shift, body) : add(body));
      onClose();
    },
  });

  return (
    <FormDialog
      title={shift ? `Edit ${shift.name}` : 'Add a shift'}
      submitLabel={shift ? 'Save' : 'Add shift'}
      form={form}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={2} spacing="sm">
        <TimeField label="Starts at" {...form.getInputProps('startTime')} />
        <TimeField label="Ends at" {...form.getInputProps('endTime')} />
      </SimpleGrid>
      <TextInput
        label="Codes"
        description="What your rosters call it, with commas between, such as E, F1."
        autoComplete="off"
        {...form.getInputProps('codes')}
      />
      {shift && (form.isDirty('startTime') || form.isDirty('endTime')) && (
        <NewHoursWarning old={shift} typed={form.values} />
      )}
    </FormDialog>
  );
}
