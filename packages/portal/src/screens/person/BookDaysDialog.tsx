// Books a rider on several days at once, and lists what it couldn't book.

import { Button, Group, Input, Select, Stack, Text } from '@mantine/core';
import { DatePicker } from '@mantine/dates';
import { adminAbsencesApi } from '@shiftline/shared/contracts/absences';
import {
  daysToBookSchema,
  ridersApi,
  type BookedDays,
} from '@shiftline/shared/contracts/admin/riders';
import type { User } from '@shiftline/shared/contracts/admin/users';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { isAwayOn } from '@shiftline/shared/rules/absences';
import { countOf } from '@shiftline/shared/rules/counts';
import { reachOf } from '@shiftline/shared/rules/reach';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { DataTable } from '../../components/DataTable';
import { Dialog, DialogActions } from '../../components/Dialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormDialog } from '../../components/FormDialog';
import { TwoLines } from '../../components/TwoLines';
import { toastSuccess } from '../../helpers/toast';
import { useApiMutation, useRecord } from '../../hooks/queries/api';
import { useFirstOpenShiftDate, useOrgTime } from '../../hooks/useOrgTime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { calendarProps } from '../pickers/DateField';
import { RoutePicker } from '../pickers/RoutePicker';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';
import { useJourneyOptions } from './useJourneyOptions';

type Choices = { dates: string[] } & Record<
  'routeId' | 'stopName' | Direction,
  string | null
>;

interface BookDaysDialogProps {
  user: User;
  onClose: () => void;
}

function ChooseDays({
  user,
  onClose,
  onBooked,
}: BookDaysDialogProps & { onBooked: (result: BookedDays) => void }) {
  const { today } = useOrgTime();
  const firstOpenDate = useFirstOpenShiftDate();
  const absences = useRecord(adminAbsencesApi.list, user.id).data?.items ?? [];
  const book = useApiMutation(ridersApi.bookDays);
  const initialValues: Choices = {
    dates: [],
    routeId: user.routeId,
    stopName: user.homeStopName,
    to_work: null,
    to_home: null,
  };
  const form = useSchemaForm({
    schema: daysToBookSchema,
    initialValues,
    toInput: (values): unknown => ({
      dates: values.dates,
      journeys: ways.flatMap(({ direction, journeyAt }) => {
        const time = values[direction];
        return time ? journeyAt(time) : [];
      }),
    }),
    onSubmit: body =>
      book.mutateAsync({ params: { id: user.id }, body }).then(onBooked),
  });
  const { routeId, stopName, dates } = form.values;
  const { stops, homeStop, ways, error } = useJourneyOptions(
    routeId,
    stopName,
    dates
  );

  return (
    <FormDialog
      title={`Book ${user.fullName}`}
      submitLabel={
        dates.length > 0 ? `Book ${countOf(dates.length, 'day')}` : 'Book'
      }
      size={640}
      form={form}
      onClose={onClose}
    >
      <Group align="flex-start" gap="lg">
        <Input.Wrapper
          label="Shift dates"
          labelElement="div"
          error={form.errors.dates}
        >
          <DatePicker
            {...calendarProps(today)}
            type="multiple"
            defaultDate={today}
            minDate={firstOpenDate}
            excludeDate={date => isAwayOn(date, absences)}
            aria-invalid={Boolean(form.errors.dates)}
            tabIndex={-1}
            value={dates}
            onChange={chosen => form.setFieldValue('dates', chosen)}
          />
        </Input.Wrapper>
        <Stack gap="sm" flex="1 1 14rem">
          <RoutePicker
            label="Route"
            value={routeId}
            error={ways.length === 0 && form.errors.journeys}
            onChange={id =>
              form.setValues({ routeId: id, to_work: null, to_home: null })
            }
          />
          <Select
            label="Their stop"
            placeholder="Choose a stop"
            data={stops.map(({ name }) => name)}
            {...form.getInputProps('stopName')}
            value={homeStop?.name ?? null}
            error={!homeStop && form.errors['journeys.0.stopId']}
          />
          {ways.map(({ direction, labels }, index) => {
            const chosen = form.values[direction];
            const times = new Set([
              ...labels.keys(),
              ...(chosen ? [chosen] : []),
            ]);
            return (
              <Select
                key={direction}
                label={DIRECTION_NAMES[direction]}
                placeholder={
                  times.size > 0 ? 'No seat' : 'No trips on these days'
                }
                clearable
                data={[...times]
                  .sort()
                  .map(value => ({ value, label: labels.get(value) ?? value }))}
                value={chosen}
                error={index === 0 && form.errors.journeys}
                onChange={time => {
                  form.setFieldValue(direction, time);
                  form.clearFieldError('journeys');
                }}
              />
            );
          })}
        </Stack>
      </Group>
      <ErrorBanner error={error} />
      <Text size="sm" c="dimmed">
        They get one notice for all the seats.
        {absences.length > 0 && ' Days on which they are away can’t be chosen.'}
      </Text>
      <NoMailboxWarning reach={reachOf([user])} />
    </FormDialog>
  );
}

export function BookDaysDialog({ user, onClose }: BookDaysDialogProps) {
  const [result, setResult] = useState<BookedDays>();

  function showResult(days: BookedDays) {
    if (days.refused.length > 0) return setResult(days);
    toastSuccess(`${countOf(days.booked.length, 'seat')} booked`);
    onClose();
  }

  if (!result)
    return <ChooseDays user={user} onClose={onClose} onBooked={showResult} />;

  const { booked, refused } = result;
  return (
    <Dialog
      title={`Booked ${booked.length} of ${countOf(booked.length + refused.length, 'seat')}`}
      size={560}
      onClose={onClose}
    >
      <Banner tone="warning">
        {countOf(refused.length, 'seat')} couldn’t be booked. {user.fullName}{' '}
        hasn’t been told of that.
      </Banner>
      <DataTable
        label="Not booked"
        rows={refused}
        columns={[
          {
            title: 'Not booked',
            render: ({ shiftDate, direction, departTime }) => (
              <TwoLines
                primary={formatDate(shiftDate)}
                secondary={`${DIRECTION_NAMES[direction]} · ${departTime}`}
              />
            ),
          },
          {
            title: 'Why',
            render: ({ refusal }) => (
              <TwoLines plain primary={refusal.message} />
            ),
          },
        ]}
      />
      <DialogActions>
        <Button data-autofocus onClick={onClose}>
          Done
        </Button>
      </DialogActions>
    </Dialog>
  );
}
