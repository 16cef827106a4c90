// Gives a driver's or a bus's work to another, for some days or for good.

import { SegmentedControl, Text } from '@mantine/core';
import {
  coverNeedSchema,
  coversApi,
  coverSchema,
  type Cover,
} from '@shiftline/shared/contracts/admin/covers';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { formatDate } from '@shiftline/shared/rules/time';
import { Replace } from 'lucide-react';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { FormDialog } from '../../components/FormDialog';
import { QueryView } from '../../components/QueryView';
import { tripPath } from '../../helpers/paths';
import { toOptions } from '../../helpers/toOptions';
import {
  LONG_TIMEOUT,
  useApiMutation,
  useApiQuery,
} from '../../hooks/queries/api';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateField } from '../pickers/DateField';
import { DateRangeFields } from '../timetables/DateRangeFields';
import { ScheduleReviewDialog } from '../timetables/ScheduleReviewDialog';
import { CoveredWorkField, StandInField } from './CoverFields';

export const FIND_COVER = { label: 'Find cover', icon: Replace };

export const coverForDriver = ({ id, fullName, active }: User) =>
  ({ kind: 'driver', id, name: fullName, forGood: !active }) as const;

interface CoverReviewProps {
  cover: Cover;
  name: string;
  standIn: string;
  onSaved: () => void;
  onBack: () => void;
}

function CoverReview({
  cover: body,
  name,
  standIn,
  onSaved,
  onBack,
}: CoverReviewProps) {
  const { fromDate, untilDate } = body;
  const preview = useApiQuery(coversApi.preview, { body });
  const save = useApiMutation(coversApi.create, {
    ...LONG_TIMEOUT,
    toast: ({ isNew }) =>
      isNew
        ? `${standIn} covers for ${name}`
        : `${name}’s work on those days had been handed over already. See who has it under Trips.`,
  });
  return (
    <ScheduleReviewDialog
      title={`Put ${standIn} in place of ${name}?`}
      confirmLabel="Save cover"
      cancelLabel="Back"
      preview={preview}
      onConfirm={() => save.mutateAsync({ body }).then(onSaved)}
      onClose={onBack}
    >
      <Text size="sm" c="dimmed">
        {untilDate
          ? `After ${formatDate(untilDate)} the work goes back to ${name} by itself.`
          : `The cover is for good, from ${formatDate(fromDate)}.`}
      </Text>
    </ScheduleReviewDialog>
  );
}

interface CoverDialogProps {
  kind: Cover['kind'];
  id: string;
  name: string;
  /** How it opens: for someone who has left, or a bus that is being removed. */
  forGood?: boolean;
  onClose: () => void;
}

export function CoverDialog({
  kind,
  id,
  name,
  forGood,
  onClose,
}: CoverDialogProps) {
  const { today } = useOrgTime();
  /** The submitted form, while it is under review. */
  const [cover, setCover] = useState<Cover>();
  const initialValues = {
    span: forGood ? 'forGood' : 'days',
    fromDate: today,
    untilDate: null as string | null,
    exceptIds: [] as string[],
    replacementId: '',
  };
  const toInput = ({ span, ...values }: typeof initialValues) => ({
    ...values,
    kind,
    coveredId: id,
    untilDate: span === 'days' ? (values.untilDate ?? values.fromDate) : null,
  });
  const form = useSchemaForm({
    schema: coverSchema,
    initialValues,
    toInput,
    onSubmit: setCover,
  });
  const { data: body } = coverNeedSchema.safeParse(toInput(form.values));
  const options = useApiQuery(coversApi.options, body ? { body } : null, {
    keepPrevious: true,
  });
  const standIn = options.data?.standIns.find(
    one => one.id === cover?.replacementId
  );

  if (cover && standIn)
    return (
      <CoverReview
        cover={cover}
        name={name}
        standIn={standIn.name}
        onSaved={onClose}
        onBack={() => setCover(undefined)}
      />
    );

  return (
    <FormDialog
      title={`Cover for ${name}`}
      submitLabel="Review"
      size={620}
      form={form}
      onClose={onClose}
    >
      <SegmentedControl
        aria-label="How long"
        mr="auto"
        data={toOptions({ days: 'For some days', forGood: 'For good' })}
        {...form.getInputProps('span')}
      />
      {form.values.span === 'days' ? (
        <DateRangeFields
          inputProps={form.getInputProps}
          noEndLabel="The same day"
          minDate={today}
        />
      ) : (
        <DateField
          label="First day"
          minDate={today}
          {...form.getInputProps('fromDate')}
        />
      )}
      <QueryView query={options}>
        {found => (
          <>
            {found.runningTripId && (
              <Banner
                tone="warning"
                action={{
                  label: 'Open it',
                  to: tripPath(found.runningTripId),
                }}
              >
                The trip that is on the road now stays with {name}.
              </Banner>
            )}
            {found.work.length === 0 ? (
              <Banner tone="neutral">
                {name} has nothing to cover on those days.
              </Banner>
            ) : (
              <>
                <CoveredWorkField
                  work={found.work}
                  exceptIds={form.values.exceptIds}
                  onChange={ids => form.setFieldValue('exceptIds', ids)}
                />
                <StandInField
                  kind={kind}
                  options={found}
                  value={form.values.replacementId}
                  error={form.errors.replacementId}
                  onChange={one => form.setFieldValue('replacementId', one)}
                />
              </>
            )}
          </>
        )}
      </QueryView>
    </FormDialog>
  );
}
