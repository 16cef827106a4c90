// Closes shift dates, after a review of the trips that this cancels.

import { Text, TextInput } from '@mantine/core';
import {
  closureFieldsSchema,
  closuresApi,
  type ClosureFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { nameDates } from '@shiftline/shared/rules/names';
import { addDays } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import {
  LONG_TIMEOUT,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateRangeFields } from './DateRangeFields';
import { ReviewDialog } from './ReviewDialog';

export function ClosureDialog({ onClose }: { onClose: () => void }) {
  const { today } = useOrgTime();
  /** The submitted form, while it is under review. */
  const [body, setBody] = useState<ClosureFields | null>(null);
  const add = useIdempotentCall(closuresApi.create, {
    ...LONG_TIMEOUT,
    toast: 'Closure added',
  });
  const form = useSchemaForm({
    schema: closureFieldsSchema,
    initialValues: { name: '', fromDate: addDays(today, 1), untilDate: null },
    toInput: values => ({
      ...values,
      untilDate: values.untilDate ?? values.fromDate,
    }),
    onSubmit: setBody,
  });

  const preview = useApiQuery(closuresApi.preview, body && { body });

  if (body)
    return (
      <ReviewDialog
        title={`Close for ${body.name}?`}
        confirmLabel="Add closure"
        cancelLabel="Back"
        preview={preview}
        onConfirm={() => add(body).then(onClose)}
        onClose={() => setBody(null)}
      >
        <Text fw={600}>{nameDates(body)}</Text>
      </ReviewDialog>
    );

  return (
    <FormDialog
      title="Add a closure"
      submitLabel="Review"
      form={form}
      onClose={onClose}
    >
      <TextInput
        label="Name"
        placeholder="Easter, plant shutdown…"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <DateRangeFields
        inputProps={form.getInputProps}
        noEndLabel="The same day"
      />
      <Text size="sm" c="dimmed">
        These are shift dates, so the night shift before the first day still
        gets home that morning.
      </Text>
    </FormDialog>
  );
}
