// Marks a rider as away, and shows and ends their absences.

import { Text } from '@mantine/core';
import {
  adminAbsencesApi,
  awayDatesSchema,
  type Absence,
  type AwayDates,
} from '@shiftline/shared/contracts/absences';
import { ridersApi } from '@shiftline/shared/contracts/admin/riders';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { seatsDuring } from '@shiftline/shared/rules/absences';
import { countOf } from '@shiftline/shared/rules/counts';
import { nameDates } from '@shiftline/shared/rules/names';
import { reachOf } from '@shiftline/shared/rules/reach';
import { addDays } from '@shiftline/shared/rules/time';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormDialog } from '../../components/FormDialog';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { DateRangeFields } from '../timetables/DateRangeFields';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';

interface AwayDialogProps {
  user: User;
  onClose: () => void;
}

const toDates = (values: {
  fromDate: string;
  untilDate: string | null;
}): AwayDates => ({
  ...values,
  untilDate: values.untilDate ?? values.fromDate,
});

export function AwayDialog({ user, onClose }: AwayDialogProps) {
  const { today } = useOrgTime();
  const { data: record } = useRecord(ridersApi.record, user.id);
  const add = useApiMutation(adminAbsencesApi.create, {
    toast: ({ released }) =>
      released.length > 0
        ? `Marked as away, and ${countOf(released.length, 'seat')} released`
        : 'Marked as away',
  });
  const form = useSchemaForm({
    schema: awayDatesSchema,
    initialValues: { fromDate: today, untilDate: null },
    toInput: toDates,
    onSubmit: body =>
      add.mutateAsync({ params: { id: user.id }, body }).then(onClose),
  });
  const count =
    record && seatsDuring(toDates(form.values), record.seats).length;

  return (
    <FormDialog
      title={`When is ${user.fullName} away?`}
      submitLabel="Mark as away"
      size={520}
      form={form}
      onClose={onClose}
    >
      <DateRangeFields
        inputProps={form.getInputProps}
        minDate={addDays(today, -1)}
        noEndLabel="The same day"
      />
      {count !== undefined && (
        <Banner tone={count > 0 ? 'accent' : 'neutral'}>
          <b>
            {count > 0
              ? `${countOf(count, 'seat')} will be released.`
              : 'They have no seat on these days.'}
          </b>{' '}
          They get one notice, and no import books them while they are away.
        </Banner>
      )}
      <Text size="sm" c="dimmed">
        These are shift dates, so the night shift before the first day keeps its
        bus home.
      </Text>
      <NoMailboxWarning reach={reachOf([user])} />
    </FormDialog>
  );
}

function EndAbsenceDialog({
  absence,
  onClose,
}: {
  absence: Absence;
  onClose: () => void;
}) {
  const end = useApiMutation(adminAbsencesApi.end, { toast: 'Absence ended' });
  return (
    <ConfirmDialog
      title="End this absence?"
      confirmLabel="End absence"
      onConfirm={() => end.mutateAsync({ params: { id: absence.id } })}
      onClose={onClose}
    >
      <Text fw={600}>{nameDates(absence)}</Text>
      <Text>
        Rostered shifts are booked again where there is room. Other released
        seats don’t come back.
      </Text>
    </ConfirmDialog>
  );
}

export function AbsenceBanners({ user }: { user: User }) {
  const { data } = useRecord(adminAbsencesApi.list, user.id);
  const dialog = useDialog();
  return (
    <>
      {data?.items.map(absence => (
        <Banner
          key={absence.id}
          tone="warning"
          action={{
            label: 'End absence',
            onClick: () => dialog.open(EndAbsenceDialog, { absence }),
          }}
        >
          <b>Away {nameDates(absence)}.</b> No import books them on these days.
        </Banner>
      ))}
      {dialog.element}
    </>
  );
}
