// Closes dates, for all or some lines and shifts, after a review of what it cancels.

import { MultiSelect, Text, TextInput } from '@mantine/core';
import {
  closureFieldsSchema,
  closuresApi,
  timetablesApi,
  type ClosureFields,
} from '@shiftline/shared/contracts/admin/timetables';
import { listNames, nameDates } from '@shiftline/shared/rules/names';
import { addDays } from '@shiftline/shared/rules/time';
import { useState } from 'react';
import { DetailList } from '../../components/DetailList';
import { FormDialog } from '../../components/FormDialog';
import {
  LONG_TIMEOUT,
  useApiQuery,
  useIdempotentCall,
} from '../../hooks/queries/api';
import { useShifts } from '../../hooks/queries/shifts';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateRangeFields } from './DateRangeFields';
import { ScheduleReviewDialog } from './ScheduleReviewDialog';

type Named = { id: string; name: string };

const toChoices = (all: Named[]) =>
  all.map(({ id, name }) => ({ value: id, label: name }));

const nameChosen = (all: Named[], ids: string[] = []) =>
  ids.length > 0 &&
  listNames(all.filter(({ id }) => ids.includes(id)).map(({ name }) => name));

export function ClosureDialog({ onClose }: { onClose: () => void }) {
  const { today } = useOrgTime();
  const lines = useApiQuery(timetablesApi.lines, undefined).data?.items ?? [];
  const shifts = useShifts().data?.items ?? [];
  /** The submitted form, while it is under review. */
  const [body, setBody] = useState<ClosureFields | null>(null);
  const [isAdded, setIsAdded] = useState(false);
  const add = useIdempotentCall(closuresApi.create, {
    ...LONG_TIMEOUT,
    toast: 'Closure added',
  });
  const form = useSchemaForm({
    schema: closureFieldsSchema,
    initialValues: {
      name: '',
      fromDate: addDays(today, 1),
      untilDate: null,
      routeIds: [],
      shiftIds: [],
    },
    toInput: values => ({
      ...values,
      untilDate: values.untilDate ?? values.fromDate,
    }),
    onSubmit: setBody,
  });

  const preview = useApiQuery(closuresApi.preview, body && { body });

  // The address closes this a moment later, and the form mustn't come back meanwhile.
  if (isAdded) return null;
  if (body)
    return (
      <ScheduleReviewDialog
        title={`Close for ${body.name}?`}
        confirmLabel="Add closure"
        cancelLabel="Back"
        preview={preview}
        onConfirm={() =>
          add(body)
            .then(() => setIsAdded(true))
            .then(onClose)
        }
        onClose={() => setBody(null)}
      >
        <DetailList
          details={{
            Closed: nameDates(body),
            Lines: nameChosen(lines, body.routeIds),
            Shifts: nameChosen(shifts, body.shiftIds),
          }}
        />
      </ScheduleReviewDialog>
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
      {lines.length > 1 && (
        <MultiSelect
          label="Lines"
          placeholder={form.values.routeIds.length > 0 ? '' : 'Every line'}
          searchable
          data={toChoices(lines)}
          {...form.getInputProps('routeIds')}
        />
      )}
      {shifts.length > 1 && (
        <MultiSelect
          label="Shifts"
          placeholder={form.values.shiftIds.length > 0 ? '' : 'Every shift'}
          data={toChoices(shifts)}
          {...form.getInputProps('shiftIds')}
        />
      )}
    </FormDialog>
  );
}
