// Closes shift dates, after a review of the trips that this cancels.

import { SimpleGrid, Text, TextInput } from '@mantine/core';
import {
  closureFieldsSchema,
  closuresApi,
  type ClosureFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { addDays } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../pickers/DateField';
import { ReviewDialog } from './ReviewDialog';

interface ReviewClosureProps {
  body: ClosureFields;
  onSaved: () => void;
  onBack: () => void;
}

function ReviewClosure({ body, onSaved, onBack }: ReviewClosureProps) {
  const preview = useApiQuery(closuresApi.preview, { body });
  const add = useApiMutation(closuresApi.create, { done: 'Closure added' });
  return (
    <ReviewDialog
      title={`Close for ${body.name}?`}
      confirmLabel="Add closure"
      cancelLabel="Back"
      preview={preview}
      onConfirm={() => add.mutateAsync({ body }).then(onSaved)}
      onClose={onBack}
    />
  );
}

export function ClosureDialog({ onClose }: { onClose: () => void }) {
  const { today } = useOrgTime();
  const [reviewed, setReviewed] = useState<ClosureFields>();
  const form = useSchemaForm({
    schema: closureFieldsSchema,
    initialValues: { name: '', fromDate: addDays(today, 1), untilDate: null },
    toInput: values => ({
      ...values,
      untilDate: values.untilDate ?? values.fromDate,
    }),
    onSubmit: setReviewed,
  });

  if (reviewed)
    return (
      <ReviewClosure
        body={reviewed}
        onSaved={onClose}
        onBack={() => setReviewed(undefined)}
      />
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
      <SimpleGrid cols={2} spacing="sm">
        <DateField label="First day" {...form.getInputProps('fromDate')} />
        <DateField
          label="Last day"
          placeholder="The same day"
          clearable
          defaultDate={form.values.fromDate}
          {...form.getInputProps('untilDate')}
        />
      </SimpleGrid>
      <Text size="sm" c="dimmed">
        These are shift dates, so the night shift before the first day still
        gets home that morning.
      </Text>
    </FormDialog>
  );
}
