// What has to be known of a sheet's dates before it can be previewed: the order
// of day and month, a grid's first day, and whether they are days of travel.

import { Group } from '@mantine/core';
import {
  dateOrderSchema,
  type DateOrder,
  type DateQuestion,
} from '@shiftline/shared/contracts/admin/importQuestions';
import {
  importsApi,
  type ImportJob,
} from '@shiftline/shared/contracts/admin/imports';
import { addDays, formatDate } from '@shiftline/shared/rules/time';
import { CalendarSearch } from 'lucide-react';
import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagePanel } from '../../components/Panel';
import { toastError } from '../../helpers/toast';
import { useImportBusy, useImportMutation } from '../../hooks/queries/imports';
import { DateField } from '../pickers/DateField';
import { Answers, Question } from './Question';

const ORDER_NAMES = { day_first: 'Day first', month_first: 'Month first' };

/** "Day first: 2 March 2027" */
function nameOrder({ readings }: DateQuestion, order: DateOrder) {
  const date = readings[order];
  return (
    ORDER_NAMES[order] + (date ? `: ${formatDate(date, 'D MMMM YYYY')}` : '')
  );
}

const nightAnswers = ({ answers }: ImportJob, date: string) =>
  (['travel', 'shift'] as const).map((datesAre, daysLater) => ({
    label: `It leaves on ${formatDate(addDays(date, daysLater))}`,
    check: { datesAre },
    isGiven: answers.datesAre === datesAre,
  }));

function FirstDateField({ job }: { job: ImportJob }) {
  const recheck = useImportMutation(importsApi.recheck, job.id);
  return (
    <DateField
      aria-label="The first day"
      placeholder="Another date"
      miw={190}
      disabled={useImportBusy(job.id)}
      value={job.answers.firstDate ?? null}
      onChange={firstDate =>
        firstDate && recheck.mutate({ firstDate }, { onError: toastError })
      }
    />
  );
}

const panel = (title: string, reason: string, control: ReactNode) => (
  <PagePanel>
    <EmptyState
      icon={CalendarSearch}
      tone="warning"
      title={title}
      control={
        <Group justify="center" gap="xs">
          {control}
        </Group>
      }
    >
      {reason}
    </EmptyState>
  </PagePanel>
);

/** Stands in place of the preview. */
export function OpenDateQuestion({ job }: { job: ImportJob }) {
  const { dateQuestion, firstDayQuestion, nightQuestion: night } = job;
  if (dateQuestion && !job.dateOrder)
    return panel(
      `Which date is ${dateQuestion.example}?`,
      'The dates in this file don’t show whether the day or the month comes first. Your answer applies to all of them.',
      <Answers
        job={job}
        answers={dateOrderSchema.options.map(dateOrder => ({
          label: nameOrder(dateQuestion, dateOrder),
          check: { dateOrder },
        }))}
      />
    );
  if (firstDayQuestion && !job.answers.firstDate)
    return panel(
      `Which date is “${firstDayQuestion.heading}”?`,
      'That is the roster’s first day, and the sheet doesn’t settle its date. The other days follow from your answer.',
      <>
        <Answers
          job={job}
          answers={firstDayQuestion.dates.map(firstDate => ({
            label: formatDate(firstDate),
            check: { firstDate },
          }))}
        />
        <FirstDateField job={job} />
      </>
    );
  return (
    night &&
    panel(
      `When does the ${night.time} dated ${formatDate(night.date)} leave?`,
      `A date is usually the day that the shift starts, but the nights of ${night.name} pair up only if it is the day that the bus leaves. Your answer applies to every row.`,
      <Answers job={job} answers={nightAnswers(job, night.date)} />
    )
  );
}

export function DateAnswers({ job }: { job: ImportJob }) {
  const {
    dateQuestion,
    dateOrder,
    firstDayQuestion,
    nightQuestion: night,
  } = job;
  const swapped = dateOrder === 'day_first' ? 'month_first' : 'day_first';
  return (
    <>
      {dateQuestion && dateOrder && (
        <Question
          kind="answered"
          control={
            <Answers
              job={job}
              answers={[
                { label: 'Swap day and month', check: { dateOrder: swapped } },
              ]}
            />
          }
        >
          {dateQuestion.example} is read as “
          {nameOrder(dateQuestion, dateOrder)}”.
        </Question>
      )}
      {firstDayQuestion && (
        <Question kind="answered" control={<FirstDateField job={job} />}>
          The first day, “{firstDayQuestion.heading}”, is read as this date.
        </Question>
      )}
      {night && (
        <Question
          kind="answered"
          control={
            <Answers job={job} answers={nightAnswers(job, night.date)} />
          }
        >
          The {night.time} dated {formatDate(night.date)}
        </Question>
      )}
    </>
  );
}
