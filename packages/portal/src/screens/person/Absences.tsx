// Marks a rider as away, and shows and ends their absences.

import { Text } from '@mantine/core';
import {
  adminAbsencesApi,
  awayDatesSchema,
  type Absence,
  type AwayDates,
} from '@shiftline/shared/contracts/absences';
import {
  ridersApi,
  type RiderRecord,
} from '@shiftline/shared/contracts/admin/riders';
import type { User } from '@shiftline/shared/contracts/admin/users';
import { isAwayOn, seatsDuring } from '@shiftline/shared/rules/absences';
import { countOf } from '@shiftline/shared/rules/counts';
import { listNames, nameDates } from '@shiftline/shared/rules/names';
import { reachOf } from '@shiftline/shared/rules/reach';
import { isStanding } from '@shiftline/shared/rules/requests';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormDialog } from '../../components/FormDialog';
import { useAccount } from '../../context/SessionContext';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import {
  useFirstOpenShiftDate,
  useNow,
  useOrgTime,
} from '../../hooks/useOrgTime';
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

function AbsenceEffects({
  dates,
  record,
}: {
  dates: AwayDates;
  record: RiderRecord;
}) {
  const { organisation } = useAccount();
  const { dayAndTime } = useOrgTime();
  const now = useNow();
  const pickups = seatsDuring(dates, record.seats).map(({ pickupAt }) =>
    dayAndTime(pickupAt)
  );
  const requested = record.requests
    .filter(request => !request.booking && isStanding(request, now))
    .filter(({ desiredAt, direction }) =>
      isAwayOn(defaultShiftDate(desiredAt, direction, organisation), [dates])
    )
    .map(({ desiredAt }) => dayAndTime(desiredAt));
  return (
    <>
      <Banner tone={pickups.length > 0 ? 'accent' : 'neutral'}>
        <b>
          {pickups.length > 0
            ? `${countOf(pickups.length, 'seat')} will be released.`
            : 'They have no seat on these days.'}
        </b>{' '}
        {pickups.length === 1 && `It is for ${pickups[0]}. `}
        {pickups.length > 1 &&
          `The first is for ${pickups[0]} and the last for ${pickups.at(-1)}. `}
        They get one notice, and no import books them while they are away.
      </Banner>
      {requested.length > 0 && (
        <Banner tone="warning">
          <b>They have asked for an extra trip on {listNames(requested)}.</b>{' '}
          That stands until you decline it under Requests.
        </Banner>
      )}
    </>
  );
}

export function AwayDialog({ user, onClose }: AwayDialogProps) {
  const { today } = useOrgTime();
  const firstOpenDate = useFirstOpenShiftDate();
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
        minDate={firstOpenDate}
        noEndLabel="The same day"
      />
      {record && (
        <AbsenceEffects dates={toDates(form.values)} record={record} />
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
        Rostered shifts are booked again where there is room, unless another
        absence covers them. Other released seats don’t come back.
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
