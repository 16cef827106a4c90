// Adds a shift, or changes one.

import { SimpleGrid, TextInput } from '@mantine/core';
import {
  adminShiftsApi,
  shiftFieldsSchema,
  type Shift,
} from '@shiftline/shared/contracts/shifts';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { TimeField } from '../pickers/TimeField';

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
      await (shift
        ? update.mutateAsync({ params: { id: shift.id }, body })
        : add(body));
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
        <Banner tone="warning">
          Rostered seats move to the buses for the new hours. Where there is
          none yet, they are released until you add one. Riders are told.
        </Banner>
      )}
    </FormDialog>
  );
}
