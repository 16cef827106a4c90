// Closes shift dates, after a review of the trips that this cancels.

import { Text, TextInput } from '@mantine/core';
import { randomId } from '@mantine/hooks';
import {
  closureFieldsSchema,
  closuresApi,
  type ClosureFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { nameDates } from '@shiftline/shared/rules/names';
import { addDays } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation, useApiQuery } from '../../hooks/useApi';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateRangeFields } from './DateRangeFields';
import { ReviewDialog } from './ReviewDialog';

interface ReviewClosureDialogProps {
  body: ClosureFields;
  onConfirm: () => unknown;
  onBack: () => void;
}

function ReviewClosureDialog({
  body,
  onConfirm,
  onBack,
}: ReviewClosureDialogProps) {
  const preview = useApiQuery(closuresApi.preview, { body });
  return (
    <ReviewDialog
      title={`Close for ${body.name}?`}
      confirmLabel="Add closure"
      cancelLabel="Back"
      preview={preview}
      onConfirm={onConfirm}
      onClose={onBack}
    >
      <Text fw={600}>{nameDates(body)}</Text>
    </ReviewDialog>
  );
}

export function ClosureDialog({ onClose }: { onClose: () => void }) {
  const { today } = useOrgTime();
  const [reviewed, setReviewed] = useState<ClosureFields>();
  const [idempotencyKey] = useState(randomId);
  const add = useApiMutation(closuresApi.create, { toast: 'Closure added' });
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
      <ReviewClosureDialog
        body={reviewed}
        onConfirm={() =>
          add
            .mutateAsync({ body: { ...reviewed, idempotencyKey } })
            .then(onClose)
        }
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
      <DateRangeFields
        inputProps={form.getInputProps}
        endPlaceholder="The same day"
      />
      <Text size="sm" c="dimmed">
        These are shift dates, so the night shift before the first day still
        gets home that morning.
      </Text>
    </FormDialog>
  );
}
